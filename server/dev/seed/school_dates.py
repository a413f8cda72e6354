"""The dates of the seeded term, relative to the day of seeding."""

from dataclasses import dataclass
from datetime import date, timedelta

from bellnote.timetable.days import is_school_weekday, list_dates

FRIDAY = 5
EXAM_DAY_COUNT = 4


@dataclass(frozen=True)
class SchoolDates:
    current_day: date
    """Today, or the next Monday on a weekend. It is always an ordinary school day."""
    monday: date
    holiday: date
    exam_days: list[date]
    school_days: list[date]


def list_weekdays(first_date: date, day_count: int) -> list[date]:
    dates = list_dates(first_date, first_date + timedelta(days=day_count - 1))
    return [day for day in dates if is_school_weekday(day)]


def get_school_dates(today: date) -> SchoolDates:
    current_day = list_weekdays(today, 3)[0]
    monday = current_day - timedelta(days=current_day.weekday())
    holiday = monday if current_day.isoweekday() == FRIDAY else monday + timedelta(days=4)
    term_days = list_weekdays(monday - timedelta(weeks=3), 12 * 7)
    return SchoolDates(
        current_day=current_day,
        monday=monday,
        holiday=holiday,
        exam_days=list_weekdays(today + timedelta(days=12), 7)[:EXAM_DAY_COUNT],
        school_days=[day for day in term_days if day != holiday],
    )
