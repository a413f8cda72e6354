"""Route dependencies that identify the caller with one SQL statement and check its kind."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from bellnote.adapters import AppAdapters
from bellnote.auth.models import AuthSession
from bellnote.auth.tokens import decode_session_id
from bellnote.database import DatabaseSession
from bellnote.errors import ForbiddenError, UnauthorizedError
from bellnote.idempotency import begin_idempotent_write
from bellnote.users.models import AccountType, Role, User

bearer_scheme = HTTPBearer(auto_error=False)

# Built once, because every request runs it.
TOKEN_OWNER_STATEMENT = (
    select(User)
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(
        AuthSession.id == bindparam("auth_session_id"),
        AuthSession.expires_at > bindparam("now"),
        User.is_active,
    )
)


class PasswordChangeRequiredError(ForbiddenError):
    code = "password_change_required"
    message = "Set your own password first."


async def get_auth_session_id(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    adapters: AppAdapters,
) -> UUID:
    if credentials is None:
        raise UnauthorizedError
    return decode_session_id(credentials.credentials, adapters.settings)


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


async def get_token_owner(
    auth_session_id: AuthSessionId, session: DatabaseSession, adapters: AppAdapters
) -> User:
    parameters = {"auth_session_id": auth_session_id, "now": adapters.clock.now()}
    user = await session.scalar(TOKEN_OWNER_STATEMENT, parameters)
    if user is None:
        raise UnauthorizedError
    return user


# Also accepts an account that still has its temporary password.
TokenOwner = Annotated[User, Depends(get_token_owner)]


async def get_current_user(
    user: TokenOwner, request: Request, session: DatabaseSession, adapters: AppAdapters
) -> User:
    if user.must_change_password:
        raise PasswordChangeRequiredError
    await begin_idempotent_write(request, session, user.id, adapters.clock.now())
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_student(user: CurrentUser) -> User:
    if user.role != Role.STUDENT:
        raise ForbiddenError("Only students can do that.")
    return user


async def get_school_user(user: CurrentUser) -> User:
    if user.account_type != AccountType.SCHOOL:
        raise ForbiddenError("Only school accounts can do that.")
    return user


CurrentStudent = Annotated[User, Depends(get_current_student)]
SchoolUser = Annotated[User, Depends(get_school_user)]


async def get_school_student(user: SchoolUser) -> User:
    return await get_current_student(user)


async def get_current_staff(user: CurrentUser) -> User:
    if user.role != Role.STAFF:
        raise ForbiddenError("Only school staff can do that.")
    return user


SchoolStudent = Annotated[User, Depends(get_school_student)]
CurrentStaff = Annotated[User, Depends(get_current_staff)]
