import asyncio
from typing import Protocol
from uuid import UUID

from celery import Celery

from bellnote.config import Settings
from bellnote.database import build_driver_url

RUN_JOB_TASK_NAME = "bellnote.run_job"
# Bounds the delay of a response by an unreachable broker. The sweep sends the message later.
ENQUEUE_TIMEOUT_SECONDS = 3


class JobQueue(Protocol):
    async def enqueue_job(self, job_name: str, row_id: UUID) -> None: ...


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("bellnote", set_as_current=False)
    celery_app.conf.update(
        broker_url=settings.broker_url or _build_database_broker_url(settings.database_url),
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        # Affects no task here, but Celery warns at each lost connection unless it is set.
        worker_cancel_long_running_tasks_on_connection_loss=True,
    )
    return celery_app


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self.celery_app = create_celery_app(settings)

    async def enqueue_job(self, job_name: str, row_id: UUID) -> None:
        async with asyncio.timeout(ENQUEUE_TIMEOUT_SECONDS):
            await asyncio.to_thread(
                self.celery_app.send_task, RUN_JOB_TASK_NAME, args=(job_name, str(row_id))
            )


def create_broker_tables(database_url: str) -> None:
    """Celery would create them on first use, where two workers that start together collide."""
    celery_app = Celery(broker=_build_database_broker_url(database_url), set_as_current=False)
    with celery_app, celery_app.connection_for_write() as connection:
        channel = connection.default_channel
        celery_app.amqp.default_queue(channel).declare()
        # Closing the channel would leave the transaction that counted the queue's messages open.
        channel.session.close()  # type: ignore[attr-defined]


def _build_database_broker_url(database_url: str) -> str:
    return f"sqla+{build_driver_url(database_url).render_as_string(hide_password=False)}"
