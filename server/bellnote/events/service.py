"""Publishes live events through PostgreSQL NOTIFY, which delivers them only on commit."""

from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.users.models import AccountType, Role, User

CHANNEL_NAME = "bellnote_events"
CLOSE_EVENT_TYPE = "stream.close"


class Audience(BaseModel, frozen=True):
    """One user (`user_id`), or a school narrowed by the other fields.

    Staff receive the events of every grade and class of their school.
    """

    user_id: UUID | None = None
    school_id: UUID | None = None
    role: Role | None = None
    grade: int | None = None
    class_name: str | None = None
    department: str | None = None
    # Personal accounts that joined the school by search see its calendar but not its notices.
    includes_personal_accounts: bool = False

    def includes_user(self, user: User) -> bool:
        if self.user_id is not None:
            return user.id == self.user_id
        if self.school_id is None or user.school_id != self.school_id:
            return False
        if user.account_type == AccountType.PERSONAL and not self.includes_personal_accounts:
            return False
        if self.role not in (None, user.role):
            return False
        return user.role == Role.STAFF or (
            self.grade in (None, user.grade)
            and self.class_name in (None, user.class_name)
            and self.department in (None, user.department)
        )


class Event(BaseModel):
    type: str
    audience: Audience
    data: dict[str, Any]


async def publish_event(
    session: AsyncSession, event_type: str, audience: Audience, data: dict[str, Any] | None = None
) -> None:
    """Send an event when `session` commits. NOTIFY limits the payload to 8,000 bytes."""
    event = Event(type=event_type, audience=audience, data=data or {})
    await session.execute(select(func.pg_notify(CHANNEL_NAME, event.model_dump_json())))


async def close_event_streams(session: AsyncSession, user_id: UUID) -> None:
    """Make the user's devices reconnect, after a change of tokens, school or class."""
    await publish_event(session, CLOSE_EVENT_TYPE, Audience(user_id=user_id))
