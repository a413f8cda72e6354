"""The audience of a notice, an assessment or a club: the school, or some grades and classes."""

from datetime import UTC, datetime
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from bellnote.schemas import ApiModel
from bellnote.schools.schemas import ClassName, Department, Grade

MAX_TARGET_COUNT = 100

StoredAudience = list[dict[str, Any]]
# The bounds keep time zone conversions inside the range of `datetime`.
Deadline = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
]


class AudienceTarget(ApiModel):
    """A grade, or one of its classes. `department` separates classes that share a name."""

    grade: Grade
    class_name: ClassName | None = None
    department: Department | None = None

    @model_validator(mode="after")
    def validate_department(self) -> Self:
        if self.department is not None and self.class_name is None:
            raise ValueError("department requires className")
        return self

    def includes_target(self, other: "AudienceTarget") -> bool:
        return (
            self.grade == other.grade
            and self.class_name in (None, other.class_name)
            and self.department in (None, other.department)
        )


def remove_redundant_targets(targets: list[AudienceTarget]) -> list[AudienceTarget]:
    """Return targets that do not overlap, so that each student matches at most one."""
    kept_targets: list[AudienceTarget] = []
    for target in targets:
        is_covered = any(other != target and other.includes_target(target) for other in targets)
        if not is_covered and target not in kept_targets:
            kept_targets.append(target)
    return kept_targets


AudienceTargets = Annotated[
    list[AudienceTarget],
    Field(max_length=MAX_TARGET_COUNT, description="An empty list is the whole school."),
    AfterValidator(remove_redundant_targets),
]


class AudienceClass(ApiModel):
    grade: int
    class_name: str
    department: str | None = Field(description="Null unless it separates classes of one name.")
    student_count: int


class AudienceMember(ApiModel):
    """What staff see of a student in a list of submissions or applications."""

    id: UUID
    display_name: str
    grade: int | None
    class_name: str | None
    student_number: int | None
