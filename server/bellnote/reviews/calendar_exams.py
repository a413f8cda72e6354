"""Exams of the calendar, and the plans that follow them when their dates change."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.reviews.models import Exam, ExamSubject
from bellnote.reviews.schemas import ExamItem
from bellnote.timetable.exams import list_exam_periods
from bellnote.users.locking import lock_student
from bellnote.users.models import User

MAX_RESCHEDULE_OFFSET = timedelta(days=30)


def derive_exam_id(user_id: UUID, start_date: date) -> UUID:
    """Return the ID that a calendar exam shares with the student's plan for it."""
    return uuid5(user_id, f"exam:{start_date}")


async def list_calendar_exams(session: AsyncSession, user: User, day: date) -> list[ExamItem]:
    return [
        ExamItem(
            id=derive_exam_id(user.id, period.start_date),
            name=period.name,
            start_date=period.start_date,
            end_date=period.end_date,
            is_from_calendar=True,
            subjects=[],
        )
        for period in await list_exam_periods(session, user, day)
    ]


async def move_rescheduled_plans(
    session: AsyncSession, user: User, calendar_exams: Sequence[ExamItem], day: date
) -> None:
    """Move each plan whose start date left the calendar to the nearest exam of the same name."""
    # Almost every call finds nothing to move, and stays a read without a lock.
    if not await list_plan_moves(session, user, calendar_exams, day):
        return
    await lock_student(session, user.id)
    for plan, target in await list_plan_moves(session, user, calendar_exams, day):
        await session.delete(plan)
        session.add(build_moved_plan(plan, target))


async def list_plan_moves(
    session: AsyncSession, user: User, calendar_exams: Sequence[ExamItem], day: date
) -> list[tuple[Exam, ExamItem]]:
    stored_exams = await session.scalars(
        select(Exam)
        .where(Exam.user_id == user.id, Exam.end_date >= day - MAX_RESCHEDULE_OFFSET)
        .execution_options(populate_existing=True)
    )
    plans = [exam for exam in stored_exams if exam.id == derive_exam_id(user.id, exam.start_date)]
    planned_ids = {plan.id for plan in plans}
    moves = []
    for plan in plans:
        unplanned_exams = [exam for exam in calendar_exams if exam.id not in planned_ids]
        target = find_rescheduled_exam(plan, unplanned_exams)
        if target is not None and not await is_on_calendar(session, user, plan):
            moves.append((plan, target))
            planned_ids.add(target.id)
    return moves


def find_rescheduled_exam(plan: Exam, calendar_exams: Sequence[ExamItem]) -> ExamItem | None:
    def measure_offset(exam: ExamItem) -> timedelta:
        return abs(exam.start_date - plan.start_date)

    candidates = (
        exam
        for exam in calendar_exams
        if exam.name in (None, plan.name) and measure_offset(exam) <= MAX_RESCHEDULE_OFFSET
    )
    return min(candidates, key=measure_offset, default=None)


async def is_on_calendar(session: AsyncSession, user: User, plan: Exam) -> bool:
    periods = await list_exam_periods(session, user, plan.start_date)
    return any(period.start_date == plan.start_date for period in periods)


def build_moved_plan(plan: Exam, target: ExamItem) -> Exam:
    """Keep each subject's date if `target` includes it, and otherwise its day of the exam."""

    def move_date(subject_date: date) -> date:
        if target.start_date <= subject_date <= target.end_date:
            return subject_date
        return min(subject_date + (target.start_date - plan.start_date), target.end_date)

    subjects = [
        ExamSubject(subject=subject.subject, date=move_date(subject.date), units=subject.units)
        for subject in plan.subjects
    ]
    return Exam(
        id=target.id,
        user_id=plan.user_id,
        name=plan.name,
        start_date=target.start_date,
        end_date=max([target.start_date, *(subject.date for subject in subjects)]),
        subjects=subjects,
    )
