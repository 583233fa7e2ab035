from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess, require_author_or_owner
from kithnote.errors import ConflictError
from kithnote.events import Event, EventName, publish_event
from kithnote.notes.models import Note
from kithnote.notes.reads import get_note
from kithnote.notes.schemas import NoteCreate, NoteResponse
from kithnote.notes.subjects import NoteSubject, get_subject
from kithnote.notifications.models import NotificationKind
from kithnote.notifications.queueing import QueuedDeliveries, Topic, queue_notifications


async def create_note(
    session: AsyncSession, access: CircleAccess, fields: NoteCreate
) -> tuple[NoteResponse, QueuedDeliveries]:
    """Add a note, and notify the circle's owner and the observation's author."""
    subject = await get_subject(session, access, fields.observation_id, fields.concern_id)
    inserted_id = await session.scalar(
        insert(Note)
        .values(
            id=fields.id,
            circle_id=access.circle.id,
            author_id=access.user.id,
            observation_id=subject.observation.id,
            concern_id=fields.concern_id,
            text=fields.text,
        )
        .on_conflict_do_nothing()
        .returning(Note.id)
    )
    note = await get_note(session, access, fields.id)
    if note.author_id != access.user.id:
        raise ConflictError("id_in_use", "id belongs to another member's note.")
    if inserted_id is None:
        return note, QueuedDeliveries()

    await _publish_change(session, note.id, subject)
    topic = Topic(NotificationKind.NOTE, subject.observation.id, subject.record)
    recipient_ids = {access.circle.owner_id, subject.observation.author_id}
    return note, await queue_notifications(session, access, [topic], recipient_ids)


async def delete_note(session: AsyncSession, access: CircleAccess, note_id: UUID) -> None:
    note = await get_note(session, access, note_id)
    require_author_or_owner(access, note.author_id)
    await session.execute(update(Note).where(Note.id == note.id).values(text=None))
    subject = await get_subject(session, access, note.observation_id, note.concern_id)
    await _publish_change(session, note.id, subject)


async def _publish_change(session: AsyncSession, note_id: UUID, subject: NoteSubject) -> None:
    event = Event(
        name=EventName.NOTE_CHANGED,
        circle_id=subject.record.circle_id,
        ids=[note_id],
        sensitive=subject.record.sensitive,
        author_id=subject.record.author_id,
    )
    await publish_event(session, event)
