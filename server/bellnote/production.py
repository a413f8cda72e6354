"""Production entry points: `bellnote serve` and `bellnote worker` run these factories."""

from celery import Celery
from fastapi import FastAPI

from bellnote.adapters import Adapters
from bellnote.ai.client import create_ai_client
from bellnote.clock import SystemClock
from bellnote.config import ProductionSettings, load_settings
from bellnote.jobs.queue import CeleryJobQueue
from bellnote.mail import SmtpMailer
from bellnote.main import create_app
from bellnote.media import MediaStore
from bellnote.worker import create_worker


def create_production_adapters() -> Adapters:
    settings = load_settings(ProductionSettings)
    return Adapters(
        settings=settings,
        clock=SystemClock(),
        mailer=SmtpMailer(settings.smtp_url, settings),
        ai_client=create_ai_client(settings),
        media_store=MediaStore(settings.media_directory),
        job_queue=CeleryJobQueue(settings),
    )


def create_production_app() -> FastAPI:
    return create_app(create_production_adapters())


def create_production_worker() -> Celery:
    return create_worker(create_production_adapters())
