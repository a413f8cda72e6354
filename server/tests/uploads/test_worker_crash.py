from collections.abc import Callable
from typing import Any

import pytest
from httpx import AsyncClient
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.config import Settings
from bellnote.jobs.queue import CeleryJobQueue
from bellnote.notes.models import Section
from tests.ai.mock_provider import STALLED_REPLY, run_mock_provider
from tests.processes import build_environment, run_worker, wait_until
from tests.uploads.factories import (
    create_numbered_pdf,
    create_valid_response,
    get_batch_pages,
    post_upload,
)


@pytest.fixture
def job_queue(settings: Settings) -> CeleryJobQueue:
    return CeleryJobQueue(settings)


async def wait_for_upload(
    client: AsyncClient, upload_id: str, is_reached: Callable[[dict[str, Any]], bool]
) -> dict[str, Any]:
    response = await wait_until(
        lambda: client.get(f"/uploads/{upload_id}"), lambda response: is_reached(response.json())
    )
    return response.json()


async def test_killing_the_worker_mid_upload_loses_and_duplicates_nothing(
    student_client: AsyncClient, settings: Settings, session: AsyncSession
) -> None:
    settings.job_lease_seconds = 3
    settings.job_sweep_interval_seconds = 0.5
    upload_id = (await post_upload(student_client, create_numbered_pdf(6))).json()["id"]

    with run_mock_provider() as mock:
        mock.create_response = lambda request: (
            STALLED_REPLY if 4 in get_batch_pages(request) else create_valid_response(request)
        )
        with run_worker(build_environment(settings, mock.provider)):
            await wait_for_upload(student_client, upload_id, lambda item: item["writtenPageCount"])
        mock.create_response = create_valid_response
        with run_worker(build_environment(settings, mock.provider)):
            upload = await wait_for_upload(student_client, upload_id, lambda item: item["noteIds"])

    source_pages = await session.scalars(select(Section.source_pages).order_by(Section.position))
    assert len(upload["noteIds"]) == 1
    assert list(source_pages) == [[1], [2], [3], [4], [5], [6]]
    assert [get_batch_pages(request) for request in mock.requests].count([1, 2, 3]) == 1
