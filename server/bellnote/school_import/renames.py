"""Detects a department that NEIS renamed on dates already imported, and applies the new name.

A file that is filtered by department also lacks a stored department, so the names alone prove
nothing, and neither do the exams, events and holidays that departments share. A rename moves
students and cannot be undone, so it takes about a week of ordinary lessons that agree.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import delete, select, text, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from bellnote.assessments.models import Assessment
from bellnote.audiences.models import AudienceEntity
from bellnote.clock import get_academic_year_start, get_assignment_start
from bellnote.clubs.models import Club
from bellnote.notices.models import Notice
from bellnote.timetable.models import ClassLesson, DataSource, DayStatus, TimetableSettings
from bellnote.timetable.plan_edits import format_enrollment_key
from bellnote.users.models import User

# The column that decides which year's students see a record.
TIME_COLUMNS_BY_MODEL: dict[type[AudienceEntity], InstrumentedAttribute[datetime]] = {
    Notice: Notice.posted_at,
    Assessment: Assessment.due_at,
    Club: Club.deadline,
}
# Tolerates corrections, but not departments that are taught together except for their majors.
MIN_AGREEMENT = 0.9
# Many schools publish exams and events as regular lessons. An exam day has fewer periods than
# this, and an event day has one subject.
MIN_ORDINARY_DAY_PERIOD_COUNT = 5
# Each subject counts once a day. An exam week stays below this even if self-study fills its days.
MIN_EQUAL_SUBJECT_COUNT = 20


class DepartmentRename(NamedTuple):
    school_id: UUID
    academic_year: int
    grade: int
    class_name: str
    old_name: str
    new_name: str


# A candidate is a stored department on a date on which the file gives the class another one. The
# two are compared on every date of the year that they share. A class whose lessons are long blocks
# has few subjects a week, so one class with enough of them proves the rename for all that agree.
SELECT_RENAMES = text("""
    WITH class_days AS (
        SELECT school_id, grade, class_name, date, array_agg(DISTINCT department) AS departments
        FROM incoming_rows
        WHERE class_name <> '' AND department <> ''
        GROUP BY school_id, grade, class_name, date
    ), candidates AS (
        SELECT school_id, academic_year, grade, class_name, department AS old_name, new_name
        FROM class_lessons JOIN class_days USING (school_id, grade, class_name, date),
             unnest(departments) AS new_name
        WHERE source = 'import' AND department NOT IN ('', new_name)
        GROUP BY school_id, academic_year, grade, class_name, department, new_name
        HAVING NOT bool_or(department = ANY(departments))
    ), comparisons AS (
        SELECT candidates.*, old.date, old.subject, counterpart.*
        FROM candidates
        JOIN class_lessons AS old USING (school_id, academic_year, grade, class_name),
        LATERAL (
            SELECT bool_or((new.period, new.subject) = (old.period, old.subject)) AS is_equal,
                   count(DISTINCT new.period) >= :min_period_count
                   AND count(DISTINCT new.subject) > 1 AS is_ordinary_day
            FROM class_lessons AS new
            WHERE (new.school_id, new.grade, new.class_name, new.date, new.department, new.source)
                = (old.school_id, old.grade, old.class_name, old.date, new_name, 'import')
        ) AS counterpart
        WHERE old.source = 'import' AND old.department = old_name AND old.kind = 'regular'
    ), scores AS (
        SELECT school_id, academic_year, grade, class_name, old_name, new_name,
               avg(is_equal::int) AS agreement,
               count(DISTINCT (date, subject)) FILTER (WHERE is_equal AND is_ordinary_day)
                   AS equal_subject_count
        FROM comparisons
        GROUP BY school_id, academic_year, grade, class_name, old_name, new_name
    ), agreeing_classes AS (
        SELECT *, max(equal_subject_count)
                  OVER (PARTITION BY school_id, academic_year, old_name, new_name) AS best_count
        FROM scores
        WHERE agreement >= :min_agreement
    )
    SELECT DISTINCT ON (school_id, academic_year, grade, class_name, old_name)
           school_id, academic_year, grade, class_name, old_name, new_name
    FROM agreeing_classes
    WHERE best_count >= :min_subject_count
    ORDER BY school_id, academic_year, grade, class_name, old_name, agreement DESC, new_name
