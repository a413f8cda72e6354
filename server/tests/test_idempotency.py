import asyncio

import pytest
from httpx import AsyncClient, Response
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote import idempotency
from bellnote.adapters import Adapters
from bellnote.database import SessionFactory
from bellnote.maintenance import run_maintenance
from bellnote.users.models import User
from tests.fakes import FakeClock

KEY_HEADER = {"Idempotency-Key": "write-1"}


async def rename_user(client: AsyncClient, name: str) -> Response:
    return await client.patch("/me", json={"displayName": name}, headers=KEY_HEADER)


async def test_repeated_key_replays_the_response_without_writing(
    student_client: AsyncClient,
) -> None:
    first = await rename_user(student_client, "First")
    await student_client.patch("/me", json={"displayName": "Later"})

    replayed = await rename_user(student_client, "First")

    assert replayed.json() == first.json()
    assert (await student_client.get("/me")).json()["displayName"] == "Later"


async def test_parallel_requests_with_one_key_write_once(student_client: AsyncClient) -> None:
    responses = await asyncio.gather(*(rename_user(student_client, name) for name in "ABCDE"))

    stored_name = (await student_client.get("/me")).json()["displayName"]
    assert {response.json()["displayName"] for response in responses} == {stored_name}


async def test_key_is_scoped_to_the_user(
    student_client: AsyncClient, other_student_client: AsyncClient
) -> None:
    await rename_user(student_client, "First")

    assert (await rename_user(other_student_client, "Other")).json()["displayName"] == "Other"


async def test_refused_write_does_not_use_the_key(student_client: AsyncClient) -> None:
    await rename_user(student_client, "")

    assert (await rename_user(student_client, "Valid")).status_code == 200


async def test_key_of_another_route_is_refused(student_client: AsyncClient) -> None:
    await rename_user(student_client, "First")

    response = await student_client.put("/allergies", json={}, headers=KEY_HEADER)

    assert response.json()["code"] == "idempotency_key_reused"


async def test_write_is_rolled_back_if_its_result_cannot_be_stored(
    student_client: AsyncClient,
    student: User,
    session: AsyncSession,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    async def flush_and_fail(session: AsyncSession) -> None:
        await session.flush()
        raise ConnectionError

    with monkeypatch.context() as patch:
        patch.setattr(AsyncSession, "commit", flush_and_fail)
        with pytest.raises(ConnectionError):
            await rename_user(student_client, "Lost")

    await session.refresh(student)
    assert student.display_name == "Mina Lee"


async def test_maintenance_removes_expired_records(
    student_client: AsyncClient,
    adapters: Adapters,
    session_factory: SessionFactory,
    clock: FakeClock,
) -> None:
    await rename_user(student_client, "First")
    clock.advance(idempotency.RECORD_RETENTION)

    await run_maintenance(adapters, session_factory)

    assert (await rename_user(student_client, "Second")).json()["displayName"] == "Second"
