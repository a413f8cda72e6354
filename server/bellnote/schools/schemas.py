from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from bellnote.schemas import ApiModel
from bellnote.schools.classes import MAX_GRADE, normalize_class_name
from bellnote.schools.models import SchoolLevel

Grade = Annotated[int, Field(ge=1, le=MAX_GRADE)]
ClassName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=20),
    AfterValidator(normalize_class_name),
]
Department = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]


class SchoolSummary(ApiModel):
    id: UUID
    name: str
    english_name: str | None
    address: str | None
    office_code: str
    school_code: str
    level: SchoolLevel


class SchoolClassItem(ApiModel):
    grade: int
    class_name: str
    department: str | None = Field(description="Null unless it separates classes of one name.")


class SchoolClassList(ApiModel):
    items: list[SchoolClassItem] = Field(description="Empty if the school has no timetable.")
    next_cursor: None = None
    grade_count: int


class ClassSelection(ApiModel):
    school_id: UUID
    grade: Grade
    class_name: ClassName
    department: Department | None = None
    keep_electives: bool = True
