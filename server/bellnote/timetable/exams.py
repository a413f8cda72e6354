import datetime as dt
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.timetable.days import get_class_scope, is_school_weekday, list_days
from bellnote.timetable.models import PersonalDayStatus
from bellnote.users.models import User

MAX_EXAM_DURATION = dt.timedelta(days=14)
LOOKAHEAD = dt.timedelta(days=120)


@dataclass
class ExamPeriod:
    name: str | None
    start_date: dt.date
    end_date: dt.date


async def list_exam_periods(
    session: AsyncSession, user: User, from_date: dt.date
) -> list[ExamPeriod]:
    """Return the exams that end on or after `from_date` and start within LOOKAHEAD, in order.

    Exam days that only weekends and holidays separate are one exam, named after its first day.
    """
    first_date, last_date = from_date - MAX_EXAM_DURATION, from_date + LOOKAHEAD
    personal_statuses = await session.scalars(
        select(PersonalDayStatus).where(
            PersonalDayStatus.user_id == user.id,
            PersonalDayStatus.date.between(first_date, last_date),
        )
    )
    personal_statuses_by_date = {status.date: status for status in personal_statuses}

    exam_periods: list[ExamPeriod] = []
    current_exam: ExamPeriod | None = None
    for day in await list_days(session, get_class_scope(user), first_date, last_date):
        status = personal_statuses_by_date.get(day.date, day.status)
        if status.kind == "exam" and current_exam:
            current_exam.end_date = day.date
        elif status.kind == "exam":
            current_exam = ExamPeriod(status.label, day.date, day.date)
            exam_periods.append(current_exam)
        elif status.kind != "holiday" and is_school_weekday(day.date):
            current_exam = None
    return [exam for exam in exam_periods if exam.end_date >= from_date]
