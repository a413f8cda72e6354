"""Building blocks of the requests and outputs of every AI job."""

from dataclasses import dataclass, field
from typing import Annotated

from pydantic import AfterValidator

LANGUAGE_NAMES = {"ko": "Korean", "en": "English"}


def clean_text(text: str) -> str:
    """Remove NUL, which PostgreSQL rejects, and surrounding whitespace."""
    return text.replace("\x00", "").strip()


def require_text(text: str) -> str:
    if not text:
        raise ValueError("must not be empty")
    return text


def limit_length(max_length: int) -> AfterValidator:
    """Limit a string in a validator, since strict provider schemas have no `maxLength`."""

    def check_length(text: str) -> str:
        if len(text) > max_length:
            raise ValueError(f"must have at most {max_length} characters, has {len(text)}")
        return text

    return AfterValidator(check_length)


GeneratedText = Annotated[str, AfterValidator(clean_text)]
RequiredText = Annotated[GeneratedText, AfterValidator(require_text)]


@dataclass(frozen=True)
class JpegImage:
    """An RGB JPEG of at most 2,000 pixels a side."""

    data: bytes = field(repr=False)
