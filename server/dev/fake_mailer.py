from dataclasses import dataclass


@dataclass(frozen=True)
class SentMail:
    to: str
    subject: str
    text: str


class FakeMailer:
    """Keeps messages in memory, oldest first."""

    def __init__(self) -> None:
        self.messages: list[SentMail] = []

    async def send_mail(self, recipient: str, subject: str, text: str) -> None:
        self.messages.append(SentMail(recipient, subject, text))
