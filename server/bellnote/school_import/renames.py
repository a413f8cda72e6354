"""Detects a department that NEIS renamed on dates already imported, and applies the new name.

A file that is filtered by department also lacks a stored department, so the names alone prove
nothing. Two names denote one class only if their lessons agree.
"""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import delete, select, text, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from bellnote.assessments.models import Assessment
from bellnote.audiences.models import AudienceEntity
from bellnote.clubs.models import Club
from bellnote.notices.models import Notice
from bellnote.timetable.models import ClassLesson, DataSource, DayStatus
from bellnote.users.models import User

AUDIENCE_MODELS: list[type[AudienceEntity]] = [Notice, Assessment, Club]
# More than an exam week has. Many schools publish exams as regular lessons.
MIN_MERGE_LESSON_COUNT = 20


class DepartmentRename(NamedTuple):
    school_id: UUID
    academic_year: int
    grade: int
    class_name: str
    old_name: str
    new_name: str


# A candidate is a stored department on a date on which the file gives the class another one. The
# two are compared on every date of the year that they share. Different classes have the same
# holidays and exams, so those count only where there is no regular lesson to compare. A name
# that is already a class of its own needs MIN_MERGE_LESSON_COUNT equal lessons as well.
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
        SELECT candidates.*, old.kind, counterpart.is_equal::int AS is_equal
        FROM candidates
        JOIN class_lessons AS old USING (school_id, academic_year, grade, class_name),
        LATERAL (
            SELECT bool_or((new.period, new.subject) = (old.period, old.subject)) AS is_equal
            FROM class_lessons AS new
            WHERE (new.school_id, new.grade, new.class_name, new.date, new.department, new.source)
                = (old.school_id, old.grade, old.class_name, old.date, new_name, 'import')
        ) AS counterpart
        WHERE old.source = 'import' AND old.department = old_name
    ), scores AS (
        SELECT school_id, academic_year, grade, class_name, old_name, new_name,
               coalesce(avg(is_equal) FILTER (WHERE kind = 'regular'), avg(is_equal)) AS agreement,
               count(*) FILTER (WHERE kind = 'regular' AND is_equal = 1) AS equal_count
        FROM comparisons
        GROUP BY school_id, academic_year, grade, class_name, old_name, new_name
    )
    SELECT DISTINCT ON (school_id, academic_year, grade, class_name, old_name)
           school_id, academic_year, grade, class_name, old_name, new_name
    FROM scores
    WHERE agreement > 0.5 AND (
        equal_count >= :min_merge_lesson_count OR NOT EXISTS (
            SELECT FROM school_classes AS listed
            WHERE (listed.school_id, listed.academic_year, listed.grade, listed.class_name,
                   listed.department)
                = (scores.school_id, scores.academic_year, scores.grade, scores.class_name,
                   new_name)
        )
    )
    ORDER BY school_id, academic_year, grade, class_name, old_name, agreement DESC, new_name
""").bindparams(min_merge_lesson_count=MIN_MERGE_LESSON_COUNT)


async def apply_department_renames(session: AsyncSession) -> None:
    """Call after merging `incoming_rows` into `class_lessons` and before rebuilding the classes."""
    for row in await session.execute(SELECT_RENAMES):
        rename = DepartmentRename(*row)
        await rename_lessons(session, rename)
        await rename_rows(session, rename, DayStatus, [DayStatus.date, DayStatus.kind])
        await rename_students(session, rename)
        for model in AUDIENCE_MODELS:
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
    old_rows = build_class_filter(rename, rename.old_name) | filters
    new_rows = build_class_filter(rename, rename.new_name) | filters
    new_keys = select(*key).filter_by(**new_rows).correlate(None)
    await session.execute(delete(model).filter_by(**old_rows).where(tuple_(*key).in_(new_keys)))
    await session.execute(update(model).filter_by(**old_rows).values(department=rename.new_name))


async def rename_lessons(session: AsyncSession, rename: DepartmentRename) -> None:
    """An import replaces a whole date, and a staff lesson replaces one period."""
    keys_by_source: dict[DataSource, list[InstrumentedAttribute[Any]]] = {
        "import": [ClassLesson.date],
        "staff": [ClassLesson.date, ClassLesson.period],
    }
    for source, key in keys_by_source.items():
        await rename_rows(
            session, rename, ClassLesson, key, source=source, academic_year=rename.academic_year
        )


async def rename_students(session: AsyncSession, rename: DepartmentRename) -> None:
    await session.execute(
        update(User)
        .filter_by(**build_class_filter(rename, rename.old_name))
        .filter_by(academic_year=rename.academic_year)
        .values(department=rename.new_name)
    )


async def rename_audience_targets(
    session: AsyncSession, model: type[AudienceEntity], rename: DepartmentRename
) -> None:
    old_target = {
        "grade": rename.grade,
        "class_name": rename.class_name,
        "department": rename.old_name,
    }
    records = await session.scalars(
        select(model)
        .where(model.school_id == rename.school_id, model.audience.contains([old_target]))
        .with_for_update()
    )
    for record in records:
        record.audience = [
            {**target, "department": rename.new_name} if target == old_target else target
            for target in record.audience
        ]
