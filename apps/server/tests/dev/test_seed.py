import asyncio
from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import NullPool, func, select

from dev.databases import create_temporary_database
from dev.seed.database import seed_database
from dev.settings import DevSettings
from kithnote.concerns.enums import ConcernStatus
from kithnote.concerns.models import Concern
from kithnote.database import Base, create_database_engine, create_session_factory
from kithnote.observations.models import Observation

# 07:00 in Chicago, before the day's first sample save.
NOW = datetime(2026, 3, 9, 12, tzinfo=UTC)
SEED_TIMEOUT_SECONDS = 120


@pytest.fixture(scope="module")
async def session():
    """Seed once, in a database that no other test or event listener uses."""
    with create_temporary_database(DevSettings().database_url) as database_url:
        engine = create_database_engine(database_url, poolclass=NullPool)
        async with engine.begin() as connection:
            await connection.run_sync(Base.metadata.create_all)
        session_factory = create_session_factory(engine)
        with time_machine.travel(NOW):
            await asyncio.wait_for(seed_database(session_factory), SEED_TIMEOUT_SECONDS)
        async with session_factory() as session:
            yield session


async def test_seed_leaves_the_weight_gain_open_and_the_missed_dose_acknowledged(session):
    unresolved = await session.execute(
        select(Concern.item_code, Concern.status).where(Concern.status != ConcernStatus.RESOLVED)
    )
    assert sorted(unresolved) == [("medication_missed", "acknowledged"), ("weight", "open")]


async def test_seed_has_no_observation_in_the_future(session):
    assert await session.scalar(select(func.max(Observation.observed_at))) < NOW
