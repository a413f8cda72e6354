from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Entity


class Role(StrEnum):
    STUDENT = "student"
    STAFF = "staff"


class AccountType(StrEnum):
    PERSONAL = "personal"
    SCHOOL = "school"


class Language(StrEnum):
    KOREAN = "ko"
    ENGLISH = "en"


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(
            "account_type <> 'personal' OR (email IS NOT NULL AND role = 'student')",
            name="personal_account",
        ),
        CheckConstraint(
            "account_type <> 'school' OR (login_id IS NOT NULL AND school_id IS NOT NULL)",
            name="school_account",
        ),
        Index(None, "school_id", "grade", "class_name"),
    )

    role: Mapped[Role]
    account_type: Mapped[AccountType]
    display_name: Mapped[str]
    language: Mapped[Language] = mapped_column(default=Language.KOREAN)
    email: Mapped[str | None] = mapped_column(unique=True)
    onboarding_completed: Mapped[bool] = mapped_column(default=False)

    login_id: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    must_change_password: Mapped[bool] = mapped_column(default=False)
    is_active: Mapped[bool] = mapped_column(default=True)
    last_sign_in_at: Mapped[datetime | None]

    school_id: Mapped[UUID | None] = mapped_column(ForeignKey("schools.id"))
    academic_year: Mapped[int | None]
    grade: Mapped[int | None]
    class_name: Mapped[str | None]
    department: Mapped[str | None]
    student_number: Mapped[int | None]

    def get_school_id(self) -> UUID:
        """Return `school_id` of a user known to have a school, as every school account does."""
        if self.school_id is None:
            raise ValueError(f"User {self.id} has no school_id")
        return self.school_id


class PendingMediaDeletion(Entity):
    """The directory of a deleted account, until its files are removed."""

    __tablename__ = "pending_media_deletions"

    media_key: Mapped[str]
