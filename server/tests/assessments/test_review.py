from datetime import UTC, datetime, timedelta

import pytest
from fastapi import FastAPI
from httpx import AsyncClient, Response
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from bellnote.assessments.models import Assessment
from bellnote.media import MediaStore
from bellnote.schools.models import School
from bellnote.users.models import User
from tests.assessments.factories import (
    PDF_CONTENT,
    create_assessment,
    read_stored_files,
    submit_files,
)
from tests.audiences.support import build_target, get_item_values, record_events
from tests.factories import create_school_student, create_staff
from tests.fakes import FakeClock
from tests.statements import record_get_statements


def build_assessment_input(due_at: datetime) -> dict[str, object]:
    return {"title": "Essay", "dueAt": due_at.isoformat(), "audience": [build_target(2, "3")]}


def get_student_names(response: Response) -> list[str]:
    return [item["student"]["displayName"] for item in response.json()["items"]]


async def test_created_assessment_reaches_the_class_live(
    app: FastAPI,
    session: AsyncSession,
    school_student: User,
    staff_client: AsyncClient,
    clock: FakeClock,
) -> None:
    async with record_events(app, session, school_student) as events:
        await staff_client.post("/staff/assessments", json=build_assessment_input(clock.now()))

    assert [(event.type, event.data["title"]) for event in events] == [
        ("assessment.posted", "Essay")
    ]


@pytest.mark.usefixtures("mixed_class")
async def test_list_counts_each_assessments_submitted_late_and_missing_students(
    session: AsyncSession, staff: User, staff_client: AsyncClient, clock: FakeClock
) -> None:
    due_at = clock.now() - timedelta(seconds=1)
    await create_assessment(session, staff, due_at=due_at, audience=[])

    response = await staff_client.get("/staff/assessments", params={"deadline": "past"})

    assert get_item_values(response, "submittedCount") == [0, 1]
    assert get_item_values(response, "lateCount") == [0, 1]
    assert get_item_values(response, "missingCount") == [4, 1]


async def test_list_counts_assessments_with_one_audience_separately(
    session: AsyncSession,
    staff: User,
    staff_client: AsyncClient,
    school_student_client: AsyncClient,
    assessment: Assessment,
) -> None:
    await create_assessment(session, staff, due_at=assessment.due_at + timedelta(days=1))
    await submit_files(school_student_client, assessment)

    response = await staff_client.get("/staff/assessments")

    assert get_item_values(response, "missingCount") == [0, 1]


async def test_list_counts_no_current_student_as_missing_in_a_previous_year(
    session: AsyncSession, school: School, staff: User, staff_client: AsyncClient, clock: FakeClock
) -> None:
    clock.set(datetime(2026, 5, 1, tzinfo=UTC))
    await create_school_student(session, school, academic_year=2026)
    for year in (2026, 2025):
        await create_assessment(session, staff, due_at=datetime(year, 4, 1, tzinfo=UTC))

    response = await staff_client.get("/staff/assessments", params={"deadline": "past"})

    assert get_item_values(response, "missingCount") == [1, 0]


async def test_submitter_who_left_the_class_does_not_reduce_the_missing_count(
    session: AsyncSession,
    school: School,
    school_student: User,
    school_student_client: AsyncClient,
    staff_client: AsyncClient,
    assessment: Assessment,
) -> None:
    await create_school_student(session, school)
    await submit_files(school_student_client, assessment)
    school_student.class_name = "4"
    await session.commit()

    item = (await staff_client.get(f"/staff/assessments/{assessment.id}")).json()

    assert (item["submittedCount"], item["missingCount"]) == (1, 1)


@pytest.mark.parametrize(
    "audience",
    [
        [],
        [build_target(2)],
        [build_target(1), build_target(2, "3")],
        [build_target(2, "3", "디자인과")],
    ],
)
async def test_missing_count_equals_the_length_of_the_missing_list(
    session: AsyncSession,
    school: School,
    staff: User,
    staff_client: AsyncClient,
    audience: list[dict[str, object]],
) -> None:
    for fields in [
        {},
        {"department": "디자인과"},
        {"class_name": "4"},
        {"grade": 1},
        {"grade": None, "class_name": None},
        {"is_active": False},
    ]:
        await create_school_student(session, school, **fields)
    assessment = await create_assessment(session, staff, audience=audience)
    path = f"/staff/assessments/{assessment.id}"

    missing_count = (await staff_client.get(path)).json()["missingCount"]

    missing_students = await staff_client.get(f"{path}/students?status=missing")
    assert missing_count == len(get_student_names(missing_students)) > 0


