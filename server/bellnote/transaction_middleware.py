from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from bellnote.database import get_session_factory
from bellnote.error_handlers import EXPECTED_DATABASE_ERRORS, build_database_error_response
from bellnote.idempotency import get_pending_record, store_response

MIN_ERROR_STATUS = 400


class CommitError(Exception):
    """Bypasses the app's exception handlers, which do not run once a response has begun."""

    def __init__(self, database_error: Exception) -> None:
        self.database_error = database_error


class TransactionMiddleware:
    """Gives each request one session and ends its transaction before the response is sent."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request = Request(scope)
        session_factory = await get_session_factory(request)
        async with session_factory() as session:
            request.state.session = session
            try:
                await self.app(scope, receive, CommittingSender(request, session, send))
            except CommitError as error:
                await build_database_error_response(error.database_error)(scope, receive, send)


class CommittingSender:
    """An ASGI `send` that commits first, together with the idempotency record if one is due."""

    def __init__(self, request: Request, session: AsyncSession, send: Send) -> None:
        self.request = request
        self.session = session
        self.send = send
        self.buffered_start: Message | None = None
        self.buffered_body = b""

    async def __call__(self, message: Message) -> None:
        try:
            await self.handle_message(message)
        except EXPECTED_DATABASE_ERRORS as error:
            raise CommitError(error) from error

    async def handle_message(self, message: Message) -> None:
        if message["type"] == "http.response.start":
            await self.start_response(message)
        elif self.buffered_start is None:
            await self.send(message)
        else:
            self.buffered_body += message.get("body", b"")
            if not message.get("more_body", False):
                await self.send_buffered_response(self.buffered_start)

    async def start_response(self, message: Message) -> None:
        if message["status"] >= MIN_ERROR_STATUS:
            await self.session.rollback()
        elif get_pending_record(self.request) is not None:
            self.buffered_start = message
            return
        else:
            await self.session.commit()
        await self.send(message)

    async def send_buffered_response(self, start: Message) -> None:
        response = await store_response(
            self.request,
            self.session,
            status_code=start["status"],
            content_type=Headers(raw=start["headers"]).get("content-type"),
            body=self.buffered_body,
        )
        await response(self.request.scope, self.request.receive, self.send)
