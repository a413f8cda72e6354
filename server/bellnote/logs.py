"""Log configuration that keeps users' data out of the server's output."""

import logging
import time
import traceback
from types import TracebackType
from typing import Any

from starlette.types import ASGIApp, Message, Receive, Scope, Send

access_logger = logging.getLogger("bellnote.access")

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"
# Attributes that classify an exception without quoting any input.
DIAGNOSTIC_ATTRIBUTES = ("sqlstate", "status_code", "errno")

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


def describe_exception(error: BaseException) -> str:
    diagnostics = [
        f"{name}={value}" for name in DIAGNOSTIC_ATTRIBUTES if (value := getattr(error, name, None))
    ]
    return " ".join([f"{type(error).__module__}.{type(error).__qualname__}", *diagnostics])


def format_exception_chain(error: BaseException) -> str:
    parts = ["".join(traceback.format_tb(error.__traceback__)) + describe_exception(error)]
    if isinstance(error, BaseExceptionGroup):
        parts.extend(format_exception_chain(member) for member in error.exceptions)
    if cause := error.__cause__ or error.__context__:
        parts.extend(["Caused by:", format_exception_chain(cause)])
    return "\n".join(parts)


class RedactingFormatter(logging.Formatter):
    """Prints the type and stack of an exception but never its message.

    PostgreSQL, Pydantic, SMTP servers and AI providers all quote the rejected input there.
    """

    def format(self, record: logging.LogRecord) -> str:
        # Another handler may have cached the complete exception text in `exc_text`.
        redacted = logging.makeLogRecord(record.__dict__ | {"exc_text": None})
        if isinstance(record.args, tuple):
            redacted.args = tuple(
                describe_exception(value) if isinstance(value, BaseException) else value
                for value in record.args
            )
        return super().format(redacted)

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        error = exception_info[1]
        return "" if error is None else format_exception_chain(error)


def build_log_config(
    level: str,
    formatter_class: type[logging.Formatter] = RedactingFormatter,
) -> dict[str, Any]:
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"default": {"()": formatter_class, "fmt": LOG_FORMAT}},
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
        "root": {"level": "WARNING", "handlers": ["stderr"]},
        "loggers": {
            "bellnote": {"level": level},
            "uvicorn.error": {"level": level},
            # These print IP addresses and URLs, or fragments of the uploaded file.
            "uvicorn.access": {"level": "CRITICAL"},
            "pypdf": {"level": "CRITICAL"},
            "python_multipart": {"level": "CRITICAL"},
        },
    }


class AccessLogMiddleware:
    """Logs the route's template, since a URL can hold a share token or a search text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                access_logger.info(
                    "%s %s %d %.0f ms",
                    scope["method"],
                    getattr(scope.get("route"), "path", "(no route)"),
                    message["status"],
                    (time.perf_counter() - start_time) * 1000,
                )
            await send(message)

        await self.app(scope, receive, send_and_log)
