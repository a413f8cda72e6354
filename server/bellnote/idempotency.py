"""Replay of writes that repeat an `Idempotency-Key` header.

Every authenticated write takes part without code in its route: authentication calls
`begin_idempotent_write`, and TransactionMiddleware calls `store_response` before it commits.
"""

from datetime import datetime, timedelta
from uuid import UUID

from fastapi import Depends, Request, Response
from sqlalchemy import ForeignKey, delete
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Base, acquire_transaction_lock
from bellnote.errors import ConflictError, InvalidRequestError

IDEMPOTENCY_HEADER = "Idempotency-Key"
MAX_KEY_LENGTH = 200
RECORD_RETENTION = timedelta(days=30)
WRITE_METHODS = frozenset({"POST", "PUT", "PATCH", "DELETE"})


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    request_line: Mapped[str]
    status_code: Mapped[int]
    content_type: Mapped[str | None]
    body: Mapped[bytes]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    def build_response(self) -> Response:
        return Response(self.body, self.status_code, media_type=self.content_type)


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"
    message = "The Idempotency-Key was already used for a different request."


class ReplayResponse(Exception):  # noqa: N818 (control flow, not an error)
    """Skips the route; the exception handler sends `response`."""

    def __init__(self, response: Response) -> None:
        self.response = response


async def _disable_idempotency(request: Request) -> None:
    request.state.is_idempotency_disabled = True


# In a route's `dependencies`, prevents storage of a response that contains a credential.
WITHOUT_IDEMPOTENCY = Depends(_disable_idempotency)


def get_pending_record(request: Request) -> IdempotencyRecord | None:
    if getattr(request.state, "is_idempotency_disabled", False):
        return None
    return getattr(request.state, "idempotency_record", None)


async def begin_idempotent_write(
    request: Request, session: AsyncSession, user_id: UUID, now: datetime
) -> None:
    """Raise ReplayResponse if the request's key has a stored result."""
    key = request.headers.get(IDEMPOTENCY_HEADER)
    if not key or request.method not in WRITE_METHODS:
        return
    if len(key) > MAX_KEY_LENGTH:
        raise InvalidRequestError(f"{IDEMPOTENCY_HEADER} exceeds {MAX_KEY_LENGTH} characters.")
    request_line = f"{request.method} {request.url.path}"
    stored_record = await _lock_and_find_record(session, user_id, key)
    if stored_record is None:
        request.state.idempotency_record = IdempotencyRecord(
            user_id=user_id, key=key, request_line=request_line, expires_at=now + RECORD_RETENTION
        )
    elif stored_record.request_line == request_line:
        raise ReplayResponse(stored_record.build_response())
    else:
        raise IdempotencyKeyReusedError


async def store_response(
    request: Request,
    session: AsyncSession,
    *,
    status_code: int,
    content_type: str | None,
    body: bytes,
) -> Response:
    """Commit the write together with its result, and return the response to send."""
    record: IdempotencyRecord = request.state.idempotency_record
    # A route that commits before slow work releases the lock, so a duplicate may have finished.
    stored_record = await _lock_and_find_record(session, record.user_id, record.key)
    if stored_record is not None:
        response = stored_record.build_response()
        await session.rollback()
        return response
    record.status_code = status_code
    record.content_type = content_type
    record.body = body
    session.add(record)
    await session.commit()
    return record.build_response()


async def delete_expired_records(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.expires_at <= now))


async def _lock_and_find_record(
    session: AsyncSession, user_id: UUID, key: str
) -> IdempotencyRecord | None:
    await acquire_transaction_lock(session, f"idempotency:{user_id}:{key}")
    return await session.get(IdempotencyRecord, (user_id, key))
