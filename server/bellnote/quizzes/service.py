"""Starts quizzes and schedules their preparation."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.errors import NotFoundError
from bellnote.jobs.service import schedule_job
from bellnote.notes.models import Note
from bellnote.quizzes.errors import NoWeakStandardsError, QuizLimitReachedError
from bellnote.quizzes.models import (
    Quiz,
    QuizError,
    QuizKind,
    QuizStatus,
    StandardStat,
)
from bellnote.quizzes.schemas import MAX_QUESTION_COUNT
from bellnote.quizzes.selection import (
    finish_preparation,
    list_shortfalls,
    select_question_ids,
)
from bellnote.rate_limits import RateLimit, consume_rate_limit

GENERATION_LIMIT = RateLimit("quiz-generation", 100, timedelta(days=1), QuizLimitReachedError)


def build_note_quiz(note: Note, question_count: int) -> Quiz:
    return Quiz(
        user_id=note.user_id,
        kind=QuizKind.NOTE,
        title=note.title,
        note_id=note.id,
        requested_count=question_count,
    )


def create_first_set(session: AsyncSession, adapters: Adapters, note: Note) -> None:
    """Prepare questions for `note` after the commit, so that its first quiz opens at once."""
    quiz = build_note_quiz(note, MAX_QUESTION_COUNT)
    session.add(quiz)
    schedule_job(session, adapters, quiz)


async def is_first_set_pending(session: AsyncSession, note_ids: Collection[UUID]) -> bool:
    is_pending = exists().where(
        Quiz.note_id.in_(note_ids), Quiz.started_at.is_(None), Quiz.status == QuizStatus.PREPARING
    )
    return bool(await session.scalar(select(is_pending)))


async def start_note_quiz(
    session: AsyncSession, adapters: Adapters, user_id: UUID, note_id: UUID, question_count: int
) -> Quiz:
    note = await session.scalar(select(Note).where(Note.id == note_id, Note.user_id == user_id))
    if note is None:
        raise NotFoundError("This note no longer exists.")
    first_set = await session.scalar(
        select(Quiz).where(
            Quiz.note_id == note.id, Quiz.started_at.is_(None), Quiz.status != QuizStatus.FAILED
        )
    )
    if first_set is None:
        return await start_quiz(session, adapters, build_note_quiz(note, question_count))

    now = adapters.clock.now()
    first_set.title = note.title
    first_set.requested_count = question_count
    first_set.started_at = now
    if first_set.status is QuizStatus.READY:
        if await select_question_ids(session, first_set):
            await finish_preparation(session, first_set, now, QuizError.NOTE_TOO_SHORT)
        else:
            await schedule_generation(session, adapters, first_set)
    return first_set


async def start_weak_quiz(
    session: AsyncSession, adapters: Adapters, user_id: UUID, question_count: int
) -> Quiz:
    weakest_codes = await session.scalars(
        select(StandardStat.standard_code)
        .where(StandardStat.user_id == user_id, StandardStat.is_weak)
        .order_by(StandardStat.sort_rank)
        .limit(question_count)
    )
    quiz = Quiz(
        user_id=user_id,
        kind=QuizKind.WEAK,
        standard_codes=list(weakest_codes),
        requested_count=question_count,
    )
    if not quiz.standard_codes:
        raise NoWeakStandardsError
    return await start_quiz(session, adapters, quiz)


async def start_quiz(session: AsyncSession, adapters: Adapters, quiz: Quiz) -> Quiz:
    """Open `quiz` at once if its scope has enough unseen questions, or start generating them."""
    quiz.started_at = adapters.clock.now()
    session.add(quiz)
    if await list_shortfalls(session, quiz):
        await schedule_generation(session, adapters, quiz)
    else:
        await finish_preparation(session, quiz, quiz.started_at, QuizError.NOTE_TOO_SHORT)
    return quiz


async def schedule_generation(session: AsyncSession, adapters: Adapters, quiz: Quiz) -> None:
    await consume_rate_limit(session, GENERATION_LIMIT, quiz.user_id, adapters.clock.now())
    quiz.status = QuizStatus.PREPARING
    quiz.error = None
    schedule_job(session, adapters, quiz)


async def retry_preparation(session: AsyncSession, adapters: Adapters, quiz: Quiz) -> None:
    if quiz.status is QuizStatus.FAILED:
        await schedule_generation(session, adapters, quiz)
