"""Accuracy per achievement standard."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.pagination import PageRequest, fetch_page
from bellnote.quizzes import rules
from bellnote.quizzes.models import Question, StandardStat, WrongItem, WrongItemStatus
from bellnote.quizzes.schemas import ProgressSummary, StandardStatItem
from bellnote.schemas import Page
from bellnote.standards.service import get_statements


async def list_standard_stats(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> Page[StandardStatItem]:
    latest_note_id = (
        select(Question.note_id)
        .where(Question.user_id == user_id, Question.standard_code == StandardStat.standard_code)
        .order_by(Question.sequence_number.desc())
        .limit(1)
        .correlate(StandardStat)
        .scalar_subquery()
    )
    subject = select(Note.subject).where(Note.id == latest_note_id).scalar_subquery()
    rows, next_cursor = await fetch_page(
        session,
        select(StandardStat, subject).where(StandardStat.user_id == user_id),
        page_request,
        sort_keys=(StandardStat.sort_rank, StandardStat.standard_code),
        descending=False,
    )
    statements = await get_statements(session, (stat.standard_code for stat, _ in rows))
    items = [
        StandardStatItem(
            standard_code=stat.standard_code,
            statement=statements.get(stat.standard_code, stat.standard_code),
            subject=subject_name,
            correct=stat.correct,
            total=stat.total,
            accuracy=stat.correct / stat.total,
            is_weak=stat.is_weak,
            has_enough_data=rules.has_enough_data(stat.total),
        )
        for stat, subject_name in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def get_progress_summary(session: AsyncSession, user_id: UUID) -> ProgressSummary:
    open_count = select(func.count()).where(
        WrongItem.user_id == user_id, WrongItem.status == WrongItemStatus.OPEN
    )
    weak_count = select(func.count()).where(StandardStat.user_id == user_id, StandardStat.is_weak)
    counts = await session.execute(
        select(open_count.scalar_subquery(), weak_count.scalar_subquery())
    )
    open_wrong_item_count, weak_standard_count = counts.one()
    return ProgressSummary(
        open_wrong_item_count=open_wrong_item_count,
        weak_standard_count=weak_standard_count,
        weak_accuracy_threshold=rules.WEAK_ACCURACY_THRESHOLD,
        min_attempt_count=rules.MIN_ATTEMPT_COUNT,
    )
