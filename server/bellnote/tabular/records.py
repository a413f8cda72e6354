"""Finds the header among a table's rows and addresses the cells below it by field name."""

import re
import unicodedata
from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence, Set
from dataclasses import dataclass
from itertools import groupby, islice
from typing import NamedTuple

from bellnote.tabular.errors import TabularError
from bellnote.tabular.rows import Row

MAX_HEADER_SEARCH_ROW_COUNT = 30

ColumnAliases = Mapping[str, Sequence[str]]
"""Maps each field name to the header labels that denote it."""


@dataclass(frozen=True, eq=False)
class Header:
    labels: Sequence[str]
    column_indexes: Mapping[str, int]

    def get_label(self, field: str) -> str:
        index = self.column_indexes.get(field)
        return field if index is None else self.labels[index]


class Record(NamedTuple):
    row: Row
    header: Header

    def get_value(self, field: str) -> str:
        """Return the cell of `field`, or "" if the table or this row lacks the column."""
        index = self.header.column_indexes.get(field)
        cells = self.row.cells
        return cells[index] if index is not None and index < len(cells) else ""


def normalize_label(label: str) -> str:
    """Ignore case, character width, spaces and punctuation: "학 년" equals "학년"."""
    return re.sub(r"[\W_]+", "", unicodedata.normalize("NFKC", label)).casefold()


def create_header(labels: Sequence[str], aliases: ColumnAliases) -> Header:
    """If several columns denote one field, the earliest alias wins, then the leftmost column."""
    normalized_labels = [normalize_label(label) for label in labels]
    column_indexes: dict[str, int] = {}
    for field, field_aliases in aliases.items():
        for alias in map(normalize_label, field_aliases):
            if alias in normalized_labels:
                column_indexes.setdefault(field, normalized_labels.index(alias))
    return Header(labels, column_indexes)


def find_header(
    rows: Iterator[Row], aliases: ColumnAliases, is_header: Callable[[Set[str]], bool]
) -> Header | None:
    for row in islice(rows, MAX_HEADER_SEARCH_ROW_COUNT):
        header = create_header(row.cells, aliases)
        if is_header(header.column_indexes.keys()):
            return header
    return None


def read_records(
    rows: Iterable[Row], aliases: ColumnAliases, is_header: Callable[[Set[str]], bool]
) -> Iterator[Record]:
    """Yield the rows below each sheet's header: its first row whose fields satisfy `is_header`.

    Titles above the header, repetitions of the header and sheets without one are skipped.
    """
    has_header = False
    for _, sheet_rows in groupby(rows, key=lambda row: row.sheet_name):
        header = find_header(sheet_rows, aliases, is_header)
        if header is None:
            continue
        has_header = True
        for row in sheet_rows:  # noqa: B031 (continues after the header)
            if row.cells != header.labels:
                yield Record(row, header)
    if not has_header:
        raise TabularError(
            "header_not_found",
            f"none of the first {MAX_HEADER_SEARCH_ROW_COUNT} rows is a header "
            "with the required columns",
        )
