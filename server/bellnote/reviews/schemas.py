import datetime as dt
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from bellnote.quizzes.schemas import (
    DEFAULT_QUESTION_COUNT,
    LibraryName,
    QuestionCount,
    QuestionItem,
    StudyDate,
)
from bellnote.schemas import ApiModel


class ReviewReason(StrEnum):
    EXAM = "exam"
    TOMORROW = "tomorrow"
    WEAK = "weak"
    DUE = "due"


class ReviewQuestion(QuestionItem):
    subject: str
    reason: ReviewReason


class DailyReview(ApiModel):
    date: dt.date
    items: list[ReviewQuestion] = Field(description="The questions that are still to be answered.")
    next_cursor: None = None
    answered_count: int
    next_due_date: dt.date | None = Field(description="The next later day with a question due.")


class ExamSubjectPlan(ApiModel):
    subject: LibraryName
    date: StudyDate
    units: list[LibraryName] = Field(max_length=100)


class ExamInput(ApiModel):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]
    start_date: StudyDate
    subjects: list[ExamSubjectPlan] = Field([], max_length=30)

    @model_validator(mode="after")
    def check_subjects(self) -> Self:
        if len({plan.subject for plan in self.subjects}) < len(self.subjects):
            raise ValueError("subjects repeats a subject")
        return self


class ExamItem(ApiModel):
    id: UUID
    name: str | None = Field(description="Null for a calendar exam without a label.")
    start_date: dt.date
    end_date: dt.date
    is_from_calendar: bool
    subjects: list[ExamSubjectPlan]


class Readiness(StrEnum):
    UNTESTED = "untested"
    WEAK = "weak"
    SOLID = "solid"


class NextAction(StrEnum):
    QUIZ = "quiz"
    RETRY = "retry"
    READ = "read"


class UnitReadiness(ApiModel):
    subject: str
    unit: str
    readiness: Readiness
    next_action: NextAction
    note_count: int
    correct: int
    total: int
    open_wrong_count: int


class ExamQuizInput(ApiModel):
    """Without `subject` and `unit`, the quiz mixes the subjects that are still to be sat."""

    subject: LibraryName | None = None
    unit: LibraryName | None = None
    question_count: QuestionCount = DEFAULT_QUESTION_COUNT
