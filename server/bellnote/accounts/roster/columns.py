"""Finds a roster's header and addresses the cells below it by field name."""

from collections.abc import Iterator, Set

from bellnote.accounts.errors import EmptyRosterError, RepeatedRosterColumnsError
from bellnote.tabular.errors import TabularError
from bellnote.tabular.records import Header, Record, create_header, normalize_label, read_records
from bellnote.tabular.rows import Row

RowKey = tuple[str | None, int]

PLAIN_POSITION_ALIASES = {
    "grade": ["학년", "grade", "grade level", "year"],
    "class": [
        *["반", "학급", "반명", "학급명", "학년 반"],
        *["class", "class name", "class no", "class number", "homeroom"],
    ],
    "number": ["번호", "출석 번호", "번", "number", "no", "roll number"],
    "combined": ["학번", "student number", "student no", "student id", "id"],
}
NEW_POSITION_ALIASES = {
    "grade": ["진급 학년", "새 학년", "신 학년", "new grade"],
    "class": ["진급 반", "새 반", "신 반", "배정 반", "new class"],
    "number": ["진급 번호", "새 번호", "신 번호", "new number"],
    "combined": ["진급 학번", "새 학번", "신 학번", "new student number"],
}
COLUMN_ALIASES = {
    "name": [
        *["이름", "성명", "학생명", "학생 이름", "학생 성명", "성명(한글)"],
        *["name", "student name", "full name"],
    ],
    "department": ["학과", "학과명", "department"],
    "login_id": ["아이디", "로그인 아이디", "로그인 ID", "login ID"],
    "previous_class": ["이전 반", "구 반", "작년 반", "previous class"],
    "previous_number": ["이전 번호", "구 번호", "작년 번호", "previous number"],
    "previous_combined": ["이전 학번", "구 학번", "작년 학번", "previous student number"],
} | {field: NEW_POSITION_ALIASES[field] + plain for field, plain in PLAIN_POSITION_ALIASES.items()}
# Beside a "new class" column, the plain columns hold the previous position.
PROMOTION_ALIASES = (
    COLUMN_ALIASES
    | NEW_POSITION_ALIASES
    | {
        f"previous_{field}": COLUMN_ALIASES[f"previous_{field}"] + PLAIN_POSITION_ALIASES[field]
        for field in ("class", "number", "combined")
    }
)
CLASS_FIELDS = {"class", "combined"}
TEXT_FIELDS = {"department", "login_id"}
MERGEABLE_FIELDS = ("grade", "class", "department")


def get_row_key(row: Row) -> RowKey:
    return row.sheet_name, row.number


def read_columns(rows: list[Row]) -> dict[RowKey, dict[str, str]] | None:
    """Return the cells by field name of each row below a header, or None without a header."""
    try:
        records = list(read_records(rows, COLUMN_ALIASES, has_name_field))
    except TabularError as error:
        # Without columns, the one text in a row is read as the name.
        if any(map(has_text_field_label, rows)):
            raise EmptyRosterError from error
        return None
    headers = {header: resolve_header(header) for header in {record.header for record in records}}
    records = [Record(row, headers[header]) for row, header in records]
    values_by_row = {
        get_row_key(record.row): {field: record.get_value(field) for field in COLUMN_ALIASES}
        for record in records
    }
    for field in MERGEABLE_FIELDS:
        for record, value in fill_merged_cells(records, field):
            values_by_row[get_row_key(record.row)][field] = value
    return values_by_row


def parse_header_line(line: str) -> list[str] | None:
    """Return the fields of a header that is separated by spaces only, in column order."""
    indexes = create_header(line.split(), COLUMN_ALIASES).column_indexes
    return sorted(indexes, key=indexes.__getitem__) if has_name_field(indexes.keys()) else None


def has_name_field(fields: Set[str]) -> bool:
    return "name" in fields


def has_text_field_label(row: Row) -> bool:
    return not TEXT_FIELDS.isdisjoint(create_header(row.cells, COLUMN_ALIASES).column_indexes)


def resolve_header(header: Header) -> Header:
    """Refuse a field with two columns, and tell a new position from the previous one."""
    labels = [normalize_label(label) for label in header.labels]
    if any(labels.count(labels[index]) > 1 for index in header.column_indexes.values()):
        raise RepeatedRosterColumnsError
    has_both_positions = all(
        CLASS_FIELDS & create_header(header.labels, aliases).column_indexes.keys()
        for aliases in (PLAIN_POSITION_ALIASES, NEW_POSITION_ALIASES)
    )
    return create_header(header.labels, PROMOTION_ALIASES) if has_both_positions else header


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
