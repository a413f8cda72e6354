"""Recovery of headings, lists, paragraphs and tables from a page's plain text."""

import re
from dataclasses import dataclass, field
from typing import Literal

from dev.fake_ai.ocr import UNREAD_LINE
from dev.fake_ai.text import HANGUL, is_korean

BlockKind = Literal["chapter", "heading", "bullet", "sub_bullet", "step", "paragraph", "table"]

PAGE_NUMBER = re.compile(r"^[-–\s]*\d+[-–\s]*$")
RUNNING_LINE = re.compile(r"https?://|\t\d+\t.* |^\d+\s+[A-Z][A-Z -]+$")
CONTENTS_LINE = re.compile(r"[·.]{5,}\s*\d*\s*$|··\d+$")
FOOTNOTE = re.compile(r"^(\d{1,2}\)) ")
CHAPTER = re.compile(r"^([Ⅰ-Ⅻ]\.?\s|[IVX]+\.\s|(Chapter|Unit|Lesson)\s\w+|제?\s?\d+\s?(장|단원)\b)")
BOX_MARKER = re.compile(r"^[❏❒□■▣◆◇ㅁ]\s*")
NUMBER_MARKER = re.compile(r"^(\d{1,2}[.)]\s+|\d{1,2}\t|[가나다라마바][.)]\s+|[①-⑳]\s*)")
BULLET_MARKER = re.compile(r"^([❍○●◦•▪※★]\s*|[ㅇ*]+\s+|[O0] (?=\(?[가-힣])|(?=Remarks?:))")
SUB_BULLET_MARKER = re.compile(r"^(\u00ad|[-–·]\s+)")
LABELLED_LINE = re.compile(r"^[^\W\d]+(?: [^\W\d]+)? ?: \S")
KOREAN_WORD_END = re.compile(r"[가-힣][을를는에의로게며]$")
SENTENCE_END = re.compile(r"[.?!:][\"”’)]?$")
PROSE_WORD = re.compile(
    r"[가-힣]+|\b[A-Za-z][a-z]{2,}\b|\b(?:a|an|as|be|by|I|if|in|is|it|of|to|we)\b"
)
# TeX's superscripts are extracted as lines of their own, and its negation slash as a 6.
TYPESETTING_REPAIRS = [
    (re.compile(r"\nth "), "th "),
    (re.compile(r"(?<=[^\W\d])\n2\n(?=,)"), "²"),
    (re.compile(r" 6= "), " ≠ "),
]
MAX_HEADING_WIDTH = 50
FULL_LINE_RATIO = 0.7
BODY_WIDTH_QUANTILE = 0.8


@dataclass
class Block:
    kind: BlockKind
    text: str = ""
    rows: list[list[str]] = field(default_factory=list)

    @property
    def is_content(self) -> bool:
        return self.kind not in {"chapter", "heading"}


def parse_blocks(page_text: str) -> list[Block]:
    for pattern, replacement in TYPESETTING_REPAIRS:
        page_text = pattern.sub(replacement, page_text)
    lines = remove_footnotes(remove_running_lines(page_text.splitlines()))
    full_width = measure_full_width(lines)
    blocks: list[Block] = []
    index = 0
    while index < len(lines):
        follows_irregular_row = index > 0 and "\t" in lines[index - 1]
        if not follows_irregular_row and (rows := read_table(lines[index:])):
            blocks.append(Block("table", rows=rows))
            index += len(rows)
            continue
        line = lines[index]
        is_open = index > 0 and blocks[-1].kind not in {"chapter", "heading", "table"}
        is_wrapped = is_open and is_line_wrapped(lines[index - 1], full_width)
        block = parse_marked_line(line)
        if block is None and is_unmarked_heading(lines, index, is_wrapped):
            block = Block("heading", line.strip())
        starts_item = not is_wrapped or LABELLED_LINE.match(lines[index - 1])
        if block is None and starts_item and LABELLED_LINE.match(line):
            block = Block("bullet", read_prose(line))
        if block is None and is_open and (is_wrapped or not starts_sentence(line)):
            blocks[-1].text = join_lines(blocks[-1].text, read_prose(line), page_text)
        else:
            blocks.append(block or Block("paragraph", read_prose(line)))
        index += 1
    return blocks


def remove_running_lines(lines: list[str]) -> list[str]:
    lines = [line.lstrip() for line in lines if line.strip() and not CONTENTS_LINE.search(line)]
    return [
        line
        for index, line in enumerate(lines)
        if index not in {0, len(lines) - 1}
        or not (PAGE_NUMBER.match(line) or RUNNING_LINE.search(line))
    ]


def remove_footnotes(lines: list[str]) -> list[str]:
    while lines and (footnote := FOOTNOTE.match(lines[-1])):
        reference = re.compile(rf"(?<=[^\W\d]){re.escape(footnote[1])}")
        if not any(reference.search(line) for line in lines[:-1]):
            break
        lines = [reference.sub("", line) for line in lines[:-1]]
    return lines


