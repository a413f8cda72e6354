from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey, Integer, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Base


class Upload(Base):
    __tablename__ = "uploads"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    page_count: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))


class UploadPage(Base):
    __tablename__ = "upload_pages"

    upload_id: Mapped[UUID] = mapped_column(
        ForeignKey("uploads.id", ondelete="CASCADE"), primary_key=True
    )
    number: Mapped[int] = mapped_column(primary_key=True)
    # The position of the page's PDF among the uploaded files, and of the page in that PDF.
    # Both are null for a photo, which is converted when it is received.
    pdf_file_index: Mapped[int | None]
    pdf_page_index: Mapped[int | None]
    # Null until the page image is stored.
    text: Mapped[str | None] = mapped_column(Text)


class UploadBatch(Base):
    """The model's output for a few pages, kept so that a retry repeats only the other pages."""

    __tablename__ = "upload_batches"

    upload_id: Mapped[UUID] = mapped_column(
        ForeignKey("uploads.id", ondelete="CASCADE"), primary_key=True
    )
    first_page: Mapped[int] = mapped_column(primary_key=True)
    page_numbers: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    output: Mapped[dict[str, Any]] = mapped_column(JSONB)
