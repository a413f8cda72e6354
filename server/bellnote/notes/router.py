from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from bellnote.adapters import AppAdapters, CurrentTime
from bellnote.auth.dependencies import CurrentStudent, CurrentUser
from bellnote.database import DatabaseSession
from bellnote.notes import library, link_pages, reading, search, service, sharing
from bellnote.notes.models import Note
from bellnote.notes.schemas import (
    MAX_TITLE_LENGTH,
    BookmarkItem,
    Library,
    LibraryUnit,
    NoteDetail,
    NoteLabels,
    NoteSummary,
    NoteUpdate,
    ReadingPosition,
    SearchResult,
    SectionCorrection,
    SharedNote,
    ShareLink,
)
from bellnote.pagination import Pagination
from bellnote.schemas import Page, StorableText
from bellnote.users.locking import WITH_STUDENT_LOCK

router = APIRouter(tags=["notes"])
router.include_router(link_pages.router)


async def get_own_note(note_id: UUID, session: DatabaseSession, student: CurrentStudent) -> Note:
    return await service.get_note(session, student.id, note_id)


OwnNote = Annotated[Note, Depends(get_own_note)]


@router.get("/library")
async def get_library(session: DatabaseSession, student: CurrentStudent) -> Library:
    return await library.get_library(session, student.id)


@router.get("/library/units")
async def list_units(
    subject: StorableText, page: Pagination, session: DatabaseSession, student: CurrentStudent
) -> Page[LibraryUnit]:
    return await library.list_units(session, student.id, subject, page)


@router.get("/library/search")
async def search_notes(
    q: Annotated[StorableText, Query(max_length=MAX_TITLE_LENGTH)],
    page: Pagination,
    session: DatabaseSession,
    student: CurrentStudent,
) -> Page[SearchResult]:
    return await search.search_notes(session, student.id, q, page)


@router.get("/notes")
async def list_notes(
    page: Pagination,
    session: DatabaseSession,
    student: CurrentStudent,
    subject: StorableText | None = None,
) -> Page[NoteSummary]:
    return await library.list_notes(session, student.id, subject, page)


@router.get("/notes/{note_id}")
async def get_note(note: OwnNote, session: DatabaseSession, adapters: AppAdapters) -> NoteDetail:
    return await service.build_note_detail(session, note, adapters.settings.public_url)


@router.patch("/notes/{note_id}", status_code=204, dependencies=[WITH_STUDENT_LOCK])
async def update_note(update: NoteUpdate, note: OwnNote, session: DatabaseSession) -> None:
    await service.update_note(session, note, update)


@router.delete("/notes/{note_id}", status_code=204, dependencies=[WITH_STUDENT_LOCK])
async def delete_note(note: OwnNote, session: DatabaseSession, adapters: AppAdapters) -> None:
    await service.delete_note(session, adapters, note)


@router.put(
    "/notes/{note_id}/sections/{section_id}", status_code=204, dependencies=[WITH_STUDENT_LOCK]
)
async def correct_section(
    section_id: UUID, correction: SectionCorrection, note: OwnNote, session: DatabaseSession
) -> None:
    await service.correct_section(session, note, section_id, correction)


@router.put("/notes/{note_id}/position", status_code=204, dependencies=[WITH_STUDENT_LOCK])
async def save_position(
    note_id: UUID,
    position: ReadingPosition,
    session: DatabaseSession,
    student: CurrentStudent,
    now: CurrentTime,
) -> None:
    await reading.save_position(session, student.id, note_id, position, now)


@router.get("/bookmarks")
async def list_bookmarks(
    page: Pagination, session: DatabaseSession, student: CurrentStudent
) -> Page[BookmarkItem]:
    return await reading.list_bookmarks(session, student.id, page)


@router.put(
    "/notes/{note_id}/bookmarks/{section_id}", status_code=204, dependencies=[WITH_STUDENT_LOCK]
)
async def add_bookmark(
    note_id: UUID,
    section_id: UUID,
    session: DatabaseSession,
    student: CurrentStudent,
    now: CurrentTime,
) -> None:
    await reading.add_bookmark(session, student.id, note_id, section_id, now)


@router.delete(
    "/notes/{note_id}/bookmarks/{section_id}", status_code=204, dependencies=[WITH_STUDENT_LOCK]
)
async def remove_bookmark(
    note_id: UUID, section_id: UUID, session: DatabaseSession, student: CurrentStudent
) -> None:
    await reading.remove_bookmark(session, student.id, note_id, section_id)


@router.put("/notes/{note_id}/share", dependencies=[WITH_STUDENT_LOCK])
async def share_note(note: OwnNote, adapters: AppAdapters) -> ShareLink:
    return sharing.share_note(note, adapters.settings.public_url)


@router.delete("/notes/{note_id}/share", status_code=204, dependencies=[WITH_STUDENT_LOCK])
async def revoke_share(note: OwnNote) -> None:
    sharing.revoke_share(note)


@router.get("/shared-notes/{token}")
async def get_shared_note(token: str, session: DatabaseSession, user: CurrentUser) -> SharedNote:
    note = await sharing.get_shared_note(session, token)
    return await sharing.build_shared_note(session, note, user.id)


@router.put("/shared-notes/{token}/copy", dependencies=[WITH_STUDENT_LOCK])
async def save_shared_note(
    token: str, session: DatabaseSession, student: CurrentStudent, adapters: AppAdapters
) -> NoteLabels:
    note = await sharing.get_shared_note(session, token)
    return NoteLabels.model_validate(await sharing.save_copy(session, adapters, note, student.id))
