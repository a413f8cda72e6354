from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.errors import NotFoundError
from bellnote.focus.models import FocusSession
from bellnote.focus.schemas import FocusSessionInput
from bellnote.pagination import PageRequest, fetch_page


async def save_focus_session(
    session: AsyncSession, user_id: UUID, focus_session_id: UUID, values: FocusSessionInput
) -> FocusSession:
    """Create the session or end it. The first recorded `ended_at` is final."""
    row = values.model_dump()
    await session.execute(
        insert(FocusSession)
        .values(id=focus_session_id, user_id=user_id, **row)
        .on_conflict_do_update(
            index_elements=[FocusSession.id],
            set_=row,
            where=(FocusSession.user_id == user_id) & FocusSession.ended_at.is_(None),
        )
    )
    focus_session = await session.scalar(
        select(FocusSession).filter_by(id=focus_session_id, user_id=user_id)
    )
    if focus_session is None:
        raise NotFoundError
    return focus_session


async def fetch_focus_sessions(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> tuple[list[FocusSession], str | None]:
    statement = select(FocusSession).filter_by(user_id=user_id)
    sort_keys = (FocusSession.start, FocusSession.id)
    return await fetch_page(session, statement, page_request, sort_keys=sort_keys)
