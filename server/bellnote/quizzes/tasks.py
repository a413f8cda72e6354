"""Background jobs: preparing a quiz and judging a pending attempt."""

import asyncio
import logging
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.ai.errors import AiError
from bellnote.jobs.concurrency import run_to_completion
from bellnote.jobs.service import JobContext, JobDefinition, end_job
from bellnote.quizzes.attempts import decide_attempt
from bellnote.quizzes.generation import generate_questions, store_questions
from bellnote.quizzes.grading import AnsweredQuestion, grade_answers
from bellnote.quizzes.models import Attempt, Question, Quiz, QuizError, QuizStatus
from bellnote.quizzes.planning import Batch, plan_batches
from bellnote.quizzes.selection import finish_preparation, select_question_ids

logger = logging.getLogger(__name__)

MAX_ROUND_COUNT = 3
MAX_CONCURRENT_BATCH_COUNT = 4
# With the retry delay capped at one hour, this keeps trying for about a week.
MAX_JUDGING_ATTEMPT_COUNT = 175


async def prepare_quiz(context: JobContext[Quiz]) -> None:
    shortfall_reason = QuizError.NOTE_TOO_SHORT
    try:
        await generate_missing_questions(context)
    except AiError as error:
        if not await can_start_with_stored_questions(context):
            raise
        logger.warning("Quiz %s uses stored questions only: %s", context.row_id, error)
        shortfall_reason = QuizError.AI_UNAVAILABLE

    async with context.begin_transaction() as (session, quiz):
        await finish_preparation(session, quiz, context.adapters.clock.now(), shortfall_reason)
        end_job(quiz)


async def can_start_with_stored_questions(context: JobContext[Quiz]) -> bool:
    async with context.begin_transaction() as (session, quiz):
        return quiz.started_at is not None and bool(await select_question_ids(session, quiz))


async def generate_missing_questions(context: JobContext[Quiz]) -> None:
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_BATCH_COUNT)
    exhausted_section_ids: set[UUID] = set()

    async def run_batch(batch: Batch) -> None:
        async with semaphore:
            questions = await generate_questions(context.adapters.ai_client.questions, batch)
        async with context.begin_transaction() as (session, _quiz):
            stored = await store_questions(session, batch, questions)
        productive_section_ids = {question.section_id for question in stored}
        exhausted_section_ids.update(batch.asked_section_ids - productive_section_ids)

    for _ in range(MAX_ROUND_COUNT):
        async with context.begin_transaction() as (session, quiz):
            batches = await plan_batches(session, quiz, exhausted_section_ids)
        if not batches:
            return
        await run_to_completion(map(run_batch, batches))


async def mark_quiz_failed(_session: AsyncSession, quiz: Quiz) -> None:
    quiz.status = QuizStatus.FAILED
    quiz.error = QuizError.AI_UNAVAILABLE


async def judge_attempt(context: JobContext[Attempt]) -> None:
    async with context.begin_transaction() as (session, attempt):
        question = await session.get_one(Question, attempt.question_id)
    [result] = await grade_answers(
        context.adapters.ai_client.questions, [AnsweredQuestion(question, attempt.response)]
    )
    async with context.begin_transaction() as (session, attempt):
        await decide_attempt(session, attempt.user_id, attempt.id, result)


async def log_undecided_attempt(_session: AsyncSession, attempt: Attempt) -> None:
    logger.error("Attempt %s stays pending until the student decides it", attempt.id)


JOBS: list[JobDefinition[Any]] = [
    JobDefinition(Quiz, prepare_quiz, mark_quiz_failed, retry_delay=timedelta(seconds=3)),
    JobDefinition(
        Attempt, judge_attempt, log_undecided_attempt, max_attempt_count=MAX_JUDGING_ATTEMPT_COUNT
    ),
]
