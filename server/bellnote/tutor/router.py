from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query
from fastapi.responses import FileResponse
from sqlalchemy import select

from bellnote.adapters import AppAdapters
from bellnote.auth.dependencies import CurrentStudent
from bellnote.database import DatabaseSession
from bellnote.errors import NotFoundError
from bellnote.pagination import Pagination, fetch_page
from bellnote.request_limits import MEGABYTE
from bellnote.schemas import Page
from bellnote.tutor import threads
from bellnote.tutor.messages import answer_message
from bellnote.tutor.models import ChatMessage
from bellnote.tutor.schemas import (
    MessageCreate,
    MessageResponse,
    ThreadContextResponse,
    ThreadCreate,
    ThreadResponse,
)
from bellnote.uploads.limits import MAX_IMAGE_BYTES
from bellnote.users.locking import WITH_STUDENT_LOCK

router = APIRouter(prefix="/threads", tags=["tutor"])


@router.post("", status_code=201, dependencies=[WITH_STUDENT_LOCK])
async def create_thread(
    body: ThreadCreate, student: CurrentStudent, session: DatabaseSession, adapters: AppAdapters
) -> ThreadResponse:
    await threads.create_thread(session, adapters, student, body)
    return await threads.describe_thread(session, student.id, body.id)


@router.get("")
async def list_threads(
    student: CurrentStudent, session: DatabaseSession, page_request: Pagination
) -> Page[ThreadResponse]:
    return await threads.list_threads(session, student.id, page_request)


@router.get("/context")
async def get_thread_context(
    student: CurrentStudent,
    session: DatabaseSession,
    note_id: Annotated[UUID | None, Query(alias="noteId")] = None,
    question_id: Annotated[UUID | None, Query(alias="questionId")] = None,
) -> ThreadContextResponse:
    """What a thread with these links would be about, shown before its first message."""
    return await threads.resolve_context(session, student.id, note_id, question_id)


@router.get("/{thread_id}")
async def get_thread(
    thread_id: UUID, student: CurrentStudent, session: DatabaseSession
) -> ThreadResponse:
    return await threads.describe_thread(session, student.id, thread_id)


@router.delete("/{thread_id}", status_code=204)
async def delete_thread(
    thread_id: UUID, student: CurrentStudent, session: DatabaseSession, adapters: AppAdapters
) -> None:
    await threads.delete_thread(session, adapters, student.id, thread_id)


@router.get("/{thread_id}/messages")
async def list_messages(
    thread_id: UUID, student: CurrentStudent, session: DatabaseSession, page_request: Pagination
) -> Page[MessageResponse]:
    """Newest first."""
    thread = await threads.get_thread(session, student.id, thread_id)
    messages, next_cursor = await fetch_page(
        session,
        select(ChatMessage).where(ChatMessage.thread_id == thread.id),
        page_request,
        sort_keys=(ChatMessage.sequence_number,),
    )
    items = [MessageResponse.model_validate(message) for message in messages]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/{thread_id}/messages", status_code=201, max_body_size=MAX_IMAGE_BYTES + MEGABYTE)
async def send_message(
    thread_id: UUID,
    student: CurrentStudent,
    session: DatabaseSession,
    adapters: AppAdapters,
    incoming: Annotated[MessageCreate, Form(media_type="multipart/form-data")],
) -> MessageResponse:
    """Return the tutor's reply."""
    reply = await answer_message(session, adapters, student, thread_id, incoming)
    return MessageResponse.model_validate(reply)


@router.get(
    "/{thread_id}/messages/{message_id}/image",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_message_image(
    thread_id: UUID,
    message_id: UUID,
    student: CurrentStudent,
    session: DatabaseSession,
    adapters: AppAdapters,
) -> FileResponse:
    thread = await threads.get_thread(session, student.id, thread_id)
    image_key = await session.scalar(
        select(ChatMessage.image_key).where(
            ChatMessage.id == message_id, ChatMessage.thread_id == thread.id
        )
    )
    if image_key is None:
        raise NotFoundError
    return FileResponse(
        adapters.media_store.get_path(image_key),
        headers={"Cache-Control": "private, max-age=86400"},
    )
