from alembic import context
from sqlalchemy import NullPool, create_engine

import bellnote.models  # noqa: F401 (registers every table)
from bellnote.config import DatabaseSettings, load_settings
from bellnote.database import Base, build_driver_url

BROKER_TABLE_PREFIX = "kombu_"


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL broker creates for itself."""
    return not (object_type == "table" and name and name.startswith(BROKER_TABLE_PREFIX))


def run_migrations() -> None:
    database_url = (
        context.config.attributes.get("database_url")
        or load_settings(DatabaseSettings).database_url
    )
    engine = create_engine(build_driver_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(
            connection=connection, target_metadata=Base.metadata, include_name=is_application_object
        )
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
