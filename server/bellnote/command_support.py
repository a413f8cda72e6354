"""Shared by the operator commands of all features."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.config import ConfigurationError, DatabaseSettings, load_settings
from bellnote.database import open_session_factory
from bellnote.errors import AppError

ResultT = TypeVar("ResultT")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


@contextmanager
def exit_on_expected_error() -> Iterator[None]:
    """Report bad settings, bad input and an unreachable database without a traceback."""
    try:
        yield
    except (ConfigurationError, AppError) as error:
        exit_with_error(str(error))
    except OperationalError as error:
        exit_with_error(f"Cannot use the database in BELLNOTE_DATABASE_URL: {error.orig}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise
        exit_with_error("The database schema is missing or outdated. Run `bellnote migrate`.")


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` against BELLNOTE_DATABASE_URL and commit if it returns."""

    async def run(database_url: str) -> ResultT:
        async with open_session_factory(database_url) as factory, factory() as session:
            result = await operation(session)
            await session.commit()
            return result

    with exit_on_expected_error():
        return asyncio.run(run(load_settings(DatabaseSettings).database_url))
