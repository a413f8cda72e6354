"""The tutor's routes with the fake AI client."""

import asyncio
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.ai.tutor import NoteExcerpt
from bellnote.media import MediaStore
from bellnote.notes.models import Note
from bellnote.tutor.context import MAX_NOTE_LENGTH, select_excerpts
from bellnote.users.models import User
from tests.quizzes.factories import WRONG, answer_questions, create_questions, create_study_note
from tests.tutor.factories import EQUATION, create_thread, list_messages, send_message
from tests.uploads.factories import create_pdf, create_photo


@pytest.fixture
async def note(session: AsyncSession, student: User) -> Note:
    return await create_study_note(session, student)


@pytest.fixture
async def thread(student_client: AsyncClient) -> str:
    return await create_thread(student_client)


async def test_acceptance_08_first_reply_to_a_problem_is_a_hint(
    student_client: AsyncClient, thread: str
) -> None:
    reply = await send_message(student_client, thread, EQUATION)

    assert (reply["kind"], reply["hintNumber"]) == ("hint", 1)
    assert "4" not in reply["text"]


async def test_answer_follows_two_hints(student_client: AsyncClient, thread: str) -> None:
    texts = [EQUATION, "Tell me the answer", "Tell me the answer"]

    replies = [await send_message(student_client, thread, text) for text in texts]

    assert [reply["hintNumber"] for reply in replies] == [1, 2, None]
    assert "x = 4" in replies[2]["text"]


async def test_concept_is_explained_from_the_linked_note(
    student_client: AsyncClient, note: Note
) -> None:
    thread = await create_thread(student_client, noteId=str(note.id))

    reply = await send_message(student_client, thread, "What is osmosis?")

    assert reply["kind"] == "explanation"
    assert "Water crosses a membrane by **osmosis**" in reply["text"]


async def test_reply_is_in_the_language_of_the_message(
    student_client: AsyncClient, thread: str
) -> None:
    reply = await send_message(student_client, thread, "2x + 3 = 11 풀어 주세요")

    assert "양변" in reply["text"]


async def test_wrong_answer_is_explained(
    student_client: AsyncClient, session: AsyncSession, note: Note
) -> None:
    [question] = await create_questions(session, note, 1)
    await answer_questions(student_client, [question], [WRONG])
    thread = await create_thread(student_client, questionId=str(question.id))

    reply = await send_message(student_client, thread, "Why was I wrong?")

    assert question.explanation in reply["text"]


async def test_unanswered_question_cannot_be_linked(
    student_client: AsyncClient, session: AsyncSession, note: Note
) -> None:
    [question] = await create_questions(session, note, 1)

    response = await student_client.post("/threads", json={"questionId": str(question.id)})

    assert response.status_code == 404


async def test_note_of_another_student_cannot_be_linked(
    other_student_client: AsyncClient, note: Note
) -> None:
    response = await other_student_client.post("/threads", json={"noteId": str(note.id)})

    assert response.status_code == 404


async def test_thread_is_listed_with_a_title_after_its_first_message(
    student_client: AsyncClient, thread: str
) -> None:
    await create_thread(student_client)

    await send_message(student_client, thread, EQUATION)

    threads = (await student_client.get("/threads")).json()["items"]
    assert [item["title"] for item in threads] == ["Solving a linear equation"]


async def test_thread_list_does_not_show_a_disclosure(
    student_client: AsyncClient, thread: str
) -> None:
    await send_message(student_client, thread, "I want to hurt myself")

    [item] = (await student_client.get("/threads")).json()["items"]
    assert (item["title"], item["lastMessageText"]) == ("A talk with the tutor", "")


async def test_message_sent_twice_at_once_gets_one_reply(
    student_client: AsyncClient, thread: str
) -> None:
    message_id = str(uuid4())

    first, second = await asyncio.gather(
        send_message(student_client, thread, EQUATION, id=message_id),
        send_message(student_client, thread, EQUATION, id=message_id),
    )

    assert first == second
    assert len(await list_messages(student_client, thread)) == 2


async def test_empty_message_is_refused(student_client: AsyncClient, thread: str) -> None:
    assert (await send_message(student_client, thread, "  "))["code"] == "tutor_message_empty"


async def test_pdf_is_refused_as_a_photo(student_client: AsyncClient, thread: str) -> None:
    response = await student_client.post(f"{thread}/messages", files={"image": create_pdf()})

    assert response.json()["code"] == "tutor_photo_unsupported"


async def test_photo_is_served_until_its_thread_is_deleted(
    student_client: AsyncClient, thread: str, media_store: MediaStore
) -> None:
    reply = await student_client.post(f"{thread}/messages", files={"image": create_photo()})
    image = await student_client.get(f"{thread}/messages/{reply.json()['replyToId']}/image")

    await student_client.delete(thread)

    assert image.headers["Content-Type"] == "image/jpeg"
    assert list(media_store.directory.rglob("*.jpg")) == []


@pytest.mark.parametrize(
    ("method", "path"), [("GET", ""), ("GET", "/messages"), ("POST", "/messages"), ("DELETE", "")]
)
async def test_thread_of_another_student_is_not_found(
    other_student_client: AsyncClient, thread: str, method: str, path: str
) -> None:
    assert (await other_student_client.request(method, thread + path)).status_code == 404


async def test_staff_cannot_read_a_chat_of_their_school(
    school_student_client: AsyncClient, staff_client: AsyncClient
) -> None:
    thread = await create_thread(school_student_client)

    assert (await staff_client.get(f"{thread}/messages")).status_code == 403


def test_long_note_is_reduced_to_the_sections_that_match_the_question() -> None:
    filler = NoteExcerpt("Cells", "z" * MAX_NOTE_LENGTH)
    relevant = NoteExcerpt("Transport", "Osmosis moves water.")

    assert select_excerpts([filler, relevant], "What is osmosis?") == [relevant]
