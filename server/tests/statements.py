from collections.abc import Iterator
from contextlib import contextmanager

from httpx import AsyncClient
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncEngine


@contextmanager
def record_statements(engine: AsyncEngine) -> Iterator[list[str]]:
    """Yield a list that collects the SQL statements executed on `engine` during the block."""
    statements: list[str] = []

    def record_statement(statement: str, **_arguments: object) -> None:
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", record_statement)


async def record_get_statements(engine: AsyncEngine, client: AsyncClient, path: str) -> list[str]:
    """Return the SQL statements of a successful `GET path`, including authentication."""
    with record_statements(engine) as statements:
        (await client.get(path)).raise_for_status()
    return statements
