from alembic import context
from sqlalchemy import NullPool, create_engine

import kithnote.routers  # noqa: F401 - importing the routers registers every model
from kithnote.config import DatabaseSettings
from kithnote.database import Base, parse_database_url


def is_application_object(name: str | None, _object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's broker creates in the same database."""
    return not (name or "").startswith("kombu_")


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
