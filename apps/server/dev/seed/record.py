"""Replays sample saves through the real services, with the clock set to their times."""

from datetime import datetime, timedelta
from uuid import uuid4

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.circle import AccessByLogin
from dev.seed.episodes import EPISODES
from dev.seed.logins import Login
from dev.seed.routine import build_routine_saves
from dev.seed.saves import SampleSave, Timeline
from kithnote.concerns.service import acknowledge_concerns, resolve_concerns
from kithnote.database import get_current_time
from kithnote.observations.schemas import ObservationCreate
from kithnote.observations.writes import insert_observations
from kithnote.use_cases.write_observations.schemas import SaveRequest
from kithnote.use_cases.write_observations.service import save_observations


async def write_record(session: AsyncSession, accesses: AccessByLogin, timeline: Timeline) -> None:
    now = get_current_time()
    # The routine opens no concern, so it skips the rules to save time.
    for save in build_routine_saves():
        saved_at = timeline.get_instant(save.days_ago, save.local_time)
        if saved_at <= now:
            with time_machine.travel(saved_at):
                rows = _build_observations(save, saved_at)
                await insert_observations(session, accesses[save.author], rows, None)
    for save in EPISODES:
        await _write_episode(session, accesses, timeline, save)


async def _write_episode(
    session: AsyncSession, accesses: AccessByLogin, timeline: Timeline, save: SampleSave
) -> None:
    saved_at = timeline.get_instant(save.days_ago, save.local_time)
    with time_machine.travel(saved_at) as clock:
        request = SaveRequest(observations=_build_observations(save, saved_at))
        response, _ = await save_observations(session, accesses[save.author], request)
        concern_ids = [concern.id for concern in response.concerns]
        if save.is_acknowledged:
            clock.shift(timedelta(minutes=5))
            await acknowledge_concerns(session, accesses[save.author], concern_ids)
        if save.resolution_note:
            clock.shift(timedelta(days=1))
            await resolve_concerns(session, accesses[Login.ANNA], concern_ids, save.resolution_note)


def _build_observations(save: SampleSave, observed_at: datetime) -> list[ObservationCreate]:
    return [ObservationCreate(id=uuid4(), observed_at=observed_at, **row) for row in save.rows]
