"""Two threads a student, answered by the fake tutor: a problem with two hints, and a concept."""

from datetime import timedelta

from sqlalchemy import select

from bellnote.notes.models import Note, Section
from bellnote.tutor.context import load_conversation
from bellnote.tutor.hints import compose_reply
from bellnote.tutor.messages import get_or_store_message, store_reply
from bellnote.tutor.models import ChatThread
from bellnote.tutor.schemas import MessageCreate
from bellnote.users.models import User
from dev.fake_ai.tutor import FakeTutor
from dev.seed.context import SeedContext

PROBLEM_MESSAGES = {
    "ko": ["3x + 5 = 26 풀어 주세요", "아직 잘 모르겠어요"],
    "en": ["Can you solve 3x + 5 = 26?", "I am still stuck"],
}
CONCEPT_MESSAGES = {
    "ko": "{heading} 쉽게 설명해 주세요",
    "en": "Please explain this part: {heading}",
}


async def create_thread(
    context: SeedContext, student: User, texts: list[str], age: timedelta, note: Note | None = None
) -> None:
    session, adapters = context.session, context.adapters
    thread = ChatThread(
        user_id=student.id, note_id=note.id if note else None, title="", updated_at=context.now
    )
    session.add(thread)
    await session.flush()
    for text in texts:
        incoming = MessageCreate(text=text)
        message = await get_or_store_message(session, adapters, thread, incoming, photo=None)
        conversation = await load_conversation(
            session, adapters.media_store, thread, message, student.language
        )
        reply = await compose_reply(FakeTutor(), conversation)
        reply_message = await store_reply(session, adapters, thread, message, reply)
        thread.title = reply.thread_title or thread.title
        message.created_at = reply_message.created_at = thread.updated_at = context.now - age


async def create_seed_data(context: SeedContext) -> None:
    for student in (student for school in context.schools for student in school.students):
        await create_thread(
            context, student, PROBLEM_MESSAGES[student.language], timedelta(hours=3)
        )
        result = await context.session.execute(
            select(Note, Section.heading)
            .join(Section)
            .where(Note.user_id == student.id)
            .order_by(Note.created_at.desc(), Section.position)
            .limit(1)
        )
        for note, heading in result.all():
            text = CONCEPT_MESSAGES[student.language].format(heading=heading)
            await create_thread(context, student, [text], timedelta(days=2), note)
