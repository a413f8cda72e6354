"""Writes, solves and judges questions by rule, from the note's own text."""

import re
from collections.abc import Iterator, Sequence
from difflib import SequenceMatcher
from itertools import zip_longest

from bellnote.ai.questions import (
    GeneratedQuestion,
    QuestionsRequest,
    ShortAnswer,
    SolveRequest,
    UnsolvedQuestion,
)
from dev.fake_ai.note_facts import SectionFacts, parse_section, remove_bold
from dev.fake_ai.question_drafts import Draft
from dev.fake_ai.sentence_questions import BLANK, build_vocabulary, draft_sentence_questions
from dev.fake_ai.structure_questions import (
    draft_flow_questions,
    draft_heading_questions,
    draft_table_questions,
)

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


def draft_questions(sections: list[SectionFacts]) -> Iterator[list[Draft]]:
    """Yield each section's drafts, with one per fact before a second that could give it away."""
    vocabulary = build_vocabulary(sections)
    for section in sections:
        section_text = " ".join(section.sentences)
        sentences = sorted(section.sentences, key=lambda sentence: "**" not in sentence)
        groups = [
            *(draft_table_questions(table, section.heading) for table in section.tables),
            *(draft_flow_questions(steps, section.heading) for steps in section.flows),
            draft_heading_questions(section, sections),
            *(draft_sentence_questions(text, vocabulary, section_text) for text in sentences),
        ]
        yield [draft for drafts in zip_longest(*groups) for draft in drafts if draft]


def find_blank_fillers(stem: str, sections: list[SectionFacts]) -> set[str]:
    prefix, _, suffix = stem.split("\n\n")[-1].partition(BLANK)
    pattern = re.compile(f"{re.escape(prefix)}(.+){re.escape(suffix)}")
    sentences = (remove_bold(sentence) for section in sections for sentence in section.sentences)
    return {match[1] for sentence in sentences if (match := pattern.fullmatch(sentence))}


def solve_question(
    question: UnsolvedQuestion, sections: list[SectionFacts], drafts: list[Draft]
) -> str | None:
    """Return the note's one answer to the stem, or None if it has none or several."""
    if BLANK in question.stem:
        answers = find_blank_fillers(question.stem, sections)
    else:
        answers = {draft.answer for draft in drafts if draft.stem == question.stem}
    if question.choices:
        answers &= set(question.choices)
    return answers.pop() if len(answers) == 1 else None


class FakeQuestionWriter:
    async def write_questions(self, request: QuestionsRequest) -> list[GeneratedQuestion]:
        sections = [parse_section(section.heading, section.text) for section in request.sections]
        questions: list[GeneratedQuestion] = []
        for index, drafts in enumerate(draft_questions(sections)):
            section = request.sections[index]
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
        documents = (text.removeprefix("# ").partition("\n\n") for text in request.section_texts)
        sections = [parse_section(heading, text) for heading, _, text in documents]
        drafts = [draft for drafts in draft_questions(sections) for draft in drafts]
        return [solve_question(question, sections, drafts) for question in request.questions]

    async def judge_answers(self, answers: Sequence[ShortAnswer]) -> list[bool]:
        return [is_equivalent(answer) for answer in answers]
