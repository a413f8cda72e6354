import asyncio
import unicodedata

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

# OWASP's minimum for Argon2id: 19 MiB, two iterations, one lane.
password_hasher = PasswordHash([Argon2Hasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)])


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send Hangul composed or decomposed."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_hasher.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time for a missing `password_hash`, which hides whether an account exists."""
    if password_hash is None:
        await hash_password(password)
        return False
    return await asyncio.to_thread(
        password_hasher.verify, normalize_password(password), password_hash
    )
