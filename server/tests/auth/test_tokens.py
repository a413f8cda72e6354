import jwt
from httpx import AsyncClient

from bellnote.auth.tokens import SESSION_LIFETIME
from bellnote.users.models import User
from tests.fakes import FakeClock
from tests.fixture_types import SignIn


async def test_sign_out_revokes_the_token(student_client: AsyncClient) -> None:
    await student_client.post("/auth/sign-out")

    assert (await student_client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(
    student_client: AsyncClient, student: User, sign_in: SignIn
) -> None:
    other_device = await sign_in(student)

    await student_client.post("/auth/sign-out")

    assert (await other_device.get("/me")).status_code == 200


async def test_expired_token_is_refused(student_client: AsyncClient, clock: FakeClock) -> None:
    clock.advance(SESSION_LIFETIME)

    assert (await student_client.get("/me")).status_code == 401


async def test_malformed_token_is_refused(client: AsyncClient) -> None:
    response = await client.get("/me", headers={"Authorization": "Bearer not-a-token"})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_token_signed_with_another_key_is_refused(student_client: AsyncClient) -> None:
    token = student_client.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    other_token = jwt.encode(claims, jwt.Key.load("another-key" * 4, "HS256"), "HS256")

    response = await student_client.get("/me", headers={"Authorization": f"Bearer {other_token}"})

    assert response.status_code == 401
