import asyncio
from typing import Protocol
from uuid import UUID

from celery import Celery

from bellnote.config import Settings
from bellnote.database import build_driver_url

RUN_JOB_TASK_NAME = "bellnote.run_job"


class JobQueue(Protocol):
    async def enqueue_job(self, job_name: str, row_id: UUID) -> None: ...


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("bellnote", set_as_current=False)
    celery_app.conf.update(
        broker_url=settings.broker_url or _build_database_broker_url(settings.database_url),
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )
    return celery_app


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self.celery_app = create_celery_app(settings)

    async def enqueue_job(self, job_name: str, row_id: UUID) -> None:
        await asyncio.to_thread(
            self.celery_app.send_task, RUN_JOB_TASK_NAME, args=(job_name, str(row_id))
        )


def _build_database_broker_url(database_url: str) -> str:
    return f"sqla+{build_driver_url(database_url).render_as_string(hide_password=False)}"
