from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.attachments.images import EncodedImage
from kithnote.attachments.models import Attachment, StoredImage
from kithnote.attachments.storage import write_image
from kithnote.circles.access import (
    CircleAccess,
    get_circle_access,
    require_author_or_owner,
    require_contributor,
)
from kithnote.errors import ConflictError, NotFoundError
from kithnote.events import Event, EventName, publish_event
from kithnote.observations.models import Observation
from kithnote.observations.writes import get_own_observation

MAX_ATTACHMENT_COUNT = 10


async def list_attachments(session: AsyncSession, observation: Observation) -> list[Attachment]:
    statement = (
        select(Attachment)
        .join(StoredImage)
        .where(Attachment.observation_id == observation.id)
        .order_by(Attachment.created_at, Attachment.id)
    )
    return list(await session.scalars(statement))


async def get_stored_image(
    session: AsyncSession, observation: Observation, attachment_id: UUID
) -> StoredImage:
    stored_image = await session.scalar(
        select(StoredImage)
        .join(Attachment)
        .where(Attachment.id == attachment_id, Attachment.observation_id == observation.id)
    )
    if stored_image is None:
        raise NotFoundError("attachment_not_found", "attachment_id is not on this observation.")
    return stored_image


async def create_attachment(
    session: AsyncSession,
    access: CircleAccess,
    observation_id: UUID,
    attachment_id: UUID,
    image: EncodedImage,
    upload_directory: Path,
) -> Attachment:
    # Committed first, so that the purge finds the files after a crash or a failed commit below.
    stored_image = StoredImage()
    session.add(stored_image)
    await session.commit()

    # The membership can change during a slow upload.
    access = await get_circle_access(session, access.user, access.circle.id, lock=True)
    require_contributor(access)
    observation = await get_own_observation(session, access, observation_id)
    if existing := await session.get(Attachment, attachment_id):
        if existing.observation_id != observation.id:
            raise ConflictError("id_in_use", "id belongs to another observation.")
        return existing
    if len(await list_attachments(session, observation)) >= MAX_ATTACHMENT_COUNT:
        raise ConflictError(
            "too_many_attachments", f"An observation has at most {MAX_ATTACHMENT_COUNT} photos."
        )

    attachment = Attachment(
        id=attachment_id, observation_id=observation.id, width=image.width, height=image.height
    )
    session.add(attachment)
    await session.flush()
    stored_image.attachment_id = attachment.id
    await _publish_change(session, observation)
    await write_image(upload_directory, stored_image.id, image)
    return attachment


async def delete_attachment(
    session: AsyncSession, access: CircleAccess, observation: Observation, attachment_id: UUID
) -> None:
    require_author_or_owner(access, observation.author_id)
    stored_image = await get_stored_image(session, observation, attachment_id)
    stored_image.attachment_id = None
    await _publish_change(session, observation)


async def _publish_change(session: AsyncSession, observation: Observation) -> None:
    event = Event(
        name=EventName.ATTACHMENT_CHANGED,
        circle_id=observation.circle_id,
        ids=[observation.id],
        sensitive=observation.sensitive,
        author_id=observation.author_id,
    )
    await publish_event(session, event)
