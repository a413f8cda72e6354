from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Entity
from bellnote.tutor.schemas import MessageRole, ReplyKind


class ChatThread(Entity):
    __tablename__ = "chat_threads"
    __table_args__ = (Index(None, "user_id", "updated_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    note_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("notes.id", ondelete="SET NULL"), index=True
    )
    question_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("questions.id", ondelete="SET NULL"), index=True
    )
    quote: Mapped[str | None]
    title: Mapped[str]
    # Null until the first message; such a thread is not listed.
    last_message_text: Mapped[str | None]
    updated_at: Mapped[datetime]


class ChatProblem(Entity):
    """A problem that the student asked about. Its answers are never sent to the app."""

    __tablename__ = "chat_problems"

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("chat_threads.id", ondelete="CASCADE"), index=True
    )
    statement: Mapped[str]
    # The problem as the student gave it. A hint may mention the values that occur here.
    given_text: Mapped[str]
    # The final answer, followed by other ways to write it.
    answers: Mapped[list[str]] = mapped_column(ARRAY(Text))
    hint_count: Mapped[int]


class ChatMessage(Entity):
    __tablename__ = "chat_messages"
    __table_args__ = (Index(None, "thread_id", "sequence_number"),)

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("chat_threads.id", ondelete="CASCADE"))
    role: Mapped[MessageRole]
    text: Mapped[str]
    image_key: Mapped[str | None]
    # The remaining columns are null for the student's messages.
    reply_to_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("chat_messages.id", ondelete="CASCADE"), unique=True
    )
    problem_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("chat_problems.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[ReplyKind | None]
    hint_number: Mapped[int | None]

    @property
    def has_image(self) -> bool:
        return self.image_key is not None
