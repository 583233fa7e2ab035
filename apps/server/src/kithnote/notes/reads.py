from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess, is_visible_to
from kithnote.concerns.models import Concern
from kithnote.errors import NotFoundError
from kithnote.notes.models import Note
from kithnote.notes.schemas import NoteQuery, NoteResponse
from kithnote.notes.subjects import get_subject
from kithnote.observations.models import Observation
from kithnote.observations.queries import is_in_record_of
from kithnote.pagination import Page, build_page, paginate_statement
from kithnote.users.service import select_display_name


async def list_notes(
    session: AsyncSession, access: CircleAccess, query: NoteQuery
) -> Page[NoteResponse]:
    subject = await get_subject(session, access, query.observation_id, query.concern_id)
    statement = _select_notes(access).where(Note.observation_id == subject.observation.id)
    if query.concern_id:
        statement = statement.where(
            or_(Note.concern_id == query.concern_id, Note.concern_id.is_(None))
        )
    rows = await session.execute(paginate_statement(statement, Note.created_at, Note.id, query))
    responses = [NoteResponse.model_validate(row) for row in rows]
    return build_page(responses, query, lambda response: (response.created_at, response.id))


async def get_note(session: AsyncSession, access: CircleAccess, note_id: UUID) -> NoteResponse:
    result = await session.execute(_select_notes(access).where(Note.id == note_id))
    row = result.first()
    if row is None:
        raise NotFoundError("note_not_found", "note_id is not in this circle, or was deleted.")
    return NoteResponse.model_validate(row)


def _select_notes(access: CircleAccess) -> Select[*tuple[Any, ...]]:
    is_subject_visible = case(
        (Note.concern_id.is_(None), is_in_record_of(access.membership)),
        else_=is_visible_to(Concern, access.membership),
    )
    return (
        select(*Note.__table__.columns, select_display_name(Note.author_id).label("author_name"))
        .join(Observation, Observation.id == Note.observation_id)
        .outerjoin(Concern, Concern.id == Note.concern_id)
        .where(Note.text.is_not(None), is_subject_visible)
    )
