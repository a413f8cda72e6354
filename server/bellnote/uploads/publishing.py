"""Step 3: create the notes, in the one transaction that also finishes the upload."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.ai.notes import GeneratedSection, GeneratedSections, Outline
from bellnote.jobs.service import JobContext, end_job
from bellnote.notes.creation import SectionContent, create_note
from bellnote.quizzes.service import create_first_set
from bellnote.standards.service import get_or_create_topic
from bellnote.uploads.library import find_existing_name, list_units_by_subject
from bellnote.uploads.merging import merge_batches
from bellnote.uploads.models import Upload, UploadBatch, UploadPage
from bellnote.uploads.schemas import UploadStage, UploadStatus


class NoReadablePagesError(Exception):
    """Every page of the upload was reported as blank or unreadable."""


async def publish_notes(context: JobContext[Upload], outline: Outline) -> None:
    async with context.begin_transaction() as (session, upload):
        units = merge_batches(outline, await list_batches(session, upload))
        if not units:
            raise NoReadablePagesError(f"all {upload.page_count} pages were skipped")

        units_by_subject = await list_units_by_subject(session, upload.user_id)
        subject = find_existing_name(outline.subject, units_by_subject)
        now = context.adapters.clock.now()
        for index, unit in enumerate(units):
            note = await create_note(
                session,
                user_id=upload.user_id,
                upload_id=upload.id,
                subject=subject,
                unit=find_existing_name(unit.unit.name, units_by_subject.get(subject, [])),
                title=unit.unit.note_title,
                sections=[
                    await build_content(session, upload.user_id, subject, section)
                    for section in unit.sections
                ],
                # Distinct times keep the notes of one upload in page order.
                created_at=now + timedelta(microseconds=index),
            )
            create_first_set(session, context.adapters, note)

        await session.execute(delete(UploadBatch).where(UploadBatch.upload_id == upload.id))
        await session.execute(delete(UploadPage).where(UploadPage.upload_id == upload.id))
        upload.status = UploadStatus.DONE
        upload.stage = UploadStage.FINISHED
        end_job(upload)


async def list_batches(session: AsyncSession, upload: Upload) -> list[GeneratedSections]:
    outputs = await session.scalars(
        select(UploadBatch.output)
        .where(UploadBatch.upload_id == upload.id)
        .order_by(UploadBatch.first_page)
    )
    return [GeneratedSections.model_validate(output) for output in outputs]


async def build_content(
    session: AsyncSession, user_id: UUID, subject: str, section: GeneratedSection
) -> SectionContent:
    codes = section.standard_codes or [
        await get_or_create_topic(session, user_id, subject, section.topic)
    ]
    return SectionContent(
        heading=section.heading,
        body=section.body,
        tables=[{"headers": table.headers, "rows": table.rows} for table in section.tables],
        flow=section.flow,
        exam_points=list(dict.fromkeys(section.exam_points)),
        standard_codes=list(dict.fromkeys(codes)),
        source_pages=sorted(set(section.source_pages)),
    )
