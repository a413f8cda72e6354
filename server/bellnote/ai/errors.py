"""Failures of a call to the AI provider. Messages never contain user content."""


class AiError(Exception):
    """Base class of every failure of an AI call."""


class AiUnavailableError(AiError):
    """A transient failure: no connection, a timeout, HTTP 429 or HTTP 5xx."""


class AiRequestRejectedError(AiError):
    """The provider rejected the request itself, for example its API key or model name."""


class AiRefusedError(AiError):
    """The model or the provider's content filter declined to answer."""


class AiInvalidOutputError(AiError):
    """The output failed validation, and so did its one retry."""


class AiTruncatedOutputError(AiInvalidOutputError):
    """The output reached `max_output_tokens` before it was complete."""
