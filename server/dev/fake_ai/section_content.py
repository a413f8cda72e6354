"""Body, flow and exam points of one section, from the blocks under its heading."""

import re
from itertools import chain

from dev.fake_ai.ocr import UNREAD_LINE
from dev.fake_ai.page_blocks import PROSE_WORD, Block
from dev.fake_ai.text import is_korean, split_sentences

UNREAD_RUN = re.compile(rf"(?:\s*{UNREAD_LINE}[^{UNREAD_LINE}]*{UNREAD_LINE})+")
# An equation with at most one fraction bar; anything else lost its layout in extraction.
EXPRESSION = r"(?:[A-Za-z]+(?= ?[(\[|])|\b[A-Za-z]\b|[α-ωˆ\d()\[\]|∩∪+−!, ])+"
PLAIN_FORMULA = re.compile(
    rf"({EXPRESSION})=({EXPRESSION})(?:{UNREAD_LINE} {UNREAD_LINE}(?=.*\()({EXPRESSION}))?"
)
# TeX's "≤" is extracted as a 6.
MISREAD_INEQUALITY = re.compile(r"\b[A-Za-z0] 6 [A-Za-z]\b")
TEX_REPLACEMENTS = [
    (re.compile(r"\b([A-Z][a-z]{2,})"), r"\\mathrm{\1}"),
    (re.compile(r"\b([a-z])([A-Z][A-Z|]*)"), r"\1_{\2}"),
    (re.compile(r"(\w)ˆ"), r"\\hat{\1}"),
    (re.compile("∩"), r"\\cap"),
    (re.compile("∪"), r"\\cup"),
    (re.compile("−"), "-"),
]
LABEL = re.compile(r"^(?:\((?P<bracketed>[가-힣 ]{2,20})\) |(?P<term>[^.:=]{2,60}?)\s?(?: –|:) )")
# The second group is the term that the sentence defines.
DEFINED_TERM_PATTERNS = [
    re.compile(r"^()([가-힣A-Za-z0-9]+?(?: [가-힣]+?)?)(?=(?:이란|란|은|는) .*다\.$)"),
    re.compile(r"([을를] )([가-힣]+?(?: [가-힣]+?)?)(?=이?라고 한다\.$)"),
    re.compile(
        r"^(The |An? |)((?!It |Th(?:is|at|ere|e) |Here |S?[Hh]e )\w+(?: [a-z]+)?)"
        r"(?= is (?:the|an?|\w+ that) )"
    ),
    re.compile(r"( is (?:called|known as) (?:the |an? )?)(\w+(?: \w+)?)(?=\.$)"),
]
KEY_STATEMENT = re.compile(
    r"known as|is called|\bis an? |defined|means|if and only|because|must"
    r"|이란 |라고 한다|이다\.|때문|가장|중요|반드시|필수"
)
INSTRUCTION = re.compile(r"^(?!For|One|Then|But|And)[A-Z][a-z]+(,| (a|in|on|off|out|the|to|with) )")
FORMULA_SETUP = re.compile(r"^Let |:$")
ARROW = re.compile(r"\s*(?:→|->|⇒)\s*")
MIN_WORD_COUNT = 2
MAX_PARAGRAPH_SENTENCE_COUNT = 3
MIN_FLOW_LENGTH = 3
MAX_EXAM_POINT_COUNT = 2
MAX_EXAM_POINT_LENGTH = 170
MIN_SENTENCE_LENGTH = 15
LIST_PREFIXES = {"bullet": "- ", "sub_bullet": "  - ", "step": "- "}


def escape_markdown(text: str) -> str:
    return re.sub(r"([\\`*_\[\]<>$#~])", r"\\\1", text)


def read_sentences(block: Block) -> list[str]:
    """Return the block's sentences, without those that an unread line interrupts."""
    sentences: list[str] = []
    runs = UNREAD_RUN.split(" ".join(re.sub(r"\s+([;,?])", r"\1", block.text).split()))
    # The items of a Korean outline end without punctuation.
    is_korean_item = block.kind == "step" and is_korean(block.text)
    for index, run in enumerate(runs):
        run_sentences = split_sentences(run)
        if index > 0 and run_sentences and not run_sentences[0][0].isupper():
            run_sentences.pop(0)
        is_cut_off = index < len(runs) - 1 and not is_korean_item
        if is_cut_off and run_sentences and run_sentences[-1][-1] not in ".?!:":
            run_sentences.pop()
        sentences += run_sentences
    if block.kind == "paragraph" and len(PROSE_WORD.findall(" ".join(sentences))) < MIN_WORD_COUNT:
        return []
    return [sentence for sentence in sentences if not MISREAD_INEQUALITY.search(sentence)]


