"""Routes for the app's dev panel and the browser tests."""

from typing import Literal
from uuid import uuid4

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters, AppAdapters
from bellnote.auth.passwords import hash_password
from bellnote.auth.tokens import issue_token
from bellnote.clock import get_academic_year, get_school_date
from bellnote.database import DatabaseSession
from bellnote.errors import NotFoundError
from bellnote.schemas import ApiModel, Page
from bellnote.schools.models import School
from bellnote.users.models import AccountType, Language, Role, User
from bellnote.users.schemas import UserResponse
from bellnote.users.service import build_user_response
from dev.fake_mailer import FakeMailer, SentMail
from dev.seed.people import (
    LOGIN_KEYS,
    SEED_CLASS_NAME,
    SEED_GRADE,
    SEED_PASSWORD,
    get_seed_id,
    get_seed_school_id,
)

router = APIRouter(prefix="/dev", include_in_schema=False)


class SeededLogin(ApiModel):
    key: str
    user: UserResponse


class DevSignIn(ApiModel):
    token: str
    user: UserResponse
    must_change_password: bool
    password: str | None


class NewUserRequest(ApiModel):
    kind: Literal["personal", "school", "staff"] = "personal"
    language: Language = Language.ENGLISH
    display_name: str = "Alex Kim"
    # School accounts are in the seeded school of `language`; a personal account may join.
    joins_school: bool = False
    # An empty school instead, for a test that changes data of the whole school.
    has_new_school: bool = False
    grade: int = SEED_GRADE
    class_name: str = SEED_CLASS_NAME
    must_change_password: bool = False
    onboarding_completed: bool = True


@router.get("/mail")
async def list_mail(adapters: AppAdapters, to: str | None = None) -> Page[SentMail]:
    messages = adapters.mailer.messages if isinstance(adapters.mailer, FakeMailer) else []
    return Page(items=[mail for mail in reversed(messages) if not to or mail.to == to.lower()])


@router.get("/logins")
async def list_logins(session: DatabaseSession) -> Page[SeededLogin]:
    logins = [
        SeededLogin(key=key, user=await build_user_response(session, user))
        for key in LOGIN_KEYS
        if (user := await session.get(User, get_seed_id(key)))
    ]
    return Page(items=logins)


@router.post("/logins/{key}")
async def sign_in_seeded_user(
    key: str, session: DatabaseSession, adapters: AppAdapters
) -> DevSignIn:
    user = await session.get(User, get_seed_id(key))
    if user is None:
        raise NotFoundError(f"No seeded login has the key {key!r}.")
    return await sign_in(session, adapters, user)


@router.post("/users")
async def create_user(
    request: NewUserRequest, session: DatabaseSession, adapters: AppAdapters
) -> DevSignIn:
    handle = f"test{uuid4().hex[:10]}"
    user = User(
        role=Role.STAFF if request.kind == "staff" else Role.STUDENT,
        display_name=request.display_name,
        language=request.language,
        onboarding_completed=request.onboarding_completed,
    )
    if request.kind == "personal":
        user.account_type = AccountType.PERSONAL
        user.email = f"{handle}@example.com"
    else:
        user.account_type = AccountType.SCHOOL
        user.login_id = handle
        user.password_hash = await hash_password(SEED_PASSWORD)
        user.must_change_password = request.must_change_password
    if request.has_new_school:
        school = School(id=uuid4(), office_code="Z99", school_code=handle, name="Test School")
        session.add(school)
        await session.flush()
        user.school_id = school.id
    elif request.kind != "personal" or request.joins_school:
        user.school_id = get_seed_school_id(request.language)
    if user.school_id and user.role == Role.STUDENT:
        user.academic_year = get_academic_year(get_school_date(adapters.clock.now()))
        user.grade = request.grade
        user.class_name = request.class_name
    session.add(user)
    await session.flush()
    return await sign_in(session, adapters, user)


async def sign_in(session: AsyncSession, adapters: Adapters, user: User) -> DevSignIn:
    return DevSignIn(
        token=issue_token(session, adapters, user.id),
        user=await build_user_response(session, user),
        must_change_password=user.must_change_password,
        password=SEED_PASSWORD if user.login_id else None,
    )
