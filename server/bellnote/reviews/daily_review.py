"""Chooses the questions of a day's review."""

from collections.abc import Collection, Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.quizzes.models import Attempt, Question, QuestionStatus, StandardStat
from bellnote.quizzes.selection import present_question
from bellnote.reviews.exams import IS_NOTE_IN_SCOPE
from bellnote.reviews.models import Exam, ExamSubject, ReviewCard
from bellnote.reviews.priority import DAILY_LIMIT, ExamCandidate, order_exam_candidates
from bellnote.reviews.schemas import DailyReview, ReviewQuestion, ReviewReason
from bellnote.standards.service import normalize_name

EXAM_RUN_UP_DAY_COUNT = 30


async def list_review_attempts(
    session: AsyncSession, user_id: UUID, day: date
) -> Sequence[Attempt]:
    attempts = await session.scalars(
        select(Attempt)
        .where(Attempt.user_id == user_id, Attempt.review_date == day)
        .order_by(Attempt.sequence_number)
    )
    return attempts.all()


async def list_exam_question_ids(session: AsyncSession, user_id: UUID, day: date) -> list[UUID]:
    """Return the in-scope questions that are due or not yet reviewed, answered before or not."""
    is_covered = func.coalesce(
        ReviewCard.last_review_date >= ExamSubject.date - EXAM_RUN_UP_DAY_COUNT, False
    )
    rows = await session.execute(
        select(Question.id, Exam.start_date, ExamSubject.date, is_covered)
        .select_from(Exam)
        .join(ExamSubject)
        .join(Note, IS_NOTE_IN_SCOPE)
        .join(Question, Question.note_id == Note.id)
        .outerjoin(ReviewCard, ReviewCard.question_id == Question.id)
        .where(
            Exam.user_id == user_id,
            ExamSubject.date > day,
            ExamSubject.date <= day + timedelta(days=EXAM_RUN_UP_DAY_COUNT),
            Question.status == QuestionStatus.ACTIVE,
            or_(ReviewCard.last_answer_date.is_(None), ReviewCard.last_answer_date < day),
            or_(~is_covered, ReviewCard.due_date <= day),
        )
        .order_by(ReviewCard.due_date.nulls_last(), Question.id)
    )
    return order_exam_candidates([ExamCandidate(*row) for row in rows], day)


async def list_due_question_ids(
    session: AsyncSession, user_id: UUID, day: date, condition: ColumnElement[bool], limit: int
) -> Sequence[UUID]:
    question_ids = await session.scalars(
        select(ReviewCard.question_id)
        .where(ReviewCard.user_id == user_id, ReviewCard.due_date <= day, condition)
        .order_by(ReviewCard.due_date, ReviewCard.question_id)
        .limit(limit)
    )
    return question_ids.all()


async def find_note_subjects(
    session: AsyncSession, user_id: UUID, lesson_subjects: Collection[str]
) -> list[str]:
    """Return the library's spellings of `lesson_subjects`, such as "영어I" for "영어 Ⅰ"."""
    lesson_keys = {normalize_name(subject) for subject in lesson_subjects}
    subjects = await session.scalars(select(Note.subject).where(Note.user_id == user_id).distinct())
    return [subject for subject in subjects if normalize_name(subject) in lesson_keys]


async def choose_questions(
    session: AsyncSession,
    user_id: UUID,
    day: date,
    tomorrow_subjects: Collection[str],
    answered_ids: Collection[UUID],
) -> dict[UUID, ReviewReason]:
    limit = DAILY_LIMIT - len(answered_ids)
    if limit <= 0:
        return {}
    exam_ids = await list_exam_question_ids(session, user_id, day)
    open_exam_ids = [question_id for question_id in exam_ids if question_id not in answered_ids]
    reasons = dict.fromkeys(open_exam_ids[:limit], ReviewReason.EXAM)

    note_subjects = await find_note_subjects(session, user_id, tomorrow_subjects)
    conditions_by_reason = {
        ReviewReason.TOMORROW: ReviewCard.note_id.in_(
            select(Note.id).where(Note.user_id == user_id, Note.subject.in_(note_subjects))
        ),
        ReviewReason.WEAK: ReviewCard.standard_code.in_(
            select(StandardStat.standard_code).where(
                StandardStat.user_id == user_id, StandardStat.is_weak
            )
        ),
        ReviewReason.DUE: true(),
    }
    for reason, condition in conditions_by_reason.items():
        if len(reasons) == limit:
            break
        is_new = ReviewCard.question_id.not_in([*answered_ids, *reasons])
        due_ids = await list_due_question_ids(
            session, user_id, day, condition & is_new, limit - len(reasons)
        )
        reasons |= dict.fromkeys(due_ids, reason)
    return reasons


async def find_next_due_date(session: AsyncSession, user_id: UUID, day: date) -> date | None:
    tomorrow = day + timedelta(days=1)
    due_date = await session.scalar(
        select(func.min(ReviewCard.due_date)).where(ReviewCard.user_id == user_id)
    )
    if due_date is not None and due_date <= tomorrow:
        return tomorrow
    return tomorrow if await list_exam_question_ids(session, user_id, tomorrow) else due_date


async def get_daily_review(
    session: AsyncSession, user_id: UUID, day: date, tomorrow_subjects: Collection[str]
) -> DailyReview:
    answered_ids = {
        attempt.question_id for attempt in await list_review_attempts(session, user_id, day)
    }
    reasons = await choose_questions(session, user_id, day, tomorrow_subjects, answered_ids)
    rows = await session.execute(
        select(Question, Note.subject)
        .join(Note, Note.id == Question.note_id)
        .where(Question.id.in_(reasons))
    )
    items_by_id = {
        question.id: ReviewQuestion(
            **present_question(question, day).model_dump(),
            subject=subject,
            reason=reasons[question.id],
        )
        for question, subject in rows
    }
    return DailyReview(
        date=day,
        items=[items_by_id[question_id] for question_id in reasons if question_id in items_by_id],
        answered_count=len(answered_ids),
        next_due_date=await find_next_due_date(session, user_id, day),
    )
