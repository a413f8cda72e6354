"""Claims, runs, retries and sweeps leased jobs."""

import asyncio
import logging
from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import or_, select, update

from bellnote.adapters import Adapters
from bellnote.database import SessionFactory
from bellnote.jobs.service import (
    JobContext,
    JobDefinition,
    LeaseLostError,
    RowT,
    end_job,
    enqueue_after_commit,
)

logger = logging.getLogger(__name__)

RENEWALS_PER_LEASE = 3
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_BACKOFF_EXPONENT = 16
SWEEP_BATCH_SIZE = 500


async def run_job(
    adapters: Adapters, session_factory: SessionFactory, job: JobDefinition[RowT], row_id: UUID
) -> None:
    """Run one attempt of `job`, unless the row has no outstanding work or is leased."""
    context = await _claim_row(adapters, session_factory, job, row_id)
    if context is None:
        return
    try:
        await _run_while_leased(job, context)
    except LeaseLostError:
        logger.info("Job %s %s stopped after losing its lease", job.name, row_id)
    except Exception:
        logger.exception("Job %s %s failed on attempt %d", job.name, row_id, context.attempt_number)
        with suppress(LeaseLostError):
            await _record_failed_attempt(job, context)
    else:
        # The lease is already gone if `job.run` called `end_job` itself.
        with suppress(LeaseLostError):
            async with context.begin_transaction() as (_session, row):
                end_job(row)


async def sweep_job(
    adapters: Adapters, session_factory: SessionFactory, job: JobDefinition[RowT]
) -> None:
    """Enqueue the overdue rows of `job` again, and fail those that are out of attempts."""
    async with session_factory.begin() as session:
        rows = await session.scalars(
            select(job.model)
            .where(job.model.job_due_at <= adapters.clock.now())
            .order_by(job.model.job_due_at)
            .limit(SWEEP_BATCH_SIZE)
            .with_for_update(of=job.model, key_share=True, skip_locked=True)
        )
        for row in rows.all():
            if row.job_attempt_count >= job.max_attempt_count:
                end_job(row)
                await job.mark_failed(session, row)
            else:
                enqueue_after_commit(session, adapters, row)


async def _claim_row(
    adapters: Adapters, session_factory: SessionFactory, job: JobDefinition[RowT], row_id: UUID
) -> JobContext[RowT] | None:
    model = job.model
    lease_id = uuid4()
    async with session_factory.begin() as session:
        result = await session.execute(
            update(model)
            .where(
                model.id == row_id,
                model.job_due_at.is_not(None),
                model.job_attempt_count < job.max_attempt_count,
                or_(model.job_lease_id.is_(None), model.job_due_at <= adapters.clock.now()),
            )
            .values(
                job_lease_id=lease_id,
                job_due_at=_get_lease_expiry(adapters),
                job_attempt_count=model.job_attempt_count + 1,
            )
            .returning(model.user_id, model.job_attempt_count)
        )
        claim = result.one_or_none()
    if claim is None:
        return None
    user_id, attempt_number = claim
    return JobContext(adapters, session_factory, model, row_id, user_id, lease_id, attempt_number)


async def _run_while_leased(job: JobDefinition[RowT], context: JobContext[RowT]) -> None:
    """Await `job.run` while renewing the lease, and cancel it if a renewal fails."""
    renewal_interval = context.adapters.settings.job_lease_seconds / RENEWALS_PER_LEASE
    task = asyncio.ensure_future(job.run(context))
    try:
        while True:
            await asyncio.wait([task], timeout=renewal_interval)
            if task.done():
                return task.result()
            async with context.begin_transaction() as (_session, row):
                row.job_due_at = _get_lease_expiry(context.adapters)
    finally:
        task.cancel()
        await asyncio.wait([task])


async def _record_failed_attempt(job: JobDefinition[RowT], context: JobContext[RowT]) -> None:
    async with context.begin_transaction() as (session, row):
        if context.attempt_number >= job.max_attempt_count:
            end_job(row)
            await job.mark_failed(session, row)
            return
        delay = job.retry_delay * 2 ** min(context.attempt_number - 1, MAX_BACKOFF_EXPONENT)
        row.job_lease_id = None
        row.job_due_at = context.adapters.clock.now() + min(delay, MAX_RETRY_DELAY)


def _get_lease_expiry(adapters: Adapters) -> datetime:
    return adapters.clock.now() + timedelta(seconds=adapters.settings.job_lease_seconds)
