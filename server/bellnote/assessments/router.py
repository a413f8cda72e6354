from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Depends, File, Query, Response, UploadFile
from fastapi.responses import FileResponse, StreamingResponse

from bellnote.adapters import AppAdapters, CurrentTime
from bellnote.assessments import queries, service
from bellnote.assessments.archive import stream_archive
from bellnote.assessments.counts import build_staff_assessments
from bellnote.assessments.downloads import list_archive_directories, open_archive_entries
from bellnote.assessments.files import MAX_BODY_SIZE, validate_files
from bellnote.assessments.models import Assessment
from bellnote.assessments.schemas import (
    AssessmentInput,
    AssessmentStudent,
    DeadlineFilter,
    StaffAssessment,
    StudentAssessment,
    SubmissionCommentInput,
    SubmissionItem,
    SubmissionStatus,
)
from bellnote.auth.dependencies import CurrentStaff, SchoolStudent, SchoolUser
from bellnote.database import AppSessionFactory, DatabaseSession
from bellnote.file_names import sanitize_file_name
from bellnote.pagination import Pagination
from bellnote.schemas import Page

router = APIRouter(tags=["assessments"])

DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}


async def load_assessment(
    assessment_id: UUID, staff: CurrentStaff, session: DatabaseSession
) -> Assessment:
    return await service.get_school_assessment(session, staff, assessment_id)


SchoolAssessment = Annotated[Assessment, Depends(load_assessment)]


@router.get("/assessments")
async def list_student_assessments(
    student: SchoolStudent,
    session: DatabaseSession,
    now: CurrentTime,
    page_request: Pagination,
    deadline: DeadlineFilter = DeadlineFilter.UPCOMING,
) -> Page[StudentAssessment]:
    return await queries.list_student_assessments(session, student, deadline, now, page_request)


@router.get("/assessments/{assessment_id}")
async def get_student_assessment(
    assessment_id: UUID, student: SchoolStudent, session: DatabaseSession, now: CurrentTime
) -> StudentAssessment:
    return await queries.get_student_assessment(session, student, assessment_id, now)


@router.post(
    "/assessments/{assessment_id}/submission", status_code=201, max_body_size=MAX_BODY_SIZE
)
async def submit_assessment(
    assessment_id: UUID,
    files: Annotated[list[UploadFile], File(min_length=1)],
    received_at: CurrentTime,
    student: SchoolStudent,
    session: DatabaseSession,
    adapters: AppAdapters,
) -> SubmissionItem:
    """Replaces all files of an earlier submission. The time of the last byte decides `late`."""
    validated_files = await validate_files(files)
    submission = await service.submit_files(
        session, adapters.media_store, student, assessment_id, validated_files, received_at
    )
    return SubmissionItem.model_validate(submission)


@router.get(
    "/submission-files/{file_id}",
    response_class=Response,
    responses={200: {"content": {"*/*": {}}}},
)
async def download_submission_file(
    file_id: UUID, user: SchoolUser, session: DatabaseSession, adapters: AppAdapters
) -> FileResponse:
    """For the student who submitted the file and for the staff of the assessment's school."""
    file = await queries.get_submission_file(session, user, file_id)
    path = adapters.media_store.get_path(file.file_key)
    return FileResponse(
        path, media_type=file.media_type, filename=file.name, headers=DOWNLOAD_HEADERS
    )


@router.get("/staff/assessments")
async def list_staff_assessments(
    staff: CurrentStaff,
    session: DatabaseSession,
    now: CurrentTime,
    page_request: Pagination,
    deadline: DeadlineFilter = DeadlineFilter.UPCOMING,
    is_own_only: Annotated[bool, Query(alias="ownOnly")] = False,
) -> Page[StaffAssessment]:
    return await queries.list_staff_assessments(
        session, staff, deadline, now, page_request, is_own_only=is_own_only
    )


@router.post("/staff/assessments", status_code=201)
async def create_assessment(
    values: AssessmentInput, staff: CurrentStaff, session: DatabaseSession, now: CurrentTime
) -> StaffAssessment:
    assessment = await service.create_assessment(session, staff, values)
    (item,) = await build_staff_assessments(session, [assessment], now)
    return item


@router.get("/staff/assessments/{assessment_id}")
async def get_staff_assessment(
    assessment: SchoolAssessment, session: DatabaseSession, now: CurrentTime
) -> StaffAssessment:
    (item,) = await build_staff_assessments(session, [assessment], now)
    return item


@router.put("/staff/assessments/{assessment_id}", status_code=204)
async def update_assessment(
    values: AssessmentInput, assessment: SchoolAssessment, session: DatabaseSession
) -> None:
    await service.update_assessment(session, assessment, values)


@router.delete("/staff/assessments/{assessment_id}", status_code=204)
async def delete_assessment(
    assessment: SchoolAssessment, session: DatabaseSession, adapters: AppAdapters
) -> None:
    await service.delete_assessment(session, adapters.media_store, assessment)


@router.get("/staff/assessments/{assessment_id}/students")
async def list_assessment_students(
    assessment: SchoolAssessment,
    session: DatabaseSession,
    now: CurrentTime,
    page_request: Pagination,
    status: SubmissionStatus | None = None,
) -> Page[AssessmentStudent]:
    """In order of grade, class and student number."""
    return await queries.list_assessment_students(session, assessment, status, now, page_request)


@router.get(
    "/staff/assessments/{assessment_id}/archive",
    response_class=Response,
    responses={200: {"content": {"application/zip": {}}}},
)
async def download_submission_archive(
    assessment: SchoolAssessment,
    staff: CurrentStaff,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    adapters: AppAdapters,
) -> StreamingResponse:
    directories = await list_archive_directories(session, assessment, staff.language)
    entries = open_archive_entries(session_factory, adapters.media_store, directories)
    file_name = sanitize_file_name(f"{assessment.title}.zip")
    disposition = f"attachment; filename*=utf-8''{quote(file_name)}"
    return StreamingResponse(
        stream_archive(entries),
        media_type="application/zip",
        headers=DOWNLOAD_HEADERS | {"Content-Disposition": disposition},
    )


@router.get("/staff/submissions/{submission_id}")
async def get_submission(
    submission_id: UUID, staff: CurrentStaff, session: DatabaseSession
) -> AssessmentStudent:
    submission, _, student = await queries.get_school_submission(session, staff, submission_id)
    return AssessmentStudent(student=student, submission=submission)


@router.put("/staff/submissions/{submission_id}/comment", status_code=204)
async def set_submission_comment(
    submission_id: UUID,
    values: SubmissionCommentInput,
    staff: CurrentStaff,
    session: DatabaseSession,
    now: CurrentTime,
) -> None:
    submission, assessment, _ = await queries.get_school_submission(session, staff, submission_id)
    await service.set_submission_comment(session, submission, assessment, values.comment, now)
