"""Changes that staff make to school accounts. Each one is logged."""

import logging
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.accounts import errors
from bellnote.accounts.credentials import (
    TemporaryPassword,
    create_temporary_passwords,
    generate_login_id,
    is_login_id_taken,
)
from bellnote.accounts.models import AccountAction, AccountLogEntry
from bellnote.accounts.queries import lock_accounts, select_accounts, select_students
from bellnote.accounts.roster.matching import get_name_key
from bellnote.accounts.schemas import Account, Credential, NewStaffAccount, StudentFields
from bellnote.auth.school_sign_in import PASSWORD_ATTEMPT_LIMIT
from bellnote.auth.tokens import revoke_all_tokens
from bellnote.clock import get_academic_year
from bellnote.database import acquire_transaction_lock
from bellnote.events.service import close_event_streams
from bellnote.rate_limits import reset_rate_limit
from bellnote.schools.schemas import SchoolClassItem
from bellnote.schools.service import list_school_classes, resolve_department
from bellnote.users.models import AccountType, Role, User

logger = logging.getLogger(__name__)

STUDENT_FIELD_NAMES = set(StudentFields.model_fields)


async def lock_roster(session: AsyncSession, school_id: UUID) -> None:
    """Serialize the checks for duplicate students of one school."""
    await acquire_transaction_lock(session, f"roster:{school_id}")


def log_action(
    session: AsyncSession, user: User, action: AccountAction, actor: User | None
) -> None:
    session.add(AccountLogEntry(user_id=user.id, action=action, actor_id=actor and actor.id))


def choose_department(
    classes: list[SchoolClassItem], grade: int, class_name: str, department: str | None
) -> str | None:
    """Follow the timetable's departments, and keep `department` for a class without lessons."""
    listed_names = [
        item.department for item in classes if (item.grade, item.class_name) == (grade, class_name)
    ]
    if not listed_names:
        return department
    if department not in listed_names:
        names_by_key = {get_name_key(name or ""): name for name in listed_names}
        department = names_by_key.get(get_name_key(department or ""))
    return resolve_department(classes, grade, class_name, department)


async def insert_account(
    session: AsyncSession, user: User, password: TemporaryPassword, actor: User | None
) -> Credential:
    user.account_type = AccountType.SCHOOL
    user.login_id = user.login_id or await generate_login_id(session)
    user.password_hash = password.hash
    user.must_change_password = True
    session.add(user)
    await session.flush()
    log_action(session, user, AccountAction.CREATED, actor)
    return Credential(account=Account.model_validate(user), temporary_password=password.text)


def build_student(staff: User, fields: StudentFields, academic_year: int) -> User:
    return User(
        role=Role.STUDENT,
        school_id=staff.school_id,
        language=staff.language,
        academic_year=academic_year,
        **fields.model_dump(include=STUDENT_FIELD_NAMES),
    )


async def create_staff_account(
    session: AsyncSession, school_id: UUID, fields: NewStaffAccount, actor: User | None
) -> Credential:
    [password] = await create_temporary_passwords(session, 1)
    if fields.login_id is not None:
        await acquire_transaction_lock(session, f"login_id:{fields.login_id}")
        if await is_login_id_taken(session, fields.login_id):
            raise errors.LoginIdTakenError
    user = User(role=Role.STAFF, school_id=school_id, **fields.model_dump())
    return await insert_account(session, user, password, actor)


async def create_student_account(
    session: AsyncSession, staff: User, fields: StudentFields, today: date
) -> Credential:
    [password] = await create_temporary_passwords(session, 1)
    await lock_roster(session, staff.get_school_id())
    fields = await _resolve_department(session, staff, fields, today)
    classmates = await _list_classmates(session, staff, fields)
    _check_number_is_free(classmates, fields)
    if fields.student_number is None and any(
        classmate.display_name == fields.display_name for classmate in classmates
    ):
        raise errors.StudentExistsError
    user = build_student(staff, fields, _get_class_year(classmates, today))
    return await insert_account(session, user, password, staff)


