from dataclasses import replace

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.ai.client import AiClient
from bellnote.notes.models import Note
from bellnote.quizzes.models import Question
from bellnote.users.models import User
from dev.fake_ai import create_fake_ai_client
from tests.quizzes.factories import create_questions, create_study_note
from tests.quizzes.question_writer import ControlledQuestionWriter


@pytest.fixture
def writer() -> ControlledQuestionWriter:
    return ControlledQuestionWriter()


@pytest.fixture
def ai_client(writer: ControlledQuestionWriter) -> AiClient:
    return replace(create_fake_ai_client(), questions=writer)


@pytest.fixture
async def note(session: AsyncSession, student: User) -> Note:
    return await create_study_note(session, student)


@pytest.fixture
async def questions(session: AsyncSession, note: Note) -> list[Question]:
    return await create_questions(session, note, 5)
