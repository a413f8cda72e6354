from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.accounts.schemas import Credential, NewStaffAccount
from bellnote.accounts.service import create_staff_account
from bellnote.command_support import exit_with_error, run_in_transaction
from bellnote.errors import ConflictError, NotFoundError
from bellnote.schools.models import School

commands = typer.Typer()


async def find_school(session: AsyncSession, code_or_name: str, office_code: str | None) -> School:
    statement = select(School).where(
        (School.school_code == code_or_name) | (School.name == code_or_name)
    )
    if office_code is not None:
        statement = statement.where(School.office_code == office_code)
    schools = (await session.scalars(statement)).all()
    if not schools:
        raise NotFoundError(
            f"No school has the code or name {code_or_name!r}. "
            "Load it with `bellnote import-school-data` first."
        )
    if len(schools) > 1:
        options = [
            f"  --office-code {school.office_code} --school {school.school_code}  {school.address}"
            for school in schools
        ]
        raise ConflictError("\n".join([f"Several schools match {code_or_name!r}:", *options]))
    return schools[0]


@commands.command("create-staff")
def create_staff(
    school: Annotated[str, typer.Option(help="The school's NEIS code or exact name.")],
    name: Annotated[str, typer.Option(help="The name that students see.")],
    login_id: Annotated[str | None, typer.Option(help="Generated if omitted.")] = None,
    office_code: Annotated[str | None, typer.Option(help="The NEIS office code.")] = None,
) -> None:
    """Create a staff account and print its temporary password."""
    try:
        fields = NewStaffAccount(display_name=name, login_id=login_id)
    except ValidationError as error:
        exit_with_error("\n".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))

    async def create_account(session: AsyncSession) -> tuple[School, Credential]:
        found_school = await find_school(session, school, office_code)
        return found_school, await create_staff_account(session, found_school.id, fields, None)

    found_school, credential = run_in_transaction(create_account)
    typer.echo(f"School: {found_school.name}")
    typer.echo(f"Login ID: {credential.account.login_id}")
    typer.echo(f"Temporary password: {credential.temporary_password}")
