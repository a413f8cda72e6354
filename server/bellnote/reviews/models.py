import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bellnote.database import Base, Entity


class ReviewCard(Base):
    """The FSRS schedule of one active, answered question, derived from its attempts."""

    __tablename__ = "review_cards"
    __table_args__ = (
        Index(None, "user_id", "due_date", "question_id"),
        Index(None, "user_id", "standard_code", "due_date"),
    )

    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    note_id: Mapped[UUID] = mapped_column(ForeignKey("notes.id", ondelete="CASCADE"), index=True)
    standard_code: Mapped[str]
    due_date: Mapped[dt.date]
    last_answer_date: Mapped[dt.date]
    # The last daily review that included the question.
    last_review_date: Mapped[dt.date | None]


class Exam(Entity):
    """An exam that the student added, or the student's plan for an exam of the calendar."""

    __tablename__ = "exams"
    __table_args__ = (Index(None, "user_id", "end_date"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str]
    start_date: Mapped[dt.date]
    # The latest of `start_date` and the subjects' dates.
    end_date: Mapped[dt.date]

    subjects: Mapped[list["ExamSubject"]] = relationship(
        order_by="(ExamSubject.date, ExamSubject.subject)",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="selectin",
    )


class ExamSubject(Base):
    __tablename__ = "exam_subjects"

    exam_id: Mapped[UUID] = mapped_column(
        ForeignKey("exams.id", ondelete="CASCADE"), primary_key=True
    )
    subject: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[dt.date]
    # Unit names, so that notes added to a unit later are in scope too.
    units: Mapped[list[str]] = mapped_column(ARRAY(Text))
