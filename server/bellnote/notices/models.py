from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.audiences.models import AudienceEntity
from bellnote.database import Base


class Notice(AudienceEntity):
    __tablename__ = "notices"
    __table_args__ = (Index(None, "school_id", "is_pinned", "posted_at", "id"),)

    title: Mapped[str]
    body: Mapped[str]
    is_pinned: Mapped[bool] = mapped_column(default=False)
    posted_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]


class NoticeRead(Base):
    __tablename__ = "notice_reads"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    notice_id: Mapped[UUID] = mapped_column(
        ForeignKey("notices.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    read_at: Mapped[datetime]
