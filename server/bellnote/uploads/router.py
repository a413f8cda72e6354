from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path
from fastapi.responses import FileResponse
from sqlalchemy import select

from bellnote.adapters import AppAdapters
from bellnote.auth.dependencies import CurrentStudent
from bellnote.database import DatabaseSession
from bellnote.pagination import Pagination, fetch_page
from bellnote.schemas import Page
from bellnote.uploads import service
from bellnote.uploads.limits import MAX_PAGE_COUNT, MAX_REQUEST_BYTES
from bellnote.uploads.models import Upload
from bellnote.uploads.responses import present_upload, present_uploads
from bellnote.uploads.schemas import UploadCreate, UploadResponse
from bellnote.users.locking import WITH_STUDENT_LOCK

router = APIRouter(prefix="/uploads", tags=["uploads"])


@router.post("", status_code=201, max_body_size=MAX_REQUEST_BYTES)
async def create_upload(
    form: Annotated[UploadCreate, Form(media_type="multipart/form-data")],
    student: CurrentStudent,
    session: DatabaseSession,
    adapters: AppAdapters,
) -> UploadResponse:
    upload = await service.create_upload(
        session, adapters, student.id, form.id, form.files, form.subject.strip() or None
    )
    return await present_upload(session, upload)


@router.get("")
async def list_active_uploads(
    student: CurrentStudent, session: DatabaseSession, page_request: Pagination
) -> Page[UploadResponse]:
    """Unfinished and failed uploads, and finished ones that the student has not dismissed."""
    uploads, next_cursor = await fetch_page(
        session,
        select(Upload).where(Upload.user_id == student.id, ~Upload.is_dismissed),
        page_request,
        sort_keys=(Upload.created_at, Upload.id),
    )
    return Page(items=await present_uploads(session, uploads), next_cursor=next_cursor)


@router.get("/{upload_id}")
async def get_upload(
    upload_id: UUID, student: CurrentStudent, session: DatabaseSession
) -> UploadResponse:
    upload = await service.get_upload(session, student.id, upload_id)
    return await present_upload(session, upload)


@router.post("/{upload_id}/retry", dependencies=[WITH_STUDENT_LOCK])
async def retry_upload(
    upload_id: UUID, student: CurrentStudent, session: DatabaseSession, adapters: AppAdapters
) -> UploadResponse:
    upload = await service.retry_upload(session, adapters, student.id, upload_id)
    return await present_upload(session, upload)


@router.post("/{upload_id}/dismiss", status_code=204, dependencies=[WITH_STUDENT_LOCK])
async def dismiss_upload(
    upload_id: UUID, student: CurrentStudent, session: DatabaseSession
) -> None:
    await service.dismiss_upload(session, student.id, upload_id)


@router.delete("/{upload_id}", status_code=204, dependencies=[WITH_STUDENT_LOCK])
async def cancel_upload(
    upload_id: UUID, student: CurrentStudent, session: DatabaseSession, adapters: AppAdapters
) -> None:
    await service.cancel_upload(session, adapters, student.id, upload_id)


@router.get(
    "/{upload_id}/pages/{page_number}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_page_image(
    upload_id: UUID,
    page_number: Annotated[int, Path(ge=1, le=MAX_PAGE_COUNT)],
    student: CurrentStudent,
    session: DatabaseSession,
    adapters: AppAdapters,
) -> FileResponse:
    path = await service.get_page_path(session, adapters, student.id, upload_id, page_number)
    return FileResponse(path, headers={"Cache-Control": "private, max-age=86400"})
