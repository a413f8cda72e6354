from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from bellnote.accounts.models import AccountAction
from bellnote.auth.schemas import MAX_LOGIN_ID_LENGTH, MAX_PASSWORD_LENGTH
from bellnote.schemas import ApiModel
from bellnote.schools.schemas import ClassName, Department, Grade
from bellnote.users.models import Language, Role
from bellnote.users.schemas import DisplayName

MAX_BATCH_SIZE = 50
MAX_ROSTER_ROW_COUNT = 3000
MAX_STUDENT_NUMBER = 99

StudentNumber = Annotated[int, Field(ge=1, le=MAX_STUDENT_NUMBER)]
ChosenLoginId = Annotated[
    str,
    StringConstraints(
        to_lower=True,
        min_length=4,
        max_length=MAX_LOGIN_ID_LENGTH,
        pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]*$",
    ),
]
AccountStatus = Literal["signed_in", "not_signed_in", "deactivated"]


class Account(ApiModel):
    id: UUID
    role: Role
    display_name: str
    login_id: str
    academic_year: int | None
    grade: int | None
    class_name: str | None
    department: str | None
    student_number: int | None
    is_active: bool
    must_change_password: bool
    last_sign_in_at: datetime | None


class AccountLogItem(ApiModel):
    id: UUID
    action: AccountAction
    actor_name: str | None
    created_at: datetime


class AccountDetail(Account):
    log: list[AccountLogItem]


class ClassSummary(ApiModel):
    grade: int
    class_name: str
    department: str | None
    student_count: int
    signed_in_count: int


class AccountSummary(ApiModel):
    """Counts of active accounts. An account is signed in once it has its own password."""

    student_count: int
    signed_in_count: int
    staff_count: int
    classes: list[ClassSummary]


class StudentFields(ApiModel):
    display_name: DisplayName
    grade: Grade
    class_name: ClassName
    department: Department | None = None
    student_number: StudentNumber | None = None


class NewStaffAccount(ApiModel):
    display_name: DisplayName
    login_id: ChosenLoginId | None = None


class AccountSelection(ApiModel):
    account_ids: list[UUID] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class ActivationRequest(AccountSelection):
    is_active: bool


class Credential(ApiModel):
    """The only place where a temporary password exists in plain text."""

    account: Account
    temporary_password: str


class SpreadsheetRow(ApiModel):
    display_name: DisplayName
    grade: Grade | None = None
    class_name: ClassName | None = None
    department: Department | None = None
    student_number: StudentNumber | None = None
    login_id: str = Field(max_length=MAX_LOGIN_ID_LENGTH)
    temporary_password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class SpreadsheetRequest(ApiModel):
    language: Language
    rows: list[SpreadsheetRow] = Field(min_length=1, max_length=MAX_ROSTER_ROW_COUNT)
