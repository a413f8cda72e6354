from datetime import UTC, datetime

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


@pytest.mark.parametrize(
    ("audience", "expected_count"),
    [
        ([], 1),
        ([build_target(2)], 1),
        ([build_target(2, "3")], 1),
        ([build_target(2, "03반")], 1),
        ([build_target(2, "3", "조리과")], 1),
        ([build_target(1), build_target(2, "3")], 1),
        ([build_target(2), build_target(2, "3"), build_target(2)], 1),
        ([build_target(1)], 0),
        ([build_target(2, "4")], 0),
        ([build_target(1, "3"), build_target(2, "4")], 0),
        ([build_target(2, "3", "제빵과")], 0),
    ],
)
async def test_list_events_and_head_count_agree_on_who_is_in_an_audience(
    app: FastAPI,
    session: AsyncSession,
    school: School,
    sign_in: SignIn,
    staff_client: AsyncClient,
    audience: list[dict[str, object]],
    expected_count: int,
) -> None:
    student = await create_school_student(session, school, department="조리과")

    async with record_events(app, session, student) as events:
        notice = await staff_client.post(
            "/staff/notices", json=NOTICE_INPUT | {"audience": audience}
        )

    notices = await (await sign_in(student)).get("/notices")
    readership = await staff_client.get(f"/staff/notices/{notice.json()['id']}/readership")
    assert len(notices.json()["items"]) == expected_count
    assert len(events) == expected_count
    assert readership.json()["studentCount"] == expected_count


async def test_department_without_a_class_is_refused(staff_client: AsyncClient) -> None:
    audience = [build_target(2, None, "조리과")]

    response = await staff_client.post("/staff/notices", json=NOTICE_INPUT | {"audience": audience})

    assert response.status_code == 422


async def test_student_does_not_inherit_the_notices_of_last_years_class(
    session: AsyncSession, school: School, staff: User, sign_in: SignIn, clock: FakeClock
) -> None:
    clock.set(datetime(2031, 3, 5, tzinfo=UTC))
    last_year = datetime(2030, 11, 1, tzinfo=UTC)
    await create_notice(session, staff, posted_at=last_year, audience=[build_target(2, "3")])
    await create_notice(session, staff, posted_at=last_year, title="School rules", is_pinned=True)
    student = await create_school_student(session, school, academic_year=2031)

    response = await (await sign_in(student)).get("/notices")

    assert get_item_values(response, "title") == ["School rules"]


async def test_student_moved_ahead_of_march_still_gets_current_notices(
    session: AsyncSession, school: School, staff: User, sign_in: SignIn, clock: FakeClock
) -> None:
    clock.set(datetime(2031, 2, 20, tzinfo=UTC))
    await create_notice(session, staff, posted_at=clock.now())
    student = await create_school_student(session, school, academic_year=2031)

    response = await (await sign_in(student)).get("/notices")

    assert len(response.json()["items"]) == 1


async def test_student_moved_in_february_does_not_inherit_the_ending_years_notices(
    session: AsyncSession, school: School, staff: User, sign_in: SignIn, clock: FakeClock
) -> None:
    clock.set(datetime(2031, 2, 20, tzinfo=UTC))
    await create_notice(session, staff, posted_at=datetime(2030, 11, 1, tzinfo=UTC))
    student = await create_school_student(session, school, academic_year=2031)

    response = await (await sign_in(student)).get("/notices")

    assert response.json()["items"] == []


async def test_february_notice_for_a_new_class_is_still_visible_in_march(
    session: AsyncSession, school: School, staff: User, sign_in: SignIn, clock: FakeClock
) -> None:
    clock.set(datetime(2031, 3, 2, tzinfo=UTC))
    await create_notice(session, staff, posted_at=datetime(2031, 2, 25, tzinfo=UTC))
    student = await create_school_student(session, school, academic_year=2031)

    response = await (await sign_in(student)).get("/notices")

    assert len(response.json()["items"]) == 1


async def test_student_moved_in_february_is_not_counted_for_the_ending_years_notice(
    session: AsyncSession, school: School, staff: User, sign_in: SignIn, clock: FakeClock
) -> None:
    clock.set(datetime(2031, 2, 20, tzinfo=UTC))
    notice = await create_notice(session, staff, posted_at=datetime(2030, 11, 1, tzinfo=UTC))
    await create_school_student(session, school, academic_year=2030)
    await create_school_student(session, school, academic_year=2031)

    response = await (await sign_in(staff)).get(f"/staff/notices/{notice.id}/readership")

    assert response.json()["studentCount"] == 1


async def test_classes_are_listed_in_numeric_order_with_their_active_school_accounts(
    session: AsyncSession, school: School, staff_client: AsyncClient
) -> None:
    for class_name in ["10", "2", "2"]:
        await create_school_student(session, school, class_name=class_name)
    await create_school_student(session, school, class_name="2", is_active=False)
    await create_personal_student(session, school_id=school.id, grade=2, class_name="2")

    response = await staff_client.get("/staff/audience-classes")

    assert get_item_values(response, "className") == ["2", "10"]
    assert get_item_values(response, "studentCount") == [2, 1]


async def test_classes_are_ordered_by_name_before_department(
    session: AsyncSession, school: School, staff_client: AsyncClient
) -> None:
    for class_name, department in [("2", None), ("1", "Cooking"), ("1", "Baking")]:
        await create_school_student(session, school, class_name=class_name, department=department)

    response = await staff_client.get("/staff/audience-classes")

    assert get_item_values(response, "className") == ["1", "1", "2"]


async def test_department_is_listed_only_where_it_separates_classes(
    session: AsyncSession, school: School, staff_client: AsyncClient
) -> None:
    for class_name, department in [("1", "Baking"), ("1", "Cooking"), ("2", "Cooking")]:
        await create_school_student(session, school, class_name=class_name, department=department)

    response = await staff_client.get("/staff/audience-classes")

    assert get_item_values(response, "department") == ["Baking", "Cooking", None]
