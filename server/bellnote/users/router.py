from fastapi import APIRouter, Response, status

from bellnote.adapters import AppAdapters, CurrentTime
from bellnote.auth.dependencies import CurrentUser
from bellnote.clock import get_school_date
from bellnote.database import DatabaseSession
from bellnote.idempotency import WITHOUT_IDEMPOTENCY
from bellnote.users import service
from bellnote.users.deletion import delete_account
from bellnote.users.export import export_user_data
from bellnote.users.schemas import ProfileUpdate, UserResponse

ZIP_MEDIA_TYPE = "application/zip"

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


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT, dependencies=[WITHOUT_IDEMPOTENCY])
async def delete_own_account(
    user: CurrentUser, session: DatabaseSession, adapters: AppAdapters
) -> None:
    await delete_account(session, adapters, user)


@router.get(
    "/me/export", response_class=Response, responses={200: {"content": {ZIP_MEDIA_TYPE: {}}}}
)
async def export_own_data(
    user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> Response:
    disposition = f'attachment; filename="bellnote-{get_school_date(now)}.zip"'
    return Response(
        await export_user_data(session, user, now),
        media_type=ZIP_MEDIA_TYPE,
        headers={"Content-Disposition": disposition},
    )
