"""Reading and changing one note."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from bellnote.adapters import Adapters
from bellnote.notes.errors import NoteNotFoundError
from bellnote.notes.models import Bookmark, Note, ReadPosition, Section, SectionTable
from bellnote.notes.schemas import (
    NoteDetail,
    NoteSection,
    NoteUpdate,
    ReadingPosition,
    SectionCorrection,
)
from bellnote.notes.search_index import index_note
from bellnote.notes.sharing import build_share_url
from bellnote.quizzes.note_changes import delete_note_questions, retire_unsupported_questions
from bellnote.standards.service import get_statements
from bellnote.uploads.storage import delete_unused_pages


async def get_note(session: AsyncSession, user_id: UUID, note_id: UUID) -> Note:
    """Return the student's note with its sections."""
    note = await session.scalar(
        select(Note)
        .where(Note.id == note_id, Note.user_id == user_id)
        .options(selectinload(Note.sections))
    )
    if note is None:
        raise NoteNotFoundError
    return note


async def build_note_detail(session: AsyncSession, note: Note, public_url: str) -> NoteDetail:
    codes = [code for section in note.sections for code in section.standard_codes]
    bookmarked_section_ids = await session.scalars(
        select(Bookmark.section_id).where(Bookmark.note_id == note.id)
    )
    position = await session.get(ReadPosition, note.id)
    return NoteDetail(
        id=note.id,
        user_id=note.user_id,
        upload_id=note.upload_id,
        subject=note.subject,
        unit=note.unit,
        title=note.title,
        created_at=note.created_at,
        shared_token=note.shared_token,
        share_url=build_share_url(public_url, note.shared_token) if note.shared_token else None,
        sections=[NoteSection.model_validate(section) for section in note.sections],
        standard_statements=await get_statements(session, codes),
        bookmarked_section_ids=list(bookmarked_section_ids),
        position=ReadingPosition.model_validate(position) if position else None,
    )


async def update_note(session: AsyncSession, note: Note, update: NoteUpdate) -> None:
    note.title = update.title or note.title
    note.subject = update.subject or note.subject
    note.unit = update.unit or note.unit
    await index_note(session, note)


async def correct_section(
    session: AsyncSession, note: Note, section_id: UUID, correction: SectionCorrection
) -> None:
    section = _find_section(note, section_id)
    section.heading = correction.heading
    section.body = correction.body
    section.tables = [
        SectionTable(headers=table.headers, rows=table.rows) for table in correction.tables
    ]
    section.flow = correction.flow
    section.exam_points = correction.exam_points
    await session.flush()
    await index_note(session, note)
    await retire_unsupported_questions(session, section)


async def delete_note(session: AsyncSession, adapters: Adapters, note: Note) -> None:
    await delete_note_questions(session, note)
    await session.delete(note)
    await session.flush()
    if note.upload_id is not None:
        await delete_unused_pages(session, adapters, note.upload_id)


def _find_section(note: Note, section_id: UUID) -> Section:
    for section in note.sections:
        if section.id == section_id:
            return section
    raise NoteNotFoundError
