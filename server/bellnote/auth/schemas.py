from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from bellnote.schemas import ApiModel
from bellnote.users.models import Language
from bellnote.users.schemas import UserResponse

MAX_EMAIL_LENGTH = 254
MAX_LOGIN_ID_LENGTH = 40
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

EmailAddress = Annotated[EmailStr, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(str.lower)]
EnteredPassword = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class EmailCodeRequest(ApiModel):
    email: EmailAddress
    language: Language | None = None


class VerifyCodeRequest(EmailCodeRequest):
    code: str = Field(pattern=r"^[0-9]{6}$")


class SchoolSignInRequest(ApiModel):
    login_id: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, to_lower=True, min_length=1, max_length=MAX_LOGIN_ID_LENGTH
        ),
    ]
    password: EnteredPassword


class PasswordChangeRequest(ApiModel):
    current_password: EnteredPassword
    new_password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)


class SignInResponse(ApiModel):
    token: str
    user: UserResponse
    must_change_password: bool
