from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Base


class Standard(Base):
    """A catalogue's achievement standard, or one student's named topic when `user_id` is set.

    Both kinds share the `code` column, so sections, questions and statistics treat them alike.
    """

    __tablename__ = "standards"
    __table_args__ = (
        CheckConstraint("(user_id IS NULL) = (edition IS NOT NULL)", name="topic_or_catalogue"),
    )

    code: Mapped[str] = mapped_column(Text, primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The standard's sentence, or the topic's name.
    statement: Mapped[str] = mapped_column(Text)
    # The catalogue's course, or the subject under which the topic was created.
    course: Mapped[str] = mapped_column(Text)
    grade: Mapped[str | None] = mapped_column(Text)
    unit: Mapped[str | None] = mapped_column(Text)
    edition: Mapped[str | None] = mapped_column(Text)
