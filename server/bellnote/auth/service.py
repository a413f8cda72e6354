from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.auth.models import AuthSession, EmailCode
from bellnote.auth.schemas import SignInResponse
from bellnote.auth.tokens import issue_token
from bellnote.users.models import User
from bellnote.users.service import build_user_response


async def start_session(session: AsyncSession, adapters: Adapters, user: User) -> SignInResponse:
    user.last_sign_in_at = adapters.clock.now()
    return SignInResponse(
        token=issue_token(session, adapters, user.id),
        user=await build_user_response(session, user),
        must_change_password=user.must_change_password,
    )


async def delete_expired_credentials(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
    await session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
