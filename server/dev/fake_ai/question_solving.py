"""Solves a drafted question by looking it up in the note, with no access to its key."""

import re
from collections.abc import Iterator
from itertools import pairwise

from bellnote.ai.questions import UnsolvedQuestion
from dev.fake_ai.note_facts import FLOW_SEPARATOR, SectionFacts, remove_bold
from dev.fake_ai.question_drafts import BLANK, PAIR_SEPARATOR

QUOTED_TEXT = re.compile(r"‘(.+?)’")


def find_blank_fillers(stem: str, facts: SectionFacts) -> Iterator[str]:
    prefix, _, suffix = stem.split("\n\n")[-1].partition(BLANK)
    for sentence in map(remove_bold, facts.sentences):
        if match := re.fullmatch(f"{re.escape(prefix)}(.+){re.escape(suffix)}", sentence):
            yield match[1]


def find_table_answers(stem: str, facts: SectionFacts) -> Iterator[str]:
    quoted = QUOTED_TEXT.findall(stem)
    for table in facts.tables:
        for row in table.rows:
            for header, value in list(zip(table.headers, row, strict=True))[1:]:
                if quoted == [row[0], header]:
                    yield value
                elif PAIR_SEPARATOR.join((table.headers[0], header)) in quoted:
                    yield PAIR_SEPARATOR.join((row[0], value))


def find_flow_answers(stem: str, facts: SectionFacts) -> Iterator[str]:
    for steps in facts.flows:
        yield FLOW_SEPARATOR.join(steps)
        yield from (following for step, following in pairwise(steps) if f"‘{step}’" in stem)


def solve_question(question: UnsolvedQuestion, sections: list[SectionFacts]) -> str | None:
    """Return the one answer that the note supports, or None if it supports none or several."""
    is_cloze = BLANK in question.stem
    finders = [find_blank_fillers] if is_cloze else [find_table_answers, find_flow_answers]
    answers = {
        answer for facts in sections for find in finders for answer in find(question.stem, facts)
    }
    if question.choices:
        answers &= set(question.choices)
    return answers.pop() if len(answers) == 1 else None
