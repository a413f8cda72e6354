"""Presents uploads with their progress and their notes."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.quizzes.service import is_first_set_pending
from bellnote.uploads.models import Upload
from bellnote.uploads.schemas import (
    UploadNoteResponse,
    UploadResponse,
    UploadStatus,
)


async def present_uploads(session: AsyncSession, uploads: Sequence[Upload]) -> list[UploadResponse]:
    done_ids = [upload.id for upload in uploads if upload.status == UploadStatus.DONE]
    result = await session.scalars(
        select(Note).where(Note.upload_id.in_(done_ids)).order_by(Note.created_at)
    )
    notes = result.all()
    return [
        await build_response(
            session, upload, [note for note in notes if note.upload_id == upload.id]
        )
        for upload in uploads
    ]


async def present_upload(session: AsyncSession, upload: Upload) -> UploadResponse:
    [response] = await present_uploads(session, [upload])
    return response


async def build_response(
    session: AsyncSession, upload: Upload, notes: list[Note]
) -> UploadResponse:
    note_ids = [note.id for note in notes]
    return UploadResponse(
        id=upload.id,
        kind=upload.kind,
        file_name=upload.file_name,
        subject=upload.subject,
        status=upload.status,
        stage=upload.stage,
        pages=upload.page_count,
        read_page_count=upload.read_page_count,
        written_page_count=upload.written_page_count,
        skipped_pages=upload.skipped_pages,
        error=upload.error,
        is_preparing_questions=bool(notes) and await is_first_set_pending(session, note_ids),
        note_ids=note_ids,
        notes=[UploadNoteResponse.model_validate(note) for note in notes],
        created_at=upload.created_at,
    )
