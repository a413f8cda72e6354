"""Finds the student rows in a roster, as teachers lay one out."""

import re
from collections.abc import Iterator
from itertools import islice
from typing import BinaryIO, NamedTuple

from bellnote.accounts import errors
from bellnote.accounts.roster.columns import get_row_key, parse_header_line, read_columns
from bellnote.accounts.roster.entries import (
    InvalidRowError,
    Position,
    RosterEntry,
    build_row_error,
    parse_entry,
)
from bellnote.accounts.roster.schemas import RowError
from bellnote.accounts.schemas import MAX_ROSTER_ROW_COUNT
from bellnote.request_limits import MEGABYTE
from bellnote.schools.classes import normalize_class_name
from bellnote.tabular.errors import TabularError
from bellnote.tabular.rows import Row, read_file_rows, read_pasted_rows

MAX_XLSX_SIZE = 30 * MEGABYTE

# The meaning of bare numbers in a list without a header, by their count.
NUMBER_FIELDS_BY_COUNT = {
    0: [],
    1: ["number"],
    2: ["grade", "class"],
    3: ["grade", "class", "number"],
}
FIELDS_BY_SUFFIX = {"학년": "grade", "반": "class", "번": "number"}

TITLE_PATTERN = re.compile(
    r"(?<![0-9])([1-6]) ?학년(?!도)(?: ?([0-9]{1,2}|[가-힣]) ?반)?"
    r"|^(?:class )?([1-6])-([0-9]{1,2})(?![0-9-])"
    r"|grade ([1-6])\b(?:,? class (\w{1,2})\b)?",
    re.IGNORECASE,
)
CLASS_TITLE_PATTERN = re.compile(r"^([0-9]{1,2}) ?반$")
# A head count or the homeroom teacher's name.
ANNOTATION_PATTERN = re.compile(r"\(?(?:[남여총] ?)?[0-9]{1,4} ?명\)?|\(?담임.*")
HEADING_WORD_PATTERN = re.compile(r"명렬|명단|명부|담임|학년도|\b(roster|list)\b", re.IGNORECASE)
TOTAL_PATTERN = re.compile(r"(합 ?계|총 ?계|총 ?원|계|총|total)(\W|[0-9]|$)", re.IGNORECASE)
NUMBER_TOKEN_PATTERN = re.compile(r"(?<![^\s,])([0-9][0-9-]*)(학년|반|번)?[.)]?(?![^\s,])")
GENDER_SUFFIX_PATTERN = re.compile(r"(?<=[가-힣]{2}) [남여]$")


class ParsedRoster(NamedTuple):
    entries: list[RosterEntry]
    errors: list[RowError]


def read_roster_file(stream: BinaryIO) -> ParsedRoster:
    return read_roster(read_file_rows(stream, MAX_XLSX_SIZE))


def read_roster_text(text: str) -> ParsedRoster:
    return read_roster(read_pasted_rows(text))


def read_roster(row_iterator: Iterator[Row]) -> ParsedRoster:
    rows = load_rows(row_iterator)
    values_by_row = read_columns(rows)
    roster = ParsedRoster([], [])
    default_position = Position()
    number_fields: list[str] = []
    sheet_name = None
    for row in rows:
        if row.sheet_name != sheet_name:
            sheet_name = row.sheet_name
            default_position = parse_title(sheet_name or "", Position())
        values = None if values_by_row is None else values_by_row.get(get_row_key(row))
        line = " ".join(filter(None, row.cells))
        if is_heading(row, line) or (values_by_row is not None and values is None):
            default_position = parse_title(line, default_position)
        elif values is None and (header_fields := parse_header_line(line)):
            number_fields = [field for field in header_fields if field != "name"]
        elif not TOTAL_PATTERN.match(line):
            try:
                values = values or split_line(row, number_fields)
                roster.entries.append(parse_entry(row, values, default_position))
            except InvalidRowError as error:
                roster.errors.append(build_row_error(row, error.code))
    if not roster.entries and not roster.errors:
        raise errors.EmptyRosterError
    return roster


def load_rows(row_iterator: Iterator[Row]) -> list[Row]:
    too_large_error = errors.RosterTooLargeError(details={"maxRowCount": MAX_ROSTER_ROW_COUNT})
    try:
        rows = list(islice(row_iterator, MAX_ROSTER_ROW_COUNT + 1))
    except TabularError as error:
        if error.reason == "file_too_large":
            raise too_large_error from error
        raise errors.UnreadableRosterError from error
    if len(rows) > MAX_ROSTER_ROW_COUNT:
        raise too_large_error
    return rows


def parse_title(text: str, current: Position) -> Position:
    """Return the position that the title `text` names, or else `current`."""
    if match := CLASS_TITLE_PATTERN.fullmatch(ANNOTATION_PATTERN.sub("", text).strip()):
        return Position(current.grade, normalize_class_name(match[1]))
    if match := TITLE_PATTERN.search(text):
        grade, *class_names = filter(None, match.groups())
        return Position(int(grade), normalize_class_name(class_names[0]) if class_names else None)
    return current


def is_heading(row: Row, line: str) -> bool:
    """Detect a title such as "2학년 3반 (28명)" or "학생 명단" between or above the students."""
    is_single_cell = sum(map(bool, row.cells)) == 1
    if is_single_cell and HEADING_WORD_PATTERN.search(line):
        return True
    title = ANNOTATION_PATTERN.sub("", line).strip()
    remainder = CLASS_TITLE_PATTERN.sub("", TITLE_PATTERN.sub("", title))
    return (is_single_cell or title != line) and not any(map(str.isalnum, remainder))


def split_line(row: Row, header_fields: list[str]) -> dict[str, str]:
    """Read a row without columns, such as "20315 김민준" or "2학년 3반 15번 김민준"."""
    line = ",".join(row.cells)
    names = [text for text in NUMBER_TOKEN_PATTERN.sub("", line).split(",") if text.strip()]
    tokens = NUMBER_TOKEN_PATTERN.findall(line)
    values = {FIELDS_BY_SUFFIX[suffix]: number for number, suffix in tokens if suffix}
    numbers = [number for number, suffix in tokens if not suffix]
    fields = NUMBER_FIELDS_BY_COUNT.get(len(numbers))
    if len(header_fields) == len(numbers):
        fields = header_fields
    elif numbers and numbers[0].count("-") == 1 and len(numbers) <= 2:
        fields = ["class", "number"][: len(numbers)]
    if fields is None or len(names) > 1 or values.keys() & set(fields):
        raise InvalidRowError("unclear_row")
    name = GENDER_SUFFIX_PATTERN.sub("", "".join(names).strip())
    return values | dict(zip(fields, numbers, strict=True)) | {"name": name}
