"""Rendering and text extraction with PDFium, which is not thread-safe: see `conversion`."""

import unicodedata
from pathlib import Path

import pypdfium2

from bellnote.uploads.images import MAX_PAGE_SIDE, encode_jpeg

# A gap wider than this many line heights separates table cells, not words.
CELL_GAP_RATIO = 0.9
# Bounds the provider request; a dense printed page has about 6,000 characters.
MAX_PAGE_CHARACTER_COUNT = 20_000


def convert_pdf_page(path: Path, page_index: int) -> tuple[bytes, str]:
    """Return the page as a JPEG, and its text layer."""
    with pypdfium2.PdfDocument(path) as document:
        # Draws the answers that were typed into a worksheet's form fields.
        document.init_forms()
        page = document[page_index]
        # PDFium rounds the pixel size up.
        scale = (MAX_PAGE_SIDE - 1) / max(page.get_size())
        image = encode_jpeg(page.render(scale=scale).to_pil())
        return image, extract_text(page.get_textpage())


def extract_text(text_page: pypdfium2.PdfTextPage) -> str:
    """Return the text in reading order, with a tab between the cells of a table row."""
    characters: list[str] = []
    previous_right: float | None = None
    for index in range(min(text_page.count_chars(), MAX_PAGE_CHARACTER_COUNT)):
        character = text_page.get_text_range(index, 1)
        if character == "\n":
            characters.append(character)
            previous_right = None
        elif character == " ":
            characters.append(character)
        elif is_printable(character):
            left, bottom, right, top = text_page.get_charbox(index, loose=True)
            if (
                previous_right is not None
                and left - previous_right > (top - bottom) * CELL_GAP_RATIO
            ):
                characters.append("\t")
            characters.append(character)
            previous_right = right
    text = "".join(characters).replace(" \t", "\t")
    return unicodedata.normalize("NFC", text).strip()


def is_printable(character: str) -> bool:
    """Exclude NUL, other controls, and the private-use glyphs of equations exported from HWP."""
    return len(character) == 1 and unicodedata.category(character) not in {"Cc", "Co", "Cs", "Cn"}
