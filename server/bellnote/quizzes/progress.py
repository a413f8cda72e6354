"""Rebuilds WrongItem, StandardStat and ReviewCard rows from attempts.

The rows are recomputed, never incremented, so a replayed request, a late verdict and a removed
question all lead to the same values. Callers hold `lock_student`.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import and_, delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.quizzes.models import (
    Attempt,
    AttemptResult,
    Question,
    QuestionStatus,
    StandardStat,
    WrongItem,
)
from bellnote.quizzes.rules import apply_history, compute_sort_rank, is_weak_standard
from bellnote.reviews.models import ReviewCard
from bellnote.reviews.scheduling import build_review_card

COUNTS_TOWARDS_ACCURACY = and_(
    Attempt.result != AttemptResult.PENDING,
    ~Attempt.is_notebook_retry,
    Question.status != QuestionStatus.VOIDED,
)
CORRECT_COUNT = func.count().filter(Attempt.result == AttemptResult.CORRECT)


async def rebuild_progress(
    session: AsyncSession, user_id: UUID, questions: Sequence[Question]
) -> None:
    """Rebuild everything that depends on the attempts or the status of `questions`."""
    histories = await load_histories(
        session, [question.id for question in questions if question.status is QuestionStatus.ACTIVE]
    )
    await rebuild_wrong_items(session, questions, histories)
    await rebuild_review_cards(session, questions, histories)
    await rebuild_standard_stats(
        session, user_id, {question.standard_code for question in questions}
    )


async def load_histories(
    session: AsyncSession, question_ids: Sequence[UUID]
) -> dict[UUID, list[Attempt]]:
    attempts = await session.scalars(
        select(Attempt)
        .where(Attempt.question_id.in_(question_ids), Attempt.result != AttemptResult.PENDING)
        .order_by(Attempt.sequence_number)
    )
    histories: dict[UUID, list[Attempt]] = defaultdict(list)
    for attempt in attempts:
        histories[attempt.question_id].append(attempt)
    return histories


async def rebuild_wrong_items(
    session: AsyncSession, questions: Sequence[Question], histories: dict[UUID, list[Attempt]]
) -> None:
    stored_items = await session.scalars(
        select(WrongItem).where(WrongItem.question_id.in_(question.id for question in questions))
    )
    items_by_question_id = {item.question_id: item for item in stored_items}
    for question in questions:
        history = histories.get(question.id, [])
        item = items_by_question_id.get(question.id)
        if any(attempt.result is AttemptResult.WRONG for attempt in history):
            item = item or WrongItem(
                question_id=question.id, user_id=question.user_id, note_id=question.note_id
            )
            apply_history(item, history)
            session.add(item)
        elif item is not None:
            await session.delete(item)


async def rebuild_review_cards(
    session: AsyncSession, questions: Sequence[Question], histories: dict[UUID, list[Attempt]]
) -> None:
    await session.execute(
        delete(ReviewCard).where(ReviewCard.question_id.in_(question.id for question in questions))
    )
    for question in questions:
        if card := build_review_card(question, histories.get(question.id, [])):
            session.add(card)


async def rebuild_standard_stats(
    session: AsyncSession, user_id: UUID, standard_codes: Collection[str]
) -> None:
    await session.execute(
        delete(StandardStat).where(
            StandardStat.user_id == user_id, StandardStat.standard_code.in_(standard_codes)
        )
    )
    counts = await session.execute(
        select(Question.standard_code, CORRECT_COUNT, func.count())
        .join(Attempt, Attempt.question_id == Question.id)
        .where(
            Question.user_id == user_id,
            Question.standard_code.in_(standard_codes),
            COUNTS_TOWARDS_ACCURACY,
        )
        .group_by(Question.standard_code)
    )
    rows = [
        {
            "user_id": user_id,
            "standard_code": standard_code,
            "correct": correct_count,
            "total": total_count,
            "is_weak": is_weak_standard(correct_count, total_count),
            "sort_rank": compute_sort_rank(correct_count, total_count),
        }
        for standard_code, correct_count, total_count in counts
    ]
    if rows:
        await session.execute(insert(StandardStat), rows)
