"""A department that NEIS renames on dates that were already imported."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.timetable.models import TimetableOverride
from bellnote.timetable.plan import get_plan
from bellnote.timetable.plan_edits import save_enrollment_key
from tests.factories import create_school_student, create_staff, save_row
from tests.notices.factories import create_notice
from tests.school_import.factories import (
    NeisRow,
    build_lesson_row,
    get_imported_day,
    get_imported_school,
    get_imported_subjects,
    import_rows,
    list_imported_departments,
)
from tests.timetable.factories import WEDNESDAY, create_lesson, create_status

MONDAY = WEDNESDAY - timedelta(days=2)
EARLIER_MONDAY = MONDAY - timedelta(weeks=4)
COMMON_SUBJECTS = ["국어", "수학", "영어", "체육"]
COOKING_SUBJECTS = [*COMMON_SUBJECTS, "제빵", "한식"]
ELECTRICAL_SUBJECTS = ["회로", "전력", "영어", "제어", "수학", "국어"]
COMMON_DAYS = {
    "exams": ["중간고사 국어", "중간고사 수학"],
    "exams as regular lessons": COMMON_SUBJECTS,
    "exams between self-study periods": ["자습", "국어", "자습", "수학", "자습"],
    "event": ["현장실습"] * 7,
    "vacation": ["여름방학"] * 7,
}


def build_week_rows(
    department: str, subjects: Sequence[str], first_date: date = MONDAY
) -> list[NeisRow]:
    """Return five days that each have `subjects`."""
    return [
        build_lesson_row(
            department=department,
            lesson_date=f"{first_date + timedelta(days=offset):%Y%m%d}",
            period=str(period),
            subject=subject,
        )
        for offset in range(5)
        for period, subject in enumerate(subjects, start=1)
    ]


async def import_week(
    session: AsyncSession, department: str, subjects: Sequence[str], first_date: date = MONDAY
) -> None:
    await import_rows(session, *build_week_rows(department, subjects, first_date))


async def import_two_departments(
    session: AsyncSession, cooking_name: str = "조리과", first_date: date = MONDAY
) -> None:
    await import_rows(
        session,
        *build_week_rows(cooking_name, COOKING_SUBJECTS, first_date),
        *build_week_rows("전기과", ELECTRICAL_SUBJECTS, first_date),
    )


def build_audience(*departments: str) -> list[dict[str, object]]:
    return [{"grade": 2, "class_name": "3", "department": name} for name in departments]


async def test_only_department_stays_one_class(session: AsyncSession) -> None:
    await import_week(session, "조리과", COOKING_SUBJECTS)

    await import_week(session, "외식과", COOKING_SUBJECTS)

    assert await list_imported_departments(session) == {None}
    assert await get_imported_subjects(session) == COOKING_SUBJECTS


async def test_rename_with_a_corrected_lesson_shows_the_correction(session: AsyncSession) -> None:
    await import_week(session, "조리과", COOKING_SUBJECTS)
    rows = [
        {**row, "subject": "양식"}
        if (row["lesson_date"], row["subject"]) == (f"{WEDNESDAY:%Y%m%d}", "한식")
        else row
        for row in build_week_rows("외식과", COOKING_SUBJECTS)
    ]

    await import_rows(session, *rows)

    assert await get_imported_subjects(session) == [*COMMON_SUBJECTS, "제빵", "양식"]


@pytest.mark.parametrize("case", COMMON_DAYS)
async def test_rename_without_ordinary_days_stays_one_class(
    session: AsyncSession, case: str
) -> None:
    await import_week(session, "조리과", COOKING_SUBJECTS, EARLIER_MONDAY)
    await import_week(session, "조리과", COMMON_DAYS[case])
    expected_day = await get_imported_day(session)

    await import_week(session, "외식과", COMMON_DAYS[case])

    assert await list_imported_departments(session) == {None}
    assert await get_imported_day(session) == expected_day


async def test_class_with_few_subjects_follows_its_departments_other_class(
    session: AsyncSession,
) -> None:
    def build_school_rows(department: str) -> list[NeisRow]:
        first_grade_rows = build_week_rows(department, COOKING_SUBJECTS)
        return [
            *({**row, "grade": "1"} for row in first_grade_rows),
            *build_week_rows(department, ["제빵"] * 6),
        ]

    await import_rows(session, *build_school_rows("조리과"))

    await import_rows(session, *build_school_rows("외식과"))

    assert await list_imported_departments(session) == {None}


async def test_new_name_also_covers_dates_outside_the_file(session: AsyncSession) -> None:
    await import_two_departments(session, first_date=EARLIER_MONDAY)
    await import_two_departments(session)

    await import_two_departments(session, "외식과")

    assert await list_imported_departments(session) == {"외식과", "전기과"}


async def test_files_filtered_by_department_are_separate_classes(session: AsyncSession) -> None:
    await import_week(session, "조리과", COOKING_SUBJECTS)

    await import_week(session, "전기과", ELECTRICAL_SUBJECTS)

    assert await get_imported_subjects(session, "조리과") == COOKING_SUBJECTS


@pytest.mark.parametrize("case", COMMON_DAYS)
async def test_first_filtered_files_without_ordinary_days_are_separate_classes(
    session: AsyncSession, case: str
) -> None:
    await import_week(session, "조리과", COMMON_DAYS[case])

    await import_week(session, "전기과", COMMON_DAYS[case])

    assert await list_imported_departments(session) == {"조리과", "전기과"}


@pytest.mark.parametrize("case", COMMON_DAYS)
async def test_department_added_without_ordinary_days_does_not_replace_another(
    session: AsyncSession, case: str
) -> None:
    await import_two_departments(session, first_date=EARLIER_MONDAY)
    await import_week(session, "조리과", COMMON_DAYS[case])

    await import_week(session, "기계과", COMMON_DAYS[case])

    assert await list_imported_departments(session) == {"조리과", "전기과", "기계과"}


async def test_departments_that_differ_only_in_their_majors_stay_separate(
    session: AsyncSession,
) -> None:
    await import_week(session, "조리과", COOKING_SUBJECTS)

    await import_week(session, "전기과", [*COMMON_SUBJECTS, "회로", "전력"])

    assert await list_imported_departments(session) == {"조리과", "전기과"}


async def test_department_added_later_with_other_lessons_is_a_separate_class(
    session: AsyncSession,
) -> None:
    await import_week(session, "조리과", COOKING_SUBJECTS, EARLIER_MONDAY)

    await import_two_departments(session)

    assert await list_imported_departments(session) == {"조리과", "전기과"}


async def test_departments_in_one_file_stay_separate_with_equal_lessons(
    session: AsyncSession,
) -> None:
    await import_rows(
        session,
        *build_week_rows("조리과", COOKING_SUBJECTS),
        *build_week_rows("전기과", COOKING_SUBJECTS),
    )

    assert await list_imported_departments(session) == {"조리과", "전기과"}


async def test_class_listed_under_both_names_is_joined_by_a_past_week(
    session: AsyncSession,
) -> None:
    await import_two_departments(session, first_date=EARLIER_MONDAY)
    await import_two_departments(session, "외식과")

    await import_two_departments(session, "외식과", EARLIER_MONDAY)

    assert await list_imported_departments(session) == {"외식과", "전기과"}


@pytest.mark.parametrize(("academic_year", "expected"), [(2026, "외식과"), (2025, "조리과")])
async def test_student_follows_the_rename_of_their_own_year(
    session: AsyncSession, academic_year: int, expected: str
) -> None:
    await import_two_departments(session)
    school = await get_imported_school(session)
    student = await create_school_student(
        session, school, department="조리과", academic_year=academic_year
    )

    await import_two_departments(session, "외식과")

    await session.refresh(student)
    assert student.department == expected


async def test_rename_does_not_ask_for_a_review_of_the_electives(session: AsyncSession) -> None:
    await import_two_departments(session)
    school = await get_imported_school(session)
    student = await create_school_student(session, school, department="조리과", academic_year=2026)
    await save_enrollment_key(session, student, WEDNESDAY)
    await save_row(
        session, TimetableOverride(user_id=student.id, weekday=3, period=5, memo="앞치마")
    )

    await import_two_departments(session, "외식과")

    await session.refresh(student)
    assert not (await get_plan(session, student, WEDNESDAY)).needs_elective_review


async def test_staff_edits_follow_the_rename(session: AsyncSession) -> None:
    await import_two_departments(session)
    school = await get_imported_school(session)
    scope = {"grade": 2, "class_name": "3", "department": "조리과"}
    await create_lesson(session, school, source="staff", subject="특강", **scope)
    await create_status(session, school, kind="exam", **scope)

    await import_two_departments(session, "외식과")

    day = await get_imported_day(session, department="외식과")
    assert (day.status.kind, day.lessons[0].subject) == ("exam", "특강")


async def test_rename_in_the_next_year_leaves_this_years_status(session: AsyncSession) -> None:
    next_year_monday = MONDAY + timedelta(weeks=52)
    await import_two_departments(session, first_date=next_year_monday)
    school = await get_imported_school(session)
    await create_status(session, school, grade=2, class_name="3", department="조리과")

    await import_two_departments(session, "외식과", next_year_monday)

    assert (await get_imported_day(session, department="조리과")).status.kind == "holiday"


@pytest.mark.parametrize(
    ("posted_year", "departments", "expected_departments"),
    [
        pytest.param(2026, ["조리과", "전기과"], ["외식과", "전기과"], id="same year"),
        pytest.param(2026, ["조리과", "외식과"], ["외식과"], id="both names"),
        pytest.param(2025, ["조리과"], ["조리과"], id="previous year"),
        pytest.param(2027, ["조리과"], ["조리과"], id="next year"),
    ],
)
async def test_audience_follows_the_rename_of_its_own_year(
    session: AsyncSession, posted_year: int, departments: list[str], expected_departments: list[str]
) -> None:
    await import_two_departments(session)
    staff = await create_staff(session, await get_imported_school(session))
    posted_at = datetime(posted_year, 5, 1, tzinfo=UTC)
    notice = await create_notice(
        session, staff, audience=build_audience(*departments), posted_at=posted_at
    )

    await import_two_departments(session, "외식과")

    await session.refresh(notice)
    assert notice.audience == build_audience(*expected_departments)
