"""The submission counts of a page of assessments, in two statements.

Students are counted per class and matched to audiences in Python. An SQL condition per assessment
would scan the school's students once for each.
"""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.assessments.models import Assessment, Submission
from bellnote.assessments.schemas import AssessmentFields, StaffAssessment
from bellnote.audiences.schemas import AudienceTarget
from bellnote.audiences.service import build_member_condition, get_placement_start
from bellnote.users.models import User

PLACEMENT_COLUMNS = (User.grade, User.class_name, User.department, User.academic_year)

# The values of PLACEMENT_COLUMNS.
Placement = tuple[object, ...]


class StudentClass(NamedTuple):
    placement: Placement
    placement_start: datetime
    target: AudienceTarget
    student_count: int

    def is_assigned(self, assessment: AssessmentFields) -> bool:
        return assessment.due_at >= self.placement_start and (
            not assessment.audience
            or any(target.includes_target(self.target) for target in assessment.audience)
        )


class SubmissionCounts(NamedTuple):
    """Keyed by assessment ID and one more value. `by_placement` omits deactivated students."""

    by_lateness: Counter[tuple[UUID, bool]]
    by_placement: Counter[tuple[UUID, Placement]]


async def build_staff_assessments(
    session: AsyncSession, assessments: Sequence[Assessment], now: datetime
) -> list[StaffAssessment]:
    """Add the submission counts to `assessments`, which must all belong to one school."""
    if not assessments:
        return []
    is_active_student = build_member_condition(assessments[0].school_id, [], now, now)
    classes = await _list_classes(session, is_active_student, now)
    counts = await _count_submissions(session, assessments, is_active_student)
    return [
        StaffAssessment(
            **dict(assessment),
            submitted_count=counts.by_lateness[assessment.id, False],
            late_count=counts.by_lateness[assessment.id, True],
            missing_count=sum(
                item.student_count - counts.by_placement[assessment.id, item.placement]
                for item in classes
                if item.is_assigned(assessment)
            ),
        )
        for assessment in map(AssessmentFields.model_validate, assessments)
    ]


async def _list_classes(
    session: AsyncSession, is_active_student: ColumnElement[bool], now: datetime
) -> list[StudentClass]:
    rows = await session.execute(
        select(*PLACEMENT_COLUMNS, func.count())
        .where(is_active_student)
        .group_by(*PLACEMENT_COLUMNS)
    )
    return [
        StudentClass(
            (grade, class_name, department, academic_year),
            get_placement_start(academic_year, now),
            # Not validated, so that grade 0, which no audience names, can stand for no grade.
            AudienceTarget.model_construct(
                grade=grade or 0, class_name=class_name, department=department
            ),
            student_count,
        )
        for grade, class_name, department, academic_year, student_count in rows
    ]


async def _count_submissions(
    session: AsyncSession, assessments: Sequence[Assessment], is_active_student: ColumnElement[bool]
) -> SubmissionCounts:
    keys = (Submission.assessment_id, Submission.late, *PLACEMENT_COLUMNS)
    rows = await session.execute(
        select(func.count(), func.count().filter(is_active_student), *keys)
        .join_from(Submission, User, User.id == Submission.user_id)
        .where(Submission.assessment_id.in_([assessment.id for assessment in assessments]))
        .group_by(*keys)
    )
    counts = SubmissionCounts(Counter(), Counter())
    for submission_count, active_student_count, assessment_id, is_late, *placement in rows:
        counts.by_lateness[assessment_id, is_late] += submission_count
        counts.by_placement[assessment_id, tuple(placement)] += active_student_count
    return counts
