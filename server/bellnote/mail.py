from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

from bellnote.config import Settings

# Below the app's 15 s request timeout, so that the user sees the reason.
SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    """The SMTP server is unreachable or refused the message."""


class Mailer(Protocol):
    async def send_mail(self, recipient: str, subject: str, text: str) -> None: ...


class SmtpMailer:
    """Sends through `smtp://` (STARTTLS, mandatory with credentials) or `smtps://` (TLS)."""

    def __init__(self, smtp_url: str, settings: Settings) -> None:
        self.url = urlsplit(smtp_url)
        self.domain = urlsplit(settings.public_url).hostname
        self.sender = settings.mail_sender or f"Bellnote <no-reply@{self.domain}>"

    async def send_mail(self, recipient: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self.domain)
        message.set_content(text)
        uses_implicit_tls = self.url.scheme == "smtps"
        try:
            await aiosmtplib.send(
                message,
                hostname=self.url.hostname,
                port=self.url.port,
                username=unquote(self.url.username) if self.url.username else None,
                password=unquote(self.url.password) if self.url.password else None,
                use_tls=uses_implicit_tls,
                start_tls=True if self.url.username and not uses_implicit_tls else None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from error
