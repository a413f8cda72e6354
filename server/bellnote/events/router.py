import json
from collections.abc import AsyncIterator

from fastapi import APIRouter, Request, Response
from sse_starlette import EventSourceResponse, ServerSentEvent

from bellnote.auth.dependencies import CurrentUser
from bellnote.events.broker import EventBroker
from bellnote.users.models import User

router = APIRouter(tags=["events"])

READY_EVENT_TYPE = "ready"


@router.get(
    "/events",
    response_class=Response,
    responses={200: {"content": {"text/event-stream": {"schema": {"type": "string"}}}}},
)
async def stream_events(user: CurrentUser, request: Request) -> EventSourceResponse:
    """Server-sent events. The first is `ready`; events before it are not replayed."""
    return EventSourceResponse(_generate_events(request.app.state.event_broker, user))


async def _generate_events(broker: EventBroker, user: User) -> AsyncIterator[ServerSentEvent]:
    async with broker.subscribe(user) as queue:
        yield ServerSentEvent("{}", event=READY_EVENT_TYPE)
        while event := await queue.get():
            yield ServerSentEvent(json.dumps(event.data, ensure_ascii=False), event=event.type)
