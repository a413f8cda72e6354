"""Keeps questions and statistics consistent when a note is corrected or deleted."""

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note, Section
from bellnote.quizzes.models import Question, QuestionStatus
from bellnote.quizzes.progress import rebuild_progress, rebuild_standard_stats
from bellnote.quizzes.text import contains_quote, format_section_text


async def retire_unsupported_questions(session: AsyncSession, section: Section) -> None:
    """Retire the questions whose quote is no longer in the corrected `section`."""
    note = await session.get_one(Note, section.note_id)
    questions = await session.scalars(
        select(Question).where(
            Question.section_id == section.id, Question.status == QuestionStatus.ACTIVE
        )
    )
    section_text = format_section_text(section)
    unsupported = [
        question for question in questions if not contains_quote(section_text, question.quote)
    ]
    for question in unsupported:
        question.status = QuestionStatus.RETIRED
    await rebuild_progress(session, note.user_id, unsupported)


async def delete_note_questions(session: AsyncSession, note: Note) -> None:
    """Delete the questions of `note` with their attempts. Call it before deleting `note`."""
    standard_codes = await session.scalars(
        delete(Question).where(Question.note_id == note.id).returning(Question.standard_code)
    )
    await rebuild_standard_stats(session, note.user_id, set(standard_codes))
