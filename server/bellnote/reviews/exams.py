"""Exams from the calendar and from the student, and the plans made for them."""

from datetime import date
from uuid import UUID

from sqlalchemy import and_, any_, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.errors import NotFoundError
from bellnote.notes.models import Note
from bellnote.reviews.calendar_exams import list_calendar_exams, move_rescheduled_plans
from bellnote.reviews.models import Exam, ExamSubject
from bellnote.reviews.schemas import ExamInput, ExamItem, ExamSubjectPlan
from bellnote.users.models import User

MAX_LISTED_EXAM_COUNT = 100

IS_NOTE_IN_SCOPE = and_(
    Note.user_id == Exam.user_id,
    Note.subject == ExamSubject.subject,
    Note.unit == any_(ExamSubject.units),
)


class ExamNotFoundError(NotFoundError):
    code = "exam_not_found"
    message = "This exam no longer exists."


def present_exam(exam: Exam, calendar_exam: ExamItem | None) -> ExamItem:
    return ExamItem(
        id=exam.id,
        name=calendar_exam.name if calendar_exam else exam.name,
        start_date=exam.start_date,
        end_date=max(exam.end_date, calendar_exam.end_date) if calendar_exam else exam.end_date,
        is_from_calendar=calendar_exam is not None,
        subjects=[ExamSubjectPlan.model_validate(subject) for subject in exam.subjects],
    )


async def list_exams(session: AsyncSession, user: User, day: date) -> list[ExamItem]:
    """Return the exams that have not ended before `day`, soonest first."""
    calendar_exams = await list_calendar_exams(session, user, day)
    await move_rescheduled_plans(session, user, calendar_exams, day)
    items_by_id = {item.id: item for item in calendar_exams}
    exams = await session.scalars(
        select(Exam)
        .where(Exam.user_id == user.id, (Exam.end_date >= day) | Exam.id.in_(items_by_id))
        .order_by(Exam.start_date)
        .limit(MAX_LISTED_EXAM_COUNT)
    )
    for exam in exams:
        items_by_id[exam.id] = present_exam(exam, items_by_id.get(exam.id))
    return sorted(items_by_id.values(), key=lambda item: (item.start_date, item.end_date))


async def save_exam(session: AsyncSession, user_id: UUID, exam_id: UUID, body: ExamInput) -> None:
    exam = await session.get(Exam, exam_id) or Exam(id=exam_id, user_id=user_id)
    if exam.user_id != user_id:
        raise ExamNotFoundError
    exam.name = body.name
    exam.start_date = body.start_date
    exam.end_date = max([body.start_date, *(plan.date for plan in body.subjects)])
    exam.subjects = [
        ExamSubject(subject=plan.subject, date=plan.date, units=list(dict.fromkeys(plan.units)))
        for plan in body.subjects
    ]
    session.add(exam)


async def get_exam(session: AsyncSession, user_id: UUID, exam_id: UUID) -> Exam:
    exam = await session.scalar(select(Exam).where(Exam.id == exam_id, Exam.user_id == user_id))
    if exam is None:
        raise ExamNotFoundError
    return exam
