"""What a feature needs to define, schedule and run a background job."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from typing import Generic, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.database import SessionFactory
from bellnote.jobs.models import JobEntity
from bellnote.transaction_hooks import call_after_commit
from bellnote.users.locking import AccountDeletedError, lock_student

# A message that no worker claims within this time is assumed lost and is sent again.
DELIVERY_TIMEOUT = timedelta(seconds=60)

RowT = TypeVar("RowT", bound=JobEntity)


class LeaseLostError(Exception):
    """The job's row was deleted, cancelled, rescheduled or claimed by another worker."""


@dataclass(frozen=True)
class JobContext(Generic[RowT]):
    adapters: Adapters
    session_factory: SessionFactory
    model: type[RowT]
    row_id: UUID
    user_id: UUID
    lease_id: UUID
    attempt_number: int

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[tuple[AsyncSession, RowT]]:
        """Yield a session and the row under the student's lock, or raise LeaseLostError."""
        async with self.session_factory.begin() as session:
            try:
                await lock_student(session, self.user_id)
            except AccountDeletedError as error:
                raise LeaseLostError(f"User {self.user_id} is deleted") from error
            row = await session.scalar(
                select(self.model)
                .where(self.model.id == self.row_id, self.model.job_lease_id == self.lease_id)
                .with_for_update(of=self.model, key_share=True)
            )
            if row is None:
                raise LeaseLostError(f"Lease on {self.model.__tablename__} {self.row_id} is lost")
            yield session, row


@dataclass(frozen=True)
class JobDefinition(Generic[RowT]):
    """`run` is retried when it raises or its worker dies; `mark_failed` follows the last try."""

    model: type[RowT]
    run: Callable[[JobContext[RowT]], Awaitable[None]]
    mark_failed: Callable[[AsyncSession, RowT], Awaitable[None]]
    max_attempt_count: int = 3
    # Doubles with each failed attempt, up to one hour.
    retry_delay: timedelta = timedelta(seconds=10)

    @property
    def name(self) -> str:
        return str(self.model.__tablename__)


def schedule_job(session: AsyncSession, adapters: Adapters, row: JobEntity) -> None:
    """Start the job of `row` with a fresh attempt count once `session` commits."""
    row.id = row.id or uuid4()
    row.job_attempt_count = 0
    enqueue_after_commit(session, adapters, row)


def enqueue_after_commit(session: AsyncSession, adapters: Adapters, row: JobEntity) -> None:
    row.job_lease_id = None
    row.job_due_at = adapters.clock.now() + DELIVERY_TIMEOUT
    call_after_commit(session, partial(adapters.job_queue.enqueue_job, row.__tablename__, row.id))


def end_job(row: JobEntity) -> None:
    """Mark the job of `row` as finished or cancelled; a worker that runs it loses its lease.

    Called in the transaction that writes the result, it makes that write happen exactly once.
    """
    row.job_due_at = None
    row.job_lease_id = None
