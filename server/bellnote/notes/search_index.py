"""The bigram index behind note search.

Korean attaches particles to words, and most terms have two syllables. Neither PostgreSQL's word
search nor pg_trgm can index those, so a note is indexed by its characters and character pairs.
"""

import re
import zlib
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note, SearchDocument, Section
from bellnote.notes.plain_text import strip_markup

SPACE_IN_HANGUL_PATTERN = re.compile(r"(?<=[가-힣]) (?=[가-힣])")
INT32_OFFSET = 2**31


def normalize_text(text: str) -> str:
    """Ignore case, and spaces between Hangul: "세포호흡" and "세포 호흡" are both in use."""
    return SPACE_IN_HANGUL_PATTERN.sub("", strip_markup(text).lower())


def list_section_texts(section: Section) -> list[str]:
    table_rows = [row for table in section.tables for row in (table["headers"], *table["rows"])]
    return [
        section.body,
        *section.flow,
        *(" · ".join(row) for row in table_rows),
        *section.exam_points,
        section.heading,
    ]


def list_bigrams(word: str) -> list[str]:
    return [word[index : index + 2] for index in range(len(word) - 1)]


def hash_grams(user_id: UUID, grams: Iterable[str]) -> list[int]:
    """Return index keys salted with `user_id`, so a lookup reads only that student's entries."""
    salt = zlib.crc32(user_id.bytes)
    return sorted(zlib.crc32(gram.encode(), salt) - INT32_OFFSET for gram in set(grams))


async def index_note(session: AsyncSession, note: Note) -> None:
    """Create or replace the search document of `note`, whose sections must be loaded."""
    section_texts = [text for section in note.sections for text in list_section_texts(section)]
    text = "\n".join(map(normalize_text, [note.title, note.subject, note.unit, *section_texts]))
    grams = [gram for word in set(text.split()) for gram in (*word, *list_bigrams(word))]
    content = {"text": text, "keys": hash_grams(note.user_id, grams)}
    await session.execute(
        insert(SearchDocument)
        .values(note_id=note.id, user_id=note.user_id, created_at=note.created_at, **content)
        .on_conflict_do_update(index_elements=[SearchDocument.note_id], set_=content)
    )
