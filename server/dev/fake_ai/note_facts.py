"""Reads the sentences, definitions, tables and flows back out of a section's Markdown."""

import re
from dataclasses import dataclass

from dev.fake_ai.text import measure_overlap, split_sentences

FLOW_SEPARATOR = " → "
MIN_FLOW_LENGTH = 3
SENTENCE_LENGTHS = range(15, 240)
MIN_DESCRIPTION_LENGTH = 8
MAX_TERM_LENGTH = 40
# Display formulas, and the exam points and notices that comment on the body.
NON_PROSE_BLOCK = re.compile(r"\$\$|> |\([^(]*: .*\)$")
LIST_MARKER = re.compile(r"^\s*(?:[-*>]|\d+\.)\s+")
BOLD_TERM = re.compile(r"\*\*(.+?)\*\*")
FORMULA = re.compile(r"(?<!\\)\$.+?(?<!\\)\$")
QUANTITY = re.compile(r"(?<![\w.,’‘-])[1-9]\d{0,3}(?=%|년|명|개|배|억|만|시간|주| [a-z]{3,}s\b)")
# A word is taken for a noun when a particle, an article or a preposition marks it.
KOREAN_NOUN = re.compile(r"(?<![가-힣])([가-힣]{2,6})(?<![과와서로에])(?:을|를|의)(?![가-힣])")
ENGLISH_NOUN = re.compile(
    r"\b(?:[Tt]he|[Aa]n?|with|of|in|add) (?:[a-z]+ )??([a-z]{4,})(?<!ed|ly)(?<!ing)"
    r"(?=[.,;:]| (?:of|is|are|and|in|to|with|that)\b)"
)
GENERIC_TERM = re.compile(
    r"remarks?|notes?|examples?|tip|following|which|them|this|that|each|half|above|place"
    r"|참고|예|기존|이상|이하|다음|대량|별도|각각|우리|모두|이것|그것|하나",
    re.IGNORECASE,
)
DEPENDS_ON_CONTEXT = re.compile(r"(?:^|: )(?:Let|Here|That is)\b| of such ")
LABELLED_SENTENCE = re.compile(r"\*\*(?P<label>[^*(]+?)(?: \([^*]+\))?\*\*: (?P<text>.+)")
TERM = r"\*\*(?P<term>[^*$]+)\*\*"
# Each pattern has the format of its description.
DEFINITION_PATTERNS = [
    (re.compile(rf"{TERM}: (?P<text>.+)"), "{}"),
    (re.compile(rf"{TERM}(?:이란|란|은|는) (?P<text>.+)"), "{}"),
    (re.compile(rf"(?!이 )(?P<text>.+)[을를은는] {TERM}(?:이?라고 한다|이다)\."), "{}"),
    (re.compile(rf"(?:The |An? )?{TERM} (?P<text>(?!as |was )[a-z]+s .+)"), "It {}"),
    (re.compile(rf"(?P<text>[^,]+) is (?:called|known as) (?:the |an? )?{TERM}\."), "{}"),
]
KOREAN_PARTICLE = r"(?:으로|에서|[을를의은는이가에와과로도])?"


@dataclass(frozen=True)
class Table:
    headers: list[str]
    rows: list[list[str]]


@dataclass(frozen=True)
class Definition:
    term: str
    description: str


@dataclass(frozen=True)
class SectionFacts:
    heading: str
    sentences: list[str]
    tables: list[Table]
    flows: list[list[str]]


def remove_bold(text: str) -> str:
    return text.replace("**", "")


def parse_table(block: str) -> Table:
    headers, _divider, *rows = [line[2:-2].split(" | ") for line in block.splitlines()]
    return Table(headers, [row for row in rows if len(row) == len(headers) and all(row)])


def parse_section(heading: str, text: str) -> SectionFacts:
    facts = SectionFacts(heading, [], [], [])
    for block in text.split("\n\n"):
        steps = block.split(FLOW_SEPARATOR)
        if block.startswith("| ") and "\n| ---" in block:
            facts.tables.append(parse_table(block))
        elif len(steps) >= MIN_FLOW_LENGTH and not LIST_MARKER.match(block) and "\n" not in block:
            facts.flows.append(steps)
        elif not NON_PROSE_BLOCK.match(block):
            facts.sentences.extend(
                merge_label(sentence)
                for line in block.splitlines()
                for sentence in split_sentences(LIST_MARKER.sub("", line))
                if len(sentence) in SENTENCE_LENGTHS and is_complete(sentence)
            )
    return facts


def is_complete(sentence: str) -> bool:
    """False for a sentence that introduces a list or a formula, or continues the previous one."""
    is_dependent = sentence.endswith((":", ")*")) or DEPENDS_ON_CONTEXT.search(sentence)
    return not is_dependent and sentence.count("**") % 2 == 0


def merge_label(sentence: str) -> str:
    """Turn "**Mode**: The mode is…" into "The **mode** is…", where the term can be blanked."""
    if match := LABELLED_SENTENCE.fullmatch(sentence):
        term_pattern = rf"(?i)\b{re.escape(match['label'])}\b"
        text, count = re.subn(term_pattern, r"**\g<0>**", remove_bold(match["text"]), count=1)
        if count:
            return text
    return sentence


def find_bold_terms(sentence: str) -> list[str]:
    terms = [term for term in BOLD_TERM.findall(sentence) if not GENERIC_TERM.fullmatch(term)]
    return [term for term in terms if len(term) <= MAX_TERM_LENGTH and "$" not in term]


def find_definition(sentence: str) -> Definition | None:
    """Return what `sentence` says about its bold term, if that does not give the term away."""
    for pattern, description_format in DEFINITION_PATTERNS:
        if match := pattern.fullmatch(sentence):
            term, text = match["term"], remove_bold(match["text"])
            is_usable = (
                term in find_bold_terms(sentence)
                and term.casefold() not in text.casefold()
                and measure_overlap(term, text) < 1
                and len(text) >= MIN_DESCRIPTION_LENGTH
            )
            return Definition(term, description_format.format(text)) if is_usable else None
    return None


def find_quantities(sentence: str) -> list[str]:
    return QUANTITY.findall(FORMULA.sub(" ", sentence))


def find_nouns(text: str) -> list[str]:
    prose = FORMULA.sub(" ", remove_bold(text))
    nouns = KOREAN_NOUN.findall(prose) + ENGLISH_NOUN.findall(prose)
    return [noun for noun in nouns if not GENERIC_TERM.fullmatch(noun)]


def contains_noun(sentence: str, noun: str) -> bool:
    pattern = rf"(?<!\w){re.escape(noun)}{KOREAN_PARTICLE}(?!\w)"
    return re.search(pattern, FORMULA.sub(" ", remove_bold(sentence))) is not None
