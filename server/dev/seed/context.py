from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.schools.models import School
from bellnote.users.models import Language, User


@dataclass(frozen=True)
class SeedSchool:
    """An invented school. Both test students and all classmates are in grade 2, class 3."""

    language: Language
    school: School
    personal_student: User
    school_student: User
    teacher: User
    classmates: list[User]

    @property
    def students(self) -> list[User]:
        """The students that have a test login."""
        return [self.personal_student, self.school_student]


@dataclass(frozen=True)
class SeedContext:
    session: AsyncSession
    adapters: Adapters
    now: datetime
    today: date
    schools: list[SeedSchool]
