from collections.abc import Sequence

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.schools.models import School
from bellnote.schools.names import SEPARATOR, list_bigrams, normalize_search_term

MAX_RESULT_COUNT = 30


def match_pattern(parameter_name: str) -> ColumnElement[bool]:
    return School.search_text.like(bindparam(parameter_name))


RANKED_SCHOOLS = (
    select(School)
    .order_by(
        match_pattern("exact").desc(),
        (School.level == "elementary"),
        match_pattern("prefix").desc(),
        func.length(School.name),
        School.name,
        School.address,
    )
    .limit(MAX_RESULT_COUNT)
)
SCHOOLS_BY_NAME = RANKED_SCHOOLS.where(
    School.search_bigrams.contains(bindparam("bigrams")), match_pattern("substring")
)


def build_parameters(term: str) -> dict[str, object]:
    return {
        "bigrams": list_bigrams(term),
        "exact": f"%{SEPARATOR}{term}{SEPARATOR}%",
        "prefix": f"%{SEPARATOR}{term}%",
        "substring": f"%{term}%",
    }


async def search_schools(session: AsyncSession, query: str) -> Sequence[School]:
    """Match `query` against names, or else its words against name and address ("대전 삼성중")."""
    terms = [term for word in query.split() if (term := normalize_search_term(word))]
    if not terms:
        return []
    schools = (await session.scalars(SCHOOLS_BY_NAME, build_parameters("".join(terms)))).all()
    if schools or len(terms) == 1:
        return schools
    statement = RANKED_SCHOOLS.where(
        *(School.search_text.contains(term) | School.address.contains(term) for term in terms)
    )
    return (await session.scalars(statement, build_parameters(terms[-1]))).all()
