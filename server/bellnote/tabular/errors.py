from typing import Literal

TabularErrorReason = Literal["unreadable_file", "header_not_found", "file_too_large"]


class TabularError(Exception):
    """The file is not a readable table. `reason` is stable, for translation."""

    def __init__(
        self, reason: TabularErrorReason, message: str, row_number: int | None = None
    ) -> None:
        super().__init__(message if row_number is None else f"row {row_number}: {message}")
        self.reason = reason
        self.row_number = row_number
