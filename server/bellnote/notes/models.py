from datetime import datetime
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import Computed, DateTime, ForeignKey, Index, Integer, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bellnote.database import Base

# Pads each number to four digits, so that "2. Cells" sorts before "10. Genes".
UNIT_SORT_KEY_SQL = (
    r"regexp_replace(regexp_replace(unit, '(\d+)', '000\1', 'g'), '0*(\d{4})', '\1', 'g')"
)


class SectionTable(TypedDict):
    headers: list[str]
    rows: list[list[str]]


class Note(Base):
    __tablename__ = "notes"
    __table_args__ = (
        Index("ix_notes_library", "user_id", "subject", "unit_sort_key", "unit", "created_at"),
        UniqueConstraint("source_note_id", "user_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Null for a saved copy of a shared note, which never has page scans.
    upload_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("uploads.id", ondelete="SET NULL"), index=True
    )
    # The shared note that this one was saved from, while that note exists.
    source_note_id: Mapped[UUID | None] = mapped_column(ForeignKey("notes.id", ondelete="SET NULL"))
    subject: Mapped[str] = mapped_column(Text)
    unit: Mapped[str] = mapped_column(Text)
    unit_sort_key: Mapped[str] = mapped_column(Text, Computed(UNIT_SORT_KEY_SQL, persisted=True))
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


class Bookmark(Base):
    __tablename__ = "bookmarks"
    __table_args__ = (Index("ix_bookmarks_recent", "user_id", "created_at"),)

    section_id: Mapped[UUID] = mapped_column(
        ForeignKey("sections.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    note_id: Mapped[UUID] = mapped_column(ForeignKey("notes.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]


class ReadPosition(Base):
    __tablename__ = "read_positions"
    __table_args__ = (Index("ix_read_positions_recent", "user_id", "read_at"),)

    note_id: Mapped[UUID] = mapped_column(
        ForeignKey("notes.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    section_id: Mapped[UUID] = mapped_column(
        ForeignKey("sections.id", ondelete="CASCADE"), index=True
    )
    # The fraction of the section's height above the top of the screen.
    offset: Mapped[float]
    read_at: Mapped[datetime]


class SearchDocument(Base):
    """A note's text in searchable form. `search_index.py` derives every column."""

    __tablename__ = "note_search_documents"
    __table_args__ = (
        # Every search would have to scan the pending list that `fastupdate` keeps.
        Index(
            "ix_note_search_documents_keys",
            "keys",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    note_id: Mapped[UUID] = mapped_column(
        ForeignKey("notes.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID]
    created_at: Mapped[datetime]
    text: Mapped[str]
    keys: Mapped[list[int]] = mapped_column(ARRAY(Integer))
