"""Declarative base, engine construction and the request's session dependency."""

import enum
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from typing import Annotated, Any, ClassVar, Literal
from uuid import UUID, uuid4

from fastapi import Depends, Request
from sqlalchemy import URL, DateTime, Enum, MetaData, NullPool, Text, func, make_url, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

SessionFactory = async_sessionmaker[AsyncSession]

ENUM_COLUMN_LENGTH = 32
ENGINE_OPTIONS: dict[str, Any] = {
    # SQL parameters contain users' text, which must not reach an exception message or a log.
    "hide_parameters": True,
    "connect_args": {
        "options": "-c timezone=UTC",
        "connect_timeout": 10,
        # Without it, a query to a host that has vanished waits for about 15 minutes.
        "tcp_user_timeout": 10_000,
    },
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=ENUM_COLUMN_LENGTH,
            values_callable=lambda members: [member.value for member in members],
        ),
        Literal: Enum(enum.Enum, native_enum=False, length=ENUM_COLUMN_LENGTH),
    }


class Entity(Base):
    """A table with a UUID primary key and a creation time. Both defaults apply at flush."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=lambda: datetime.now(UTC), sort_order=-1)


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_pooled_engine(database_url: str, pool_size: int) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=pool_size,
        pool_pre_ping=True,
        **ENGINE_OPTIONS,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_session_factory(database_url: str) -> AsyncIterator[SessionFactory]:
    """Yield an unpooled factory for one `asyncio.run`, since a pool belongs to one event loop."""
    engine = create_async_engine(
        build_driver_url(database_url), poolclass=NullPool, **ENGINE_OPTIONS
    )
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()


async def acquire_transaction_lock(session: AsyncSession, lock_name: str) -> None:
    """Wait for the advisory lock `lock_name` and hold it until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))


async def get_request_session(request: Request) -> AsyncSession:
    session: AsyncSession = request.state.session
    return session


async def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


# TransactionMiddleware commits this session before a successful response and rolls it back
# otherwise. `await session.commit()` returns its connection to the pool before slow work.
DatabaseSession = Annotated[AsyncSession, Depends(get_request_session)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
