"""The error hierarchy. A feature subclasses one of these and sets `code` and `message`."""

from typing import Any, ClassVar


class AppError(Exception):
    """An expected failure, sent as `{code, message, details?}`. The app translates `code`."""

    status_code: ClassVar[int] = 500
    code: str = "internal_error"
    message: str = "Something went wrong on the server."

    def __init__(
        self, message: str | None = None, *, details: dict[str, Any] | None = None
    ) -> None:
        if message is not None:
            self.message = message
        self.details = details
        self.headers: dict[str, str] = {}
        super().__init__(self.message)


class BadRequestError(AppError):
    status_code = 400
    code = "bad_request"
    message = "The request could not be processed."


class UnauthorizedError(AppError):
    status_code = 401
    code = "unauthorized"
    message = "Please sign in again."

    def __init__(self, message: str | None = None) -> None:
        super().__init__(message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(AppError):
    status_code = 403
    code = "forbidden"
    message = "This account cannot do that."


class NotFoundError(AppError):
    status_code = 404
    code = "not_found"
    message = "This item does not exist."


class ConflictError(AppError):
    status_code = 409
    code = "conflict"
    message = "This conflicts with another change."


class PayloadTooLargeError(AppError):
    status_code = 413
    code = "payload_too_large"
    message = "This is too large to send."


class InvalidRequestError(AppError):
    status_code = 422
    code = "invalid_request"
    message = "Some of the values are not valid."


class RateLimitedError(AppError):
    status_code = 429
    code = "rate_limited"
    message = "Too many requests. Please try again later."

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(details={"retryAfterSeconds": retry_after_seconds})
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(AppError):
    status_code = 503
    code = "service_unavailable"
    message = "The service is unavailable. Please try again later."
