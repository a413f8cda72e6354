import asyncio
import unicodedata

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

# OWASP's minimum for Argon2id: 19 MiB, two iterations, one lane.
password_hasher = PasswordHash([Argon2Hasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)])

MIN_DISTINCT_CHARACTER_COUNT = 4
GUESSABLE_SEQUENCES = (
    "01234567890123456789",
    "abcdefghijklmnopqrstuvwxyz",
    "qwertyuiopasdfghjklzxcvbnm",
    "1q2w3e4r5t6y7u8i9o0p",
    "q1w2e3r4t5y6u7i8o9p0",
    "qwer1234qwerty1234",
    "abcd1234asdf1234",
    "password1234",
    "bellnote1234",
)


def is_guessable_password(password: str, login_id: str) -> bool:
    """Detect what a classmate tries first: the login ID, repeats and keyboard sequences."""
    candidate = password.lower()
    return (
        candidate == login_id
        or len(set(candidate)) < MIN_DISTINCT_CHARACTER_COUNT
        or any(candidate in text or candidate in text[::-1] for text in GUESSABLE_SEQUENCES)
    )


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
