import asyncio

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession
from typer.testing import CliRunner, Result

from bellnote.cli import app
from bellnote.schools.models import School
from tests.auth.helpers import post_school_sign_in
from tests.factories import create_school


@pytest.fixture(autouse=True)
def database_environment(monkeypatch: pytest.MonkeyPatch, database_url: str) -> None:
    monkeypatch.setenv("BELLNOTE_DATABASE_URL", database_url)


async def run_create_staff(*options: str) -> Result:
    arguments = ["create-staff", "--name", "박지현", *options]
    return await asyncio.to_thread(CliRunner().invoke, app, arguments)


async def test_printed_credentials_sign_in(client: AsyncClient, school: School) -> None:
    result = await run_create_staff("--school", school.school_code)
    printed = dict(line.split(": ") for line in result.stdout.splitlines())

    response = await post_school_sign_in(client, printed["Login ID"], printed["Temporary password"])

    user = response.json()["user"]
    assert (user["role"], user["schoolId"]) == ("staff", str(school.id))


async def test_shared_school_name_lists_the_codes(session: AsyncSession, school: School) -> None:
    namesake = await create_school(session)

    result = await run_create_staff("--school", school.name)

    assert result.exit_code == 1
    assert f"--school {namesake.school_code}" in result.stderr


async def test_unknown_school_names_the_import_command() -> None:
    result = await run_create_staff("--school", "0000000")

    assert result.exit_code == 1
    assert "import-school-data" in result.stderr
