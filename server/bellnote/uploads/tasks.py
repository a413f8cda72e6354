"""The job that turns an upload into notes. Each step stores its result, so an attempt resumes."""

import logging
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.ai.errors import AiError, AiInvalidOutputError, AiRefusedError, AiUnavailableError
from bellnote.jobs.service import JobContext, JobDefinition, end_job
from bellnote.uploads.conversion import ConversionError, PageTooLargeError
from bellnote.uploads.models import Upload
from bellnote.uploads.publishing import NoReadablePagesError, publish_notes
from bellnote.uploads.reading import read_pages
from bellnote.uploads.schemas import UploadFailure, UploadStatus
from bellnote.uploads.writing import get_or_create_outline, write_missing_batches

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
# The first match counts, so a subclass precedes its base.
FAILURES_BY_ERROR_TYPE: dict[type[Exception], UploadFailure] = {
    PageTooLargeError: UploadFailure.IMAGE_TOO_MANY_PIXELS,
    ConversionError: UploadFailure.FILE_DAMAGED,
    NoReadablePagesError: UploadFailure.NO_READABLE_PAGES,
    AiInvalidOutputError: UploadFailure.AI_INVALID_OUTPUT,
    AiRefusedError: UploadFailure.AI_REFUSED,
    AiError: UploadFailure.AI_UNAVAILABLE,
}


async def process_upload(context: JobContext[Upload]) -> None:
    async with context.begin_transaction() as (_session, upload):
        upload.status = UploadStatus.PROCESSING
    try:
        pages = await read_pages(context)
        outline = await get_or_create_outline(context, pages)
        await write_missing_batches(context, pages, outline)
        await publish_notes(context, outline)
    except tuple(FAILURES_BY_ERROR_TYPE) as error:
        if isinstance(error, AiUnavailableError) and context.attempt_number < MAX_ATTEMPT_COUNT:
            raise
        logger.warning("Upload %s failed: %s", context.row_id, error)
        async with context.begin_transaction() as (_session, upload):
            upload.status = UploadStatus.FAILED
            upload.error = classify_error(error)
            end_job(upload)


def classify_error(error: Exception) -> UploadFailure:
    return next(
        failure
        for error_type, failure in FAILURES_BY_ERROR_TYPE.items()
        if isinstance(error, error_type)
    )


async def mark_upload_failed(_session: AsyncSession, upload: Upload) -> None:
    upload.status = UploadStatus.FAILED
    upload.error = UploadFailure.PROCESSING_FAILED


JOBS: list[JobDefinition[Any]] = [
    JobDefinition(Upload, process_upload, mark_upload_failed, MAX_ATTEMPT_COUNT)
]
