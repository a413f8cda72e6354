"""Bearer tokens: a signed JWT that names an AuthSession row."""

from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.auth.models import AuthSession
from bellnote.config import Settings
from bellnote.errors import UnauthorizedError
from bellnote.events.service import close_event_streams

JWT_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=400)


def issue_token(session: AsyncSession, adapters: Adapters, user_id: UUID) -> str:
    auth_session = AuthSession(
        id=uuid4(), user_id=user_id, expires_at=adapters.clock.now() + SESSION_LIFETIME
    )
    session.add(auth_session)
    return jwt.encode(
        {"jti": str(auth_session.id)}, _load_signing_key(adapters.settings), JWT_ALGORITHM
    )


def decode_session_id(token: str, settings: Settings) -> UUID:
    key = _load_signing_key(settings)
    try:
        claims = jwt.decode(token, key, [JWT_ALGORITHM], options={"require": ["jti"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["jti"])


async def revoke_token(session: AsyncSession, user_id: UUID, auth_session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
    await close_event_streams(session, user_id)


async def revoke_all_tokens(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
    await close_event_streams(session, user_id)


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)
