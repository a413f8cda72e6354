"""Builds the model's input for one message, within a fixed size however long the thread is."""

import re
from collections.abc import Iterable, Sequence
from itertools import accumulate

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.ai.schemas import LANGUAGE_NAMES, JpegImage
from bellnote.ai.tutor import (
    HistoryMessage,
    KnownProblem,
    MissedQuestion,
    NoteExcerpt,
    TutorRequest,
)
from bellnote.media import MediaStore
from bellnote.notes.models import Section
from bellnote.quizzes.models import Question, WrongItem
from bellnote.tutor.hints import Conversation
from bellnote.tutor.models import ChatMessage, ChatProblem, ChatThread
from bellnote.tutor.schemas import MessageRole

MAX_HISTORY_MESSAGE_COUNT = 20
MAX_HISTORY_LENGTH = 12_000
MAX_NOTE_LENGTH = 12_000
MAX_PROBLEM_COUNT = 5
MIN_ENGLISH_WORD_COUNT = 3


def detect_language(text: str) -> str | None:
    """Return the language of `text`, or None for a formula or a few words."""
    if re.search(r"[가-힣]", text):
        return "ko"
    is_english = len(re.findall(r"\b[A-Za-z]{2,}\b", text)) >= MIN_ENGLISH_WORD_COUNT
    return "en" if is_english else None


async def load_conversation(
    session: AsyncSession,
    media_store: MediaStore,
    thread: ChatThread,
    message: ChatMessage,
    student_language: str,
) -> Conversation:
    history = await load_history(session, message)
    problems = await load_problems(session, thread)
    missed_question = await load_missed_question(session, thread)
    query = " ".join(
        [message.text, thread.quote or "", missed_question.stem if missed_question else ""]
        + [item.text for item in history[-2:]]
    )
    earlier_image_key = next((item.image_key for item in history[::-1] if item.image_key), None)
    request = TutorRequest(
        # Not the detected language: a Korean student may paste an English exercise.
        student_language=LANGUAGE_NAMES[student_language],
        note_excerpts=select_excerpts(await load_excerpts(session, thread), query),
        quote=thread.quote,
        missed_question=missed_question,
        problems=[
            KnownProblem(item.statement, item.answers[0], item.hint_count) for item in problems
        ],
        history=[HistoryMessage(item.role, item.text) for item in history],
        earlier_photo=await load_photo(media_store, earlier_image_key),
        text=message.text,
        photo=await load_photo(media_store, message.image_key),
    )
    replies = [item for item in history if item.role == MessageRole.TUTOR]
    problem_id = replies[-1].problem_id if replies else None
    current_problem = next((item for item in problems if item.id == problem_id), None)
    language = detect_language(message.text) or student_language
    return Conversation(request, language, problems, current_problem)


def count_fitting(lengths: Iterable[int], max_total: int) -> int:
    """Return how many leading `lengths` sum to at most `max_total`."""
    return sum(total <= max_total for total in accumulate(lengths))


async def load_history(session: AsyncSession, message: ChatMessage) -> list[ChatMessage]:
    result = await session.scalars(
        select(ChatMessage)
        .where(ChatMessage.thread_id == message.thread_id, ChatMessage.id != message.id)
        .order_by(ChatMessage.sequence_number.desc())
        .limit(MAX_HISTORY_MESSAGE_COUNT)
    )
    newest_first = list(result)
    message_count = count_fitting((len(item.text) for item in newest_first), MAX_HISTORY_LENGTH)
    return newest_first[:message_count][::-1]


async def load_problems(session: AsyncSession, thread: ChatThread) -> list[ChatProblem]:
    """Return the problems that were discussed last, the current one at the end."""
    problems = await session.scalars(
        select(ChatProblem)
        .join(ChatMessage, ChatMessage.problem_id == ChatProblem.id)
        .where(ChatProblem.thread_id == thread.id)
        .group_by(ChatProblem.id)
        .order_by(func.max(ChatMessage.sequence_number).desc())
        .limit(MAX_PROBLEM_COUNT)
    )
    return list(problems)[::-1]


async def load_missed_question(session: AsyncSession, thread: ChatThread) -> MissedQuestion | None:
    result = await session.execute(
        select(Question, WrongItem.last_response)
        .join(WrongItem, WrongItem.question_id == Question.id)
        .where(Question.id == thread.question_id)
    )
    if (row := result.first()) is None:
        return None
    question, response = row
    return MissedQuestion(
        question.stem, question.choices, response, question.answer, question.explanation
    )


async def load_photo(media_store: MediaStore, image_key: str | None) -> JpegImage | None:
    return JpegImage(await media_store.read(image_key)) if image_key else None


async def load_excerpts(session: AsyncSession, thread: ChatThread) -> list[NoteExcerpt]:
    sections = await session.scalars(
        select(Section).where(Section.note_id == thread.note_id).order_by(Section.position)
    )
    return [NoteExcerpt(section.heading, format_section(section)) for section in sections]


def format_section(section: Section) -> str:
    rows = [row for table in section.tables for row in [table["headers"], *table["rows"]]]
    lines = [section.body, *(" | ".join(row) for row in rows), " → ".join(section.flow)]
    return "\n".join(filter(None, [*lines, *section.exam_points]))[:MAX_NOTE_LENGTH]


def select_excerpts(excerpts: Sequence[NoteExcerpt], query: str) -> list[NoteExcerpt]:
    """Return, in note order, the sections closest to `query` that fit `MAX_NOTE_LENGTH`."""
    query_trigrams = extract_trigrams(query)
    ranked = sorted(
        excerpts,
        key=lambda item: -len(query_trigrams & extract_trigrams(f"{item.heading} {item.text}")),
    )
    selected = ranked[: count_fitting((len(item.text) for item in ranked), MAX_NOTE_LENGTH)]
    return [excerpt for excerpt in excerpts if excerpt in selected]


def extract_trigrams(text: str) -> set[str]:
    words = " ".join(re.findall(r"\w+", text.casefold()))
    return {words[index : index + 3] for index in range(len(words) - 2)}
