"""One turn of a chat: store the student's message, ask the model, store the reply."""

import logging
from datetime import timedelta
from functools import partial
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.ai.errors import AiError, AiRefusedError
from bellnote.rate_limits import RateLimit, consume_rate_limit
from bellnote.transaction_hooks import call_after_rollback
from bellnote.tutor.context import detect_language, load_conversation
from bellnote.tutor.errors import (
    ChatIdConflictError,
    DailyMessageLimitError,
    EmptyMessageError,
    PhotoRequiredError,
    TutorRefusedError,
    TutorUnavailableError,
)
from bellnote.tutor.hints import Reply, compose_reply
from bellnote.tutor.models import ChatMessage, ChatProblem, ChatThread
from bellnote.tutor.schemas import MessageCreate, MessageRole, ReplyKind
from bellnote.tutor.support import SUPPORT_TITLES, create_support_text, expresses_distress
from bellnote.tutor.threads import MAX_TITLE_LENGTH, build_thread_key, get_thread, shorten_text
from bellnote.uploads.intake import convert_photos, inspect_files
from bellnote.uploads.schemas import UploadKind
from bellnote.users.models import User

logger = logging.getLogger(__name__)

DAILY_MESSAGE_LIMIT = RateLimit("tutor_messages", 300, timedelta(days=1), DailyMessageLimitError)
MAX_PREVIEW_LENGTH = 200


async def answer_message(
    session: AsyncSession,
    adapters: Adapters,
    student: User,
    thread_id: UUID,
    incoming: MessageCreate,
) -> ChatMessage:
    """Return the tutor's reply. Repeating `incoming.id` repeats neither message."""
    await get_thread(session, student.id, thread_id)
    await session.commit()
    photo = await convert_photo(incoming.image) if incoming.image else None

    thread = await get_thread(session, student.id, thread_id, for_update=True)
    message = await get_or_store_message(session, adapters, thread, incoming, photo)
    if stored_reply := await find_reply(session, message):
        return stored_reply

    language = detect_language(message.text) or student.language
    if expresses_distress(message.text):
        reply = Reply(ReplyKind.SUPPORT, create_support_text(language))
    else:
        reply = await request_reply(session, adapters, thread, message, student.language)

    thread = await get_thread(session, student.id, thread_id, for_update=True)
    if stored_reply := await find_reply(session, message):
        return stored_reply
    if not await has_reply(session, thread):
        # The thread list is visible to anyone who glances at the phone.
        title = SUPPORT_TITLES[language] if reply.kind == ReplyKind.SUPPORT else reply.thread_title
        thread.title = shorten_text(title or thread.title, MAX_TITLE_LENGTH)
    return await store_reply(session, adapters, thread, message, reply)


async def convert_photo(image: UploadFile) -> bytes:
    [file] = await inspect_files([image])
    if file.kind != UploadKind.IMAGE:
        raise PhotoRequiredError
    return (await convert_photos([file]))[file.index]


async def get_or_store_message(
    session: AsyncSession,
    adapters: Adapters,
    thread: ChatThread,
    incoming: MessageCreate,
    photo: bytes | None,
) -> ChatMessage:
    if message := await session.get(ChatMessage, incoming.id):
        if message.thread_id != thread.id or message.role != MessageRole.USER:
            raise ChatIdConflictError
        return message
    text = incoming.text.strip()
    if not text and photo is None:
        raise EmptyMessageError

    message = ChatMessage(id=incoming.id, role=MessageRole.USER, text=text)
    if photo is not None:
        message.image_key = f"{build_thread_key(thread)}/{message.id}.jpg"
        call_after_rollback(session, partial(adapters.media_store.delete, message.image_key))
        await adapters.media_store.write(message.image_key, photo)
    if thread.last_message_text is None and message.text:
        thread.title = shorten_text(message.text, MAX_TITLE_LENGTH)
    await append_message(session, adapters, thread, message)
    return message


async def request_reply(
    session: AsyncSession,
    adapters: Adapters,
    thread: ChatThread,
    message: ChatMessage,
    student_language: str,
) -> Reply:
    await consume_rate_limit(session, DAILY_MESSAGE_LIMIT, thread.user_id, adapters.clock.now())
    conversation = await load_conversation(
        session, adapters.media_store, thread, message, student_language
    )
    # Keeps the student's message if the provider fails, and frees the connection for the call.
    await session.commit()
    try:
        return await compose_reply(adapters.ai_client.tutor, conversation)
    except AiRefusedError as error:
        raise TutorRefusedError from error
    except AiError as error:
        logger.warning("Tutor reply failed: %s", error)
        raise TutorUnavailableError from error


async def find_reply(session: AsyncSession, message: ChatMessage) -> ChatMessage | None:
    result = await session.scalars(select(ChatMessage).where(ChatMessage.reply_to_id == message.id))
    return result.first()


async def has_reply(session: AsyncSession, thread: ChatThread) -> bool:
    condition = exists().where(
        ChatMessage.thread_id == thread.id, ChatMessage.role == MessageRole.TUTOR
    )
    return bool(await session.scalar(select(condition)))


async def store_reply(
    session: AsyncSession,
    adapters: Adapters,
    thread: ChatThread,
    student_message: ChatMessage,
    reply: Reply,
) -> ChatMessage:
    message = ChatMessage(
        role=MessageRole.TUTOR, text=reply.text, kind=reply.kind, reply_to_id=student_message.id
    )
    if reply.problem is not None:
        # Reloaded, because another message may have been answered during the model call.
        problem = await session.get(ChatProblem, reply.problem.id, populate_existing=True)
        if problem is None:
            problem = reply.problem
            problem.thread_id = thread.id
            session.add(problem)
            await session.flush()
        message.problem_id = problem.id
        if reply.kind == ReplyKind.HINT:
            problem.hint_count += 1
            message.hint_number = problem.hint_count
    await append_message(session, adapters, thread, message)
    return message


async def append_message(
    session: AsyncSession, adapters: Adapters, thread: ChatThread, message: ChatMessage
) -> None:
    message.thread_id = thread.id
    message.created_at = thread.updated_at = adapters.clock.now()
    is_private = message.kind == ReplyKind.SUPPORT
    thread.last_message_text = "" if is_private else shorten_text(message.text, MAX_PREVIEW_LENGTH)
    session.add(message)
    await session.flush()
