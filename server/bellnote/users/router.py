from fastapi import APIRouter

from bellnote.auth.dependencies import CurrentUser
from bellnote.database import DatabaseSession
from bellnote.users import service
from bellnote.users.schemas import ProfileUpdate, UserResponse

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(user: CurrentUser, session: DatabaseSession) -> UserResponse:
    return await service.build_user_response(session, user)


@router.patch("/me")
async def update_profile(
    update: ProfileUpdate, user: CurrentUser, session: DatabaseSession
) -> UserResponse:
    service.update_profile(user, update)
    return await service.build_user_response(session, user)
