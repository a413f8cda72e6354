"""Streams the non-blank rows of a CSV file, an XLSX file or pasted text as trimmed strings."""

import csv
import datetime as dt
import io
import unicodedata
import zipfile
import zlib
from collections import Counter
from collections.abc import Iterable, Iterator
from contextlib import closing
from itertools import chain, islice
from typing import BinaryIO, NamedTuple
from xml.etree.ElementTree import ParseError

import openpyxl

from bellnote.tabular.errors import TabularError
from bellnote.tabular.text import open_text

ZIP_SIGNATURE = b"PK\x03\x04"
DELIMITERS = "\t,;|"
DELIMITER_SAMPLE_LINE_COUNT = 50
DEFAULT_MAX_XLSX_SIZE = 200 * 1024 * 1024
XLSX_ERRORS = (zipfile.BadZipFile, zlib.error, ParseError, KeyError, ValueError, OSError)


class Row(NamedTuple):
    number: int
    """1-based, as a spreadsheet shows it."""
    cells: list[str]
    sheet_name: str | None = None


def read_file_rows(
    stream: BinaryIO, max_xlsx_size: int | None = DEFAULT_MAX_XLSX_SIZE
) -> Iterator[Row]:
    """Read CSV or XLSX from a seekable `stream`. `max_xlsx_size` limits the decompressed bytes."""
    if is_xlsx(stream):
        yield from read_xlsx_rows(stream, max_xlsx_size)
    else:
        with open_text(stream) as text:
            yield from read_delimited_rows(text)


def read_pasted_rows(text: str) -> Iterator[Row]:
    return read_delimited_rows(io.StringIO(text.removeprefix("\ufeff"), newline=""))


def is_xlsx(stream: BinaryIO) -> bool:
    signature = stream.read(len(ZIP_SIGNATURE))
    stream.seek(0)
    return signature == ZIP_SIGNATURE


def format_cell(value: object) -> str:
    if isinstance(value, str):
        # The NEIS portal repeats the BOM after every 1,000 rows.
        return unicodedata.normalize("NFC", value.removeprefix("\ufeff").strip())
    if value is None:
        return ""
    if isinstance(value, dt.datetime) and value.time() == dt.time.min:
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return str(value)


def detect_delimiter(lines: list[str]) -> str:
    """Return the delimiter that splits the most `lines` into one number of columns."""

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        column_counts = Counter(map(len, csv.reader(lines, delimiter=delimiter)))
        scores = [(rows, columns) for columns, rows in column_counts.items() if columns > 1]
        return max(scores, default=(0, 0))

    return max(DELIMITERS, key=score_delimiter)


def read_delimited_rows(lines: Iterable[str]) -> Iterator[Row]:
    line_iterator = iter(lines)
    sample = list(islice(line_iterator, DELIMITER_SAMPLE_LINE_COUNT))
    row_number = 0
    try:
        reader = csv.reader(
            chain(sample, line_iterator),
            delimiter=detect_delimiter(sample),
            skipinitialspace=True,
        )
        for row_number, values in enumerate(reader, start=1):
            if "\x00" in "".join(values):
                raise TabularError("unreadable_file", "contains a NUL character", row_number)
            cells = [format_cell(value) for value in values]
            if any(cells):
                yield Row(row_number, cells)
    except csv.Error as error:
        raise TabularError("unreadable_file", f"invalid CSV: {error}", row_number + 1) from error


def check_decompressed_size(stream: BinaryIO, max_size: int) -> None:
    with zipfile.ZipFile(stream) as archive:
        size = sum(entry.file_size for entry in archive.infolist())
    if size > max_size:
        raise TabularError(
            "file_too_large", f"the XLSX file expands to {size} bytes; the limit is {max_size}"
        )


def read_xlsx_rows(stream: BinaryIO, max_size: int | None) -> Iterator[Row]:
    try:
        if max_size is not None:
            check_decompressed_size(stream, max_size)
        with closing(openpyxl.load_workbook(stream, read_only=True, data_only=True)) as workbook:
            for sheet in workbook.worksheets:
                if sheet.sheet_state != "visible":
                    continue
                # Exporters write wrong dimensions, which read-only mode would trust.
                sheet.reset_dimensions()
                for row_number, values in enumerate(sheet.iter_rows(values_only=True), start=1):
                    cells = [format_cell(value) for value in values]
                    if any(cells):
                        yield Row(row_number, cells, sheet.title)
    except XLSX_ERRORS as error:
        raise TabularError("unreadable_file", f"invalid XLSX file: {error}") from error
