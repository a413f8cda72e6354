from datetime import UTC, datetime
from uuid import uuid4

import pytest
from httpx import AsyncClient, Response
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.schools.models import School
from tests.factories import create_school
from tests.fakes import FakeClock
from tests.timetable.factories import (
    SHORT_PERIODS,
    confirm_bell_estimate,
    create_lesson,
    fetch_plan,
    fetch_subjects,
    put_override,
)


async def join_class(client: AsyncClient, school: School, **overrides: object) -> Response:
    selection = {"schoolId": str(school.id), "grade": 2, "className": "3", **overrides}
    return await client.put("/me/class", json=selection)


async def test_classes_are_listed_in_numeric_order(
    session: AsyncSession, school: School, student_client: AsyncClient
) -> None:
    for class_name in ["10", "2"]:
        await create_lesson(session, school, class_name=class_name)

    response = await student_client.get(f"/schools/{school.id}/classes")

    assert [item["className"] for item in response.json()["items"]] == ["2", "10"]


async def test_classes_are_ordered_by_name_before_department(
    session: AsyncSession, school: School, student_client: AsyncClient
) -> None:
    for class_name, department in [("2", ""), ("1", "조리과"), ("1", "전기과")]:
        await create_lesson(session, school, class_name=class_name, department=department)

    response = await student_client.get(f"/schools/{school.id}/classes")

    assert [item["className"] for item in response.json()["items"]] == ["1", "1", "2"]


async def test_joining_a_class_gives_its_lessons(
    session: AsyncSession, school: School, student_client: AsyncClient
) -> None:
    await create_lesson(session, school)

    await join_class(student_client, school, className="03반")

    assert await fetch_subjects(student_client) == ["문학"]


async def test_february_belongs_to_the_previous_academic_year(
    school: School, student_client: AsyncClient, clock: FakeClock
) -> None:
    clock.set(datetime(2026, 2, 28, tzinfo=UTC))

    assert (await join_class(student_client, school)).json()["academicYear"] == 2025


async def test_unknown_school_is_not_found(school: School, student_client: AsyncClient) -> None:
    assert (await join_class(student_client, school, schoolId=str(uuid4()))).status_code == 404


async def test_school_account_cannot_change_its_class(
    school: School, school_student_client: AsyncClient
) -> None:
    response = await join_class(school_student_client, school, className="4")

    assert (response.status_code, response.json()["code"]) == (403, "class_managed_by_school")


async def test_school_account_cannot_leave_its_school(school_student_client: AsyncClient) -> None:
    assert (await school_student_client.delete("/me/class")).status_code == 403


async def test_department_is_required_where_it_separates_classes(
    session: AsyncSession, school: School, student_client: AsyncClient
) -> None:
    for department in ["조리과", "전기과"]:
        await create_lesson(session, school, department=department)

    assert (await join_class(student_client, school)).json()["code"] == "department_required"


async def test_department_is_dropped_where_it_separates_nothing(
    session: AsyncSession, school: School, student_client: AsyncClient
) -> None:
    await create_lesson(session, school, department="일반학과")

    response = await join_class(student_client, school, department="일반학과")

    assert response.json()["department"] is None


@pytest.mark.parametrize(("keep_electives", "expected_count"), [(True, 1), (False, 0)])
async def test_change_of_class_keeps_electives_only_on_request(
    school: School, student_client: AsyncClient, keep_electives: bool, expected_count: int
) -> None:
    await put_override(student_client, subject="화학")

    await join_class(student_client, school, keepElectives=keep_electives)

    plan = await fetch_plan(student_client)
    assert (len(plan["overrides"]), plan["needsElectiveReview"]) == (expected_count, False)


async def test_change_of_school_discards_own_bell_times(
    session: AsyncSession, school: School, student_client: AsyncClient
) -> None:
    await join_class(student_client, school)
    await student_client.put("/bell-schedule", json={"periods": SHORT_PERIODS})

    await join_class(student_client, await create_school(session))

    assert (await fetch_plan(student_client))["bellSchedule"] is None


async def test_first_school_replaces_the_confirmed_default_bell_times(
    school: School, student_client: AsyncClient
) -> None:
    await confirm_bell_estimate(student_client)

    await join_class(student_client, school)

    assert (await fetch_plan(student_client))["bellSchedule"] is None


async def test_leaving_clears_school_and_class(school: School, student_client: AsyncClient) -> None:
    await join_class(student_client, school)

    user = (await student_client.delete("/me/class")).json()

    assert (user["schoolId"], user["grade"], user["className"]) == (None, None, None)


async def test_onboarding_completion_is_stored(student_client: AsyncClient) -> None:
    await student_client.post("/me/onboarding")

    assert (await student_client.get("/me")).json()["onboardingCompleted"] is True
