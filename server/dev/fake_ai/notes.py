"""Writes notes from the pages' own text, by rules."""

import asyncio
import re
from dataclasses import dataclass, field
from itertools import pairwise

from bellnote.ai.notes import (
    GeneratedSection,
    GeneratedSections,
    GeneratedTable,
    Outline,
    OutlineRequest,
    OutlineUnit,
    SectionsRequest,
    SkippedPage,
    SourcePage,
)
from bellnote.standards.service import normalize_name
from dev.fake_ai.ocr import OcrUnavailableError, is_blank, recognize_text
from dev.fake_ai.page_blocks import SENTENCE_END, Block, parse_blocks
from dev.fake_ai.section_content import find_exam_points, find_flow, read_sentences, render_body
from dev.fake_ai.text import measure_overlap, translate

MAX_TITLE_LENGTH = 100
MAX_JOINED_HEADING_COUNT = 3
MIN_STANDARD_OVERLAP = 0.35
MIN_RECOGNIZED_WORD_COUNT = 5
OUTLINE_PAGE_COUNT_WITH_OCR = 2
ALL_CAPS = re.compile(r"[A-Z\W\d]+")
UNIT_HEADING = re.compile(r"(Chapter|Unit|Lesson)\s|제?\s?\d+\s?(장|단원)")
SUBJECT_KEYWORDS = {
    ("수학", "Mathematics"): "확률|함수|방정식|미분|도형|probabilit|equation|theorem|variable",
    ("생명과학", "Biology"): "세포|유전|광합성|효소|호흡|cell|enzyme|photosynth|organism",
    ("과학", "Science"): "원자|분자|전류|에너지|지층|atom|molecule|energy|velocity",
    ("한국사", "History"): "조선|고려|신라|왕조|전쟁|dynasty|empire|revolution",
    ("사회", "Social Studies"): "정부|경제|민주|가격|헌법|government|economy|democra",
    ("기술·가정", "Technology and Home Economics"): "기술|제조|영양|조리|technolog|cook|tablespoon",
    ("국어", "Korean"): "국어|문법|소설|화자|품사",
    ("영어", "English"): "she said|he said|says|chapter|grammar",
}
DEFAULT_SUBJECT = ("기타", "General")
DEFAULT_TITLE = ("학습 자료", "Study material")
NO_OCR_DETAIL = (
    "개발용 AI는 사진을 읽으려면 Tesseract와 한국어 데이터가 필요해요.",
    "The development AI needs Tesseract with its Korean data to read photos.",
)
NO_SENTENCES_DETAIL = (
    "이 쪽에서 읽을 수 있는 문장을 찾지 못했어요.",
    "No readable sentences were found on this page.",
)


@dataclass
class SectionDraft:
    heading: str | None
    topic: str | None
    pages: list[int]
    blocks: list[Block] = field(default_factory=list)


class FakeNoteWriter:
    async def create_outline(self, request: OutlineRequest) -> Outline:
        return await asyncio.to_thread(create_outline, request)

    async def write_sections(self, request: SectionsRequest) -> GeneratedSections:
        return await asyncio.to_thread(write_sections, request)


def read_page(page: SourcePage, language: str) -> list[Block] | SkippedPage:
    if blocks := parse_blocks(page.text):
        return blocks
    if is_blank(page.image):
        return SkippedPage(page=page.number, reason="blank", detail=None)
    try:
        blocks = parse_blocks(recognize_text(page.image))
    except OcrUnavailableError:
        detail = NO_OCR_DETAIL
    else:
        sentences = [sentence for block in blocks for sentence in read_sentences(block)]
        if any(len(sentence.split()) >= MIN_RECOGNIZED_WORD_COUNT for sentence in sentences):
            return blocks
        detail = NO_SENTENCES_DETAIL
    return SkippedPage(page=page.number, reason="unreadable", detail=translate(detail, language))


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
        name = next((block.text for block in blocks if block.kind == "chapter"), title)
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


def write_sections(request: SectionsRequest) -> GeneratedSections:
    drafts: list[SectionDraft] = []
    skipped_pages: list[SkippedPage] = []
    for page in request.pages:
        result = read_page(page, request.student_language)
        if isinstance(result, SkippedPage):
            skipped_pages.append(result)
        elif drafts and drafts[-1].blocks and not any(block.is_content for block in result):
            # A page with only a title is cited by the section before it.
            drafts[-1].pages.append(page.number)
            add_blocks(drafts, page.number, result)
        else:
            add_blocks(drafts, page.number, result)

    sections = [section for draft in drafts if (section := create_section(request, draft))]
    covered_pages = {page for section in sections for page in section.source_pages}
    covered_pages |= {skipped.page for skipped in skipped_pages}
    detail = translate(NO_SENTENCES_DETAIL, request.student_language)
    skipped_pages += [
        SkippedPage(page=page.number, reason="unreadable", detail=detail)
        for page in request.pages
        if page.number not in covered_pages
    ]
    return GeneratedSections(sections=sections, skipped_pages=skipped_pages)


def add_blocks(drafts: list[SectionDraft], page_number: int, blocks: list[Block]) -> None:
    for block in blocks:
        topic = drafts[-1].topic if drafts else None
        if block.kind == "chapter":
            name = re.sub(r"^([Ⅰ-Ⅻ]\.?|[IVX]+\.)\s", "", block.text)
            drafts.append(SectionDraft(name, name, [page_number]))
        elif block.kind == "heading":
            drafts.append(SectionDraft(block.text, topic, [page_number]))
        elif block is blocks[0] and drafts and continues_item(drafts[-1], block):
            last_item = drafts[-1].blocks[-1]
            last_item.text = f"{last_item.text} {block.text}"
            drafts[-1].pages.append(page_number)
        else:
            if not drafts:
                drafts.append(SectionDraft(None, None, []))
            drafts[-1].blocks.append(block)
            drafts[-1].pages.append(page_number)


def continues_item(draft: SectionDraft, block: Block) -> bool:
    """Whether `block`, the first of its page, is the rest of the previous page's last item."""
    if block.kind != "paragraph" or not draft.blocks:
        return False
    last_block = draft.blocks[-1]
    return last_block.kind != "table" and not SENTENCE_END.search(last_block.text.strip())


def create_section(request: SectionsRequest, draft: SectionDraft) -> GeneratedSection | None:
    tables = [
        GeneratedTable(headers=block.rows[0], rows=block.rows[1:])
        for block in draft.blocks
        if block.kind == "table"
    ]
    body = render_body(draft.blocks) or (" · ".join(tables[0].headers) if tables else "")
    if not body:
        return None
    units = request.outline.units
    unit_index = max(
        (index for index, unit in enumerate(units) if unit.first_page <= draft.pages[0]), default=0
    )
    heading = (draft.heading or units[unit_index].note_title)[:MAX_TITLE_LENGTH]
    overlaps = {
        standard.code: measure_overlap(standard.statement, f"{heading} {body}")
        for standard in request.candidate_standards
    }
    best_codes = sorted(overlaps, key=lambda code: -overlaps[code])[:1]
    return GeneratedSection(
        unit_index=unit_index,
        continues_previous_page=draft.heading is None,
        heading=heading,
        body=body,
        tables=tables,
        flow=find_flow(draft.blocks),
        exam_points=find_exam_points(draft.blocks),
        standard_codes=[code for code in best_codes if overlaps[code] >= MIN_STANDARD_OVERLAP],
        topic=draft.topic or heading,
        source_pages=sorted(set(draft.pages)),
    )
