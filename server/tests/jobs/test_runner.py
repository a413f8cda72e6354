"""The job runner, with an upload row as the record of an arbitrary job."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.database import SessionFactory
from bellnote.jobs.runner import run_job, sweep_job
from bellnote.jobs.service import DELIVERY_TIMEOUT, JobContext, JobDefinition, end_job, schedule_job
from bellnote.uploads.models import Upload, UploadKind, UploadStatus
from bellnote.users.models import User
from tests.fakes import FakeClock, FakeJobQueue

Run = Callable[[JobContext[Upload]], Awaitable[None]]

LONGER_THAN_ANY_DELAY = timedelta(hours=2)


async def increment_counter(context: JobContext[Upload]) -> None:
    async with context.begin_transaction() as (_session, upload):
        upload.read_page_count += 1


async def raise_error(_context: JobContext[Upload]) -> None:
    raise RuntimeError("attempt failed")


async def mark_failed(_session: AsyncSession, upload: Upload) -> None:
    upload.status = UploadStatus.FAILED


class JobHarness:
    def __init__(self, adapters: Adapters, session_factory: SessionFactory, upload: Upload) -> None:
        self.adapters = adapters
        self.session_factory = session_factory
        self.upload = upload

    async def run_attempt(self, run: Run) -> None:
        job = JobDefinition(Upload, run, mark_failed)
        await run_job(self.adapters, self.session_factory, job, self.upload.id)

    async def start_blocked_attempt(self, resume: asyncio.Event) -> asyncio.Task[None]:
        is_started = asyncio.Event()

        async def run(context: JobContext[Upload]) -> None:
            is_started.set()
            await resume.wait()
            await increment_counter(context)

        task = asyncio.create_task(self.run_attempt(run))
        await is_started.wait()
        return task

    async def sweep_rows(self) -> None:
        job = JobDefinition(Upload, raise_error, mark_failed)
        await sweep_job(self.adapters, self.session_factory, job)

    async def load_row(self) -> Upload:
        async with self.session_factory() as session:
            return await session.get_one(Upload, self.upload.id)

    def use_short_lease(self) -> None:
        settings = self.adapters.settings.model_copy(update={"job_lease_seconds": 0.03})
        self.adapters = replace(self.adapters, settings=settings)


@pytest.fixture
async def harness(
    session: AsyncSession, session_factory: SessionFactory, adapters: Adapters, student: User
) -> JobHarness:
    upload = Upload(user_id=student.id, kind=UploadKind.PDF, page_count=1)
    session.add(upload)
    schedule_job(session, adapters, upload)
    await session.commit()
    return JobHarness(adapters, session_factory, upload)


async def test_commit_enqueues_the_job(harness: JobHarness, job_queue: FakeJobQueue) -> None:
    assert list(job_queue.messages) == [("uploads", harness.upload.id)]


async def test_duplicate_messages_run_the_job_once(harness: JobHarness) -> None:
    await asyncio.gather(*(harness.run_attempt(increment_counter) for _ in range(4)))
    await harness.run_attempt(increment_counter)

    assert (await harness.load_row()).read_page_count == 1


async def test_lost_message_is_sent_again(
    harness: JobHarness, job_queue: FakeJobQueue, clock: FakeClock
) -> None:
    job_queue.messages.clear()
    clock.advance(DELIVERY_TIMEOUT)

    await harness.sweep_rows()

    assert len(job_queue.messages) == 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(9, 0), (10, 1)])
async def test_failed_attempt_is_enqueued_after_the_retry_delay(
    harness: JobHarness,
    job_queue: FakeJobQueue,
    clock: FakeClock,
    elapsed_seconds: int,
    expected_count: int,
) -> None:
    job_queue.messages.clear()
    await harness.run_attempt(raise_error)
    clock.advance(timedelta(seconds=elapsed_seconds))

    await harness.sweep_rows()

    assert len(job_queue.messages) == expected_count


async def test_third_failed_attempt_fails_the_row(harness: JobHarness) -> None:
    for _ in range(3):
        await harness.run_attempt(raise_error)

    upload = await harness.load_row()
    assert (upload.status, upload.job_due_at) == (UploadStatus.FAILED, None)


async def test_sweep_fails_a_row_whose_worker_died_three_times(
    harness: JobHarness, clock: FakeClock
) -> None:
    for _ in range(3):
        task = await harness.start_blocked_attempt(asyncio.Event())
        task.cancel()
        await asyncio.wait([task])
        clock.advance(LONGER_THAN_ANY_DELAY)
        await harness.sweep_rows()

    assert (await harness.load_row()).status == UploadStatus.FAILED


async def test_worker_that_lost_its_lease_writes_nothing(
    harness: JobHarness, clock: FakeClock
) -> None:
    resume = asyncio.Event()
    stalled_task = await harness.start_blocked_attempt(resume)
    clock.advance(LONGER_THAN_ANY_DELAY)
    await harness.run_attempt(increment_counter)

    resume.set()
    await stalled_task

    assert (await harness.load_row()).read_page_count == 1


async def test_running_job_renews_its_lease(harness: JobHarness, clock: FakeClock) -> None:
    harness.use_short_lease()
    resume = asyncio.Event()
    task = await harness.start_blocked_attempt(resume)
    clock.advance(LONGER_THAN_ANY_DELAY)

    async with asyncio.timeout(10):
        while (upload := await harness.load_row()).job_due_at <= clock.now():
            continue
    resume.set()
    await task

    assert upload.job_attempt_count == 1


async def test_ending_the_job_cancels_the_running_attempt(
    harness: JobHarness, session: AsyncSession
) -> None:
    harness.use_short_lease()
    task = await harness.start_blocked_attempt(asyncio.Event())

    await session.refresh(harness.upload)
    end_job(harness.upload)
    await session.commit()
    await asyncio.wait_for(task, timeout=10)

    assert (await harness.load_row()).read_page_count == 0
