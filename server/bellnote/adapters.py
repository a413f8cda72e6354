"""The external dependencies that an entry point passes to `create_app` and `create_worker`."""

from dataclasses import dataclass
from datetime import datetime
from typing import TYPE_CHECKING, Annotated

from fastapi import Depends, Request

from bellnote.clock import Clock
from bellnote.config import Settings
from bellnote.jobs.queue import JobQueue
from bellnote.mail import Mailer
from bellnote.media import MediaStore

if TYPE_CHECKING:
    # At run time the AI SDKs would add seconds to the start of every operator command.
    from bellnote.ai.client import AiClient


@dataclass(frozen=True)
class Adapters:
    settings: Settings
    clock: Clock
    mailer: Mailer
    ai_client: "AiClient"
    media_store: MediaStore
    job_queue: JobQueue


async def get_adapters(request: Request) -> Adapters:
    adapters: Adapters = request.app.state.adapters
    return adapters


AppAdapters = Annotated[Adapters, Depends(get_adapters)]


async def get_current_time(adapters: AppAdapters) -> datetime:
    return adapters.clock.now()


CurrentTime = Annotated[datetime, Depends(get_current_time)]
