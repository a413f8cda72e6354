"""The production entry points with their services on the loopback interface."""

import asyncio
import subprocess
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Literal
from uuid import uuid4

import psutil
from httpx import AsyncClient
from pydantic import SecretStr

from bellnote.config import Settings
from dev.databases import open_temporary_database
from tests.ai.mock_provider import MockProvider, run_mock_provider
from tests.auth.helpers import extract_code, post_email_code, post_verify
from tests.processes import (
    BELLNOTE_EXECUTABLE,
    TIMEOUT_SECONDS,
    build_environment,
    find_free_port,
    run_api,
    run_process,
    run_worker,
)
from tests.production.core_job import create_model_response
from tests.smtp_server import SmtpServer, run_smtp_server
from tests.tcp_proxy import TcpProxy, run_database_proxy, run_tcp_proxy

Broker = Literal["postgresql", "redis"]


@dataclass(frozen=True)
class Deployment:
    port: int
    # Bypasses `database_proxy`, which all processes of the deployment use.
    database_url: str
    database_proxy: TcpProxy
    broker_proxy: TcpProxy
    smtp_server: SmtpServer
    mock_provider: MockProvider
    api_supervisor: psutil.Process
    workers: list[psutil.Process]

    def list_api_processes(self) -> list[psutil.Process]:
        children = self.api_supervisor.children()
        return [child for child in children if "--multiprocessing-fork" in child.cmdline()]

    @asynccontextmanager
    async def sign_in(self) -> AsyncIterator[AsyncClient]:
        """Yield the client of a new student. Each request may reach either API process."""
        email = f"{uuid4().hex}@example.com"
        async with AsyncClient(
            base_url=f"http://127.0.0.1:{self.port}",
            headers={"Connection": "close"},
            timeout=TIMEOUT_SECONDS,
        ) as client:
            (await post_email_code(client, email)).raise_for_status()
            code = extract_code(self.smtp_server.messages[-1].get_content())
            token = (await post_verify(client, code, email)).json()["token"]
            client.headers["Authorization"] = f"Bearer {token}"
            yield client


@asynccontextmanager
async def run_redis(directory: Path) -> AsyncIterator[TcpProxy]:
    port = find_free_port()
    options = ["--bind", "127.0.0.1", "--port", str(port), "--dir", str(directory), "--save", ""]
    with run_process(["redis-server", *options, "--loglevel", "warning"]):
        async with run_tcp_proxy("127.0.0.1", port) as proxy:
            yield proxy


@asynccontextmanager
async def run_deployment(broker: Broker, directory: Path) -> AsyncIterator[Deployment]:
    """Migrate a new database, then start two API processes and two workers at the same time."""
    async with AsyncExitStack() as stack:
        database_url = stack.enter_context(open_temporary_database("bellnote_test"))
        database_proxy, proxy_url = await stack.enter_async_context(
            run_database_proxy(database_url)
        )
        smtp_server = await stack.enter_async_context(run_smtp_server())
        mock_provider = stack.enter_context(run_mock_provider())
        mock_provider.create_response = create_model_response
        broker_proxy, broker_url = database_proxy, None
        if broker == "redis":
            broker_proxy = await stack.enter_async_context(run_redis(directory))
            broker_url = f"redis://127.0.0.1:{broker_proxy.port}"

        settings = Settings(
            database_url=proxy_url,
            secret_key=SecretStr(uuid4().hex),
            public_url="https://bellnote.test",
            media_directory=directory / "media",
            port=find_free_port(),
            smtp_url=f"smtp://127.0.0.1:{smtp_server.port}",
            mail_sender="Bellnote <mail@bellnote.test>",
            broker_url=broker_url,
            job_lease_seconds=6,
            job_sweep_interval_seconds=0.5,
        )
        environment = build_environment(settings, mock_provider.provider)
        await asyncio.to_thread(
            subprocess.run, [BELLNOTE_EXECUTABLE, "migrate"], env=environment, check=True
        )
        workers = [
            stack.enter_context(run_worker(environment, option))
            for option in ("--beat", "--no-beat")
        ]
        api_supervisor = await stack.enter_async_context(run_api(environment, "--processes=2"))
        yield Deployment(
            settings.port,
            database_url,
            database_proxy,
            broker_proxy,
            smtp_server,
            mock_provider,
            api_supervisor,
            workers,
        )
