"""The library's levels: subjects, a subject's units and their notes."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from bellnote.notes.models import Note, ReadPosition, Section
from bellnote.notes.schemas import Library, LibrarySubject, LibraryUnit, NoteSummary
from bellnote.pagination import PageRequest, fetch_page
from bellnote.schemas import Page


def _select_summaries(user_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the arguments of `_build_summary`."""
    read_section = aliased(Section)
    section_count = select(func.count()).where(Section.note_id == Note.id).scalar_subquery()
    section_index = select(read_section.position).where(read_section.id == ReadPosition.section_id)
    return (
        select(Note, section_count, section_index.scalar_subquery(), ReadPosition.read_at)
        .outerjoin(ReadPosition, ReadPosition.note_id == Note.id)
        .where(Note.user_id == user_id)
    )


def _build_summary(row: tuple[Any, ...]) -> NoteSummary:
    note, section_count, section_index, read_at = row
    return NoteSummary(
        id=note.id,
        subject=note.subject,
        unit=note.unit,
        title=note.title,
        created_at=note.created_at,
        section_count=section_count,
        section_index=section_index,
        read_at=read_at,
        is_shared=note.shared_token is not None,
    )


async def get_library(session: AsyncSession, user_id: UUID) -> Library:
    units = (
        select(Note.subject, func.count().label("note_count"))
        .where(Note.user_id == user_id)
        .group_by(Note.subject, Note.unit)
        .subquery()
    )
    note_count = func.sum(units.c.note_count).label("note_count")
    subjects = await session.execute(
        select(units.c.subject.label("name"), func.count().label("unit_count"), note_count)
        .group_by(units.c.subject)
        .order_by(note_count.desc(), units.c.subject)
    )
    last_read_rows = await session.execute(
        _select_summaries(user_id)
        .where(ReadPosition.user_id == user_id)
        .order_by(ReadPosition.read_at.desc())
        .limit(1)
    )
    last_read_row = last_read_rows.first()
    return Library(
        subjects=[LibrarySubject.model_validate(subject) for subject in subjects],
        last_read_note=_build_summary(tuple(last_read_row)) if last_read_row else None,
    )


async def list_units(
    session: AsyncSession, user_id: UUID, subject: str, page_request: PageRequest
) -> Page[LibraryUnit]:
    sort_keys = (Note.unit_sort_key, Note.unit)
    statement = (
        select(Note.unit, func.count())
        .where(Note.user_id == user_id, Note.subject == subject)
        .group_by(*sort_keys)
    )
    rows, next_cursor = await fetch_page(
        session, statement, page_request, sort_keys=sort_keys, descending=False
    )
    units = [LibraryUnit(name=name, note_count=note_count) for name, note_count in rows]
    return Page(items=units, next_cursor=next_cursor)


async def list_notes(
    session: AsyncSession, user_id: UUID, subject: str | None, page_request: PageRequest
) -> Page[NoteSummary]:
    """Return notes by subject, then by unit, then oldest first."""
    statement = _select_summaries(user_id)
    if subject is not None:
        statement = statement.where(Note.subject == subject)
    sort_keys = (Note.subject, Note.unit_sort_key, Note.unit, Note.created_at, Note.id)
    rows, next_cursor = await fetch_page(
        session, statement, page_request, sort_keys=sort_keys, descending=False
    )
    return Page(items=[_build_summary(row) for row in rows], next_cursor=next_cursor)
