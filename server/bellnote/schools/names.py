"""The forms of a school's name that students type."""

import re
import unicodedata
from itertools import pairwise

SEPARATOR = "|"

# Applied in order; each step yields one more form.
ABBREVIATION_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"(고)등학교|(중)학교|(초)등학교", r"\1\2\3"),
        (r"여자(고|중|상업고)", r"여\1"),
        (r"(외)국어고|(과)학고|(공)업고|(상)업고|(농)업고|(예)술고|(체)육고", r"\1\2\3\4\5\6\7고"),
        (r"여상고", "여상"),
        (r"대학교사범대학부[속설]", "대사대부"),
        (r"대사대부", "사대부"),
        (r"사대부|대학교부[속설]", "대부"),
    ]
]


def normalize_search_term(text: str) -> str:
    """Keep letters and digits only, which also removes LIKE wildcards and SEPARATOR."""
    return re.sub(r"[\W_]+", "", unicodedata.normalize("NFKC", text)).casefold()


def build_search_text(name: str, english_name: str | None) -> str:
    """Return every form between separators: "|경덕여자고등학교|경덕여자고|경덕여고|"."""
    forms = [normalize_search_term(name)]
    for pattern, replacement in ABBREVIATION_RULES:
        forms.append(pattern.sub(replacement, forms[-1]))
    if english_name:
        forms.append(normalize_search_term(english_name))
    return SEPARATOR + SEPARATOR.join(dict.fromkeys(forms)) + SEPARATOR


def list_bigrams(text: str) -> list[str]:
    """Return the adjacent character pairs of `text`; a typical term is too short for trigrams."""
    return sorted({first + second for first, second in pairwise(text)})
