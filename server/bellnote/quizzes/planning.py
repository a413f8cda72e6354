"""Decides which sections get new questions, and splits them into AI requests."""

import math
from collections import Counter, defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from bellnote.ai.questions import QuestionsRequest, SourceSection
from bellnote.notes.models import Note, Section
from bellnote.quizzes.models import Question, QuestionStatus, Quiz
from bellnote.quizzes.selection import Shortfall, build_note_filter, list_shortfalls
from bellnote.quizzes.text import format_section_text
from bellnote.standards.service import get_statements

# Some generated questions are discarded, so more are requested than are missing.
SURPLUS_FACTOR = 1.3
MAX_BATCH_QUESTION_COUNT = 8
MAX_CONTEXT_LENGTH = 12_000
MAX_EARLIER_STEM_COUNT = 100


@dataclass(frozen=True)
class Batch:
    """One AI request about one note. `section_ids` is parallel to `request.sections`."""

    user_id: UUID
    note_id: UUID
    section_ids: list[UUID]
    request: QuestionsRequest
    earlier_questions: Sequence[Question]

    @property
    def asked_section_ids(self) -> set[UUID]:
        pairs = zip(self.section_ids, self.request.sections, strict=True)
        return {section_id for section_id, section in pairs if section.question_count}


async def plan_batches(
    session: AsyncSession, quiz: Quiz, excluded_section_ids: Collection[UUID]
) -> list[Batch]:
    """Return the requests for the first shortfall of `quiz` that has sections left to ask about."""
    for shortfall in await list_shortfalls(session, quiz):
        if batches := await plan_shortfall(session, quiz, shortfall, excluded_section_ids):
            return batches
    return []


async def plan_shortfall(
    session: AsyncSession, quiz: Quiz, shortfall: Shortfall, excluded_section_ids: Collection[UUID]
) -> list[Batch]:
    question_count = math.ceil(shortfall.question_count * SURPLUS_FACTOR)
    conditions = [build_note_filter(quiz), Section.id.not_in(excluded_section_ids)]
    if shortfall.standard_codes:
        conditions.append(Section.standard_codes.overlap(shortfall.standard_codes))
    sections = await select_sections(session, and_(*conditions), question_count)
    counts_by_note_id: dict[UUID, dict[UUID, int]] = defaultdict(dict)
    for section, count in distribute_questions(sections, question_count).items():
        counts_by_note_id[section.note_id][section.id] = count

    notes = await session.scalars(
        select(Note).where(Note.id.in_(counts_by_note_id)).options(selectinload(Note.sections))
    )
    return [
        await build_batch(session, note, counts, shortfall.standard_codes)
        for note in notes.all()
        for counts in split_counts(counts_by_note_id[note.id])
    ]


async def select_sections(
    session: AsyncSession, condition: ColumnElement[bool], limit: int
) -> Sequence[Section]:
    stored_count = select(func.count()).where(Question.section_id == Section.id).scalar_subquery()
    statement = (
        select(Section)
        .join(Note, Note.id == Section.note_id)
        .where(condition)
        # The random term stops sections that never yield a question from always coming first.
        .order_by(stored_count + 3 * func.random())
        .limit(limit)
    )
    return (await session.scalars(statement)).all()


def distribute_questions(sections: Sequence[Section], question_count: int) -> Counter[Section]:
    """Distribute `question_count` over `sections` round-robin, the longest first."""
    longest_first = sorted(sections, key=lambda section: -len(format_section_text(section)))
    return Counter((longest_first * MAX_BATCH_QUESTION_COUNT)[:question_count])


def split_counts(counts_by_section_id: dict[UUID, int]) -> list[dict[UUID, int]]:
    groups: list[dict[UUID, int]] = [{}]
    for section_id, count in counts_by_section_id.items():
        if sum(groups[-1].values()) + count > MAX_BATCH_QUESTION_COUNT:
            groups.append({})
        groups[-1][section_id] = count
    return groups


def select_context(sections: Sequence[Section], asked_ids: Collection[UUID]) -> list[Section]:
    """Return the asked sections and as many of their nearest neighbours as fit, in note order."""
    asked_positions = [section.position for section in sections if section.id in asked_ids]

    def measure_distance(section: Section) -> int:
        return min(abs(section.position - position) for position in asked_positions)

    context: list[Section] = []
    total_length = 0
    for section in sorted(sections, key=measure_distance):
        total_length += len(format_section_text(section))
        if section.id in asked_ids or total_length <= MAX_CONTEXT_LENGTH:
            context.append(section)
    return sorted(context, key=lambda section: section.position)


async def list_earlier_questions(session: AsyncSession, note_id: UUID) -> Sequence[Question]:
    """Return what a new question must not repeat. A retired one may be asked anew, corrected."""
    questions = await session.scalars(
        select(Question)
        .where(Question.note_id == note_id, Question.status != QuestionStatus.RETIRED)
        .order_by(Question.sequence_number)
    )
    return questions.all()


async def build_batch(
    session: AsyncSession,
    note: Note,
    counts_by_section_id: dict[UUID, int],
    standard_codes: Collection[str] | None,
) -> Batch:
    sections = select_context(note.sections, counts_by_section_id)
    statements = await get_statements(
        session, (code for section in sections for code in section.standard_codes)
    )
    earlier_questions = await list_earlier_questions(session, note.id)
    earlier_stems = [
        question.stem
        for question in earlier_questions
        if question.section_id in counts_by_section_id
    ]
    request = QuestionsRequest(
        subject=note.subject,
        note_title=note.title,
        sections=[
            SourceSection(
                heading=section.heading,
                text=format_section_text(section),
                statements_by_code={
                    code: statements.get(code, section.heading)
                    for code in section.standard_codes
                    if standard_codes is None or code in standard_codes
                },
                question_count=counts_by_section_id.get(section.id, 0),
            )
            for section in sections
        ],
        earlier_stems=earlier_stems[-MAX_EARLIER_STEM_COUNT:],
    )
    section_ids = [section.id for section in sections]
    return Batch(note.user_id, note.id, section_ids, request, earlier_questions)
