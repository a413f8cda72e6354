"""The roster preview, which writes nothing, and the batches that apply it."""

import asyncio
from dataclasses import replace
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.accounts import service as account_service
from bellnote.accounts.credentials import create_temporary_passwords
from bellnote.accounts.queries import ROSTER_SORT_KEYS, lock_accounts, select_students
from bellnote.accounts.roster.entries import InvalidRowError, RosterEntry, build_row_error
from bellnote.accounts.roster.matching import (
    Match,
    RosterMatcher,
    get_expected_grade,
    get_name_key,
    is_same_student,
)
from bellnote.accounts.roster.reader import ParsedRoster
from bellnote.accounts.roster.schemas import (
    PreviewRow,
    RosterBatch,
    RosterBatchResult,
    RosterPreview,
)
from bellnote.accounts.schemas import Account
from bellnote.clock import get_academic_year, get_assignment_year
from bellnote.schools.errors import DepartmentRequiredError
from bellnote.schools.schemas import SchoolClassItem
from bellnote.schools.service import SECONDARY_GRADE_COUNT, list_school_classes
from bellnote.users.models import User

MIN_KNOWN_STUDENT_COUNT = 3


async def preview_roster(
    session: AsyncSession, staff: User, roster: ParsedRoster, academic_year: int | None, today: date
) -> RosterPreview:
    school_id = staff.get_school_id()
    users = await session.scalars(select_students(school_id).order_by(*ROSTER_SORT_KEYS))
    accounts = [Account.model_validate(user) for user in users]
    classes = await list_school_classes(session, school_id, today)
    await session.commit()
    return await asyncio.to_thread(build_preview, roster, accounts, classes, academic_year, today)


def build_preview(
    roster: ParsedRoster,
    accounts: list[Account],
    classes: list[SchoolClassItem],
    academic_year: int | None,
    today: date,
) -> RosterPreview:
    entries, errors = validate_entries(roster, accounts, classes)
    current_year = get_academic_year(today)
    year_options = [current_year - 1, current_year, current_year + 1]
    year = academic_year or infer_academic_year(entries, accounts, year_options, today)
    matches = RosterMatcher(entries, accounts, year).match_entries()
    leaver_ids = find_leaver_ids(entries, matches, accounts, year)
    referenced_ids = {account.id for match in matches for account in match.candidates}
    referenced_ids.update(leaver_ids)
    return RosterPreview(
        academic_year=year,
        academic_year_options=year_options,
        rows=list(map(build_preview_row, entries, matches)),
        errors=sorted(errors, key=lambda error: (error.sheet_name or "", error.row_number)),
        accounts=[account for account in accounts if account.id in referenced_ids],
        leaver_ids=leaver_ids,
    )


def validate_entries(
    roster: ParsedRoster, accounts: list[Account], classes: list[SchoolClassItem]
) -> ParsedRoster:
    """Move the entries that conflict with the school's data or an earlier entry to the errors."""
    result = ParsedRoster([], list(roster.errors))
    login_ids = {account.login_id for account in accounts}
    names_by_key: dict[object, str] = {}
    for entry in roster.entries:
        try:
            if entry.login_id is not None and entry.login_id not in login_ids:
                raise InvalidRowError("unknown_login_id")
            resolved_entry = resolve_entry_department(entry, classes)
            register_unique_keys(resolved_entry, names_by_key)
            result.entries.append(resolved_entry)
        except InvalidRowError as error:
            result.errors.append(build_row_error(entry.row, error.code))
    return result


def resolve_entry_department(entry: RosterEntry, classes: list[SchoolClassItem]) -> RosterEntry:
    fields = entry.fields
    try:
        department = account_service.choose_department(
            classes, fields.grade, fields.class_name, fields.department
        )
    except DepartmentRequiredError as error:
        raise InvalidRowError("invalid_department") from error
    return replace(entry, fields=fields.model_copy(update={"department": department}))


