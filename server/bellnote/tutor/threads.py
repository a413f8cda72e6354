from functools import partial
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.errors import NotFoundError
from bellnote.media import build_user_key
from bellnote.notes.models import Note
from bellnote.pagination import PageRequest, fetch_page
from bellnote.quizzes.models import Question, WrongItem
from bellnote.schemas import Page
from bellnote.transaction_hooks import call_after_commit
from bellnote.tutor.errors import ChatIdConflictError
from bellnote.tutor.models import ChatThread
from bellnote.tutor.schemas import ThreadContextResponse, ThreadCreate, ThreadResponse
from bellnote.users.models import User

MAX_TITLE_LENGTH = 60
DEFAULT_TITLES = {"ko": "새 질문", "en": "New question"}


def build_thread_key(thread: ChatThread) -> str:
    return build_user_key(thread.user_id, "threads", thread.id)


def shorten_text(text: str, max_length: int) -> str:
    line = " ".join(text.split())
    return line if len(line) <= max_length else f"{line[: max_length - 1].rstrip()}…"


async def resolve_context(
    session: AsyncSession, user_id: UUID, note_id: UUID | None, question_id: UUID | None
) -> ThreadContextResponse:
    """Return what a thread with these links is about, if the student may link to them."""
    question = note = None
    if question_id is not None:
        # Only a notebook item: the tutor would reveal the key of an unanswered question.
        question = await session.scalar(
            select(Question)
            .join(WrongItem, WrongItem.question_id == Question.id)
            .where(Question.id == question_id, WrongItem.user_id == user_id)
        )
        if question is None:
            raise NotFoundError
        note_id = question.note_id
    if note_id is not None:
        note = await session.scalar(select(Note).where(Note.id == note_id, Note.user_id == user_id))
        if note is None:
            raise NotFoundError
    return ThreadContextResponse(
        note_id=note_id,
        note_title=note.title if note else None,
        question_id=question_id,
        question_stem=question.stem if question else None,
    )


async def create_thread(
    session: AsyncSession, adapters: Adapters, student: User, body: ThreadCreate
) -> None:
    context = await resolve_context(session, student.id, body.note_id, body.question_id)
    now = adapters.clock.now()
    await session.execute(
        insert(ChatThread)
        .values(
            id=body.id,
            user_id=student.id,
            note_id=context.note_id,
            question_id=context.question_id,
            quote=(body.quote or "").strip() or None,
            title=context.note_title or DEFAULT_TITLES[student.language],
            created_at=now,
            updated_at=now,
        )
        .on_conflict_do_nothing()
    )
    thread = await session.get_one(ChatThread, body.id)
    if thread.user_id != student.id:
        raise ChatIdConflictError


async def get_thread(
    session: AsyncSession, user_id: UUID, thread_id: UUID, *, for_update: bool = False
) -> ChatThread:
    statement = select(ChatThread).where(ChatThread.id == thread_id, ChatThread.user_id == user_id)
    thread = await session.scalar(statement.with_for_update() if for_update else statement)
    if thread is None:
        raise NotFoundError
    return thread


async def delete_thread(
    session: AsyncSession, adapters: Adapters, user_id: UUID, thread_id: UUID
) -> None:
    thread = await get_thread(session, user_id, thread_id, for_update=True)
    await session.delete(thread)
    call_after_commit(session, partial(adapters.media_store.delete, build_thread_key(thread)))


def select_threads(user_id: UUID) -> Select[ChatThread, str, str]:
    return (
        select(ChatThread, Note.title, Question.stem)
        .outerjoin(Note, Note.id == ChatThread.note_id)
        .outerjoin(Question, Question.id == ChatThread.question_id)
        .where(ChatThread.user_id == user_id)
    )


def build_response(
    thread: ChatThread, note_title: str | None, question_stem: str | None
) -> ThreadResponse:
    return ThreadResponse(
        id=thread.id,
        title=thread.title,
        note_id=thread.note_id,
        note_title=note_title,
        question_id=thread.question_id,
        question_stem=question_stem,
        quote=thread.quote,
        last_message_text=thread.last_message_text,
        updated_at=thread.updated_at,
    )


async def describe_thread(session: AsyncSession, user_id: UUID, thread_id: UUID) -> ThreadResponse:
    result = await session.execute(select_threads(user_id).where(ChatThread.id == thread_id))
    if (row := result.first()) is None:
        raise NotFoundError
    return build_response(*row)


async def list_threads(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> Page[ThreadResponse]:
    rows, next_cursor = await fetch_page(
        session,
        select_threads(user_id).where(ChatThread.last_message_text.is_not(None)),
        page_request,
        sort_keys=(ChatThread.updated_at, ChatThread.id),
    )
    return Page(items=[build_response(*row) for row in rows], next_cursor=next_cursor)
