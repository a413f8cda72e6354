from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notices.models import Notice
from bellnote.users.models import User
from tests.factories import save_row

NOTICE_INPUT = {"title": "체육대회 안내", "body": "운동화를 신고 오세요.", "audience": []}


async def create_notice(session: AsyncSession, author: User, **overrides: object) -> Notice:
    values = {"school_id": author.school_id, "author_id": author.id, "posted_at": datetime.now(UTC)}
    return await save_row(session, Notice(**(NOTICE_INPUT | values | overrides)))
