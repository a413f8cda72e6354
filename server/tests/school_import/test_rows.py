"""What imported rows mean for a class's day."""

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.meals.models import Meal
from tests.factories import save_row
from tests.school_import.factories import (
    build_event_row,
    build_lesson_row,
    build_meal_row,
    build_school_row,
    get_imported_day,
    get_imported_school,
    get_imported_subjects,
    import_rows,
    list_imported_departments,
)
from tests.timetable.factories import WEDNESDAY, create_lesson


async def test_directory_skips_blank_codes_and_keeps_the_first_repeated_one(
    session: AsyncSession,
) -> None:
    result = await import_rows(
        session,
        build_school_row(school_code="  "),
        build_school_row(),
        build_school_row(school_name="둘째고등학교"),
    )

    assert (result.new_school_count, result.skipped_count) == (1, 2)
    assert (await get_imported_school(session)).name == "물마루고등학교"


@pytest.mark.parametrize(
    ("name", "level"),
    [("들샘중학교", "middle"), ("들샘고등학교", "high"), ("들샘고등학교병설중학교", "middle")],
)
async def test_meal_file_creates_its_school(session: AsyncSession, name: str, level: str) -> None:
    await import_rows(session, build_meal_row(school_name=name))

    assert (await get_imported_school(session)).level == level


async def test_directory_completes_a_school_and_keeps_staff_bells(session: AsyncSession) -> None:
    await import_rows(session, build_meal_row())
    staff_periods = [{"no": 1, "start": "08:00", "end": "08:50"}]
    (await get_imported_school(session)).bell_schedule = staff_periods
    await session.commit()

    await import_rows(session, build_school_row())

    school = await get_imported_school(session)
    assert (school.address, school.bell_schedule) == ("등대길 7", staff_periods)


async def test_identical_rows_give_one_lesson(session: AsyncSession) -> None:
    await import_rows(session, build_lesson_row(), build_lesson_row(class_name="03", room="03"))

    day = await get_imported_day(session)
    assert [(lesson.subject, lesson.room) for lesson in day.lessons] == [("문학", None)]


async def test_split_class_shows_both_subjects(session: AsyncSession) -> None:
    await import_rows(session, build_lesson_row(subject="미술"), build_lesson_row(subject="음악"))

    assert await get_imported_subjects(session) == ["미술 / 음악"]


async def test_correction_replaces_the_whole_day_of_the_class(session: AsyncSession) -> None:
    await import_rows(session, build_lesson_row(), build_lesson_row(period="2"))

    await import_rows(session, build_lesson_row(subject="대수"))

    assert await get_imported_subjects(session) == ["대수"]


async def test_file_for_another_class_keeps_stored_lessons(session: AsyncSession) -> None:
    await import_rows(session, build_lesson_row())

    await import_rows(session, build_lesson_row(class_name="4", subject="대수"))

    assert await get_imported_subjects(session) == ["문학"]


async def test_correction_keeps_a_staff_lesson(session: AsyncSession) -> None:
    await import_rows(session, build_lesson_row())
    await create_lesson(session, await get_imported_school(session), source="staff", subject="특강")

    await import_rows(session, build_lesson_row(subject="대수"))

    assert await get_imported_subjects(session) == ["특강"]


async def test_departments_on_one_date_are_separate_classes(session: AsyncSession) -> None:
    await import_rows(
        session,
        build_lesson_row(department="조리과", subject="제빵"),
        build_lesson_row(department="전기과", subject="회로"),
    )

    assert await list_imported_departments(session) == {"조리과", "전기과"}
    assert await get_imported_subjects(session, department="전기과") == ["회로"]


async def test_renamed_department_stays_one_class(session: AsyncSession) -> None:
    await import_rows(
        session, build_lesson_row(lesson_date="20260512", department="보통과"), build_lesson_row()
    )

    assert await list_imported_departments(session) == {None}
    assert await get_imported_subjects(session, department="보통과") == ["문학"]


