"""Step 1: render each PDF page to an image and extract its text."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.ai.notes import SourcePage
from bellnote.ai.schemas import JpegImage
from bellnote.jobs.concurrency import run_to_completion, split_into_chunks
from bellnote.jobs.service import JobContext
from bellnote.uploads import storage
from bellnote.uploads.conversion import PAGES_PER_PROCESS, PageSource, convert_pages
from bellnote.uploads.models import Upload, UploadPage
from bellnote.uploads.schemas import UploadStage


async def read_pages(context: JobContext[Upload]) -> list[SourcePage]:
    async with context.begin_transaction() as (session, upload):
        unread_pages = [page for page in await list_pages(session, upload) if page.text is None]
    await run_to_completion(
        render_pages(context, upload, chunk)
        for chunk in split_into_chunks(unread_pages, PAGES_PER_PROCESS)
    )

    media_store = context.adapters.media_store
    async with context.begin_transaction() as (session, upload):
        upload.stage = UploadStage.WRITING
        storage.delete_after_commit(session, context.adapters, storage.build_sources_key(upload))
        source_pages = []
        for page in await list_pages(session, upload):
            key = storage.build_page_key(upload.user_id, upload.id, page.number)
            image = JpegImage(await media_store.read(key))
            source_pages.append(SourcePage(page.number, image, page.text or ""))
    return source_pages


async def list_pages(session: AsyncSession, upload: Upload) -> Sequence[UploadPage]:
    pages = await session.scalars(
        select(UploadPage).where(UploadPage.upload_id == upload.id).order_by(UploadPage.number)
    )
    return pages.all()


async def render_pages(
    context: JobContext[Upload], upload: Upload, pages: Sequence[UploadPage]
) -> None:
    media_store = context.adapters.media_store
    sources = [
        PageSource(
            media_store.get_path(storage.build_pdf_key(upload, page.file_index)), page.page_index
        )
        for page in pages
    ]
    converted_pages = await convert_pages(sources)
    # The student's lock keeps a cancellation from deleting the directory between these writes.
    async with context.begin_transaction() as (session, locked_upload):
        for page, converted_page in zip(pages, converted_pages, strict=True):
            key = storage.build_page_key(upload.user_id, upload.id, page.number)
            await media_store.write(key, converted_page.image)
            page.text = converted_page.text
            session.add(page)
        locked_upload.read_page_count += len(pages)
