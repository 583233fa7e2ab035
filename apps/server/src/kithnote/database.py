import asyncio
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import URL, DateTime, Enum, MetaData, NullPool, Numeric, Text, Uuid, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, registry

SessionFactory = async_sessionmaker[AsyncSession]

# JIT compilation and parallel workers take longer to start than a query on one circle takes to run.
_SESSION_OPTIONS = "-c timezone=UTC -c jit=off -c max_parallel_workers_per_gather=0"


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
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            Decimal: Numeric,
            list[str]: ARRAY(Text),
            list[UUID]: ARRAY(Uuid),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=40,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


def get_current_time() -> datetime:
    return datetime.now(UTC)


def parse_database_url(database_url: str) -> URL:
    """Parse a standard postgresql:// URL and select the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, **engine_options: Any) -> AsyncEngine:  # noqa: ANN401
    return create_async_engine(
        parse_database_url(database_url),
        connect_args={"options": _SESSION_OPTIONS, "connect_timeout": 5},
        pool_pre_ping=True,
        # Parameters contain health text, which must not reach logs through exceptions.
        hide_parameters=True,
        **engine_options,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def run_database_job(database_url: str, job: Callable[[SessionFactory], Awaitable[None]]) -> None:
    """Run `job` from synchronous code. No pool is kept, since it cannot outlive the event loop."""

    async def run_job() -> None:
        await job(create_session_factory(create_database_engine(database_url, poolclass=NullPool)))

    asyncio.run(run_job())
