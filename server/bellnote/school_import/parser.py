"""Turns the records of one NEIS file into rows for its staging table."""

import json
import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import NamedTuple

from bellnote.meals.models import MealType
from bellnote.school_import import cells
from bellnote.school_import.columns import (
    GRADE_FLAG_PREFIXES,
    FileKind,
    detect_file_kind,
    list_missing_columns,
)
from bellnote.school_import.dishes import parse_menu
from bellnote.school_import.errors import SchoolImportError, create_cell_error
from bellnote.school_import.subjects import is_exam_name, parse_subject
from bellnote.schools.classes import MAX_GRADE, normalize_class_name
from bellnote.schools.models import SchoolLevel
from bellnote.tabular.records import Header, Record
from bellnote.timetable.models import ALL_GRADES, EntryKind

MEAL_TYPES_BY_CODE: dict[int, MealType] = {1: "breakfast", 2: "lunch", 3: "dinner"}
HOLIDAY_DAY_OFF_KINDS = ("휴업일", "공휴일")
MAX_NEIS_PERIOD = 20
MAX_MENU_LENGTH = 4000
MAX_CLASS_NAME_LENGTH = 20
MAX_DEPARTMENT_LENGTH = 100
LEVEL_PATTERNS: dict[SchoolLevel, re.Pattern[str]] = {
    "high": re.compile(r"(고등학교|\(고\))(?!.*(중|초등)학교)"),
    "middle": re.compile(r"중학교|\(중\)"),
    "elementary": re.compile(r"초등학교|\(초\)"),
}

StagedRow = tuple[object, ...]


class SchoolKey(NamedTuple):
    office_code: str
    school_code: str


class ParsedSchool(NamedTuple):
    name: str
    level: SchoolLevel
    english_name: str | None
    address: str | None


def detect_level(text: str) -> SchoolLevel:
    levels = (level for level, pattern in LEVEL_PATTERNS.items() if pattern.search(text))
    return next(levels, "other")


def parse_school(record: Record) -> ParsedSchool:
    name = cells.read_required_text(record, "school_name")
    return ParsedSchool(
        name=name,
        level=detect_level(record.get_value("school_kind") or name),
        english_name=cells.read_text(record, "english_name") or None,
        address=cells.read_text(record, "address") or None,
    )


def parse_lesson(record: Record) -> list[StagedRow]:
    date = cells.read_date(record, "lesson_date")
    grade = cells.read_integer(record, "grade", 1, MAX_GRADE)
    period = cells.read_integer(record, "period", 0, MAX_NEIS_PERIOD)
    class_name = normalize_class_name(cells.read_text(record, "class_name", MAX_CLASS_NAME_LENGTH))
    department = cells.read_text(record, "department", MAX_DEPARTMENT_LENGTH)
    subject = parse_subject(cells.read_text(record, "subject"))
    room = cells.read_text(record, "room")
    # NEIS repeats the class name as the room of a lesson in the homeroom.
    other_room = room if room and normalize_class_name(room) != class_name else None
    if not subject.name:
        return []
    return [(date, grade, class_name, department, period, other_room, *subject)]


def parse_meal(record: Record) -> list[StagedRow]:
    date = cells.read_date(record, "meal_date")
    meal_type = MEAL_TYPES_BY_CODE[cells.read_integer(record, "meal_code", 1, 3)]
    dishes = parse_menu(cells.read_text(record, "dishes", MAX_MENU_LENGTH))
    if any(len(dish.name) > cells.MAX_TEXT_LENGTH for dish in dishes):
        problem = f"has a dish name longer than {cells.MAX_TEXT_LENGTH} characters"
        raise create_cell_error(record, "dishes", problem)
    kcal = cells.read_calories(record, "calories")
    items = json.dumps([dish._asdict() for dish in dishes])
    return [(date, meal_type, kcal, items, record.row.number)] if dishes else []


def read_event_grades(record: Record) -> list[int]:
    flags = {}
    for grade in GRADE_FLAG_PREFIXES:
        flag_field = f"grade_{grade}_flag"
        flags[grade] = record.get_value(flag_field).upper()
        if flags[grade] not in ("Y", "N", "*", ""):
            raise create_cell_error(record, flag_field, "is not Y, N or *")
    if "N" not in flags.values():
        return [ALL_GRADES]
    return [grade for grade, flag in flags.items() if flag == "Y"]


def parse_event(record: Record) -> list[StagedRow]:
    date = cells.read_date(record, "event_date")
    day_off_kind = record.get_value("day_off_kind")
    name = cells.read_text(record, "event_name")
    kind: EntryKind = "exam" if is_exam_name(name) else "regular"
    if day_off_kind in HOLIDAY_DAY_OFF_KINDS:
        kind, name = "holiday", name or day_off_kind
    return [(date, grade, name, kind) for grade in read_event_grades(record) if name]


ROW_PARSERS = {"timetable": parse_lesson, "meals": parse_meal, "calendar": parse_event}


@dataclass
class FileParser:
    """Holds what is learnt about one file while its records stream through `parse_records`."""

    allowed_school: SchoolKey | None = None
    kind: FileKind | None = None
    schools: dict[SchoolKey, ParsedSchool] = field(default_factory=dict)
    row_count: int = 0
    skipped_count: int = 0
    header: Header | None = None

    def parse_records(self, records: Iterator[Record]) -> Iterator[StagedRow]:
        for record in records:
            self.row_count += 1
            kind = self.check_header(record)
            check_cell_count(record)
            if kind == "schools" and not record.get_value("school_code"):
                self.skipped_count += 1
                continue
            key = self.read_school_key(record)
            is_new_school = key not in self.schools
            if is_new_school:
                self.schools[key] = parse_school(record)
            if kind == "schools":
                self.skipped_count += not is_new_school
                continue
            rows = ROW_PARSERS[kind](record)
            self.skipped_count += not rows
            for row in rows:
                yield (*key, *row)

    def check_header(self, record: Record) -> FileKind:
        if self.kind and record.header is self.header:
            return self.kind
        fields = record.header.column_indexes.keys()
        kind = self.kind or detect_file_kind(fields)
        row_number = record.row.number
        if kind is None:
            message = f"row {row_number} is not a NEIS school, timetable, meal or calendar row"
            raise SchoolImportError("header_not_found", message, row_number)
        if missing_columns := list_missing_columns(kind, fields):
            columns = ", ".join(missing_columns)
            message = f"row {row_number}: the {kind} file lacks the column {columns}"
            raise SchoolImportError("missing_column", message, row_number, columns)
        self.kind, self.header = kind, record.header
        return kind

    def read_school_key(self, record: Record) -> SchoolKey:
        key = SchoolKey(
            cells.read_code(record, "office_code").upper(), cells.read_code(record, "school_code")
        )
        if self.allowed_school not in (None, key):
            raise create_cell_error(record, "school_code", "is another school", "other_school")
        return key


def check_cell_count(record: Record) -> None:
    """Refuse a row that an unquoted delimiter shifted, or a CSV row that was cut short."""
    row, header = record
    if any(row.cells[len(header.labels) :]):
        message = f"row {row.number} has a value after the last column, {header.labels[-1]}"
        raise SchoolImportError("invalid_value", message, row.number, header.labels[-1])
    # XLSX rows omit their trailing blank cells.
    if row.sheet_name is None:
        for field_name, index in header.column_indexes.items():
            if index >= len(row.cells):
                raise create_cell_error(record, field_name, "is missing: the row ends before it")
