from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Base, Entity


class AuthSession(Entity):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class EmailCode(Base):
    """The latest sign-in code of an address. Both the address and the code are HMAC digests."""

    __tablename__ = "email_codes"

    email_digest: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
