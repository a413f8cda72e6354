"""The subject and unit names that a new note can join."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.standards.service import normalize_name


async def list_units_by_subject(session: AsyncSession, user_id: UUID) -> dict[str, list[str]]:
    rows = await session.execute(
        select(Note.subject, Note.unit)
        .where(Note.user_id == user_id)
        .distinct()
        .order_by(Note.subject, Note.unit)
    )
    units_by_subject: dict[str, list[str]] = {}
    for subject, unit in rows:
        units_by_subject.setdefault(subject, []).append(unit)
    return units_by_subject


def find_existing_name(name: str, existing_names: Iterable[str]) -> str:
    """Return the existing spelling of `name`, or `name` itself if it is new."""
    key = normalize_name(name)
    return next((item for item in existing_names if normalize_name(item) == key), name)
