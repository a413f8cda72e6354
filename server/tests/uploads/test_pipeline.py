"""The job with the real note writer, over HTTP against the mock provider."""

import asyncio
from collections.abc import Callable, Iterator
from dataclasses import dataclass, replace
from datetime import timedelta
from typing import Any

import pytest
from httpx import AsyncClient
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.ai.client import AiClient
from bellnote.ai.notes import ProviderNoteWriter
from bellnote.notes.models import Note, Section
from bellnote.standards.catalogue import CatalogueEntry
from bellnote.standards.importer import import_standards
from bellnote.standards.service import get_statements
from dev.fake_ai import create_fake_ai_client
from tests.ai.mock_provider import (
    INVALID_REPLY,
    REFUSED_REPLY,
    SERVER_ERROR_REPLY,
    TRUNCATED_REPLY,
    MockProvider,
    ReceivedRequest,
    Reply,
    create_reply,
    run_mock_provider,
)
from tests.fakes import FakeClock
from tests.fixture_types import RunJobs
from tests.uploads.factories import (
    build_outline,
    build_section,
    create_numbered_pdf,
    create_valid_response,
    get_batch_pages,
    post_upload,
)


@dataclass
class Pipeline:
    client: AsyncClient
    run_jobs: RunJobs
    mock: MockProvider
    session: AsyncSession

    def override_reply(self, select_reply: Callable[[list[int]], Reply | None]) -> None:
        """`select_reply` gets the pages of a batch, or none for the outline."""
        self.mock.create_response = lambda request: (
            select_reply(get_batch_pages(request)) or create_valid_response(request)
        )

    async def process(self, page_count: int, **fields: str) -> dict[str, Any]:
        response = await post_upload(self.client, create_numbered_pdf(page_count), **fields)
        return await self.resume(response.json())

    async def resume(self, upload: dict[str, Any]) -> dict[str, Any]:
        await self.run_jobs()
        return (await self.client.get(f"/uploads/{upload['id']}")).json()

    async def list_sections(self) -> list[Section]:
        return list(await self.session.scalars(select(Section).order_by(Section.position)))


@pytest.fixture
def mock() -> Iterator[MockProvider]:
    with run_mock_provider() as mock:
        mock.create_response = create_valid_response
        yield mock


@pytest.fixture
def ai_client(mock: MockProvider) -> AiClient:
    return replace(create_fake_ai_client(), notes=ProviderNoteWriter(mock.provider))


@pytest.fixture
def pipeline(
    student_client: AsyncClient, run_jobs: RunJobs, mock: MockProvider, session: AsyncSession
) -> Pipeline:
    return Pipeline(student_client, run_jobs, mock, session)


async def test_sections_are_in_page_order_when_a_later_batch_ends_first(pipeline: Pipeline) -> None:
    def delay_first_batch(request: ReceivedRequest) -> Reply:
        delay_seconds = 0.3 if 1 in get_batch_pages(request) else 0
        return replace(create_valid_response(request), delay_seconds=delay_seconds)

    pipeline.mock.create_response = delay_first_batch

    await pipeline.process(4)

    sections = await pipeline.list_sections()
    assert [section.source_pages for section in sections] == [[1], [2], [3], [4]]


async def test_retry_repeats_only_the_failed_batch(pipeline: Pipeline) -> None:
    pipeline.override_reply(lambda pages: INVALID_REPLY if 4 in pages else None)
    failed_upload = await pipeline.process(5)
    pipeline.override_reply(lambda pages: None)
    pipeline.mock.requests.clear()

    await pipeline.client.post(f"/uploads/{failed_upload['id']}/retry")
    upload = await pipeline.resume(failed_upload)

    assert (failed_upload["error"], failed_upload["writtenPageCount"]) == ("ai_invalid_output", 3)
    assert [get_batch_pages(request) for request in pipeline.mock.requests] == [[4, 5]]
    assert upload["status"] == "done"


async def test_truncated_batch_is_written_page_by_page(pipeline: Pipeline) -> None:
    pipeline.override_reply(lambda pages: TRUNCATED_REPLY if len(pages) > 1 else None)

    await pipeline.process(3)

    assert [section.source_pages for section in await pipeline.list_sections()] == [[1], [2], [3]]


async def test_refusal_fails_the_upload(pipeline: Pipeline) -> None:
    pipeline.override_reply(lambda pages: REFUSED_REPLY)

    upload = await pipeline.process(1)

    assert (upload["status"], upload["error"]) == ("failed", "ai_refused")


async def test_provider_outage_fails_the_upload_on_the_third_attempt(
    pipeline: Pipeline, clock: FakeClock
) -> None:
    pipeline.override_reply(lambda pages: SERVER_ERROR_REPLY)

    uploads = [await pipeline.process(1)]
    for _ in range(2):
        clock.advance(timedelta(minutes=1))
        uploads.append(await pipeline.resume(uploads[0]))

    assert [upload["error"] for upload in uploads] == [None, None, "ai_unavailable"]


async def test_cancelling_during_a_model_call_creates_no_note(pipeline: Pipeline) -> None:
    pipeline.override_reply(lambda pages: create_reply(build_outline(), delay_seconds=0.3))
    upload = (await post_upload(pipeline.client, create_numbered_pdf(1))).json()
    job = asyncio.ensure_future(pipeline.run_jobs())
    while not (pipeline.mock.requests or job.done()):
        await asyncio.wait([job], timeout=0.01)

    await pipeline.client.delete(f"/uploads/{upload['id']}")
    await job

    assert len(pipeline.mock.requests) == 1
    assert await pipeline.list_sections() == []


async def test_names_join_existing_ones_despite_case_and_spacing(pipeline: Pipeline) -> None:
    await pipeline.process(1)
    unit = {"name": "unit1", "note_title": "More plants", "first_page": 1}
    outline = build_outline(subject="BIOLOGY", units=[unit])
    pipeline.override_reply(lambda pages: None if pages else create_reply(outline))

    await pipeline.process(1)

    names = await pipeline.session.execute(select(Note.subject, Note.unit))
    assert names.all() == [("Biology", "Unit 1"), ("Biology", "Unit 1")]


async def test_chosen_subject_overrides_the_model(pipeline: Pipeline) -> None:
    upload = await pipeline.process(1, subject="통합과학")

    assert upload["notes"][0]["subject"] == "통합과학"


async def test_notes_without_a_standard_share_one_named_topic(pipeline: Pipeline) -> None:
    await pipeline.process(1)
    await pipeline.process(1)

    codes = {code for item in await pipeline.list_sections() for code in item.standard_codes}
    assert list((await get_statements(pipeline.session, codes)).values()) == ["Photosynthesis"]


async def test_model_chooses_among_the_standards_of_the_outlined_course(pipeline: Pipeline) -> None:
    science = CatalogueEntry("[9과01-01]", "Explains leaves.", "과학", "중1~3", None, "2022")
    await import_standards(pipeline.session, [science, replace(science, code="x", course="수학")])
    await pipeline.session.commit()
    sections = [build_section([1], standard_codes=[science.code])]
    pipeline.mock.create_response = None
    pipeline.mock.replies = [
        create_reply(build_outline(course="과학 (중1~3, 2022)")),
        create_reply({"sections": sections, "skipped_pages": []}),
    ]

    await pipeline.process(1)

    candidates = pipeline.mock.requests[1].documents[0]["candidate_standards"]
    assert candidates == [{"code": science.code, "statement": science.statement}]
    assert (await pipeline.list_sections())[0].standard_codes == [science.code]
