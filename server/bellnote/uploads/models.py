from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Integer
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Base
from bellnote.jobs.models import JobEntity
from bellnote.uploads.schemas import UploadFailure, UploadKind, UploadStage, UploadStatus


class Upload(JobEntity):
    __tablename__ = "uploads"
    __table_args__ = (Index(None, "user_id"),)

    kind: Mapped[UploadKind]
    file_name: Mapped[str | None]
    # The subject that the student chose, if any.
    subject: Mapped[str | None]
    page_count: Mapped[int]
    status: Mapped[UploadStatus] = mapped_column(default=UploadStatus.QUEUED)
    stage: Mapped[UploadStage] = mapped_column(default=UploadStage.READING)
    read_page_count: Mapped[int] = mapped_column(default=0)
    written_page_count: Mapped[int] = mapped_column(default=0)
    skipped_pages: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    error: Mapped[UploadFailure | None]
    outline: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    is_dismissed: Mapped[bool] = mapped_column(default=False)


class UploadPage(Base):
    """A page of an unfinished upload."""

    __tablename__ = "upload_pages"

    upload_id: Mapped[UUID] = mapped_column(
        ForeignKey("uploads.id", ondelete="CASCADE"), primary_key=True
    )
    number: Mapped[int] = mapped_column(primary_key=True)
    # The position of the page's file among the uploaded files.
    file_index: Mapped[int]
    # The position of the page in its PDF; 0 for a photo.
    page_index: Mapped[int]
    # Null until the page image is stored, which for a photo is when it is received.
    text: Mapped[str | None]


class UploadBatch(Base):
    """The model's output for a few pages, kept so that a retry repeats only the other pages."""

    __tablename__ = "upload_batches"

    upload_id: Mapped[UUID] = mapped_column(
        ForeignKey("uploads.id", ondelete="CASCADE"), primary_key=True
    )
    first_page: Mapped[int] = mapped_column(primary_key=True)
    page_numbers: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    output: Mapped[dict[str, Any]]
