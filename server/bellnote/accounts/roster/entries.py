"""Interprets the cells of one roster row."""

import re
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass

from pydantic import ValidationError

from bellnote.accounts.roster.schemas import RowError, RowErrorCode
from bellnote.accounts.schemas import StudentFields
from bellnote.schools.classes import normalize_class_name
from bellnote.tabular.rows import Row

MAX_ERROR_TEXT_LENGTH = 80

GRADE_PATTERN = re.compile(r"(?:[중고]|grade|year|g)? ?0?([0-9])(?:학년|st|nd|rd|th)?(?: grade)?")
NUMBER_PATTERN = re.compile(r"(?:no\.? ?|#)?([0-9]{1,2}) ?(?:번|\.)?")
CLASS_LABEL_PATTERN = re.compile(r"^class ", re.IGNORECASE)
GRADE_AND_CLASS_PATTERN = re.compile(r"([0-9]) ?(?:학년|-) ?([0-9]{1,2}|[가-힣A-Za-z]) ?반?")
# Grade, class and number: "20315", "2315", "2-3-15" or "2학년 3반 15번".
COMBINED_NUMBER_PATTERNS = [
    re.compile(r"([1-6])([0-9]{1,2})([0-9]{2})"),
    re.compile(r"([1-6]) ?(?:학년|-) ?([0-9]{1,2}) ?[반-] ?([0-9]{1,2})번?"),
]
# A spreadsheet turns "2-3" into a date.
DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}|[0-9]+월 ?[0-9]+일|[0-9]+-[A-Za-z]{3}")
HANGUL_NAME_PATTERN = re.compile(r"[가-힣 ]{1,7}")
# A vacant number, or a remark instead of a name: "결번", "(전출)".
PLACEHOLDER_NAME_PATTERN = re.compile(r"결번|전출|\(.*\)")

FIELD_ERROR_CODES: dict[object, RowErrorCode] = {
    "display_name": "invalid_name",
    "grade": "invalid_grade",
    "class_name": "invalid_class",
    "department": "invalid_department",
    "student_number": "invalid_number",
}


class InvalidRowError(Exception):
    def __init__(self, code: RowErrorCode) -> None:
        super().__init__(code)
        self.code = code


@dataclass(frozen=True)
class Position:
    """The parts of a student's grade, class and number that a row states."""

    grade: int | None = None
    class_name: str | None = None
    number: int | None = None


@dataclass(frozen=True, eq=False)
class RosterEntry:
    row: Row
    fields: StudentFields
    login_id: str | None
    previous_position: Position


def build_row_error(row: Row, code: RowErrorCode) -> RowError:
    text = " ".join(filter(None, row.cells))[:MAX_ERROR_TEXT_LENGTH]
    return RowError(row_number=row.number, sheet_name=row.sheet_name, code=code, text=text)


def parse_entry(row: Row, values: Mapping[str, str], default_position: Position) -> RosterEntry:
    """`values` maps field names to cells. `default_position` comes from a title or sheet name."""
    name = normalize_name(values.get("name", ""))
    position = parse_position(values)
    grade = default_position.grade if position.grade is None else position.grade
    class_name = position.class_name or default_position.class_name
    if grade is None or class_name is None:
        raise InvalidRowError("missing_class")
    try:
        fields = StudentFields(
            display_name=name,
            grade=grade,
            class_name=class_name,
            department=values.get("department") or None,
            student_number=position.number,
        )
    except ValidationError as error:
        raise InvalidRowError(FIELD_ERROR_CODES[error.errors()[0]["loc"][0]]) from error
    previous_values = {
        field: values.get(f"previous_{field}", "") for field in ("class", "number", "combined")
    }
    login_id = values.get("login_id", "").lower() or None
    return RosterEntry(row, fields, login_id, parse_position(previous_values))


def normalize_name(cell: str) -> str:
    words = ["".join(filter(str.isprintable, word)) for word in cell.split()]
    name = " ".join(filter(None, words))
    if not name or PLACEHOLDER_NAME_PATTERN.fullmatch(name):
        raise InvalidRowError("missing_name")
    if not any(character.isalpha() for character in name):
        raise InvalidRowError("invalid_name")
    # Short names are padded for alignment: "김 솔".
    return name.replace(" ", "") if HANGUL_NAME_PATTERN.fullmatch(name) else name


def parse_position(values: Mapping[str, str]) -> Position:
    grade_cell, class_cell, number_cell, combined_cell = (
        " ".join(unicodedata.normalize("NFKC", values.get(field, "")).split())
        for field in ("grade", "class", "number", "combined")
    )
    stated = parse_class(grade_cell, class_cell)
    combined = parse_combined_number(combined_cell) or parse_combined_number(number_cell)
    if combined is not None:
        if stated.grade not in (None, combined.grade) or stated.class_name not in (
            None,
            combined.class_name,
        ):
            raise InvalidRowError("conflicting_values")
        return combined
    # A "student number" column holds the number within the class, or an unrelated long ID.
    if NUMBER_PATTERN.fullmatch(combined_cell):
        number_cell = combined_cell
    elif combined_cell and stated.class_name is None:
        raise InvalidRowError("invalid_number")
    number = parse_integer(number_cell, NUMBER_PATTERN, "invalid_number")
    return Position(stated.grade, stated.class_name, number)


def parse_class(grade_cell: str, class_cell: str) -> Position:
    grade = parse_integer(grade_cell.replace(" 학년", "학년"), GRADE_PATTERN, "invalid_grade")
    if DATE_PATTERN.fullmatch(class_cell):
        raise InvalidRowError("invalid_class")
    if match := GRADE_AND_CLASS_PATTERN.fullmatch(class_cell):
        if grade not in (None, int(match[1])):
            raise InvalidRowError("conflicting_values")
        return Position(int(match[1]), normalize_class_name(match[2]))
    class_name = CLASS_LABEL_PATTERN.sub("", class_cell).removesuffix(".0")
    return Position(grade, normalize_class_name(class_name) or None)


def parse_combined_number(cell: str) -> Position | None:
    for pattern in COMBINED_NUMBER_PATTERNS:
        if match := pattern.fullmatch(cell.replace(",", "").removesuffix(".0")):
            if int(match[2]) == 0:
                return None
            return Position(int(match[1]), normalize_class_name(match[2]), int(match[3]))
    return None


def parse_integer(cell: str, pattern: re.Pattern[str], error_code: RowErrorCode) -> int | None:
    if not cell:
        return None
    match = pattern.fullmatch(cell.lower().removesuffix(".0"))
    if match is None:
        raise InvalidRowError(error_code)
    return int(match[1])
