"""Reads what a student lays over the class's days."""

import datetime as dt
from collections import defaultdict

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.schools.service import get_school, list_school_classes
from bellnote.timetable.bells import get_manual_bell_schedule, get_school_bell_schedule
from bellnote.timetable.models import (
    ClassLesson,
    Elective,
    PersonalCancellation,
    PersonalDayStatus,
    TimetableOverride,
    TimetableSettings,
)
from bellnote.timetable.plan_edits import build_enrollment_key
from bellnote.timetable.schemas import (
    MAX_PERIOD_NUMBER,
    SCHOOL_WEEKDAY_COUNT,
    Cell,
    ElectiveSuggestion,
    SchoolBellSchedule,
    TimetablePlan,
)
from bellnote.users.models import User

RECENT_LESSON_WINDOW = dt.timedelta(days=14)


async def get_class_bell_schedule(
    session: AsyncSession, user: User, today: dt.date
) -> SchoolBellSchedule:
    if user.school_id is None:
        return get_manual_bell_schedule()
    school = await get_school(session, user.school_id)
    last_lesson_period = await session.scalar(
        select(func.max(ClassLesson.period))
        .filter_by(school_id=school.id, grade=user.grade, class_name=user.class_name)
        .where(ClassLesson.date >= today - RECENT_LESSON_WINDOW)
    )
    return get_school_bell_schedule(school.level, school.bell_schedule, last_lesson_period or 0)


async def list_class_departments(
    session: AsyncSession, user: User, today: dt.date
) -> set[str | None]:
    """Return the departments of the classes that have the user's grade and class name."""
    if user.school_id is None:
        return set()
    return {
        item.department
        for item in await list_school_classes(session, user.school_id, today)
        if (item.grade, item.class_name) == (user.grade, user.class_name)
    }


async def get_plan(session: AsyncSession, user: User, today: dt.date) -> TimetablePlan:
    settings = await session.get(TimetableSettings, user.id) or TimetableSettings()
    electives = await session.scalars(
        select(Elective).filter_by(user_id=user.id).order_by(Elective.name, Elective.id)
    )
    overrides = await session.scalars(
        select(TimetableOverride).filter_by(user_id=user.id).order_by("weekday", "period")
    )
    day_statuses = await session.scalars(
        select(PersonalDayStatus).filter_by(user_id=user.id).order_by("date")
    )
    cancellations = await session.scalars(
        select(PersonalCancellation).filter_by(user_id=user.id).order_by("date", "period")
    )
    override_list = overrides.all()
    departments = await list_class_departments(session, user, today)
    has_enrollment_changed = settings.enrollment_key not in (
        None,
        build_enrollment_key(user, today),
    )
    return TimetablePlan.model_validate(
        {
            "electives": electives.all(),
            "overrides": override_list,
            "bell_schedule": settings.bell_schedule,
            "school_bell_schedule": await get_class_bell_schedule(session, user, today),
            "day_statuses": day_statuses.all(),
            "cancellations": cancellations.all(),
            "has_class_timetable": bool(departments),
            "needs_department": any(departments) and user.department not in departments,
            "needs_elective_review": bool(override_list) and has_enrollment_changed,
        }
    )


async def list_elective_suggestions(
    session: AsyncSession, user: User, today: dt.date
) -> list[ElectiveSuggestion]:
    """Return the grade's moving electives around `today`: imported lessons without a class."""
    lessons = await session.scalars(
        select(ClassLesson)
        .filter_by(school_id=user.school_id, grade=user.grade, class_name="")
        .filter_by(kind="regular", is_make_up=False)
        .where(
            ClassLesson.date.between(today - RECENT_LESSON_WINDOW, today + RECENT_LESSON_WINDOW),
            ClassLesson.period.between(1, MAX_PERIOD_NUMBER),
        )
        .order_by(ClassLesson.subject, ClassLesson.room)
    )
    cells_by_elective: defaultdict[tuple[str, str | None], set[tuple[int, int]]] = defaultdict(set)
    for lesson in lessons:
        weekday = lesson.date.isoweekday()
        if weekday <= SCHOOL_WEEKDAY_COUNT:
            cells_by_elective[lesson.subject, lesson.room].add((weekday, lesson.period))
    return [
        ElectiveSuggestion(
            name=name,
            room=room,
            cells=[Cell(weekday=weekday, period=period) for weekday, period in sorted(cells)],
        )
        for (name, room), cells in cells_by_elective.items()
    ]
