"""The caller of each write holds the circle's lock."""

from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.concerns.evaluation import evaluate_write
from kithnote.concerns.history import take_snapshots
from kithnote.concerns.models import Concern
from kithnote.concerns.reads import list_unresolved_concerns
from kithnote.database import get_current_time
from kithnote.events import Event, EventName, publish_event
from kithnote.messages.models import ChatMessage, ReviewStatus
from kithnote.messages.service import get_own_message, mark_message_saved, unshare_messages
from kithnote.notifications.models import NotificationKind
from kithnote.notifications.queueing import QueuedDeliveries, Topic, queue_notifications
from kithnote.observations import writes
from kithnote.observations.blood_pressure import separate_blood_pressure_pairs
from kithnote.observations.drafts import delete_drafts, find_draft_message_id
from kithnote.observations.models import Observation
from kithnote.observations.reads import list_observations_by_id
from kithnote.observations.validation import validate_rows
from kithnote.use_cases.write_observations.schemas import EditRequest, SaveRequest, WriteResponse


async def save_observations(
    session: AsyncSession, access: CircleAccess, request: SaveRequest
) -> tuple[WriteResponse, QueuedDeliveries]:
    """Save all rows or none. A replayed request changes nothing and returns the current state."""
    rows = separate_blood_pressure_pairs(request.observations)
    row_ids = [row.id for row in rows]
    validate_rows(rows, get_current_time())

    # A message that stayed open would be extracted again, and its rows saved twice.
    message_id = request.source_message_id or await find_draft_message_id(session, access, row_ids)
    message = await get_own_message(session, access, message_id) if message_id else None
    if message:
        await delete_drafts(session, access, row_ids + message.draft_ids)
    inserted = await writes.insert_observations(session, access, rows, message_id)
    if message and inserted:
        await _close_source_message(session, message, request)

    await _publish_changes(session, EventName.OBSERVATION_SAVED, inserted)
    opened_concerns = await evaluate_write(session, access, after=inserted)
    deliveries = await _notify_members(session, access, opened_concerns, inserted)

    observations = await list_observations_by_id(session, access, row_ids)
    is_replay = len(inserted) < len(rows)
    concerns = []
    if opened_concerns or is_replay:
        concerns = await list_unresolved_concerns(session, access, row_ids)
    return WriteResponse(observations=observations, concerns=concerns), deliveries


async def edit_observations(
    session: AsyncSession, access: CircleAccess, request: EditRequest
) -> tuple[WriteResponse, QueuedDeliveries]:
    """Replace the fields of the author's observations. The last write wins."""
    rows = request.observations
    row_ids = [row.id for row in rows]
    validate_rows(rows, get_current_time())

    edited = [await writes.get_own_observation(session, access, row_id) for row_id in row_ids]
    previously_public_ids = {observation.id for observation in edited if not observation.sensitive}
    before = take_snapshots(edited, access.circle)
    await writes.apply_edits(session, access, edited, rows)
    await _unshare_sources(
        session, access, [observation for observation in edited if observation.sensitive]
    )

    await _publish_changes(session, EventName.OBSERVATION_UPDATED, edited, previously_public_ids)
    opened_concerns = await evaluate_write(session, access, before=before, after=edited)
    deliveries = await _notify_members(session, access, opened_concerns)

    observations = await list_observations_by_id(session, access, row_ids)
    concerns = await list_unresolved_concerns(session, access, row_ids)
    return WriteResponse(observations=observations, concerns=concerns), deliveries


async def delete_observation(
    session: AsyncSession, access: CircleAccess, observation_id: UUID
) -> QueuedDeliveries:
    deleted = await writes.mark_reading_deleted(session, access, observation_id)
    await _unshare_sources(session, access, deleted)
    await _publish_changes(session, EventName.OBSERVATION_DELETED, deleted)
    # A deletion opens a concern if it lowers the mode of an ADL.
    before = take_snapshots(deleted, access.circle)
    opened_concerns = await evaluate_write(session, access, before=before)
    return await _notify_members(session, access, opened_concerns)


async def _notify_members(
    session: AsyncSession,
    access: CircleAccess,
    opened_concerns: Sequence[Concern],
    new_observations: Sequence[Observation] = (),
) -> QueuedDeliveries:
    concern_topics = [
        Topic(NotificationKind.CONCERN, concern.observation_id, concern)
        for concern in sorted(opened_concerns, key=lambda concern: -concern.severity.rank)
    ]
    observation_topics = [
        Topic(NotificationKind.OBSERVATION, observation.id, observation)
        for observation in new_observations
    ]
    return await queue_notifications(session, access, concern_topics + observation_topics)


async def _close_source_message(
    session: AsyncSession, message: ChatMessage, request: SaveRequest
) -> None:
    has_sensitive_row = any(row.sensitive for row in request.observations)
    has_removed_draft = not set(message.draft_ids) <= {row.id for row in request.observations}
    is_shareable = request.share_message and not has_sensitive_row and not has_removed_draft
    if message.review_status != ReviewStatus.SAVED:
        await mark_message_saved(session, message, is_shared=is_shareable)
    elif not is_shareable:
        await unshare_messages(session, message.circle_id, [message.id])


async def _unshare_sources(
    session: AsyncSession, access: CircleAccess, observations: Iterable[Observation]
) -> None:
    message_ids = {
        observation.source_message_id
        for observation in observations
        if observation.source_message_id
    }
    await unshare_messages(session, access.circle.id, message_ids)


async def _publish_changes(
    session: AsyncSession,
    name: EventName,
    observations: Sequence[Observation],
    previously_public_ids: Collection[UUID] = (),
) -> None:
    """Publish one event per audience for `observations`, which have one author.

    An observation that just became sensitive is announced to everyone, so that phones drop it.
    """
    events_by_sensitivity: dict[bool, Event] = {}
    for observation in observations:
        sensitive = observation.sensitive and observation.id not in previously_public_ids
        empty_event = Event(
            name=name,
            circle_id=observation.circle_id,
            author_id=observation.author_id,
            sensitive=sensitive,
        )
        events_by_sensitivity.setdefault(sensitive, empty_event).ids.append(observation.id)
    for event in events_by_sensitivity.values():
        await publish_event(session, event)
