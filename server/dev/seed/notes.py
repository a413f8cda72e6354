"""Gives each test student the notes in `note_content/`, with page scans and reading history."""

import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any

from bellnote.notes.creation import SectionContent, create_note
from bellnote.notes.models import Bookmark, Note, ReadPosition
from bellnote.standards.service import get_or_create_topic
from bellnote.uploads.models import Upload
from bellnote.uploads.schemas import UploadKind, UploadStage, UploadStatus
from bellnote.uploads.storage import build_page_key
from bellnote.users.models import User
from dev.seed.context import SeedContext
from dev.seed.note_pages import draw_page

CONTENT_DIRECTORY = Path(__file__).parent / "note_content"
# (note index, section index) pairs. The first position is the most recent.
READ_POSITIONS = [(0, 3), (1, 1), (3, 1), (4, 1), (6, 0)]
BOOKMARKS = [(0, 3), (4, 1), (6, 1), (8, 1)]


async def build_sections(
    context: SeedContext, student: User, entry: dict[str, Any]
) -> list[SectionContent]:
    return [
        SectionContent(
            heading=section["heading"],
            body=section["body"].strip(),
            tables=section.get("tables", []),
            flow=section.get("flow", []),
            exam_points=section["exam_points"],
            source_pages=[page_number],
            standard_codes=[
                await get_or_create_topic(
                    context.session, student.id, entry["subject"], section["topic"]
                )
            ],
        )
        for page_number, section in enumerate(entry["sections"], start=1)
    ]


async def create_seed_note(
    context: SeedContext, student: User, entry: dict[str, Any], age: timedelta
) -> Note:
    sections = await build_sections(context, student, entry)
    upload = Upload(
        user_id=student.id,
        kind=UploadKind.PDF,
        page_count=len(sections),
        status=UploadStatus.DONE,
        stage=UploadStage.FINISHED,
        is_dismissed=True,
        created_at=context.now - age,
    )
    context.session.add(upload)
    await context.session.flush()
    for page_number, section in enumerate(sections, start=1):
        await context.adapters.media_store.write(
            build_page_key(student.id, upload.id, page_number),
            draw_page(f"{entry['subject']}  |  {entry['unit']}", section, page_number),
        )
    return await create_note(
        context.session,
        user_id=student.id,
        upload_id=upload.id,
        subject=entry["subject"],
        unit=entry["unit"],
        title=entry["title"],
        sections=sections,
        created_at=upload.created_at,
    )


def add_reading_history(context: SeedContext, notes: list[Note]) -> None:
    def get_keys(note_index: int, section_index: int) -> dict[str, Any]:
        note = notes[note_index]
        section_id = note.sections[section_index].id
        return {"user_id": note.user_id, "note_id": note.id, "section_id": section_id}

    for day_count, indexes in enumerate(READ_POSITIONS, start=1):
        read_at = context.now - timedelta(days=day_count)
        context.session.add(ReadPosition(**get_keys(*indexes), offset=0, read_at=read_at))
    for day_count, indexes in enumerate(BOOKMARKS, start=1):
        created_at = context.now - timedelta(days=day_count)
        context.session.add(Bookmark(**get_keys(*indexes), created_at=created_at))


async def create_seed_data(context: SeedContext) -> None:
    for seed_school in context.schools:
        content_path = CONTENT_DIRECTORY / f"{seed_school.language.value}.toml"
        entries = tomllib.loads(content_path.read_text(encoding="utf-8"))["notes"]
        for student in seed_school.students:
            notes = [
                await create_seed_note(context, student, entry, timedelta(days=24 - 2 * index))
                for index, entry in enumerate(entries)
            ]
            add_reading_history(context, notes)
