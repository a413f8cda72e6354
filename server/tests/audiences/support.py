import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from httpx import Response
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.events.service import Event, close_event_streams
from bellnote.users.models import User

EVENT_TIMEOUT_SECONDS = 10


def build_target(
    grade: int, class_name: str | None = None, department: str | None = None
) -> dict[str, object]:
    return {"grade": grade, "class_name": class_name, "department": department}


def get_item_values(response: Response, field_name: str) -> list[object]:
    return [item[field_name] for item in response.json()["items"]]


@asynccontextmanager
async def record_events(
    app: FastAPI, session: AsyncSession, user: User
) -> AsyncIterator[list[Event]]:
    """Yield a list that, after the block, holds every event sent to `user` during it."""
    events: list[Event] = []
    async with app.state.event_broker.subscribe(user) as queue:
        yield events
        await close_event_streams(session, user.id)
        await session.commit()
        async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
            while event := await queue.get():
                events.append(event)
