import asyncio
from collections.abc import AsyncIterator
from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx import AsyncClient, Response
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from bellnote.events.service import Audience, close_event_streams, publish_event
from bellnote.users.models import AccountType, Role, User

SCHOOL_ID = uuid4()
TIMEOUT_SECONDS = 10


@pytest.fixture
async def stream(
    app: FastAPI, school_student_client: AsyncClient
) -> AsyncIterator[asyncio.Task[Response]]:
    """An open GET /events request, which completes when the server ends the stream."""
    task = asyncio.create_task(school_student_client.get("/events"))
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not app.state.event_broker.subscribers:  # noqa: ASYNC110 (the broker has no signal)
            await asyncio.sleep(0.005)
    yield task
    task.cancel()


async def read_lines(stream: asyncio.Task[Response]) -> list[str]:
    response = await asyncio.wait_for(stream, TIMEOUT_SECONDS)
    return [line for line in response.text.splitlines() if line]


async def test_stream_delivers_committed_events_of_its_user_only(
    stream: asyncio.Task[Response], session: AsyncSession, school_student: User
) -> None:
    user_id = school_student.id
    await publish_event(session, "rolled.back", Audience(user_id=user_id))
    await session.rollback()
    await publish_event(session, "other.user", Audience(user_id=uuid4()))
    await publish_event(session, "notice.posted", Audience(user_id=user_id), {"title": "공지"})
    await close_event_streams(session, user_id)
    await session.commit()

    assert await read_lines(stream) == [
        "event: ready",
        "data: {}",
        "event: notice.posted",
        'data: {"title": "공지"}',
    ]


async def test_sign_out_ends_the_stream(
    stream: asyncio.Task[Response], school_student_client: AsyncClient
) -> None:
    await school_student_client.post("/auth/sign-out")

    assert await read_lines(stream) == ["event: ready", "data: {}"]


async def test_lost_database_connection_ends_the_stream(
    stream: asyncio.Task[Response], session: AsyncSession
) -> None:
    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
    )

    assert await read_lines(stream) == ["event: ready", "data: {}"]


@pytest.mark.usefixtures("stream")
async def test_open_stream_holds_no_pooled_connection(engine: AsyncEngine) -> None:
    assert engine.pool.checkedout() == 0


@pytest.mark.parametrize(
    ("audience_fields", "user_fields", "expected"),
    [
        ({}, {}, True),
        ({}, {"school_id": uuid4()}, False),
        ({"grade": 2, "class_name": "3"}, {}, True),
        ({"grade": 2, "class_name": "4"}, {}, False),
        ({"grade": 1}, {"role": Role.STAFF}, True),
        ({"role": Role.STAFF}, {}, False),
        ({}, {"account_type": AccountType.PERSONAL}, False),
        ({"includes_personal_accounts": True}, {"account_type": AccountType.PERSONAL}, True),
    ],
)
def test_school_audience(
    audience_fields: dict[str, object], user_fields: dict[str, object], expected: bool
) -> None:
    defaults = {"role": Role.STUDENT, "account_type": AccountType.SCHOOL, "school_id": SCHOOL_ID}
    user = User(grade=2, class_name="3", **(defaults | user_fields))

    assert Audience(school_id=SCHOOL_ID, **audience_fields).includes_user(user) is expected
