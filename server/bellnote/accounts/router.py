import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response, UploadFile, status

from bellnote.accounts import queries, service
from bellnote.accounts.queries import AccountFilter
from bellnote.accounts.roster import service as roster_service
from bellnote.accounts.roster.reader import read_roster_file, read_roster_text
from bellnote.accounts.roster.schemas import (
    AcademicYear,
    PastedRoster,
    RosterBatch,
    RosterBatchResult,
    RosterPreview,
)
from bellnote.accounts.schemas import (
    Account,
    AccountDetail,
    AccountSelection,
    AccountSummary,
    ActivationRequest,
    Credential,
    NewStaffAccount,
    SpreadsheetRequest,
    StudentFields,
)
from bellnote.accounts.spreadsheet import XLSX_MEDIA_TYPE, build_credential_spreadsheet
from bellnote.adapters import CurrentTime
from bellnote.auth.dependencies import CurrentStaff
from bellnote.clock import get_school_date
from bellnote.database import DatabaseSession
from bellnote.idempotency import WITHOUT_IDEMPOTENCY
from bellnote.pagination import Pagination
from bellnote.request_limits import MEGABYTE
from bellnote.schemas import Page

MAX_ROSTER_FILE_SIZE = 5 * MEGABYTE

# An idempotency record would store temporary passwords.
router = APIRouter(prefix="/accounts", tags=["accounts"], dependencies=[WITHOUT_IDEMPOTENCY])


@router.get("")
async def list_accounts(
    filters: Annotated[AccountFilter, Query()],
    page: Pagination,
    staff: CurrentStaff,
    session: DatabaseSession,
) -> Page[Account]:
    return await queries.list_accounts(session, staff.get_school_id(), filters, page)


@router.get("/summary")
async def get_account_summary(staff: CurrentStaff, session: DatabaseSession) -> AccountSummary:
    return await queries.summarize_accounts(session, staff.get_school_id())


@router.get("/{account_id}")
async def get_account(
    account_id: UUID, staff: CurrentStaff, session: DatabaseSession
) -> AccountDetail:
    return await queries.get_account_detail(session, staff.get_school_id(), account_id)


@router.post("/staff", status_code=status.HTTP_201_CREATED)
async def create_staff_account(
    fields: NewStaffAccount, staff: CurrentStaff, session: DatabaseSession
) -> Credential:
    return await service.create_staff_account(session, staff.get_school_id(), fields, staff)


@router.post("/students", status_code=status.HTTP_201_CREATED)
async def create_student_account(
    fields: StudentFields, staff: CurrentStaff, session: DatabaseSession, now: CurrentTime
) -> Credential:
    return await service.create_student_account(session, staff, fields, get_school_date(now))


@router.put("/students/{account_id}")
async def edit_student_account(
    account_id: UUID,
    fields: StudentFields,
    staff: CurrentStaff,
    session: DatabaseSession,
    now: CurrentTime,
) -> AccountDetail:
    await service.edit_student(session, staff, account_id, fields, get_school_date(now))
    return await queries.get_account_detail(session, staff.get_school_id(), account_id)


@router.post("/password-resets")
async def reset_passwords(
    selection: AccountSelection, staff: CurrentStaff, session: DatabaseSession
) -> Page[Credential]:
    return Page(items=await service.reset_passwords(session, staff, selection.account_ids))


@router.put("/activation", status_code=status.HTTP_204_NO_CONTENT)
async def set_accounts_active(
    body: ActivationRequest, staff: CurrentStaff, session: DatabaseSession
) -> None:
    await service.set_accounts_active(session, staff, body.account_ids, body.is_active)


@router.post(
    "/spreadsheet",
    response_class=Response,
    responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}},
    max_body_size=2 * MEGABYTE,
)
async def create_credential_spreadsheet(
    body: SpreadsheetRequest, _staff: CurrentStaff, session: DatabaseSession
) -> Response:
    """Formats the credentials in the request as XLSX. The server stores none of them."""
    await session.commit()
    content = await asyncio.to_thread(build_credential_spreadsheet, body.rows, body.language)
    return Response(content, media_type=XLSX_MEDIA_TYPE)


@router.post("/roster/text-preview")
async def preview_pasted_roster(
    body: PastedRoster, staff: CurrentStaff, session: DatabaseSession, now: CurrentTime
) -> RosterPreview:
    await session.commit()
    entries = await asyncio.to_thread(read_roster_text, body.text)
    return await roster_service.preview_roster(
        session, staff, entries, body.academic_year, get_school_date(now)
    )


@router.post("/roster/file-preview", max_body_size=MAX_ROSTER_FILE_SIZE)
async def preview_roster_file(
    file: UploadFile,
    staff: CurrentStaff,
    session: DatabaseSession,
    now: CurrentTime,
    academic_year: Annotated[AcademicYear | None, Form(alias="academicYear")] = None,
) -> RosterPreview:
    await session.commit()
    entries = await asyncio.to_thread(read_roster_file, file.file)
    return await roster_service.preview_roster(
        session, staff, entries, academic_year, get_school_date(now)
    )


@router.post("/roster/batches")
async def apply_roster_batch(
    batch: RosterBatch, staff: CurrentStaff, session: DatabaseSession
) -> RosterBatchResult:
    """Applies previewed rows. Repeating a batch creates nothing and returns no password."""
    return await roster_service.apply_batch(session, staff, batch)
