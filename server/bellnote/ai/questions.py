"""The AI jobs that write questions, solve them without their keys, and judge short answers."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial
from typing import Annotated, Literal, Protocol

from pydantic import BaseModel

from bellnote.ai.provider import AiProvider
from bellnote.ai.schemas import GeneratedText, RequiredText, limit_length

WRITE_TIMEOUT_SECONDS = 120
WRITE_MAX_OUTPUT_TOKENS = 8_000
SOLVE_TIMEOUT_SECONDS = 90
SOLVE_MAX_OUTPUT_TOKENS = 4_000
JUDGE_TIMEOUT_SECONDS = 60
JUDGE_MAX_OUTPUT_TOKENS = 4_000

AnswerText = Annotated[RequiredText, limit_length(300)]
Paragraph = Annotated[RequiredText, limit_length(1_000)]


@dataclass(frozen=True)
class SourceSection:
    heading: str
    # The body, tables, flow and exam points as one Markdown document.
    text: str
    statements_by_code: dict[str, str]
    # 0 for a section that is sent only as context.
    question_count: int


@dataclass(frozen=True)
class QuestionsRequest:
    subject: str
    note_title: str
    sections: list[SourceSection]
    earlier_stems: list[str]


class GeneratedQuestion(BaseModel):
    section_index: int
    standard_code: RequiredText
    quote: Paragraph
    type: Literal["mcq", "short"]
    stem: Paragraph
    answer: AnswerText
    distractors: list[AnswerText]
    explanation: Paragraph


class GeneratedQuestions(BaseModel):
    questions: list[GeneratedQuestion]


@dataclass(frozen=True)
class UnsolvedQuestion:
    """What a student sees of a question: no key, quote or explanation."""

    stem: str
    choices: list[str] | None


@dataclass(frozen=True)
class SolveRequest:
    section_texts: list[str]
    questions: list[UnsolvedQuestion]


class Solution(BaseModel):
    index: int
    reasoning: GeneratedText
    answer: GeneratedText | None


class Solutions(BaseModel):
    solutions: list[Solution]


@dataclass(frozen=True)
class ShortAnswer:
    stem: str
    model_answer: str
    response: str


class Verdict(BaseModel):
    index: int
    reasoning: GeneratedText
    is_correct: bool


class Verdicts(BaseModel):
    verdicts: list[Verdict]


class QuestionWriter(Protocol):
    async def write_questions(self, request: QuestionsRequest) -> list[GeneratedQuestion]: ...

    async def solve_questions(self, request: SolveRequest) -> list[str | None]:
        """Return one answer per question, or None where it has no single answer."""
        ...

    async def judge_answers(self, answers: Sequence[ShortAnswer]) -> list[bool]:
        """Return, per entry of `answers`, whether its response means the model answer."""
        ...


def validate_indexes(entries: Sequence[Solution | Verdict], expected_count: int) -> None:
    if [entry.index for entry in entries] != list(range(expected_count)):
        raise ValueError(f"return exactly one entry per index 0 to {expected_count - 1}, in order")


def validate_solutions(request: SolveRequest, output: Solutions) -> None:
    validate_indexes(output.solutions, len(request.questions))
    for question, solution in zip(request.questions, output.solutions, strict=True):
        if question.choices and solution.answer not in (None, *question.choices):
            raise ValueError(f"answer {solution.index} must be null or copied exactly from choices")


@dataclass(frozen=True)
class ProviderQuestionWriter:
    provider: AiProvider

    async def write_questions(self, request: QuestionsRequest) -> list[GeneratedQuestion]:
        content = {
            "subject": request.subject,
            "note_title": request.note_title,
            "sections": [
                {"section_index": index, **vars(section)}
                for index, section in enumerate(request.sections)
            ],
            "earlier_stems": request.earlier_stems,
        }
        output = await self.provider.run_prompt(
            "question_writing",
            [content],
            GeneratedQuestions,
            timeout_seconds=WRITE_TIMEOUT_SECONDS,
            max_output_tokens=WRITE_MAX_OUTPUT_TOKENS,
        )
        return output.questions

    async def solve_questions(self, request: SolveRequest) -> list[str | None]:
        content = {
            "note": request.section_texts,
            "questions": [
                {"index": index, **vars(question)}
                for index, question in enumerate(request.questions)
            ],
        }
        output = await self.provider.run_prompt(
            "question_solving",
            [content],
            Solutions,
            timeout_seconds=SOLVE_TIMEOUT_SECONDS,
            max_output_tokens=SOLVE_MAX_OUTPUT_TOKENS,
            validate_output=partial(validate_solutions, request),
        )
        return [solution.answer for solution in output.solutions]

    async def judge_answers(self, answers: Sequence[ShortAnswer]) -> list[bool]:
        output = await self.provider.run_prompt(
            "answer_judging",
            [{"answers": [{"index": index, **vars(item)} for index, item in enumerate(answers)]}],
            Verdicts,
            timeout_seconds=JUDGE_TIMEOUT_SECONDS,
            max_output_tokens=JUDGE_MAX_OUTPUT_TOKENS,
            validate_output=lambda output: validate_indexes(output.verdicts, len(answers)),
        )
        return [verdict.is_correct for verdict in output.verdicts]
