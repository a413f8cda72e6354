"""Resolves one date's imported and staff rows into the day that a class sees."""

import datetime as dt
from collections import defaultdict
from typing import NamedTuple, get_args

from bellnote.meals.models import MealType
from bellnote.meals.schemas import DayMeal
from bellnote.schools.models import SchoolLevel, StoredPeriod
from bellnote.timetable.bells import get_school_bell_schedule
from bellnote.timetable.day_rows import DayRows, LessonRow, MealRow, StatusRow
from bellnote.timetable.models import DayKind
from bellnote.timetable.schemas import Day, DayLesson, Period, ResolvedDayStatus

MEAL_TYPES = get_args(MealType)


class BaseStatus(NamedTuple):
    kind: DayKind
    label: str | None = None
    periods: list[StoredPeriod] | None = None


def get_imported_status(rows: DayRows) -> BaseStatus:
    lessons = [lesson for lesson in rows.lessons if lesson["source"] == "import"]
    holiday_names = sorted(event["name"] for event in rows.events if event["kind"] == "holiday")
    if lessons and all(lesson["kind"] == "holiday" for lesson in lessons):
        holiday_names.append(lessons[0]["subject"])
    if holiday_names:
        return BaseStatus("holiday", holiday_names[0])

    exam_names = sorted(event["name"] for event in rows.events if event["kind"] == "exam")
    exam_names += [lesson["exam_name"] for lesson in lessons if lesson["exam_name"]]
    return BaseStatus("exam", exam_names[0]) if exam_names else BaseStatus("normal")


def get_specificity(status: StatusRow) -> tuple[bool, bool, bool]:
    return bool(status["grade"]), bool(status["class_name"]), bool(status["department"])


def get_base_status(rows: DayRows) -> BaseStatus:
    """A staff status wins over imported data, and a narrower scope over a wider one."""
    statuses = [status for status in rows.statuses if status["kind"] != "cancelledPeriods"]
    if not statuses:
        return get_imported_status(rows)
    status = max(statuses, key=get_specificity)
    return BaseStatus(status["kind"], status["label"], status["periods"])


def resolve_status(base_status: BaseStatus, statuses: list[StatusRow]) -> ResolvedDayStatus:
    if base_status.kind == "holiday":
        return ResolvedDayStatus(kind="holiday", label=base_status.label, cancelled=[])
    cancelled = sorted({period for status in statuses for period in status["cancelled"]})
    if base_status.kind == "normal" and cancelled:
        narrowest = max((status for status in statuses if status["cancelled"]), key=get_specificity)
        return ResolvedDayStatus(
            kind="cancelledPeriods", label=narrowest["label"], cancelled=cancelled
        )
    return ResolvedDayStatus(kind=base_status.kind, label=base_status.label, cancelled=cancelled)


def get_common_room(lessons: list[LessonRow]) -> str | None:
    """A lesson has two equal rows if it was imported under a department's old and new name."""
    is_one_lesson = len({(lesson["subject"], lesson["room"]) for lesson in lessons}) == 1
    return lessons[0]["room"] if is_one_lesson else None


def resolve_lessons(lessons: list[LessonRow]) -> list[DayLesson]:
    """A staff row replaces its period. A class that splits in one period shows every subject."""
    staff_periods = {lesson["period"] for lesson in lessons if lesson["source"] == "staff"}
    lessons_by_period: defaultdict[int, list[LessonRow]] = defaultdict(list)
    for lesson in lessons:
        is_replaced = lesson["source"] == "import" and lesson["period"] in staff_periods
        if lesson["subject"] and lesson["kind"] != "holiday" and not is_replaced:
            lessons_by_period[lesson["period"]].append(lesson)
    return [
        DayLesson(
            period=period,
            subject=" / ".join(sorted({lesson["subject"] for lesson in period_lessons})),
            room=get_common_room(period_lessons),
            is_make_up=any(lesson["is_make_up"] for lesson in period_lessons),
        )
        for period, period_lessons in sorted(lessons_by_period.items())
    ]


def resolve_meals(meals: list[MealRow]) -> list[DayMeal]:
    staff_meals_last = sorted(meals, key=lambda meal: meal["source"] == "staff")
    meals_by_type = {meal["type"]: meal for meal in staff_meals_last}
    return [
        DayMeal.model_validate({"type": meal_type, "kcal": meal["kcal"], "items": meal["items"]})
        for meal_type in MEAL_TYPES
        if (meal := meals_by_type.get(meal_type)) and meal["items"]
    ]


def build_day(
    date: dt.date, rows: DayRows, level: SchoolLevel, staff_periods: list[StoredPeriod] | None
) -> Day:
    base_status = get_base_status(rows)
    is_holiday = base_status.kind == "holiday"
    lessons = [] if is_holiday else resolve_lessons(rows.lessons)
    bells = get_school_bell_schedule(level, staff_periods, lessons[-1].period if lessons else 0)
    status_periods = [Period.model_validate(period) for period in base_status.periods or []]
    return Day(
        date=date,
        status=resolve_status(base_status, rows.statuses),
        periods=[] if is_holiday else status_periods or bells.periods,
        bell_source="dayStatus" if status_periods else bells.source,
        is_published=bool(rows.lessons),
        lessons=lessons,
        events=sorted({event["name"] for event in rows.events if event["kind"] == "regular"}),
        meals=resolve_meals(rows.meals),
    )
