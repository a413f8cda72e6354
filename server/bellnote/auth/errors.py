"""Sign-in refusals. None is a 401, which the app reserves for an invalid token."""

from bellnote.errors import BadRequestError, ForbiddenError, ServiceUnavailableError


class InvalidCodeError(BadRequestError):
    code = "invalid_code"
    message = "That code is not correct."


class CodeExpiredError(BadRequestError):
    code = "code_expired"
    message = "That code has expired. Request a new one."


class TooManyCodeAttemptsError(BadRequestError):
    code = "too_many_code_attempts"
    message = "Too many wrong tries. Request a new code."


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"
    message = "The code could not be sent. Check the address and try again."


class InvalidCredentialsError(BadRequestError):
    code = "invalid_credentials"
    message = "The ID or password is not correct."


class AccountDeactivatedError(ForbiddenError):
    code = "account_deactivated"
    message = "Your school has deactivated this account."


class WrongCurrentPasswordError(BadRequestError):
    code = "wrong_current_password"
    message = "The current password is not correct."


class PasswordUnchangedError(BadRequestError):
    code = "password_unchanged"
    message = "Choose a password that differs from the current one."


class PasswordTooCommonError(BadRequestError):
    code = "password_too_common"
    message = "That password is too easy to guess."
