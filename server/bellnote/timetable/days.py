import datetime as dt

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.clock import get_academic_year
from bellnote.timetable.bells import get_manual_bell_schedule
from bellnote.timetable.day_rows import ClassScope, load_school_rows
from bellnote.timetable.day_rules import build_day
from bellnote.timetable.errors import InvalidDateRangeError
from bellnote.timetable.models import ALL_GRADES, ClassLesson
from bellnote.timetable.schemas import SCHOOL_WEEKDAY_COUNT, Day, ResolvedDayStatus
from bellnote.users.models import User

MAX_RANGE_DAY_COUNT = 62


def get_class_scope(user: User) -> ClassScope | None:
    if user.school_id is None:
        return None
    return ClassScope(
        user.school_id, user.grade or ALL_GRADES, user.class_name or "", user.department or ""
    )


def is_school_weekday(date: dt.date) -> bool:
    return date.isoweekday() <= SCHOOL_WEEKDAY_COUNT


def list_dates(first_date: dt.date, last_date: dt.date, step_days: int = 1) -> list[dt.date]:
    day_count = (last_date - first_date).days + 1
    return [first_date + dt.timedelta(days=offset) for offset in range(0, day_count, step_days)]


def check_date_range(
    first_date: dt.date, last_date: dt.date, max_day_count: int = MAX_RANGE_DAY_COUNT
) -> None:
    if not 0 <= (last_date - first_date).days < max_day_count:
        raise InvalidDateRangeError(
            f"The range {first_date} to {last_date} must cover 1 to {max_day_count} days."
        )


def build_manual_day(date: dt.date) -> Day:
    return Day(
        date=date,
        status=ResolvedDayStatus(kind="normal", label=None, cancelled=[]),
        periods=get_manual_bell_schedule().periods,
        bell_source="estimate",
        is_published=False,
        lessons=[],
        events=[],
        meals=[],
    )


async def has_imported_lessons(session: AsyncSession, scope: ClassScope, date: dt.date) -> bool:
    """Return whether the class has an imported lesson in the academic year of `date`."""
    lessons = select(ClassLesson).filter_by(
        school_id=scope.school_id,
        grade=scope.grade,
        class_name=scope.class_name,
        academic_year=get_academic_year(date),
        source="import",
    )
    return bool(await session.scalar(select(lessons.exists())))


async def list_days(
    session: AsyncSession, scope: ClassScope | None, first_date: dt.date, last_date: dt.date
) -> list[Day]:
    dates = list_dates(first_date, last_date)
    if scope is None:
        return [build_manual_day(date) for date in dates]
    level, staff_periods, rows_by_date = await load_school_rows(
        session, scope, first_date, last_date
    )
    days = [build_day(date, rows_by_date[date.isoformat()], level, staff_periods) for date in dates]
    # Where the timetable is imported, a weekly staff lesson is a correction and not the whole day.
    staff_only_days = [
        day
        for day in days
        if {lesson["source"] for lesson in rows_by_date[day.date.isoformat()].lessons} == {"staff"}
    ]
    if staff_only_days and await has_imported_lessons(session, scope, staff_only_days[0].date):
        for day in staff_only_days:
            day.is_published = False
    return days


async def list_class_subjects(session: AsyncSession, user: User, date: dt.date) -> list[str]:
    """Return the distinct subjects that the user's class has on `date`, in period order."""
    [day] = await list_days(session, get_class_scope(user), date, date)
    lessons = [lesson for lesson in day.lessons if lesson.period not in day.status.cancelled]
    return list(dict.fromkeys(lesson.subject for lesson in lessons))
