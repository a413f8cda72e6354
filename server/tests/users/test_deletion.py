import asyncio
from dataclasses import replace
from pathlib import Path

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.database import Base, SessionFactory
from bellnote.jobs.registry import JOBS_BY_NAME
from bellnote.jobs.runner import run_job
from bellnote.maintenance import run_maintenance
from bellnote.media import MediaStore
from bellnote.users.export import build_ownership_condition
from bellnote.users.models import User
from dev.fake_mailer import FakeMailer
from tests.auth.helpers import build_bearer_headers, post_verify, request_code
from tests.fakes import FakeJobQueue
from tests.uploads.factories import create_pdf, post_upload
from tests.used_account import PRIVATE_MARKER, UsedAccount, read_all_rows

# Rows that exist only while an upload is in progress, which the in-flight test covers.
TRANSIENT_TABLES = {"upload_batches", "upload_pages"}
# What remains: the school, its teacher and the teacher's own records.
SCHOOL_ROW_COUNTS = dict.fromkeys(
    ["schools", "users", "auth_sessions", "notices", "assessments", "clubs"], 1
)


def list_media_paths(media_store: MediaStore) -> list[Path]:
    return list(media_store.directory.glob("*/**/*"))


async def count_rows(session: AsyncSession) -> dict[str, int]:
    return {name: len(rows) for name, rows in (await read_all_rows(session)).items() if rows}


async def test_used_account_has_rows_in_every_user_table(
    used_account: UsedAccount, session: AsyncSession
) -> None:
    """Fails when a new feature's table is missing from the deletion test below."""
    user_tables = {
        table.name
        for table in Base.metadata.sorted_tables
        if build_ownership_condition(table, used_account.user.id) is not None
    }

    assert user_tables - (await count_rows(session)).keys() <= TRANSIENT_TABLES


async def test_deletion_leaves_no_row_and_no_file(
    used_account: UsedAccount, session: AsyncSession, media_store: MediaStore
) -> None:
    assert list_media_paths(media_store) != []

    response = await used_account.client.delete("/me", headers={"Idempotency-Key": "deletion"})

    assert response.status_code == 204
    assert await count_rows(session) == SCHOOL_ROW_COUNTS
    remaining_text = str(await read_all_rows(session))
    assert PRIVATE_MARKER not in remaining_text
    assert str(used_account.user.id) not in remaining_text
    assert list_media_paths(media_store) == []


async def test_deletion_ends_share_links(
    used_account: UsedAccount, student_client: AsyncClient
) -> None:
    path = f"/shared-notes/{used_account.ids['token']}"
    assert (await student_client.get(path)).is_success

    await used_account.client.delete("/me")

    assert (await student_client.get(path)).is_client_error


async def test_deletion_revokes_the_token(student_client: AsyncClient) -> None:
    await student_client.delete("/me")

    assert (await student_client.get("/me")).status_code == 401


async def test_deletion_keeps_the_files_of_others(
    student_client: AsyncClient, other_student_client: AsyncClient, media_store: MediaStore
) -> None:
    await post_upload(other_student_client, create_pdf())
    paths = list_media_paths(media_store)

    await student_client.delete("/me")

    assert list_media_paths(media_store) == paths != []


async def test_deletion_removes_the_records_of_the_email_address(
    client: AsyncClient, mailer: FakeMailer, session: AsyncSession
) -> None:
    headers = build_bearer_headers(await post_verify(client, await request_code(client, mailer)))
    await request_code(client, mailer)

    await client.delete("/me", headers=headers)

    # The one counter is that of the IP address, which a school shares.
    assert await count_rows(session) == {"rate_limit_counters": 1}


async def test_job_in_flight_does_not_restore_anything(
    student_client: AsyncClient,
    adapters: Adapters,
    session: AsyncSession,
    session_factory: SessionFactory,
    job_queue: FakeJobQueue,
) -> None:
    is_waiting, is_deleted = asyncio.Event(), asyncio.Event()

    class BlockedNoteWriter:
        def __getattr__(self, name: str) -> object:
            async def call_after_deletion(*arguments: object, **options: object) -> object:
                is_waiting.set()
                await is_deleted.wait()
                return await getattr(adapters.ai_client.notes, name)(*arguments, **options)

            return call_after_deletion

    await post_upload(student_client, create_pdf())
    job_name, row_id = job_queue.messages.popleft()
    blocked = replace(adapters, ai_client=replace(adapters.ai_client, notes=BlockedNoteWriter()))
    job = asyncio.create_task(run_job(blocked, session_factory, JOBS_BY_NAME[job_name], row_id))
    await asyncio.wait_for(is_waiting.wait(), timeout=60)

    await student_client.delete("/me")
    is_deleted.set()
    await job

    assert await count_rows(session) == {}
    assert list_media_paths(adapters.media_store) == []


async def test_maintenance_finishes_an_interrupted_file_removal(
    student: User,
    student_client: AsyncClient,
    adapters: Adapters,
    session_factory: SessionFactory,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    async def fail_deletion(_key: str) -> None:
        raise OSError("disk unavailable")

    await adapters.media_store.write(f"users/{student.id}/page.jpg", b"page")
    with monkeypatch.context() as patch:
        patch.setattr(adapters.media_store, "delete", fail_deletion)
        response = await student_client.delete("/me")

    await run_maintenance(adapters, session_factory)

    assert response.status_code == 204
    assert list_media_paths(adapters.media_store) == []
