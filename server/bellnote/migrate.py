from pathlib import Path

from alembic import command
from alembic.config import Config

from bellnote.jobs.queue import create_broker_tables

ALEMBIC_CONFIG_PATH = Path(__file__).resolve().parent.parent / "alembic.ini"


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def upgrade_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
    create_broker_tables(database_url)
