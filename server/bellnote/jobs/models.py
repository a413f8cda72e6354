from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Entity


class JobEntity(Entity):
    """A row that records background work. The job's name is the row's table name."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # When the sweep takes over: the end of the lease, retry delay or delivery timeout.
    # NULL means that no work is outstanding.
    job_due_at: Mapped[datetime | None] = mapped_column(index=True, sort_order=1)
    job_lease_id: Mapped[UUID | None] = mapped_column(sort_order=1)
    job_attempt_count: Mapped[int] = mapped_column(default=0, server_default="0", sort_order=1)
