"""The lock that serialises changes to one student's uploads, notes, quizzes and exams.

A transaction takes it before any other row lock, so those rows can be changed in any order
without a deadlock. It is the lock on the user's row, which account deletion also takes first.
"""

from uuid import UUID

from fastapi import Depends
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.auth.dependencies import CurrentStudent
from bellnote.database import DatabaseSession
from bellnote.errors import UnauthorizedError
from bellnote.users.models import User


class AccountDeletedError(UnauthorizedError):
    """The account was deleted after the request or job began."""


async def lock_student(session: AsyncSession, user_id: UUID) -> None:
    """Wait for the student's lock and hold it until the transaction ends."""
    statement = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if await session.scalar(statement) is None:
        raise AccountDeletedError


async def _lock_current_student(student: CurrentStudent, session: DatabaseSession) -> None:
    await lock_student(session, student.id)


# In a route's `dependencies`, takes the lock before the route's parameters are loaded. A route
# that commits before slow work calls `lock_student` after that work instead.
WITH_STUDENT_LOCK = Depends(_lock_current_student)
