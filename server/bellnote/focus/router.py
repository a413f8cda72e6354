from uuid import UUID

from fastapi import APIRouter

from bellnote.auth.dependencies import CurrentStudent
from bellnote.database import DatabaseSession
from bellnote.focus import service
from bellnote.focus.schemas import FocusSessionInput, FocusSessionResponse
from bellnote.pagination import Pagination
from bellnote.schemas import Page

router = APIRouter(prefix="/focus-sessions", tags=["focus"])


@router.get("")
async def list_focus_sessions(
    student: CurrentStudent, session: DatabaseSession, page_request: Pagination
) -> Page[FocusSessionResponse]:
    rows, next_cursor = await service.fetch_focus_sessions(session, student.id, page_request)
    items = [FocusSessionResponse.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


@router.put("/{focus_session_id}")
async def save_focus_session(
    focus_session_id: UUID,
    body: FocusSessionInput,
    student: CurrentStudent,
    session: DatabaseSession,
) -> FocusSessionResponse:
    focus_session = await service.save_focus_session(session, student.id, focus_session_id, body)
    return FocusSessionResponse.model_validate(focus_session)
