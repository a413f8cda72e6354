"""Questions for the seeded notes, and a week of results with two weak standards."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select

from bellnote.notes.models import Note
from bellnote.quizzes.generation import generate_questions, store_questions
from bellnote.quizzes.models import Attempt, AttemptResult, Question, QuizStatus
from bellnote.quizzes.planning import plan_batches
from bellnote.quizzes.progress import rebuild_progress
from bellnote.quizzes.schemas import MAX_QUESTION_COUNT
from bellnote.quizzes.service import build_note_quiz
from bellnote.users.models import User
from dev.fake_ai.questions import FakeQuestionWriter
from dev.seed.context import SeedContext

# Per standard, starting with the one that has the most questions: whether each answer is correct.
OUTCOMES_BY_STANDARD = [
    [False, True, False, False],
    [True, True, True, True],
    [True, False, True, True],
    [True, False, False],
    [True, True, False],
    [True, True, True],
    [True, True],
    [True],
]


async def create_note_questions(context: SeedContext, note: Note) -> list[Question]:
    """Do the work of the first-set job in the seed's transaction, never with the real provider."""
    first_set = build_note_quiz(note, MAX_QUESTION_COUNT)
    first_set.status = QuizStatus.READY
    context.session.add(first_set)
    questions: list[Question] = []
    for batch in await plan_batches(context.session, first_set, []):
        generated = await generate_questions(FakeQuestionWriter(), batch)
        questions += await store_questions(context.session, batch, generated)
    await context.session.flush()
    return questions


def build_attempt(question: Question, is_correct: bool, answered_at: datetime) -> Attempt:
    distractors = [choice for choice in question.choices or [] if choice != question.answer]
    return Attempt(
        created_at=answered_at,
        user_id=question.user_id,
        question_id=question.id,
        is_notebook_retry=False,
        response=question.answer if is_correct else next(iter(distractors), ""),
        result=AttemptResult.CORRECT if is_correct else AttemptResult.WRONG,
    )


async def create_results(
    context: SeedContext, student: User, questions: Sequence[Question]
) -> None:
    questions_by_standard: dict[str, list[Question]] = defaultdict(list)
    for question in questions:
        if question.choices:
            questions_by_standard[question.standard_code].append(question)
    groups = sorted(questions_by_standard.values(), key=len, reverse=True)

    for index, (group, outcomes) in enumerate(zip(groups, OUTCOMES_BY_STANDARD, strict=False)):
        answered_at = context.now - timedelta(days=index + 1)
        for question, is_correct in zip(group, outcomes, strict=False):
            question.last_seen_at = answered_at
            context.session.add(build_attempt(question, is_correct, answered_at))
    await rebuild_progress(context.session, student.id, questions)


async def create_seed_data(context: SeedContext) -> None:
    for student in (student for school in context.schools for student in school.students):
        notes = await context.session.scalars(
            select(Note).where(Note.user_id == student.id).order_by(Note.created_at.desc())
        )
        questions: list[Question] = []
        for note in notes.all():
            questions += await create_note_questions(context, note)
        await create_results(context, student, questions)
