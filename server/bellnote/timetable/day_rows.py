"""Loads everything that a class's days are built from, in one SQL statement."""

import datetime as dt
from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any, NamedTuple, TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, exists, func, literal_column, select
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from bellnote.meals.models import Meal, MealType, StoredMealItem
from bellnote.schools.models import School, SchoolClass, SchoolLevel, StoredPeriod
from bellnote.timetable.models import (
    ALL_GRADES,
    CalendarEvent,
    ClassLesson,
    DataSource,
    DayKind,
    DayStatus,
    EntryKind,
)


class ClassScope(NamedTuple):
    """A school, one of its grades or one of its classes."""

    school_id: UUID
    grade: int = ALL_GRADES
    class_name: str = ""
    department: str = ""


class LessonRow(TypedDict):
    period: int
    source: DataSource
    subject: str
    room: str | None
    kind: EntryKind
    exam_name: str | None
    is_make_up: bool


class StatusRow(TypedDict):
    grade: int
    class_name: str
    department: str
    kind: DayKind
    label: str | None
    periods: list[StoredPeriod] | None
    cancelled: list[int]


class EventRow(TypedDict):
    name: str
    kind: EntryKind


class MealRow(TypedDict):
    type: MealType
    source: DataSource
    kcal: float | None
    items: list[StoredMealItem]


@dataclass
class DayRows:
    lessons: list[LessonRow] = field(default_factory=list)
    statuses: list[StatusRow] = field(default_factory=list)
    events: list[EventRow] = field(default_factory=list)
    meals: list[MealRow] = field(default_factory=list)


class SchoolRows(NamedTuple):
    level: SchoolLevel
    bell_schedule: list[StoredPeriod] | None
    rows_by_date: defaultdict[str, DayRows]
    """Keyed by ISO date."""


def aggregate_rows(
    model: type[ClassLesson | DayStatus | CalendarEvent | Meal],
    row_type: type,
    *conditions: ColumnElement[bool],
) -> ScalarSelect[Any]:
    """Select the date and the fields of `row_type` from `model`, as one JSON array."""
    rows = (
        select(model.date, *(getattr(model, name) for name in row_type.__annotations__))
        .where(
            model.school_id == bindparam("school_id"),
            model.date.between(bindparam("first_date"), bindparam("last_date")),
            *conditions,
        )
        .subquery()
    )
    return select(func.json_agg(rows.table_valued(), type_=JSON)).scalar_subquery()


EMPTY_TEXT: ColumnElement[str] = literal_column("''")


def match_scope_text(column: InstrumentedAttribute[str]) -> ColumnElement[bool]:
    return column.in_([EMPTY_TEXT, bindparam(column.key)])


def match_scope_grade(column: InstrumentedAttribute[int]) -> ColumnElement[bool]:
    return column.in_([literal_column(str(ALL_GRADES)), bindparam("grade")])


DEPARTMENT_SEPARATES_CLASS = exists().where(
    SchoolClass.school_id == bindparam("school_id"),
    SchoolClass.academic_year == ClassLesson.academic_year,
    SchoolClass.grade == bindparam("grade"),
    SchoolClass.class_name == bindparam("class_name"),
    SchoolClass.department != EMPTY_TEXT,
)

# Built once: constructing and cache-keying it costs more than executing it.
SCHOOL_ROWS_QUERY = select(
    School.level,
    School.bell_schedule,
    aggregate_rows(
        ClassLesson,
        LessonRow,
        ClassLesson.grade == bindparam("grade"),
        ClassLesson.class_name == bindparam("class_name"),
        ClassLesson.class_name != EMPTY_TEXT,
        match_scope_text(ClassLesson.department) | ~DEPARTMENT_SEPARATES_CLASS,
    ),
    aggregate_rows(
        DayStatus,
        StatusRow,
        match_scope_grade(DayStatus.grade),
        match_scope_text(DayStatus.class_name),
        match_scope_text(DayStatus.department),
    ),
    aggregate_rows(CalendarEvent, EventRow, match_scope_grade(CalendarEvent.grade)),
    aggregate_rows(Meal, MealRow),
).where(School.id == bindparam("school_id"))


async def load_school_rows(
    session: AsyncSession, scope: ClassScope, first_date: dt.date, last_date: dt.date
) -> SchoolRows:
    parameters = {**scope._asdict(), "first_date": first_date, "last_date": last_date}
    # The statement loads no entity, so it bypasses the session's ORM result processing.
    connection = await session.connection()
    result = await connection.execute(SCHOOL_ROWS_QUERY, parameters)
    level, bell_schedule, lessons, statuses, events, meals = result.one()

    rows_by_date: defaultdict[str, DayRows] = defaultdict(DayRows)
    for lesson in lessons or []:
        rows_by_date[lesson["date"]].lessons.append(lesson)
    for status in statuses or []:
        rows_by_date[status["date"]].statuses.append(status)
    for event in events or []:
        rows_by_date[event["date"]].events.append(event)
    for meal in meals or []:
        rows_by_date[meal["date"]].meals.append(meal)
    return SchoolRows(level, bell_schedule, rows_by_date)
