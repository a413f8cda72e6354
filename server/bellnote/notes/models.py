from datetime import datetime
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import DateTime, ForeignKey, Index, Integer, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bellnote.database import Base


class SectionTable(TypedDict):
    headers: list[str]
    rows: list[list[str]]


class Note(Base):
    __tablename__ = "notes"
    __table_args__ = (Index("ix_notes_library", "user_id", "subject", "unit", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Null for a saved copy of a shared note, which never has page scans.
    upload_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("uploads.id", ondelete="SET NULL"), index=True
    )
    subject: Mapped[str] = mapped_column(Text)
    unit: Mapped[str] = mapped_column(Text)
    title: Mapped[str] = mapped_column(Text)
    shared_token: Mapped[str | None] = mapped_column(Text, unique=True)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))

    sections: Mapped[list["Section"]] = relationship(
        order_by="Section.position",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )


class Section(Base):
    __tablename__ = "sections"
    __table_args__ = (UniqueConstraint("note_id", "position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    note_id: Mapped[UUID] = mapped_column(ForeignKey("notes.id", ondelete="CASCADE"))
    position: Mapped[int]
    heading: Mapped[str] = mapped_column(Text)
    body: Mapped[str] = mapped_column(Text)
    tables: Mapped[list[SectionTable]] = mapped_column(JSONB, default=list)
    flow: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    exam_points: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # At least one `Standard.code`, best match first.
    standard_codes: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # 1-based page numbers of the note's upload.
    source_pages: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
