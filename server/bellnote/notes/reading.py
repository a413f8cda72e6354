"""Bookmarks and reading positions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.errors import NoteNotFoundError
from bellnote.notes.models import Bookmark, Note, ReadPosition, Section
from bellnote.notes.schemas import BookmarkItem, NoteLabels, ReadingPosition
from bellnote.pagination import PageRequest, fetch_page
from bellnote.schemas import Page


async def _check_section(
    session: AsyncSession, user_id: UUID, note_id: UUID, section_id: UUID
) -> None:
    """Raise unless the section is in the student's note."""
    found_id = await session.scalar(
        select(Section.id)
        .join(Note)
        .where(Section.id == section_id, Note.id == note_id, Note.user_id == user_id)
    )
    if found_id is None:
        raise NoteNotFoundError


async def add_bookmark(
    session: AsyncSession, user_id: UUID, note_id: UUID, section_id: UUID, now: datetime
) -> None:
    await _check_section(session, user_id, note_id, section_id)
    await session.execute(
        insert(Bookmark)
        .values(user_id=user_id, note_id=note_id, section_id=section_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def remove_bookmark(
    session: AsyncSession, user_id: UUID, note_id: UUID, section_id: UUID
) -> None:
    await _check_section(session, user_id, note_id, section_id)
    await session.execute(delete(Bookmark).where(Bookmark.section_id == section_id))


async def list_bookmarks(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> Page[BookmarkItem]:
    statement = (
        select(Bookmark, Section.heading, Note)
        .join(Section, Section.id == Bookmark.section_id)
        .join(Note, Note.id == Bookmark.note_id)
        .where(Bookmark.user_id == user_id)
    )
    rows, next_cursor = await fetch_page(
        session, statement, page_request, sort_keys=(Bookmark.created_at, Bookmark.section_id)
    )
    items = [
        BookmarkItem(
            section_id=bookmark.section_id,
            heading=heading,
            created_at=bookmark.created_at,
            note=NoteLabels.model_validate(note),
        )
        for bookmark, heading, note in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def save_position(
    session: AsyncSession, user_id: UUID, note_id: UUID, position: ReadingPosition, now: datetime
) -> None:
    """Keep the position read last, which an offline phone may not be the last to send."""
    await _check_section(session, user_id, note_id, position.section_id)
    # A phone whose clock is ahead must not block later positions.
    read_at = min(position.read_at, now)
    values = {"section_id": position.section_id, "offset": position.offset, "read_at": read_at}
    await session.execute(
        insert(ReadPosition)
        .values(user_id=user_id, note_id=note_id, **values)
        .on_conflict_do_update(
            index_elements=[ReadPosition.note_id],
            set_=values,
            where=ReadPosition.read_at <= read_at,
        )
    )