async def test_moving_elective_belongs_to_no_class(session: AsyncSession) -> None:
    await import_rows(session, build_lesson_row(class_name=""))

    assert await list_imported_departments(session) == set()


async def test_holiday_in_every_period_is_a_holiday(session: AsyncSession) -> None:
    await import_rows(session, *(build_lesson_row(period=no, subject="현충일") for no in "123"))

    day = await get_imported_day(session)
    assert (day.status.kind, day.status.label, day.lessons) == ("holiday", "현충일", [])


async def test_vacation_after_a_lesson_is_a_school_day(session: AsyncSession) -> None:
    await import_rows(session, build_lesson_row(), build_lesson_row(period="2", subject="여름방학"))

    assert (await get_imported_day(session)).status.kind == "normal"


async def test_exam_subject_makes_an_exam_day(session: AsyncSession) -> None:
    await import_rows(session, build_lesson_row(subject="기말고사영어"))

    day = await get_imported_day(session)
    assert (day.status.kind, day.status.label, day.lessons[0].subject) == (
        "exam",
        "기말고사",
        "영어",
    )


async def test_meal_has_kcal_and_allergens(session: AsyncSession) -> None:
    await import_rows(session, build_meal_row())

    [meal] = (await get_imported_day(session)).meals
    assert meal.model_dump() == {
        "type": "lunch",
        "kcal": 701.5,
        "items": [{"name": "보리밥", "allergens": []}, {"name": "순두부국", "allergens": [5, 6]}],
    }


async def test_corrected_lunch_keeps_the_stored_dinner(session: AsyncSession) -> None:
    await import_rows(session, build_meal_row(meal_code="3"), build_meal_row())

    await import_rows(session, build_meal_row(dishes="국수 (6)"))

    meals = (await get_imported_day(session)).meals
    assert [(meal.type, meal.items[0].name) for meal in meals] == [
        ("lunch", "국수"),
        ("dinner", "보리밥"),
    ]


async def test_import_keeps_a_staff_meal(session: AsyncSession) -> None:
    await import_rows(session, build_school_row())
    school = await get_imported_school(session)
    items = [{"name": "김밥", "allergens": [1]}]
    await save_row(
        session,
        Meal(school_id=school.id, date=WEDNESDAY, type="lunch", source="staff", items=items),
    )

    await import_rows(session, build_meal_row())

    assert (await get_imported_day(session)).meals[0].items[0].name == "김밥"


@pytest.mark.parametrize(
    ("name", "day_off_kind", "expected_kind"),
    [
        ("재량휴업", "휴업일", "holiday"),
        ("어린이날", "공휴일", "holiday"),
        ("방학식", "해당없음", "normal"),
        ("1학기 중간고사", "해당없음", "exam"),
        ("전국연합학력평가", "해당없음", "normal"),
    ],
)
async def test_calendar_row_sets_the_kind_of_day(
    session: AsyncSession, name: str, day_off_kind: str, expected_kind: str
) -> None:
    await import_rows(session, build_event_row(event_name=name, day_off_kind=day_off_kind))

    assert (await get_imported_day(session)).status.kind == expected_kind


async def test_calendar_row_applies_only_to_its_grades(session: AsyncSession) -> None:
    await import_rows(session, build_event_row(grade_2_flag="N"))

    assert (await get_imported_day(session, grade=1)).events == ["독서 축제"]
    assert (await get_imported_day(session, grade=2)).events == []


async def test_moved_holiday_leaves_its_old_date(session: AsyncSession) -> None:
    await import_rows(session, build_event_row(day_off_kind="휴업일"))

    await import_rows(
        session,
        build_event_row(event_date="20260501"),
        build_event_row(event_date="20260515", day_off_kind="휴업일"),
    )

    assert (await get_imported_day(session)).status.kind == "normal"
