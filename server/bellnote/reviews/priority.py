"""Orders the questions of upcoming exams so that each is reviewed before its exam."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

DAILY_LIMIT = 20


@dataclass(frozen=True)
class ExamCandidate:
    question_id: UUID
    exam_start_date: date
    subject_date: date
    # False while the question has not been in a review during the run-up to this exam.
    is_covered: bool


def count_urgent_questions(uncovered: Sequence[ExamCandidate], day: date) -> int:
    """Return how many of `uncovered`, soonest first, cannot be left to the days after `day`."""
    overflows = (
        count - DAILY_LIMIT * ((candidate.subject_date - day).days - 1)
        for count, candidate in enumerate(uncovered, start=1)
    )
    return max([0, *overflows])


def order_exam_candidates(candidates: Sequence[ExamCandidate], day: date) -> list[UUID]:
    """Put the nearest exam first, but never let its repeats crowd a later exam's questions out."""
    uncovered = sorted(
        (candidate for candidate in candidates if not candidate.is_covered),
        key=lambda candidate: candidate.subject_date,
    )
    by_exam = sorted(
        candidates,
        key=lambda candidate: (
            candidate.exam_start_date,
            candidate.is_covered,
            candidate.subject_date,
        ),
    )
    urgent = uncovered[: count_urgent_questions(uncovered, day)]
    return list(dict.fromkeys(candidate.question_id for candidate in [*urgent, *by_exam]))
