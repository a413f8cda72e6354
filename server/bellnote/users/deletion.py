"""Account deletion. Foreign keys cascade from `users` to every record that the user owns."""

import logging

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.auth.email_sign_in import delete_address_records
from bellnote.auth.school_sign_in import PASSWORD_ATTEMPT_LIMIT
from bellnote.events.service import close_event_streams
from bellnote.media import MediaStore, build_user_key
from bellnote.rate_limits import reset_rate_limit
from bellnote.users.models import PendingMediaDeletion, User

logger = logging.getLogger(__name__)


async def delete_account(session: AsyncSession, adapters: Adapters, user: User) -> None:
    if user.email is not None:
        await delete_address_records(session, adapters.settings, user.email)
    if user.login_id is not None:
        await reset_rate_limit(session, PASSWORD_ATTEMPT_LIMIT, user.login_id)
    # The cascade waits for a job's open transaction, and the job's next one finds no row.
    await session.execute(delete(User).where(User.id == user.id))
    await close_event_streams(session, user.id)
    session.add(PendingMediaDeletion(media_key=build_user_key(user.id)))
    await session.commit()
    await delete_pending_media(session, adapters.media_store)


async def delete_pending_media(session: AsyncSession, media_store: MediaStore) -> None:
    """Also runs hourly, to finish a deletion that a crash interrupted."""
    pending_deletions = await session.scalars(
        select(PendingMediaDeletion).with_for_update(skip_locked=True)
    )
    for pending_deletion in pending_deletions.all():
        try:
            await media_store.delete(pending_deletion.media_key)
        except OSError:
            logger.exception("Media deletion %s is left for the next run", pending_deletion.id)
        else:
            await session.delete(pending_deletion)
