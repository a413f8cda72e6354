from collections import deque
from datetime import datetime, timedelta
from uuid import UUID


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
    """Holds `(job_name, row_id)` messages until the `run_jobs` fixture consumes them."""

    def __init__(self) -> None:
        self.messages: deque[tuple[str, UUID]] = deque()

    async def enqueue_job(self, job_name: str, row_id: UUID) -> None:
        self.messages.append((job_name, row_id))
