"""Reads of clubs and applications, each limited to what the caller may see."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.audiences.service import build_audience_condition, get_placement_start
from bellnote.clubs.models import ApplicationStatus, Club, ClubApplication
from bellnote.clubs.schemas import ClubApplicant, ClubFields, StaffClub, StudentClub
from bellnote.lookups import fetch_one_or_404
from bellnote.pagination import PageRequest, fetch_page
from bellnote.schemas import Page
from bellnote.users.models import User


async def list_student_clubs(
    session: AsyncSession, student: User, now: datetime, page_request: PageRequest
) -> Page[StudentClub]:
    """The student's own applications first, then open clubs, each group by name."""
    rows, next_cursor = await fetch_page(
        session,
        _select_student_clubs(student, now),
        page_request,
        sort_keys=(ClubApplication.id.is_(None), Club.deadline < now, Club.name, Club.id),
        descending=False,
    )
    return Page(items=[_build_student_club(*row) for row in rows], next_cursor=next_cursor)


async def get_student_club(
    session: AsyncSession, student: User, club_id: UUID, now: datetime
) -> StudentClub:
    statement = _select_student_clubs(student, now).where(Club.id == club_id)
    return _build_student_club(*await fetch_one_or_404(session, statement))


async def list_staff_clubs(
    session: AsyncSession, staff: User, now: datetime, page_request: PageRequest
) -> Page[StaffClub]:
    rows, next_cursor = await fetch_page(
        session,
        _select_staff_clubs(staff),
        page_request,
        sort_keys=(Club.deadline < now, Club.name, Club.id),
        descending=False,
    )
    return Page(items=[_build_staff_club(*row) for row in rows], next_cursor=next_cursor)


async def get_staff_club(session: AsyncSession, staff: User, club_id: UUID) -> StaffClub:
    statement = _select_staff_clubs(staff).where(Club.id == club_id)
    return _build_staff_club(*await fetch_one_or_404(session, statement))


async def list_applicants(
    session: AsyncSession,
    club_id: UUID,
    status: ApplicationStatus | None,
    page_request: PageRequest,
) -> Page[ClubApplicant]:
    statement = (
        select(ClubApplication, User)
        .join(User, User.id == ClubApplication.user_id)
        .where(ClubApplication.club_id == club_id)
    )
    if status is not None:
        statement = statement.where(ClubApplication.status == status)
    rows, next_cursor = await fetch_page(
        session,
        statement,
        page_request,
        sort_keys=(ClubApplication.created_at, ClubApplication.id),
        descending=False,
    )
    items = [ClubApplicant(student=user, application=application) for application, user in rows]
    return Page(items=items, next_cursor=next_cursor)


def _select_application_count(status: ApplicationStatus) -> ScalarSelect[int]:
    return (
        select(func.count())
        .select_from(ClubApplication)
        .where(ClubApplication.club_id == Club.id, ClubApplication.status == status)
        .correlate(Club)
        .scalar_subquery()
    )


def _select_student_clubs(student: User, now: datetime) -> Select[Club, int, ClubApplication]:
    is_eligible = build_audience_condition(Club.audience, student) & (
        Club.deadline >= get_placement_start(student.academic_year, now)
    )
    return (
        select(Club, _select_application_count(ApplicationStatus.ACCEPTED), ClubApplication)
        .outerjoin(
            ClubApplication,
            (ClubApplication.club_id == Club.id) & (ClubApplication.user_id == student.id),
        )
        .where(Club.school_id == student.school_id, is_eligible | ClubApplication.id.is_not(None))
    )


def _select_staff_clubs(staff: User) -> Select[Club, int, int, int]:
    return select(
        Club,
        _select_application_count(ApplicationStatus.ACCEPTED),
        _select_application_count(ApplicationStatus.PENDING),
        _select_application_count(ApplicationStatus.REJECTED),
    ).where(Club.school_id == staff.school_id)


def _get_club_fields(club: Club) -> dict[str, Any]:
    return dict(ClubFields.model_validate(club))


def _build_student_club(
    club: Club, accepted_count: int, application: ClubApplication | None
) -> StudentClub:
    return StudentClub(
        **_get_club_fields(club), accepted_count=accepted_count, application=application
    )


def _build_staff_club(
    club: Club, accepted_count: int, pending_count: int, rejected_count: int
) -> StaffClub:
    return StaffClub(
        **_get_club_fields(club),
        accepted_count=accepted_count,
        pending_count=pending_count,
        rejected_count=rejected_count,
    )
