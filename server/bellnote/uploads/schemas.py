from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from bellnote.schemas import ApiModel
from bellnote.uploads.limits import MAX_PAGE_COUNT, MAX_REQUEST_BYTES, MAX_SUBJECT_LENGTH


class UploadKind(StrEnum):
    IMAGE = "image"
    PDF = "pdf"


class UploadStatus(StrEnum):
    QUEUED = "queued"
    PROCESSING = "processing"
    DONE = "done"
    FAILED = "failed"


class UploadStage(StrEnum):
    READING = "reading"
    WRITING = "writing"
    FINISHED = "finished"


class UploadFailure(StrEnum):
    AI_UNAVAILABLE = "ai_unavailable"
    AI_INVALID_OUTPUT = "ai_invalid_output"
    AI_REFUSED = "ai_refused"
    FILE_DAMAGED = "file_damaged"
    IMAGE_TOO_MANY_PIXELS = "image_too_many_pixels"
    NO_READABLE_PAGES = "no_readable_pages"
    PROCESSING_FAILED = "processing_failed"


class UploadCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id returns its upload.")
    subject: str = Field(default="", max_length=MAX_SUBJECT_LENGTH)
    # Declared for the app's form. The server enforces both with their own error codes.
    files: list[UploadFile] = Field(
        description="Photos and PDFs, in page order.",
        json_schema_extra={"maxItems": MAX_PAGE_COUNT, "x-maxBytes": MAX_REQUEST_BYTES},
    )


class SkippedPageResponse(ApiModel):
    page: int
    reason: Literal["blank", "unreadable"]
    detail: str | None = Field(description="An explanation in the student's language.")


class UploadNoteResponse(ApiModel):
    id: UUID
    subject: str
    unit: str
    title: str


class UploadResponse(ApiModel):
    id: UUID
    kind: UploadKind
    file_name: str | None = Field(description="The first PDF's name; null for photos.")
    subject: str | None
    status: UploadStatus
    stage: UploadStage = Field(description="The running stage, or the one that failed.")
    pages: int
    read_page_count: int
    written_page_count: int
    skipped_pages: list[SkippedPageResponse]
    error: UploadFailure | None
    is_preparing_questions: bool
    note_ids: list[UUID]
    notes: list[UploadNoteResponse]
    created_at: datetime
