"""Computes a question's next due date with FSRS."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time

from fsrs import Card, Rating, Scheduler

from bellnote.clock import get_school_date
from bellnote.quizzes.models import Attempt, AttemptResult, Question
from bellnote.reviews.models import ReviewCard

# No minute-long learning steps, since there is one review a day. No fuzzing, since the schedule
# is replayed from the attempts and must give the same date each time.
SCHEDULER = Scheduler(learning_steps=(), relearning_steps=(), enable_fuzzing=False)


def get_answer_date(attempt: Attempt) -> date:
    return attempt.review_date or get_school_date(attempt.created_at)


def build_review_card(question: Question, attempts: Sequence[Attempt]) -> ReviewCard | None:
    """Replay the decided `attempts` of `question`. Return None if none of them is scheduled."""
    history = sorted(
        (attempt for attempt in attempts if not attempt.is_notebook_retry), key=get_answer_date
    )
    if not history:
        return None

    # Without a `card_id`, the constructor sleeps to derive a unique one from the time.
    card = Card(card_id=0)
    for attempt in history:
        rating = Rating.Good if attempt.result is AttemptResult.CORRECT else Rating.Again
        # FSRS counts whole 24-hour spans; midnights make it count calendar days.
        midnight = datetime.combine(get_answer_date(attempt), time.min, UTC)
        card, _ = SCHEDULER.review_card(card, rating, midnight)
    return ReviewCard(
        question_id=question.id,
        user_id=question.user_id,
        note_id=question.note_id,
        standard_code=question.standard_code,
        due_date=card.due.date(),
        last_answer_date=get_answer_date(history[-1]),
        last_review_date=max(
            (attempt.review_date for attempt in history if attempt.review_date), default=None
        ),
    )
