import asyncio
import logging.config
from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Celery
from celery.beat import Scheduler
from celery.signals import setup_logging

import bellnote.models  # noqa: F401 (foreign keys resolve only once every table is registered)
from bellnote.adapters import Adapters
from bellnote.database import SessionFactory, open_session_factory
from bellnote.jobs.queue import RUN_JOB_TASK_NAME, create_celery_app
from bellnote.jobs.registry import JOBS_BY_NAME
from bellnote.jobs.runner import run_job, sweep_job
from bellnote.maintenance import run_maintenance

logger = logging.getLogger(__name__)

MAINTENANCE_INTERVAL = timedelta(hours=1)


class PooledScheduler(Scheduler):
    """An in-memory scheduler that publishes through the app's producer pool.

    The base class keeps one producer, which never reconnects after a broker outage.
    """

    producer = None  # type: ignore[assignment]


async def sweep_all_jobs(adapters: Adapters, session_factory: SessionFactory) -> None:
    for job in JOBS_BY_NAME.values():
        await sweep_job(adapters, session_factory, job)


def create_worker(adapters: Adapters) -> Celery:
    settings = adapters.settings
    celery_app = create_celery_app(settings)

    def run_with_database(function: Callable[..., Awaitable[None]], *arguments: object) -> None:
        async def run() -> None:
            async with open_session_factory(settings.database_url) as session_factory:
                await function(adapters, session_factory, *arguments)

        try:
            asyncio.run(run())
        except Exception:
            # Celery's own report would quote the exception message. The sweep repeats the work.
            logger.exception("Task %s failed", function.__name__)

    @celery_app.task(name=RUN_JOB_TASK_NAME, shared=False)
    def run_job_task(job_name: str, row_id: str) -> None:
        run_with_database(run_job, JOBS_BY_NAME[job_name], UUID(row_id))

    @celery_app.task(name="bellnote.sweep_jobs", shared=False)
    def sweep_jobs_task() -> None:
        run_with_database(sweep_all_jobs)

    @celery_app.task(name="bellnote.run_maintenance", shared=False)
    def run_maintenance_task() -> None:
        run_with_database(run_maintenance)

    celery_app.conf.update(
        # Jobs wait on the AI provider, so threads serve as well as processes in less memory.
        worker_pool="threads",
        worker_concurrency=settings.worker_concurrency,
        beat_scheduler="bellnote.worker:PooledScheduler",
        beat_schedule={
            "sweep-jobs": {
                "task": sweep_jobs_task.name,
                "schedule": settings.job_sweep_interval_seconds,
            },
            "run-maintenance": {
                "task": run_maintenance_task.name,
                "schedule": MAINTENANCE_INTERVAL,
            },
        },
    )
    return celery_app


def run_worker(celery_app: Celery, log_config: dict[str, Any], *, with_beat: bool) -> None:
    # Celery installs its own handlers unless this signal has a receiver.
    setup_logging.connect(lambda **_: logging.config.dictConfig(log_config), weak=False)
    arguments = ["--quiet", "worker", "--pool=threads"]
    celery_app.start([*arguments, "--beat"] if with_beat else arguments)
