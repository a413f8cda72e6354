"""Records attempts, decides pending ones and voids reported questions."""

import asyncio
import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.ai.errors import AiError
from bellnote.ai.questions import QuestionWriter
from bellnote.jobs.service import end_job, schedule_job
from bellnote.quizzes.errors import QuestionNotFoundError
from bellnote.quizzes.grading import AnsweredQuestion, grade_answers, grade_by_comparison
from bellnote.quizzes.models import (
    Attempt,
    AttemptResult,
    Question,
    QuestionStatus,
    Quiz,
    QuizKind,
    QuizQuestion,
    ReportReason,
    WrongItem,
)
from bellnote.quizzes.progress import rebuild_progress
from bellnote.quizzes.queries import get_quiz, list_active_questions
from bellnote.quizzes.schemas import AttemptsInput
from bellnote.users.locking import lock_student

logger = logging.getLogger(__name__)

# Below the app's 15 s request timeout. A slower verdict arrives through the background job.
REQUEST_JUDGE_TIMEOUT_SECONDS = 10


async def submit_answers(
    session: AsyncSession, adapters: Adapters, user_id: UUID, submission: AttemptsInput
) -> list[Attempt]:
    """Grade and record `submission`, and return its attempts in the order of its answers.

    A question that was already answered in the same quiz or review keeps its first attempt.
    """
    if submission.quiz_id:
        await get_quiz(session, user_id, submission.quiz_id)
    stored_attempts = await find_stored_attempts(session, user_id, submission)
    answers = await load_answers(session, user_id, submission)
    new_answers = [answer for answer in answers if answer.question.id not in stored_attempts]
    # Returns the connection to the pool for the duration of the AI call.
    await session.commit()
    results = await grade_or_defer(adapters.ai_client.questions, new_answers)
    results_by_question_id = {
        answer.question.id: result for answer, result in zip(new_answers, results, strict=True)
    }
    return await record_attempts(session, adapters, user_id, submission, results_by_question_id)


async def grade_or_defer(
    judge: QuestionWriter, answers: Sequence[AnsweredQuestion]
) -> list[AttemptResult]:
    try:
        async with asyncio.timeout(REQUEST_JUDGE_TIMEOUT_SECONDS):
            return await grade_answers(judge, answers)
    except (AiError, TimeoutError) as error:
        logger.warning("Short answers are left pending: %r", error)
        return [grade_by_comparison(answer) for answer in answers]


async def load_answers(
    session: AsyncSession, user_id: UUID, submission: AttemptsInput
) -> list[AnsweredQuestion]:
    """Pair the responses with their questions, leaving out questions that are not active."""
    statement = select(Question).where(
        Question.user_id == user_id,
        Question.id.in_(answer.question_id for answer in submission.answers),
    )
    if submission.quiz_id:
        statement = statement.join(QuizQuestion).where(QuizQuestion.quiz_id == submission.quiz_id)
    questions = await session.scalars(statement.execution_options(populate_existing=True))
    questions_by_id = {question.id: question for question in questions}
    if not questions_by_id:
        raise QuestionNotFoundError
    return [
        AnsweredQuestion(question, answer.response)
        for answer in submission.answers
        if (question := questions_by_id.get(answer.question_id))
        and question.status is QuestionStatus.ACTIVE
    ]


async def find_stored_attempts(
    session: AsyncSession, user_id: UUID, submission: AttemptsInput
) -> dict[UUID, Attempt]:
    if submission.quiz_id:
        is_same_set = Attempt.quiz_id == submission.quiz_id
    elif submission.review_date:
        is_same_set = Attempt.review_date == submission.review_date
    else:
        return {}
    attempts = await session.scalars(select(Attempt).where(Attempt.user_id == user_id, is_same_set))
    return {attempt.question_id: attempt for attempt in attempts}


async def find_notebook_retry_ids(
    session: AsyncSession, submission: AttemptsInput, quiz: Quiz | None
) -> set[UUID]:
    question_ids = {answer.question_id for answer in submission.answers}
    if quiz is not None:
        return question_ids if quiz.kind is QuizKind.RETRY else set()
    if submission.review_date:
        return set()
    notebook_ids = await session.scalars(
        select(WrongItem.question_id).where(WrongItem.question_id.in_(question_ids))
    )
    return set(notebook_ids)


async def record_attempts(
    session: AsyncSession,
    adapters: Adapters,
    user_id: UUID,
    submission: AttemptsInput,
    results_by_question_id: dict[UUID, AttemptResult],
) -> list[Attempt]:
    await lock_student(session, user_id)
    # Read again under the lock: a parallel request may have answered or reported a question.
    quiz = await get_quiz(session, user_id, submission.quiz_id) if submission.quiz_id else None
    answers = await load_answers(session, user_id, submission)
    attempts = await find_stored_attempts(session, user_id, submission)
    retry_ids = await find_notebook_retry_ids(session, submission, quiz)
    now = adapters.clock.now()

    new_answers = [answer for answer in answers if answer.question.id not in attempts]
    for answer in new_answers:
        question = answer.question
        question.last_seen_at = now
        attempts[question.id] = attempt = Attempt(
            created_at=now,
            user_id=user_id,
            question_id=question.id,
            quiz_id=submission.quiz_id,
            review_date=submission.review_date,
            is_notebook_retry=question.id in retry_ids,
            response=answer.response,
            result=results_by_question_id[question.id],
        )
        session.add(attempt)
        if attempt.result is AttemptResult.PENDING:
            schedule_job(session, adapters, attempt)
    await rebuild_progress(session, user_id, [answer.question for answer in new_answers])

    if quiz is not None and quiz.completed_at is None:
        questions = await list_active_questions(session, quiz.id)
        if all(question.id in attempts for question in questions):
            quiz.completed_at = now
    return [attempts[answer.question.id] for answer in answers]


async def decide_attempt(
    session: AsyncSession, user_id: UUID, attempt_id: UUID, result: AttemptResult
) -> Attempt | None:
    """Give a pending attempt its result; the first decision is final. None if it is not found."""
    attempt = await session.scalar(
        select(Attempt).where(Attempt.id == attempt_id, Attempt.user_id == user_id)
    )
    if attempt is not None and attempt.result is AttemptResult.PENDING:
        attempt.result = result
        end_job(attempt)
        question = await session.get_one(Question, attempt.question_id)
        await rebuild_progress(session, user_id, [question])
    return attempt


async def void_question(
    session: AsyncSession, user_id: UUID, question_id: UUID, reason: ReportReason
) -> None:
    question = await session.scalar(
        select(Question).where(Question.id == question_id, Question.user_id == user_id)
    )
    if question is None:
        raise QuestionNotFoundError
    question.status = QuestionStatus.VOIDED
    question.report_reason = reason
    await rebuild_progress(session, user_id, [question])
