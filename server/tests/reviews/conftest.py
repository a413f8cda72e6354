import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.users.models import User
from tests.fakes import FakeClock
from tests.quizzes.factories import create_study_note
from tests.reviews.factories import get_evening


@pytest.fixture
def clock() -> FakeClock:
    return FakeClock(get_evening(0))


@pytest.fixture
async def biology(session: AsyncSession, student: User) -> Note:
    return await create_study_note(session, student)


@pytest.fixture
async def history(session: AsyncSession, student: User) -> Note:
    return await create_study_note(session, student, subject="History", unit="Rome")
