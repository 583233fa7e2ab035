from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from dev.seed.database import seed_database
from kithnote.concerns.enums import ConcernStatus
from kithnote.concerns.models import Concern
from kithnote.observations.models import Observation

# 07:00 in Chicago, before the day's first sample save.
NOW = datetime(2026, 3, 9, 12, tzinfo=UTC)


@pytest.fixture
async def session(session_factory, time_machine):
    time_machine.move_to(NOW)
    await seed_database(session_factory)
    async with session_factory() as session:
        yield session


async def test_seed_leaves_the_weight_gain_open_and_the_missed_dose_acknowledged(session):
    unresolved = await session.execute(
        select(Concern.item_code, Concern.status).where(Concern.status != ConcernStatus.RESOLVED)
    )
    assert sorted(unresolved) == [("medication_missed", "acknowledged"), ("weight", "open")]


async def test_seed_has_no_observation_in_the_future(session):
    assert await session.scalar(select(func.max(Observation.observed_at))) < NOW
