"""Factories for schools and accounts. Each commits, so that requests see the row."""

from typing import TypeVar
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.database import Base
from bellnote.schools.models import School
from bellnote.users.models import AccountType, Language, Role, User

ModelT = TypeVar("ModelT", bound=Base)


async def save_row(session: AsyncSession, row: ModelT) -> ModelT:
    session.add(row)
    await session.commit()
    return row


async def create_school(session: AsyncSession, **overrides: object) -> School:
    values = {
        "office_code": "Z10",
        "school_code": uuid4().hex[:7],
        "name": "별솔고등학교",
        "address": "서울특별시 별솔구 은하수로 12",
    }
    return await save_row(session, School(**(values | overrides)))


async def create_personal_student(session: AsyncSession, **overrides: object) -> User:
    values = {
        "role": Role.STUDENT,
        "account_type": AccountType.PERSONAL,
        "display_name": "Mina Lee",
        "language": Language.ENGLISH,
        "email": f"{uuid4().hex}@example.com",
    }
    return await save_row(session, User(**(values | overrides)))


async def create_school_student(session: AsyncSession, school: School, **overrides: object) -> User:
    values = {
        "role": Role.STUDENT,
        "account_type": AccountType.SCHOOL,
        "display_name": "Daniel Ahn",
        "language": Language.ENGLISH,
        "login_id": uuid4().hex[:12],
        "school_id": school.id,
        "grade": 2,
        "class_name": "3",
    }
    return await save_row(session, User(**(values | overrides)))


async def create_staff(session: AsyncSession, school: School, **overrides: object) -> User:
    values = {"role": Role.STAFF, "display_name": "Grace Park", "grade": None, "class_name": None}
    return await create_school_student(session, school, **(values | overrides))
