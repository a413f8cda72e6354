"""Chooses the stored questions of a quiz."""

import random
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.quizzes.models import (
    Question,
    QuestionStatus,
    Quiz,
    QuizError,
    QuizKind,
    QuizQuestion,
    QuizStatus,
)
from bellnote.quizzes.schemas import QuestionItem


@dataclass(frozen=True)
class Shortfall:
    question_count: int
    # None if questions of any standard can fill it.
    standard_codes: list[str] | None


def build_note_filter(quiz: Quiz) -> ColumnElement[bool]:
    is_own_note = Note.user_id == quiz.user_id
    if quiz.kind is QuizKind.WEAK:
        return is_own_note
    return and_(is_own_note, Note.id.in_(quiz.exam_note_ids or [quiz.note_id]))


def build_question_filter(quiz: Quiz) -> ColumnElement[bool]:
    """Match the active questions in the scope of `quiz`, in a query that joins their notes."""
    conditions = [build_note_filter(quiz), Question.status == QuestionStatus.ACTIVE]
    if quiz.standard_codes:
        conditions += [
            Question.user_id == quiz.user_id,
            Question.standard_code.in_(quiz.standard_codes),
        ]
    return and_(*conditions)


async def list_shortfalls(session: AsyncSession, quiz: Quiz) -> list[Shortfall]:
    """Return the unseen questions that `quiz` lacks: per weak standard first, then in total."""
    unseen_stems = (
        select(func.count(Question.stem.distinct()))
        .join(Note, Note.id == Question.note_id)
        .where(build_question_filter(quiz), Question.last_seen_at.is_(None))
    )
    shortfalls: list[Shortfall] = []
    if quiz.standard_codes:
        rows = await session.execute(
            unseen_stems.add_columns(Question.standard_code).group_by(Question.standard_code)
        )
        share = quiz.requested_count // len(quiz.standard_codes)
        unseen_counts = Counter({code: count for count, code in rows})
        missing_counts = Counter(dict.fromkeys(quiz.standard_codes, share)) - unseen_counts
        shortfalls.append(Shortfall(missing_counts.total(), list(missing_counts)))
    unseen_count = await session.scalar(unseen_stems) or 0
    shortfalls.append(Shortfall(quiz.requested_count - unseen_count, quiz.standard_codes))
    return [shortfall for shortfall in shortfalls if shortfall.question_count > 0]


async def select_question_ids(session: AsyncSession, quiz: Quiz) -> list[UUID]:
    """Return unseen questions first, then the least recently seen, spread over the scope."""
    seen_order = Question.last_seen_at.nulls_first()
    section_rank = func.row_number().over(
        partition_by=Question.section_id, order_by=(seen_order, Question.sequence_number)
    )
    candidates = (
        select(Question.id, Question.stem, Question.last_seen_at, Question.standard_code)
        .add_columns(Note.subject, Note.unit, section_rank.label("section_rank"))
        .join(Note, Note.id == Question.note_id)
        .where(build_question_filter(quiz))
        .subquery()
        .c
    )
    is_seen = candidates.last_seen_at.is_not(None)
    group_rank = func.row_number().over(
        partition_by=candidates.standard_code
        if quiz.kind is QuizKind.WEAK
        else (candidates.subject, candidates.unit),
        order_by=(candidates.last_seen_at.nulls_first(), candidates.section_rank, func.random()),
    )
    # An exam's practice quiz covers every unit, even one whose questions have all been seen.
    order = (group_rank, is_seen) if quiz.kind is QuizKind.EXAM else (is_seen, group_rank)
    rows = await session.execute(
        select(candidates.id, candidates.stem).order_by(*order, func.random())
    )
    # Two notes of the same handout can hold the same question.
    ids_by_stem: dict[str, UUID] = {}
    for question_id, stem in rows:
        ids_by_stem.setdefault(stem, question_id)
    return list(ids_by_stem.values())[: quiz.requested_count]


async def finish_preparation(
    session: AsyncSession, quiz: Quiz, now: datetime, shortfall_reason: QuizError
) -> None:
    """Make `quiz` ready with the stored questions of its scope, or fail it if there are none."""
    question_ids = await select_question_ids(session, quiz)
    quiz.status = QuizStatus.READY if question_ids else QuizStatus.FAILED
    quiz.error = shortfall_reason if len(question_ids) < quiz.requested_count else None
    if quiz.started_at is not None:
        await assign_questions(session, quiz, question_ids, now)


async def assign_questions(
    session: AsyncSession, quiz: Quiz, question_ids: Sequence[UUID], now: datetime
) -> None:
    session.add_all(
        QuizQuestion(quiz_id=quiz.id, question_id=question_id, position=position)
        for position, question_id in enumerate(question_ids)
    )
    await session.execute(
        update(Question).where(Question.id.in_(question_ids)).values(last_seen_at=now)
    )


def present_question(question: Question, shuffle_seed: object) -> QuestionItem:
    """Return `question` without its key, its choices in an order that `shuffle_seed` fixes."""
    item = QuestionItem.model_validate(question)
    if item.choices:
        random.Random(f"{shuffle_seed}:{question.id}").shuffle(item.choices)
    return item
