from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from bellnote.audiences.schemas import AudienceMember, AudienceTarget, AudienceTargets, Deadline
from bellnote.clubs.models import ApplicationStatus
from bellnote.schemas import ApiModel


class ClubInput(ApiModel):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=50)]
    description: Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000)] = ""
    capacity: Annotated[int, Field(ge=1, le=999)]
    deadline: Deadline
    audience: AudienceTargets = Field(default_factory=list)


class ClubApplicationInput(ApiModel):
    note: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class ClubDecisionInput(ApiModel):
    status: ApplicationStatus


class ClubApplicationItem(ApiModel):
    id: UUID
    club_id: UUID
    note: str
    status: ApplicationStatus
    created_at: datetime


class ClubApplicant(ApiModel):
    student: AudienceMember
    application: ClubApplicationItem


class ClubFields(ApiModel):
    id: UUID
    name: str
    description: str
    capacity: int
    deadline: datetime
    audience: list[AudienceTarget]


class StudentClub(ClubFields):
    accepted_count: int
    application: ClubApplicationItem | None


class StaffClub(ClubFields):
    accepted_count: int
    pending_count: int
    rejected_count: int
