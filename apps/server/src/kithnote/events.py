"""Change events, published through PostgreSQL so that every API process receives them."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "kithnote_events"

_NOTIFY = select(func.pg_notify(EVENT_CHANNEL, bindparam("payload")))


class EventName(StrEnum):
    MESSAGE_NEW = "message:new"
    MESSAGE_UPDATED = "message:updated"
    EXTRACTION_READY = "extraction:ready"
    OBSERVATION_SAVED = "observation:saved"
    OBSERVATION_UPDATED = "observation:updated"
    OBSERVATION_DELETED = "observation:deleted"
    CONCERN_OPENED = "concern:opened"
    CONCERN_UPDATED = "concern:updated"
    NOTE_CHANGED = "note:changed"
    ATTACHMENT_CHANGED = "attachment:changed"
    MEDICATION_CHANGED = "medication:changed"
    MEMBER_CHANGED = "member:changed"
    CIRCLE_UPDATED = "circle:updated"
    NOTIFICATION_NEW = "notification:new"
    SESSION_REVOKED = "session:revoked"


class Event(BaseModel):
    """A change and its audience. It carries ids only, and the app refetches.

    An event with `user_id` goes to that user alone. Any other goes to the members of `circle_id`
    who may see a record with this `sensitive` flag and `author_id`.
    """

    name: EventName
    circle_id: UUID | None = None
    ids: list[UUID] = []
    user_id: UUID | None = None
    sensitive: bool = False
    author_id: UUID | None = None


async def publish_event(session: AsyncSession, event: Event) -> None:
    """Publish `event` if and when `session` commits. The payload holds about 190 ids."""
    await session.execute(_NOTIFY, {"payload": event.model_dump_json()})
