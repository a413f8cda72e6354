from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.audiences.models import AudienceEntity
from bellnote.database import Entity


class ApplicationStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"


class Club(AudienceEntity):
    __tablename__ = "clubs"
    __table_args__ = (
        CheckConstraint("capacity > 0", name="positive_capacity"),
        Index(None, "school_id", "deadline"),
    )

    name: Mapped[str]
    description: Mapped[str]
    capacity: Mapped[int]
    deadline: Mapped[datetime]


class ClubApplication(Entity):
    __tablename__ = "club_applications"
    __table_args__ = (UniqueConstraint("club_id", "user_id"), Index(None, "club_id", "status"))

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    note: Mapped[str]
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.PENDING)
