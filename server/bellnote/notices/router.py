from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from bellnote.adapters import CurrentTime
from bellnote.auth.dependencies import CurrentStaff, SchoolStudent, SchoolUser
from bellnote.database import DatabaseSession
from bellnote.notices import service
from bellnote.notices.models import Notice
from bellnote.notices.schemas import (
    NoticeInput,
    NoticeItem,
    NoticePinInput,
    NoticeReadership,
    UnreadNotices,
)
from bellnote.pagination import Pagination
from bellnote.schemas import Page, StorableText

router = APIRouter(tags=["notices"])

MAX_SEARCH_TEXT_LENGTH = 100


async def get_staff_notice(
    notice_id: UUID, staff: CurrentStaff, session: DatabaseSession
) -> Notice:
    return await service.get_school_notice(session, staff, notice_id)


StaffNotice = Annotated[Notice, Depends(get_staff_notice)]


@router.get("/notices")
async def list_notices(
    user: SchoolUser,
    session: DatabaseSession,
    now: CurrentTime,
    page_request: Pagination,
    search_text: Annotated[StorableText, Query(alias="q", max_length=MAX_SEARCH_TEXT_LENGTH)] = "",
    is_unread_only: Annotated[bool, Query(alias="unreadOnly")] = False,
) -> Page[NoticeItem]:
    """Pinned notices first, then newest first. Staff see every notice of their school."""
    return await service.list_notices(
        session, user, now, page_request, search_text=search_text, is_unread_only=is_unread_only
    )


@router.get("/notices/unread")
async def list_unread_notice_ids(
    student: SchoolStudent, session: DatabaseSession, now: CurrentTime
) -> UnreadNotices:
    return UnreadNotices(notice_ids=await service.list_unread_ids(session, student, now))


@router.get("/notices/{notice_id}")
async def get_notice(
    notice_id: UUID, user: SchoolUser, session: DatabaseSession, now: CurrentTime
) -> NoticeItem:
    return await service.get_notice_item(session, user, notice_id, now)


@router.put("/notices/{notice_id}/read", status_code=204)
async def mark_notice_read(
    notice_id: UUID, student: SchoolStudent, session: DatabaseSession, now: CurrentTime
) -> None:
    await service.mark_notice_read(session, student, notice_id, now)


@router.post("/staff/notices", status_code=201)
async def create_notice(
    values: NoticeInput, staff: CurrentStaff, session: DatabaseSession, now: CurrentTime
) -> NoticeItem:
    notice = await service.create_notice(session, staff, values, now)
    return await service.get_notice_item(session, staff, notice.id, now)


@router.put("/staff/notices/{notice_id}", status_code=204)
async def update_notice(
    values: NoticeInput, notice: StaffNotice, session: DatabaseSession, now: CurrentTime
) -> None:
    await service.update_notice(session, notice, values, now)


@router.put("/staff/notices/{notice_id}/pin", status_code=204)
async def set_notice_pinned(
    values: NoticePinInput, notice: StaffNotice, session: DatabaseSession
) -> None:
    await service.set_notice_pinned(session, notice, is_pinned=values.is_pinned)


@router.delete("/staff/notices/{notice_id}", status_code=204)
async def delete_notice(notice: StaffNotice, session: DatabaseSession) -> None:
    await service.delete_notice(session, notice)


@router.get("/staff/notices/{notice_id}/readership")
async def count_notice_readers(
    notice: StaffNotice, session: DatabaseSession, now: CurrentTime
) -> NoticeReadership:
    return await service.count_readers(session, notice, now)
