"""Text forms used to compare answers, stems and quotes."""

import re
import unicodedata

from bellnote.notes.models import Section

# NFKC would turn "10²" into "102" and "1½" into "11⁄2".
VALUE_CHANGING_DECOMPOSITIONS = ("<super>", "<fraction>")
# A space between two digits is significant: "1 1/2" is not "11/2".
INSIGNIFICANT_SPACE = re.compile(r"(?<!\d) | (?!\d)")
MARKDOWN_MARKERS = re.compile(r"[*_`|$\\]")


def fold_character(character: str) -> str:
    if unicodedata.category(character) == "Cf":
        return ""
    if unicodedata.decomposition(character).startswith(VALUE_CHANGING_DECOMPOSITIONS):
        return character
    return unicodedata.normalize("NFKC", character).replace("−", "-").replace("’", "'")


def normalize_text(text: str) -> str:
    """Remove differences of spacing, character width and Unicode composition, but not of case."""
    folded = unicodedata.normalize("NFC", "".join(map(fold_character, text)))
    return INSIGNIFICANT_SPACE.sub("", " ".join(folded.split()))


def normalize_answer(text: str) -> str:
    return normalize_text(text).casefold()


def normalize_markdown(text: str) -> str:
    return normalize_answer(MARKDOWN_MARKERS.sub(" ", text)).replace(" ", "")


def contains_quote(text: str, quote: str) -> bool:
    normalized_quote = normalize_markdown(quote)
    return bool(normalized_quote) and normalized_quote in normalize_markdown(text)


def format_section_text(section: Section) -> str:
    """Return the body, tables, flow and exam points of `section` as one Markdown document."""
    blocks = [section.body.strip()]
    for table in section.tables:
        rows = [table["headers"], ["---"] * len(table["headers"]), *table["rows"]]
        blocks.append("\n".join(f"| {' | '.join(row)} |" for row in rows))
    if section.flow:
        blocks.append(" → ".join(section.flow))
    blocks.extend(f"> {exam_point}" for exam_point in section.exam_points)
    return "\n\n".join(blocks)
