"""Reads of a school's accounts. Personal accounts that joined the school are never included."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, SQLColumnExpression, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.accounts.errors import AccountNotFoundError
from bellnote.accounts.models import AccountLogEntry
from bellnote.accounts.schemas import (
    Account,
    AccountDetail,
    AccountLogItem,
    AccountStatus,
    AccountSummary,
    ClassSummary,
)
from bellnote.pagination import PageRequest, fetch_page
from bellnote.schemas import ApiModel, Page
from bellnote.schools.schemas import ClassName, Department, Grade
from bellnote.users.models import AccountType, Role, User

STATUS_CONDITIONS = {
    "signed_in": User.is_active & ~User.must_change_password,
    "not_signed_in": User.is_active & User.must_change_password,
    "deactivated": ~User.is_active,
}
CLASS_SORT_KEYS: list[SQLColumnExpression[Any]] = [
    func.coalesce(User.grade, 0),
    # Sorting by length first puts class 2 before class 10.
    func.char_length(func.coalesce(User.class_name, "")),
    func.coalesce(User.class_name, ""),
    func.coalesce(User.department, ""),
]
ROSTER_SORT_KEYS: list[SQLColumnExpression[Any]] = [
    *CLASS_SORT_KEYS,
    func.coalesce(User.student_number, 0),
    User.display_name,
    User.id,
]


class AccountFilter(ApiModel):
    role: Role = Role.STUDENT
    q: str = Field(default="", max_length=100, description="Part of a name or login ID.")
    grade: Grade | None = None
    class_name: ClassName | None = None
    department: Department | None = None
    status: AccountStatus | None = Field(
        default=None, description="Without it, only a search includes deactivated accounts."
    )


def select_accounts(school_id: UUID) -> Select[User]:
    return select(User).where(User.school_id == school_id, User.account_type == AccountType.SCHOOL)


def select_students(school_id: UUID) -> Select[User]:
    return select_accounts(school_id).where(User.role == Role.STUDENT)


async def list_accounts(
    session: AsyncSession, school_id: UUID, filters: AccountFilter, page: PageRequest
) -> Page[Account]:
    statement = select_accounts(school_id).filter_by(
        **filters.model_dump(exclude={"q", "status"}, exclude_none=True)
    )
    search_text = filters.q.strip()
    if search_text:
        statement = statement.where(
            or_(
                User.display_name.icontains(search_text, autoescape=True),
                User.login_id.icontains(search_text, autoescape=True),
            )
        )
    if filters.status is not None:
        statement = statement.where(STATUS_CONDITIONS[filters.status])
    elif not search_text:
        statement = statement.where(User.is_active)
    users, cursor = await fetch_page(
        session, statement, page, sort_keys=ROSTER_SORT_KEYS, descending=False
    )
    return Page(items=[Account.model_validate(user) for user in users], next_cursor=cursor)


async def summarize_accounts(session: AsyncSession, school_id: UUID) -> AccountSummary:
    rows = await session.execute(
        select_students(school_id)
        .where(User.is_active)
        .with_only_columns(
            User.grade,
            User.class_name,
            User.department,
            func.count().label("student_count"),
            func.count().filter(STATUS_CONDITIONS["signed_in"]).label("signed_in_count"),
        )
        .group_by(User.grade, User.class_name, User.department)
        .order_by(*CLASS_SORT_KEYS)
    )
    classes = [ClassSummary.model_validate(row) for row in rows]
    staff_count = await session.scalar(
        select_accounts(school_id)
        .where(User.role == Role.STAFF, User.is_active)
        .with_only_columns(func.count())
    )
    return AccountSummary(
        student_count=sum(item.student_count for item in classes),
        signed_in_count=sum(item.signed_in_count for item in classes),
        staff_count=staff_count,
        classes=classes,
    )


async def get_account_detail(
    session: AsyncSession, school_id: UUID, account_id: UUID
) -> AccountDetail:
    user = await session.scalar(select_accounts(school_id).where(User.id == account_id))
    if user is None:
        raise AccountNotFoundError
    log_rows = await session.execute(
        select(
            AccountLogEntry.id,
            AccountLogEntry.action,
            AccountLogEntry.created_at,
            User.display_name.label("actor_name"),
        )
        .outerjoin(User, User.id == AccountLogEntry.actor_id)
        .where(AccountLogEntry.user_id == account_id)
        .order_by(AccountLogEntry.created_at.desc())
    )
    return AccountDetail(
        **Account.model_validate(user).model_dump(),
        log=[AccountLogItem.model_validate(row) for row in log_rows],
    )


async def lock_accounts(
    session: AsyncSession, statement: Select[User], account_ids: Sequence[UUID]
) -> list[User]:
    """Return the accounts in the order of `account_ids`, or raise if `statement` lacks one."""
    users = await session.scalars(
        statement.where(User.id.in_(account_ids)).order_by(User.id).with_for_update(key_share=True)
    )
    users_by_id = {user.id: user for user in users}
    if users_by_id.keys() != set(account_ids):
        raise AccountNotFoundError
    return [users_by_id[account_id] for account_id in dict.fromkeys(account_ids)]
