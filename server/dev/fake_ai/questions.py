"""Writes, solves and judges questions by rule, from the note's own text."""

import re
from collections.abc import Sequence
from difflib import SequenceMatcher

from bellnote.ai.questions import GeneratedQuestion, QuestionsRequest, ShortAnswer, SolveRequest
from dev.fake_ai.note_facts import parse_section
from dev.fake_ai.question_drafts import build_vocabulary, draft_questions
from dev.fake_ai.question_solving import solve_question

FILLER = re.compile(
    r"\b(?:it is|it's|the|an?)\b|[.,!?'\"]"
    r"|(?:입니다|이에요|예요|이다|에서|으로|[은는이가을를요])(?=\W*$)"
)
MIN_TYPO_LENGTH = 8
TYPO_RATIO = 0.9


def is_equivalent(answer: ShortAnswer) -> bool:
    """Accept the model answer with an article, a particle or, in a long English word, a typo."""
    expected = "".join(answer.model_answer.casefold().split())
    actual = "".join(FILLER.sub("", answer.response.casefold()).split())
    allows_typo = expected.isascii() and expected.isalpha() and len(expected) >= MIN_TYPO_LENGTH
    return actual == expected or (
        allows_typo and SequenceMatcher(a=actual, b=expected).ratio() >= TYPO_RATIO
    )


class FakeQuestionWriter:
    async def write_questions(self, request: QuestionsRequest) -> list[GeneratedQuestion]:
        all_facts = [parse_section(section.text) for section in request.sections]
        vocabulary = build_vocabulary(all_facts)
        questions: list[GeneratedQuestion] = []
        for index, (section, facts) in enumerate(zip(request.sections, all_facts, strict=True)):
            if not section.question_count:
                continue
            drafts = draft_questions(facts, section.heading, vocabulary)
            new_drafts = [draft for draft in drafts if draft.stem not in request.earlier_stems]
            questions += [
                GeneratedQuestion(
                    section_index=index,
                    standard_code=next(iter(section.statements_by_code)),
                    type="mcq" if draft.distractors else "short",
                    **vars(draft),
                )
                for draft in new_drafts[: section.question_count]
            ]
        return questions

    async def solve_questions(self, request: SolveRequest) -> list[str | None]:
        sections = [parse_section(text) for text in request.section_texts]
        return [solve_question(question, sections) for question in request.questions]

    async def judge_answers(self, answers: Sequence[ShortAnswer]) -> list[bool]:
        return [is_equivalent(answer) for answer in answers]
