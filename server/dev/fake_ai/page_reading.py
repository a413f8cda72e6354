"""Reads a page from its text layer, or else by text recognition."""

from bellnote.ai.notes import (
    SkippedPage,
    SourcePage,
)
from dev.fake_ai.ocr import OcrUnavailableError, is_blank, recognize_text
from dev.fake_ai.page_blocks import Block, parse_blocks
from dev.fake_ai.section_content import read_sentences
from dev.fake_ai.text import translate

MIN_RECOGNIZED_WORD_COUNT = 5
NO_OCR_DETAIL = (
    "개발용 AI는 사진을 읽으려면 Tesseract와 한국어 데이터가 필요해요.",
    "The development AI needs Tesseract with its Korean data to read photos.",
)
NO_SENTENCES_DETAIL = (
    "이 쪽에서 읽을 수 있는 문장을 찾지 못했어요.",
    "No readable sentences were found on this page.",
)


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
