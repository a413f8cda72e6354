"""Keyset pagination. A cursor encodes the sort key of the last row of the previous page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.errors import InvalidRequestError

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_CURSOR_LENGTH = 2000


class InvalidCursorError(InvalidRequestError):
    code = "invalid_cursor"
    message = "The cursor does not belong to this list."


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


Pagination = Annotated[PageRequest, Depends(get_page_request)]


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page_request: PageRequest,
    *,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    descending: bool = True,
) -> tuple[list[Any], str | None]:
    """Return `(items, next_cursor)` for an unordered `statement`.

    `sort_keys` must be non-null and unique together, for example `(created_at, id)`. An item is a
    scalar if `statement` selects one entity or column, and a tuple otherwise.
    """
    sort_tuple = tuple_(*sort_keys)
    keys = list(sort_tuple.clauses)
    if page_request.cursor:
        boundary = tuple_(*_decode_cursor(page_request.cursor, [key.type for key in keys]))
        statement = statement.where(sort_tuple < boundary if descending else sort_tuple > boundary)
    statement = (
        statement.add_columns(*(key.label(f"sort_key_{index}") for index, key in enumerate(keys)))
        .order_by(*(key.desc() if descending else key.asc() for key in keys))
        .limit(page_request.limit + 1)
    )
    rows = (await session.execute(statement)).all()
    page_rows = rows[: page_request.limit]
    items = [row[0] if len(row) == len(keys) + 1 else row[: -len(keys)] for row in page_rows]
    if len(rows) == len(page_rows):
        return items, None
    return items, base64.urlsafe_b64encode(to_json(page_rows[-1][-len(keys) :])).decode()


def _decode_cursor(cursor: str, key_types: Sequence[Any]) -> list[Any]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return [
            literal(TypeAdapter(key_type.python_type).validate_python(value), key_type)
            for key_type, value in zip(key_types, values, strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise InvalidCursorError from error
