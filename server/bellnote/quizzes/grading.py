"""Decides whether a response is correct."""

from collections.abc import Sequence
from dataclasses import dataclass

from bellnote.ai.questions import QuestionWriter, ShortAnswer
from bellnote.quizzes.models import AttemptResult, Question, QuestionType
from bellnote.quizzes.text import normalize_answer


@dataclass(frozen=True)
class AnsweredQuestion:
    question: Question
    response: str


def grade_by_comparison(answer: AnsweredQuestion) -> AttemptResult:
    """Grade without the AI judge; a short answer that needs the judge is PENDING."""
    key = answer.question.answer
    if answer.question.type is QuestionType.MCQ:
        return AttemptResult.CORRECT if answer.response == key else AttemptResult.WRONG
    normalized_response = normalize_answer(answer.response)
    if not normalized_response:
        return AttemptResult.WRONG
    if normalized_response == normalize_answer(key):
        return AttemptResult.CORRECT
    return AttemptResult.PENDING


async def grade_answers(
    judge: QuestionWriter, answers: Sequence[AnsweredQuestion]
) -> list[AttemptResult]:
    """Decide every answer, with at most one call to `judge`. Raises that call's `AiError`."""
    results = [grade_by_comparison(answer) for answer in answers]
    pending_indexes = [
        index for index, result in enumerate(results) if result is AttemptResult.PENDING
    ]
    if not pending_indexes:
        return results

    verdicts = await judge.judge_answers(
        [
            ShortAnswer(answer.question.stem, answer.question.answer, answer.response)
            for answer in (answers[index] for index in pending_indexes)
        ]
    )
    for index, is_correct in zip(pending_indexes, verdicts, strict=True):
        results[index] = AttemptResult.CORRECT if is_correct else AttemptResult.WRONG
    return results
