"""Validates single cells, in the spellings that NEIS and spreadsheets produce."""

import datetime as dt
import re
from functools import lru_cache

from bellnote.school_import.errors import create_cell_error
from bellnote.tabular.records import Record

MAX_TEXT_LENGTH = 200
YEAR_FIRST_DATE = re.compile(
    r"(20[0-9]{2})([0-9]{2})([0-9]{2})(?:\.0+)?"
    r"|(20[0-9]{2})[-./년] ?([0-9]{1,2})[-./월] ?([0-9]{1,2})[.일]?(?:[ T]0?0:00(?::00)?)?"
)
INTEGER = re.compile(r"([0-9]{1,3})(?:\.0+)?\s*(?:학년|교시)?")
CODE = re.compile(r"(?=.*[0-9])([0-9A-Za-z]{1,10})(?:\.0+)?")
CALORIES = re.compile(
    r"([0-9]{1,2},[0-9]{3}|[0-9]{1,5})(?:[.,]([0-9]+))?\s*(?:kcal)?", re.IGNORECASE
)


def read_text(record: Record, field: str, max_length: int = MAX_TEXT_LENGTH) -> str:
    value = record.get_value(field)
    if len(value) > max_length:
        raise create_cell_error(record, field, f"is longer than {max_length} characters")
    if "\x00" in value:
        raise create_cell_error(record, field, "contains a NUL character")
    return value


def read_required_text(record: Record, field: str) -> str:
    value = read_text(record, field)
    if not value:
        raise create_cell_error(record, field, "is blank")
    return value


def read_code(record: Record, field: str) -> str:
    match = CODE.fullmatch(record.get_value(field))
    if match is None:
        raise create_cell_error(record, field, "is not a NEIS code such as B10 or 7000000")
    return match[1]


def read_integer(record: Record, field: str, minimum: int, maximum: int) -> int:
    match = INTEGER.fullmatch(record.get_value(field))
    if match is None or not minimum <= int(match[1]) <= maximum:
        raise create_cell_error(record, field, f"is not an integer from {minimum} to {maximum}")
    return int(match[1])


@lru_cache(maxsize=1024)
def parse_date(text: str) -> dt.date:
    match = YEAR_FIRST_DATE.fullmatch(text)
    if match is None:
        raise ValueError(f"{text!r} is not a year-first date")
    year, month, day = (int(group) for group in match.groups() if group)
    return dt.date(year, month, day)


def read_date(record: Record, field: str) -> dt.date:
    try:
        return parse_date(record.get_value(field))
    except ValueError as error:
        problem = "is not a valid date; write YYYYMMDD or YYYY-MM-DD"
        raise create_cell_error(record, field, problem) from error


def read_calories(record: Record, field: str) -> float | None:
    value = record.get_value(field)
    if value.casefold() in ("", "-", "kcal"):
        return None
    match = CALORIES.fullmatch(value)
    if match is None:
        raise create_cell_error(record, field, "is not an energy value such as 696.8 Kcal")
    return float(f"{match[1].replace(',', '')}.{match[2] or 0}") or None
