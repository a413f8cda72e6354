"""A deletion that arrives in the middle of another transaction of the same student."""

import asyncio
import logging
from collections.abc import AsyncIterator, Coroutine
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

import psycopg
import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.quizzes.models import Question, QuestionType
from tests.fixture_types import RunJobs
from tests.processes import wait_until
from tests.quizzes.factories import (
    WRONG,
    answer_questions,
    answer_quiz,
    create_questions,
    start_quiz,
)
from tests.quizzes.question_writer import ControlledQuestionWriter
from tests.reviews.factories import build_plan, get_date, save_exam
from tests.uploads.factories import create_pdf, post_upload

BLOCKED_CONNECTIONS_QUERY = (
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@dataclass
class Race:
    client: AsyncClient
    blocker: psycopg.AsyncConnection
    log: pytest.LogCaptureFixture

    async def delete_during(
        self, operation: Coroutine[Any, Any, object], path: str, *, paused_table: str
    ) -> list[object]:
        """Pause `operation` at its write to `paused_table`, send DELETE `path`, and resume.

        Return the status of the deletion and the logged errors, which is where a job's appear.
        """
        async with self.blocker.transaction():
            await self.blocker.execute(f"LOCK TABLE {paused_table} IN SHARE MODE")
            operation_task = asyncio.create_task(operation)
            await self.wait_until_blocked(1)
            deletion_task = asyncio.create_task(self.client.delete(path))
            await self.wait_until_blocked(2)
        _, response = await asyncio.gather(operation_task, deletion_task)
        errors = [record for record in self.log.records if record.levelno >= logging.ERROR]
        return [response.status_code, *errors]

    async def wait_until_blocked(self, connection_count: int) -> None:
        async def count_blocked_connections() -> int:
            await self.blocker.execute("SELECT pg_stat_clear_snapshot()")
            return (await self.blocker.execute(BLOCKED_CONNECTIONS_QUERY)).rowcount

        await wait_until(count_blocked_connections, lambda count: count >= connection_count)


@pytest.fixture
async def race(
    student_client: AsyncClient, database_url: str, caplog: pytest.LogCaptureFixture
) -> AsyncIterator[Race]:
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as blocker:
        yield Race(student_client, blocker, caplog)


@pytest.mark.parametrize("path", ["/notes/{note.id}", "/me"])
@pytest.mark.parametrize("paused_table", ["questions", "quiz_questions"])
async def test_deletion_during_quiz_preparation(
    race: Race, note: Note, run_jobs: RunJobs, path: str, paused_table: str
) -> None:
    await start_quiz(race.client, note)

    outcome = await race.delete_during(
        run_jobs(), path.format(note=note), paused_table=paused_table
    )

    assert outcome == [204]


@pytest.mark.parametrize("path", ["/notes/{note.id}", "/me"])
@pytest.mark.usefixtures("questions")
async def test_deletion_during_the_start_of_a_quiz(race: Race, note: Note, path: str) -> None:
    outcome = await race.delete_during(
        start_quiz(race.client, note), path.format(note=note), paused_table="quiz_questions"
    )

    assert outcome == [204]


async def test_note_deletion_during_the_start_of_a_notebook_retry(
    race: Race, note: Note, questions: list[Question]
) -> None:
    await answer_questions(race.client, questions, [WRONG] * 5)

    outcome = await race.delete_during(
        race.client.post("/wrong-items/quizzes", json={}),
        f"/notes/{note.id}",
        paused_table="quiz_questions",
    )

    assert outcome == [204]


@pytest.mark.parametrize("path", ["/notes/{note.id}", "/quizzes/{quiz[id]}", "/me"])
@pytest.mark.usefixtures("questions")
async def test_deletion_during_grading(race: Race, note: Note, path: str) -> None:
    quiz = await start_quiz(race.client, note)

    outcome = await race.delete_during(
        answer_quiz(race.client, quiz, [WRONG] * 5),
        path.format(note=note, quiz=quiz),
        paused_table="attempts",
    )

    assert outcome == [204]


@pytest.mark.parametrize("path", ["/notes/{note.id}", "/me"])
async def test_deletion_during_a_review_answer(
    race: Race, note: Note, questions: list[Question], path: str
) -> None:
    outcome = await race.delete_during(
        answer_questions(race.client, questions, [WRONG] * 5, reviewDate=get_date(0)),
        path.format(note=note),
        paused_table="attempts",
    )

    assert outcome == [204]


async def test_account_deletion_during_a_late_verdict(
    race: Race,
    session: AsyncSession,
    note: Note,
    writer: ControlledQuestionWriter,
    run_jobs: RunJobs,
) -> None:
    questions = await create_questions(session, note, 1, question_type=QuestionType.SHORT)
    writer.is_available = False
    await answer_questions(race.client, questions, [WRONG])
    writer.is_available = True

    assert await race.delete_during(run_jobs(), "/me", paused_table="review_cards") == [204]


async def test_account_deletion_during_the_creation_of_notes(race: Race, run_jobs: RunJobs) -> None:
    await post_upload(race.client, create_pdf())

    assert await race.delete_during(run_jobs(), "/me", paused_table="standards") == [204]


async def test_account_deletion_during_a_bookmark(race: Race, note: Note) -> None:
    request = race.client.put(f"/notes/{note.id}/bookmarks/{note.sections[0].id}")

    assert await race.delete_during(request, "/me", paused_table="bookmarks") == [204]


async def test_note_deletion_during_the_start_of_a_chat(race: Race, note: Note) -> None:
    request = race.client.post("/threads", json={"id": str(uuid4()), "noteId": str(note.id)})

    outcome = await race.delete_during(request, f"/notes/{note.id}", paused_table="chat_threads")

    assert outcome == [204]


async def test_account_deletion_during_an_exam_change(race: Race, note: Note) -> None:
    exam_id = await save_exam(race.client, build_plan(note, 1))
    body = {"name": "Finals", "startDate": get_date(2), "subjects": [build_plan(note, 2)]}
    # The idempotency record refers to the account, and is inserted after the exam is updated.
    change = race.client.put(f"/exams/{exam_id}", json=body, headers={"Idempotency-Key": "key"})

    assert await race.delete_during(change, "/me", paused_table="idempotency_records") == [204]
