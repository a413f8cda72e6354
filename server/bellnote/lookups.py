from typing import TypeVarTuple

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.errors import NotFoundError

ColumnTypes = TypeVarTuple("ColumnTypes")


async def fetch_one_or_404(
    session: AsyncSession, statement: Select[*ColumnTypes]
) -> Row[*ColumnTypes]:
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError
    return row
