from collections import deque
from datetime import datetime, timedelta
from uuid import UUID

from bellnote.adapters import Adapters
from bellnote.database import SessionFactory
from bellnote.jobs.registry import JOBS_BY_NAME
from bellnote.jobs.runner import run_job
from bellnote.worker import sweep_all_jobs


class FakeClock:
    """A clock that changes only when a test sets or advances it."""

    def __init__(self, current_time: datetime) -> None:
        self.current_time = current_time

    def now(self) -> datetime:
        return self.current_time

    def set(self, current_time: datetime) -> None:
        self.current_time = current_time

    def advance(self, duration: timedelta) -> None:
        self.current_time += duration


class FakeJobQueue:
    """Holds `(job_name, row_id)` messages until `run_jobs` consumes them."""

    def __init__(self) -> None:
        self.messages: deque[tuple[str, UUID]] = deque()

    async def enqueue_job(self, job_name: str, row_id: UUID) -> None:
        self.messages.append((job_name, row_id))

    async def run_jobs(self, adapters: Adapters, session_factory: SessionFactory) -> None:
        """Sweep overdue rows, then run queued jobs, and those that they queue, in this process."""
        await sweep_all_jobs(adapters, session_factory)
        while self.messages:
            job_name, row_id = self.messages.popleft()
            await run_job(adapters, session_factory, JOBS_BY_NAME[job_name], row_id)
