"""Fixed-window counters in PostgreSQL, shared by all API processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Base
from bellnote.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    error_class: type[RateLimitedError] = RateLimitedError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


async def consume_rate_limit(
    session: AsyncSession, limit: RateLimit, subject: UUID | str, now: datetime, amount: int = 1
) -> None:
    """Add `amount` to the counter of `subject`, a user ID or any other text, or raise 429.

    The increment is part of the caller's transaction. Commit it to count a request that fails.
    """
    is_expired = RateLimitCounter.expires_at <= now
    window_end = now + limit.window
    result = await session.execute(
        insert(RateLimitCounter)
        .values(
            key=_build_key(limit, subject),
            user_id=subject if isinstance(subject, UUID) else None,
            count=amount,
            expires_at=window_end,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "count": case((is_expired, amount), else_=RateLimitCounter.count + amount),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.count, RateLimitCounter.expires_at)
    )
    count, expires_at = result.one()
    if count > limit.max_count:
        raise limit.error_class(math.ceil((expires_at - now).total_seconds()))


async def refund_rate_limit(session: AsyncSession, limit: RateLimit, subject: UUID | str) -> None:
    """Undo one committed `consume_rate_limit` for an action that did not take place."""
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == _build_key(limit, subject), RateLimitCounter.count > 0)
        .values(count=RateLimitCounter.count - 1)
    )


async def reset_rate_limit(session: AsyncSession, limit: RateLimit, subject: UUID | str) -> None:
    key = _build_key(limit, subject)
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


async def delete_expired_counters(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))


def _build_key(limit: RateLimit, subject: UUID | str) -> str:
    return f"{limit.name}:{hashlib.sha256(str(subject).encode()).hexdigest()}"
