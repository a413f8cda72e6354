from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.schools.models import School
from bellnote.users.models import User
from tests.audiences.support import build_target, get_item_values, record_events
from tests.factories import create_personal_student, create_school_student
from tests.fakes import FakeClock
from tests.fixture_types import SignIn
from tests.notices.factories import NOTICE_INPUT, create_notice


async def test_posted_notice_reaches_a_student_unread_with_its_author(
    staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    await staff_client.post("/staff/notices", json=NOTICE_INPUT)

    (notice,) = (await school_student_client.get("/notices")).json()["items"]

    assert (notice["title"], notice["authorName"]) == ("체육대회 안내", "Grace Park")
    assert notice["isRead"] is False


@pytest.mark.parametrize("values", [{"title": "  "}, {"body": ""}, {"title": "가" * 101}])
async def test_invalid_notice_is_refused(staff_client: AsyncClient, values: dict[str, str]) -> None:
    response = await staff_client.post("/staff/notices", json=NOTICE_INPUT | values)

    assert response.status_code == 422


async def test_pages_list_pinned_notices_first_and_then_the_newest(
    session: AsyncSession, staff: User, school_student_client: AsyncClient, clock: FakeClock
) -> None:
    for index, title in enumerate(["pinned", "older", "newer"]):
        posted_at = clock.now() + timedelta(seconds=index)
        await create_notice(session, staff, title=title, posted_at=posted_at, is_pinned=index == 0)

    first_page = await school_student_client.get("/notices", params={"limit": 2})
    cursor = first_page.json()["nextCursor"]
    second_page = await school_student_client.get("/notices", params={"cursor": cursor})

    assert get_item_values(first_page, "title") == ["pinned", "newer"]
    assert get_item_values(second_page, "title") == ["older"]


@pytest.mark.parametrize(
    ("search_text", "expected_titles"),
    [
        ("육대", ["체육대회 안내"]),
        ("안내 운동화", ["체육대회 안내"]),
        ("library", ["Library"]),
        ("%", ["Library"]),
        ("_", []),
    ],
)
async def test_search_matches_every_word_literally_in_title_or_body(
    session: AsyncSession,
    staff: User,
    school_student_client: AsyncClient,
    search_text: str,
    expected_titles: list[str],
) -> None:
    await create_notice(session, staff)
    await create_notice(session, staff, title="Library", body="Fines are 100% waived.")

    response = await school_student_client.get("/notices", params={"q": search_text})

    assert get_item_values(response, "title") == expected_titles


async def test_reading_a_notice_twice_removes_only_it_from_the_unread(
    session: AsyncSession, staff: User, school_student_client: AsyncClient
) -> None:
    notice = await create_notice(session, staff)
    unread_notice = await create_notice(session, staff, title="Unread")

    for _ in range(2):
        await school_student_client.put(f"/notices/{notice.id}/read")

    unread = await school_student_client.get("/notices", params={"unreadOnly": True})
    assert get_item_values(unread, "title") == ["Unread"]
    unread_ids = (await school_student_client.get("/notices/unread")).json()["noticeIds"]
    assert unread_ids == [str(unread_notice.id)]


async def test_read_state_is_per_student(
    session: AsyncSession,
    school: School,
    staff: User,
    sign_in: SignIn,
    school_student_client: AsyncClient,
    staff_client: AsyncClient,
) -> None:
    notice = await create_notice(session, staff)
    classmate_client = await sign_in(await create_school_student(session, school))

    await classmate_client.put(f"/notices/{notice.id}/read")

    readership = await staff_client.get(f"/staff/notices/{notice.id}/readership")
    assert readership.json() == {"readCount": 1, "studentCount": 2}
    assert (await school_student_client.get(f"/notices/{notice.id}")).json()["isRead"] is False


async def test_reading_a_deleted_notice_succeeds(school_student_client: AsyncClient) -> None:
    response = await school_student_client.put(f"/notices/{uuid4()}/read")

    assert response.status_code == 204


async def test_editing_the_text_marks_the_notice_as_edited(
    session: AsyncSession, staff: User, staff_client: AsyncClient
) -> None:
    notice = await create_notice(session, staff)

    await staff_client.put(f"/staff/notices/{notice.id}", json=NOTICE_INPUT | {"body": "취소"})

    edited = (await staff_client.get(f"/notices/{notice.id}")).json()
    assert edited["body"] == "취소"
    assert edited["editedAt"] is not None


async def test_pinning_does_not_mark_the_notice_as_edited(
    session: AsyncSession, staff: User, staff_client: AsyncClient
) -> None:
    notice = await create_notice(session, staff)

    await staff_client.put(f"/staff/notices/{notice.id}/pin", json={"isPinned": True})

    pinned = (await staff_client.get(f"/notices/{notice.id}")).json()
    assert (pinned["isPinned"], pinned["editedAt"]) == (True, None)


async def test_narrowing_the_audience_tells_a_former_reader_to_refresh(
    app: FastAPI,
    session: AsyncSession,
    staff: User,
    staff_client: AsyncClient,
    school_student: User,
    school_student_client: AsyncClient,
) -> None:
    notice = await create_notice(session, staff)
    values = NOTICE_INPUT | {"audience": [build_target(1)]}

    async with record_events(app, session, school_student) as events:
        await staff_client.put(f"/staff/notices/{notice.id}", json=values)

    assert [(event.type, event.data) for event in events] == [
        ("notice.changed", {"id": str(notice.id)})
    ]
    assert (await school_student_client.get(f"/notices/{notice.id}")).status_code == 404


async def test_deleted_notice_disappears(
    session: AsyncSession,
    staff: User,
    staff_client: AsyncClient,
    school_student_client: AsyncClient,
) -> None:
    notice = await create_notice(session, staff)
    await school_student_client.put(f"/notices/{notice.id}/read")

    await staff_client.delete(f"/staff/notices/{notice.id}")

    assert (await school_student_client.get("/notices")).json()["items"] == []


async def test_notice_outlives_its_authors_account(
    session: AsyncSession, staff: User, school_student_client: AsyncClient
) -> None:
    await create_notice(session, staff)

    await session.delete(staff)
    await session.commit()

    assert get_item_values(await school_student_client.get("/notices"), "authorName") == [None]


async def test_personal_account_in_the_class_receives_no_notice_event(
    app: FastAPI, session: AsyncSession, school: School, staff_client: AsyncClient
) -> None:
    user = await create_personal_student(session, school_id=school.id, grade=2, class_name="3")

    async with record_events(app, session, user) as events:
        await staff_client.post("/staff/notices", json=NOTICE_INPUT)

    assert events == []