async def edit_student(
    session: AsyncSession, staff: User, account_id: UUID, fields: StudentFields, today: date
) -> None:
    await lock_roster(session, staff.get_school_id())
    [user] = await lock_accounts(session, select_students(staff.get_school_id()), [account_id])
    fields = await _resolve_department(session, staff, fields, today)
    classmates = [
        other for other in await _list_classmates(session, staff, fields) if other.id != user.id
    ]
    _check_number_is_free(classmates, fields)
    academic_year = user.academic_year
    if academic_year is None or user.grade != fields.grade:
        academic_year = _get_class_year(classmates, today)
    await update_student(session, staff, user, fields, academic_year)


async def update_student(
    session: AsyncSession, staff: User, user: User, fields: StudentFields, academic_year: int
) -> None:
    values = fields.model_dump(include=STUDENT_FIELD_NAMES) | {"academic_year": academic_year}
    if all(getattr(user, name) == value for name, value in values.items()):
        return
    for name, value in values.items():
        setattr(user, name, value)
    log_action(session, user, AccountAction.UPDATED, staff)
    await close_event_streams(session, user.id)


async def reset_passwords(
    session: AsyncSession, staff: User, account_ids: list[UUID]
) -> list[Credential]:
    if staff.id in account_ids:
        raise errors.OwnAccountError
    passwords = await create_temporary_passwords(session, len(set(account_ids)))
    users = await lock_accounts(session, select_accounts(staff.get_school_id()), account_ids)
    credentials = []
    for user, password in zip(users, passwords, strict=True):
        user.password_hash = password.hash
        user.must_change_password = True
        account = Account.model_validate(user)
        await revoke_all_tokens(session, user.id)
        await reset_rate_limit(session, PASSWORD_ATTEMPT_LIMIT, account.login_id)
        log_action(session, user, AccountAction.PASSWORD_RESET, staff)
        # Unlike the log entry, this line remains after either account is deleted.
        logger.info("Password reset: user_id=%s staff_id=%s", user.id, staff.id)
        credentials.append(Credential(account=account, temporary_password=password.text))
    return credentials


async def set_accounts_active(
    session: AsyncSession, staff: User, account_ids: list[UUID], is_active: bool
) -> None:
    if staff.id in account_ids:
        raise errors.OwnAccountError
    for user in await lock_accounts(session, select_accounts(staff.get_school_id()), account_ids):
        await set_account_active(session, staff, user, is_active)


async def set_account_active(
    session: AsyncSession, staff: User, user: User, is_active: bool
) -> None:
    if user.is_active == is_active:
        return
    user.is_active = is_active
    action = AccountAction.REACTIVATED if is_active else AccountAction.DEACTIVATED
    log_action(session, user, action, staff)
    await revoke_all_tokens(session, user.id)


async def _resolve_department(
    session: AsyncSession, staff: User, fields: StudentFields, today: date
) -> StudentFields:
    classes = await list_school_classes(session, staff.get_school_id(), today)
    department = choose_department(classes, fields.grade, fields.class_name, fields.department)
    return fields.model_copy(update={"department": department})


async def _list_classmates(session: AsyncSession, staff: User, fields: StudentFields) -> list[User]:
    """Return the class's active students of its latest year; earlier ones have left it."""
    class_values = fields.model_dump(include={"grade", "class_name", "department"})
    statement = select_students(staff.get_school_id()).filter_by(is_active=True, **class_values)
    users = (await session.scalars(statement)).all()
    latest_year = max((user.academic_year or 0 for user in users), default=0)
    return [user for user in users if (user.academic_year or 0) == latest_year]


def _get_class_year(classmates: list[User], today: date) -> int:
    return max([get_academic_year(today), *(user.academic_year or 0 for user in classmates)])


def _check_number_is_free(classmates: list[User], fields: StudentFields) -> None:
    if fields.student_number and any(
        classmate.student_number == fields.student_number for classmate in classmates
    ):
        raise errors.StudentNumberTakenError
