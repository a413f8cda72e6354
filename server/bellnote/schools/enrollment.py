"""A personal account's choice of school and class."""

import datetime as dt

from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.clock import get_academic_year
from bellnote.events.service import close_event_streams
from bellnote.schools.errors import ClassManagedBySchoolError
from bellnote.schools.schemas import ClassSelection
from bellnote.schools.service import get_school, list_school_classes, resolve_department
from bellnote.timetable.bells import MANUAL_LEVEL
from bellnote.timetable.plan_edits import (
    delete_confirmed_estimates,
    review_electives,
    save_bell_schedule,
)
from bellnote.users.models import AccountType, User


def check_personal_account(user: User) -> None:
    if user.account_type != AccountType.PERSONAL:
        raise ClassManagedBySchoolError


async def join_class(
    session: AsyncSession, user: User, selection: ClassSelection, today: dt.date
) -> None:
    check_personal_account(user)
    school = await get_school(session, selection.school_id)
    classes = await list_school_classes(session, school.id, today)
    user.department = resolve_department(
        classes, selection.grade, selection.class_name, selection.department
    )
    if user.school_id is None:
        await delete_confirmed_estimates(session, MANUAL_LEVEL, User.id == user.id)
    elif user.school_id != school.id:
        # Corrections of one school's bell times do not apply to another school.
        await save_bell_schedule(session, user, None)
    user.school_id = school.id
    user.academic_year = get_academic_year(today)
    user.grade = selection.grade
    user.class_name = selection.class_name
    await review_electives(session, user, selection.keep_electives, today)
    await close_event_streams(session, user.id)


async def leave_school(
    session: AsyncSession, user: User, keep_electives: bool, today: dt.date
) -> None:
    check_personal_account(user)
    user.school_id = user.academic_year = user.grade = user.class_name = user.department = None
    await review_electives(session, user, keep_electives, today)
    await close_event_streams(session, user.id)
