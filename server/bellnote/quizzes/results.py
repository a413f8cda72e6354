"""Presents attempts with their keys and their per-standard breakdown."""

from collections import Counter
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note, Section
from bellnote.quizzes.models import (
    Attempt,
    AttemptResult,
    Question,
    QuestionStatus,
    Quiz,
    QuizQuestion,
    StandardStat,
    WrongItem,
)
from bellnote.quizzes.schemas import (
    AttemptItem,
    ExplainedQuestion,
    QuestionSource,
    Results,
    StandardBreakdown,
)
from bellnote.standards.service import get_statements


async def explain_questions(
    session: AsyncSession, question_ids: Collection[UUID]
) -> dict[UUID, ExplainedQuestion]:
    """Return the questions with their keys, leaving out deleted and reported ones."""
    rows = await session.execute(
        select(Question, Note.title, Note.subject, Section.heading, Section.source_pages)
        .join(Note, Note.id == Question.note_id)
        .join(Section, Section.id == Question.section_id)
        .where(Question.id.in_(question_ids), Question.status != QuestionStatus.VOIDED)
    )
    return {
        question.id: ExplainedQuestion(
            question_id=question.id,
            type=question.type,
            stem=question.stem,
            choices=question.choices,
            standard_code=question.standard_code,
            answer=question.answer,
            explanation=question.explanation,
            source=QuestionSource(
                note_id=question.note_id,
                note_title=note_title,
                subject=subject,
                section_id=question.section_id,
                section_heading=section_heading,
                source_pages=source_pages,
            ),
        )
        for question, note_title, subject, section_heading, source_pages in rows
    }


async def present_attempts(session: AsyncSession, attempts: Sequence[Attempt]) -> list[AttemptItem]:
    question_ids = [attempt.question_id for attempt in attempts]
    questions = await explain_questions(session, question_ids)
    wrong_items = await session.scalars(
        select(WrongItem).where(WrongItem.question_id.in_(question_ids))
    )
    notebook_statuses = {item.question_id: item.status for item in wrong_items}
    return [
        AttemptItem(
            **questions[attempt.question_id].model_dump(),
            id=attempt.id,
            response=attempt.response,
            result=attempt.result,
            notebook_status=notebook_statuses.get(attempt.question_id),
        )
        for attempt in attempts
        if attempt.question_id in questions
    ]


async def build_results(
    session: AsyncSession, user_id: UUID, attempts: Sequence[Attempt]
) -> Results:
    items = await present_attempts(session, attempts)
    decided = [item for item in items if item.result is not AttemptResult.PENDING]
    total_counts = Counter(item.standard_code for item in decided)
    correct_counts = Counter(
        item.standard_code for item in decided if item.result is AttemptResult.CORRECT
    )
    statements = await get_statements(session, total_counts)
    weak_codes = set(
        await session.scalars(
            select(StandardStat.standard_code).where(
                StandardStat.user_id == user_id,
                StandardStat.standard_code.in_(total_counts),
                StandardStat.is_weak,
            )
        )
    )
    standards = [
        StandardBreakdown(
            standard_code=code,
            statement=statements.get(code, code),
            correct=correct_counts[code],
            total=total_count,
            is_weak=code in weak_codes,
        )
        for code, total_count in total_counts.items()
    ]
    standards.sort(key=lambda standard: -standard.correct / standard.total)
    return Results(items=items, standards=standards)


async def get_quiz_results(session: AsyncSession, quiz: Quiz) -> Results:
    attempts = await session.scalars(
        select(Attempt)
        .join(QuizQuestion, QuizQuestion.question_id == Attempt.question_id)
        .where(Attempt.quiz_id == quiz.id, QuizQuestion.quiz_id == quiz.id)
        .order_by(QuizQuestion.position)
    )
    return await build_results(session, quiz.user_id, attempts.all())
