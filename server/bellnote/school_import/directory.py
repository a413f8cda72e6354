from collections.abc import Mapping
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Text, any_, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.school_import.parser import ParsedSchool, SchoolKey
from bellnote.schools.models import School
from bellnote.schools.names import build_search_text, list_bigrams


class SavedSchools(NamedTuple):
    ids: list[UUID]
    new_count: int
    updated_count: int


def build_school_values(school: ParsedSchool) -> dict[str, object]:
    text = build_search_text(school.name, school.english_name)
    return {**school._asdict(), "search_text": text, "search_bigrams": list_bigrams(text)}


async def load_schools(
    session: AsyncSession, keys: Mapping[SchoolKey, object]
) -> dict[SchoolKey, tuple[UUID, ParsedSchool]]:
    school_codes = literal([key.school_code for key in keys], ARRAY(Text))
    rows = await session.execute(
        select(
            School.office_code,
            School.school_code,
            School.id,
            School.name,
            School.level,
            School.english_name,
            School.address,
        ).where(School.school_code == any_(school_codes))
    )
    schools = {SchoolKey(*row[:2]): (row.id, ParsedSchool(*row[3:])) for row in rows}
    return {key: school for key, school in schools.items() if key in keys}


async def save_schools(
    session: AsyncSession, schools: Mapping[SchoolKey, ParsedSchool], *, updates_existing: bool
) -> SavedSchools:
    """Create the unknown `schools`. A blank value in the file never erases a stored one."""
    stored_schools = await load_schools(session, schools)
    new_rows = [
        {**key._asdict(), **build_school_values(school)}
        for key, school in sorted(schools.items())
        if key not in stored_schools
    ]
    changed_rows = []
    for key, (school_id, stored_school) in stored_schools.items():
        values = {name: value for name, value in schools[key]._asdict().items() if value}
        school = stored_school._replace(**values)
        if updates_existing and school != stored_school:
            changed_rows.append({"id": school_id, **build_school_values(school)})

    if changed_rows:
        await session.execute(update(School), changed_rows)
    if new_rows:
        statement = insert(School).on_conflict_do_nothing().execution_options(render_nulls=True)
        await session.execute(statement, new_rows)
        stored_schools = await load_schools(session, schools)
    school_ids = [school_id for school_id, _ in stored_schools.values()]
    return SavedSchools(school_ids, len(new_rows), len(changed_rows))
