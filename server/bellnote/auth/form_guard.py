from fastapi import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from bellnote.adapters import get_adapters
from bellnote.auth.dependencies import bearer_scheme, get_auth_session_id
from bellnote.error_handlers import build_error_response
from bellnote.errors import UnauthorizedError

FORM_MEDIA_TYPES = ("multipart/form-data", "application/x-www-form-urlencoded")


class FormGuardMiddleware:
    """Refuses a form without a signed token before reading it. No public route takes a form.

    FastAPI parses the body before it runs dependencies, so an anonymous caller could otherwise
    make the server spool hundreds of megabytes.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            request = Request(scope)
            if request.headers.get("content-type", "").lower().startswith(FORM_MEDIA_TYPES):
                try:
                    await get_auth_session_id(
                        await bearer_scheme(request), await get_adapters(request)
                    )
                except UnauthorizedError as error:
                    await build_error_response(error)(scope, receive, send)
                    return
        await self.app(scope, receive, send)
