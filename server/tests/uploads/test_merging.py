from typing import Any

from bellnote.ai.notes import GeneratedSections, Outline
from bellnote.uploads.merging import merge_batches
from tests.uploads.factories import build_outline, build_section


def merge_pages(*batches: list[dict[str, Any]]) -> dict[str, list[list[int]]]:
    """Return the source pages of each merged section, by unit name."""
    units = [{"name": name, "note_title": name, "first_page": 1} for name in ("A", "B", "a")]
    merged = merge_batches(
        Outline.model_validate(build_outline(units=units)),
        [GeneratedSections(sections=sections, skipped_pages=[]) for sections in batches],
    )
    return {item.unit.name: [section.source_pages for section in item.sections] for item in merged}


def test_each_unit_gets_its_own_sections() -> None:
    pages = merge_pages([build_section([1]), build_section([2], unit_index=1)])

    assert pages == {"A": [[1]], "B": [[2]]}


def test_units_with_one_name_become_one() -> None:
    pages = merge_pages([build_section([1]), build_section([2], unit_index=2)])

    assert pages == {"A": [[1], [2]]}


def test_section_split_by_a_batch_boundary_is_joined() -> None:
    pages = merge_pages([build_section([3])], [build_section([4], continues_previous_page=True)])

    assert pages == {"A": [[3, 4]]}


def test_section_is_not_joined_across_a_skipped_page() -> None:
    pages = merge_pages([build_section([2])], [build_section([4], continues_previous_page=True)])

    assert pages == {"A": [[2], [4]]}
