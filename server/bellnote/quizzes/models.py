from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Base, Entity
from bellnote.jobs.models import JobEntity


class QuestionType(StrEnum):
    MCQ = "mcq"
    SHORT = "short"


class QuestionStatus(StrEnum):
    ACTIVE = "active"
    # A correction of the note removed the question's quote.
    RETIRED = "retired"
    # The student reported the question. The row stays so that it is not generated again.
    VOIDED = "voided"


class ReportReason(StrEnum):
    WRONG_KEY = "wrongKey"
    UNCLEAR = "unclear"
    NOT_IN_NOTE = "notInNote"


class QuizKind(StrEnum):
    NOTE = "note"
    WEAK = "weak"
    RETRY = "retry"
    EXAM = "exam"


class QuizStatus(StrEnum):
    PREPARING = "preparing"
    READY = "ready"
    FAILED = "failed"


class QuizError(StrEnum):
    NOTE_TOO_SHORT = "note_too_short"
    AI_UNAVAILABLE = "ai_unavailable"


class AttemptResult(StrEnum):
    CORRECT = "correct"
    WRONG = "wrong"
    PENDING = "pending"


class WrongItemStatus(StrEnum):
    OPEN = "open"
    MASTERED = "mastered"


class Question(Entity):
    __tablename__ = "questions"
    __table_args__ = (Index(None, "user_id", "standard_code"),)

    # Orders a section's questions as they were written, most important first.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    note_id: Mapped[UUID] = mapped_column(ForeignKey("notes.id", ondelete="CASCADE"), index=True)
    section_id: Mapped[UUID] = mapped_column(
        ForeignKey("sections.id", ondelete="CASCADE"), index=True
    )
    standard_code: Mapped[str]
    type: Mapped[QuestionType]
    stem: Mapped[str]
    choices: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    answer: Mapped[str]
    explanation: Mapped[str]
    quote: Mapped[str]
    status: Mapped[QuestionStatus] = mapped_column(default=QuestionStatus.ACTIVE)
    report_reason: Mapped[ReportReason | None]
    # Null until the question is put in a quiz or answered.
    last_seen_at: Mapped[datetime | None]


class Quiz(JobEntity):
    __tablename__ = "quizzes"
    __table_args__ = (Index(None, "user_id", "started_at"),)

    kind: Mapped[QuizKind]
    title: Mapped[str | None]
    # The scope of a note, an exam and a weak-standards quiz respectively.
    note_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("notes.id", ondelete="CASCADE"), index=True
    )
    exam_note_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    standard_codes: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    requested_count: Mapped[int]
    status: Mapped[QuizStatus] = mapped_column(default=QuizStatus.PREPARING)
    # Why the quiz failed, or why a ready quiz has fewer than `requested_count` questions.
    error: Mapped[QuizError | None]
    # Null for a note's first set, which is prepared before the student asks for it.
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]


class QuizQuestion(Base):
    __tablename__ = "quiz_questions"

    quiz_id: Mapped[UUID] = mapped_column(
        ForeignKey("quizzes.id", ondelete="CASCADE"), primary_key=True
    )
    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    position: Mapped[int]


class Attempt(JobEntity):
    """One graded response. WrongItem, StandardStat and ReviewCard are derived from these rows."""

    __tablename__ = "attempts"
    __table_args__ = (
        UniqueConstraint("quiz_id", "question_id"),
        UniqueConstraint("user_id", "review_date", "question_id"),
    )

    # Orders attempts whose `created_at` is equal.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), index=True
    )
    quiz_id: Mapped[UUID | None] = mapped_column(ForeignKey("quizzes.id", ondelete="SET NULL"))
    # The day whose review this attempt belongs to.
    review_date: Mapped[date | None]
    # The notebook shows the answer, so its retries affect neither accuracy nor the schedule.
    is_notebook_retry: Mapped[bool]
    response: Mapped[str]
    result: Mapped[AttemptResult]


class WrongItem(Base):
    __tablename__ = "wrong_items"
    __table_args__ = (
        Index(None, "user_id", "last_missed_at", "question_id"),
        Index(None, "user_id", "status", "note_id"),
    )

    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    note_id: Mapped[UUID] = mapped_column(ForeignKey("notes.id", ondelete="CASCADE"), index=True)
    status: Mapped[WrongItemStatus]
    miss_count: Mapped[int]
    correct_streak: Mapped[int]
    # The response of the latest miss.
    last_response: Mapped[str]
    last_missed_at: Mapped[datetime]
    # The status that the student set, and the last attempt that existed at that time.
    marked_status: Mapped[WrongItemStatus | None]
    marked_after_sequence_number: Mapped[int | None] = mapped_column(BigInteger)


class StandardStat(Base):
    __tablename__ = "standard_stats"
    __table_args__ = (
        Index(None, "user_id", "sort_rank", "standard_code"),
        Index("ix_standard_stats_weak", "user_id", postgresql_where=text("is_weak")),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    standard_code: Mapped[str] = mapped_column(primary_key=True)
    correct: Mapped[int]
    total: Mapped[int]
    is_weak: Mapped[bool]
    sort_rank: Mapped[int]
