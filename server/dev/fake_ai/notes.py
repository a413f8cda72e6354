"""Writes notes from the pages' own text, by rules."""

import asyncio
import re
from dataclasses import dataclass, field

from bellnote.ai.notes import (
    GeneratedSection,
    GeneratedSections,
    GeneratedTable,
    Outline,
    OutlineRequest,
    SectionsRequest,
    SkippedPage,
)
from dev.fake_ai.outline import MAX_TITLE_LENGTH, create_outline
from dev.fake_ai.page_blocks import SENTENCE_END, Block
from dev.fake_ai.page_reading import NO_SENTENCES_DETAIL, read_page
from dev.fake_ai.section_content import find_exam_points, find_flow, render_body
from dev.fake_ai.text import measure_overlap, translate

MIN_STANDARD_OVERLAP = 0.35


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
