"""The wrong-answer notebook."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.pagination import PageRequest, fetch_page
from bellnote.quizzes.errors import NoWrongItemsError, QuestionNotFoundError
from bellnote.quizzes.models import (
    Attempt,
    Question,
    Quiz,
    QuizKind,
    QuizStatus,
    WrongItem,
    WrongItemStatus,
)
from bellnote.quizzes.progress import rebuild_progress
from bellnote.quizzes.results import explain_questions
from bellnote.quizzes.schemas import (
    MAX_QUESTION_COUNT,
    SubjectWrongCounts,
    WrongItemDetail,
    WrongItemFilter,
)
from bellnote.quizzes.selection import assign_questions
from bellnote.schemas import Page


def select_wrong_items(user_id: UUID, item_filter: WrongItemFilter) -> Select[WrongItem]:
    statement = select(WrongItem).where(WrongItem.user_id == user_id)
    if item_filter.status:
        statement = statement.where(WrongItem.status == item_filter.status)
    if item_filter.subject or item_filter.unit:
        statement = statement.join(Note, Note.id == WrongItem.note_id)
    if item_filter.subject:
        statement = statement.where(Note.subject == item_filter.subject)
    if item_filter.unit:
        statement = statement.where(Note.unit == item_filter.unit)
    return statement


async def list_wrong_items(
    session: AsyncSession, user_id: UUID, item_filter: WrongItemFilter, page_request: PageRequest
) -> Page[WrongItemDetail]:
    items, next_cursor = await fetch_page(
        session,
        select_wrong_items(user_id, item_filter),
        page_request,
        sort_keys=(WrongItem.last_missed_at, WrongItem.question_id),
    )
    questions = await explain_questions(session, [item.question_id for item in items])
    details = [
        WrongItemDetail(
            **questions[item.question_id].model_dump(),
            status=item.status,
            miss_count=item.miss_count,
            correct_streak=item.correct_streak,
            response=item.last_response,
            last_missed_at=item.last_missed_at,
        )
        for item in items
        if item.question_id in questions
    ]
    return Page(items=details, next_cursor=next_cursor)


async def count_wrong_items_by_subject(
    session: AsyncSession, user_id: UUID
) -> list[SubjectWrongCounts]:
    rows = await session.execute(
        select(
            Note.subject,
            func.count().filter(WrongItem.status == WrongItemStatus.OPEN),
            func.count().filter(WrongItem.status == WrongItemStatus.MASTERED),
        )
        .join(WrongItem, WrongItem.note_id == Note.id)
        .where(WrongItem.user_id == user_id, Note.user_id == user_id)
        .group_by(Note.subject)
        .order_by(Note.subject)
    )
    return [
        SubjectWrongCounts(subject=subject, open_count=open_count, mastered_count=mastered_count)
        for subject, open_count, mastered_count in rows
    ]


async def set_wrong_item_status(
    session: AsyncSession, user_id: UUID, question_id: UUID, status: WrongItemStatus
) -> None:
    item = await session.scalar(
        select(WrongItem).where(WrongItem.question_id == question_id, WrongItem.user_id == user_id)
    )
    if item is None:
        raise QuestionNotFoundError
    if item.status is status:
        return
    item.marked_after_sequence_number = await session.scalar(
        select(func.max(Attempt.sequence_number)).where(Attempt.question_id == question_id)
    )
    item.marked_status = status
    await rebuild_progress(session, user_id, [await session.get_one(Question, question_id)])


async def start_retry_quiz(
    session: AsyncSession, user_id: UUID, item_filter: WrongItemFilter, now: datetime
) -> Quiz:
    """Start a quiz of the least recently seen items, so that repeated quizzes cover the filter."""
    items = await session.scalars(
        select_wrong_items(user_id, item_filter)
        .join(Question, Question.id == WrongItem.question_id)
        .order_by(Question.last_seen_at, func.random())
        .limit(MAX_QUESTION_COUNT)
    )
    question_ids = [item.question_id for item in items]
    if not question_ids:
        raise NoWrongItemsError
    quiz = Quiz(
        user_id=user_id,
        kind=QuizKind.RETRY,
        title=item_filter.unit or item_filter.subject,
        requested_count=len(question_ids),
        status=QuizStatus.READY,
        started_at=now,
    )
    session.add(quiz)
    await session.flush()
    await assign_questions(session, quiz, question_ids, now)
    return quiz
