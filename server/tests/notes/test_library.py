import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.users.models import User
from tests.fakes import FakeClock
from tests.notes.factories import build_correction, save_note


async def test_library_counts_units_and_notes_of_each_subject(
    student_client: AsyncClient, session: AsyncSession, student: User, other_student: User
) -> None:
    for subject, unit in [("Biology", "I"), ("Biology", "I"), ("Biology", "II"), ("Algebra", "I")]:
        await save_note(session, student, subject=subject, unit=unit)
    await save_note(session, other_student, subject="Music")

    library = (await student_client.get("/library")).json()

    assert library["subjects"] == [
        {"name": "Biology", "unitCount": 2, "noteCount": 3},
        {"name": "Algebra", "unitCount": 1, "noteCount": 1},
    ]


@pytest.mark.parametrize(("path", "field"), [("/library/units", "name"), ("/notes", "unit")])
async def test_units_are_in_numeric_order_across_pages(
    student_client: AsyncClient, session: AsyncSession, student: User, path: str, field: str
) -> None:
    for unit in ["10. Genes", "2. Cells", "1. Life"]:
        await save_note(session, student, unit=unit)
    await save_note(session, student, subject="Algebra", unit="3. Logarithms")
    params = {"subject": "Biology", "limit": "2"}

    first = (await student_client.get(path, params=params)).json()
    second = (
        await student_client.get(path, params=params | {"cursor": first["nextCursor"]})
    ).json()

    units = [item[field] for item in first["items"] + second["items"]]
    assert units == ["1. Life", "2. Cells", "10. Genes"]


async def test_note_has_its_sections_and_the_statements_of_their_standards(
    student_client: AsyncClient, note: Note
) -> None:
    body = (await student_client.get(f"/notes/{note.id}")).json()

    assert [section["heading"] for section in body["sections"]] == ["Section 1", "Section 2"]
    assert body["standardStatements"] == {body["sections"][0]["standardCodes"][0]: "Respiration"}


async def test_rename_keeps_the_subject_and_unit(student_client: AsyncClient, note: Note) -> None:
    await student_client.patch(f"/notes/{note.id}", json={"title": "  Cell   energy "})

    body = (await student_client.get(f"/notes/{note.id}")).json()
    assert (body["title"], body["subject"], body["unit"]) == (
        "Cell energy",
        "Biology",
        "Metabolism",
    )


async def test_moved_note_is_listed_under_its_new_subject(
    student_client: AsyncClient, note: Note
) -> None:
    await student_client.patch(f"/notes/{note.id}", json={"subject": "Science", "unit": "Cells"})

    items = (await student_client.get("/notes", params={"subject": "Science"})).json()["items"]
    assert [(item["id"], item["unit"]) for item in items] == [(str(note.id), "Cells")]


@pytest.mark.parametrize("title", ["", "   ", "x" * 101, "a\x00b"])
async def test_invalid_title_is_refused(
    student_client: AsyncClient, note: Note, title: str
) -> None:
    response = await student_client.patch(f"/notes/{note.id}", json={"title": title})

    assert response.status_code == 422


async def test_correction_replaces_the_content_of_one_section(
    student_client: AsyncClient, note: Note
) -> None:
    correction = build_correction(
        tables=[{"headers": ["Stage"], "rows": [["Glycolysis"]]}], flow=["A"], examPoints=["B"]
    )

    await student_client.put(f"/notes/{note.id}/sections/{note.sections[0].id}", json=correction)

    first, second = (await student_client.get(f"/notes/{note.id}")).json()["sections"]
    assert first.items() >= correction.items()
    assert second["body"] == "Mitochondria make ATP."


async def test_correction_with_a_ragged_table_is_refused(
    student_client: AsyncClient, note: Note
) -> None:
    correction = build_correction(tables=[{"headers": ["A", "B"], "rows": [["1"]]}])

    response = await student_client.put(
        f"/notes/{note.id}/sections/{note.sections[0].id}", json=correction
    )

    assert response.status_code == 422


async def test_deleted_note_leaves_the_library_and_the_bookmarks(
    student_client: AsyncClient, note: Note
) -> None:
    await student_client.put(f"/notes/{note.id}/bookmarks/{note.sections[0].id}")

    await student_client.delete(f"/notes/{note.id}")

    assert (await student_client.get("/library")).json()["subjects"] == []
    assert (await student_client.get("/bookmarks")).json()["items"] == []


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("PATCH", ""),
        ("DELETE", ""),
        ("PUT", "/sections/{section_id}"),
        ("PUT", "/bookmarks/{section_id}"),
        ("DELETE", "/bookmarks/{section_id}"),
        ("PUT", "/position"),
        ("PUT", "/share"),
        ("DELETE", "/share"),
    ],
)
async def test_note_of_another_student_is_not_found(
    other_student_client: AsyncClient, note: Note, clock: FakeClock, method: str, suffix: str
) -> None:
    section_id = str(note.sections[0].id)
    body = build_correction(sectionId=section_id, offset=0, readAt=clock.now().isoformat())

    response = await other_student_client.request(
        method, f"/notes/{note.id}{suffix.format(section_id=section_id)}", json=body
    )

    assert response.json()["code"] == "note_not_found"
