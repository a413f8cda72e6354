"""Two API processes and two workers, started by the `bellnote` command, on each broker.

The tests of one broker share its processes, and each leaves them working.
"""

import asyncio
import sys
from collections.abc import AsyncIterator, Iterator
from uuid import uuid4

import httpx
import psutil
import psycopg
import pytest
from httpx import AsyncClient, Response

from bellnote.request_limits import MEGABYTE
from dev.router import router as dev_router
from tests.ai.mock_provider import STALLED_REPLY
from tests.processes import wait_until
from tests.production.core_job import (
    CORRECT_CHOICE,
    create_model_response,
    wait_for_note_pages,
    wait_for_status,
)
from tests.production.deployment import Deployment, run_deployment
from tests.tcp_proxy import run_tcp_proxy
from tests.uploads.factories import create_numbered_pdf, post_upload
from tests.uploads.image_files import create_image_pdf, create_jpeg_header, create_png_header

OUTAGE_SECONDS = 3
MEMORY_HEADROOM = 96 * MEGABYTE
OVER_LIMIT_FILES = {
    "10-gigapixel PNG": (create_png_header(100_000, 100_000), "image_too_many_pixels"),
    "3 gigapixels in a PDF form": (
        create_image_pdf(create_jpeg_header(55_000, 55_000), form_depth=1),
        "image_too_many_pixels",
    ),
    "300 pages": (create_numbered_pdf(300), "too_many_pages"),
}


@pytest.fixture(scope="module", params=["postgresql", "redis"])
async def deployment(
    request: pytest.FixtureRequest, tmp_path_factory: pytest.TempPathFactory
) -> AsyncIterator[Deployment]:
    async with run_deployment(request.param, tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture
async def client(deployment: Deployment) -> AsyncIterator[AsyncClient]:
    async with deployment.sign_in() as client:
        yield client


@pytest.fixture
async def connection(deployment: Deployment) -> AsyncIterator[psycopg.AsyncConnection]:
    async with await psycopg.AsyncConnection.connect(
        deployment.database_url, autocommit=True
    ) as connection:
        yield connection


@pytest.fixture
def memory_cap(deployment: Deployment) -> Iterator[None]:
    processes = deployment.list_api_processes()
    for process in processes:
        limit = process.memory_info().data + MEMORY_HEADROOM
        process.rlimit(psutil.RLIMIT_DATA, (limit, psutil.RLIM_INFINITY))
    yield
    for process in processes:
        process.rlimit(psutil.RLIMIT_DATA, (psutil.RLIM_INFINITY, psutil.RLIM_INFINITY))


async def post_queued_upload(client: AsyncClient, write_id: str, base_url: str = "") -> Response:
    """Send two pages as the app's queue does, with the same IDs on every attempt."""
    return await client.post(
        f"{base_url}/uploads",
        files={"files": ("handout.pdf", create_numbered_pdf(2))},
        data={"id": write_id},
        headers={"Idempotency-Key": write_id},
    )


async def count_rows(connection: psycopg.AsyncConnection, query: str) -> int:
    return (await connection.execute(query)).rowcount


async def test_student_gets_from_an_upload_to_a_graded_quiz(client: AsyncClient) -> None:
    upload_id = (await post_upload(client, create_numbered_pdf(5))).json()["id"]
    [note_id] = (await wait_for_status(client, f"/uploads/{upload_id}", "done"))["noteIds"]
    response = await client.post("/quizzes", json={"noteId": note_id, "questionCount": 5})
    quiz = await wait_for_status(client, f"/quizzes/{response.json()['id']}", "ready")
    answers = [{"questionId": item["id"], "response": CORRECT_CHOICE} for item in quiz["questions"]]

    response = await client.post("/attempts", json={"quizId": quiz["id"], "answers": answers})

    assert [item["result"] for item in response.json()["items"]] == ["correct"] * 5


async def test_two_api_processes_are_running(deployment: Deployment) -> None:
    assert len(deployment.list_api_processes()) == 2


async def test_both_workers_survive_their_first_start(deployment: Deployment) -> None:
    assert psutil.STATUS_ZOMBIE not in [worker.status() for worker in deployment.workers]


async def test_no_dev_route_exists(client: AsyncClient) -> None:
    statuses = {
        (await client.request(method, route.path)).status_code
        for route in dev_router.routes
        for method in route.methods
    }

    assert statuses == {404}


async def test_no_test_login_exists(
    client: AsyncClient, deployment: Deployment, connection: psycopg.AsyncConnection
) -> None:
    emails = [email async for (email,) in await connection.execute("SELECT email FROM users")]

    assert sorted(emails) == sorted(message["To"] for message in deployment.smtp_server.messages)


async def test_database_and_broker_restart_during_a_job_loses_and_duplicates_nothing(
    client: AsyncClient, deployment: Deployment, connection: psycopg.AsyncConnection
) -> None:
    mock = deployment.mock_provider
    mock.create_response = lambda _request: STALLED_REPLY
    upload_id = (await post_upload(client, create_numbered_pdf(2))).json()["id"]
    await wait_until(
        lambda: client.get(f"/uploads/{upload_id}"),
        lambda response: response.json()["stage"] == "writing",
    )

    # As in a restart, PostgreSQL ends every session with an error and then cannot be reached.
    await connection.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid != pg_backend_pid()"
    )
    deployment.database_proxy.disconnect()
    deployment.broker_proxy.disconnect()
    await asyncio.sleep(OUTAGE_SECONDS)
    mock.create_response = create_model_response
    deployment.database_proxy.reconnect()
    deployment.broker_proxy.reconnect()

    assert await wait_for_note_pages(client, upload_id) == [[1, 2]]


