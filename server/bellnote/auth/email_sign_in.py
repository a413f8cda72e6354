"""Personal accounts: sign-in with a one-time code sent by email."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.auth import errors
from bellnote.auth.models import EmailCode
from bellnote.config import Settings
from bellnote.mail import MailDeliveryError
from bellnote.rate_limits import RateLimit, consume_rate_limit, refund_rate_limit, reset_rate_limit
from bellnote.users.models import AccountType, Language, Role, User
from bellnote.users.schemas import MAX_DISPLAY_NAME_LENGTH

logger = logging.getLogger(__name__)

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPT_COUNT = 5

ADDRESS_LIMITS = (
    RateLimit("email_code_per_address", 5, timedelta(minutes=15)),
    # With 5 tries per code, this bounds guessing at 100 of 1,000,000 codes a day.
    RateLimit("email_code_per_address_daily", 20, timedelta(days=1)),
)
# A school shares one IP address, and all of its students may sign in during one lesson.
CLIENT_LIMIT = RateLimit("email_code_per_client", 2000, timedelta(hours=1))

MAIL_TEMPLATES = {
    Language.KOREAN: (
        "벨노트 로그인 코드: {code}",
        "벨노트 로그인 코드: {code}\n\n{minutes}분 안에 앱에 입력해 주세요. "
        "다른 사람에게는 알려 주지 마세요.\n직접 요청하지 않았다면 이 메일은 무시해도 돼요.\n",
    ),
    Language.ENGLISH: (
        "Your Bellnote sign-in code: {code}",
        "Your Bellnote sign-in code is {code}.\n\nEnter it in the app within {minutes} minutes, "
        "and do not share it.\nIf you did not request it, you can ignore this email.\n",
    ),
}


async def send_code(
    session: AsyncSession, adapters: Adapters, email: str, language: Language, client_host: str
) -> None:
    """Email a new code, which replaces any earlier code of the address."""
    now = adapters.clock.now()
    email_digest = compute_digest(adapters.settings, email)
    await consume_rate_limit(session, CLIENT_LIMIT, client_host, now)
    for limit in ADDRESS_LIMITS:
        await consume_rate_limit(session, limit, email_digest, now)
    await session.commit()

    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}d}"
    subject, text = (
        template.format(code=code, minutes=CODE_LIFETIME_MINUTES)
        for template in MAIL_TEMPLATES[language]
    )
    try:
        await adapters.mailer.send_mail(email, subject, text)
    except MailDeliveryError as error:
        logger.exception("Sign-in code was not sent")
        for limit in ADDRESS_LIMITS:
            await refund_rate_limit(session, limit, email_digest)
        await session.commit()
        raise errors.MailUnavailableError from error

    # Stored after delivery, so that a failed send leaves the previous code valid.
    values = {
        "code_digest": compute_digest(adapters.settings, f"{email}:{code}"),
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(EmailCode)
        .values(email_digest=email_digest, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email_digest], set_=values)
    )


async def verify_code(
    session: AsyncSession, adapters: Adapters, email: str, code: str, language: Language
) -> User:
    """Consume the code and return the address's account, creating it at the first sign-in."""
    # The row lock serializes parallel attempts.
    stored_code = await session.get(
        EmailCode, compute_digest(adapters.settings, email), with_for_update=True
    )
    if stored_code is None or stored_code.expires_at <= adapters.clock.now():
        raise errors.CodeExpiredError
    if stored_code.attempt_count >= MAX_CODE_ATTEMPT_COUNT:
        raise errors.TooManyCodeAttemptsError
    code_digest = compute_digest(adapters.settings, f"{email}:{code}")
    if not hmac.compare_digest(stored_code.code_digest, code_digest):
        stored_code.attempt_count += 1
        # The error response would roll the increment back.
        await session.commit()
        remaining_count = MAX_CODE_ATTEMPT_COUNT - stored_code.attempt_count
        raise errors.InvalidCodeError(details={"remainingAttemptCount": remaining_count})
    await session.delete(stored_code)
    return await _get_or_create_user(session, email, language)


async def delete_address_records(session: AsyncSession, settings: Settings, email: str) -> None:
    email_digest = compute_digest(settings, email)
    await session.execute(delete(EmailCode).where(EmailCode.email_digest == email_digest))
    for limit in ADDRESS_LIMITS:
        await reset_rate_limit(session, limit, email_digest)


def compute_digest(settings: Settings, text: str) -> str:
    """Use a keyed hash, since a plain hash of six digits is reversed by enumeration."""
    secret_key = settings.secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), text.encode(), "sha256").hexdigest()


async def _get_or_create_user(session: AsyncSession, email: str, language: Language) -> User:
    user = await session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(
            role=Role.STUDENT,
            account_type=AccountType.PERSONAL,
            email=email,
            display_name=email.partition("@")[0][:MAX_DISPLAY_NAME_LENGTH],
            language=language,
        )
        session.add(user)
        await session.flush()
    return user
