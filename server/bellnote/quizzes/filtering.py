"""The checks that a generated question must pass before it is stored."""

from collections.abc import Iterable, Sequence
from difflib import SequenceMatcher

from bellnote.ai.questions import (
    GeneratedQuestion,
    QuestionWriter,
    SolveRequest,
    SourceSection,
    UnsolvedQuestion,
)
from bellnote.quizzes.grading import AnsweredQuestion, grade_answers
from bellnote.quizzes.models import AttemptResult, Question
from bellnote.quizzes.text import contains_quote, normalize_markdown, normalize_text

MIN_CHOICE_COUNT = 3
MAX_CHOICE_COUNT = 5
MIN_QUOTE_LENGTH = 4
SIMILAR_STEM_RATIO = 0.8


def is_supported(question: GeneratedQuestion, sections: Sequence[SourceSection]) -> bool:
    """Whether the question's quote and standard belong to a section that was asked for."""
    if not 0 <= question.section_index < len(sections):
        return False
    section = sections[question.section_index]
    return (
        section.question_count > 0
        and question.standard_code in section.statements_by_code
        and len(normalize_markdown(question.quote)) >= MIN_QUOTE_LENGTH
        and contains_quote(section.text, question.quote)
    )


def has_valid_choices(question: GeneratedQuestion) -> bool:
    if question.type == "short":
        return True
    choices = [question.answer, *question.distractors]
    # Case is significant: the genotypes AA, Aa and aa are three choices.
    are_distinct = len({normalize_text(choice) for choice in choices}) == len(choices)
    return are_distinct and MIN_CHOICE_COUNT <= len(choices) <= MAX_CHOICE_COUNT


def is_repeat(question: Question, earlier: Question) -> bool:
    stem, earlier_stem = normalize_markdown(question.stem), normalize_markdown(earlier.stem)
    if stem == earlier_stem:
        return True
    if normalize_markdown(question.answer) != normalize_markdown(earlier.answer):
        return False
    return (
        normalize_markdown(question.quote) == normalize_markdown(earlier.quote)
        or SequenceMatcher(a=stem, b=earlier_stem).ratio() >= SIMILAR_STEM_RATIO
    )


def remove_repeats(
    questions: Iterable[Question], earlier_questions: Sequence[Question]
) -> list[Question]:
    kept: list[Question] = []
    for question in questions:
        if not any(is_repeat(question, earlier) for earlier in [*earlier_questions, *kept]):
            kept.append(question)
    return kept


async def remove_unconfirmed(
    writer: QuestionWriter, questions: Sequence[Question], sections: Sequence[SourceSection]
) -> list[Question]:
    """Keep the questions for which a call that has not seen the key reaches the same answer."""
    if not questions:
        return []
    solutions = await writer.solve_questions(
        SolveRequest(
            section_texts=[f"# {section.heading}\n\n{section.text}" for section in sections],
            questions=[UnsolvedQuestion(question.stem, question.choices) for question in questions],
        )
    )
    answers = [
        AnsweredQuestion(question, solution or "")
        for question, solution in zip(questions, solutions, strict=True)
    ]
    results = await grade_answers(writer, answers)
    return [
        question
        for question, result in zip(questions, results, strict=True)
        if result is AttemptResult.CORRECT
    ]
