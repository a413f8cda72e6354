import datetime as dt
from collections import Counter
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.calendars.schemas import (
    CalendarDay,
    CalendarRange,
    DayStatusItem,
    ImportedEvent,
    Scope,
    ScopedDateRange,
)
from bellnote.schools.schemas import SchoolClassItem, SchoolClassList
from bellnote.schools.service import build_class_list, get_school, list_school_classes
from bellnote.timetable.day_rows import ClassScope, load_school_rows
from bellnote.timetable.day_rules import build_day
from bellnote.timetable.days import check_date_range, list_dates
from bellnote.timetable.models import ALL_GRADES, CalendarEvent, DayStatus
from bellnote.users.models import AccountType, Role, User


def build_class_scope(school_id: UUID, scope: Scope) -> ClassScope:
    return ClassScope(
        school_id, scope.grade or ALL_GRADES, scope.class_name or "", scope.department or ""
    )


async def list_account_classes(session: AsyncSession, school_id: UUID) -> list[SchoolClassItem]:
    result = await session.execute(
        select(User.grade, User.class_name, User.department)
        .filter_by(school_id=school_id, account_type=AccountType.SCHOOL, role=Role.STUDENT)
        .where(User.is_active)
        .distinct()
    )
    rows = [row for row in result if row.grade and row.class_name]
    department_counts = Counter((row.grade, row.class_name) for row in rows)
    return [
        SchoolClassItem(
            grade=row.grade,
            class_name=row.class_name,
            department=row.department if department_counts[row.grade, row.class_name] > 1 else None,
        )
        for row in rows
    ]


async def list_classes(session: AsyncSession, school_id: UUID, today: dt.date) -> SchoolClassList:
    """Return the classes that have lessons, and those that so far only have student accounts."""
    classes = await list_school_classes(session, school_id, today)
    for item in await list_account_classes(session, school_id):
        # An account's class without a department stands for any class of that name.
        is_listed = any(
            (listed.grade, listed.class_name) == (item.grade, item.class_name)
            and item.department in (None, listed.department)
            for listed in classes
        )
        if not is_listed:
            classes.append(item)
    return build_class_list(await get_school(session, school_id), classes)


async def list_statuses(
    session: AsyncSession, school_id: UUID, first_date: dt.date, last_date: dt.date
) -> list[DayStatusItem]:
    statuses = await session.scalars(
        select(DayStatus)
        .where(DayStatus.school_id == school_id, DayStatus.date.between(first_date, last_date))
        .order_by(
            DayStatus.date,
            DayStatus.grade,
            DayStatus.department,
            DayStatus.class_name,
            DayStatus.kind.desc(),
        )
    )
    return [
        DayStatusItem.model_validate(status).model_copy(
            update={
                "grade": status.grade or None,
                "class_name": status.class_name or None,
                "department": status.department or None,
            }
        )
        for status in statuses
    ]


async def list_imported_events(
    session: AsyncSession, school_id: UUID, first_date: dt.date, last_date: dt.date
) -> list[ImportedEvent]:
    columns = [CalendarEvent.date, CalendarEvent.kind, CalendarEvent.name]
    rows = await session.execute(
        select(*columns, func.array_agg(CalendarEvent.grade).label("grades"))
        .where(
            CalendarEvent.school_id == school_id, CalendarEvent.date.between(first_date, last_date)
        )
        .group_by(*columns)
        .order_by(*columns)
    )
    return [
        ImportedEvent(
            date=row.date,
            name=row.name,
            kind=row.kind,
            grades=[] if ALL_GRADES in row.grades else sorted(row.grades),
        )
        for row in rows
    ]


async def get_calendar_range(
    session: AsyncSession, school_id: UUID, date_range: ScopedDateRange
) -> CalendarRange:
    first_date, last_date = date_range.first_date, date_range.last_date
    check_date_range(first_date, last_date)
    level, staff_periods, rows_by_date = await load_school_rows(
        session, build_class_scope(school_id, date_range), first_date, last_date
    )
    days = []
    for date in list_dates(first_date, last_date):
        rows = rows_by_date[date.isoformat()]
        days.append(
            CalendarDay(
                **dict(build_day(date, rows, level, staff_periods)),
                edited_periods=[row["period"] for row in rows.lessons if row["source"] == "staff"],
                edited_meal_types=[row["type"] for row in rows.meals if row["source"] == "staff"],
            )
        )
    return CalendarRange(
        days=days,
        statuses=await list_statuses(session, school_id, first_date, last_date),
        events=await list_imported_events(session, school_id, first_date, last_date),
    )
