"""The rule-based note writer of the dev entry."""

import shutil

import pytest
from PIL import Image, ImageDraw, ImageFont

from bellnote.ai.notes import GeneratedSections, Outline, SectionsRequest, SourcePage
from bellnote.ai.schemas import JpegImage
from dev.fake_ai.notes import write_sections
from tests.uploads.factories import build_outline, create_photo, encode_image


def write_source_pages(pages: list[SourcePage]) -> GeneratedSections:
    outline = Outline.model_validate(build_outline())
    return write_sections(SectionsRequest(pages, outline, "English", [], []))


def write_pages(*texts: str) -> GeneratedSections:
    image = JpegImage(create_photo())
    return write_source_pages(
        [SourcePage(number, image, text) for number, text in enumerate(texts, start=1)]
    )


def write_photo(photo: bytes) -> GeneratedSections:
    return write_source_pages([SourcePage(1, JpegImage(photo), "")])


def create_text_photo(text: str) -> bytes:
    photo = Image.new("L", (1100, 300), "white")
    ImageDraw.Draw(photo).multiline_text(
        (40, 60), text, font=ImageFont.load_default(40), spacing=30
    )
    return encode_image(photo)


def test_hwp_lines_are_joined_inside_and_between_words() -> None:
    output = write_pages(
        "❏ 증산 작용\n❍ 잎의 기공에서 물이 수증\n기 상태로 공기 중으로 \n빠져나가는 현상"
    )

    [section] = output.sections
    assert section.heading == "증산 작용"
    assert section.body == "- 잎의 기공에서 물이 수증기 상태로 공기 중으로 빠져나가는 현상"


def test_hwp_line_that_ends_in_a_particle_is_followed_by_a_space() -> None:
    [section] = write_pages(
        "❏ 뿌리 \n❍ 흙 속에 녹아 있는 무기 양분과 물을\n뿌리털에서 흡수"
    ).sections

    assert section.body == "- 흙 속에 녹아 있는 무기 양분과 물을 뿌리털에서 흡수"


def test_labelled_lines_become_items_under_the_first_line() -> None:
    [section] = write_pages("leaf parts\nstoma: a pore\nvein: a tube").sections

    assert (section.heading, section.body) == (
        "leaf parts",
        "- **stoma**: a pore\n- **vein**: a tube",
    )


@pytest.mark.parametrize(
    "expected_body",
    [
        "**Evaporation** is the change of water into vapour.",
        "A leaf pore is called a **stoma**.",
        "물이 수증기로 변하는 현상을 **증발**이라고 한다.",
        "This is the end of the chapter.",
    ],
)
def test_only_a_defined_term_is_bold(expected_body: str) -> None:
    [section] = write_pages(f"Water\n{expected_body.replace('**', '')}").sections

    assert section.body == expected_body


def test_tab_separated_lines_become_a_table() -> None:
    [section] = write_pages("❏ 기관\n기관\t기능\n뿌리\t흡수\n줄기\t운반").sections

    assert section.tables[0].rows == [["뿌리", "흡수"], ["줄기", "운반"]]


def test_arrows_become_a_flow() -> None:
    [section] = write_pages("❏ 물의 이동\n❍ 경로: 뿌리털 → 물관 → 기공").sections

    assert section.flow == ["뿌리털", "물관", "기공"]


def test_definition_becomes_the_exam_point() -> None:
    [section] = write_pages("Leaves\nLeaves vary a lot. A leaf pore is called a stoma.").sections

    assert section.exam_points == ["A leaf pore is called a stoma."]


def test_long_paragraph_becomes_a_list() -> None:
    [section] = write_pages("Rain\nWater warms. Vapour rises. Clouds form. Rain falls.").sections

    assert section.body == "- Water warms.\n- Vapour rises.\n- Clouds form.\n- Rain falls."


def test_item_is_joined_across_a_page_break() -> None:
    [section] = write_pages("❏ 뿌리\n❍ 뿌리털은 흙 속의", "물과 양분을 흡수한다.").sections

    assert section.body == "- **뿌리털**은 흙 속의 물과 양분을 흡수한다."


def test_title_page_is_cited_by_the_section_before_it() -> None:
    [section] = write_pages("Leaves\nA leaf pore is called a stoma.", "Part Two").sections

    assert section.source_pages == [1, 2]


def test_formula_lost_in_extraction_is_referred_to_the_page() -> None:
    [section] = write_pages("Sums\n❒ Series – Let n be whole. We have:\nS =\nXn\ni=1").sections

    assert section.body == "(Formulas on the original page: Series)"


@pytest.mark.skipif(shutil.which("tesseract") is None, reason="needs Tesseract")
def test_photo_is_read_through_tesseract() -> None:
    photo = create_text_photo("Water Cycle\nRain falls when the clouds become heavy.")

    [section] = write_photo(photo).sections

    assert section.body == "Rain falls when the clouds become heavy."


def test_photo_is_reported_as_unreadable_without_tesseract(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("PATH", "")

    [skipped_page] = write_photo(create_text_photo("Rivers reach the sea.")).skipped_pages

    assert "Tesseract" in str(skipped_page.detail)
