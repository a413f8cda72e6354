from datetime import datetime
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.assessments.errors import ResubmissionClosedError
from bellnote.assessments.files import ValidatedFile
from bellnote.assessments.models import Assessment, Submission, SubmissionFile
from bellnote.assessments.queries import get_student_assessment
from bellnote.assessments.schemas import AssessmentInput
from bellnote.audiences.service import publish_to_audience, publish_to_school, publish_to_staff
from bellnote.database import acquire_transaction_lock
from bellnote.events.service import Audience, publish_event
from bellnote.lookups import fetch_one_or_404
from bellnote.media import MediaStore, build_user_key
from bellnote.transaction_hooks import call_after_commit, call_after_rollback
from bellnote.users.models import User


async def get_school_assessment(
    session: AsyncSession, user: User, assessment_id: UUID
) -> Assessment:
    statement = select(Assessment).where(
        Assessment.id == assessment_id, Assessment.school_id == user.school_id
    )
    (assessment,) = await fetch_one_or_404(session, statement)
    return assessment


async def create_assessment(
    session: AsyncSession, staff: User, values: AssessmentInput
) -> Assessment:
    assessment = Assessment(
        school_id=staff.get_school_id(), author_id=staff.id, **values.model_dump()
    )
    session.add(assessment)
    await session.flush()
    data = {"id": assessment.id, "title": assessment.title}
    await publish_to_audience(
        session, "assessment.posted", assessment.school_id, assessment.audience, data
    )
    return assessment


async def update_assessment(
    session: AsyncSession, assessment: Assessment, values: AssessmentInput
) -> None:
    """A later deadline clears `late`; an earlier one never makes a received submission late."""
    for name, value in values.model_dump().items():
        setattr(assessment, name, value)
    await session.execute(
        update(Submission)
        .where(Submission.assessment_id == assessment.id)
        .where(Submission.late, Submission.submitted_at <= values.due_at)
        .values(late=False)
    )
    await publish_to_school(session, "assessment.changed", assessment.school_id, assessment.id)


async def delete_assessment(
    session: AsyncSession, media_store: MediaStore, assessment: Assessment
) -> None:
    # The lock waits for submissions in progress, so that their files are removed too.
    await session.refresh(assessment, with_for_update=True)
    submitter_ids = await session.scalars(
        select(Submission.user_id).where(Submission.assessment_id == assessment.id)
    )
    directory_keys = [_build_directory_key(user_id, assessment.id) for user_id in submitter_ids]
    call_after_commit(session, partial(media_store.delete_all, directory_keys))
    await session.delete(assessment)
    await publish_to_school(session, "assessment.changed", assessment.school_id, assessment.id)


async def submit_files(
    session: AsyncSession,
    media_store: MediaStore,
    student: User,
    assessment_id: UUID,
    files: list[ValidatedFile],
    received_at: datetime,
) -> Submission:
    """Store a first submission at any time, or replace one until the deadline."""
    await acquire_transaction_lock(session, f"submission:{assessment_id}:{student.id}")
    await session.execute(
        select(Assessment.id).where(Assessment.id == assessment_id).with_for_update(read=True)
    )
    assessment = await get_student_assessment(session, student, assessment_id, received_at)
    is_late = received_at > assessment.due_at
    if assessment.submission is None:
        submission = Submission(assessment_id=assessment_id, user_id=student.id, files=[])
        session.add(submission)
    elif is_late:
        raise ResubmissionClosedError
    else:
        submission = await session.get_one(Submission, assessment.submission.id)

    submission.submitted_at = received_at
    submission.late = is_late
    await _replace_files(session, media_store, submission, files)
    data = {"id": assessment.id, "title": assessment.title}
    await publish_event(session, "assessment.received", Audience(user_id=student.id), data)
    await publish_to_staff(session, "assessment.changed", student.get_school_id(), data)
    return submission


async def set_submission_comment(
    session: AsyncSession,
    submission: Submission,
    assessment: Assessment,
    comment: str,
    now: datetime,
) -> None:
    submission.comment = comment or None
    submission.commented_at = now if comment else None
    await publish_event(
        session,
        "assessment.commented" if comment else "assessment.changed",
        Audience(user_id=submission.user_id),
        {"id": assessment.id, "title": assessment.title},
    )


async def _replace_files(
    session: AsyncSession,
    media_store: MediaStore,
    submission: Submission,
    files: list[ValidatedFile],
) -> None:
    for previous_file in submission.files:
        call_after_commit(session, partial(media_store.delete, previous_file.file_key))
    directory_key = _build_directory_key(submission.user_id, submission.assessment_id)
    submission.files = [
        SubmissionFile(
            position=position,
            name=file.name,
            media_type=file.media_type,
            byte_count=file.byte_count,
            file_key=f"{directory_key}/{uuid4()}",
        )
        for position, file in enumerate(files)
    ]
    # Rows come first: their locks make a concurrent account deletion wait for the files.
    await session.flush()
    for row, file in zip(submission.files, files, strict=True):
        call_after_rollback(session, partial(media_store.delete, row.file_key))
        await media_store.write(row.file_key, file.content)


def _build_directory_key(user_id: UUID, assessment_id: UUID) -> str:
    return build_user_key(user_id, "submissions", assessment_id)
