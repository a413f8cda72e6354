import datetime as dt
from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from bellnote.meals.models import MealType
from bellnote.meals.schemas import MealItem
from bellnote.schemas import ApiModel
from bellnote.school_import.columns import FileKind
from bellnote.schools.schemas import ClassName, Department, Grade
from bellnote.timetable.models import DayKind, EntryKind
from bellnote.timetable.schemas import (
    MAX_PERIOD_NUMBER,
    Day,
    Period,
    PeriodNumber,
    Periods,
    ShortText,
)

MAX_MEAL_ITEM_COUNT = 30

CalendarDate = Annotated[dt.date, Field(ge=dt.date(2000, 1, 1), le=dt.date(2099, 12, 31))]


class Scope(ApiModel):
    """The whole school if `grade` is null, and the whole grade if `className` is null."""

    grade: Grade | None = None
    class_name: ClassName | None = None
    department: Department | None = None

    @model_validator(mode="after")
    def check_nesting(self) -> Self:
        if (self.class_name and not self.grade) or (self.department and not self.class_name):
            raise ValueError("className requires grade, and department requires className")
        return self


class ScopedDateRange(Scope):
    first_date: CalendarDate = Field(alias="from")
    last_date: CalendarDate = Field(alias="to")


class DayStatusSelection(ScopedDateRange):
    kind: DayKind


class DayStatusInput(DayStatusSelection):
    label: ShortText | None = None
    periods: Periods | None = None
    cancelled: Annotated[
        list[PeriodNumber],
        Field(max_length=MAX_PERIOD_NUMBER),
        AfterValidator(lambda periods: sorted(set(periods))),
    ] = Field(default_factory=list)

    @model_validator(mode="after")
    def check_kind(self) -> Self:
        if self.kind == "holiday" and (self.periods or self.cancelled):
            raise ValueError("a holiday has no periods and no cancelled periods")
        if self.kind == "cancelledPeriods" and (self.periods or not self.cancelled):
            raise ValueError("cancelledPeriods requires cancelled and takes no periods")
        return self


class DayStatusItem(ApiModel):
    date: dt.date
    grade: int | None
    class_name: str | None
    department: str | None
    kind: DayKind
    label: str | None
    periods: list[Period] | None
    cancelled: list[int]


class CalendarDay(Day):
    edited_periods: list[int] = Field(description="Periods whose lesson staff entered.")
    edited_meal_types: list[MealType]


class ImportedEvent(ApiModel):
    date: dt.date
    name: str
    kind: EntryKind
    grades: list[int] = Field(description="Empty for the whole school.")


class CalendarRange(ApiModel):
    days: list[CalendarDay] = Field(description="As the requested scope sees them.")
    statuses: list[DayStatusItem] = Field(description="Entered by staff, for any scope.")
    events: list[ImportedEvent] = Field(description="For any grade.")


class LessonSeries(ScopedDateRange):
    """One period of a class on `from`, and on the same weekday of every week up to `to`."""

    grade: Grade
    class_name: ClassName
    period: PeriodNumber


class LessonInput(LessonSeries):
    subject: ShortText | None = Field(description="Null makes the period free.")
    room: ShortText | None = None


class MealInput(ApiModel):
    kcal: float | None = Field(default=None, gt=0, le=9999)
    items: list[MealItem] = Field(
        max_length=MAX_MEAL_ITEM_COUNT, description="Empty if the meal is not served."
    )


class ImportSummary(ApiModel):
    kind: FileKind | None
    row_count: int
    saved_count: int
    removed_count: int
    skipped_count: int
    expected_row_count: int | None = Field(description="Set for an incomplete saved response.")
