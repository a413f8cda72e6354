"""Runs one AI request for questions and stores those that pass every check."""

import random
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.ai.questions import GeneratedQuestion, QuestionWriter
from bellnote.notes.models import Section
from bellnote.quizzes.filtering import (
    has_valid_choices,
    is_supported,
    remove_repeats,
    remove_unconfirmed,
)
from bellnote.quizzes.models import Question, QuestionType
from bellnote.quizzes.planning import Batch, list_earlier_questions
from bellnote.quizzes.text import contains_quote, format_section_text


def build_question(batch: Batch, generated: GeneratedQuestion) -> Question:
    choices = [generated.answer, *generated.distractors]
    random.shuffle(choices)
    return Question(
        user_id=batch.user_id,
        note_id=batch.note_id,
        section_id=batch.section_ids[generated.section_index],
        standard_code=generated.standard_code,
        type=QuestionType(generated.type),
        stem=generated.stem,
        choices=choices if generated.type == "mcq" else None,
        answer=generated.answer,
        explanation=generated.explanation,
        quote=generated.quote,
    )


async def generate_questions(writer: QuestionWriter, batch: Batch) -> list[Question]:
    sections = batch.request.sections
    candidates = [
        build_question(batch, generated)
        for generated in await writer.write_questions(batch.request)
        if is_supported(generated, sections) and has_valid_choices(generated)
    ]
    return await remove_unconfirmed(
        writer, remove_repeats(candidates, batch.earlier_questions), sections
    )


async def store_questions(
    session: AsyncSession, batch: Batch, questions: Sequence[Question]
) -> list[Question]:
    """Store `questions`, checking them again: the note may have changed during the AI calls."""
    sections = await session.scalars(select(Section).where(Section.id.in_(batch.section_ids)))
    texts_by_section_id = {section.id: format_section_text(section) for section in sections}
    supported = [
        question
        for question in questions
        if contains_quote(texts_by_section_id.get(question.section_id, ""), question.quote)
    ]
    new_questions = remove_repeats(supported, await list_earlier_questions(session, batch.note_id))
    session.add_all(new_questions)
    return new_questions
