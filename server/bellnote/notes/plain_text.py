"""A note's Markdown and TeX as plain text, for the search index and its snippets."""

import re
import unicodedata
from html.entities import html5

# The delimiters of the app's formula parser, which leaves "$5 and $10" as text.
FORMULA_PATTERN = re.compile(
    r"\$\$([^$]+)\$\$|(?<!\\)\$(?!\s)([^$\n]*[^$\s])\$(?!\d)|\\\((.{1,1000}?)\\\)"
)
FORMATTING_PATTERN = re.compile(
    r"\\(?:begin|end)\{\w+\*?\}|\\(?:math|text)[a-z]*|\\(?:left|right)\b"
)
SPACING_PATTERN = re.compile(r"\\[,;:! \\]|\\q?quad|&")
COMMAND_PATTERN = re.compile(r"\\([A-Za-z]+)")
# A fraction, or a group with the operator before it, that has no group inside.
INNERMOST_GROUP_PATTERN = re.compile(
    r"\\[dt]?frac\{(?P<numerator>[^{}]*)\}\{(?P<denominator>[^{}]*)\}"
    r"|(?<!frac)(?<!\})(?P<operator>\^|_|\\sqrt|)\{(?P<content>[^{}]*)\}"
)
MAX_NESTING_DEPTH = 8
# "CO_2" is typed as "CO2" in a search.
NUMERIC_SUBSCRIPT_PATTERN = re.compile(r"(?<=\w)_(?=\d)")
MARKUP_PATTERN = re.compile(r"\\([^\w\s])|[*`]|^[ \t]*(?:#{1,6}|[-+>]) ", re.MULTILINE)
# Most other TeX symbols have an HTML entity of the same name, such as "alpha" and "times".
SYMBOLS_BY_COMMAND = {"cdot": "·", "cdots": "…", "infty": "∞", "neq": "≠", "sqrt": "√", "to": "→"}


def strip_markup(markdown: str) -> str:
    """Return `markdown` as one line without emphasis or list marks, and with linear formulas."""
    text = FORMULA_PATTERN.sub(_convert_formula, markdown)
    text = MARKUP_PATTERN.sub(r"\1", unicodedata.normalize("NFKC", text))
    return " ".join(NUMERIC_SUBSCRIPT_PATTERN.sub("", text).split())


def _convert_formula(match: re.Match[str]) -> str:
    tex = "".join(match.groups(default=""))
    tex = FORMATTING_PATTERN.sub("", SPACING_PATTERN.sub(" ", tex))
    tex = tex.replace(r"\{", "(").replace(r"\}", ")").replace(r"^\circ", "°")
    for _ in range(MAX_NESTING_DEPTH):
        tex = INNERMOST_GROUP_PATTERN.sub(_convert_group, tex)
    return COMMAND_PATTERN.sub(_convert_command, tex).replace("{", "").replace("}", "")


def _convert_group(match: re.Match[str]) -> str:
    if match["numerator"] is not None:
        return f"{_parenthesize(match['numerator'])}/{_parenthesize(match['denominator'])}"
    operator = match["operator"].replace(r"\sqrt", "√")
    return operator + _parenthesize(match["content"]) if operator else match["content"]


def _parenthesize(tex: str) -> str:
    return tex if re.fullmatch(r"\\?[\w.]*", tex) else f"({tex})"


def _convert_command(match: re.Match[str]) -> str:
    return SYMBOLS_BY_COMMAND.get(match[1]) or html5.get(f"{match[1]};", match[1])
