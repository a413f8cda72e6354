from datetime import UTC, date, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

SCHOOL_TIME_ZONE = ZoneInfo("Asia/Seoul")
ACADEMIC_YEAR_START_MONTH = 3
CLASS_ASSIGNMENT_MONTH = 2


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time as an aware datetime."""


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def get_school_date(moment: datetime) -> date:
    return moment.astimezone(SCHOOL_TIME_ZONE).date()


def get_academic_year(day: date) -> int:
    return day.year if day.month >= ACADEMIC_YEAR_START_MONTH else day.year - 1


def get_academic_year_start(academic_year: int) -> date:
    return date(academic_year, ACADEMIC_YEAR_START_MONTH, 1)


def get_assignment_start(academic_year: int) -> datetime:
    return datetime(academic_year, CLASS_ASSIGNMENT_MONTH, 1, tzinfo=SCHOOL_TIME_ZONE)


def get_assignment_year(day: date) -> int:
    """Return the latest academic year whose classes a school has assigned by `day`."""
    return day.year if day.month >= CLASS_ASSIGNMENT_MONTH else day.year - 1
