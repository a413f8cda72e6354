"""Staff edits of the school's days. Each one notifies the students that it concerns."""

import datetime as dt
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.calendars.queries import build_class_scope
from bellnote.calendars.schemas import (
    DayStatusInput,
    DayStatusSelection,
    LessonInput,
    LessonSeries,
    MealInput,
    Scope,
    ScopedDateRange,
)
from bellnote.errors import InvalidRequestError
from bellnote.events.service import Audience, publish_event
from bellnote.meals.models import Meal, MealType
from bellnote.request_limits import MEGABYTE
from bellnote.school_import.dishes import parse_dish
from bellnote.school_import.errors import SchoolImportError
from bellnote.school_import.parser import SchoolKey
from bellnote.school_import.service import ImportResult, import_file
from bellnote.schools.service import get_school, lock_schools, rebuild_school_classes
from bellnote.timetable.days import check_date_range, is_school_weekday, list_dates
from bellnote.timetable.errors import InvalidDateRangeError
from bellnote.timetable.models import ClassLesson, DayStatus
from bellnote.timetable.plan_edits import delete_confirmed_estimates
from bellnote.timetable.schemas import Period, dump_periods
from bellnote.upsert import upsert_rows
from bellnote.users.models import User

CALENDAR_CHANGED_EVENT = "calendar.changed"
MAX_EDIT_DAY_COUNT = 366
MAX_DECOMPRESSED_IMPORT_SIZE = 100 * MEGABYTE
WHOLE_SCHOOL = Scope()


class SchoolFileRefusedError(InvalidRequestError):
    code = "school_file_refused"


async def publish_change(session: AsyncSession, school_id: UUID, scope: Scope) -> None:
    audience = Audience(
        school_id=school_id,
        grade=scope.grade,
        class_name=scope.class_name,
        department=scope.department,
        includes_personal_accounts=True,
    )
    await publish_event(session, CALENDAR_CHANGED_EVENT, audience)


async def save_bell_schedule(session: AsyncSession, school_id: UUID, periods: list[Period]) -> None:
    school = await get_school(session, school_id)
    if school.bell_schedule is None:
        await delete_confirmed_estimates(session, school.level, User.school_id == school_id)
    school.bell_schedule = dump_periods(periods)
    await publish_change(session, school_id, WHOLE_SCHOOL)


def list_range_dates(date_range: ScopedDateRange, step_days: int = 1) -> list[dt.date]:
    check_date_range(date_range.first_date, date_range.last_date, MAX_EDIT_DAY_COUNT)
    return list_dates(date_range.first_date, date_range.last_date, step_days)


async def save_day_status(session: AsyncSession, school_id: UUID, status: DayStatusInput) -> None:
    """Set the status of every date in the range. A range of several dates skips weekends."""
    dates = list_range_dates(status)
    if len(dates) > 1:
        dates = [date for date in dates if is_school_weekday(date)]
    if not dates:
        raise InvalidDateRangeError("The range contains no weekday.")
    scope = build_class_scope(school_id, status)._asdict()
    await lock_schools(session, [school_id])
    if status.kind != "cancelledPeriods":
        await session.execute(
            delete(DayStatus)
            .filter_by(**scope)
            .where(DayStatus.date.in_(dates), DayStatus.kind != "cancelledPeriods")
        )
    values = scope | status.model_dump(include={"kind", "label", "periods", "cancelled"})
    await upsert_rows(session, DayStatus, [{**values, "date": date} for date in dates])
    await publish_change(session, school_id, status)


async def delete_day_status(
    session: AsyncSession, school_id: UUID, selection: DayStatusSelection
) -> None:
    await session.execute(
        delete(DayStatus)
        .filter_by(**build_class_scope(school_id, selection)._asdict(), kind=selection.kind)
        .where(DayStatus.date.in_(list_range_dates(selection)))
    )
    await publish_change(session, school_id, selection)


async def list_lesson_dates(
    session: AsyncSession, school_id: UUID, series: LessonSeries
) -> list[dt.date]:
    """Return the dates of `series`, without repetitions on the class's imported exam days."""
    first_date, *later_dates = list_range_dates(series, step_days=7)
    exam_dates = set(
        await session.scalars(
            select(ClassLesson.date)
            .filter_by(school_id=school_id, grade=series.grade, class_name=series.class_name)
            .where(ClassLesson.kind == "exam", ClassLesson.date.in_(later_dates))
        )
    )
    return [first_date, *(date for date in later_dates if date not in exam_dates)]


async def replace_staff_lessons(
    session: AsyncSession, school_id: UUID, series: LessonSeries, lesson: LessonInput | None
) -> None:
    """Store `lesson` on the dates of `series`, or with None reveal the imported lessons again."""
    key = {
        **build_class_scope(school_id, series)._asdict(),
        "period": series.period,
        "source": "staff",
    }
    await lock_schools(session, [school_id])
    dates = await list_lesson_dates(session, school_id, series)
    await session.execute(delete(ClassLesson).filter_by(**key).where(ClassLesson.date.in_(dates)))
    if lesson:
        values = {**key, "subject": lesson.subject or "", "room": lesson.room}
        await session.execute(insert(ClassLesson), [{**values, "date": date} for date in dates])
    await rebuild_school_classes(
        session, [school_id], dates, grade=series.grade, class_name=series.class_name
    )
    await publish_change(session, school_id, series)


async def save_meal(
    session: AsyncSession, school_id: UUID, date: dt.date, meal_type: MealType, meal: MealInput
) -> None:
    key = {"school_id": school_id, "date": date, "type": meal_type, "source": "staff"}
    # A name pasted from a menu, "된장국 (5.6)", must warn even if no allergen was selected.
    items = [
        item.model_dump() if item.allergens else parse_dish(item.name)._asdict()
        for item in meal.items
    ]
    await upsert_rows(session, Meal, [{**key, "kcal": meal.kcal, "items": items}])
    await publish_change(session, school_id, WHOLE_SCHOOL)


async def delete_meal(
    session: AsyncSession, school_id: UUID, date: dt.date, meal_type: MealType
) -> None:
    await session.execute(
        delete(Meal).filter_by(school_id=school_id, date=date, type=meal_type, source="staff")
    )
    await publish_change(session, school_id, WHOLE_SCHOOL)


async def import_school_file(
    session: AsyncSession, school_id: UUID, stream: BinaryIO
) -> ImportResult:
    school = await get_school(session, school_id)
    try:
        result = await import_file(
            session,
            stream,
            allowed_school=SchoolKey(school.office_code, school.school_code),
            max_xlsx_size=MAX_DECOMPRESSED_IMPORT_SIZE,
        )
    except SchoolImportError as error:
        details = {"reason": error.reason, "rowNumber": error.row_number, "column": error.column}
        raise SchoolFileRefusedError(str(error), details=details) from error
    if result.saved_count or result.removed_count:
        await publish_change(session, school_id, WHOLE_SCHOOL)
    return result
