import os

import pytest
from typer.testing import CliRunner

from bellnote.cli import app
from bellnote.config import ConfigurationError, ProductionSettings, load_settings

REQUIRED_VARIABLES = {
    "BELLNOTE_DATABASE_URL": "postgresql://bellnote@127.0.0.1/bellnote",
    "BELLNOTE_SECRET_KEY": "3f1c9a7e5b2d48f0a6c4e8b1d7f3a9c5",
    "BELLNOTE_PUBLIC_URL": "https://bellnote.test",
    "BELLNOTE_MEDIA_DIRECTORY": "/var/lib/bellnote",
    "BELLNOTE_SMTP_URL": "smtp://127.0.0.1",
    "BELLNOTE_AI_PROVIDER": "anthropic",
    "BELLNOTE_AI_MODEL": "model-name",
    "BELLNOTE_AI_API_KEY": "key-7e5b2d48",
}


@pytest.fixture(autouse=True)
def production_environment(monkeypatch: pytest.MonkeyPatch) -> None:
    for name in [name for name in os.environ if name.startswith("BELLNOTE_")]:
        monkeypatch.delenv(name)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_setting_is_named(monkeypatch: pytest.MonkeyPatch, name: str) -> None:
    monkeypatch.setenv(name, "")

    with pytest.raises(ConfigurationError, match=name):
        load_settings(ProductionSettings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("BELLNOTE_SECRET_KEY", "change-me-change-me-change-me-change-me"),
        ("BELLNOTE_SECRET_KEY", "insecure-key-for-development-only"),
        ("BELLNOTE_SECRET_KEY", "3f1c9a7e"),
        ("BELLNOTE_AI_API_KEY", "<api key>"),
        ("BELLNOTE_AI_API_KEY", "your-api-key"),
        ("BELLNOTE_SMTP_URL", "smtp://mail.example.com"),
        ("BELLNOTE_DATABASE_URL", "mysql://bellnote:secret@127.0.0.1/bellnote"),
    ],
)
def test_unusable_setting_is_named_without_its_value(
    monkeypatch: pytest.MonkeyPatch, name: str, value: str
) -> None:
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=name) as raised:
        load_settings(ProductionSettings)

    assert value not in str(raised.value)


def test_mail_sender_with_a_display_name_is_accepted(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("BELLNOTE_MAIL_SENDER", "Bellnote <mail@bellnote.test>")

    assert load_settings(ProductionSettings).mail_sender == "Bellnote <mail@bellnote.test>"


@pytest.mark.parametrize("command", ["serve", "worker"])
def test_command_refuses_to_start_without_a_setting(
    monkeypatch: pytest.MonkeyPatch, command: str
) -> None:
    monkeypatch.delenv("BELLNOTE_SECRET_KEY")

    result = CliRunner().invoke(app, [command])

    assert result.exit_code == 1
    assert "BELLNOTE_SECRET_KEY" in result.stderr
