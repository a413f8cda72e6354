from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from bellnote.schemas import ApiModel
from bellnote.users.models import AccountType, Language, Role

MAX_DISPLAY_NAME_LENGTH = 40

DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)
]


class UserResponse(ApiModel):
    id: UUID
    role: Role
    account_type: AccountType
    display_name: str
    language: Language
    email: str | None
    login_id: str | None
    must_change_password: bool
    onboarding_completed: bool
    school_id: UUID | None
    school_name: str | None = None
    academic_year: int | None
    grade: int | None
    class_name: str | None
    department: str | None
    student_number: int | None
    created_at: datetime


class ProfileUpdate(ApiModel):
    display_name: DisplayName | None = None
    language: Language | None = None
