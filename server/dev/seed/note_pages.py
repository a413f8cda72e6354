"""Draws the handout pages that the seeded notes cite as their originals."""

import io
from functools import cache
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

from bellnote.notes.creation import SectionContent
from bellnote.notes.models import SectionTable
from bellnote.notes.search_index import strip_markup

FONT_DIRECTORY = Path(__file__).parents[3] / "node_modules/pretendard/dist/public/static"
PAGE_WIDTH, PAGE_HEIGHT = 900, 1272
MARGIN = 80
LINE_HEIGHT = 48
ROW_HEIGHT = 60
PAPER_COLOR, INK_COLOR, RULE_COLOR = "#FBFAF5", "#23272F", "#C9C7BD"


@cache
def load_font(size: int, weight: str = "Regular") -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / f"Pretendard-{weight}.otf", size)


def wrap_text(text: str) -> list[str]:
    lines = [""]
    for word in text.split():
        if load_font(27).getlength(lines[-1] + word) > PAGE_WIDTH - 2 * MARGIN:
            lines.append("")
        lines[-1] += f"{word} "
    return lines


def draw_table(draw: ImageDraw.ImageDraw, table: SectionTable, top: int) -> int:
    """Return the y coordinate below the table."""
    cell_width = (PAGE_WIDTH - 2 * MARGIN) / len(table["headers"])
    for row in [table["headers"], *table["rows"]]:
        for index, cell in enumerate(row):
            left = MARGIN + index * cell_width
            draw.rectangle((left, top, left + cell_width, top + ROW_HEIGHT), outline=INK_COLOR)
            center = (left + cell_width / 2, top + ROW_HEIGHT / 2)
            draw.text(center, strip_markup(cell), INK_COLOR, load_font(20), anchor="mm")
        top += ROW_HEIGHT
    return top + LINE_HEIGHT


def draw_page(running_head: str, section: SectionContent, page_number: int) -> bytes:
    page = Image.new("RGB", (PAGE_WIDTH, PAGE_HEIGHT), PAPER_COLOR)
    draw = ImageDraw.Draw(page)
    draw.text((MARGIN, 64), running_head, INK_COLOR, load_font(22))
    draw.line((MARGIN, 104, PAGE_WIDTH - MARGIN, 104), INK_COLOR, width=3)
    draw.text((MARGIN, 150), section.heading, INK_COLOR, load_font(42, "Bold"))
    top = 240
    paragraphs = [line for line in section.body.splitlines() if line and not line.startswith("$$")]
    for paragraph in [*paragraphs, " → ".join(section.flow)]:
        for line in wrap_text(strip_markup(paragraph)):
            draw.text((MARGIN, top), line, INK_COLOR, load_font(27))
            top += LINE_HEIGHT
        top += LINE_HEIGHT // 2
    for table in section.tables:
        top = draw_table(draw, table, top)
    for rule_top in range(top + ROW_HEIGHT, PAGE_HEIGHT - 140, ROW_HEIGHT):
        draw.line((MARGIN, rule_top, PAGE_WIDTH - MARGIN, rule_top), RULE_COLOR)
    footer_center = (PAGE_WIDTH / 2, PAGE_HEIGHT - 70)
    draw.text(footer_center, f"- {page_number} -", INK_COLOR, load_font(22), anchor="mm")
    output = io.BytesIO()
    page.save(output, "JPEG", quality=80)
    return output.getvalue()
