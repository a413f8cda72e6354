import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from httpx import AsyncClient
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.auth.email_sign_in import CLIENT_LIMIT
from bellnote.rate_limits import consume_rate_limit
from dev.fake_mailer import FakeMailer
from tests.auth.helpers import (
    EMAIL,
    build_bearer_headers,
    post_email_code,
    post_verify,
    request_code,
)
from tests.fakes import FakeClock

CLIENT_HOST = "127.0.0.1"


def get_wrong_code(code: str) -> str:
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
async def code(client: AsyncClient, mailer: FakeMailer) -> str:
    return await request_code(client, mailer)


async def test_correct_code_creates_a_personal_account(client: AsyncClient, code: str) -> None:
    response = await post_verify(client, code)

    profile = (await client.get("/me", headers=build_bearer_headers(response))).json()
    assert (profile["email"], profile["accountType"]) == (EMAIL, "personal")


async def test_address_in_another_case_opens_the_same_account(
    client: AsyncClient, mailer: FakeMailer, code: str
) -> None:
    first = await post_verify(client, code)

    second = await post_verify(client, await request_code(client, mailer, EMAIL.upper()))

    assert second.json()["user"]["id"] == first.json()["user"]["id"]


@pytest.mark.parametrize(("language", "expected"), [("ko", "로그인 코드"), ("en", "sign-in code")])
async def test_mail_uses_the_requested_language(
    client: AsyncClient, mailer: FakeMailer, language: str, expected: str
) -> None:
    await client.post("/auth/email-code", json={"email": EMAIL, "language": language})

    assert expected in mailer.messages[0].subject


@pytest.mark.parametrize("email", ["", "mina", "a@b", "a@example.com\r\nBcc: b@example.com"])
async def test_invalid_address_is_refused(client: AsyncClient, email: str) -> None:
    response = await post_email_code(client, email)

    assert response.json()["details"]["fields"][0]["field"] == "email"


async def test_code_is_valid_just_before_ten_minutes(
    client: AsyncClient, clock: FakeClock, code: str
) -> None:
    clock.advance(timedelta(minutes=9, seconds=59))

    assert (await post_verify(client, code)).status_code == 200


async def test_code_expires_at_ten_minutes(
    client: AsyncClient, clock: FakeClock, code: str
) -> None:
    clock.advance(timedelta(minutes=10))

    assert (await post_verify(client, code)).json()["code"] == "code_expired"


async def test_wrong_code_reports_the_remaining_attempts(client: AsyncClient, code: str) -> None:
    body = (await post_verify(client, get_wrong_code(code))).json()

    assert (body["code"], body["details"]) == ("invalid_code", {"remainingAttemptCount": 4})


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(
    client: AsyncClient, code: str, wrong_attempt_count: int, expected_status: int
) -> None:
    for _ in range(wrong_attempt_count):
        await post_verify(client, get_wrong_code(code))

    assert (await post_verify(client, code)).status_code == expected_status


async def test_parallel_requests_get_five_attempts_in_total(client: AsyncClient, code: str) -> None:
    responses = await asyncio.gather(
        *(post_verify(client, get_wrong_code(code)) for _ in range(15))
    )

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"invalid_code": 5, "too_many_code_attempts": 10}


async def test_parallel_requests_use_a_code_once(client: AsyncClient, code: str) -> None:
    responses = await asyncio.gather(*(post_verify(client, code) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}


async def test_code_is_refused_for_another_address(client: AsyncClient, code: str) -> None:
    assert (await post_verify(client, code, "noah@example.com")).status_code == 400


async def test_new_code_restores_the_attempts(
    client: AsyncClient, mailer: FakeMailer, code: str
) -> None:
    for _ in range(5):
        await post_verify(client, get_wrong_code(code))

    response = await post_verify(client, await request_code(client, mailer))

    assert response.status_code == 200


async def test_database_holds_neither_the_code_nor_the_address(
    session: AsyncSession, code: str
) -> None:
    row = (await session.execute(text("SELECT * FROM email_codes"))).one()

    assert not {code, EMAIL} & set(row)


async def test_parallel_requests_send_five_codes_to_one_address(
    client: AsyncClient, mailer: FakeMailer
) -> None:
    responses = await asyncio.gather(*(post_email_code(client) for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 3}
    assert len(mailer.messages) == 5


async def test_address_limit_ends_after_the_reported_delay(
    client: AsyncClient, clock: FakeClock
) -> None:
    for _ in range(6):
        response = await post_email_code(client)

    clock.advance(timedelta(seconds=int(response.headers["Retry-After"])))

    assert (await post_email_code(client)).status_code == 204


@pytest.mark.parametrize(("sent_count", "expected_status"), [(1500, 204), (2000, 429)])
async def test_client_limit_admits_a_whole_school(
    client: AsyncClient,
    session: AsyncSession,
    clock: FakeClock,
    sent_count: int,
    expected_status: int,
) -> None:
    await consume_rate_limit(session, CLIENT_LIMIT, CLIENT_HOST, clock.now(), sent_count)
    await session.commit()

    assert (await post_email_code(client)).status_code == expected_status
