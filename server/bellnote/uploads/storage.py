"""Where an upload's files are stored, and their removal."""

from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.media import build_user_key
from bellnote.notes.models import Note, Section
from bellnote.transaction_hooks import call_after_commit
from bellnote.uploads.models import Upload


def build_upload_key(user_id: UUID, upload_id: UUID) -> str:
    return build_user_key(user_id, "uploads", upload_id)


def build_page_key(user_id: UUID, upload_id: UUID, page_number: int) -> str:
    return f"{build_upload_key(user_id, upload_id)}/pages/{page_number}.jpg"


def build_sources_key(upload: Upload) -> str:
    return f"{build_upload_key(upload.user_id, upload.id)}/sources"


def build_pdf_key(upload: Upload, file_index: int) -> str:
    return f"{build_sources_key(upload)}/{file_index}.pdf"


def delete_after_commit(session: AsyncSession, adapters: Adapters, key: str) -> None:
    call_after_commit(session, partial(adapters.media_store.delete, key))


async def delete_upload(session: AsyncSession, adapters: Adapters, upload: Upload) -> None:
    await session.delete(upload)
    delete_after_commit(session, adapters, build_upload_key(upload.user_id, upload.id))


async def delete_unused_pages(session: AsyncSession, adapters: Adapters, upload_id: UUID) -> None:
    """Delete the pages that no note cites any more, and the upload once it has no note."""
    upload = await session.get(Upload, upload_id)
    if upload is None:
        return
    citations = await session.scalars(
        select(Section.source_pages).join(Note).where(Note.upload_id == upload_id)
    )
    cited_pages = {page for pages in citations for page in pages}
    if not cited_pages:
        await delete_upload(session, adapters, upload)
        return
    for page_number in set(range(1, upload.page_count + 1)) - cited_pages:
        key = build_page_key(upload.user_id, upload.id, page_number)
        delete_after_commit(session, adapters, key)
