import datetime as dt
from itertools import pairwise
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from bellnote.meals.schemas import DayMeal
from bellnote.schemas import ApiModel, ResponseModel
from bellnote.schools.models import StoredPeriod

MAX_PERIOD_NUMBER = 12
SCHOOL_WEEKDAY_COUNT = 5
MAX_CELL_COUNT = SCHOOL_WEEKDAY_COUNT * MAX_PERIOD_NUMBER

PeriodNumber = Annotated[int, Field(ge=1, le=MAX_PERIOD_NUMBER)]
Weekday = Annotated[int, Field(ge=1, le=SCHOOL_WEEKDAY_COUNT, description="1 is Monday.")]
WallClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40)]
Memo = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]


class Period(ApiModel):
    no: PeriodNumber
    start: WallClockTime
    end: WallClockTime


def validate_period_order(periods: list[Period]) -> list[Period]:
    # Zero-padded HH:mm strings sort chronologically.
    for period in periods:
        if period.end <= period.start:
            raise ValueError(f"period {period.no}: end {period.end} is not after {period.start}")
    for previous, period in pairwise(periods):
        if period.no <= previous.no:
            raise ValueError(f"period {period.no} is listed after period {previous.no}")
        if period.start < previous.end:
            raise ValueError(
                f"period {period.no} starts at {period.start}, "
                f"before period {previous.no} ends at {previous.end}"
            )
    return periods


Periods = Annotated[
    list[Period],
    Field(min_length=1, max_length=MAX_PERIOD_NUMBER),
    AfterValidator(validate_period_order),
]


def dump_periods(periods: list[Period] | None) -> list[StoredPeriod] | None:
    if periods is None:
        return None
    return [StoredPeriod(no=period.no, start=period.start, end=period.end) for period in periods]


class BellSchedule(ApiModel):
    periods: Periods


class SchoolBellSchedule(ResponseModel):
    periods: list[Period]
    source: Literal["estimate", "staff"]


class ResolvedDayStatus(ResponseModel):
    kind: Literal["normal", "exam", "holiday", "cancelledPeriods"]
    label: str | None
    cancelled: list[int] = Field(description="Can be non-empty on an exam day too.")


class DayLesson(ResponseModel):
    period: int
    subject: str
    room: str | None
    is_make_up: bool


class Day(ResponseModel):
    """One date of a class. The phone merges the student's TimetablePlan over it."""

    date: dt.date
    status: ResolvedDayStatus
    periods: list[Period] = Field(description="Empty on a holiday.")
    bell_source: Literal["estimate", "staff", "dayStatus"]
    is_published: bool
    lessons: list[DayLesson]
    events: list[str]
    meals: list[DayMeal]


class ElectiveInput(ApiModel):
    name: ShortText
    room: ShortText | None = None


class ElectiveItem(ApiModel):
    id: UUID
    name: str
    room: str | None


class Cell(ApiModel):
    weekday: Weekday
    period: PeriodNumber


class CellOverride(Cell):
    """The whole state of one cell. With four null fields it restores the class's lesson."""

    elective_id: UUID | None = None
    subject: ShortText | None = None
    room: ShortText | None = None
    memo: Memo | None = None


class OverrideBatch(ApiModel):
    overrides: list[CellOverride] = Field(min_length=1, max_length=MAX_CELL_COUNT)


class PersonalDayStatusInput(ApiModel):
    kind: Literal["holiday", "exam"]
    label: ShortText | None = None
    periods: Periods | None = None


class PersonalDayStatusItem(PersonalDayStatusInput):
    date: dt.date


class PersonalCancellationItem(ApiModel):
    date: dt.date
    period: int


class TimetablePlan(ApiModel):
    electives: list[ElectiveItem]
    overrides: list[CellOverride]
    bell_schedule: list[Period] | None = Field(description="The student's own bell times.")
    school_bell_schedule: SchoolBellSchedule
    day_statuses: list[PersonalDayStatusItem]
    cancellations: list[PersonalCancellationItem]
    has_class_timetable: bool
    needs_department: bool
    needs_elective_review: bool


class ElectiveReview(ApiModel):
    keep_electives: bool


class ElectiveSuggestion(ApiModel):
    name: str
    room: str | None
    cells: list[Cell]
