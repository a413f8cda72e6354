"""Finds the student rows in a roster, as teachers lay one out."""

import re
from collections.abc import Iterator, Set
from itertools import islice
from typing import BinaryIO, NamedTuple

from bellnote.accounts import errors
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
from bellnote.tabular.records import Record, create_header, normalize_label, read_records
from bellnote.tabular.rows import Row, read_file_rows, read_pasted_rows

MAX_XLSX_SIZE = 30 * MEGABYTE

COLUMN_ALIASES = {
    "name": [
        "이름",
        "성명",
        "학생명",
        "학생 이름",
        "학생 성명",
        "name",
        "student name",
        "full name",
    ],
    "grade": ["학년", "진급 학년", "새 학년", "grade", "grade level", "year"],
    "class": [
        *["반", "진급 반", "새 반", "학급", "반명", "학급명", "학년 반", "class", "class name"],
        *["class no", "class number", "homeroom"],
    ],
    "number": ["번호", "진급 번호", "새 번호", "출석 번호", "번", "number", "no", "roll number"],
    "combined": ["학번", "새 학번", "student number", "student no", "student id", "id"],
    "department": ["학과", "학과명", "department"],
    "login_id": ["아이디", "로그인 아이디", "로그인 ID", "login ID"],
    "previous_class": ["이전 반", "구 반", "작년 반", "previous class"],
    "previous_number": ["이전 번호", "구 번호", "작년 번호", "previous number"],
    "previous_combined": ["이전 학번", "구 학번", "작년 학번", "previous student number"],
}
MERGEABLE_FIELDS = ("grade", "class", "department")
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
HEADING_WORD_PATTERN = re.compile(r"명렬|명단|명부|담임|학년도|\b(roster|list)\b", re.IGNORECASE)
TOTAL_PATTERN = re.compile(r"(합 ?계|총 ?계|총 ?원|계|총|total)(\W|[0-9]|$)", re.IGNORECASE)
NUMBER_TOKEN_PATTERN = re.compile(r"(?<![^\s,])([0-9][0-9-]*)(학년|반|번)?[.)]?(?![^\s,])")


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
            default_position = parse_title(sheet_name or "") or Position()
        values = None if values_by_row is None else values_by_row.get(get_row_key(row))
        line = " ".join(filter(None, row.cells))
        if is_heading(row, line) or (values_by_row is not None and values is None):
            default_position = parse_title(line) or default_position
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


def get_row_key(row: Row) -> tuple[str | None, int]:
    return row.sheet_name, row.number


def has_name_field(fields: Set[str]) -> bool:
    return "name" in fields


def read_columns(rows: list[Row]) -> dict[tuple[str | None, int], dict[str, str]] | None:
    """Return the cells by field name of each row below a header, or None without a header."""
    try:
        records = list(read_records(rows, COLUMN_ALIASES, has_name_field))
    except TabularError:
        return None
    for header in {record.header for record in records}:
        labels = [normalize_label(label) for label in header.labels]
        if labels.count(normalize_label(header.get_label("name"))) > 1:
            raise errors.RepeatedRosterColumnsError
    values_by_row = {
        get_row_key(record.row): {field: record.get_value(field) for field in COLUMN_ALIASES}
        for record in records
    }
    for field in MERGEABLE_FIELDS:
        for record, value in fill_merged_cells(records, field):
            values_by_row[get_row_key(record.row)][field] = value
    return values_by_row


def fill_merged_cells(records: list[Record], field: str) -> Iterator[tuple[Record, str]]:
    """A merged cell has its value in its first row only, which leaves its column mostly blank."""
    students = [record for record in records if record.get_value("name")]
    if 2 * sum(bool(record.get_value(field)) for record in students) > len(students):
        return
    value, header = "", None
    for record in students:
        value = record.get_value(field) or (value if record.header is header else "")
        header = record.header
        yield record, value


def parse_title(text: str) -> Position | None:
    match = TITLE_PATTERN.search(text)
    if match is None:
        return None
    grade, *class_names = filter(None, match.groups())
    return Position(int(grade), normalize_class_name(class_names[0]) if class_names else None)


def is_heading(row: Row, line: str) -> bool:
    """Detect a title such as "2학년 3반" or "학생 명단" between or above the students."""
    if sum(map(bool, row.cells)) > 1:
        return False
    has_only_class = not any(map(str.isalnum, TITLE_PATTERN.sub("", line)))
    return has_only_class or HEADING_WORD_PATTERN.search(line) is not None


def parse_header_line(line: str) -> list[str] | None:
    """Return the fields of a header that is separated by spaces only, in column order."""
    indexes = create_header(line.split(), COLUMN_ALIASES).column_indexes
    return sorted(indexes, key=indexes.__getitem__) if has_name_field(indexes.keys()) else None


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
    return values | dict(zip(fields, numbers, strict=True)) | {"name": "".join(names)}
