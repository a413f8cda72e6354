from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, func, or_, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.audiences.service import (
    build_audience_condition,
    build_member_condition,
    get_placement_start,
    publish_to_audience,
    publish_to_school,
)
from bellnote.lookups import fetch_one_or_404
from bellnote.notices.models import Notice, NoticeRead
from bellnote.notices.schemas import NoticeInput, NoticeItem, NoticeReadership
from bellnote.pagination import PageRequest, fetch_page
from bellnote.schemas import Page
from bellnote.users.models import Role, User


async def list_notices(
    session: AsyncSession,
    user: User,
    now: datetime,
    page_request: PageRequest,
    *,
    search_text: str,
    is_unread_only: bool,
) -> Page[NoticeItem]:
    statement = _select_notice_items(user, now)
    for word in search_text.split():
        statement = statement.where(
            Notice.title.icontains(word, autoescape=True)
            | Notice.body.icontains(word, autoescape=True)
        )
    if is_unread_only:
        statement = statement.where(~_build_read_condition(user))
    rows, next_cursor = await fetch_page(
        session, statement, page_request, sort_keys=(Notice.is_pinned, Notice.posted_at, Notice.id)
    )
    return Page(items=[_build_notice_item(*row) for row in rows], next_cursor=next_cursor)


async def get_notice_item(
    session: AsyncSession, user: User, notice_id: UUID, now: datetime
) -> NoticeItem:
    statement = _select_notice_items(user, now).where(Notice.id == notice_id)
    return _build_notice_item(*await fetch_one_or_404(session, statement))


async def list_unread_ids(session: AsyncSession, student: User, now: datetime) -> list[UUID]:
    statement = select(Notice.id).where(
        _build_visibility_condition(student, now), ~_build_read_condition(student)
    )
    return list(await session.scalars(statement))


async def mark_notice_read(
    session: AsyncSession, student: User, notice_id: UUID, now: datetime
) -> None:
    """Do nothing for a notice that is gone, since an offline phone reports its reads late."""
    visible_id = await session.scalar(
        select(Notice.id)
        .where(Notice.id == notice_id, _build_visibility_condition(student, now))
        .with_for_update(read=True, key_share=True)
    )
    if visible_id is not None:
        await session.execute(
            insert(NoticeRead)
            .values(user_id=student.id, notice_id=notice_id, read_at=now)
            .on_conflict_do_nothing()
        )


async def get_school_notice(session: AsyncSession, staff: User, notice_id: UUID) -> Notice:
    statement = select(Notice).where(Notice.id == notice_id, Notice.school_id == staff.school_id)
    (notice,) = await fetch_one_or_404(session, statement)
    return notice


async def count_readers(session: AsyncSession, notice: Notice, now: datetime) -> NoticeReadership:
    is_member = build_member_condition(notice.school_id, notice.audience, notice.posted_at, now)
    result = await session.execute(
        select(func.count(NoticeRead.user_id), func.count(User.id))
        .select_from(User)
        .outerjoin(
            NoticeRead, (NoticeRead.user_id == User.id) & (NoticeRead.notice_id == notice.id)
        )
        .where(is_member)
    )
    read_count, student_count = result.one()
    return NoticeReadership(read_count=read_count, student_count=student_count)


async def create_notice(
    session: AsyncSession, staff: User, values: NoticeInput, now: datetime
) -> Notice:
    notice = Notice(
        school_id=staff.get_school_id(), author_id=staff.id, posted_at=now, **values.model_dump()
    )
    session.add(notice)
    await session.flush()
    data = {"id": notice.id, "title": notice.title}
    await publish_to_audience(session, "notice.posted", notice.school_id, notice.audience, data)
    return notice


async def update_notice(
    session: AsyncSession, notice: Notice, values: NoticeInput, now: datetime
) -> None:
    if (notice.title, notice.body) != (values.title, values.body):
        notice.edited_at = now
    notice.title = values.title
    notice.body = values.body
    notice.audience = [target.model_dump() for target in values.audience]
    notice.is_pinned = values.is_pinned
    await _publish_change(session, notice)


async def set_notice_pinned(session: AsyncSession, notice: Notice, *, is_pinned: bool) -> None:
    notice.is_pinned = is_pinned
    await _publish_change(session, notice)


async def delete_notice(session: AsyncSession, notice: Notice) -> None:
    await session.delete(notice)
    await _publish_change(session, notice)


async def _publish_change(session: AsyncSession, notice: Notice) -> None:
    await publish_to_school(session, "notice.changed", notice.school_id, notice.id)


def _build_visibility_condition(user: User, now: datetime) -> ColumnElement[bool]:
    if user.role == Role.STAFF:
        return Notice.school_id == user.school_id
    return and_(
        Notice.school_id == user.school_id,
        build_audience_condition(Notice.audience, user),
        or_(
            Notice.posted_at >= get_placement_start(user.academic_year, now),
            Notice.is_pinned & (Notice.audience == []),
        ),
    )


def _build_read_condition(user: User) -> ColumnElement[bool]:
    if user.role == Role.STAFF:
        return true()
    return exists().where(NoticeRead.notice_id == Notice.id, NoticeRead.user_id == user.id)


def _select_notice_items(user: User, now: datetime) -> Select[Notice, str, bool]:
    return (
        select(Notice, User.display_name, _build_read_condition(user))
        .outerjoin(User, User.id == Notice.author_id)
        .where(_build_visibility_condition(user, now))
    )


def _build_notice_item(notice: Notice, author_name: str | None, is_read: bool) -> NoticeItem:
    item = NoticeItem.model_validate(notice)
    return item.model_copy(update={"author_name": author_name, "is_read": is_read})
