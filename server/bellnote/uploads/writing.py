"""Step 2: one outline call, then concurrent calls that write the sections of a few pages each."""

import asyncio
from collections.abc import Sequence
from dataclasses import replace

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.ai.errors import AiTruncatedOutputError
from bellnote.ai.notes import (
    CandidateStandard,
    GeneratedSections,
    Outline,
    OutlineRequest,
    SectionsRequest,
    SourcePage,
)
from bellnote.ai.schemas import LANGUAGE_NAMES
from bellnote.jobs.concurrency import run_to_completion, split_into_chunks
from bellnote.jobs.service import JobContext
from bellnote.standards.service import list_course_standards, list_courses, list_topic_names
from bellnote.uploads.library import find_existing_name, list_units_by_subject
from bellnote.uploads.models import Upload, UploadBatch
from bellnote.users.models import User

PAGES_PER_BATCH = 3
MAX_CONCURRENT_BATCH_COUNT = 10


async def get_or_create_outline(context: JobContext[Upload], pages: list[SourcePage]) -> Outline:
    async with context.begin_transaction() as (session, upload):
        if upload.outline is not None:
            return Outline.model_validate(upload.outline)
        request = OutlineRequest(
            pages=pages,
            student_language=await get_student_language(session, upload),
            chosen_subject=upload.subject,
            existing_units_by_subject=await list_units_by_subject(session, upload.user_id),
            courses=[course.label for course in await list_courses(session)],
        )

    outline = await context.adapters.ai_client.notes.create_outline(request)
    outline.subject = find_existing_name(
        request.chosen_subject or outline.subject, request.existing_units_by_subject
    )
    async with context.begin_transaction() as (_session, upload):
        upload.outline = outline.model_dump()
    return outline


async def write_missing_batches(
    context: JobContext[Upload], pages: list[SourcePage], outline: Outline
) -> None:
    async with context.begin_transaction() as (session, upload):
        written_batches = await session.scalars(
            select(UploadBatch.page_numbers).where(UploadBatch.upload_id == upload.id)
        )
        written_pages = {number for numbers in written_batches for number in numbers}
        request = SectionsRequest(
            pages=[page for page in pages if page.number not in written_pages],
            outline=outline,
            student_language=await get_student_language(session, upload),
            candidate_standards=await list_candidate_standards(session, outline.course),
            existing_topics=await list_topic_names(session, upload.user_id, outline.subject),
        )

    call_slots = asyncio.Semaphore(MAX_CONCURRENT_BATCH_COUNT)

    async def write_batch(batch_pages: Sequence[SourcePage]) -> None:
        try:
            async with call_slots:
                output = await context.adapters.ai_client.notes.write_sections(
                    replace(request, pages=list(batch_pages))
                )
        except AiTruncatedOutputError:
            if len(batch_pages) == 1:
                raise
            await run_to_completion(write_batch([page]) for page in batch_pages)
        else:
            await store_batch(context, [page.number for page in batch_pages], output)

    await run_to_completion(write_batch(batch) for batch in split_into_batches(request.pages))


def split_into_batches(pages: Sequence[SourcePage]) -> list[Sequence[SourcePage]]:
    """Keep each batch consecutive, also when a retry has gaps between its pages."""
    runs: list[list[SourcePage]] = []
    for page in pages:
        if runs and runs[-1][-1].number == page.number - 1:
            runs[-1].append(page)
        else:
            runs.append([page])
    return [batch for run in runs for batch in split_into_chunks(run, PAGES_PER_BATCH)]


async def store_batch(
    context: JobContext[Upload], page_numbers: list[int], output: GeneratedSections
) -> None:
    cited_pages = {page for section in output.sections for page in section.source_pages}
    skipped_pages = {
        skipped.page: skipped.model_dump()
        for skipped in output.skipped_pages
        if skipped.page not in cited_pages
    }
    async with context.begin_transaction() as (session, upload):
        session.add(
            UploadBatch(
                upload_id=upload.id,
                first_page=page_numbers[0],
                page_numbers=page_numbers,
                output=output.model_dump(),
            )
        )
        upload.written_page_count += len(page_numbers)
        upload.skipped_pages = sorted(
            [*upload.skipped_pages, *skipped_pages.values()], key=lambda skipped: skipped["page"]
        )


async def get_student_language(session: AsyncSession, upload: Upload) -> str:
    student = await session.get_one(User, upload.user_id)
    return LANGUAGE_NAMES[student.language]


async def list_candidate_standards(
    session: AsyncSession, course_label: str | None
) -> list[CandidateStandard]:
    return [
        CandidateStandard(standard.code, standard.statement)
        for course in await list_courses(session)
        if course.label == course_label
        for standard in await list_course_standards(session, course)
    ]
