import unicodedata
from typing import Any

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.users.models import User
from tests.notes.factories import build_correction, save_note

KOREAN_BODY = "세포 호흡은 **미토콘드리아**에서 ATP를 만든다. 효율은 34%이다."


async def search_notes(client: AsyncClient, query: str) -> list[dict[str, Any]]:
    response = await client.get("/library/search", params={"q": query})
    return response.raise_for_status().json()["items"]


@pytest.mark.parametrize(
    ("query", "expected_match"),
    [
        ("콘드리", "콘드리"),
        ("호흡", "호흡"),
        ("효", "효"),
        ("세포호흡", "세포 호흡"),
        ("세포 호흡", "세포 호흡"),
        ("미토콘드리아에서", "미토콘드리아에서"),
        ("atp", "ATP"),
        ("34%", "34%"),
        ("효율 세포", "효율"),
        (unicodedata.normalize("NFD", "호흡"), "호흡"),
    ],
)
async def test_query_finds_part_of_a_word(
    student_client: AsyncClient,
    session: AsyncSession,
    student: User,
    query: str,
    expected_match: str,
) -> None:
    await save_note(session, student, bodies=("다른 내용", KOREAN_BODY))

    [result] = await search_notes(student_client, query)

    [match] = result["matches"]
    assert (match["heading"], match["snippet"]["match"]) == ("Section 2", expected_match)


@pytest.mark.parametrize("query", ["%", "_", "\\", "", "  ", "atp", "what 광합성", "aban"])
async def test_query_that_is_not_in_the_text_finds_nothing(
    student_client: AsyncClient, session: AsyncSession, student: User, query: str
) -> None:
    await save_note(session, student, bodies=("What plants absorb: a banana.",))

    assert await search_notes(student_client, query) == []


@pytest.mark.parametrize("query", ["cytoplasm", "pyruvate", "oxygen"])
async def test_tables_flows_and_exam_points_are_searched(
    student_client: AsyncClient, session: AsyncSession, student: User, query: str
) -> None:
    section_fields = {
        "tables": [{"headers": ["Site"], "rows": [["Cytoplasm"]]}],
        "flow": ["Pyruvate"],
        "exam_points": ["Needs no oxygen"],
    }
    await save_note(session, student, section_fields=section_fields)

    assert len(await search_notes(student_client, query)) == 1


async def test_formula_is_found_as_it_is_typed(
    student_client: AsyncClient, session: AsyncSession, student: User
) -> None:
    await save_note(session, student, bodies=(r"Yeast releases $\mathrm{CO_2}$ gas.",))

    [result] = await search_notes(student_client, "co2")

    snippet = result["matches"][0]["snippet"]
    assert snippet == {"before": "Yeast releases ", "match": "CO2", "after": " gas."}


async def test_notes_of_other_students_are_not_searched(
    other_student_client: AsyncClient, note: Note
) -> None:
    assert await search_notes(other_student_client, "glucose") == []


async def test_renamed_note_is_found_by_its_new_title(
    student_client: AsyncClient, note: Note
) -> None:
    await student_client.patch(f"/notes/{note.id}", json={"title": "Midterm"})

    assert [result["title"] for result in await search_notes(student_client, "mid")] == ["Midterm"]


async def test_search_follows_a_correction(student_client: AsyncClient, note: Note) -> None:
    await student_client.put(
        f"/notes/{note.id}/sections/{note.sections[0].id}", json=build_correction(body="Yeast")
    )

    assert await search_notes(student_client, "glucose") == []
    assert len(await search_notes(student_client, "yeast")) == 1


async def test_results_continue_on_the_next_page(
    student_client: AsyncClient, session: AsyncSession, student: User
) -> None:
    for title in ["Old", "Middle", "New"]:
        await save_note(session, student, title=title)
    params = {"q": "glucose", "limit": "2"}

    first = (await student_client.get("/library/search", params=params)).json()
    params["cursor"] = first["nextCursor"]
    second = (await student_client.get("/library/search", params=params)).json()

    assert [item["title"] for item in first["items"] + second["items"]] == ["New", "Middle", "Old"]
