"""Creates and drops the databases of the dev server, the tests and the benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from bellnote.config import ConfigurationError

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/bellnote_dev"


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def open_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of an empty database on the server in BELLNOTE_DATABASE_URL, then drop it."""
    server_url = os.getenv("BELLNOTE_DATABASE_URL") or DEFAULT_DATABASE_URL
    database_url = replace_database_name(server_url, f"{name_prefix}_{uuid4().hex[:12]}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ConfigurationError("BELLNOTE_DATABASE_URL must end with a database name.")
    return name


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=10
        )
    except psycopg.OperationalError as error:
        raise ConfigurationError(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}. Start it, or set "
            f"BELLNOTE_DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/DATABASE.\n{error}"
        ) from None
