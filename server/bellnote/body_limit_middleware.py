from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from bellnote.error_handlers import build_error_response
from bellnote.errors import PayloadTooLargeError


class BodyLimitErrorMiddleware:
    """Replaces the framework's 413 response with the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_with_error_format(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_413(message):
                is_replaced = True
                await build_error_response(PayloadTooLargeError())(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_with_error_format)


def _is_plain_text_413(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == PayloadTooLargeError.status_code
        and Headers(raw=message["headers"]).get("content-type", "").startswith("text/plain")
    )
