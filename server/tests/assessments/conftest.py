from datetime import timedelta

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.assessments.models import Assessment
from bellnote.schools.models import School
from bellnote.users.models import User
from tests.assessments.factories import (
    PDF_CONTENT,
    create_assessment,
    submit_files,
)
from tests.factories import create_personal_student, create_school_student
from tests.fakes import FakeClock
from tests.fixture_types import SignIn


@pytest.fixture
async def assessment(session: AsyncSession, staff: User) -> Assessment:
    """Due in two days, for grade 2, class 3."""
    return await create_assessment(session, staff)


@pytest.fixture
async def mixed_class(
    session: AsyncSession, school: School, sign_in: SignIn, assessment: Assessment, clock: FakeClock
) -> None:
    """One student in each status, and three accounts that are not on the roster."""
    submitter, late_submitter, _ = [
        await create_school_student(session, school, display_name=name, student_number=number)
        for name, number in [("김민준", 10), ("노지우", 2), ("배수아", 3)]
    ]
    await create_school_student(session, school, class_name="4")
    await create_school_student(session, school, is_active=False)
    await create_personal_student(session, school_id=school.id, grade=2, class_name="3")
    await submit_files(await sign_in(submitter), assessment, ("보고서.pdf", PDF_CONTENT))
    clock.set(assessment.due_at + timedelta(hours=1))
    await submit_files(await sign_in(late_submitter), assessment, ("늦은 글.pdf", b"%PDF-late"))
