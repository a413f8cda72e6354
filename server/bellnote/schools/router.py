from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from bellnote.adapters import CurrentTime
from bellnote.auth.dependencies import CurrentStudent, CurrentUser
from bellnote.clock import get_school_date
from bellnote.database import DatabaseSession
from bellnote.schemas import Page
from bellnote.schools import enrollment, search, service
from bellnote.schools.schemas import ClassSelection, SchoolClassList, SchoolSummary
from bellnote.users.schemas import UserResponse
from bellnote.users.service import build_user_response

router = APIRouter(tags=["schools"])


@router.get("/schools")
async def search_schools(
    query: Annotated[str, Query(alias="q", max_length=100)],
    _: CurrentUser,
    session: DatabaseSession,
) -> Page[SchoolSummary]:
    schools = await search.search_schools(session, query)
    return Page[SchoolSummary](items=[SchoolSummary.model_validate(school) for school in schools])


@router.get("/schools/{school_id}/classes")
async def list_school_classes(
    school_id: UUID, _: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> SchoolClassList:
    school = await service.get_school(session, school_id)
    classes = await service.list_school_classes(session, school_id, get_school_date(now))
    return service.build_class_list(school, classes)


@router.put("/me/class")
async def join_class(
    selection: ClassSelection, user: CurrentStudent, session: DatabaseSession, now: CurrentTime
) -> UserResponse:
    await enrollment.join_class(session, user, selection, get_school_date(now))
    return await build_user_response(session, user)


@router.delete("/me/class")
async def leave_school(
    user: CurrentStudent,
    session: DatabaseSession,
    now: CurrentTime,
    keep_electives: Annotated[bool, Query(alias="keepElectives")] = True,
) -> UserResponse:
    await enrollment.leave_school(session, user, keep_electives, get_school_date(now))
    return await build_user_response(session, user)


@router.post("/me/onboarding")
async def complete_onboarding(user: CurrentStudent, session: DatabaseSession) -> UserResponse:
    user.onboarding_completed = True
    return await build_user_response(session, user)
