from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.audiences.schemas import StoredAudience
from bellnote.database import Entity


class AudienceEntity(Entity):
    """A school's record that is addressed to an audience. It outlives its author's account."""

    __abstract__ = True

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    audience: Mapped[StoredAudience] = mapped_column(JSONB)
