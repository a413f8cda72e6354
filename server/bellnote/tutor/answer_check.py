"""Detection of a problem's final answer in a reply, by whole token."""

import re
import unicodedata
from collections.abc import Iterable
from fractions import Fraction
from itertools import pairwise

Tokens = tuple[str, ...]

# Applied in order; they reduce Markdown and TeX to the plain text that a student would read.
NOTATION_REPLACEMENTS = [
    (re.compile(r"^\s*\d+[.)] +(?=\S)", re.MULTILINE), ""),
    (re.compile(r"(?<=\d)(?=\\[dt]?frac)"), " "),
    (re.compile(r"\\[dt]?frac\s*(?:\{([^{}]*)\}|(\d))\s*(?:\{([^{}]*)\}|(\d))"), r"\1\2/\3\4 "),
    (re.compile(r"(\d+)\s*분의\s*(\d+)"), r"\2/\1"),
    (re.compile(r"\\sqrt"), "√"),
    (re.compile(r"\\pi\b"), "π"),
    (re.compile(r"\\[a-z]+|\\[,;:!]"), " "),
    (re.compile(r"[$*_`{}\\]"), ""),
    (re.compile(r"[−–]"), "-"),
    (re.compile(r"⁄"), "/"),
    (re.compile(r"(?<=\d),(?=\d{3}(?!\d))"), ""),
    (re.compile(r"(?<=\d)\s*/\s*(?=\d)"), "/"),
    (re.compile(r"(?<==)\s*-\s+(?=\d)"), "-"),
]
NUMBER = r"(?:(?<![a-z\d)])-)?\d{1,30}(?:\.\d{1,30}|/[1-9]\d{0,30})?"
TOKEN = re.compile(rf"(?P<number>{NUMBER})|[가-힣]+|[^\W\d가-힣]+|[=+\-/^<>≤≥√%]")
KOREAN_SUFFIX = re.compile(
    r"(?:들)?(?:[은는이가을를의와과도만로에야요죠다랑나뿐]|으로|에서|에게|부터|까지|보다|처럼|하고|마다)*"
    r"(?:(?:이?라|입니|이?에요|예요|이?었|였|인|일|임|이?고|이?며|이?지|이?네|이?니|이?므"
    r"|이기|거든|잖|겠)[가-힣]*)?"
)
# Splits "② 엽록체 (chloroplast)" and "the nucleus, the ribosome" into their terms.
ANSWER_SEPARATOR = re.compile(
    r"[①-⑤]|\((?=[^\W\d]{2})|,\s|\bthe\s|^an?\s(?=[a-z]{2})", re.IGNORECASE
)
ANSWER_ANNOUNCEMENTS = [("answer", "is"), ("answer", "is", "the"), ("answer",), ("정답",), ("답",)]


def tokenize(text: str) -> Tokens:
    """Split `text` so that equal numbers, such as 0.5 and 1/2, give equal tokens."""
    text = unicodedata.normalize("NFKC", text).casefold()
    for pattern, replacement in NOTATION_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return tuple(
        str(Fraction(match["number"])) if match["number"] else match[0]
        for match in TOKEN.finditer(text)
    )


def matches_token(token: str, expected: str) -> bool:
    """Ignore inflection: "세포질에서" is the token "세포질", and "ions" is the token "ion"."""
    if re.fullmatch(r"[a-z]{3,}", expected):
        return token in {expected, f"{expected}s", f"{expected}es"}
    return token.startswith(expected) and bool(KOREAN_SUFFIX.fullmatch(token, len(expected)))


def contains_tokens(tokens: Tokens, expected: Tokens) -> bool:
    # Korean compounds are written with or without spaces.
    if len(expected) == 1 and re.fullmatch(r"[가-힣]{3,}", expected[0]):
        tokens += tuple(first + second for first, second in pairwise(tokens))
    return any(
        all(map(matches_token, tokens[start : start + len(expected)], expected))
        for start in range(len(tokens) - len(expected) + 1)
    )


def list_answer_forms(answer: str) -> set[Tokens]:
    """Return the whole answer, the value after its last "=", and each term and number in it."""
    tokens = tokenize(answer)
    forms = {tokens, tokenize(answer.rpartition("=")[2])}
    forms |= {tokenize(term) for term in ANSWER_SEPARATOR.split(answer)}
    forms |= {(token,) for token in tokens if re.fullmatch(NUMBER, token)}
    forms.add(tokenize(re.sub(r"(?<=[가-힣]) (?=[가-힣])", "", answer)))
    return forms - {()}


def reveals_answer(reply: str, answers: Iterable[str], problem_text: str) -> bool:
    """Whether `reply` states one of `answers`.

    A value that occurs in `problem_text` may be mentioned, unless it is announced as the answer.
    """
    reply_tokens, problem_tokens = tokenize(reply), tokenize(problem_text)
    for form in {form for answer in answers for form in list_answer_forms(answer)}:
        if contains_tokens(problem_tokens, form):
            phrases = [announcement + form for announcement in ANSWER_ANNOUNCEMENTS]
            phrases += [(*form, "is", "the", "answer"), (*form, "정답")]
            phrases += list_assignments(reply_tokens, form, problem_tokens)
        else:
            phrases = [form]
        if any(contains_tokens(reply_tokens, phrase) for phrase in phrases):
            return True
    return False


def list_assignments(reply_tokens: Tokens, value: Tokens, problem_tokens: Tokens) -> list[Tokens]:
    """Return "x = value" for each variable of the reply, unless the problem itself says so."""
    variables = {token for token in reply_tokens if re.fullmatch(r"[a-z]", token)}
    assignments = [(variable, "=", *value) for variable in variables]
    return [tokens for tokens in assignments if not contains_tokens(problem_tokens, tokens)]
