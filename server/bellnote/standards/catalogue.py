"""Parsing of a catalogue of achievement standards from JSON Lines, CSV or XLSX."""

import json
import re
import unicodedata
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

from bellnote.tabular.records import normalize_label, read_records
from bellnote.tabular.rows import format_cell, read_file_rows
from bellnote.tabular.text import open_text

COLUMN_ALIASES = {
    "code": ["code", "성취기준 코드", "코드"],
    "statement": ["statement", "성취기준", "성취기준 내용"],
    "course": ["course", "과목", "과목명", "교과"],
    "grade": ["grade", "학년", "학년군"],
    "unit": ["unit", "영역", "단원"],
    "edition": ["edition", "교육과정"],
    "notice": ["notice", "고시"],
}
JSON_LINES_SUFFIXES = {".jsonl", ".ndjson", ".json"}
CODE_PATTERN = re.compile(r"\[?(?P<body>(?P<year>\d{1,2})(?P<subject>[^\W\d][^\d\]-]*)[^\]]*\d)\]?")
NOTICE_YEAR_PATTERN = re.compile(r"제\s*(\d{4})-")
GRADES_BY_CODE_YEAR = {"9": "중1~3", "10": "고1", "12": "고2~3"}
COURSES_BY_CODE_PREFIX = {
    "9국": "국어",
    "9수": "수학",
    "9영": "영어",
    "9과": "과학",
    "9사": "사회",
    "9역": "역사",
    "9도": "도덕",
    "9기가": "기술·가정",
    "9정": "정보",
    "9체": "체육",
    "9음": "음악",
    "9미": "미술",
    "9한": "한문",
    "9보": "보건",
    "9환": "환경",
    "9진로": "진로와 직업",
}


class CatalogueError(Exception):
    """The catalogue cannot be imported; the message names the line and the fix."""


@dataclass(frozen=True)
class CatalogueEntry:
    code: str
    statement: str
    course: str
    grade: str | None
    unit: str | None
    edition: str


def read_catalogue(path: Path, edition: str | None = None) -> list[CatalogueEntry]:
    """Parse the whole file. `edition` overrides the one that the rows state."""
    entries: dict[tuple[str, str], CatalogueEntry] = {}
    with path.open("rb") as stream:
        read_rows = read_json_lines if path.suffix.lower() in JSON_LINES_SUFFIXES else read_table
        for line_number, fields in read_rows(stream):
            try:
                entry = parse_entry(fields, edition)
            except ValueError as error:
                raise CatalogueError(f"line {line_number}: {error}") from error
            if entries.setdefault((entry.code, entry.edition), entry) != entry:
                raise CatalogueError(f"line {line_number}: {entry.code} repeats with other values")
    if not entries:
        raise CatalogueError("the file has no standards")
    return list(entries.values())


def read_json_lines(stream: BinaryIO) -> Iterator[tuple[int, dict[str, str]]]:
    with open_text(stream) as text:
        for line_number, line in enumerate(text, start=1):
            if not line.strip():
                continue
            try:
                document = json.loads(line)
            except json.JSONDecodeError as error:
                raise CatalogueError(f"line {line_number}: invalid JSON: {error.msg}") from error
            if not isinstance(document, dict):
                raise CatalogueError(f"line {line_number}: expected one JSON object a line")
            values = {normalize_label(key): format_cell(value) for key, value in document.items()}
            yield line_number, {field: values.get(field, "") for field in COLUMN_ALIASES}


def read_table(stream: BinaryIO) -> Iterator[tuple[int, dict[str, str]]]:
    records = read_records(
        read_file_rows(stream), COLUMN_ALIASES, lambda fields: fields >= {"code", "statement"}
    )
    for record in records:
        yield record.row.number, {field: record.get_value(field) for field in COLUMN_ALIASES}


def parse_entry(raw_fields: Mapping[str, str], edition: str | None) -> CatalogueEntry:
    fields = {
        name: " ".join(value.replace("\x00", "").split()) for name, value in raw_fields.items()
    }
    code = CODE_PATTERN.fullmatch(unicodedata.normalize("NFC", fields["code"]).replace(" ", ""))
    if code is None:
        raise ValueError(f"code {fields['code']!r} is not of the form [9수01-01]")
    if not fields["statement"]:
        raise ValueError(f"{fields['code']} has no statement")

    prefix = code["year"] + code["subject"].split("(")[0]
    course = fields["course"] or COURSES_BY_CODE_PREFIX.get(prefix)
    if course is None:
        raise ValueError(f"no course is known for the prefix [{prefix}; fill in its course")

    notice_year = NOTICE_YEAR_PATTERN.search(fields["notice"])
    edition = edition or fields["edition"] or (notice_year[1] if notice_year else None)
    if edition is None:
        raise ValueError("the row has no edition or notice; pass --edition, for example 2022")

    return CatalogueEntry(
        code=f"[{code['body']}]",
        statement=fields["statement"],
        course=course,
        grade=fields["grade"] or GRADES_BY_CODE_YEAR.get(code["year"]),
        unit=fields["unit"] or None,
        edition=edition,
    )
