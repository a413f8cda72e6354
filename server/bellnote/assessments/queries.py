"""Reads of assessments and submissions, each limited to what the caller may see."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.accounts.queries import ROSTER_SORT_KEYS
from bellnote.assessments.counts import build_staff_assessments
from bellnote.assessments.models import Assessment, Submission, SubmissionFile
from bellnote.assessments.schemas import (
    AssessmentFields,
    AssessmentStudent,
    DeadlineFilter,
    StaffAssessment,
    StudentAssessment,
    SubmissionStatus,
)
from bellnote.audiences.service import (
    build_audience_condition,
    build_member_condition,
    get_placement_start,
)
from bellnote.lookups import fetch_one_or_404
from bellnote.pagination import PageRequest, fetch_page
from bellnote.schemas import Page
from bellnote.users.models import Role, User

STATUS_CONDITIONS: dict[SubmissionStatus, ColumnElement[bool]] = {
    SubmissionStatus.SUBMITTED: Submission.late.is_(False),
    SubmissionStatus.LATE: Submission.late.is_(True),
    SubmissionStatus.MISSING: Submission.id.is_(None),
}


async def list_student_assessments(
    session: AsyncSession,
    student: User,
    deadline: DeadlineFilter,
    now: datetime,
    page_request: PageRequest,
) -> Page[StudentAssessment]:
    statement = _select_student_assessments(student, now)
    rows, next_cursor = await _fetch_by_deadline(session, statement, deadline, now, page_request)
    return Page(items=[_build_student_assessment(*row) for row in rows], next_cursor=next_cursor)


async def get_student_assessment(
    session: AsyncSession, student: User, assessment_id: UUID, now: datetime
) -> StudentAssessment:
    statement = _select_student_assessments(student, now).where(Assessment.id == assessment_id)
    return _build_student_assessment(*await fetch_one_or_404(session, statement))


async def list_staff_assessments(
    session: AsyncSession,
    staff: User,
    deadline: DeadlineFilter,
    now: datetime,
    page_request: PageRequest,
    *,
    is_own_only: bool,
) -> Page[StaffAssessment]:
    statement = select(Assessment).where(Assessment.school_id == staff.school_id)
    if is_own_only:
        statement = statement.where(Assessment.author_id == staff.id)
    rows, next_cursor = await _fetch_by_deadline(session, statement, deadline, now, page_request)
    return Page(items=await build_staff_assessments(session, rows, now), next_cursor=next_cursor)


async def list_assessment_students(
    session: AsyncSession,
    assessment: Assessment,
    status: SubmissionStatus | None,
    now: datetime,
    page_request: PageRequest,
) -> Page[AssessmentStudent]:
    statement = _select_roster(assessment, now)
    if status is not None:
        statement = statement.where(STATUS_CONDITIONS[status])
    rows, next_cursor = await fetch_page(
        session, statement, page_request, sort_keys=ROSTER_SORT_KEYS, descending=False
    )
    items = [AssessmentStudent(student=user, submission=submission) for user, submission in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_school_submission(
    session: AsyncSession, staff: User, submission_id: UUID
) -> tuple[Submission, Assessment, User]:
    submission, assessment, student = await fetch_one_or_404(
        session,
        select(Submission, Assessment, User)
        .join(Assessment, Assessment.id == Submission.assessment_id)
        .join(User, User.id == Submission.user_id)
        .where(Submission.id == submission_id, Assessment.school_id == staff.school_id),
    )
    return submission, assessment, student


async def get_submission_file(session: AsyncSession, user: User, file_id: UUID) -> SubmissionFile:
    statement = (
        select(SubmissionFile)
        .join(Submission, Submission.id == SubmissionFile.submission_id)
        .join(Assessment, Assessment.id == Submission.assessment_id)
        .where(SubmissionFile.id == file_id, Assessment.school_id == user.school_id)
    )
    if user.role != Role.STAFF:
        statement = statement.where(Submission.user_id == user.id)
    (file,) = await fetch_one_or_404(session, statement)
    return file


async def _fetch_by_deadline(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    deadline: DeadlineFilter,
    now: datetime,
    page_request: PageRequest,
) -> tuple[list[Any], str | None]:
    """Either filter lists the deadline nearest to `now` first."""
    is_past = deadline == DeadlineFilter.PAST
    return await fetch_page(
        session,
        statement.where(Assessment.due_at < now if is_past else Assessment.due_at >= now),
        page_request,
        sort_keys=(Assessment.due_at, Assessment.id),
        descending=is_past,
    )


def _select_roster(assessment: Assessment, now: datetime) -> Select[User, Submission]:
    """The audience, plus anyone who submitted and has since left it."""
    is_member = build_member_condition(
        assessment.school_id, assessment.audience, assessment.due_at, now
    )
    is_submitter = Submission.id.is_not(None)
    return (
        select(User, Submission)
        .select_from(User)
        .outerjoin(
            Submission,
            (Submission.user_id == User.id) & (Submission.assessment_id == assessment.id),
        )
        .where(User.school_id == assessment.school_id, is_member | is_submitter)
    )


def _select_student_assessments(
    student: User, now: datetime
) -> Select[Assessment, str, Submission]:
    is_assigned = build_audience_condition(Assessment.audience, student) & (
        Assessment.due_at >= get_placement_start(student.academic_year, now)
    )
    return (
        select(Assessment, User.display_name, Submission)
        .select_from(Assessment)
        .outerjoin(User, User.id == Assessment.author_id)
        .outerjoin(
            Submission,
            (Submission.assessment_id == Assessment.id) & (Submission.user_id == student.id),
        )
        .where(Assessment.school_id == student.school_id, is_assigned | Submission.id.is_not(None))
    )


def _build_student_assessment(
    assessment: Assessment, author_name: str | None, submission: Submission | None
) -> StudentAssessment:
    return StudentAssessment(
        **dict(AssessmentFields.model_validate(assessment)),
        author_name=author_name,
        submission=submission,
    )
