"""Base classes of request and response bodies."""

import re
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, model_validator
from pydantic.alias_generators import to_camel

UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")

ItemT = TypeVar("ItemT")
ValueT = TypeVar("ValueT")


def reject_unstorable_text(value: ValueT) -> ValueT:
    """Raise ValueError for NUL or a lone surrogate, which PostgreSQL text cannot hold."""
    pending_values: list[object] = [value]
    while pending_values:
        current = pending_values.pop()
        if isinstance(current, str) and UNSTORABLE_CHARACTER_PATTERN.search(current):
            raise ValueError("text contains NUL or a lone surrogate")
        if isinstance(current, dict):
            pending_values.extend(current.keys())
            pending_values.extend(current.values())
        elif isinstance(current, list):
            pending_values.extend(current)
    return value


# For query and form parameters, which no ApiModel validates.
StorableText = Annotated[str, AfterValidator(reject_unstorable_text)]


class ResponseModel(BaseModel):
    """A body that is built from stored data only, so its text needs no check."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class ApiModel(ResponseModel):
    @model_validator(mode="before")
    @classmethod
    def validate_text(cls, data: object) -> object:
        return reject_unstorable_text(data)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None
