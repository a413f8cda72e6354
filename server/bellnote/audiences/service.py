"""Who an audience includes, as SQL conditions and as event recipients."""

from collections import defaultdict
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from bellnote.accounts.queries import CLASS_SORT_KEYS
from bellnote.audiences.schemas import AudienceClass, StoredAudience
from bellnote.clock import (
    get_academic_year,
    get_assignment_start,
    get_assignment_year,
    get_school_date,
)
from bellnote.events.service import Audience, publish_event
from bellnote.users.models import AccountType, Role, User


def build_audience_condition(
    audience_column: InstrumentedAttribute[StoredAudience], student: User
) -> ColumnElement[bool]:
    """Select the rows whose audience includes `student`."""
    matching_targets = [
        {"grade": student.grade, "class_name": class_name, "department": department}
        for class_name, department in [
            (None, None),
            (student.class_name, None),
            (student.class_name, student.department),
        ]
    ]
    return or_(
        audience_column == [],
        *(audience_column.contains([target]) for target in matching_targets),
    )


def get_placement_start(academic_year: int | None, now: datetime) -> datetime:
    """Return the first day of the February in which a student of `academic_year` got the class.

    Anything older that names this class was meant for the class's previous students.
    """
    today = get_school_date(now)
    year = min(academic_year or get_academic_year(today), get_assignment_year(today))
    return get_assignment_start(year)


def build_member_condition(
    school_id: UUID, audience: StoredAudience, item_time: datetime, now: datetime
) -> ColumnElement[bool]:
    """Select the users in `audience` for an item dated `item_time` (see `get_placement_start`)."""
    conditions = [_build_active_student_condition(school_id)]
    if audience:
        conditions.append(or_(*(_build_target_condition(target) for target in audience)))
    today = get_school_date(now)
    item_year = get_assignment_year(get_school_date(item_time))
    if item_year < get_assignment_year(today):
        conditions.append(func.coalesce(User.academic_year, get_academic_year(today)) <= item_year)
    return and_(*conditions)


async def list_audience_classes(session: AsyncSession, school_id: UUID) -> list[AudienceClass]:
    rows = await session.execute(
        select(User.grade, User.class_name, User.department, func.count())
        .where(
            _build_active_student_condition(school_id),
            User.grade.is_not(None),
            User.class_name.is_not(None),
        )
        .group_by(User.grade, User.class_name, User.department)
        .order_by(*CLASS_SORT_KEYS)
    )
    classes_by_name: dict[tuple[int, str], list[AudienceClass]] = defaultdict(list)
    for grade, class_name, department, student_count in rows:
        item = AudienceClass(
            grade=grade, class_name=class_name, department=department, student_count=student_count
        )
        classes_by_name[item.grade, item.class_name].append(item)
    for namesakes in classes_by_name.values():
        if len(namesakes) == 1:
            namesakes[0].department = None
    return [item for namesakes in classes_by_name.values() for item in namesakes]


async def publish_to_audience(
    session: AsyncSession,
    event_type: str,
    school_id: UUID,
    audience: StoredAudience,
    data: dict[str, Any],
) -> None:
    """Send one event to each student in `audience` and to each of the school's staff."""
    whole_school: StoredAudience = [{}]
    for target in audience or whole_school:
        students = Audience(school_id=school_id, role=Role.STUDENT, **target)
        await publish_event(session, event_type, students, data)
    await publish_to_staff(session, event_type, school_id, data)


async def publish_to_staff(
    session: AsyncSession, event_type: str, school_id: UUID, data: dict[str, Any]
) -> None:
    await publish_event(session, event_type, Audience(school_id=school_id, role=Role.STAFF), data)


async def publish_to_school(
    session: AsyncSession, event_type: str, school_id: UUID, item_id: UUID
) -> None:
    """Announce an edit or a deletion to everyone, since the audience itself may have changed."""
    await publish_event(session, event_type, Audience(school_id=school_id), {"id": item_id})


def _build_active_student_condition(school_id: UUID) -> ColumnElement[bool]:
    return and_(
        User.school_id == school_id,
        User.account_type == AccountType.SCHOOL,
        User.role == Role.STUDENT,
        User.is_active,
    )


def _build_target_condition(target: dict[str, Any]) -> ColumnElement[bool]:
    return and_(
        User.grade == target["grade"],
        true() if target["class_name"] is None else User.class_name == target["class_name"],
        true() if target["department"] is None else User.department == target["department"],
    )
