from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess, ProtectedRecord, is_visible_to
from kithnote.concerns.models import Concern
from kithnote.errors import NotFoundError
from kithnote.observations.models import Observation
from kithnote.observations.reads import get_observation


@dataclass(frozen=True)
class NoteSubject:
    observation: Observation
    record: ProtectedRecord
    """`observation`, or the concern that it triggered. A note shares this record's visibility."""


async def get_subject(
    session: AsyncSession,
    access: CircleAccess,
    observation_id: UUID | None,
    concern_id: UUID | None,
) -> NoteSubject:
    """Return what a note comments on: the concern if `concern_id` is set, else the observation."""
    if observation_id and not concern_id:
        observation = await get_observation(session, access, observation_id)
        return NoteSubject(observation, observation)
    result = await session.execute(
        select(Observation, Concern)
        .join(Concern, Concern.observation_id == Observation.id)
        .where(Concern.id == concern_id, is_visible_to(Concern, access.membership))
    )
    row = result.first()
    if row is None:
        raise NotFoundError("concern_not_found", "concernId is not in this circle.")
    return NoteSubject(row.Observation, row.Concern)
