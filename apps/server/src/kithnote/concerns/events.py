from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.concerns.rules.types import Audience
from kithnote.events import Event, EventName, publish_event

MAX_IDS_PER_EVENT = 100


async def publish_concern_events(
    session: AsyncSession,
    name: EventName,
    circle_id: UUID,
    changes: Iterable[tuple[UUID, Audience]],
) -> None:
    """Publish each concern id of `changes` to the audience that it is paired with."""
    ids_by_audience: defaultdict[Audience, list[UUID]] = defaultdict(list)
    for concern_id, audience in changes:
        ids_by_audience[audience].append(concern_id)
    for audience, concern_ids in ids_by_audience.items():
        for offset in range(0, len(concern_ids), MAX_IDS_PER_EVENT):
            event = Event(
                name=name,
                circle_id=circle_id,
                ids=concern_ids[offset : offset + MAX_IDS_PER_EVENT],
                sensitive=audience.sensitive,
                author_id=audience.author_id,
            )
            await publish_event(session, event)
