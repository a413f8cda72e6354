"""A plan for the next exam of the calendar, over the subjects with the most wrong answers."""

from datetime import timedelta

from sqlalchemy import func, select

from bellnote.notes.models import Note
from bellnote.quizzes.models import WrongItem
from bellnote.reviews.exams import list_calendar_exams, save_exam
from bellnote.reviews.schemas import ExamInput, ExamSubjectPlan
from bellnote.users.models import User
from dev.seed.context import SeedContext

PLANNED_SUBJECT_COUNT = 2


async def plan_next_exam(context: SeedContext, student: User) -> None:
    exam, *_ = await list_calendar_exams(context.session, student, context.today)
    rows = await context.session.execute(
        select(Note.subject, func.array_agg(Note.unit.distinct()))
        .outerjoin(WrongItem, WrongItem.note_id == Note.id)
        .where(Note.user_id == student.id)
        .group_by(Note.subject)
        .order_by(func.count(WrongItem.note_id).desc(), Note.subject)
        .limit(PLANNED_SUBJECT_COUNT)
    )
    subjects = [
        ExamSubjectPlan(subject=subject, date=exam.start_date + timedelta(days=index), units=units)
        for index, (subject, units) in enumerate(rows)
    ]
    plan = ExamInput(name=exam.name, start_date=exam.start_date, subjects=subjects)
    await save_exam(context.session, student.id, exam.id, plan)


async def create_seed_data(context: SeedContext) -> None:
    for school in context.schools:
        for student in school.students:
            await plan_next_exam(context, student)