async def test_list_takes_no_statement_or_subquery_per_assessment(
    engine: AsyncEngine, session: AsyncSession, staff: User, staff_client: AsyncClient
) -> None:
    for grade in (1, 2, 3):
        await create_assessment(session, staff, audience=[build_target(grade)])

    statements = await record_get_statements(engine, staff_client, "/staff/assessments")

    assert [statement.count("SELECT") for statement in statements] == [1, 1, 1, 1]


async def test_own_only_filter_hides_colleagues_assessments(
    session: AsyncSession, school: School, assessment: Assessment, staff_client: AsyncClient
) -> None:
    await create_assessment(session, await create_staff(session, school), title="Colleague's")

    response = await staff_client.get("/staff/assessments", params={"ownOnly": True})

    assert get_item_values(response, "title") == [assessment.title]


@pytest.mark.usefixtures("mixed_class")
@pytest.mark.parametrize(
    ("status", "expected_name"),
    [("submitted", "김민준"), ("late", "노지우"), ("missing", "배수아")],
)
async def test_roster_filters_by_status(
    staff_client: AsyncClient, assessment: Assessment, status: str, expected_name: str
) -> None:
    response = await staff_client.get(
        f"/staff/assessments/{assessment.id}/students?status={status}"
    )

    assert get_student_names(response) == [expected_name]


@pytest.mark.usefixtures("mixed_class")
async def test_roster_pages_follow_student_numbers(
    staff_client: AsyncClient, assessment: Assessment
) -> None:
    path = f"/staff/assessments/{assessment.id}/students"

    first_page = await staff_client.get(path, params={"limit": 2})
    second_page = await staff_client.get(path, params={"cursor": first_page.json()["nextCursor"]})

    assert get_student_names(first_page) == ["노지우", "배수아"]
    assert get_student_names(second_page) == ["김민준"]


async def test_roster_keeps_a_submitter_who_left_the_class(
    session: AsyncSession,
    school_student: User,
    school_student_client: AsyncClient,
    staff_client: AsyncClient,
    assessment: Assessment,
) -> None:
    await submit_files(school_student_client, assessment)
    school_student.class_name = "4"
    await session.commit()

    response = await staff_client.get(f"/staff/assessments/{assessment.id}/students")

    assert get_student_names(response) == ["Daniel Ahn"]


@pytest.mark.usefixtures("mixed_class")
@pytest.mark.parametrize(("day_offset", "expected_late_count"), [(1, 0), (-5, 1)])
async def test_moving_the_deadline_can_clear_late_but_never_sets_it(
    staff_client: AsyncClient, assessment: Assessment, day_offset: int, expected_late_count: int
) -> None:
    path = f"/staff/assessments/{assessment.id}"

    due_at = assessment.due_at + timedelta(days=day_offset)
    await staff_client.put(path, json=build_assessment_input(due_at))

    assert (await staff_client.get(path)).json()["lateCount"] == expected_late_count


async def test_staff_download_a_submitted_file(
    school_student_client: AsyncClient, staff_client: AsyncClient, assessment: Assessment
) -> None:
    submission = (await submit_files(school_student_client, assessment)).json()

    response = await staff_client.get(f"/submission-files/{submission['files'][0]['id']}")

    assert response.content == PDF_CONTENT


async def test_comment_reaches_the_student_and_survives_a_resubmission(
    school_student_client: AsyncClient, staff_client: AsyncClient, assessment: Assessment
) -> None:
    submission = (await submit_files(school_student_client, assessment)).json()
    path = f"/staff/submissions/{submission['id']}/comment"

    await staff_client.put(path, json={"comment": "그래프를 추가해요."})
    await submit_files(school_student_client, assessment)

    response = await school_student_client.get(f"/assessments/{assessment.id}")
    assert response.json()["submission"]["comment"] == "그래프를 추가해요."


@pytest.mark.usefixtures("mixed_class")
async def test_deleting_an_assessment_removes_its_files(
    staff_client: AsyncClient, assessment: Assessment, media_store: MediaStore
) -> None:
    response = await staff_client.delete(f"/staff/assessments/{assessment.id}")

    assert response.status_code == 204
    assert read_stored_files(media_store) == []
