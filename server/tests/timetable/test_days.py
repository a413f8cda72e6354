from datetime import timedelta

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from bellnote.schools.models import School, SchoolLevel
from bellnote.timetable.bells import get_school_bell_schedule
from bellnote.timetable.days import list_class_subjects
from bellnote.timetable.exams import ExamPeriod, list_exam_periods
from bellnote.timetable.models import CalendarEvent, PersonalDayStatus
from bellnote.users.models import User
from tests.factories import create_school, save_row
from tests.statements import record_get_statements
from tests.timetable.factories import (
    SHORT_PERIODS,
    WEDNESDAY,
    create_lesson,
    create_status,
    fetch_day,
    fetch_subjects,
)


@pytest.mark.parametrize(
    ("level", "expected"), [("middle", ("09:00", "09:45")), ("high", ("08:40", "09:30"))]
)
def test_bell_estimate_follows_the_school_level(
    level: SchoolLevel, expected: tuple[str, str]
) -> None:
    first_period = get_school_bell_schedule(level, None).periods[0]

    assert (first_period.start, first_period.end) == expected


async def test_student_without_a_school_has_eight_slots(student_client: AsyncClient) -> None:
    assert len((await fetch_day(student_client))["periods"]) == 8


async def test_date_without_rows_is_unpublished_and_normal(
    school_student_client: AsyncClient,
) -> None:
    day = await fetch_day(school_student_client)

    assert (day["isPublished"], day["status"]["kind"], day["bellSource"]) == (
        False,
        "normal",
        "estimate",
    )


async def test_staff_lesson_publishes_a_date_of_a_class_without_imports(
    session: AsyncSession, school: School, school_student_client: AsyncClient
) -> None:
    await create_lesson(session, school, source="staff")

    assert (await fetch_day(school_student_client))["isPublished"] is True


async def test_staff_lesson_does_not_publish_a_date_that_awaits_its_import(
    session: AsyncSession, school: School, school_student_client: AsyncClient
) -> None:
    await create_lesson(session, school, date=WEDNESDAY - timedelta(weeks=1))
    await create_lesson(session, school, source="staff")

    assert (await fetch_day(school_student_client))["isPublished"] is False


async def test_estimate_extends_to_the_last_lesson(
    session: AsyncSession, school: School, school_student_client: AsyncClient
) -> None:
    await create_lesson(session, school, period=9)

    assert (await fetch_day(school_student_client))["periods"][-1]["no"] == 9


async def test_lessons_of_other_classes_and_schools_are_left_out(
    session: AsyncSession, school: School, school_student_client: AsyncClient
) -> None:
    await create_lesson(session, school, class_name="4")
    await create_lesson(session, school, grade=1)
    await create_lesson(session, await create_school(session))

    assert await fetch_subjects(school_student_client) == []


async def test_acceptance_03_holiday_has_no_periods_or_lessons(
    session: AsyncSession, school: School, school_student_client: AsyncClient
) -> None:
    await create_lesson(session, school)
    await create_status(session, school, kind="holiday")

    day = await fetch_day(school_student_client)

    assert (day["status"]["kind"], day["periods"], day["lessons"]) == ("holiday", [], [])


@pytest.mark.parametrize(
    ("scope", "expected_kind"),
    [
        ({"grade": 2}, "holiday"),
        ({"grade": 2, "class_name": "3"}, "holiday"),
        ({"grade": 1}, "normal"),
        ({"grade": 2, "class_name": "4"}, "normal"),
        ({"grade": 2, "class_name": "3", "department": "조리과"}, "normal"),
    ],
)
async def test_status_applies_only_within_its_scope(
    session: AsyncSession,
    school: School,
    school_student_client: AsyncClient,
    scope: dict[str, object],
    expected_kind: str,
) -> None:
    await create_status(session, school, **scope)

    assert (await fetch_day(school_student_client))["status"]["kind"] == expected_kind


