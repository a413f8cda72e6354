"""The AI job that drafts one tutor reply. `bellnote.tutor.hints` decides what is sent."""

from dataclasses import dataclass
from functools import partial
from typing import Annotated, Protocol

from pydantic import BaseModel

from bellnote.ai.provider import AiProvider, ContentPart
from bellnote.ai.schemas import GeneratedText, JpegImage, RequiredText, limit_length

TIMEOUT_SECONDS = 45
MAX_OUTPUT_TOKENS = 6_000


@dataclass(frozen=True)
class NoteExcerpt:
    heading: str
    text: str


@dataclass(frozen=True)
class MissedQuestion:
    stem: str
    choices: list[str] | None
    student_response: str
    answer: str
    explanation: str


@dataclass(frozen=True)
class HistoryMessage:
    role: str
    text: str


@dataclass(frozen=True)
class KnownProblem:
    statement: str
    final_answer: str
    hint_count: int


@dataclass(frozen=True)
class TutorRequest:
    student_language: str
    note_excerpts: list[NoteExcerpt]
    quote: str | None
    missed_question: MissedQuestion | None
    problems: list[KnownProblem]
    history: list[HistoryMessage]
    earlier_photo: JpegImage | None
    text: str
    photo: JpegImage | None
    # Set when the first draft revealed the answer.
    rejected_draft: str | None = None


class ProblemAnalysis(BaseModel):
    known_problem_index: int | None
    statement: Annotated[RequiredText, limit_length(2_000)]
    final_answer: Annotated[RequiredText, limit_length(500)]
    final_answer_variants: list[GeneratedText]
    student_asks_for_answer: bool


class TutorDraft(BaseModel):
    needs_support: bool
    problem: ProblemAnalysis | None
    text: Annotated[RequiredText, limit_length(6_000)]
    thread_title: Annotated[RequiredText, limit_length(100)]


class Tutor(Protocol):
    async def draft_reply(self, request: TutorRequest) -> TutorDraft: ...


def validate_draft(request: TutorRequest, draft: TutorDraft) -> None:
    index = draft.problem.known_problem_index if draft.problem else None
    if index is not None and not 0 <= index < len(request.problems):
        raise ValueError(f"known_problem_index {index} is not an index of problems")


@dataclass(frozen=True)
class ProviderTutor:
    provider: AiProvider

    async def draft_reply(self, request: TutorRequest) -> TutorDraft:
        content: list[ContentPart] = [
            {
                "student_language": request.student_language,
                "note_excerpts": request.note_excerpts,
                "quote": request.quote,
                "missed_question": request.missed_question,
                "problems": request.problems,
                "history": request.history,
            }
        ]
        if request.earlier_photo:
            content.append(request.earlier_photo)
        content.append({"message": request.text, "rejected_draft": request.rejected_draft})
        if request.photo:
            content.append(request.photo)
        return await self.provider.run_prompt(
            "tutor",
            content,
            TutorDraft,
            timeout_seconds=TIMEOUT_SECONDS,
            max_output_tokens=MAX_OUTPUT_TOKENS,
            validate_output=partial(validate_draft, request),
        )
