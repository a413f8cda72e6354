from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from bellnote.accounts.schemas import (
    MAX_BATCH_SIZE,
    MAX_ROSTER_ROW_COUNT,
    Account,
    Credential,
    StudentFields,
)
from bellnote.schemas import ApiModel

MAX_PASTED_TEXT_LENGTH = 200_000

AcademicYear = Annotated[int, Field(ge=2000, le=2100)]
RowAction = Literal["create", "update", "unchanged", "choose"]
RowErrorCode = Literal[
    "missing_name",
    "invalid_name",
    "missing_class",
    "invalid_grade",
    "invalid_class",
    "invalid_number",
    "invalid_department",
    "conflicting_values",
    "unclear_row",
    "duplicate_row",
    "duplicate_number",
    "unknown_login_id",
]


class PastedRoster(ApiModel):
    text: str = Field(min_length=1, max_length=MAX_PASTED_TEXT_LENGTH)
    academic_year: AcademicYear | None = None


class RowError(ApiModel):
    row_number: int
    sheet_name: str | None
    code: RowErrorCode
    text: str = Field(description="The start of the row, to help staff find it.")


class RosterRow(StudentFields):
    account_id: UUID | None = Field(default=None, description="Null creates an account.")
    occurrence: int = Field(
        default=1,
        ge=1,
        le=MAX_ROSTER_ROW_COUNT,
        description="2 for the second of two students that share every other field.",
    )


class PreviewRow(StudentFields):
    action: RowAction
    account_id: UUID | None
    candidate_ids: list[UUID] = Field(description="Accounts that could be this student.")
    suggested_account_id: UUID | None = Field(
        description="The only account of an earlier year with this name. Staff must confirm it."
    )


class RosterPreview(ApiModel):
    academic_year: int
    academic_year_options: list[int]
    rows: list[PreviewRow]
    errors: list[RowError]
    accounts: list[Account] = Field(description="Every account that the other fields refer to.")
    leaver_ids: list[UUID] = Field(
        description="Active students of an earlier year who have graduated or are not listed."
    )


class RosterBatch(ApiModel):
    academic_year: AcademicYear
    rows: list[RosterRow] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class RosterBatchResult(ApiModel):
    credentials: list[Credential]
    updated_count: int
    existing_accounts: list[Account] = Field(
        description="Rows to create that already have an account, as after a lost response."
    )
