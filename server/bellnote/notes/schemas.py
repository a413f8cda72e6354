import unicodedata
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from bellnote.focus.schemas import PhoneTime
from bellnote.schemas import ApiModel

MAX_SUBJECT_LENGTH = 40
MAX_TITLE_LENGTH = 100
MAX_BODY_LENGTH = 50_000
MAX_LINE_LENGTH = 2_000
MAX_LIST_LENGTH = 200


def normalize_label(label: str) -> str:
    """Compose Hangul and collapse whitespace, so that names that look the same are the same."""
    return " ".join(unicodedata.normalize("NFC", label).split())


def require_text(text: str) -> str:
    if not text:
        raise ValueError("must not be blank")
    return text


SubjectName = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_SUBJECT_LENGTH),
    AfterValidator(normalize_label),
    AfterValidator(require_text),
]
Title = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_TITLE_LENGTH),
    AfterValidator(normalize_label),
    AfterValidator(require_text),
]
Lines = Annotated[
    list[Annotated[str, StringConstraints(max_length=MAX_LINE_LENGTH)]],
    Field(max_length=MAX_LIST_LENGTH),
]


class NoteTable(ApiModel):
    headers: list[str]
    rows: list[list[str]]


class NoteTableInput(ApiModel):
    headers: Annotated[Lines, Field(min_length=1)]
    rows: Annotated[list[Lines], Field(max_length=MAX_LIST_LENGTH)]

    @model_validator(mode="after")
    def validate_row_lengths(self) -> Self:
        if any(len(row) != len(self.headers) for row in self.rows):
            raise ValueError("every row must have as many cells as there are headers")
        return self


class SectionCorrection(ApiModel):
    heading: Title
    body: Annotated[str, StringConstraints(max_length=MAX_BODY_LENGTH)]
    tables: Annotated[list[NoteTableInput], Field(max_length=MAX_LIST_LENGTH)]
    flow: Lines
    exam_points: Lines


class NoteUpdate(ApiModel):
    title: Title | None = None
    subject: SubjectName | None = None
    unit: Title | None = None


class SharedSection(ApiModel):
    id: UUID
    heading: str
    body: str
    tables: list[NoteTable]
    flow: list[str]
    exam_points: list[str]


class NoteSection(SharedSection):
    standard_codes: list[str]
    source_pages: list[int]


class ReadingPosition(ApiModel):
    section_id: UUID
    offset: float = Field(ge=0, le=1)
    read_at: PhoneTime


class NoteLabels(ApiModel):
    id: UUID
    subject: str
    unit: str
    title: str


class NoteDetail(NoteLabels):
    user_id: UUID
    upload_id: UUID | None
    created_at: datetime
    shared_token: str | None
    share_url: str | None
    sections: list[NoteSection]
    standard_statements: dict[str, str]
    bookmarked_section_ids: list[UUID]
    position: ReadingPosition | None


class NoteSummary(NoteLabels):
    created_at: datetime
    section_count: int
    # The 0-based index of the section at the reading position, or null for an unopened note.
    section_index: int | None
    read_at: datetime | None
    is_shared: bool


class LibrarySubject(ApiModel):
    name: str
    unit_count: int
    note_count: int


class Library(ApiModel):
    subjects: list[LibrarySubject]
    last_read_note: NoteSummary | None


class LibraryUnit(ApiModel):
    name: str
    note_count: int


class BookmarkItem(ApiModel):
    section_id: UUID
    heading: str
    created_at: datetime
    note: NoteLabels


class Snippet(ApiModel):
    before: str
    match: str
    after: str


class SectionMatch(ApiModel):
    section_id: UUID
    heading: str
    snippet: Snippet | None


class SearchResult(NoteLabels):
    matches: list[SectionMatch]


class ShareLink(ApiModel):
    token: str
    url: str


class SharedNote(ApiModel):
    subject: str
    unit: str
    title: str
    sections: list[SharedSection]
    # The caller's saved copy, or the note itself for its owner.
    library_note_id: UUID | None
