"""Distributes NOTIFY payloads from one connection per process to the open event streams."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg

from bellnote.events.service import CHANNEL_NAME, CLOSE_EVENT_TYPE, Event
from bellnote.users.models import User

logger = logging.getLogger(__name__)

MAX_PENDING_EVENT_COUNT = 100

# None ends the stream. The client then reconnects and refetches, so no change is missed.
EventQueue = asyncio.Queue[Event | None]


class EventBroker:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.subscribers: dict[EventQueue, User] = {}
        self.listener: asyncio.Task[None] | None = None
        self.connection_lock = asyncio.Lock()

    @asynccontextmanager
    async def subscribe(self, user: User) -> AsyncIterator[EventQueue]:
        await self.start_listener()
        queue = EventQueue()
        self.subscribers[queue] = user
        try:
            yield queue
        finally:
            self.subscribers.pop(queue, None)

    async def close(self) -> None:
        if self.listener is not None:
            self.listener.cancel()
            await asyncio.wait([self.listener])

    async def start_listener(self) -> None:
        async with self.connection_lock:
            if self.listener is None or self.listener.done():
                connection = await psycopg.AsyncConnection.connect(
                    self.database_url, autocommit=True, keepalives_idle=60
                )
                await connection.execute(f"LISTEN {CHANNEL_NAME}")
                self.listener = asyncio.create_task(self._receive_events(connection))

    async def _receive_events(self, connection: psycopg.AsyncConnection) -> None:
        try:
            async with connection:
                async for notification in connection.notifies():
                    self._dispatch_event(Event.model_validate_json(notification.payload))
        except psycopg.OperationalError:
            logger.exception("The LISTEN connection failed; closing all event streams")
        finally:
            for queue in list(self.subscribers):
                self._end_stream(queue)

    def _dispatch_event(self, event: Event) -> None:
        for queue, user in list(self.subscribers.items()):
            if not event.audience.includes_user(user):
                continue
            if event.type == CLOSE_EVENT_TYPE or queue.qsize() >= MAX_PENDING_EVENT_COUNT:
                self._end_stream(queue)
            else:
                queue.put_nowait(event)

    def _end_stream(self, queue: EventQueue) -> None:
        del self.subscribers[queue]
        queue.put_nowait(None)
