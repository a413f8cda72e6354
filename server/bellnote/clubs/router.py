from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from bellnote.adapters import CurrentTime
from bellnote.auth.dependencies import CurrentStaff, SchoolStudent
from bellnote.clubs import queries, service
from bellnote.clubs.models import ApplicationStatus, Club
from bellnote.clubs.schemas import (
    ClubApplicant,
    ClubApplicationInput,
    ClubApplicationItem,
    ClubDecisionInput,
    ClubInput,
    StaffClub,
    StudentClub,
)
from bellnote.database import DatabaseSession
from bellnote.pagination import Pagination
from bellnote.schemas import Page

router = APIRouter(tags=["clubs"])


async def lock_staff_club(club_id: UUID, staff: CurrentStaff, session: DatabaseSession) -> Club:
    return await service.lock_school_club(session, staff, club_id)


LockedClub = Annotated[Club, Depends(lock_staff_club)]


@router.get("/clubs")
async def list_student_clubs(
    student: SchoolStudent, session: DatabaseSession, now: CurrentTime, page_request: Pagination
) -> Page[StudentClub]:
    return await queries.list_student_clubs(session, student, now, page_request)


@router.get("/clubs/{club_id}")
async def get_student_club(
    club_id: UUID, student: SchoolStudent, session: DatabaseSession, now: CurrentTime
) -> StudentClub:
    return await queries.get_student_club(session, student, club_id, now)


@router.post("/clubs/{club_id}/application", status_code=201)
async def apply_to_club(
    club_id: UUID,
    values: ClubApplicationInput,
    student: SchoolStudent,
    session: DatabaseSession,
    now: CurrentTime,
) -> ClubApplicationItem:
    application = await service.apply_to_club(session, student, club_id, values.note, now)
    return ClubApplicationItem.model_validate(application)


@router.get("/staff/clubs")
async def list_staff_clubs(
    staff: CurrentStaff, session: DatabaseSession, now: CurrentTime, page_request: Pagination
) -> Page[StaffClub]:
    return await queries.list_staff_clubs(session, staff, now, page_request)


@router.post("/staff/clubs", status_code=201)
async def create_club(
    values: ClubInput, staff: CurrentStaff, session: DatabaseSession
) -> StaffClub:
    club = await service.create_club(session, staff, values)
    return await queries.get_staff_club(session, staff, club.id)


@router.get("/staff/clubs/{club_id}")
async def get_staff_club(club_id: UUID, staff: CurrentStaff, session: DatabaseSession) -> StaffClub:
    return await queries.get_staff_club(session, staff, club_id)


@router.put("/staff/clubs/{club_id}", status_code=204)
async def update_club(values: ClubInput, club: LockedClub, session: DatabaseSession) -> None:
    await service.update_club(session, club, values)


@router.delete("/staff/clubs/{club_id}", status_code=204)
async def delete_club(club: LockedClub, session: DatabaseSession) -> None:
    await service.delete_club(session, club)


@router.get("/staff/clubs/{club_id}/applications")
async def list_club_applicants(
    club_id: UUID,
    staff: CurrentStaff,
    session: DatabaseSession,
    page_request: Pagination,
    status: ApplicationStatus | None = None,
) -> Page[ClubApplicant]:
    """In order of application."""
    club = await queries.get_staff_club(session, staff, club_id)
    return await queries.list_applicants(session, club.id, status, page_request)


@router.put("/staff/clubs/{club_id}/applications/{application_id}", status_code=204)
async def decide_club_application(
    application_id: UUID, values: ClubDecisionInput, club: LockedClub, session: DatabaseSession
) -> None:
    await service.decide_application(session, club, application_id, values.status)
