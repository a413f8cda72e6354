"""School accounts: sign-in with a login ID and password, and the password change."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.auth import errors
from bellnote.auth.passwords import (
    hash_password,
    is_guessable_password,
    normalize_password,
    verify_password,
)
from bellnote.auth.tokens import revoke_all_tokens
from bellnote.errors import ForbiddenError, UnauthorizedError
from bellnote.rate_limits import RateLimit, consume_rate_limit, reset_rate_limit
from bellnote.users.models import User

# Per login ID and never per IP address, which a whole school shares.
PASSWORD_ATTEMPT_LIMIT = RateLimit("password_attempts", 10, timedelta(minutes=15))


async def authenticate_user(
    session: AsyncSession, login_id: str, password: str, now: datetime
) -> User:
    user = await session.scalar(select(User).where(User.login_id == login_id))
    password_hash = user.password_hash if user else None
    await _count_password_attempt(session, login_id, now)
    if not await verify_password(password, password_hash) or user is None:
        raise errors.InvalidCredentialsError
    if not await _lock_user_if_password_unchanged(session, user, password_hash):
        raise errors.InvalidCredentialsError
    if not user.is_active:
        raise errors.AccountDeactivatedError
    await reset_rate_limit(session, PASSWORD_ATTEMPT_LIMIT, login_id)
    return user


async def change_password(
    session: AsyncSession, user: User, current_password: str, new_password: str, now: datetime
) -> None:
    """Replace the password and revoke every token of `user`."""
    if user.login_id is None:
        raise ForbiddenError("Personal accounts have no password.")
    if normalize_password(new_password) == normalize_password(current_password):
        raise errors.PasswordUnchangedError
    if is_guessable_password(new_password, user.login_id):
        raise errors.PasswordTooCommonError
    current_hash = user.password_hash
    await _count_password_attempt(session, user.login_id, now)
    if not await verify_password(current_password, current_hash):
        raise errors.WrongCurrentPasswordError
    new_hash = await hash_password(new_password)
    if not await _lock_user_if_password_unchanged(session, user, current_hash):
        raise UnauthorizedError
    user.password_hash = new_hash
    user.must_change_password = False
    await reset_rate_limit(session, PASSWORD_ATTEMPT_LIMIT, user.login_id)
    await revoke_all_tokens(session, user.id)


async def _count_password_attempt(session: AsyncSession, login_id: str, now: datetime) -> None:
    """Commit before hashing: parallel guesses all count, and no connection waits for the hash."""
    await consume_rate_limit(session, PASSWORD_ATTEMPT_LIMIT, login_id, now)
    await session.commit()


async def _lock_user_if_password_unchanged(
    session: AsyncSession, user: User, verified_hash: str | None
) -> bool:
    """Reload `user`, and detect a reset or deletion that happened during hashing."""
    locked_user = await session.scalar(
        select(User)
        .where(User.id == user.id, User.password_hash == verified_hash)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return locked_user is not None