async def test_narrower_status_wins(
    session: AsyncSession, school: School, school_student_client: AsyncClient
) -> None:
    await create_status(session, school, kind="holiday")
    await create_status(session, school, kind="exam", grade=2)

    assert (await fetch_day(school_student_client))["status"]["kind"] == "exam"


async def test_exam_day_keeps_its_bells_and_gains_cancellations_of_every_scope(
    session: AsyncSession, school: School, school_student_client: AsyncClient
) -> None:
    await create_status(session, school, kind="exam", periods=SHORT_PERIODS, cancelled=[2])
    await create_status(session, school, kind="cancelledPeriods", grade=2, cancelled=[1])

    day = await fetch_day(school_student_client)

    assert day["status"] == {"kind": "exam", "label": None, "cancelled": [1, 2]}
    assert (day["periods"], day["bellSource"]) == (SHORT_PERIODS, "dayStatus")


async def test_staff_can_declare_an_imported_holiday_a_normal_day(
    session: AsyncSession, school: School, school_student_client: AsyncClient
) -> None:
    await save_row(
        session, CalendarEvent(school_id=school.id, date=WEDNESDAY, name="휴업", kind="holiday")
    )
    await create_status(session, school, kind="normal")

    assert (await fetch_day(school_student_client))["status"]["kind"] == "normal"


async def test_range_lists_every_date(school_student_client: AsyncClient) -> None:
    response = await school_student_client.get("/days?from=2026-05-15&to=2026-05-17")

    assert [day["date"][-2:] for day in response.json()["items"]] == ["15", "16", "17"]


@pytest.mark.parametrize("last_date", ["2026-05-12", "2026-07-14"])
async def test_reversed_or_long_range_is_refused(
    student_client: AsyncClient, last_date: str
) -> None:
    response = await student_client.get(f"/days?from=2026-05-13&to={last_date}")

    assert response.json()["code"] == "invalid_date_range"


@pytest.mark.parametrize("path", ["/day?date=2026-05-13", "/days?from=2026-05-11&to=2026-05-24"])
async def test_days_take_two_statements_including_authentication(
    engine: AsyncEngine, school_student_client: AsyncClient, path: str
) -> None:
    assert len(await record_get_statements(engine, school_student_client, path)) == 2


async def test_class_subjects_leave_out_cancelled_periods(
    session: AsyncSession, school: School, school_student: User
) -> None:
    await create_lesson(session, school)
    await create_lesson(session, school, period=2, subject="대수")
    await create_status(session, school, kind="cancelledPeriods", cancelled=[1])

    assert await list_class_subjects(session, school_student, WEDNESDAY) == ["대수"]


async def test_exam_days_around_a_weekend_are_one_exam(
    session: AsyncSession, school: School, school_student: User
) -> None:
    friday, monday = WEDNESDAY + timedelta(days=2), WEDNESDAY + timedelta(days=5)
    for date in (friday, monday):
        await create_status(session, school, date=date, kind="exam", label="중간고사")

    exams = await list_exam_periods(session, school_student, monday)

    assert exams == [ExamPeriod("중간고사", friday, monday)]


async def test_personal_exam_day_is_an_exam(session: AsyncSession, student: User) -> None:
    await save_row(session, PersonalDayStatus(user_id=student.id, date=WEDNESDAY, kind="exam"))

    exams = await list_exam_periods(session, student, WEDNESDAY)

    assert exams == [ExamPeriod(None, WEDNESDAY, WEDNESDAY)]


async def test_personal_exam_bells_keep_the_schools_exam_name(
    session: AsyncSession, school: School, school_student: User
) -> None:
    await create_status(session, school, kind="exam", label="중간고사")
    await save_row(
        session, PersonalDayStatus(user_id=school_student.id, date=WEDNESDAY, kind="exam")
    )

    exams = await list_exam_periods(session, school_student, WEDNESDAY)

    assert exams == [ExamPeriod("중간고사", WEDNESDAY, WEDNESDAY)]
