"""Look-ups of catalogue standards and students' topics."""

import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.standards.models import Standard


@dataclass(frozen=True)
class Course:
    name: str
    grade: str | None
    edition: str | None

    @property
    def label(self) -> str:
        """A unique name: middle school, high school and editions reuse course names."""
        return f"{self.name} ({', '.join(filter(None, [self.grade, self.edition]))})"


def normalize_name(name: str) -> str:
    """Return the key under which spellings that differ in case or spacing are one name."""
    return "".join(unicodedata.normalize("NFKC", name).casefold().split())


async def get_statements(session: AsyncSession, codes: Iterable[str]) -> dict[str, str]:
    """Return the text that students see for each code, of a standard or of a topic."""
    rows = await session.execute(
        select(Standard.code, Standard.statement).where(Standard.code.in_(set(codes)))
    )
    return {row.code: row.statement for row in rows}


async def get_or_create_topic(session: AsyncSession, user_id: UUID, subject: str, name: str) -> str:
    """Return the code of the student's topic `name` in `subject`."""
    topic_id = uuid5(user_id, f"{normalize_name(subject)}\n{normalize_name(name)}")
    code = f"topic-{topic_id.hex}"
    await session.execute(
        insert(Standard)
        .values(code=code, user_id=user_id, course=subject, statement=name)
        .on_conflict_do_nothing()
    )
    return code


async def copy_topics(session: AsyncSession, user_id: UUID, codes: Iterable[str]) -> dict[str, str]:
    """Map `codes` to those that `user_id` may use, creating their own copy of each topic."""
    standards = await session.scalars(select(Standard).where(Standard.code.in_(set(codes))))
    return {
        standard.code: standard.code
        if standard.user_id is None
        else await get_or_create_topic(session, user_id, standard.course, standard.statement)
        for standard in standards.all()
    }


async def list_topic_names(session: AsyncSession, user_id: UUID, subject: str) -> list[str]:
    names = await session.scalars(
        select(Standard.statement)
        .where(Standard.user_id == user_id, Standard.course == subject)
        .order_by(Standard.statement)
    )
    return list(names)


async def list_courses(session: AsyncSession) -> list[Course]:
    columns = (Standard.course, Standard.grade, Standard.edition)
    rows = await session.execute(
        select(*columns).where(Standard.user_id.is_(None)).distinct().order_by(*columns)
    )
    return [Course(name, grade, edition) for name, grade, edition in rows]


async def list_course_standards(session: AsyncSession, course: Course) -> list[Standard]:
    standards = await session.scalars(
        select(Standard)
        .where(
            Standard.course == course.name,
            Standard.grade == course.grade,
            Standard.edition == course.edition,
        )
        .order_by(Standard.code)
    )
    return list(standards)
