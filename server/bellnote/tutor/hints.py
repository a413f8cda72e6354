"""The hint rules, enforced on the model's drafts whether or not it follows its prompt."""

import re
from dataclasses import dataclass, replace
from uuid import uuid4

from bellnote.ai.tutor import ProblemAnalysis, Tutor, TutorDraft, TutorRequest
from bellnote.tutor.answer_check import reveals_answer, tokenize
from bellnote.tutor.models import ChatProblem
from bellnote.tutor.schemas import ReplyKind
from bellnote.tutor.support import create_support_text

REQUIRED_HINT_COUNT = 2
GENERAL_HINTS = {
    "ko": [
        "먼저 문제에서 **주어진 것**과 **구해야 하는 것**을 나누어 적어 볼까요? "
        "그 사이를 이어 주는 개념이나 공식은 무엇일까요?",
        "배운 개념이나 공식에 주어진 조건을 차례로 넣어 보세요. "
        "어디까지 했고 어디에서 막혔는지 알려 줄래요?",
    ],
    "en": [
        "Start by writing down **what is given** and **what you need to find**. "
        "Which concept or formula connects them?",
        "Put the given conditions into that concept or formula, step by step. "
        "How far do you get, and where are you stuck?",
    ],
}
ANSWER_LABELS = {"ko": "정답", "en": "Answer"}


@dataclass(frozen=True)
class Conversation:
    request: TutorRequest
    # The language of the texts that the server adds to a reply.
    language: str
    # The rows behind `request.problems`, in the same order.
    problems: list[ChatProblem]
    # The problem of the tutor's previous reply.
    current_problem: ChatProblem | None


@dataclass(frozen=True)
class Reply:
    kind: ReplyKind
    text: str
    problem: ChatProblem | None = None
    thread_title: str | None = None


async def compose_reply(tutor: Tutor, conversation: Conversation) -> Reply:
    """Draft a reply; if it reveals an answer early, draft once more, then use a general hint."""
    request = conversation.request
    draft = await tutor.draft_reply(request)
    problem = identify_problem(conversation, draft.problem) if draft.problem else None
    guarded_problem = problem or conversation.current_problem
    if guarded_problem is None or guarded_problem.hint_count >= REQUIRED_HINT_COUNT:
        return build_reply(conversation, draft, problem, draft.thread_title)

    answers = guarded_problem.answers + list_answers(draft.problem)
    # A concept may be explained by name even if it is the answer to the open problem.
    given_text = guarded_problem.given_text + ("" if problem else f"\n{request.text}")
    title = None if reveals_answer(draft.thread_title, answers, given_text) else draft.thread_title
    if not reveals_answer(draft.text, answers, given_text):
        return build_reply(conversation, draft, problem, title)
    if draft.needs_support:
        return Reply(ReplyKind.SUPPORT, create_support_text(conversation.language))

    draft = await tutor.draft_reply(replace(request, rejected_draft=draft.text))
    if not reveals_answer(draft.text, answers + list_answers(draft.problem), given_text):
        return build_reply(conversation, draft, problem, title)
    general_hint = GENERAL_HINTS[conversation.language][guarded_problem.hint_count]
    return Reply(ReplyKind.HINT, general_hint, guarded_problem, title)


def build_reply(
    conversation: Conversation, draft: TutorDraft, problem: ChatProblem | None, title: str | None
) -> Reply:
    if draft.needs_support:
        return Reply(ReplyKind.SUPPORT, create_support_text(conversation.language, draft.text))
    if problem is None:
        return Reply(ReplyKind.EXPLANATION, draft.text, None, title)
    if draft.problem is None or problem.hint_count < REQUIRED_HINT_COUNT:
        return Reply(ReplyKind.HINT, draft.text, problem, title)
    if reveals_answer(draft.text, list_answers(draft.problem), problem.given_text):
        return Reply(ReplyKind.ANSWER, draft.text, problem, title)
    if draft.problem.student_asks_for_answer:
        label = ANSWER_LABELS[conversation.language]
        text = f"{draft.text}\n\n**{label}:** {draft.problem.final_answer}"
        return Reply(ReplyKind.ANSWER, text, problem, title)
    return Reply(ReplyKind.HINT, draft.text, problem, title)


def list_answers(analysis: ProblemAnalysis | None) -> list[str]:
    return [analysis.final_answer, *analysis.final_answer_variants] if analysis else []


def identify_problem(conversation: Conversation, analysis: ProblemAnalysis) -> ChatProblem:
    """Return the known problem that the message is about, or a new, unsaved one."""
    request = conversation.request
    if analysis.known_problem_index is not None:
        problem = conversation.problems[analysis.known_problem_index]
        if not poses_other_problem(request, analysis, problem):
            return problem
    for problem in conversation.problems:
        if tokenize(problem.statement) == tokenize(analysis.statement) and has_same_answer(
            problem, analysis
        ):
            return problem

    # The model's statement counts as given only when it transcribes a photo; otherwise a model
    # could exempt the answer from the check by restating it there.
    given_parts = [request.text, request.quote, analysis.statement if request.photo else None]
    return ChatProblem(
        id=uuid4(),
        statement=analysis.statement,
        given_text="\n".join(filter(None, given_parts)),
        answers=list_answers(analysis),
        hint_count=0,
    )


def has_same_answer(problem: ChatProblem, analysis: ProblemAnalysis) -> bool:
    known_answers = {tokenize(answer) for answer in problem.answers}
    return any(tokenize(answer) in known_answers for answer in list_answers(analysis))


def poses_other_problem(
    request: TutorRequest, analysis: ProblemAnalysis, problem: ChatProblem
) -> bool:
    """Catch a new problem that the model took for a known one, which would inherit its hints."""
    if has_same_answer(problem, analysis):
        return False
    new_numbers = set(re.findall(r"\d+", request.text)) - set(
        re.findall(r"\d+", problem.given_text)
    )
    is_restated = tokenize(analysis.statement) != tokenize(problem.statement)
    return bool(request.photo or new_numbers or is_restated)
