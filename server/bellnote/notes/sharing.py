"""Share links and the copies that other students save from them."""

import re
import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from bellnote.adapters import Adapters
from bellnote.notes.creation import SectionContent, create_note
from bellnote.notes.errors import NoteNotSharedError
from bellnote.notes.models import Note
from bellnote.notes.schemas import SharedNote, SharedSection, ShareLink
from bellnote.quizzes.service import create_first_set
from bellnote.standards.service import copy_topics

# Hexadecimal, because messengers drop a trailing "-" or "_" from a link.
TOKEN_BYTE_COUNT = 16
TOKEN_PATTERN = re.compile(r"[0-9a-f]{32}")


def build_share_url(public_url: str, token: str) -> str:
    return f"{public_url}/shared/{token}"


def share_note(note: Note, public_url: str) -> ShareLink:
    """Return the note's link, creating one unless it is already shared."""
    note.shared_token = note.shared_token or secrets.token_hex(TOKEN_BYTE_COUNT)
    return ShareLink(token=note.shared_token, url=build_share_url(public_url, note.shared_token))


def revoke_share(note: Note) -> None:
    note.shared_token = None


async def find_shared_note(session: AsyncSession, token: str) -> Note | None:
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    return await session.scalar(
        select(Note).where(Note.shared_token == token).options(selectinload(Note.sections))
    )


async def get_shared_note(session: AsyncSession, token: str) -> Note:
    note = await find_shared_note(session, token)
    if note is None:
        raise NoteNotSharedError
    return note


async def build_shared_note(session: AsyncSession, note: Note, user_id: UUID) -> SharedNote:
    library_note = await _find_library_note(session, note, user_id)
    return SharedNote(
        subject=note.subject,
        unit=note.unit,
        title=note.title,
        sections=[SharedSection.model_validate(section) for section in note.sections],
        library_note_id=library_note.id if library_note else None,
    )


async def save_copy(session: AsyncSession, adapters: Adapters, note: Note, user_id: UUID) -> Note:
    """Return the student's copy of `note`, without page scans, creating it on the first call."""
    # The copy refers to `note`, so its owner must not delete it before the commit.
    source_lock = (
        select(Note.id).where(Note.id == note.id).with_for_update(read=True, key_share=True)
    )
    if await session.scalar(source_lock) is None:
        raise NoteNotSharedError
    if library_note := await _find_library_note(session, note, user_id):
        return library_note
    codes = [code for section in note.sections for code in section.standard_codes]
    copied_codes = await copy_topics(session, user_id, codes)
    copy = await create_note(
        session,
        user_id=user_id,
        subject=note.subject,
        unit=note.unit,
        title=note.title,
        created_at=adapters.clock.now(),
        sections=[
            SectionContent(
                heading=section.heading,
                body=section.body,
                tables=section.tables,
                flow=section.flow,
                exam_points=section.exam_points,
                standard_codes=[copied_codes.get(code, code) for code in section.standard_codes],
            )
            for section in note.sections
        ],
    )
    copy.source_note_id = note.id
    create_first_set(session, adapters, copy)
    return copy


async def _find_library_note(session: AsyncSession, note: Note, user_id: UUID) -> Note | None:
    if note.user_id == user_id:
        return note
    return await session.scalar(
        select(Note).where(Note.source_note_id == note.id, Note.user_id == user_id)
    )