@pytest.mark.parametrize("deployment", ["redis"], indirect=True)
async def test_upload_accepted_during_a_broker_outage_is_processed_after_it(
    client: AsyncClient, deployment: Deployment, connection: psycopg.AsyncConnection
) -> None:
    deployment.broker_proxy.disconnect()
    response = await post_upload(client, create_numbered_pdf(2))
    deployment.broker_proxy.reconnect()
    # Skips the delivery timeout.
    await connection.execute("UPDATE uploads SET job_due_at = now() WHERE job_due_at IS NOT NULL")

    assert await wait_for_note_pages(client, response.json()["id"]) == [[1, 2]]


@pytest.mark.parametrize("deployment", ["redis"], indirect=True)
async def test_upload_repeated_after_a_lost_response_gives_one_note(
    client: AsyncClient, deployment: Deployment
) -> None:
    write_id = str(uuid4())
    async with run_tcp_proxy("127.0.0.1", deployment.port) as proxy:
        proxy.drop_response_to(b"POST /uploads")
        with pytest.raises(httpx.TransportError):
            await post_queued_upload(client, write_id, f"http://127.0.0.1:{proxy.port}")

    await post_queued_upload(client, write_id)

    assert await wait_for_note_pages(client, write_id) == [[1, 2]]


@pytest.mark.skipif(sys.platform != "linux", reason="prlimit is specific to Linux")
@pytest.mark.parametrize("deployment", ["redis"], indirect=True)
@pytest.mark.parametrize(
    ("path", "content_type"),
    [("/attempts", "application/json"), ("/uploads", "multipart/form-data; boundary=x")],
)
@pytest.mark.usefixtures("memory_cap")
async def test_body_larger_than_the_available_memory_is_refused(
    client: AsyncClient, path: str, content_type: str
) -> None:
    async def generate_body() -> AsyncIterator[bytes]:
        yield b'--x\r\nContent-Disposition: form-data; name="files"; filename="a.pdf"\r\n\r\n'
        for _ in range(2 * MEMORY_HEADROOM // MEGABYTE):
            yield bytes(MEGABYTE)

    # Closing the connection while the body is still being sent would discard the response.
    headers = {"Content-Type": content_type, "Connection": "keep-alive"}

    response = await client.post(path, content=generate_body(), headers=headers)

    assert response.json()["code"] == "payload_too_large"


@pytest.mark.skipif(sys.platform != "linux", reason="prlimit is specific to Linux")
@pytest.mark.parametrize("deployment", ["redis"], indirect=True)
@pytest.mark.parametrize("case", OVER_LIMIT_FILES)
@pytest.mark.usefixtures("memory_cap")
async def test_over_limit_file_is_refused_under_a_memory_cap(
    client: AsyncClient, case: str
) -> None:
    content, expected_code = OVER_LIMIT_FILES[case]

    response = await post_upload(client, content)

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize("deployment", ["redis"], indirect=True)
async def test_upload_repeated_after_the_api_was_killed_gives_one_note(
    client: AsyncClient, deployment: Deployment, connection: psycopg.AsyncConnection
) -> None:
    write_id = str(uuid4())
    async with connection.transaction():
        # Stops the request after it has stored its files, at the last insert before its commit.
        await connection.execute("LOCK TABLE idempotency_records IN EXCLUSIVE MODE")
        request = asyncio.create_task(post_queued_upload(client, write_id))
        query = "SELECT FROM pg_locks WHERE relation = 'idempotency_records'::regclass"
        await wait_until(lambda: count_rows(connection, f"{query} AND NOT granted"))
        for process in deployment.list_api_processes():
            process.kill()
    with pytest.raises(httpx.TransportError):
        await request

    await post_queued_upload(client, write_id)

    assert await wait_for_note_pages(client, write_id) == [[1, 2]]
