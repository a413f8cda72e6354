from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Entity


class FocusState(StrEnum):
    RUNNING = "running"
    COMPLETED = "completed"
    ABANDONED = "abandoned"


class FocusSession(Entity):
    __tablename__ = "focus_sessions"
    __table_args__ = (Index(None, "user_id", "start", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    start: Mapped[datetime]
    planned_min: Mapped[int]
    ended_at: Mapped[datetime | None]

    @property
    def state(self) -> FocusState:
        if self.ended_at is None:
            return FocusState.RUNNING
        is_complete = self.ended_at - self.start >= timedelta(minutes=self.planned_min)
        return FocusState.COMPLETED if is_complete else FocusState.ABANDONED
