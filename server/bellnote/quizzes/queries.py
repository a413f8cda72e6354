"""Reads and presents quizzes."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.quizzes.errors import QuizNotFoundError
from bellnote.quizzes.models import (
    Question,
    QuestionStatus,
    Quiz,
    QuizQuestion,
    QuizStatus,
)
from bellnote.quizzes.schemas import QuizDetail, QuizSummary
from bellnote.quizzes.selection import (
    present_question,
)

UNFINISHED_QUIZ_RETENTION = timedelta(days=7)
MAX_UNFINISHED_QUIZ_COUNT = 10


async def get_quiz(session: AsyncSession, user_id: UUID, quiz_id: UUID) -> Quiz:
    quiz = await session.scalar(select(Quiz).where(Quiz.id == quiz_id, Quiz.user_id == user_id))
    if quiz is None:
        raise QuizNotFoundError
    return quiz


async def list_unfinished_quizzes(
    session: AsyncSession, user_id: UUID, now: datetime
) -> Sequence[Quiz]:
    quizzes = await session.scalars(
        select(Quiz)
        .where(
            Quiz.user_id == user_id,
            Quiz.started_at > now - UNFINISHED_QUIZ_RETENTION,
            Quiz.completed_at.is_(None),
            Quiz.status != QuizStatus.FAILED,
        )
        .order_by(Quiz.started_at.desc())
        .limit(MAX_UNFINISHED_QUIZ_COUNT)
    )
    return quizzes.all()


async def list_active_questions(session: AsyncSession, quiz_id: UUID) -> Sequence[Question]:
    questions = await session.scalars(
        select(Question)
        .join(QuizQuestion, QuizQuestion.question_id == Question.id)
        .where(QuizQuestion.quiz_id == quiz_id, Question.status == QuestionStatus.ACTIVE)
        .order_by(QuizQuestion.position)
    )
    return questions.all()


async def present_quiz(session: AsyncSession, quiz: Quiz) -> QuizDetail:
    # A job that finishes between the two reads must not give a preparing quiz its questions.
    is_ready = quiz.status is QuizStatus.READY
    questions = await list_active_questions(session, quiz.id) if is_ready else []
    return QuizDetail(
        **QuizSummary.model_validate(quiz).model_dump(),
        error=quiz.error,
        requested_count=quiz.requested_count,
        is_completed=quiz.completed_at is not None,
        questions=[present_question(question, quiz.id) for question in questions],
    )
