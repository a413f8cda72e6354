import asyncio
import unicodedata
from collections import Counter
from datetime import timedelta

import pytest
from httpx import AsyncClient, Response
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.auth.passwords import hash_password
from bellnote.schools.models import School
from bellnote.users.models import User
from tests.auth.helpers import build_bearer_headers, post_school_sign_in
from tests.factories import create_school_student
from tests.fakes import FakeClock

LOGIN_ID = "s26k7m4x"
TEMPORARY_PASSWORD = "k7m4-x9pa-3wce"
NEW_PASSWORD = "green window seat"


@pytest.fixture
async def school_student(session: AsyncSession, school: School) -> User:
    return await create_school_student(
        session,
        school,
        login_id=LOGIN_ID,
        password_hash=await hash_password(TEMPORARY_PASSWORD),
        must_change_password=True,
    )


pytestmark = pytest.mark.usefixtures("school_student")


async def post_password(
    client: AsyncClient, new_password: str, current_password: str = TEMPORARY_PASSWORD
) -> Response:
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/password", json=body)


async def fail_sign_ins(client: AsyncClient, login_id: str, count: int) -> list[Response]:
    return await asyncio.gather(*(post_school_sign_in(client, login_id, "x") for _ in range(count)))


async def test_first_sign_in_requires_a_password_change(client: AsyncClient) -> None:
    response = await post_school_sign_in(client, LOGIN_ID, TEMPORARY_PASSWORD)

    assert response.json()["mustChangePassword"] is True


async def test_login_id_ignores_case_and_surrounding_spaces(client: AsyncClient) -> None:
    response = await post_school_sign_in(client, f" {LOGIN_ID.upper()} ", TEMPORARY_PASSWORD)

    assert response.status_code == 200


async def test_unknown_id_and_wrong_password_get_the_same_response(client: AsyncClient) -> None:
    unknown_id = await post_school_sign_in(client, "nobody", TEMPORARY_PASSWORD)
    wrong_password = await post_school_sign_in(client, LOGIN_ID, "wrong")

    assert unknown_id.json() == wrong_password.json()
    assert unknown_id.json()["code"] == "invalid_credentials"


async def test_deactivated_account_cannot_sign_in(
    client: AsyncClient, session: AsyncSession, school_student: User
) -> None:
    school_student.is_active = False
    await session.commit()

    response = await post_school_sign_in(client, LOGIN_ID, TEMPORARY_PASSWORD)

    assert response.json()["code"] == "account_deactivated"


async def test_parallel_failures_get_ten_attempts_in_total(client: AsyncClient) -> None:
    responses = await fail_sign_ins(client, LOGIN_ID, 13)

    assert Counter(response.status_code for response in responses) == {400: 10, 429: 3}


async def test_throttle_ends_after_fifteen_minutes(client: AsyncClient, clock: FakeClock) -> None:
    await fail_sign_ins(client, LOGIN_ID, 10)
    throttled = await post_school_sign_in(client, LOGIN_ID, TEMPORARY_PASSWORD)
    clock.advance(timedelta(minutes=15))

    accepted = await post_school_sign_in(client, LOGIN_ID, TEMPORARY_PASSWORD)

    assert (throttled.status_code, accepted.status_code) == (429, 200)


async def test_throttled_account_does_not_affect_others_on_the_same_ip_address(
    client: AsyncClient,
) -> None:
    await fail_sign_ins(client, "classmate", 11)

    assert (await post_school_sign_in(client, LOGIN_ID, TEMPORARY_PASSWORD)).status_code == 200


async def test_password_change_returns_a_token_with_full_access(
    client: AsyncClient, school_student_client: AsyncClient
) -> None:
    response = await post_password(school_student_client, NEW_PASSWORD)

    assert (await client.get("/me", headers=build_bearer_headers(response))).status_code == 200


async def test_password_change_revokes_earlier_tokens(school_student_client: AsyncClient) -> None:
    await post_password(school_student_client, NEW_PASSWORD)

    assert (await school_student_client.get("/me")).status_code == 401


async def test_password_change_invalidates_the_temporary_password(
    client: AsyncClient, school_student_client: AsyncClient
) -> None:
    await post_password(school_student_client, NEW_PASSWORD)

    assert (await post_school_sign_in(client, LOGIN_ID, TEMPORARY_PASSWORD)).status_code == 400


async def test_long_hangul_password_matches_in_decomposed_form(
    client: AsyncClient, school_student_client: AsyncClient
) -> None:
    password = "가을하늘공활한데높고구름없이" * 2
    await post_password(school_student_client, password)

    response = await post_school_sign_in(client, LOGIN_ID, unicodedata.normalize("NFD", password))

    assert response.json()["mustChangePassword"] is False


@pytest.mark.parametrize(
    ("new_password", "expected_code"),
    [
        ("short", "invalid_request"),
        (TEMPORARY_PASSWORD, "password_unchanged"),
        (LOGIN_ID, "password_too_common"),
        ("12345678", "password_too_common"),
        ("aaaaaaaa", "password_too_common"),
    ],
)
async def test_unsuitable_new_password_is_refused(
    school_student_client: AsyncClient, new_password: str, expected_code: str
) -> None:
    response = await post_password(school_student_client, new_password)

    assert response.json()["code"] == expected_code


async def test_wrong_current_password_is_refused(school_student_client: AsyncClient) -> None:
    response = await post_password(school_student_client, NEW_PASSWORD, current_password="wrong")

    assert response.json()["code"] == "wrong_current_password"


async def test_personal_account_cannot_set_a_password(student_client: AsyncClient) -> None:
    assert (await post_password(student_client, NEW_PASSWORD)).status_code == 403
