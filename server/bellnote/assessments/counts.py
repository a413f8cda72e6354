"""The submission counts of a page of assessments, in two statements."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.assessments.models import Assessment, Submission
from bellnote.audiences.service import build_member_condition
from bellnote.clock import get_assignment_year, get_school_date
from bellnote.users.models import User


class SubmissionCounts(NamedTuple):
    submitted_count: int
    late_count: int
    missing_count: int


class AudienceGroup(NamedTuple):
    """Assessments that are assigned to the same students."""

    assessment_ids: list[UUID]
    is_member: ColumnElement[bool]


async def count_submissions(
    session: AsyncSession, assessments: Sequence[Assessment], now: datetime
) -> dict[UUID, SubmissionCounts]:
    """Return the counts by assessment ID. All `assessments` must belong to one school."""
    if not assessments:
        return {}
    groups = _group_by_audience(assessments, now)
    member_counts = await session.execute(
        select(*(func.count().filter(group.is_member) for group in groups)).where(
            User.school_id == assessments[0].school_id
        )
    )
    counts = {
        assessment_id: SubmissionCounts(0, 0, member_count)
        for group, member_count in zip(groups, member_counts.one(), strict=True)
        for assessment_id in group.assessment_ids
    }
    # A submitter who has left the audience counts as submitted, but not as one of its members.
    is_member = case(
        *((Submission.assessment_id.in_(group.assessment_ids), group.is_member) for group in groups)
    )
    rows = await session.execute(
        select(
            Submission.assessment_id,
            func.count().filter(~Submission.late),
            func.count().filter(Submission.late),
            func.count().filter(is_member),
        )
        .join(User, User.id == Submission.user_id)
        .where(Submission.assessment_id.in_(counts), User.school_id == assessments[0].school_id)
        .group_by(Submission.assessment_id)
    )
    for assessment_id, submitted_count, late_count, member_submission_count in rows:
        missing_count = counts[assessment_id].missing_count - member_submission_count
        counts[assessment_id] = SubmissionCounts(submitted_count, late_count, missing_count)
    return counts


def _group_by_audience(assessments: Sequence[Assessment], now: datetime) -> list[AudienceGroup]:
    """The same audience names other students in another assignment year."""
    assessments_by_key: defaultdict[tuple[str, int], list[Assessment]] = defaultdict(list)
    for assessment in assessments:
        year = get_assignment_year(get_school_date(assessment.due_at))
        assessments_by_key[repr(assessment.audience), year].append(assessment)
    return [
        AudienceGroup(
            [assessment.id for assessment in (first, *others)],
            build_member_condition(first.school_id, first.audience, first.due_at, now),
        )
        for first, *others in assessments_by_key.values()
    ]
