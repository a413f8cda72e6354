"""Side effects that depend on the outcome of a transaction, such as messages and file removal."""

import logging
from collections.abc import Awaitable, Callable

from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, SessionTransaction
from sqlalchemy.util import await_

logger = logging.getLogger(__name__)

Callback = Callable[[], Awaitable[object]]

COMMIT_CALLBACKS_KEY = "commit_callbacks"
ROLLBACK_CALLBACKS_KEY = "rollback_callbacks"
IS_COMMITTED_KEY = "is_committed"


def call_after_commit(session: AsyncSession, callback: Callback) -> None:
    _register_callback(session, COMMIT_CALLBACKS_KEY, callback)


def call_after_rollback(session: AsyncSession, callback: Callback) -> None:
    """Run `callback` if the transaction ends before its COMMIT is sent."""
    _register_callback(session, ROLLBACK_CALLBACKS_KEY, callback)


def _register_callback(session: AsyncSession, key: str, callback: Callback) -> None:
    if not session.in_transaction():
        session.sync_session.begin()
    session.info.setdefault(key, []).append(callback)


@event.listens_for(Session, "before_commit")
def _discard_rollback_callbacks(session: Session) -> None:
    """A COMMIT that raises may have succeeded, so it must not delete the files of its rows."""
    if not session.in_nested_transaction():
        session.flush()
        session.info.pop(ROLLBACK_CALLBACKS_KEY, None)


@event.listens_for(Session, "after_commit")
def _record_commit(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info[IS_COMMITTED_KEY] = True


@event.listens_for(Session, "after_transaction_end")
def _run_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is not None:
        return
    commit_callbacks = session.info.pop(COMMIT_CALLBACKS_KEY, [])
    rollback_callbacks = session.info.pop(ROLLBACK_CALLBACKS_KEY, [])
    is_committed = session.info.pop(IS_COMMITTED_KEY, False)
    for callback in commit_callbacks if is_committed else rollback_callbacks:
        try:
            await_(callback())
        except Exception:
            # The outcome is final, so raising would report a committed write as failed.
            logger.exception("Transaction callback failed (is_committed=%s)", is_committed)
