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

DELETE_SCHOOL_CLASSES = text("""
    DELETE FROM school_classes
    WHERE school_id = ANY(:school_ids) AND academic_year = ANY(:academic_years)
""")

# Departments separate classes if two of them have lessons under one class name on one date. A
# department that was only renamed never shares a date with its other name. Staff name a
# department only where it separates classes.
INSERT_SCHOOL_CLASSES = text("""
    WITH class_days AS (
        SELECT school_id, academic_year, grade, class_name, department,
               count(nullif(department, ''))
                   OVER (PARTITION BY school_id, grade, class_name, date) > 1
               OR (department <> '' AND bool_or(source = 'staff')) AS shows_separation
        FROM class_lessons
        WHERE school_id = ANY(:school_ids) AND academic_year = ANY(:academic_years)
          AND class_name <> ''
        GROUP BY school_id, academic_year, grade, class_name, date, department
    ), classes AS (
        SELECT *, bool_or(shows_separation)
                  OVER (PARTITION BY school_id, academic_year, grade, class_name) AS is_separated
        FROM class_days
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
    session: AsyncSession, school_ids: Sequence[UUID], dates: Iterable[dt.date]
) -> None:
    """Derive the classes from the lessons, for the academic years of `dates`."""
    parameters = {
        "school_ids": list(school_ids),
        "academic_years": list({get_academic_year(date) for date in dates}),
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
