from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bellnote.audiences.models import AudienceEntity
from bellnote.database import Entity


class Assessment(AudienceEntity):
    __tablename__ = "assessments"
    __table_args__ = (Index(None, "school_id", "due_at"),)

    title: Mapped[str]
    subject: Mapped[str]
    instructions: Mapped[str]
    due_at: Mapped[datetime]


class SubmissionFile(Entity):
    __tablename__ = "submission_files"

    submission_id: Mapped[UUID] = mapped_column(
        ForeignKey("submissions.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    name: Mapped[str]
    media_type: Mapped[str]
    byte_count: Mapped[int]
    file_key: Mapped[str]


class Submission(Entity):
    __tablename__ = "submissions"
    __table_args__ = (UniqueConstraint("assessment_id", "user_id"),)

    assessment_id: Mapped[UUID] = mapped_column(ForeignKey("assessments.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    submitted_at: Mapped[datetime]
    late: Mapped[bool]
    comment: Mapped[str | None]
    commented_at: Mapped[datetime | None]

    files: Mapped[list[SubmissionFile]] = relationship(
        order_by=SubmissionFile.position, cascade="all, delete-orphan", lazy="selectin"
    )
