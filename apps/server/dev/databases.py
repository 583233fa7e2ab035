"""Creation and removal of development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def create_database(database_url: str) -> None:
    with suppress(psycopg.errors.DuplicateDatabase):
        _execute_for_database(database_url, sql.SQL("CREATE DATABASE {}"))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of an empty database on the server of `server_url`, and drop it afterwards."""
    url = make_url(server_url).set(database=f"kithnote_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    try:
        yield database_url
    finally:
        _execute_for_database(database_url, sql.SQL("DROP DATABASE {} WITH (FORCE)"))


def _execute_for_database(database_url: str, statement: sql.SQL) -> None:
    url = make_url(database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    try:
        connection = psycopg.connect(
            maintenance_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=5,
        )
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url}. "
            "Start it, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/DATABASE."
        ) from None
    with connection:
        connection.execute(statement.format(sql.Identifier(str(url.database))))
