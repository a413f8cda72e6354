from fastapi import APIRouter, Request, status

from bellnote.adapters import AppAdapters, CurrentTime
from bellnote.auth import email_sign_in, school_sign_in
from bellnote.auth.dependencies import AuthSessionId, TokenOwner
from bellnote.auth.schemas import (
    EmailCodeRequest,
    PasswordChangeRequest,
    SchoolSignInRequest,
    SignInResponse,
    VerifyCodeRequest,
)
from bellnote.auth.service import start_session
from bellnote.auth.tokens import revoke_token
from bellnote.database import DatabaseSession
from bellnote.users.models import Language

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/email-code", status_code=status.HTTP_204_NO_CONTENT)
async def send_email_code(
    body: EmailCodeRequest, request: Request, session: DatabaseSession, adapters: AppAdapters
) -> None:
    client_host = request.client.host if request.client else "unknown"
    language = body.language or Language.KOREAN
    await email_sign_in.send_code(session, adapters, body.email, language, client_host)


@router.post("/verify")
async def verify_email_code(
    body: VerifyCodeRequest, session: DatabaseSession, adapters: AppAdapters
) -> SignInResponse:
    language = body.language or Language.KOREAN
    user = await email_sign_in.verify_code(session, adapters, body.email, body.code, language)
    return await start_session(session, adapters, user)


@router.post("/school")
async def sign_in_with_password(
    body: SchoolSignInRequest, session: DatabaseSession, adapters: AppAdapters, now: CurrentTime
) -> SignInResponse:
    user = await school_sign_in.authenticate_user(session, body.login_id, body.password, now)
    return await start_session(session, adapters, user)


@router.post("/password")
async def change_password(
    body: PasswordChangeRequest, user: TokenOwner, session: DatabaseSession, adapters: AppAdapters
) -> SignInResponse:
    """Revokes every token of the account, including the caller's, and returns a new one."""
    await school_sign_in.change_password(
        session, user, body.current_password, body.new_password, adapters.clock.now()
    )
    return await start_session(session, adapters, user)


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(
    user: TokenOwner, auth_session_id: AuthSessionId, session: DatabaseSession
) -> None:
    await revoke_token(session, user.id, auth_session_id)
