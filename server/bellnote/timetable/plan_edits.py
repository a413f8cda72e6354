"""Writes to a student's own timetable. Each changes one item, so two phones' edits combine."""

import datetime as dt
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.clock import get_academic_year
from bellnote.database import acquire_transaction_lock
from bellnote.schools.models import SchoolLevel
from bellnote.timetable.bells import list_bell_estimates
from bellnote.timetable.errors import ElectiveLimitError
from bellnote.timetable.models import (
    Elective,
    PersonalCancellation,
    PersonalDayStatus,
    TimetableOverride,
    TimetableSettings,
)
from bellnote.timetable.schemas import (
    MAX_CELL_COUNT,
    CellOverride,
    ElectiveInput,
    Period,
    PersonalDayStatusInput,
    dump_periods,
)
from bellnote.upsert import upsert_rows
from bellnote.users.models import User


def format_enrollment_key(
    academic_year: int,
    school_id: UUID | None,
    grade: int | None,
    class_name: str | None,
    department: str | None,
) -> str:
    parts = [academic_year, school_id, grade, class_name, department]
    return "/".join(str(part or "") for part in parts)


def build_enrollment_key(user: User, today: dt.date) -> str:
    return format_enrollment_key(
        get_academic_year(today), user.school_id, user.grade, user.class_name, user.department
    )


async def lock_plan(session: AsyncSession, user: User) -> None:
    await acquire_transaction_lock(session, f"timetable-plan:{user.id}")


async def save_enrollment_key(session: AsyncSession, user: User, today: dt.date) -> None:
    row = {"user_id": user.id, "enrollment_key": build_enrollment_key(user, today)}
    await upsert_rows(session, TimetableSettings, [row])


async def review_electives(
    session: AsyncSession, user: User, keep_electives: bool, today: dt.date
) -> None:
    await lock_plan(session, user)
    if not keep_electives:
        await session.execute(delete(TimetableOverride).filter_by(user_id=user.id))
        await session.execute(delete(Elective).filter_by(user_id=user.id))
    await save_enrollment_key(session, user, today)


async def list_elective_ids(session: AsyncSession, user: User) -> set[UUID]:
    return set(await session.scalars(select(Elective.id).filter_by(user_id=user.id)))


async def save_elective(
    session: AsyncSession, user: User, elective_id: UUID, elective: ElectiveInput
) -> None:
    await lock_plan(session, user)
    if len(await list_elective_ids(session, user) | {elective_id}) > MAX_CELL_COUNT:
        raise ElectiveLimitError
    row = {"user_id": user.id, "id": elective_id, **elective.model_dump()}
    await upsert_rows(session, Elective, [row])


async def delete_blank_overrides(session: AsyncSession, user: User) -> None:
    value_count = func.num_nonnulls(
        TimetableOverride.elective_id,
        TimetableOverride.subject,
        TimetableOverride.room,
        TimetableOverride.memo,
    )
    await session.execute(
        delete(TimetableOverride).where(TimetableOverride.user_id == user.id, value_count == 0)
    )


async def delete_elective(session: AsyncSession, user: User, elective_id: UUID) -> None:
    """Return the elective's cells to the class's lessons, keeping their memos."""
    await lock_plan(session, user)
    await session.execute(
        update(TimetableOverride)
        .filter_by(user_id=user.id, elective_id=elective_id)
        .values(elective_id=None, subject=None, room=None)
    )
    await delete_blank_overrides(session, user)
    await session.execute(delete(Elective).filter_by(user_id=user.id, id=elective_id))


async def save_overrides(
    session: AsyncSession, user: User, overrides: list[CellOverride], today: dt.date
) -> None:
    await lock_plan(session, user)
    if not await session.scalar(
        select(select(TimetableOverride).filter_by(user_id=user.id).exists())
    ):
        await save_enrollment_key(session, user, today)

    # A queued edit can name an elective that another phone has since deleted.
    elective_ids = await list_elective_ids(session, user)
    rows_by_cell = {
        (override.weekday, override.period): {
            **override.model_dump(),
            "user_id": user.id,
            "elective_id": override.elective_id if override.elective_id in elective_ids else None,
        }
        for override in overrides
    }
    await upsert_rows(session, TimetableOverride, list(rows_by_cell.values()))
    await delete_blank_overrides(session, user)


async def save_bell_schedule(
    session: AsyncSession, user: User, periods: list[Period] | None
) -> None:
    await lock_plan(session, user)
    row = {"user_id": user.id, "bell_schedule": dump_periods(periods)}
    await upsert_rows(session, TimetableSettings, [row])


async def delete_confirmed_estimates(
    session: AsyncSession, level: SchoolLevel, user_condition: ColumnElement[bool]
) -> None:
    """Delete the students' bell times that are only the estimate for `level`, saved unchanged."""
    estimates = [dump_periods(estimate.periods) for estimate in list_bell_estimates(level)]
    await session.execute(
        update(TimetableSettings)
        .where(
            TimetableSettings.user_id.in_(select(User.id).where(user_condition)),
            TimetableSettings.bell_schedule.in_(estimates),
        )
        .values(bell_schedule=None)
    )


async def save_day_status(
    session: AsyncSession, user: User, date: dt.date, status: PersonalDayStatusInput
) -> None:
    row = {"user_id": user.id, "date": date, **status.model_dump()}
    await upsert_rows(session, PersonalDayStatus, [row])


async def delete_day_status(session: AsyncSession, user: User, date: dt.date) -> None:
    await session.execute(delete(PersonalDayStatus).filter_by(user_id=user.id, date=date))


async def save_cancellation(session: AsyncSession, user: User, date: dt.date, period: int) -> None:
    await session.execute(
        insert(PersonalCancellation)
        .values(user_id=user.id, date=date, period=period)
        .on_conflict_do_nothing()
    )


async def delete_cancellation(
    session: AsyncSession, user: User, date: dt.date, period: int
) -> None:
    await session.execute(
        delete(PersonalCancellation).filter_by(user_id=user.id, date=date, period=period)
    )
