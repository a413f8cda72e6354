"""A loopback TCP proxy that simulates an outage or a lost response."""

import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field

from sqlalchemy import make_url

BUFFER_SIZE = 65536
DEFAULT_POSTGRESQL_PORT = 5432


@dataclass
class TcpProxy:
    target_host: str
    target_port: int
    port: int = 0
    is_connected: bool = True
    last_request_pattern: re.Pattern[bytes] | None = None
    writers: set[asyncio.StreamWriter] = field(default_factory=set)

    def disconnect(self) -> None:
        """Close the open connections, and close new ones at once until `reconnect`."""
        self.is_connected = False
        for writer in self.writers:
            writer.transport.abort()

    def reconnect(self) -> None:
        self.is_connected = True

    def drop_response_to(self, pattern: bytes) -> None:
        """Once, close the connection whose sent bytes match `pattern` when the target answers."""
        self.last_request_pattern = re.compile(pattern, re.DOTALL)

    async def handle_connection(
        self, client_reader: asyncio.StreamReader, client_writer: asyncio.StreamWriter
    ) -> None:
        reader, writer = await asyncio.open_connection(self.target_host, self.target_port)
        sent_bytes = bytearray()

        async def forward_requests() -> None:
            while data := await client_reader.read(BUFFER_SIZE):
                if self.last_request_pattern:
                    sent_bytes.extend(data)
                writer.write(data)

        async def forward_responses() -> None:
            while data := await reader.read(BUFFER_SIZE):
                if self.last_request_pattern and self.last_request_pattern.search(sent_bytes):
                    self.last_request_pattern = None
                    return
                client_writer.write(data)

        if self.is_connected:
            self.writers |= {client_writer, writer}
            tasks = [asyncio.create_task(run()) for run in (forward_requests, forward_responses)]
            await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            for task in tasks:
                task.cancel()
                with suppress(asyncio.CancelledError, ConnectionError):
                    await task
            self.writers -= {client_writer, writer}
        client_writer.close()
        writer.close()


@asynccontextmanager
async def run_tcp_proxy(target_host: str, target_port: int) -> AsyncIterator[TcpProxy]:
    proxy = TcpProxy(target_host, target_port)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0) as server:
        proxy.port = server.sockets[0].getsockname()[1]
        try:
            yield proxy
        finally:
            proxy.disconnect()


@asynccontextmanager
async def run_database_proxy(database_url: str) -> AsyncIterator[tuple[TcpProxy, str]]:
    """Yield a proxy of `database_url` and the URL through it, which is unencrypted."""
    url = make_url(database_url)
    async with run_tcp_proxy(url.host, url.port or DEFAULT_POSTGRESQL_PORT) as proxy:
        proxy_url = url.set(host="127.0.0.1", port=proxy.port, query={"sslmode": "disable"})
        yield proxy, proxy_url.render_as_string(hide_password=False)
