"""Creates, retries, cancels and dismisses uploads."""

from collections.abc import Sequence
from datetime import timedelta
from functools import partial
from pathlib import Path
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.database import acquire_transaction_lock
from bellnote.errors import NotFoundError
from bellnote.jobs.service import schedule_job
from bellnote.rate_limits import RateLimit, consume_rate_limit
from bellnote.transaction_hooks import call_after_rollback
from bellnote.uploads import storage
from bellnote.uploads.errors import (
    DailyUploadLimitError,
    UploadAlreadyDoneError,
    UploadIdConflictError,
)
from bellnote.uploads.intake import ReceivedFile, convert_photos, inspect_files
from bellnote.uploads.limits import DAILY_PAGE_ALLOWANCE
from bellnote.uploads.models import Upload, UploadBatch, UploadPage
from bellnote.uploads.schemas import (
    UploadFailure,
    UploadKind,
    UploadStatus,
)
from bellnote.users.locking import lock_student

DAILY_PAGE_LIMIT = RateLimit(
    "upload_pages", DAILY_PAGE_ALLOWANCE, timedelta(days=1), DailyUploadLimitError
)


async def create_upload(
    session: AsyncSession,
    adapters: Adapters,
    user_id: UUID,
    upload_id: UUID,
    files: Sequence[UploadFile],
    subject: str | None,
) -> Upload:
    """Store the files and schedule their processing. A repeated `upload_id` changes nothing."""
    # Decoding 30 photos takes seconds, which the connection spends back in the pool.
    await session.commit()
    received_files = await inspect_files(files)
    photos = await convert_photos(received_files)

    await lock_student(session, user_id)
    # Another student may be sending the same `upload_id`.
    await acquire_transaction_lock(session, f"upload:{upload_id}")
    if existing_upload := await session.get(Upload, upload_id):
        if existing_upload.user_id != user_id:
            raise UploadIdConflictError
        return existing_upload

    now = adapters.clock.now()
    page_count = sum(file.page_count for file in received_files)
    await consume_rate_limit(session, DAILY_PAGE_LIMIT, user_id, now, page_count)
    pdf_names = [file.name for file in received_files if file.kind == UploadKind.PDF]
    upload = Upload(
        id=upload_id,
        user_id=user_id,
        kind=UploadKind.PDF if pdf_names else UploadKind.IMAGE,
        file_name=pdf_names[0] if pdf_names else None,
        subject=subject,
        page_count=page_count,
        read_page_count=len(photos),
        created_at=now,
    )
    session.add(upload)
    schedule_job(session, adapters, upload)
    await session.flush()
    await store_files(session, adapters, upload, received_files, photos)
    return upload


async def store_files(
    session: AsyncSession,
    adapters: Adapters,
    upload: Upload,
    files: Sequence[ReceivedFile],
    photos: dict[int, bytes],
) -> None:
    media_store = adapters.media_store
    upload_key = storage.build_upload_key(upload.user_id, upload.id)
    call_after_rollback(session, partial(media_store.delete, upload_key))
    first_page = 1
    for file in files:
        if file.kind == UploadKind.PDF:
            await media_store.write(storage.build_pdf_key(upload, file.index), file.stream)
        else:
            page_key = storage.build_page_key(upload.user_id, upload.id, first_page)
            await media_store.write(page_key, photos[file.index])
        session.add_all(
            UploadPage(
                upload_id=upload.id,
                number=first_page + page_index,
                file_index=file.index,
                page_index=page_index,
                text=None if file.kind == UploadKind.PDF else "",
            )
            for page_index in range(file.page_count)
        )
        first_page += file.page_count


async def get_upload(session: AsyncSession, user_id: UUID, upload_id: UUID) -> Upload:
    upload = await session.scalar(
        select(Upload).where(Upload.id == upload_id, Upload.user_id == user_id)
    )
    if upload is None:
        raise NotFoundError
    return upload


async def get_page_path(
    session: AsyncSession, adapters: Adapters, user_id: UUID, upload_id: UUID, page_number: int
) -> Path:
    upload = await get_upload(session, user_id, upload_id)
    path = adapters.media_store.get_path(storage.build_page_key(user_id, upload.id, page_number))
    if not path.is_file():
        raise NotFoundError
    return path


async def retry_upload(
    session: AsyncSession, adapters: Adapters, user_id: UUID, upload_id: UUID
) -> Upload:
    """Resume a failed upload. Any other upload is returned unchanged."""
    upload = await get_upload(session, user_id, upload_id)
    if upload.status != UploadStatus.FAILED:
        return upload
    if upload.error == UploadFailure.NO_READABLE_PAGES:
        await session.execute(delete(UploadBatch).where(UploadBatch.upload_id == upload.id))
        upload.outline = None
        upload.written_page_count = 0
        upload.skipped_pages = []
    # A provider outage is not charged to the student's allowance.
    if upload.error != UploadFailure.AI_UNAVAILABLE:
        page_count = upload.page_count - upload.written_page_count
        now = adapters.clock.now()
        await consume_rate_limit(session, DAILY_PAGE_LIMIT, user_id, now, page_count)
    upload.status = UploadStatus.QUEUED
    upload.error = None
    schedule_job(session, adapters, upload)
    return upload


async def cancel_upload(
    session: AsyncSession, adapters: Adapters, user_id: UUID, upload_id: UUID
) -> None:
    upload = await get_upload(session, user_id, upload_id)
    if upload.status == UploadStatus.DONE:
        raise UploadAlreadyDoneError
    await storage.delete_upload(session, adapters, upload)


async def dismiss_upload(session: AsyncSession, user_id: UUID, upload_id: UUID) -> None:
    upload = await get_upload(session, user_id, upload_id)
    upload.is_dismissed = upload.status == UploadStatus.DONE
