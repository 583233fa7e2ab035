from uuid import UUID

from sqlalchemy import bindparam, case, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import BoundMembership, CircleAccess, is_visible_to
from kithnote.concerns.models import Concern
from kithnote.errors import NotFoundError
from kithnote.notes.models import Note
from kithnote.notes.schemas import NoteQuery, NoteResponse
from kithnote.notes.subjects import get_subject
from kithnote.observations.models import Observation
from kithnote.observations.queries import is_in_record_of
from kithnote.pagination import Page, build_page, paginate_statement
from kithnote.users.service import select_display_name

_IS_SUBJECT_VISIBLE = case(
    (Note.concern_id.is_(None), is_in_record_of(BoundMembership)),
    else_=is_visible_to(Concern, BoundMembership),
)
VISIBLE_NOTES = (
    select(*Note.__table__.columns, select_display_name(Note.author_id).label("author_name"))
    .join(Observation, Observation.id == Note.observation_id)
    .outerjoin(Concern, Concern.id == Note.concern_id)
    .where(Note.text.is_not(None), _IS_SUBJECT_VISIBLE)
)
_LATEST_NOTES = (
    VISIBLE_NOTES.where(Note.observation_id.in_(bindparam("observation_ids")))
    .ext(distinct_on(Note.observation_id, Note.concern_id))
    .order_by(Note.observation_id, Note.concern_id, Note.created_at.desc())
)


async def list_notes(
    session: AsyncSession, access: CircleAccess, query: NoteQuery
) -> Page[NoteResponse]:
    subject = await get_subject(session, access, query.observation_id, query.concern_id)
    statement = VISIBLE_NOTES.where(Note.observation_id == subject.observation.id)
    if query.concern_id:
        statement = statement.where(
            or_(Note.concern_id == query.concern_id, Note.concern_id.is_(None))
        )
    rows = await session.execute(
        paginate_statement(statement, Note.created_at, Note.id, query), access.build_parameters()
    )
    responses = [NoteResponse.model_validate(row) for row in rows]
    return build_page(responses, query, lambda response: (response.created_at, response.id))


async def list_latest_notes(
    session: AsyncSession, access: CircleAccess, observation_ids: list[UUID]
) -> list[NoteResponse]:
    """Return the newest note on each of `observation_ids`, and on each of their concerns."""
    if not observation_ids:
        return []
    parameters = access.build_parameters(observation_ids=observation_ids)
    rows = await session.execute(_LATEST_NOTES, parameters)
    return [NoteResponse.model_validate(row) for row in rows]


async def get_note(session: AsyncSession, access: CircleAccess, note_id: UUID) -> NoteResponse:
    result = await session.execute(
        VISIBLE_NOTES.where(Note.id == note_id), access.build_parameters()
    )
    row = result.first()
    if row is None:
        raise NotFoundError("note_not_found", "note_id is not in this circle, or was deleted.")
    return NoteResponse.model_validate(row)
