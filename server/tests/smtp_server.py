import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass
class SmtpServer:
    port: int = 0
    reply: str = "250 OK"
    messages: list[EmailMessage] = field(default_factory=list)

    async def handle_DATA(self, _smtp: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@asynccontextmanager
async def run_smtp_server() -> AsyncIterator[SmtpServer]:
    handler = SmtpServer()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    ) as server:
        handler.port = server.sockets[0].getsockname()[1]
        yield handler