def register_unique_keys(entry: RosterEntry, names_by_key: dict[object, str]) -> None:
    fields = entry.fields
    name = get_name_key(fields.display_name)
    position = (fields.grade, fields.class_name, fields.department, fields.student_number)
    if entry.login_id in names_by_key or names_by_key.get(position) == name:
        raise InvalidRowError("duplicate_row")
    if position in names_by_key:
        raise InvalidRowError("duplicate_number")
    if fields.student_number is not None:
        names_by_key[position] = name
    if entry.login_id is not None:
        names_by_key[entry.login_id] = name


def infer_academic_year(
    entries: list[RosterEntry], accounts: list[Account], year_options: list[int], today: date
) -> int:
    """Return the year in which most entries are existing students, or else the calendar's."""

    def count_known_students(year: int) -> int:
        keys = {
            (get_name_key(account.display_name), get_expected_grade(account, year))
            for account in accounts
        }
        return sum(
            (get_name_key(entry.fields.display_name), entry.fields.grade) in keys
            for entry in entries
        )

    default_year = get_assignment_year(today)
    best_year = max([default_year, *year_options], key=count_known_students)
    known_count = count_known_students(best_year)
    # A few namesakes in an adjacent grade are coincidence.
    is_evident = known_count >= MIN_KNOWN_STUDENT_COUNT and 2 * known_count >= len(entries)
    return best_year if is_evident else default_year


def build_preview_row(entry: RosterEntry, match: Match) -> PreviewRow:
    return PreviewRow(
        **entry.fields.model_dump(),
        action=match.action,
        account_id=match.account.id if match.account else None,
        candidate_ids=[account.id for account in match.candidates],
        suggested_account_id=match.suggested_account.id if match.suggested_account else None,
    )


def find_leaver_ids(
    entries: list[RosterEntry], matches: list[Match], accounts: list[Account], year: int
) -> list[UUID]:
    """Return unmatched students of an earlier year, except those of a grade that is not listed."""
    matched_ids = {match.account.id for match in matches if match.account}
    listed_grades = {entry.fields.grade for entry in entries}
    last_grade = max([SECONDARY_GRADE_COUNT, *(account.grade or 0 for account in accounts)])
    return [
        account.id
        for account in accounts
        if account.is_active
        and account.id not in matched_ids
        and (account.academic_year or year) < year
        and ((grade := get_expected_grade(account, year)) in listed_grades or grade > last_grade)
    ]


async def apply_batch(session: AsyncSession, staff: User, batch: RosterBatch) -> RosterBatchResult:
    school_id = staff.get_school_id()
    new_rows = [row for row in batch.rows if row.account_id is None]
    rows_by_account_id = {row.account_id: row for row in batch.rows if row.account_id is not None}
    passwords = await create_temporary_passwords(session, len(new_rows))
    await account_service.lock_roster(session, school_id)

    for user in await lock_accounts(session, select_students(school_id), list(rows_by_account_id)):
        row = rows_by_account_id[user.id]
        await account_service.update_student(session, staff, user, row, batch.academic_year)
        await account_service.set_account_active(session, staff, user, True)

    result = RosterBatchResult(
        credentials=[], updated_count=len(rows_by_account_id), existing_accounts=[]
    )
    users = await session.scalars(
        select_students(school_id)
        .where(
            User.academic_year == batch.academic_year,
            User.grade.in_({row.grade for row in new_rows}),
            User.class_name.in_({row.class_name for row in new_rows}),
        )
        .order_by(User.created_at)
    )
    accounts = [Account.model_validate(user) for user in users]
    for row, password in zip(new_rows, passwords, strict=True):
        identical_accounts = [account for account in accounts if is_same_student(account, row)]
        if len(identical_accounts) >= row.occurrence:
            result.existing_accounts.append(identical_accounts[row.occurrence - 1])
            continue
        user = account_service.build_student(staff, row, batch.academic_year)
        credential = await account_service.insert_account(session, user, password, staff)
        accounts.append(credential.account)
        result.credentials.append(credential)
    return result
