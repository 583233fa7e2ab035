import pytest
from sqlalchemy import NullPool, create_engine, delete, inspect, update
from sqlalchemy.exc import IntegrityError

from dev.databases import create_temporary_database
from kithnote.circles.models import Circle, Membership, Role
from kithnote.database import parse_database_url
from kithnote.migrations.upgrade import upgrade_database


async def commit_statement(session_factory, statement):
    async with session_factory.begin() as session:
        await session.execute(statement)


@pytest.mark.parametrize(
    "statement",
    [
        pytest.param(delete(Membership), id="deleted"),
        pytest.param(update(Membership).values(role=Role.VIEWER), id="demoted"),
    ],
)
async def test_database_rejects_a_circle_without_an_owner(session_factory, owner, statement):
    with pytest.raises(IntegrityError, match="fk_circles_owner_membership"):
        await commit_statement(session_factory, statement)


async def test_database_rejects_a_second_owner(session_factory, viewer):
    statement = update(Membership).values(role=Role.OWNER, sensitive_access=True)

    with pytest.raises(IntegrityError, match="uq_memberships_owner"):
        await commit_statement(session_factory, statement)


async def test_database_rejects_an_owner_id_without_the_owner_role(session_factory, viewer):
    statement = update(Circle).values(owner_id=viewer.user_id)

    with pytest.raises(IntegrityError, match="fk_circles_owner_membership"):
        await commit_statement(session_factory, statement)


def test_migrations_create_the_owner_constraint(schema_engine, database_url):
    with create_temporary_database(database_url) as migrated_url:
        upgrade_database(migrated_url)
        migrated_engine = create_engine(parse_database_url(migrated_url), poolclass=NullPool)
        foreign_keys = inspect(migrated_engine).get_foreign_keys("circles")

    assert foreign_keys == inspect(schema_engine).get_foreign_keys("circles")
