"""The one way to add a note to a library, for uploads, saved copies, seeds and tests."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note, Section, SectionTable
from bellnote.notes.search_index import index_note


@dataclass(frozen=True)
class SectionContent:
    heading: str
    body: str
    standard_codes: list[str]
    tables: list[SectionTable] = field(default_factory=list)
    flow: list[str] = field(default_factory=list)
    exam_points: list[str] = field(default_factory=list)
    source_pages: list[int] = field(default_factory=list)


async def create_note(
    session: AsyncSession,
    *,
    user_id: UUID,
    subject: str,
    unit: str,
    title: str,
    sections: Sequence[SectionContent],
    created_at: datetime,
    upload_id: UUID | None = None,
) -> Note:
    note = Note(
        user_id=user_id,
        upload_id=upload_id,
        subject=subject,
        unit=unit,
        title=title,
        created_at=created_at,
        sections=[
            Section(position=position, **asdict(content))
            for position, content in enumerate(sections)
        ],
    )
    session.add(note)
    await session.flush()
    await index_note(session, note)
    return note
