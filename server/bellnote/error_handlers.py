"""Converts every exception to the `{code, message, details?}` response."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from bellnote.errors import (
    AppError,
    InvalidRequestError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from bellnote.idempotency import ReplayResponse
from bellnote.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 20
EXPECTED_DATABASE_ERRORS = (
    database_errors.DataError,
    database_errors.OperationalError,
    database_errors.TimeoutError,
)


class ErrorResponse(ApiModel):
    model_config = {"json_schema_serialization_defaults_required": False}  # noqa: RUF012

    code: str
    message: str
    details: dict[str, Any] | None = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused; `code` says why."},
    "5XX": {"model": ErrorResponse, "description": "The server or a service it needs failed."},
}


def build_error_response(error: AppError) -> JSONResponse:
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.details is not None:
        body["details"] = error.details
    return JSONResponse(body, error.status_code, error.headers)


def build_database_error_response(error: Exception) -> JSONResponse:
    if isinstance(error, database_errors.DataError):
        # Covers NUL and out-of-range numbers in query, path and form parameters.
        logger.warning("PostgreSQL rejected a request value", exc_info=error)
        return build_error_response(InvalidRequestError())
    logger.error("Database operation failed", exc_info=error)
    return build_error_response(ServiceUnavailableError())


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(_request: Request, error: AppError) -> Response:
        return build_error_response(error)

    @app.exception_handler(ReplayResponse)
    async def handle_replay(_request: Request, replay: ReplayResponse) -> Response:
        return replay.response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        # Pydantic's `input` is omitted because it can be a password.
        fields = [
            {
                "field": ".".join(str(part) for part in problem["loc"][1:]),
                "type": problem["type"],
                "message": problem["msg"],
            }
            for problem in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        ]
        return build_error_response(InvalidRequestError(details={"fields": fields}))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        if error.status_code == PayloadTooLargeError.status_code:
            return build_error_response(PayloadTooLargeError())
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    async def handle_database_error(_request: Request, error: Exception) -> Response:
        return build_database_error_response(error)

    for error_class in EXPECTED_DATABASE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        """Starlette raises the exception again after this response, and Uvicorn logs it."""
        return build_error_response(AppError())
