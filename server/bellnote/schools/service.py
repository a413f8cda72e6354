import datetime as dt
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.clock import get_academic_year
from bellnote.schools.classes import MAX_GRADE
from bellnote.schools.errors import DepartmentRequiredError, SchoolNotFoundError
from bellnote.schools.models import School, SchoolClass
from bellnote.schools.schemas import SchoolClassItem, SchoolClassList

SECONDARY_GRADE_COUNT = 3

REBUILD_CONDITION = """
    school_id = ANY(:school_ids) AND academic_year = ANY(:academic_years)
    AND (CAST(:grade AS smallint) IS NULL OR (grade = :grade AND class_name = :class_name))
"""
DELETE_SCHOOL_CLASSES = text(f"DELETE FROM school_classes WHERE {REBUILD_CONDITION}")

# Departments separate classes if two of them have different lessons under one class name on one
# date, or share a date in the class's first week. A name that appears later and only repeats the
# stored lessons is the same department, renamed. Staff name a department only where it separates
# classes.
INSERT_SCHOOL_CLASSES = text(f"""
    WITH department_days AS (
        SELECT school_id, academic_year, grade, class_name, date, department,
               bool_or(source = 'staff') AS has_staff_lesson,
               sum(CASE WHEN kind = 'holiday' THEN 0 ELSE hashtext(period || subject) END)
                   AS lessons_checksum
        FROM class_lessons
        WHERE {REBUILD_CONDITION} AND class_name <> ''
        GROUP BY school_id, academic_year, grade, class_name, date, department
    ), comparisons AS (
        SELECT *, department <> '' AND (
            has_staff_lesson
            OR min(lessons_checksum) OVER class_day <> max(lessons_checksum) OVER class_day
            OR (count(*) OVER class_day > 1 AND date < min(date) OVER class_year + 7)
        ) AS shows_separation
        FROM department_days
        WINDOW class_year AS (
            PARTITION BY school_id, academic_year, grade, class_name, department = ''
        ), class_day AS (
            PARTITION BY school_id, academic_year, grade, class_name, department = '', date
        )
    ), classes AS (
        SELECT *, bool_or(shows_separation)
                  OVER (PARTITION BY school_id, academic_year, grade, class_name) AS is_separated
        FROM comparisons
    )
    INSERT INTO school_classes (school_id, academic_year, grade, class_name, department)
    SELECT DISTINCT school_id, academic_year, grade, class_name,
           CASE WHEN is_separated THEN department ELSE '' END
    FROM classes
    WHERE NOT is_separated OR department <> ''
""")


async def get_school(session: AsyncSession, school_id: UUID) -> School:
    school = await session.get(School, school_id)
    if school is None:
        raise SchoolNotFoundError
    return school


async def lock_schools(session: AsyncSession, school_ids: Sequence[UUID]) -> None:
    """Serialise the writers of these schools' data until the transaction ends."""
    await session.execute(
        select(School.id)
        .where(School.id.in_(school_ids))
        .order_by(School.id)
        .with_for_update(key_share=True)
    )


async def rebuild_school_classes(
    session: AsyncSession,
    school_ids: Sequence[UUID],
    dates: Iterable[dt.date],
    *,
    grade: int | None = None,
    class_name: str | None = None,
) -> None:
    """Derive the classes from the lessons, for the academic years of `dates`.

    `grade` and `class_name`, given together, limit the work to the classes of that name.
    """
    parameters = {
        "school_ids": list(school_ids),
        "academic_years": list({get_academic_year(date) for date in dates}),
        "grade": grade,
        "class_name": class_name,
    }
    await session.execute(DELETE_SCHOOL_CLASSES, parameters)
    await session.execute(INSERT_SCHOOL_CLASSES, parameters)


async def list_school_classes(
    session: AsyncSession, school_id: UUID, today: dt.date
) -> list[SchoolClassItem]:
    """Return the current academic year's classes, or the latest year's until it is published."""
    academic_year = (
        select(SchoolClass.academic_year)
        .where(SchoolClass.school_id == school_id)
        .order_by(
            SchoolClass.academic_year > get_academic_year(today), SchoolClass.academic_year.desc()
        )
        .limit(1)
        .scalar_subquery()
    )
    school_classes = await session.scalars(
        select(SchoolClass).where(
            SchoolClass.school_id == school_id, SchoolClass.academic_year == academic_year
        )
    )
    return [
        SchoolClassItem(
            grade=row.grade, class_name=row.class_name, department=row.department or None
        )
        for row in school_classes
    ]


def build_class_list(school: School, items: list[SchoolClassItem]) -> SchoolClassList:
    level_grade_count = MAX_GRADE if school.level == "elementary" else SECONDARY_GRADE_COUNT
    return SchoolClassList(
        items=sorted(
            items,
            # Sorting by length first puts class 2 before class 10.
            key=lambda item: (
                item.grade,
                len(item.class_name),
                item.class_name,
                item.department or "",
            ),
        ),
        grade_count=max([level_grade_count, *(item.grade for item in items)]),
    )


def resolve_department(
    classes: list[SchoolClassItem], grade: int, class_name: str, department: str | None
) -> str | None:
    """Return `department` where it separates classes of this name, and None elsewhere."""
    departments = {
        item.department
        for item in classes
        if (item.grade, item.class_name) == (grade, class_name) and item.department
    }
    if departments and department not in departments:
        raise DepartmentRequiredError
    return department if departments else None
