import logging
from pathlib import Path
from typing import Any

from pydantic import SecretStr

from bellnote.adapters import Adapters
from bellnote.ai.client import create_ai_client
from bellnote.clock import SystemClock
from bellnote.config import Settings, load_settings
from bellnote.jobs.queue import CeleryJobQueue
from bellnote.logs import build_log_config
from bellnote.mail import SmtpMailer
from bellnote.media import MediaStore
from dev.databases import DEFAULT_DATABASE_URL
from dev.fake_ai import create_fake_ai_client
from dev.fake_mailer import FakeMailer

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class DevSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    secret_key: SecretStr = SecretStr("insecure-key-for-development-only")
    public_url: str = ""
    media_directory: Path = SERVER_DIRECTORY / ".data" / "media"


def build_dev_log_config(settings: Settings) -> dict[str, Any]:
    """Unlike production, development prints exception messages."""
    return build_log_config(settings.log_level, logging.Formatter)


def create_dev_adapters() -> Adapters:
    """Use the real AI client and SMTP when their settings are present, and fakes otherwise."""
    settings = load_settings(DevSettings)
    settings.public_url = settings.public_url or f"http://localhost:{settings.port}"
    return Adapters(
        settings=settings,
        clock=SystemClock(),
        mailer=SmtpMailer(settings.smtp_url, settings) if settings.smtp_url else FakeMailer(),
        ai_client=create_ai_client(settings) if settings.ai_api_key else create_fake_ai_client(),
        media_store=MediaStore(settings.media_directory),
        job_queue=CeleryJobQueue(settings),
    )
