"""Club writes. Each one that depends on the accepted count first locks the club's row."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.audiences.service import publish_to_audience, publish_to_school, publish_to_staff
from bellnote.clubs.errors import (
    AlreadyAppliedError,
    CapacityBelowAcceptedError,
    ClubDeadlinePassedError,
    ClubFullError,
)
from bellnote.clubs.models import ApplicationStatus, Club, ClubApplication
from bellnote.clubs.queries import get_student_club
from bellnote.clubs.schemas import ClubInput
from bellnote.events.service import Audience, publish_event
from bellnote.lookups import fetch_one_or_404
from bellnote.users.models import User


async def lock_school_club(session: AsyncSession, user: User, club_id: UUID) -> Club:
    statement = select(Club).where(Club.id == club_id, Club.school_id == user.school_id)
    (club,) = await fetch_one_or_404(session, statement.with_for_update())
    return club


async def apply_to_club(
    session: AsyncSession, student: User, club_id: UUID, note: str, now: datetime
) -> ClubApplication:
    locked_club = await lock_school_club(session, student, club_id)
    club = await get_student_club(session, student, club_id, now)
    if club.application is not None:
        raise AlreadyAppliedError
    if now > club.deadline:
        raise ClubDeadlinePassedError
    if club.accepted_count >= club.capacity:
        raise ClubFullError
    application = ClubApplication(club_id=club_id, user_id=student.id, note=note, created_at=now)
    session.add(application)
    await session.flush()
    await publish_to_staff(session, "club.changed", locked_club.school_id, {"id": club_id})
    return application


async def create_club(session: AsyncSession, staff: User, values: ClubInput) -> Club:
    club = Club(school_id=staff.get_school_id(), author_id=staff.id, **values.model_dump())
    session.add(club)
    await session.flush()
    data = {"id": club.id, "title": club.name}
    await publish_to_audience(session, "club.posted", club.school_id, club.audience, data)
    return club


async def update_club(session: AsyncSession, locked_club: Club, values: ClubInput) -> None:
    accepted_count = await _count_accepted(session, locked_club)
    if values.capacity < accepted_count:
        raise CapacityBelowAcceptedError(details={"acceptedCount": accepted_count})
    for name, value in values.model_dump().items():
        setattr(locked_club, name, value)
    await publish_to_school(session, "club.changed", locked_club.school_id, locked_club.id)


async def delete_club(session: AsyncSession, locked_club: Club) -> None:
    await session.delete(locked_club)
    await publish_to_school(session, "club.changed", locked_club.school_id, locked_club.id)


async def decide_application(
    session: AsyncSession, locked_club: Club, application_id: UUID, status: ApplicationStatus
) -> None:
    (application,) = await fetch_one_or_404(
        session,
        select(ClubApplication).where(
            ClubApplication.id == application_id, ClubApplication.club_id == locked_club.id
        ),
    )
    if application.status == status:
        return
    was_full = await _count_accepted(session, locked_club) >= locked_club.capacity
    if status == ApplicationStatus.ACCEPTED and was_full:
        raise ClubFullError
    application.status = status
    is_full = await _count_accepted(session, locked_club) >= locked_club.capacity

    data = {"id": locked_club.id, "title": locked_club.name, "status": status}
    await publish_event(session, "club.decided", Audience(user_id=application.user_id), data)
    # Every student's phone refetches on a school-wide event, so one is sent only if Apply changes.
    if is_full != was_full:
        await publish_to_school(session, "club.changed", locked_club.school_id, locked_club.id)
    else:
        await publish_to_staff(
            session, "club.changed", locked_club.school_id, {"id": locked_club.id}
        )


async def _count_accepted(session: AsyncSession, club: Club) -> int:
    statement = select(func.count(ClubApplication.id)).where(
        ClubApplication.club_id == club.id, ClubApplication.status == ApplicationStatus.ACCEPTED
    )
    return (await session.execute(statement)).scalar_one()
