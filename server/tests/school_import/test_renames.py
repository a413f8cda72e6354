"""A department that NEIS renames on dates that were already imported."""

from sqlalchemy.ext.asyncio import AsyncSession

from tests.factories import create_school_student, create_staff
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
from tests.timetable.factories import create_lesson, create_status

COOKING_SUBJECTS = ["제빵", "한식", "위생"]
ELECTRICAL_SUBJECTS = ["회로", "전력", "제어"]


def build_day_rows(department: str, subjects: list[str], **overrides: str) -> list[NeisRow]:
    return [
        build_lesson_row(department=department, period=str(period), subject=subject, **overrides)
        for period, subject in enumerate(subjects, start=1)
    ]


async def import_two_departments(session: AsyncSession, cooking_name: str = "조리과") -> None:
    await import_rows(
        session,
        *build_day_rows(cooking_name, COOKING_SUBJECTS),
        *build_day_rows("전기과", ELECTRICAL_SUBJECTS),
    )


async def test_only_department_stays_one_class(session: AsyncSession) -> None:
    await import_rows(session, *build_day_rows("조리과", COOKING_SUBJECTS))

    await import_rows(session, *build_day_rows("외식과", COOKING_SUBJECTS))

    assert await list_imported_departments(session) == {None}
    assert await get_imported_subjects(session) == COOKING_SUBJECTS


async def test_rename_with_a_corrected_lesson_shows_the_correction(session: AsyncSession) -> None:
    await import_rows(session, *build_day_rows("조리과", COOKING_SUBJECTS))

    await import_rows(session, *build_day_rows("외식과", ["제빵", "한식", "양식"]))

    assert await get_imported_subjects(session) == ["제빵", "한식", "양식"]


async def test_rename_during_a_vacation_stays_one_class(session: AsyncSession) -> None:
    await import_rows(session, *build_day_rows("조리과", ["여름방학"]))

    await import_rows(session, *build_day_rows("외식과", ["여름방학"]))

    assert await list_imported_departments(session) == {None}


async def test_new_name_also_covers_dates_outside_the_file(session: AsyncSession) -> None:
    await import_rows(session, *build_day_rows("조리과", ["양식"], lesson_date="20260512"))
    await import_two_departments(session)

    await import_two_departments(session, "외식과")

    assert await list_imported_departments(session) == {"외식과", "전기과"}


async def test_files_filtered_by_department_are_separate_classes(session: AsyncSession) -> None:
    await import_rows(session, *build_day_rows("조리과", COOKING_SUBJECTS))

    await import_rows(session, *build_day_rows("전기과", ELECTRICAL_SUBJECTS))

    assert await get_imported_subjects(session, "조리과") == COOKING_SUBJECTS


async def test_common_holiday_in_filtered_files_is_not_a_rename(session: AsyncSession) -> None:
    await import_two_departments(session)
    holiday = ["여름방학"] * 7
    await import_rows(session, *build_day_rows("조리과", holiday, lesson_date="20260730"))

    await import_rows(session, *build_day_rows("전기과", holiday, lesson_date="20260730"))

    assert await list_imported_departments(session) == {"조리과", "전기과"}


async def test_departments_in_one_file_stay_separate_with_equal_lessons(
    session: AsyncSession,
) -> None:
    await import_rows(
        session, *build_day_rows("조리과", ["체육"]), *build_day_rows("전기과", ["체육"])
    )

    assert await list_imported_departments(session) == {"조리과", "전기과"}


async def test_common_exams_in_a_filtered_file_do_not_merge_two_classes(
    session: AsyncSession,
) -> None:
    exams = ["국어", "수학"]
    await import_rows(session, *build_day_rows("조리과", exams), *build_day_rows("전기과", exams))

    await import_rows(session, *build_day_rows("전기과", [*exams, "회로"]))

    assert await list_imported_departments(session) == {"조리과", "전기과"}


async def test_class_stored_under_both_names_is_merged(session: AsyncSession) -> None:
    def build_week_rows(department: str, days: range) -> list[NeisRow]:
        subjects = COOKING_SUBJECTS * 2
        return [
            row
            for day in days
            for row in build_day_rows(department, subjects, lesson_date=f"202605{day}")
        ]

    days = range(11, 15)
    await import_rows(session, *build_week_rows("조리과", days), *build_week_rows("외식과", days))

    await import_rows(session, *build_week_rows("외식과", range(11, 16)))

    assert await list_imported_departments(session) == {None}


async def test_student_follows_the_rename(session: AsyncSession) -> None:
    await import_two_departments(session)
    school = await get_imported_school(session)
    student = await create_school_student(session, school, department="조리과", academic_year=2026)

    await import_two_departments(session, "외식과")

    await session.refresh(student)
    assert student.department == "외식과"


async def test_staff_edits_follow_the_rename(session: AsyncSession) -> None:
    await import_two_departments(session)
    school = await get_imported_school(session)
    scope = {"grade": 2, "class_name": "3", "department": "조리과"}
    await create_lesson(session, school, source="staff", subject="특강", **scope)
    await create_status(session, school, kind="exam", **scope)

    await import_two_departments(session, "외식과")

    day = await get_imported_day(session, department="외식과")
    assert (day.status.kind, day.lessons[0].subject) == ("exam", "특강")


async def test_audience_follows_the_rename(session: AsyncSession) -> None:
    await import_two_departments(session)
    staff = await create_staff(session, await get_imported_school(session))
    audience = [
        {"grade": 2, "class_name": "3", "department": name} for name in ("조리과", "전기과")
    ]
    notice = await create_notice(session, staff, audience=audience)

    await import_two_departments(session, "외식과")

    await session.refresh(notice)
    assert [target["department"] for target in notice.audience] == ["외식과", "전기과"]
