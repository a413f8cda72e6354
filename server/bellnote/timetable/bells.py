from datetime import timedelta
from functools import cache

from bellnote.schools.models import SchoolLevel, StoredPeriod
from bellnote.timetable.schemas import MAX_PERIOD_NUMBER, Period, SchoolBellSchedule

FIRST_BELL = timedelta(hours=8, minutes=40)
FIRST_BELLS_BY_LEVEL = {"elementary": timedelta(hours=9), "middle": timedelta(hours=9)}
PERIOD_MINUTES_BY_LEVEL = {"elementary": 40, "middle": 45, "high": 50, "other": 50}
BREAK_DURATION = timedelta(minutes=10)
LUNCH_DURATION = timedelta(minutes=60)
LAST_PERIOD_BEFORE_LUNCH = 4
SCHOOL_PERIOD_COUNT = 7
MANUAL_PERIOD_COUNT = 8
MANUAL_LEVEL: SchoolLevel = "high"


def format_wall_clock_time(since_midnight: timedelta) -> str:
    hours, minutes = divmod(since_midnight // timedelta(minutes=1), 60)
    return f"{hours:02}:{minutes:02}"


@cache
def estimate_bell_schedule(level: SchoolLevel, period_count: int) -> SchoolBellSchedule:
    periods = []
    start = FIRST_BELLS_BY_LEVEL.get(level, FIRST_BELL)
    for number in range(1, min(period_count, MAX_PERIOD_NUMBER) + 1):
        end = start + timedelta(minutes=PERIOD_MINUTES_BY_LEVEL[level])
        periods.append(
            Period(no=number, start=format_wall_clock_time(start), end=format_wall_clock_time(end))
        )
        start = end + (LUNCH_DURATION if number == LAST_PERIOD_BEFORE_LUNCH else BREAK_DURATION)
    return SchoolBellSchedule(periods=periods, source="estimate")


def list_bell_estimates(level: SchoolLevel) -> list[SchoolBellSchedule]:
    period_counts = range(SCHOOL_PERIOD_COUNT, MAX_PERIOD_NUMBER + 1)
    return [estimate_bell_schedule(level, period_count) for period_count in period_counts]


def get_manual_bell_schedule() -> SchoolBellSchedule:
    return estimate_bell_schedule(MANUAL_LEVEL, MANUAL_PERIOD_COUNT)


def get_school_bell_schedule(
    level: SchoolLevel, staff_periods: list[StoredPeriod] | None, last_lesson_period: int = 0
) -> SchoolBellSchedule:
    if staff_periods:
        return SchoolBellSchedule.model_validate({"periods": staff_periods, "source": "staff"})
    return estimate_bell_schedule(level, max(SCHOOL_PERIOD_COUNT, last_lesson_period))
