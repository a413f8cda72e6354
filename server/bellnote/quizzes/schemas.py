from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from bellnote.quizzes.models import (
    AttemptResult,
    QuestionType,
    QuizError,
    QuizKind,
    QuizStatus,
    ReportReason,
    WrongItemStatus,
)
from bellnote.schemas import ApiModel, reject_unstorable_text

MIN_QUESTION_COUNT = 5
MAX_QUESTION_COUNT = 20
DEFAULT_QUESTION_COUNT = 10

QuestionCount = Annotated[int, Field(ge=MIN_QUESTION_COUNT, le=MAX_QUESTION_COUNT)]
# Bounded so that date arithmetic cannot overflow.
StudyDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]
LibraryName = Annotated[
    str, StringConstraints(min_length=1, max_length=200), AfterValidator(reject_unstorable_text)
]


class QuizInput(ApiModel):
    note_id: UUID | None = None
    weak_only: bool = False
    question_count: QuestionCount = DEFAULT_QUESTION_COUNT

    @model_validator(mode="after")
    def check_scope(self) -> Self:
        if self.weak_only == (self.note_id is not None):
            raise ValueError("set exactly one of noteId and weakOnly")
        return self


class QuestionItem(ApiModel):
    """A question as it is asked, without its key."""

    id: UUID
    type: QuestionType
    stem: str
    choices: list[str] | None
    standard_code: str


class QuizSummary(ApiModel):
    id: UUID
    kind: QuizKind
    title: str | None
    note_id: UUID | None
    status: QuizStatus


class QuizDetail(QuizSummary):
    error: QuizError | None = Field(
        description="Why the quiz failed, or why it has fewer questions than requestedCount."
    )
    requested_count: int
    is_completed: bool
    questions: list[QuestionItem]


class AnswerInput(ApiModel):
    question_id: UUID
    response: str = Field(max_length=500, description="The choice's text; empty when skipped.")


class AttemptsInput(ApiModel):
    quiz_id: UUID | None = None
    review_date: StudyDate | None = Field(None, description="Set for the answers of a review.")
    answers: list[AnswerInput] = Field(min_length=1, max_length=MAX_QUESTION_COUNT)

    @model_validator(mode="after")
    def check_answers(self) -> Self:
        if self.quiz_id and self.review_date:
            raise ValueError("set at most one of quizId and reviewDate")
        if len({answer.question_id for answer in self.answers}) < len(self.answers):
            raise ValueError("answers repeats a questionId")
        return self


class QuestionSource(ApiModel):
    note_id: UUID
    note_title: str
    subject: str
    section_id: UUID
    section_heading: str
    source_pages: list[int]


class ExplainedQuestion(ApiModel):
    """A question that the student has attempted, with its key."""

    question_id: UUID
    type: QuestionType
    stem: str
    choices: list[str] | None
    standard_code: str
    answer: str
    explanation: str
    source: QuestionSource


class AttemptItem(ExplainedQuestion):
    id: UUID
    response: str
    result: AttemptResult
    notebook_status: WrongItemStatus | None = Field(description="Null if never missed.")


class GradedAttempts(ApiModel):
    items: list[AttemptItem]
    next_cursor: None = None
    skipped_question_ids: list[UUID] = Field(
        description="Questions that were reported, retired or deleted before the answer arrived."
    )


class StandardBreakdown(ApiModel):
    standard_code: str
    statement: str
    correct: int
    total: int
    is_weak: bool = Field(description="By all of the student's attempts, not only these.")


class Results(ApiModel):
    items: list[AttemptItem]
    standards: list[StandardBreakdown]


class DecisionInput(ApiModel):
    is_correct: bool


class ReportInput(ApiModel):
    reason: ReportReason


class WrongItemFilter(ApiModel):
    subject: LibraryName | None = None
    unit: LibraryName | None = None
    status: WrongItemStatus | None = None


class WrongItemDetail(ExplainedQuestion):
    status: WrongItemStatus
    miss_count: int
    correct_streak: int
    response: str = Field(description="The response of the latest miss.")
    last_missed_at: datetime


class WrongItemStatusInput(ApiModel):
    status: WrongItemStatus


class SubjectWrongCounts(ApiModel):
    subject: str
    open_count: int
    mastered_count: int


class StandardStatItem(ApiModel):
    standard_code: str
    statement: str
    subject: str
    correct: int
    total: int
    accuracy: float
    is_weak: bool
    has_enough_data: bool


class ProgressSummary(ApiModel):
    open_wrong_item_count: int
    weak_standard_count: int
    weak_accuracy_threshold: float
    min_attempt_count: int
