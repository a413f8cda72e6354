"""Search of a student's notes by partial words."""

import re
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from bellnote.notes.models import Note, SearchDocument, Section
from bellnote.notes.plain_text import strip_markup
from bellnote.notes.schemas import SearchResult, SectionMatch, Snippet
from bellnote.notes.search_index import (
    hash_grams,
    list_bigrams,
    list_section_texts,
    normalize_text,
)
from bellnote.pagination import PageRequest, fetch_page
from bellnote.schemas import Page

MAX_SECTION_MATCH_COUNT = 3
SNIPPET_PREFIX_LENGTH = 24
SNIPPET_SUFFIX_LENGTH = 60


async def search_notes(
    session: AsyncSession, user_id: UUID, query: str, page_request: PageRequest
) -> Page[SearchResult]:
    """Return the notes that contain every word of `query`, newest first."""
    terms = strip_markup(query).lower().split()
    if not terms:
        return Page(items=[])
    note_ids, next_cursor = await _find_note_ids(session, user_id, terms, page_request)
    notes = await session.scalars(
        select(Note)
        .where(Note.id.in_(note_ids))
        .order_by(Note.created_at.desc(), Note.id.desc())
        .options(selectinload(Note.sections))
    )
    return Page(items=[_build_result(note, terms) for note in notes], next_cursor=next_cursor)


async def _find_note_ids(
    session: AsyncSession, user_id: UUID, terms: list[str], page_request: PageRequest
) -> tuple[list[UUID], str | None]:
    keys = hash_grams(user_id, (gram for term in terms for gram in list_bigrams(term) or [term]))
    # Sorting first, with OFFSET 0 as the planner's barrier, limits the reading of `text` to the
    # rows of one page. That check is needed because bigrams can occur apart from each other.
    candidates = (
        select(SearchDocument.note_id, SearchDocument.created_at, SearchDocument.text)
        .where(SearchDocument.user_id == user_id, SearchDocument.keys.contains(keys))
        .order_by(SearchDocument.created_at.desc(), SearchDocument.note_id.desc())
        .offset(0)
        .subquery()
    )
    statement = select(candidates.c.note_id).where(
        *(candidates.c.text.contains(term, autoescape=True) for term in terms)
    )
    sort_keys = (candidates.c.created_at, candidates.c.note_id)
    return await fetch_page(session, statement, page_request, sort_keys=sort_keys)


def _build_result(note: Note, terms: list[str]) -> SearchResult:
    term_counts = {section.id: _count_terms(section, terms) for section in note.sections}
    sections = [section for section in note.sections if term_counts[section.id] > 0]
    sections.sort(key=lambda section: -term_counts[section.id])
    return SearchResult(
        id=note.id,
        title=note.title,
        subject=note.subject,
        unit=note.unit,
        matches=[
            SectionMatch(
                section_id=section.id,
                heading=section.heading,
                snippet=_find_snippet(section, terms),
            )
            for section in sections[:MAX_SECTION_MATCH_COUNT]
        ],
    )


def _count_terms(section: Section, terms: list[str]) -> int:
    text = normalize_text("\n".join(list_section_texts(section)))
    return sum(term in text for term in terms)


def _find_snippet(section: Section, terms: list[str]) -> Snippet | None:
    # The whole query is tried first, so that a phrase is highlighted as one match.
    for term in ["".join(terms), *terms]:
        pattern = re.compile(" ?".join(map(re.escape, term)), re.IGNORECASE)
        for text in map(strip_markup, list_section_texts(section)):
            for match in pattern.finditer(text):
                if normalize_text(match[0]) in (term, " ".join(terms)):
                    return _cut_snippet(text, match)
    return None


def _cut_snippet(text: str, match: re.Match[str]) -> Snippet:
    before, after = text[: match.start()], text[match.end() :]
    if len(before) > SNIPPET_PREFIX_LENGTH:
        before = "…" + before[-SNIPPET_PREFIX_LENGTH:].split(" ", 1)[-1]
    if len(after) > SNIPPET_SUFFIX_LENGTH:
        after = after[:SNIPPET_SUFFIX_LENGTH].rsplit(" ", 1)[0].rstrip(".,") + "…"
    return Snippet(before=before, match=match[0], after=after)
