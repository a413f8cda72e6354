"""Chooses wrong answers that resemble the right one."""

from collections.abc import Iterable
from difflib import SequenceMatcher

from dev.fake_ai.question_drafts import MAX_DISTRACTOR_COUNT
from dev.fake_ai.text import HANGUL, measure_overlap

HANGUL_FINAL_COUNT = 28
MAX_STATEMENT_OVERLAP = 0.8
YEARS = range(1000, 2100)


def get_shape(term: str) -> tuple[bool, ...]:
    """Return the traits by which the words around a blank would rule `term` out."""
    ends_in_hangul = HANGUL.match(term[-1]) is not None
    has_final_consonant = ends_in_hangul and (ord(term[-1]) - ord("가")) % HANGUL_FINAL_COUNT > 0
    return term[0].isdigit(), has_final_consonant, term.endswith("s"), term[0].lower() in "aeiou"


def match_case(term: str, answer: str) -> str:
    is_proper_name = "’" in term
    if is_proper_name or term[1:] != term[1:].lower() or answer[1:] != answer[1:].lower():
        return term
    return (term[0].upper() if answer[0].isupper() else term[0].lower()) + term[1:]


def rank_terms(
    answer: str, terms: Iterable[str], sentence: str, section_text: str, *, fills_blank: bool
) -> list[str]:
    """Prefer terms of the same section that look like `answer` and fit the grammar of a blank."""

    def score_term(term: str) -> float:
        fits_grammar = fills_blank and get_shape(term) == get_shape(answer)
        similarity = SequenceMatcher(a=term, b=answer).ratio()
        length_difference = abs(len(term) - len(answer)) / max(len(term), len(answer))
        return 2 * fits_grammar + (term in section_text) + similarity - length_difference

    candidates = {
        term.casefold(): term
        for term in terms
        if term.casefold() not in sentence.casefold()
        and answer.casefold() not in term.casefold()
        and term[0].isdigit() == answer[0].isdigit()
    }
    return sorted(candidates.values(), key=score_term, reverse=True)[:MAX_DISTRACTOR_COUNT]


def rank_statements(answer: str, statements: Iterable[str]) -> list[str]:
    """Prefer statements about as long as `answer`, leaving out those that nearly repeat it."""
    candidates = [
        text
        for text in dict.fromkeys(statements)
        if measure_overlap(answer, text) < MAX_STATEMENT_OVERLAP
    ]
    return sorted(candidates, key=lambda text: abs(len(text) - len(answer)))[:MAX_DISTRACTOR_COUNT]


def vary_quantity(quantity: str) -> list[str]:
    value = int(quantity)
    step = 10 if value % 10 == 0 else max(1, value // 4)
    if value in YEARS:
        step = 3
    # The offset moves the answer away from the middle of the range.
    offset = value % 3
    values = [value + step * (index - offset) for index in range(MAX_DISTRACTOR_COUNT + 1)]
    return [str(other) for other in values if other > 0 and other != value]
