from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from bellnote.audiences.schemas import AudienceTarget, AudienceTargets
from bellnote.schemas import ApiModel


class NoticeInput(ApiModel):
    title: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]
    body: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=5000)]
    audience: AudienceTargets
    is_pinned: bool = False


class NoticePinInput(ApiModel):
    is_pinned: bool


class NoticeItem(ApiModel):
    id: UUID
    school_id: UUID
    title: str
    body: str
    audience: list[AudienceTarget]
    is_pinned: bool
    posted_at: datetime
    edited_at: datetime | None
    author_name: str | None = None
    is_read: bool = Field(default=True, description="Always true for staff.")


class NoticeReadership(ApiModel):
    read_count: int
    student_count: int


class UnreadNotices(ApiModel):
    """IDs rather than a count, so that a phone can subtract the reads it has not sent yet."""

    notice_ids: list[UUID]
