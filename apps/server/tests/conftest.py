from dataclasses import replace

import httpx
import pytest
from sqlalchemy import create_engine

from dev.databases import create_temporary_database
from dev.mail_gateway import FakeMailGateway
from dev.push_gateway import FakePushGateway
from dev.settings import DevSettings
from kithnote.circles.models import Role
from kithnote.database import Base, parse_database_url
from kithnote.gateways import create_gateways
from kithnote.main import create_app
from tests.factories.members import MemberFactory
from tests.factories.sockets import serve_sockets


@pytest.fixture(scope="session")
def schema_engine():
    with create_temporary_database(DevSettings().database_url) as database_url:
        engine = create_engine(parse_database_url(database_url))
        Base.metadata.create_all(engine)
        yield engine
        engine.dispose()


@pytest.fixture
def database_url(schema_engine):
    with schema_engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return schema_engine.url.render_as_string(hide_password=False)


@pytest.fixture
def settings(database_url, tmp_path):
    return DevSettings(
        database_url=database_url,
        upload_directory=tmp_path / "uploads",
        rate_limit_multiplier=1,
        model_base_url=None,
    )


@pytest.fixture
def gateways(settings):
    return replace(create_gateways(settings), mail=FakeMailGateway(), push=FakePushGateway())


@pytest.fixture
async def app(settings, gateways):
    app = create_app(settings, gateways)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
async def client(app):
    """A signed-out HTTP client."""
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


@pytest.fixture
def members(client, session_factory, settings):
    return MemberFactory(client, session_factory, settings)


@pytest.fixture
async def owner(members):
    return await members.create_owner("Anna")


@pytest.fixture
async def contributor(members, owner):
    return await members.add_member(owner.circle_id, Role.CONTRIBUTOR, "Maria")


@pytest.fixture
async def viewer(members, owner):
    return await members.add_member(owner.circle_id, Role.VIEWER, "Dr. Patel")


@pytest.fixture
async def non_member(members, owner):
    """A signed-in user whose relative requests address the owner's circle."""
    return replace(await members.create_user("Sam"), circle_id=owner.circle_id)


@pytest.fixture
async def sockets(app):
    async with serve_sockets(app) as socket_factory:
        yield socket_factory
