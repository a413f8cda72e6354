from collections.abc import Mapping, Sequence

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.database import Base


async def upsert_rows(
    session: AsyncSession, model: type[Base], rows: Sequence[Mapping[str, object]]
) -> None:
    """Insert `rows`; where the primary key exists, update only the columns that they name."""
    if not rows:
        return
    statement = insert(model).values(list(rows))
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=list(model.__table__.primary_key),
            set_={name: statement.excluded[name] for name in rows[0]},
        )
    )
