"""What a caller sees, and what is kept, while a service that the API needs is away."""

from collections.abc import AsyncIterator
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx import AsyncClient

from bellnote.adapters import Adapters
from bellnote.ai.client import AiClient, create_provider_client
from bellnote.ai.provider import AiProvider
from bellnote.database import create_pooled_engine, create_session_factory
from bellnote.mail import SmtpMailer
from bellnote.media import MediaStore
from bellnote.uploads.storage import build_page_key
from bellnote.users.models import User
from tests.ai.mock_provider import run_mock_provider
from tests.auth.helpers import post_email_code
from tests.fakes import FakeClock
from tests.fixture_types import RunJobs
from tests.processes import find_free_port
from tests.production.core_job import create_model_response, wait_for_note_pages
from tests.tcp_proxy import TcpProxy, run_database_proxy, run_tcp_proxy
from tests.tutor.factories import create_thread, list_messages
from tests.uploads.factories import create_numbered_pdf, create_photo, post_upload


@pytest.fixture
async def provider_proxy() -> AsyncIterator[TcpProxy]:
    with run_mock_provider() as mock:
        mock.create_response = create_model_response
        port = int(mock.provider.base_url.rpartition(":")[2])
        async with run_tcp_proxy("127.0.0.1", port) as proxy:
            yield proxy


@pytest.fixture
def ai_client(provider_proxy: TcpProxy) -> AiClient:
    base_url = f"http://127.0.0.1:{provider_proxy.port}"
    return create_provider_client(AiProvider("openai", "mock-model", "mock-key", base_url))


@pytest.fixture
async def database_proxy(app: FastAPI, database_url: str) -> AsyncIterator[TcpProxy]:
    """Carries the connections of requests; jobs and fixtures connect directly."""
    async with run_database_proxy(database_url) as (proxy, proxy_url):
        engine = create_pooled_engine(proxy_url, pool_size=1)
        app.state.session_factory = create_session_factory(engine)
        yield proxy
        await engine.dispose()


def block_media_directory(media_store: MediaStore) -> None:
    """Put a file at the directory's path, since permissions do not restrict root."""
    media_store.directory.touch()


async def test_database_outage_is_reported(
    student_client: AsyncClient, database_proxy: TcpProxy
) -> None:
    database_proxy.disconnect()

    response = await student_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_first_request_after_a_database_restart_succeeds(
    student_client: AsyncClient, database_proxy: TcpProxy
) -> None:
    await student_client.get("/me")
    database_proxy.disconnect()
    database_proxy.reconnect()

    assert (await student_client.get("/me")).status_code == 200


@pytest.mark.parametrize("headers", [{}, {"Idempotency-Key": "key"}])
async def test_connection_lost_during_the_commit_is_reported(
    student_client: AsyncClient, database_proxy: TcpProxy, headers: dict[str, str]
) -> None:
    database_proxy.drop_response_to(b"UPDATE users.*COMMIT")

    response = await student_client.patch("/me", json={"displayName": "Mina"}, headers=headers)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_upload_keeps_its_files_when_the_confirmation_of_its_commit_is_lost(
    student_client: AsyncClient, database_proxy: TcpProxy, clock: FakeClock, run_jobs: RunJobs
) -> None:
    upload_id = str(uuid4())
    database_proxy.drop_response_to(b"INSERT INTO uploads.*COMMIT")
    await post_upload(student_client, create_numbered_pdf(2), id=upload_id)

    await post_upload(student_client, create_numbered_pdf(2), id=upload_id)
    clock.advance(timedelta(minutes=1))
    await run_jobs()

    assert await wait_for_note_pages(student_client, upload_id) == [[1, 2]]


async def test_unwritable_media_directory_is_reported(
    student_client: AsyncClient, media_store: MediaStore
) -> None:
    block_media_directory(media_store)

    response = await post_upload(student_client, create_numbered_pdf(2))

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


async def test_upload_repeated_once_the_media_directory_is_writable_gives_one_note(
    student_client: AsyncClient, media_store: MediaStore, run_jobs: RunJobs
) -> None:
    upload_id = str(uuid4())
    block_media_directory(media_store)
    await post_upload(student_client, create_numbered_pdf(2), id=upload_id)
    media_store.directory.unlink()

    await post_upload(student_client, create_numbered_pdf(2), id=upload_id)
    await run_jobs()

    assert await wait_for_note_pages(student_client, upload_id) == [[1, 2]]


async def test_upload_finishes_after_the_worker_could_not_store_its_pages(
    student: User,
    student_client: AsyncClient,
    media_store: MediaStore,
    clock: FakeClock,
    run_jobs: RunJobs,
) -> None:
    upload_id = (await post_upload(student_client, create_numbered_pdf(2))).json()["id"]
    pages_directory = media_store.get_path(build_page_key(student.id, upload_id, 1)).parent
    pages_directory.touch()
    await run_jobs()
    assert (await student_client.get(f"/uploads/{upload_id}")).json()["readPageCount"] == 0

    pages_directory.unlink()
    clock.advance(timedelta(minutes=1))
    await run_jobs()

    assert await wait_for_note_pages(student_client, upload_id) == [[1, 2]]


async def test_tutor_message_whose_photo_cannot_be_stored_is_not_kept(
    student_client: AsyncClient, media_store: MediaStore
) -> None:
    thread_path = await create_thread(student_client)
    block_media_directory(media_store)

    files = {"image": ("problem.jpg", create_photo())}
    await student_client.post(f"{thread_path}/messages", files=files)

    assert await list_messages(student_client, thread_path) == []


async def test_unreachable_smtp_server_is_reported(
    app: FastAPI, client: AsyncClient, adapters: Adapters
) -> None:
    mailer = SmtpMailer(f"smtp://127.0.0.1:{find_free_port()}", adapters.settings)
    app.state.adapters = replace(adapters, mailer=mailer)

    response = await post_email_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_upload_finishes_when_the_provider_returns(
    student_client: AsyncClient, provider_proxy: TcpProxy, clock: FakeClock, run_jobs: RunJobs
) -> None:
    upload_id = (await post_upload(student_client, create_numbered_pdf(2))).json()["id"]
    provider_proxy.disconnect()
    await run_jobs()

    provider_proxy.reconnect()
    clock.advance(timedelta(minutes=1))
    await run_jobs()

    assert await wait_for_note_pages(student_client, upload_id) == [[1, 2]]


async def test_unreachable_provider_is_reported_to_the_tutor_chat(
    student_client: AsyncClient, provider_proxy: TcpProxy
) -> None:
    thread_path = await create_thread(student_client)
    provider_proxy.disconnect()

    response = await student_client.post(f"{thread_path}/messages", data={"text": "Why?"})

    assert (response.status_code, response.json()["code"]) == (503, "tutor_unavailable")
