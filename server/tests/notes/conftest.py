import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.users.models import User
from tests.notes.factories import save_note


@pytest.fixture
async def note(session: AsyncSession, student: User) -> Note:
    return await save_note(session, student)