def read_formula(block: Block) -> str | None:
    """Return the block's first formula as TeX, if it survived extraction."""
    unread_run = UNREAD_RUN.search(block.text)
    formula = unread_run[0].strip().strip(UNREAD_LINE) if unread_run else ""
    match = PLAIN_FORMULA.fullmatch(formula)
    if match is None or MISREAD_INEQUALITY.search(formula):
        return None
    left, right, denominator = match.groups()
    tex = rf"{left}= \frac{{{right.strip()}}}{{{denominator}}}" if denominator else formula
    for pattern, replacement in TEX_REPLACEMENTS:
        tex = pattern.sub(replacement, tex)
    return f"${tex}$"


def has_lost_formula(block: Block) -> bool:
    sentences = read_sentences(block)
    announces_formula = not sentences or sentences[-1].endswith(":")
    return announces_formula and UNREAD_LINE in block.text and read_formula(block) is None


def render_block(block: Block) -> str:
    text = " ".join(read_sentences(block))
    label = LABEL.match(text) if block.kind != "paragraph" else None
    sentences = split_sentences(text[label.end() :] if label else text)
    if has_lost_formula(block):
        sentences = [sentence for sentence in sentences if not FORMULA_SETUP.search(sentence)]
    if not sentences:
        return ""
    markdown = escape_markdown(" ".join(sentences))
    if markdown.endswith(":") and (formula := read_formula(block)):
        markdown += f" {formula}"
    if label:
        return f"**{escape_markdown(label['bracketed'] or label['term'])}**: {markdown}"
    return " ".join(map(emphasize_defined_term, split_sentences(markdown)))


def emphasize_defined_term(sentence: str) -> str:
    pattern = next((item for item in DEFINED_TERM_PATTERNS if item.search(sentence)), None)
    return pattern.sub(r"\1**\2**", sentence, count=1) if pattern else sentence


def render_formula_notice(blocks: list[Block]) -> str:
    """Name the items whose formulas are only on the page image."""
    lost_blocks = [block for block in blocks if " – " in block.text and has_lost_formula(block)]
    terms = escape_markdown(", ".join(block.text.partition(" – ")[0] for block in lost_blocks))
    if not terms:
        return ""
    notice = "원본 쪽에서 볼 수식" if is_korean(terms) else "Formulas on the original page"
    return f"({notice}: {terms})"


def split_long_paragraph(block: Block) -> list[Block]:
    sentences = read_sentences(block)
    is_long = block.kind == "paragraph" and len(sentences) > MAX_PARAGRAPH_SENTENCE_COUNT
    if not is_long or sentences[-1].endswith(":"):
        return [block]
    return [Block("bullet", sentence) for sentence in sentences]


def render_body(blocks: list[Block]) -> str:
    body = ""
    is_in_list = False
    for block in chain.from_iterable(map(split_long_paragraph, blocks)):
        if not (markdown := render_block(block)):
            continue
        prefix = LIST_PREFIXES.get(block.kind, "")
        if prefix and is_in_list:
            body += f"\n{prefix}{markdown}"
        else:
            body += f"\n\n{prefix.lstrip()}{markdown}"
        is_in_list = bool(prefix)
    return f"{body}\n\n{render_formula_notice(blocks)}".strip()


def find_flow(blocks: list[Block]) -> list[str]:
    sentences = [sentence for block in blocks for sentence in read_sentences(block)]
    candidates = [ARROW.split(sentence.split(": ")[-1].rstrip(".")) for sentence in sentences]
    candidates.append([" ".join(read_sentences(block)) for block in blocks if block.kind == "step"])
    instructions = [
        sentence.split(";")[0].rstrip(".") for sentence in sentences if INSTRUCTION.match(sentence)
    ]
    if len(instructions) >= len(sentences) / 2:
        candidates.append(instructions)
    return next((steps for steps in candidates if len(steps) >= MIN_FLOW_LENGTH and all(steps)), [])


def find_exam_points(blocks: list[Block]) -> list[str]:
    sentences = [
        sentence.split(" – ")[-1] for block in blocks for sentence in read_sentences(block)
    ]
    sentences = [sentence for sentence in sentences if not FORMULA_SETUP.search(sentence)]
    concise = [
        text for text in sentences if MIN_SENTENCE_LENGTH <= len(text) <= MAX_EXAM_POINT_LENGTH
    ]
    key_statements = [sentence for sentence in concise if KEY_STATEMENT.search(sentence)]
    points = key_statements[:MAX_EXAM_POINT_COUNT] or (concise or sentences)[:1]
    formulas = [item for block in blocks if (item := render_block(block)).endswith("$")]
    return [escape_markdown(point) for point in points] or formulas[:MAX_EXAM_POINT_COUNT]
