from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from bellnote.schemas import ApiModel

MAX_MESSAGE_LENGTH = 4_000
MAX_QUOTE_LENGTH = 4_000


class MessageRole(StrEnum):
    USER = "user"
    TUTOR = "tutor"


class ReplyKind(StrEnum):
    HINT = "hint"
    ANSWER = "answer"
    EXPLANATION = "explanation"
    SUPPORT = "support"


class ThreadCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id returns its thread.")
    note_id: UUID | None = None
    quote: str | None = Field(default=None, max_length=MAX_QUOTE_LENGTH)
    question_id: UUID | None = Field(default=None, description="A wrong-answer notebook item.")


class MessageCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Repeat it to resend the message.")
    text: str = Field(default="", max_length=MAX_MESSAGE_LENGTH)
    image: UploadFile | None = None


class ThreadContextResponse(ApiModel):
    note_id: UUID | None
    note_title: str | None
    question_id: UUID | None
    question_stem: str | None


class ThreadResponse(ThreadContextResponse):
    id: UUID
    title: str
    quote: str | None
    last_message_text: str | None
    updated_at: datetime


class MessageResponse(ApiModel):
    id: UUID
    role: MessageRole
    text: str
    has_image: bool
    kind: ReplyKind | None = Field(description="Null for the student's messages.")
    hint_number: int | None = Field(description="Counted per problem, from 1.")
    reply_to_id: UUID | None
    at: datetime = Field(validation_alias="created_at")
