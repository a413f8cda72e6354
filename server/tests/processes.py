"""Runs the production entry points as child processes, for tests and benchmarks."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator, Sequence
from contextlib import AbstractContextManager, asynccontextmanager, contextmanager, suppress
from pathlib import Path
from typing import TypeVar

import httpx
import psutil

from bellnote.ai.provider import AiProvider
from bellnote.config import ENVIRONMENT_PREFIX, Settings

ResultT = TypeVar("ResultT")
Environment = dict[str, str]

BELLNOTE_EXECUTABLE = str(Path(sys.executable).with_name("bellnote"))
POLL_INTERVAL_SECONDS = 0.1
TIMEOUT_SECONDS = 120


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def build_environment(settings: Settings, provider: AiProvider) -> Environment:
    """Return `os.environ` with its BELLNOTE_* variables replaced by `settings` and `provider`."""
    values = settings.model_dump(exclude_none=True) | {
        "secret_key": settings.secret_key.get_secret_value(),
        "smtp_url": settings.smtp_url or f"smtp://127.0.0.1:{find_free_port()}",
        "log_level": "WARNING",
        "ai_provider": provider.protocol,
        "ai_model": provider.model_name,
        "ai_api_key": provider.api_key,
        "ai_base_url": provider.base_url,
    }
    inherited = {
        name: value for name, value in os.environ.items() if not name.startswith(ENVIRONMENT_PREFIX)
    }
    return inherited | {
        ENVIRONMENT_PREFIX + name.upper(): str(value) for name, value in values.items()
    }


async def wait_until(
    get_result: Callable[[], Awaitable[ResultT]],
    is_expected: Callable[[ResultT], object] = bool,
    interval_seconds: float = POLL_INTERVAL_SECONDS,
) -> ResultT:
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not is_expected(result := await get_result()):  # noqa: ASYNC110
            await asyncio.sleep(interval_seconds)
    return result


@contextmanager
def run_process(
    command: Sequence[str], environment: Environment | None = None
) -> Iterator[psutil.Process]:
    """Yield the running `command`, then end it and its descendants with SIGKILL."""
    with subprocess.Popen(command, env=environment, start_new_session=True) as process:
        try:
            yield psutil.Process(process.pid)
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)


def run_worker(environment: Environment, *options: str) -> AbstractContextManager[psutil.Process]:
    return run_process([BELLNOTE_EXECUTABLE, "worker", *options], environment)


async def is_api_ready(url: str) -> bool:
    try:
        async with httpx.AsyncClient(base_url=url) as client:
            return (await client.get("/health")).is_success
    except httpx.TransportError:
        return False


@asynccontextmanager
async def run_api(environment: Environment, *options: str) -> AsyncIterator[psutil.Process]:
    """Yield `bellnote serve` once it answers."""
    with run_process([BELLNOTE_EXECUTABLE, "serve", *options], environment) as process:
        await wait_until(lambda: is_api_ready(f"http://127.0.0.1:{environment['BELLNOTE_PORT']}"))
        yield process
