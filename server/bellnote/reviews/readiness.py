"""How ready the student is for each unit of an exam, and practice over its scope."""

from datetime import date

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.errors import ConflictError
from bellnote.notes.models import Note
from bellnote.quizzes.models import Attempt, Question, Quiz, QuizKind, WrongItem, WrongItemStatus
from bellnote.quizzes.progress import CORRECT_COUNT, COUNTS_TOWARDS_ACCURACY
from bellnote.quizzes.rules import has_enough_data, is_weak_standard
from bellnote.quizzes.service import start_quiz
from bellnote.reviews.exams import IS_NOTE_IN_SCOPE
from bellnote.reviews.models import Exam, ExamSubject
from bellnote.reviews.schemas import ExamQuizInput, NextAction, Readiness, UnitReadiness

SCOPE_NOTES = select(Note.id).select_from(Exam).join(ExamSubject).join(Note, IS_NOTE_IN_SCOPE)


class EmptyExamScopeError(ConflictError):
    code = "empty_exam_scope"
    message = "Choose the units of this exam first."


def rate_readiness(correct_count: int, total_count: int) -> Readiness:
    if not has_enough_data(total_count):
        return Readiness.UNTESTED
    return Readiness.WEAK if is_weak_standard(correct_count, total_count) else Readiness.SOLID


def choose_next_action(readiness: Readiness, open_wrong_count: int) -> NextAction:
    # Only a quiz can change a unit's readiness, since notebook retries do not count.
    if readiness is not Readiness.SOLID:
        return NextAction.QUIZ
    return NextAction.RETRY if open_wrong_count else NextAction.READ


async def list_unit_readiness(session: AsyncSession, exam: Exam) -> list[UnitReadiness]:
    """Return the units in the scope of `exam` that have notes."""
    unit_key = (Note.subject, Note.unit)
    units = SCOPE_NOTES.with_only_columns(*unit_key).where(Exam.id == exam.id).group_by(*unit_key)
    attempt_rows = await session.execute(
        units.add_columns(CORRECT_COUNT, func.count())
        .join(Question, Question.note_id == Note.id)
        .join(Attempt, Attempt.question_id == Question.id)
        .where(COUNTS_TOWARDS_ACCURACY)
    )
    attempt_counts = {(row[0], row[1]): (row[2], row[3]) for row in attempt_rows}
    unit_rows = await session.execute(
        units.add_columns(
            func.count(Note.id.distinct()),
            func.count().filter(WrongItem.status == WrongItemStatus.OPEN),
        )
        .outerjoin(WrongItem, WrongItem.note_id == Note.id)
        .order_by(*unit_key)
    )

    items: list[UnitReadiness] = []
    for subject, unit, note_count, open_wrong_count in unit_rows:
        correct_count, total_count = attempt_counts.get((subject, unit), (0, 0))
        readiness = rate_readiness(correct_count, total_count)
        items.append(
            UnitReadiness(
                subject=subject,
                unit=unit,
                readiness=readiness,
                next_action=choose_next_action(readiness, open_wrong_count),
                note_count=note_count,
                correct=correct_count,
                total=total_count,
                open_wrong_count=open_wrong_count,
            )
        )
    return items


async def start_exam_quiz(
    session: AsyncSession, adapters: Adapters, exam: Exam, body: ExamQuizInput, day: date
) -> Quiz:
    statement = SCOPE_NOTES.where(Exam.id == exam.id)
    if body.subject:
        statement = statement.where(Note.subject == body.subject)
    elif any(subject.date >= day for subject in exam.subjects):
        statement = statement.where(ExamSubject.date >= day)
    if body.unit:
        statement = statement.where(Note.unit == body.unit)
    note_ids = list(await session.scalars(statement))
    if not note_ids:
        raise EmptyExamScopeError
    quiz = Quiz(
        user_id=exam.user_id,
        kind=QuizKind.EXAM,
        title=body.unit or body.subject or exam.name,
        exam_note_ids=note_ids,
        requested_count=body.question_count,
    )
    return await start_quiz(session, adapters, quiz)
