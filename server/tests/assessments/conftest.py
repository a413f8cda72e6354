import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.assessments.models import Assessment
from bellnote.users.models import User
from tests.assessments.factories import create_assessment


@pytest.fixture
async def assessment(session: AsyncSession, staff: User) -> Assessment:
    """Due in two days, for grade 2, class 3."""
    return await create_assessment(session, staff)
