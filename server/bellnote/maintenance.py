"""Hourly removal of expired records."""

from sqlalchemy import text

from bellnote.adapters import Adapters
from bellnote.auth.service import delete_expired_credentials
from bellnote.database import SessionFactory
from bellnote.idempotency import delete_expired_records
from bellnote.rate_limits import delete_expired_counters
from bellnote.users.deletion import delete_pending_media


async def run_maintenance(adapters: Adapters, session_factory: SessionFactory) -> None:
    now = adapters.clock.now()
    async with session_factory.begin() as session:
        await delete_expired_records(session, now)
        await delete_expired_counters(session, now)
        await delete_expired_credentials(session, now)
        await delete_pending_media(session, adapters.media_store)
        # Celery's PostgreSQL broker hides consumed messages but never deletes them.
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
