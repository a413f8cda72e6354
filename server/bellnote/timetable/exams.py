import datetime as dt
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.timetable.days import get_class_scope, is_school_weekday, list_days
from bellnote.timetable.models import PersonalDayStatus
from bellnote.timetable.schemas import ResolvedDayStatus
from bellnote.users.models import User

MAX_EXAM_DURATION = dt.timedelta(days=14)
LOOKAHEAD = dt.timedelta(days=120)


@dataclass
class ExamPeriod:
    name: str | None
    start_date: dt.date
    end_date: dt.date


def resolve_status(
    class_status: ResolvedDayStatus, personal_status: PersonalDayStatus | None
) -> ResolvedDayStatus | PersonalDayStatus:
    """A personal status wins, unless the school is closed or only the school names the exam."""
    if personal_status is None or class_status.kind == "holiday":
        return class_status
    is_unnamed_copy = personal_status.kind == class_status.kind and personal_status.label is None
    return class_status if is_unnamed_copy else personal_status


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
        status = resolve_status(day.status, personal_statuses_by_date.get(day.date))
        if status.kind == "exam" and current_exam:
            current_exam.end_date = day.date
        elif status.kind == "exam":
            current_exam = ExamPeriod(status.label, day.date, day.date)
            exam_periods.append(current_exam)
        elif status.kind != "holiday" and is_school_weekday(day.date):
            current_exam = None
    return [exam for exam in exam_periods if exam.end_date >= from_date]
