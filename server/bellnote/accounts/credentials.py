"""Random login IDs and temporary passwords that are easy to copy from paper."""

import asyncio
import secrets
from dataclasses import dataclass, field

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.auth.passwords import hash_password
from bellnote.users.models import User

# Without the look-alikes i, l, o, 0 and 1, and without x, which the app's typeface renders as a
# multiplication sign between two digits.
LETTERS = "abcdefghjkmnpqrstuvwyz"
DIGITS = "23456789"
TEMPORARY_PASSWORD_LENGTH = 10
LOGIN_ID_LETTER_COUNT = 2
LOGIN_ID_DIGIT_COUNT = 6


@dataclass(frozen=True)
class TemporaryPassword:
    text: str = field(repr=False)
    hash: str = field(repr=False)


async def create_temporary_passwords(session: AsyncSession, count: int) -> list[TemporaryPassword]:
    """Call before any write: it commits `session`, so that no connection waits for the hashes."""
    await session.commit()
    texts = [_draw_text(LETTERS + DIGITS, TEMPORARY_PASSWORD_LENGTH) for _ in range(count)]
    hashes = await asyncio.gather(*(hash_password(text) for text in texts))
    return [TemporaryPassword(*pair) for pair in zip(texts, hashes, strict=True)]


async def generate_login_id(session: AsyncSession) -> str:
    while True:
        login_id = _draw_text(LETTERS, LOGIN_ID_LETTER_COUNT) + _draw_text(
            DIGITS, LOGIN_ID_DIGIT_COUNT
        )
        if not await is_login_id_taken(session, login_id):
            return login_id


async def is_login_id_taken(session: AsyncSession, login_id: str) -> bool:
    return await session.scalar(select(User.id).where(User.login_id == login_id)) is not None


def _draw_text(alphabet: str, length: int) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(length))
