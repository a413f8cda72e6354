"""Merges the batches of an upload, in page order, into the sections of each unit."""

from collections.abc import Sequence
from dataclasses import dataclass

from bellnote.ai.notes import GeneratedSection, GeneratedSections, Outline, OutlineUnit
from bellnote.standards.service import normalize_name


@dataclass(frozen=True)
class UnitSections:
    unit: OutlineUnit
    sections: list[GeneratedSection]


def merge_batches(outline: Outline, batches: Sequence[GeneratedSections]) -> list[UnitSections]:
    units_by_name: dict[str, UnitSections] = {}
    for batch in batches:
        ordered_sections = sorted(batch.sections, key=lambda section: min(section.source_pages))
        for index, section in enumerate(ordered_sections):
            unit = outline.units[section.unit_index]
            name = normalize_name(unit.name)
            sections = units_by_name.setdefault(name, UnitSections(unit, [])).sections
            if index == 0 and sections and is_continuation(sections[-1], section):
                sections[-1] = join_sections(sections[-1], section)
            else:
                sections.append(section)
    return list(units_by_name.values())


def is_continuation(previous: GeneratedSection, section: GeneratedSection) -> bool:
    is_adjacent = min(section.source_pages) == max(previous.source_pages) + 1
    # A section has one flow, and two lists of steps need not be one process.
    has_two_flows = bool(previous.flow and section.flow)
    return section.continues_previous_page and is_adjacent and not has_two_flows


def join_sections(first: GeneratedSection, second: GeneratedSection) -> GeneratedSection:
    return first.model_copy(
        update={
            "body": f"{first.body}\n\n{second.body}",
            "tables": first.tables + second.tables,
            "flow": first.flow or second.flow,
            "exam_points": first.exam_points + second.exam_points,
            "standard_codes": first.standard_codes + second.standard_codes,
            "source_pages": first.source_pages + second.source_pages,
        }
    )
