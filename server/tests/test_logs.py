import logging

import pytest
from httpx import AsyncClient
from sqlalchemy import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.logs import RedactingFormatter
from bellnote.users.models import User

PRIVATE_TEXT = "private-text"

logger = logging.getLogger("bellnote.test")


@pytest.fixture(autouse=True)
def production_formatter(caplog: pytest.LogCaptureFixture, monkeypatch: pytest.MonkeyPatch) -> None:
    caplog.set_level(logging.INFO, "bellnote")
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


@pytest.mark.parametrize(
    ("url", "expected_text"),
    [
        (f"/accounts/{PRIVATE_TEXT}", "GET /accounts/{account_id} 403"),
        (f"/accounts?q={PRIVATE_TEXT}", "GET /accounts 403"),
        (f"/{PRIVATE_TEXT}", "GET (no route) 404"),
    ],
)
async def test_access_log_has_the_route_and_not_the_url(
    student_client: AsyncClient, caplog: pytest.LogCaptureFixture, url: str, expected_text: str
) -> None:
    await student_client.get(url)

    assert expected_text in caplog.text
    assert PRIVATE_TEXT not in caplog.text


async def test_database_error_has_its_state_and_not_the_row(
    session: AsyncSession, caplog: pytest.LogCaptureFixture
) -> None:
    try:
        await session.execute(insert(User).values(display_name=PRIVATE_TEXT))
    except IntegrityError:
        logger.exception("Insert failed")

    assert "NotNullViolation sqlstate=23502" in caplog.text
    assert PRIVATE_TEXT not in caplog.text


def test_exception_argument_is_reduced_to_its_type(caplog: pytest.LogCaptureFixture) -> None:
    logger.warning("Failed: %s", ValueError(PRIVATE_TEXT))

    assert caplog.text == "Failed: builtins.ValueError\n"


def test_exception_group_has_its_members_without_messages(caplog: pytest.LogCaptureFixture) -> None:
    logger.error("Failed", exc_info=ExceptionGroup(PRIVATE_TEXT, [KeyError(PRIVATE_TEXT)]))

    assert "KeyError" in caplog.text
    assert PRIVATE_TEXT not in caplog.text
