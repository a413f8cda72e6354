from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.schools.models import School
from bellnote.transaction_hooks import call_after_commit, call_after_rollback


@pytest.fixture
def calls(session: AsyncSession) -> list[str]:
    names: list[str] = []

    async def record_call(name: str) -> None:
        names.append(name)

    call_after_commit(session, partial(record_call, "commit"))
    call_after_rollback(session, partial(record_call, "rollback"))
    return names


async def test_commit_runs_its_callback_once(session: AsyncSession, calls: list[str]) -> None:
    await session.commit()
    await session.commit()

    assert calls == ["commit"]


async def test_closing_counts_as_a_rollback(session: AsyncSession, calls: list[str]) -> None:
    await session.close()

    assert calls == ["rollback"]


async def test_savepoint_does_not_count_as_a_commit(
    session: AsyncSession, calls: list[str]
) -> None:
    await (await session.begin_nested()).commit()

    await session.rollback()

    assert calls == ["rollback"]


async def test_failed_flush_of_a_commit_counts_as_a_rollback(
    session: AsyncSession, calls: list[str]
) -> None:
    session.add(School(name="No codes"))

    with pytest.raises(IntegrityError):
        await session.commit()
    await session.close()

    assert calls == ["rollback"]
