"""Every route in the OpenAPI file, for callers that have no right to use it."""

from collections.abc import Iterable

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.schools.models import School
from tests.access.routes import ALL_ROUTES, PUBLIC_ROUTES, STAFF_PATH_PATTERN, send_route
from tests.factories import create_personal_student, create_school_student, create_staff
from tests.fixture_types import SignIn

PROTECTED_ROUTES = [route for route in ALL_ROUTES if route not in PUBLIC_ROUTES]
STAFF_ROUTES = [route for route in ALL_ROUTES if STAFF_PATH_PATTERN.search(route)]


async def find_other_outcomes(
    client: AsyncClient, routes: Iterable[str], expected_code: str
) -> dict[str, str]:
    responses = {route: await send_route(client, route, {}) for route in routes}
    return {
        route: f"{response.status_code} {response.text}"
        for route, response in responses.items()
        if response.is_success or response.json()["code"] != expected_code
    }


async def test_anonymous_caller_is_unauthorized_on_every_protected_route(
    client: AsyncClient,
) -> None:
    assert await find_other_outcomes(client, PROTECTED_ROUTES, "unauthorized") == {}


@pytest.mark.parametrize("route", sorted(PUBLIC_ROUTES))
async def test_public_route_needs_no_token(client: AsyncClient, route: str) -> None:
    assert route in ALL_ROUTES
    assert (await send_route(client, route, {})).status_code != 401


async def test_temporary_password_allows_only_its_change_and_sign_out(
    session: AsyncSession, school: School, sign_in: SignIn
) -> None:
    client = await sign_in(await create_staff(session, school, must_change_password=True))
    routes = set(PROTECTED_ROUTES) - {"POST /auth/password", "POST /auth/sign-out"}

    assert await find_other_outcomes(client, routes, "password_change_required") == {}


async def test_school_student_is_forbidden_on_every_staff_route(
    session: AsyncSession, school: School, sign_in: SignIn
) -> None:
    client = await sign_in(await create_school_student(session, school))

    assert await find_other_outcomes(client, STAFF_ROUTES, "forbidden") == {}


async def test_personal_account_in_the_school_is_forbidden_on_every_school_route(
    session: AsyncSession, school: School, sign_in: SignIn
) -> None:
    user = await create_personal_student(session, school_id=school.id, grade=2, class_name="3")
    prefixes = ("/notices", "/assessments", "/clubs", "/submission-files")
    routes = [route for route in ALL_ROUTES if route.split()[1].startswith(prefixes)]

    assert await find_other_outcomes(await sign_in(user), routes + STAFF_ROUTES, "forbidden") == {}


async def test_staff_are_forbidden_on_every_note_chat_and_allergy_route(
    staff_client: AsyncClient,
) -> None:
    prefixes = ("/notes", "/library", "/bookmarks", "/uploads", "/threads", "/allergies")
    routes = [route for route in ALL_ROUTES if route.split()[1].startswith(prefixes)]

    assert await find_other_outcomes(staff_client, routes, "forbidden") == {}
