import datetime as dt
from typing import Literal
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, ForeignKeyConstraint, SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.clock import ACADEMIC_YEAR_START_MONTH
from bellnote.database import Base
from bellnote.schools.models import StoredPeriod

# Imported and staff rows are stored side by side, so neither overwrites the other.
DataSource = Literal["import", "staff"]
EntryKind = Literal["regular", "exam", "holiday"]
DayKind = Literal["normal", "exam", "holiday", "cancelledPeriods"]

ALL_GRADES = 0


class SchoolKeyMixin:
    school_id: Mapped[UUID] = mapped_column(
        ForeignKey("schools.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class UserKeyMixin:
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class ClassLesson(SchoolKeyMixin, Base):
    """`class_name` is "" for a moving elective; `subject` is "" where staff freed the period."""

    __tablename__ = "class_lessons"

    grade: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    class_name: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    department: Mapped[str] = mapped_column(primary_key=True, default="")
    period: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    source: Mapped[DataSource] = mapped_column(Text, primary_key=True, default="import")
    subject: Mapped[str] = mapped_column(primary_key=True)
    room: Mapped[str | None]
    kind: Mapped[EntryKind] = mapped_column(Text, default="regular")
    exam_name: Mapped[str | None]
    is_make_up: Mapped[bool] = mapped_column(default=False)
    academic_year: Mapped[int] = mapped_column(
        SmallInteger,
        Computed(
            f"date_part('year', date - interval '{ACADEMIC_YEAR_START_MONTH - 1} months')",
            persisted=True,
        ),
    )


class CalendarEvent(SchoolKeyMixin, Base):
    """An imported calendar row for one grade, or for ALL_GRADES."""

    __tablename__ = "calendar_events"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    grade: Mapped[int] = mapped_column(SmallInteger, primary_key=True, default=ALL_GRADES)
    name: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[EntryKind] = mapped_column(Text, primary_key=True, default="regular")


class DayStatus(SchoolKeyMixin, Base):
    """Entered by staff for the school (ALL_GRADES), a grade (`class_name` "") or a class.

    A scope has at most two rows a date: one of kind cancelledPeriods and one of any other kind.
    """

    __tablename__ = "day_statuses"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    grade: Mapped[int] = mapped_column(SmallInteger, primary_key=True, default=ALL_GRADES)
    class_name: Mapped[str] = mapped_column(primary_key=True, default="")
    department: Mapped[str] = mapped_column(primary_key=True, default="")
    kind: Mapped[DayKind] = mapped_column(Text, primary_key=True)
    label: Mapped[str | None]
    periods: Mapped[list[StoredPeriod] | None] = mapped_column(JSONB(none_as_null=True))
    cancelled: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=list)


class TimetableSettings(UserKeyMixin, Base):
    __tablename__ = "timetable_settings"

    bell_schedule: Mapped[list[StoredPeriod] | None] = mapped_column(JSONB(none_as_null=True))
    # Identifies the academic year and class for which the overrides were entered or last kept.
    enrollment_key: Mapped[str | None]


class Elective(UserKeyMixin, Base):
    __tablename__ = "electives"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    room: Mapped[str | None]


class TimetableOverride(UserKeyMixin, Base):
    __tablename__ = "timetable_overrides"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "elective_id"],
            ["electives.user_id", "electives.id"],
            name="fk_timetable_overrides_elective",
            ondelete="CASCADE",
        ),
    )

    weekday: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    period: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    elective_id: Mapped[UUID | None]
    subject: Mapped[str | None]
    room: Mapped[str | None]
    memo: Mapped[str | None]


class PersonalDayStatus(UserKeyMixin, Base):
    __tablename__ = "personal_day_statuses"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    kind: Mapped[Literal["holiday", "exam"]] = mapped_column(Text)
    label: Mapped[str | None]
    periods: Mapped[list[StoredPeriod] | None] = mapped_column(JSONB(none_as_null=True))


class PersonalCancellation(UserKeyMixin, Base):
    __tablename__ = "personal_cancellations"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    period: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
