from typing import Literal

from bellnote.tabular.errors import TabularErrorReason
from bellnote.tabular.records import Record

ImportErrorReason = (
    TabularErrorReason
    | Literal["missing_column", "invalid_value", "error_response", "other_school"]
)


class SchoolImportError(Exception):
    """The file is refused as a whole. `reason` is stable, for translation."""

    def __init__(
        self,
        reason: ImportErrorReason,
        message: str,
        row_number: int | None = None,
        column: str | None = None,
    ) -> None:
        super().__init__(message)
        self.reason = reason
        self.row_number = row_number
        self.column = column


def create_cell_error(
    record: Record, field: str, problem: str, reason: ImportErrorReason = "invalid_value"
) -> SchoolImportError:
    column = record.header.get_label(field)
    sheet = f"sheet {record.row.sheet_name}, " if record.row.sheet_name else ""
    value = record.get_value(field)[:40]
    message = f"{sheet}row {record.row.number}, column {column}: {value!r} {problem}"
    return SchoolImportError(reason, message, record.row.number, column)
