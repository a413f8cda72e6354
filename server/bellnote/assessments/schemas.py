from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from bellnote.audiences.schemas import AudienceMember, AudienceTarget, AudienceTargets, Deadline
from bellnote.schemas import ApiModel


class DeadlineFilter(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class SubmissionStatus(StrEnum):
    SUBMITTED = "submitted"
    LATE = "late"
    MISSING = "missing"


class AssessmentInput(ApiModel):
    title: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]
    subject: Annotated[str, StringConstraints(strip_whitespace=True, max_length=40)] = ""
    instructions: Annotated[str, StringConstraints(strip_whitespace=True, max_length=5000)] = ""
    due_at: Deadline
    audience: AudienceTargets


class SubmissionCommentInput(ApiModel):
    comment: Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000)] = Field(
        default="", description="An empty string removes the comment."
    )


class SubmissionFileItem(ApiModel):
    id: UUID
    name: str
    media_type: str
    byte_count: int


class SubmissionItem(ApiModel):
    id: UUID
    assessment_id: UUID
    submitted_at: datetime
    late: bool
    comment: str | None
    commented_at: datetime | None
    files: list[SubmissionFileItem]


class AssessmentFields(ApiModel):
    id: UUID
    title: str
    subject: str
    instructions: str
    due_at: datetime
    audience: list[AudienceTarget]


class StudentAssessment(AssessmentFields):
    author_name: str | None
    submission: SubmissionItem | None


class StaffAssessment(AssessmentFields):
    submitted_count: int = Field(description="On time; excludes `lateCount`.")
    late_count: int
    missing_count: int


class AssessmentStudent(ApiModel):
    student: AudienceMember
    submission: SubmissionItem | None
