from typing import Literal, TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Base, Entity
from bellnote.schools.names import build_search_text, list_bigrams

SchoolLevel = Literal["elementary", "middle", "high", "other"]


class StoredPeriod(TypedDict):
    no: int
    start: str
    end: str


def get_default_search_text(context: DefaultExecutionContext) -> str:
    values = context.get_current_parameters()  # type: ignore[no-untyped-call]
    return build_search_text(values["name"], values.get("english_name"))


def get_default_search_bigrams(context: DefaultExecutionContext) -> list[str]:
    return list_bigrams(get_default_search_text(context))


class School(Entity):
    __tablename__ = "schools"
    __table_args__ = (
        UniqueConstraint("office_code", "school_code"),
        Index(None, "search_bigrams", postgresql_using="gin"),
    )

    office_code: Mapped[str]
    school_code: Mapped[str]
    name: Mapped[str]
    english_name: Mapped[str | None]
    address: Mapped[str | None]
    level: Mapped[SchoolLevel] = mapped_column(Text, default="other")
    search_text: Mapped[str] = mapped_column(default=get_default_search_text)
    search_bigrams: Mapped[list[str]] = mapped_column(
        ARRAY(Text), default=get_default_search_bigrams, deferred=True
    )
    # Null until staff enter the bell times; NEIS does not publish them.
    bell_schedule: Mapped[list[StoredPeriod] | None] = mapped_column(JSONB(none_as_null=True))


class SchoolClass(Base):
    """A class that has lessons. `department` is "" unless it separates classes of one name."""

    __tablename__ = "school_classes"

    school_id: Mapped[UUID] = mapped_column(
        ForeignKey("schools.id", ondelete="CASCADE"), primary_key=True
    )
    academic_year: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    grade: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    class_name: Mapped[str] = mapped_column(primary_key=True)
    department: Mapped[str] = mapped_column(primary_key=True, default="")
