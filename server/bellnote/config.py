"""Settings, read from BELLNOTE_* environment variables."""

import re
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

ENVIRONMENT_PREFIX = "BELLNOTE_"
MIN_SECRET_KEY_LENGTH = 32
PLACEHOLDER_PATTERN = re.compile(
    r"change[-_ ]?me|replace[-_ ]?me|placeholder|insecure|^your[-_ ]|^todo$|^x+$|\.\.\.|<[^@]*>"
    r"|\bexample\.(com|org|net)\b",
    re.IGNORECASE,
)

AiProvider = Literal["openai", "anthropic"]
HttpUrlText = Annotated[str, Field(pattern=r"^https?://[^/\s]+")]
SmtpUrlText = Annotated[str, Field(pattern=r"^smtps?://[^/\s]+")]


class ConfigurationError(Exception):
    """A setting is missing or invalid. The message names each variable and omits its value."""


class DatabaseSettings(BaseSettings):
    """The only setting that migrations and the operator CLI need."""

    model_config = SettingsConfigDict(
        env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgresql://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    public_url: HttpUrlText
    media_directory: Path
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=0, le=65535)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    database_pool_size: int = Field(default=10, ge=1)

    smtp_url: SmtpUrlText | None = Field(default=None, repr=False)
    mail_sender: str | None = None

    broker_url: str | None = Field(default=None, repr=False)
    worker_concurrency: int = Field(default=8, ge=1)
    job_lease_seconds: float = Field(default=30, gt=0)
    job_sweep_interval_seconds: float = Field(default=10, gt=0)

    ai_provider: AiProvider | None = None
    ai_model: str | None = None
    ai_base_url: HttpUrlText | None = None
    ai_api_key: SecretStr | None = None

    # The apps that may open share links. The SHA-256 fingerprints are separated by commas.
    ios_app_id: str | None = None
    android_package_name: str | None = None
    android_cert_fingerprints: str | None = None

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, value: str) -> str:
        return value.rstrip("/")


class ProductionSettings(Settings):
    """Requires every external service and refuses placeholder values."""

    smtp_url: SmtpUrlText = Field(repr=False)
    ai_provider: AiProvider
    ai_model: str
    ai_api_key: SecretStr

    @field_validator("*", mode="before")
    @classmethod
    def reject_placeholder(cls, value: object) -> object:
        if isinstance(value, str) and PLACEHOLDER_PATTERN.search(value):
            raise ValueError("the value is a placeholder")
        return value


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"  {ENVIRONMENT_PREFIX}{str(problem['loc'][0]).upper()}: {problem['msg']}"
            for problem in error.errors()
        ]
        raise ConfigurationError("\n".join(["Invalid settings:", *problems])) from None
