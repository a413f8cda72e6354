"""Text measures shared by the fakes."""

import re

HANGUL = re.compile(r"[가-힣]")
LETTER = re.compile(r"[^\W\d_]")
SENTENCE_BOUNDARY = re.compile(r"(?<=[^\d\s.][.?!])\s+(?=[^a-z])")


def is_korean(text: str) -> bool:
    return len(HANGUL.findall(text)) > 0.2 * len(LETTER.findall(text))


def translate(texts: tuple[str, str], language: str) -> str:
    """Pick from a (Korean, English) pair."""
    return texts[0] if language == "Korean" else texts[1]


def split_sentences(text: str) -> list[str]:
    return [sentence for sentence in SENTENCE_BOUNDARY.split(text.strip()) if sentence]


def extract_terms(text: str) -> set[str]:
    """Return English word stems and Hangul bigrams, which match across particles and endings."""
    terms = {word[:5] for word in re.findall(r"[a-z]{4,}", text.lower())}
    return terms | set(re.findall(r"(?=([가-힣]{2}))", text))


def measure_overlap(query: str, text: str) -> float:
    """Return the share of the terms of `query` that occur in `text`."""
    query_terms = extract_terms(query)
    return len(query_terms & extract_terms(text)) / len(query_terms) if query_terms else 0.0