""").bindparams(
    min_agreement=MIN_AGREEMENT,
    min_period_count=MIN_ORDINARY_DAY_PERIOD_COUNT,
    min_subject_count=MIN_EQUAL_SUBJECT_COUNT,
)


async def apply_department_renames(session: AsyncSession) -> None:
    """Call after merging `incoming_rows` into `class_lessons` and before rebuilding the classes."""
    for row in await session.execute(SELECT_RENAMES):
        rename = DepartmentRename(*row)
        await rename_lessons(session, rename)
        await rename_rows(session, rename, DayStatus, [DayStatus.date, DayStatus.kind])
        await rename_students(session, rename)
        for model in TIME_COLUMNS_BY_MODEL:
            await rename_audience_targets(session, model, rename)


def build_class_filter(rename: DepartmentRename, department: str) -> dict[str, object]:
    return {
        "school_id": rename.school_id,
        "grade": rename.grade,
        "class_name": rename.class_name,
        "department": department,
    }


async def rename_rows(
    session: AsyncSession,
    rename: DepartmentRename,
    model: type[ClassLesson | DayStatus],
    key: Sequence[InstrumentedAttribute[Any]],
    **filters: object,
) -> None:
    """Where both names have rows with one value of `key`, those of the new name are kept."""
    is_in_year = (model.date >= get_academic_year_start(rename.academic_year)) & (
        model.date < get_academic_year_start(rename.academic_year + 1)
    )
    old_rows = build_class_filter(rename, rename.old_name) | filters
    new_rows = build_class_filter(rename, rename.new_name) | filters
    new_keys = select(*key).filter_by(**new_rows).correlate(None)
    await session.execute(
        delete(model).filter_by(**old_rows).where(is_in_year, tuple_(*key).in_(new_keys))
    )
    await session.execute(
        update(model).filter_by(**old_rows).where(is_in_year).values(department=rename.new_name)
    )


async def rename_lessons(session: AsyncSession, rename: DepartmentRename) -> None:
    """An import replaces a whole date, and a staff lesson replaces one period."""
    keys_by_source: dict[DataSource, list[InstrumentedAttribute[Any]]] = {
        "import": [ClassLesson.date],
        "staff": [ClassLesson.date, ClassLesson.period],
    }
    for source, key in keys_by_source.items():
        await rename_rows(session, rename, ClassLesson, key, source=source)


async def rename_students(session: AsyncSession, rename: DepartmentRename) -> None:
    await session.execute(
        update(User)
        .filter_by(**build_class_filter(rename, rename.old_name))
        .filter_by(academic_year=rename.academic_year)
        .values(department=rename.new_name)
    )
    # A changed key would ask the student whether to discard the electives of the previous class.
    class_key = (rename.academic_year, rename.school_id, rename.grade, rename.class_name)
    await session.execute(
        update(TimetableSettings)
        .filter_by(enrollment_key=format_enrollment_key(*class_key, rename.old_name))
        .values(enrollment_key=format_enrollment_key(*class_key, rename.new_name))
    )


async def rename_audience_targets(
    session: AsyncSession, model: type[AudienceEntity], rename: DepartmentRename
) -> None:
    old_target = {
        "grade": rename.grade,
        "class_name": rename.class_name,
        "department": rename.old_name,
    }
    new_target = old_target | {"department": rename.new_name}
    time_column = TIME_COLUMNS_BY_MODEL[model]
    records = await session.scalars(
        select(model)
        .where(
            model.school_id == rename.school_id,
            model.audience.contains([old_target]),
            time_column >= get_assignment_start(rename.academic_year),
            time_column < get_assignment_start(rename.academic_year + 1),
        )
        .with_for_update()
    )
    for record in records:
        record.audience = [
            new_target if target == old_target else target
            for target in record.audience
            if target != new_target
        ]
