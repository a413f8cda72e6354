"""The AI job that turns pages into note sections."""

import asyncio
from dataclasses import dataclass
from functools import partial
from io import BytesIO
from typing import Annotated, Literal, Protocol, Self

from PIL import Image
from pydantic import BaseModel, model_validator

from bellnote.ai.provider import AiProvider, ContentPart
from bellnote.ai.schemas import GeneratedText, JpegImage, RequiredText, limit_length

OUTLINE_TIMEOUT_SECONDS = 90
OUTLINE_MAX_OUTPUT_TOKENS = 4_000
OUTLINE_TEXT_LENGTH = 500
OUTLINE_IMAGE_SIZE = (768, 768)
SECTIONS_TIMEOUT_SECONDS = 240
SECTIONS_MAX_OUTPUT_TOKENS = 16_000

SubjectName = Annotated[RequiredText, limit_length(40)]
Title = Annotated[RequiredText, limit_length(100)]


@dataclass(frozen=True)
class SourcePage:
    number: int
    image: JpegImage
    # The PDF's text layer; empty for a photo or a scan.
    text: str


@dataclass(frozen=True)
class OutlineRequest:
    pages: list[SourcePage]
    student_language: str
    chosen_subject: str | None
    existing_units_by_subject: dict[str, list[str]]
    courses: list[str]


class OutlineUnit(BaseModel):
    name: Title
    note_title: Title
    first_page: int


class Outline(BaseModel):
    subject: SubjectName
    course: GeneratedText | None
    units: list[OutlineUnit]


@dataclass(frozen=True)
class CandidateStandard:
    code: str
    statement: str


@dataclass(frozen=True)
class SectionsRequest:
    pages: list[SourcePage]
    outline: Outline
    student_language: str
    candidate_standards: list[CandidateStandard]
    existing_topics: list[str]


class GeneratedTable(BaseModel):
    headers: list[GeneratedText]
    rows: list[list[GeneratedText]]

    @model_validator(mode="after")
    def check_shape(self) -> Self:
        if not self.headers or not self.rows:
            raise ValueError("a table needs headers and at least one row")
        if any(len(row) != len(self.headers) for row in self.rows):
            raise ValueError(f"every row must have {len(self.headers)} cells, one per header")
        return self


class GeneratedSection(BaseModel):
    unit_index: int
    continues_previous_page: bool
    heading: Title
    body: RequiredText
    tables: list[GeneratedTable]
    flow: list[RequiredText]
    exam_points: list[RequiredText]
    standard_codes: list[GeneratedText]
    topic: Title
    source_pages: list[int]


class SkippedPage(BaseModel):
    page: int
    reason: Literal["blank", "unreadable"]
    detail: Annotated[GeneratedText, limit_length(300)] | None


class GeneratedSections(BaseModel):
    sections: list[GeneratedSection]
    skipped_pages: list[SkippedPage]


class NoteWriter(Protocol):
    async def create_outline(self, request: OutlineRequest) -> Outline: ...

    async def write_sections(self, request: SectionsRequest) -> GeneratedSections: ...


def validate_outline(request: OutlineRequest, outline: Outline) -> None:
    if outline.course is not None and outline.course not in request.courses:
        raise ValueError("course must be null or copied exactly from courses")
    if not outline.units:
        raise ValueError("units must have at least one entry")
    page_numbers = {page.number for page in request.pages}
    if any(unit.first_page not in page_numbers for unit in outline.units):
        raise ValueError(f"first_page must be one of {sorted(page_numbers)}")


def validate_sections(request: SectionsRequest, output: GeneratedSections) -> None:
    candidate_codes = {standard.code for standard in request.candidate_standards}
    for section in output.sections:
        if not 0 <= section.unit_index < len(request.outline.units):
            raise ValueError(f"unit_index {section.unit_index} is not an index of units")
        if not section.source_pages:
            raise ValueError("every section needs at least one entry in source_pages")
        if unknown_codes := set(section.standard_codes) - candidate_codes:
            raise ValueError(f"codes {sorted(unknown_codes)} are not in candidate_standards")

    expected_pages = {page.number for page in request.pages}
    covered_pages = {page for section in output.sections for page in section.source_pages}
    covered_pages |= {skipped.page for skipped in output.skipped_pages}
    if covered_pages != expected_pages:
        raise ValueError(
            f"source_pages and skipped_pages must together cover exactly pages "
            f"{sorted(expected_pages)}, but cover {sorted(covered_pages)}"
        )


@dataclass(frozen=True)
class ProviderNoteWriter:
    provider: AiProvider

    async def create_outline(self, request: OutlineRequest) -> Outline:
        content: list[ContentPart] = [
            {
                "student_language": request.student_language,
                "chosen_subject": request.chosen_subject,
                "existing_units_by_subject": request.existing_units_by_subject,
                "courses": request.courses,
            }
        ]
        for page in request.pages:
            content.append({"page": page.number, "text_start": page.text[:OUTLINE_TEXT_LENGTH]})
            if not page.text:
                content.append(await asyncio.to_thread(create_thumbnail, page.image))
        return await self.provider.run_prompt(
            "note_outline",
            content,
            Outline,
            timeout_seconds=OUTLINE_TIMEOUT_SECONDS,
            max_output_tokens=OUTLINE_MAX_OUTPUT_TOKENS,
            validate_output=partial(validate_outline, request),
        )

    async def write_sections(self, request: SectionsRequest) -> GeneratedSections:
        content: list[ContentPart] = [
            {
                "student_language": request.student_language,
                "subject": request.outline.subject,
                "units": [
                    {"unit_index": index, "name": unit.name, "first_page": unit.first_page}
                    for index, unit in enumerate(request.outline.units)
                ],
                "candidate_standards": request.candidate_standards,
                "existing_topics": request.existing_topics,
            }
        ]
        for page in request.pages:
            content += [{"page": page.number, "text": page.text}, page.image]
        return await self.provider.run_prompt(
            "note_sections",
            content,
            GeneratedSections,
            timeout_seconds=SECTIONS_TIMEOUT_SECONDS,
            max_output_tokens=SECTIONS_MAX_OUTPUT_TOKENS,
            validate_output=partial(validate_sections, request),
        )


def create_thumbnail(image: JpegImage) -> JpegImage:
    output = BytesIO()
    with Image.open(BytesIO(image.data)) as thumbnail:
        thumbnail.thumbnail(OUTLINE_IMAGE_SIZE)
        thumbnail.save(output, "JPEG")
    return JpegImage(output.getvalue())
