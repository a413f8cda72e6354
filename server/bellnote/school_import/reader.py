"""Streams the records of a NEIS file in any of its formats."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from typing import BinaryIO, TextIO

import ijson

from bellnote.school_import.columns import COLUMN_ALIASES, detect_file_kind
from bellnote.school_import.errors import SchoolImportError
from bellnote.tabular.errors import TabularError
from bellnote.tabular.records import Header, Record, create_header, read_records
from bellnote.tabular.rows import Row, format_cell, is_xlsx, read_file_rows
from bellnote.tabular.text import open_text

SUCCESS_CODE = "INFO-000"
NO_DATA_CODE = "INFO-200"
FORMAT_SAMPLE_LENGTH = 1024


@dataclass
class ResponseSummary:
    """What a saved API response says about itself. Filled in while the records are read."""

    total_count: int | None = None
    result_code: str | None = None
    result_message: str = ""


class Utf8Reader:
    """Presents decoded text as the UTF-8 bytes that ijson's C parser reads."""

    def __init__(self, text: TextIO) -> None:
        self.text = text

    def read(self, size: int) -> bytes:
        return self.text.read(size).encode()


def is_json(stream: BinaryIO) -> bool:
    if is_xlsx(stream):
        return False
    with open_text(stream) as text:
        start = "".join(text.read(FORMAT_SAMPLE_LENGTH).split())
    stream.seek(0)
    # A CSV file can begin with a title in square brackets.
    return start.startswith(("{", "[{", "[]"))


@lru_cache(maxsize=32)
def create_json_header(keys: tuple[str, ...]) -> Header:
    return create_header(keys, COLUMN_ALIASES)


def read_json_objects(text: TextIO, summary: ResponseSummary) -> Iterator[dict[str, str]]:
    """Yield the elements of a top-level array, or of a saved response's `row` array."""
    row_prefix: str | None = None
    row: dict[str, str] = {}
    for prefix, event, value in ijson.parse(Utf8Reader(text)):
        parent_prefix, _, key = prefix.rpartition(".")
        if event == "start_map" and is_row_prefix(prefix):
            row_prefix, row = prefix, {}
        elif event == "end_map" and prefix == row_prefix:
            yield row
        elif event not in ("string", "number", "null"):
            continue
        elif key == "list_total_count" and str(value).isdecimal():
            summary.total_count = int(value)
        elif prefix.endswith("RESULT.CODE"):
            summary.result_code = str(value)
        elif prefix.endswith("RESULT.MESSAGE"):
            summary.result_message = str(value)
        elif parent_prefix == row_prefix:
            row[key] = format_cell(value)


def is_row_prefix(prefix: str) -> bool:
    return prefix == "item" or prefix.split(".")[1:] == ["item", "row", "item"]


def read_json_records(stream: BinaryIO, summary: ResponseSummary) -> Iterator[Record]:
    element_count = 0
    with open_text(stream) as text:
        try:
            for element_count, row in enumerate(read_json_objects(text, summary), start=1):
                record = Record(
                    Row(element_count, list(row.values())), create_json_header(tuple(row))
                )
                is_label_row = record.get_value("school_code") in COLUMN_ALIASES["school_code"]
                if not is_label_row:
                    yield record
        except ijson.JSONError as error:
            message = f"invalid JSON after row {element_count}: {str(error).splitlines()[0]}"
            raise SchoolImportError("unreadable_file", message) from error

    if summary.result_code not in (None, SUCCESS_CODE, NO_DATA_CODE):
        raise SchoolImportError(
            "error_response",
            f"the file is a saved NEIS error: {summary.result_code} {summary.result_message}",
        )
    if element_count == 0 and summary.result_code is None:
        raise SchoolImportError(
            "header_not_found", "the JSON is neither an array of rows nor a saved NEIS response"
        )


def read_neis_records(
    stream: BinaryIO, summary: ResponseSummary, max_xlsx_size: int | None
) -> Iterator[Record]:
    try:
        if is_json(stream):
            yield from read_json_records(stream, summary)
        else:
            rows = read_file_rows(stream, max_xlsx_size)
            yield from read_records(
                rows, COLUMN_ALIASES, lambda fields: detect_file_kind(fields) is not None
            )
    except TabularError as error:
        raise SchoolImportError(error.reason, str(error), error.row_number) from error