def measure_width(line: str) -> int:
    return len(line) + len(HANGUL.findall(line))


def measure_full_width(lines: list[str]) -> float:
    """Return the width from which a line may be wrapped, ignoring the few lines in small print."""
    widths = sorted(map(measure_width, lines)) or [0]
    return FULL_LINE_RATIO * widths[int(len(widths) * BODY_WIDTH_QUANTILE)]


def read_table(lines: list[str]) -> list[list[str]]:
    """Return the leading rows that have equally many cells, or none if they are no table."""
    rows: list[list[str]] = []
    for line in lines:
        cells = [cell.strip() for cell in line.split("\t")]
        if len(rows) == 1 and len(cells) == len(rows[0]) + 1:
            rows[0].insert(0, "")
        if len(cells) < 2 or "=" in line or (rows and len(cells) != len(rows[0])):
            break
        rows.append(cells)
    has_words = any(HANGUL.search(row[0]) or len(row[0]) > 3 for row in rows[1:])
    return rows if has_words and not NUMBER_MARKER.match(lines[0]) else []


def is_prose(line: str) -> bool:
    word_length = sum(len(word) for word in PROSE_WORD.findall(line))
    if "→" in line and "∞" not in line:
        return word_length > 0
    return (
        line.count("\t") < 2 and "×" not in line and word_length >= 0.3 * len(line.replace(" ", ""))
    )


def read_prose(line: str) -> str:
    """Return the line, or for part of a formula the line between two `UNREAD_LINE` marks."""
    line = line if is_prose(line) else f"{UNREAD_LINE}{line.strip(UNREAD_LINE)}{UNREAD_LINE}"
    return line.replace("\t", " ")


def is_line_wrapped(line: str, full_width: float) -> bool:
    is_korean_sentence_end = HANGUL.search(line) and SENTENCE_END.search(line.strip())
    is_mid_sentence = re.search(r"[a-z]{2} [A-Za-z]{2,},?$", line) and line[0].islower()
    return bool(is_mid_sentence) or (
        measure_width(line) >= full_width and not is_korean_sentence_end
    )


def starts_sentence(line: str) -> bool:
    return is_prose(line) and not line[0].islower() and line[0] not in ",)"


def is_title(text: str) -> bool:
    text = text.strip()
    return (
        measure_width(text) <= MAX_HEADING_WIDTH
        and not re.search(r"[.?!:;,-]$|[=→×\t]|\. |[다음함됨]$", text)
        and bool(re.search(r"[가-힣] ?[가-힣]|[A-Za-z]{4}", text))
        and starts_sentence(text)
    )


def is_unmarked_heading(lines: list[str], index: int, is_wrapped: bool) -> bool:
    line = lines[index]
    next_line = lines[index + 1] if index + 1 < len(lines) else ""
    if index == 0 and LABELLED_LINE.match(next_line):
        return is_title(line.capitalize())
    is_continued = next_line[:1].islower() or SUB_BULLET_MARKER.match(next_line)
    # A Korean outline marks all of its headings, and ends its items without punctuation.
    if is_korean(line) and any(BOX_MARKER.match(previous) for previous in lines[:index]):
        return False
    is_denominator = index > 0 and "×" in lines[index - 1]
    return (
        is_title(line)
        and (line.istitle() or not is_wrapped)
        and not (is_continued or is_denominator)
    )


def parse_marked_line(line: str) -> Block | None:
    if CHAPTER.match(line) and measure_width(line) <= 2 * MAX_HEADING_WIDTH:
        return Block("chapter", " ".join(line.split()))
    if marker := BOX_MARKER.match(line):
        text = line[marker.end() :].replace("\t", " ")
        return Block("bullet", text) if " – " in text else Block("heading", text.strip())
    if (marker := NUMBER_MARKER.match(line)) and is_prose(line):
        text = line[marker.end() :].replace("\t", " ")
        return Block("heading", text.strip()) if is_title(text) else Block("step", text)
    if marker := BULLET_MARKER.match(line):
        return Block("bullet", read_prose(line[marker.end() :]))
    if (marker := SUB_BULLET_MARKER.match(line)) and is_prose(line):
        return Block("sub_bullet", read_prose(line[marker.end() :]))
    return None


def join_lines(text: str, line: str, page_text: str) -> str:
    if hyphenated := re.search(r"(\w+)-$", text):
        is_compound = re.search(rf"\b{hyphenated[1]}-\w", page_text)
        return (text if is_compound else text[:-1]) + line
    # HWP breaks lines inside words, and keeps the space where a line ends between two words.
    is_hwp_text = " \n" in page_text or "\u00ad" in page_text
    is_inside_word = (
        HANGUL.match(text[-1:]) and HANGUL.match(line) and not KOREAN_WORD_END.search(text)
    )
    if is_hwp_text and is_inside_word:
        return text + line
    return f"{text.rstrip()} {line}"
