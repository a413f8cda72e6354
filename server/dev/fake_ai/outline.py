"""Guesses the subject, units and titles of an upload."""

import re
from itertools import pairwise

from bellnote.ai.notes import (
    Outline,
    OutlineRequest,
    OutlineUnit,
)
from bellnote.standards.service import normalize_name
from dev.fake_ai.page_blocks import Block
from dev.fake_ai.page_reading import read_page
from dev.fake_ai.text import translate

MAX_TITLE_LENGTH = 100
MAX_JOINED_HEADING_COUNT = 3
OUTLINE_PAGE_COUNT_WITH_OCR = 2
ALL_CAPS = re.compile(r"[A-Z\W\d]+")
UNIT_HEADING = re.compile(r"(Chapter|Unit|Lesson)\s|제?\s?\d+\s?(장|단원)")
SUBJECT_KEYWORDS = {
    ("수학", "Mathematics"): "확률|함수|방정식|미분|도형|probabilit|equation|theorem|variable",
    ("생명과학", "Biology"): "세포|유전|광합성|효소|호흡|cell|enzyme|photosynth|organism",
    ("과학", "Science"): "원자|분자|전류|에너지|지층|atom|molecule|energy|velocity|vapo",
    ("한국사", "History"): "조선|고려|신라|왕조|전쟁|dynasty|empire|revolution",
    ("사회", "Social Studies"): "정부|경제|민주|가격|헌법|government|economy|democra",
    ("기술·가정", "Technology and Home Economics"): "기술|제조|영양|조리|technolog|cook|tablespoon",
    ("국어", "Korean"): "국어|문법|소설|화자|품사",
    ("영어", "English"): "she said|he said|says|chapter|grammar",
}
DEFAULT_SUBJECT = ("기타", "General")
DEFAULT_TITLE = ("학습 자료", "Study material")


def create_outline(request: OutlineRequest) -> Outline:
    language = request.student_language
    numbered_blocks = [
        (page.number, block)
        for page in request.pages
        if page.text or page.number <= OUTLINE_PAGE_COUNT_WITH_OCR
        if isinstance(blocks := read_page(page, language), list)
        for block in blocks
    ]
    blocks = [block for _, block in numbered_blocks]
    subject = request.chosen_subject or guess_subject(blocks, language)
    courses = [
        course
        for course in request.courses
        if normalize_name(course).startswith(f"{normalize_name(subject)}(")
    ]
    units = [
        OutlineUnit(
            name=block.text,
            note_title=find_title(blocks[index + 1 :]) or block.text,
            first_page=page_number,
        )
        for index, (page_number, block) in enumerate(numbered_blocks)
        if block.kind == "chapter" and UNIT_HEADING.match(block.text)
    ]
    if not units:
        title = find_title(blocks) or translate(DEFAULT_TITLE, language)
        chapters = [block.text for block in blocks if block.kind == "chapter"]
        name = chapters[0] if len(chapters) == 1 else title
        units = [OutlineUnit(name=name, note_title=title, first_page=request.pages[0].number)]
    return Outline(subject=subject, course=courses[0] if courses else None, units=units)


def guess_subject(blocks: list[Block], language: str) -> str:
    text = " ".join(block.text for block in blocks).lower()
    counts = {names: len(re.findall(pattern, text)) for names, pattern in SUBJECT_KEYWORDS.items()}
    best_names = max(counts, key=lambda names: counts[names])
    return translate(best_names if counts[best_names] else DEFAULT_SUBJECT, language)


def find_title(blocks: list[Block]) -> str | None:
    headings = [b.text for b in blocks if b.kind == "heading" and not ALL_CAPS.fullmatch(b.text)]
    if not headings:
        return None
    has_title_line = any(a.text in headings and not b.is_content for a, b in pairwise(blocks))
    if not has_title_line and len(headings) <= MAX_JOINED_HEADING_COUNT:
        return ", ".join(headings)[:MAX_TITLE_LENGTH]
    is_two_line_title = re.search(r"([과와의]| and| of)$", headings[0])
    return " ".join(headings[: 2 if is_two_line_title else 1])[:MAX_TITLE_LENGTH]
