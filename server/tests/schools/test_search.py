import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.schools.names import build_search_text
from tests.factories import create_school


async def search_values(client: AsyncClient, query: str, field: str = "name") -> list[str]:
    response = await client.get("/schools", params={"q": query})
    return [school[field] for school in response.raise_for_status().json()["items"]]


@pytest.mark.parametrize(
    ("name", "abbreviation"),
    [
        ("들샘여자고등학교", "들샘여고"),
        ("들샘여자중학교", "들샘여중"),
        ("들샘중학교", "들샘중"),
        ("들샘외국어고등학교", "들샘외고"),
        ("들샘공업고등학교", "들샘공고"),
        ("들샘여자상업고등학교", "들샘여상"),
        ("들샘대학교사범대학부설고등학교", "들샘사대부고"),
        ("들샘대학교부속중학교", "들샘대부중"),
    ],
)
def test_abbreviation_is_a_form_of_the_name(name: str, abbreviation: str) -> None:
    assert f"|{abbreviation}|" in build_search_text(name, None)


async def test_abbreviated_name_ranks_above_longer_names(
    session: AsyncSession, student_client: AsyncClient
) -> None:
    for name in ["가들샘중학교", "들샘중앙중학교", "들샘중학교"]:
        await create_school(session, name=name)

    names = await search_values(student_client, "들샘중")

    assert names == ["들샘중학교", "들샘중앙중학교", "가들샘중학교"]


async def test_region_narrows_schools_of_one_name(
    session: AsyncSession, student_client: AsyncClient
) -> None:
    for address in ["대전광역시 오솔길 1", "부산광역시 등대길 7"]:
        await create_school(session, name="들샘중학교", address=address)

    assert await search_values(student_client, "부산 들샘중", "address") == ["부산광역시 등대길 7"]


@pytest.mark.usefixtures("school")
async def test_single_syllable_matches(student_client: AsyncClient) -> None:
    assert await search_values(student_client, "솔") == ["별솔고등학교"]


async def test_english_name_matches_in_any_case(
    session: AsyncSession, student_client: AsyncClient
) -> None:
    await create_school(session, name="들샘중학교", english_name="Deulsaem Middle School")

    assert await search_values(student_client, "DEULSAEM mid") == ["들샘중학교"]


@pytest.mark.usefixtures("school")
@pytest.mark.parametrize("query", ["", "%", "_", "|", "\\", "\x00"])
async def test_query_without_letters_matches_nothing(
    student_client: AsyncClient, query: str
) -> None:
    assert await search_values(student_client, query) == []
