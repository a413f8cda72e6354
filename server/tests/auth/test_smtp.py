"""Sign-in mail over real SMTP, against a server on the loopback interface."""

from collections.abc import AsyncIterator

import pytest
from httpx import AsyncClient

from bellnote.config import Settings
from bellnote.mail import MailDeliveryError, SmtpMailer
from tests.auth.helpers import EMAIL, extract_code, post_email_code, post_verify
from tests.smtp_server import SmtpServer, run_smtp_server


@pytest.fixture
async def smtp_server() -> AsyncIterator[SmtpServer]:
    async with run_smtp_server() as server:
        yield server


@pytest.fixture
def mailer(smtp_server: SmtpServer, settings: Settings) -> SmtpMailer:
    return SmtpMailer(f"smtp://127.0.0.1:{smtp_server.port}", settings)


async def test_delivered_code_signs_in(client: AsyncClient, smtp_server: SmtpServer) -> None:
    await post_email_code(client)

    response = await post_verify(client, extract_code(smtp_server.messages[0].get_content()))

    assert response.status_code == 200


async def test_message_has_sender_recipient_and_korean_subject(
    client: AsyncClient, smtp_server: SmtpServer
) -> None:
    await post_email_code(client)

    message = smtp_server.messages[0]
    assert (message["From"], message["To"]) == ("Bellnote <no-reply@bellnote.test>", EMAIL)
    assert message["Subject"].startswith("벨노트 로그인 코드")


async def test_refused_message_is_reported(client: AsyncClient, smtp_server: SmtpServer) -> None:
    smtp_server.reply = "451 Try again later"

    response = await post_email_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_failed_delivery_keeps_the_previous_code(
    client: AsyncClient, smtp_server: SmtpServer
) -> None:
    await post_email_code(client)
    smtp_server.reply = "451 Try again later"
    await post_email_code(client)

    response = await post_verify(client, extract_code(smtp_server.messages[0].get_content()))

    assert response.status_code == 200


async def test_failed_deliveries_do_not_use_the_address_limit(
    client: AsyncClient, smtp_server: SmtpServer
) -> None:
    smtp_server.reply = "451 Try again later"
    for _ in range(5):
        await post_email_code(client)
    smtp_server.reply = "250 OK"

    assert (await post_email_code(client)).status_code == 204


async def test_credentials_require_tls(smtp_server: SmtpServer, settings: Settings) -> None:
    mailer = SmtpMailer(f"smtp://user:secret@127.0.0.1:{smtp_server.port}", settings)

    with pytest.raises(MailDeliveryError) as raised:
        await mailer.send_mail(EMAIL, "Subject", "Text")

    assert "STARTTLS" in str(raised.value.__cause__)
