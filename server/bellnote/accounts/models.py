from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Entity


class AccountAction(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    PASSWORD_RESET = "password_reset"
    DEACTIVATED = "deactivated"
    REACTIVATED = "reactivated"


class AccountLogEntry(Entity):
    """An action of staff on a school account."""

    __tablename__ = "account_log_entries"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # NULL for the operator CLI, and after the staff account is deleted.
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    action: Mapped[AccountAction]
