from datetime import datetime, timedelta

from httpx import AsyncClient, Response
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.users.models import User
from tests.fakes import FakeClock
from tests.notes.factories import save_note


async def put_position(
    client: AsyncClient, note: Note, section_index: int, read_at: datetime
) -> Response:
    section_id = str(note.sections[section_index].id)
    position = {"sectionId": section_id, "offset": 0.25, "readAt": read_at.isoformat()}
    return await client.put(f"/notes/{note.id}/position", json=position)


async def get_position_section_id(client: AsyncClient, note: Note) -> str:
    return (await client.get(f"/notes/{note.id}")).json()["position"]["sectionId"]


async def test_acceptance_12_note_reopens_at_section_4(
    student_client: AsyncClient, session: AsyncSession, student: User, clock: FakeClock
) -> None:
    note = await save_note(session, student, bodies=("a", "b", "c", "d", "e"))

    await put_position(student_client, note, 3, clock.now())

    assert await get_position_section_id(student_client, note) == str(note.sections[3].id)


async def test_older_position_sent_later_does_not_replace_a_newer_one(
    student_client: AsyncClient, note: Note, clock: FakeClock
) -> None:
    await put_position(student_client, note, 1, clock.now())

    await put_position(student_client, note, 0, clock.now() - timedelta(hours=1))

    assert await get_position_section_id(student_client, note) == str(note.sections[1].id)


async def test_position_dated_in_the_future_does_not_block_later_ones(
    student_client: AsyncClient, note: Note, clock: FakeClock
) -> None:
    await put_position(student_client, note, 1, clock.now() + timedelta(days=1))
    clock.advance(timedelta(minutes=1))

    await put_position(student_client, note, 0, clock.now())

    assert await get_position_section_id(student_client, note) == str(note.sections[0].id)


async def test_library_names_the_note_read_last(
    student_client: AsyncClient, session: AsyncSession, student: User, note: Note, clock: FakeClock
) -> None:
    earlier_note = await save_note(session, student)
    await put_position(student_client, note, 1, clock.now())
    await put_position(student_client, earlier_note, 0, clock.now() - timedelta(hours=1))

    last_read_note = (await student_client.get("/library")).json()["lastReadNote"]

    expected_fields = {"id": str(note.id), "sectionIndex": 1, "sectionCount": 2}
    assert last_read_note.items() >= expected_fields.items()


async def test_section_of_another_note_cannot_be_bookmarked(
    student_client: AsyncClient, session: AsyncSession, student: User, note: Note
) -> None:
    other_note = await save_note(session, student)

    response = await student_client.put(f"/notes/{note.id}/bookmarks/{other_note.sections[0].id}")

    assert response.status_code == 404


async def test_bookmarks_are_listed_once_and_newest_first(
    student_client: AsyncClient, note: Note, clock: FakeClock
) -> None:
    for section in [note.sections[0], note.sections[1], note.sections[0]]:
        await student_client.put(f"/notes/{note.id}/bookmarks/{section.id}")
        clock.advance(timedelta(minutes=1))

    items = (await student_client.get("/bookmarks")).json()["items"]

    assert [item["heading"] for item in items] == ["Section 2", "Section 1"]


async def test_removed_bookmark_leaves_the_note(student_client: AsyncClient, note: Note) -> None:
    for section in note.sections:
        await student_client.put(f"/notes/{note.id}/bookmarks/{section.id}")

    await student_client.delete(f"/notes/{note.id}/bookmarks/{note.sections[0].id}")

    body = (await student_client.get(f"/notes/{note.id}")).json()
    assert body["bookmarkedSectionIds"] == [str(note.sections[1].id)]


async def test_position_with_an_impossible_date_is_refused(
    student_client: AsyncClient, note: Note
) -> None:
    response = await put_position(
        student_client, note, 0, datetime.fromisoformat("0001-01-01T00:00:00+09:00")
    )

    assert response.status_code == 422
