"""Extracted observations that await review. Only their author ever sees them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import AnyMembership, BoundMembership, CircleAccess
from kithnote.database import get_current_time
from kithnote.observations.models import DRAFT_LIFETIME, Observation, ObservationStatus
from kithnote.observations.queries import RESPONSES, fetch_responses
from kithnote.observations.schemas import ObservationResponse


def is_draft_of(membership: AnyMembership) -> ColumnElement[bool]:
    return and_(
        Observation.circle_id == membership.circle_id,
        Observation.author_id == membership.user_id,
        Observation.status == ObservationStatus.DRAFT,
    )


IS_OWN_DRAFT = is_draft_of(BoundMembership)
_IS_LISTED_DRAFT = and_(Observation.id.in_(bindparam("draft_ids")), IS_OWN_DRAFT)
_UNEXPIRED_DRAFTS = RESPONSES.where(
    _IS_LISTED_DRAFT, Observation.updated_at > bindparam("expired_until")
)
_DRAFT_MESSAGE_ID = select(Observation.source_message_id).where(_IS_LISTED_DRAFT)
_DELETE_DRAFTS = (
    delete(Observation).where(_IS_LISTED_DRAFT).execution_options(synchronize_session="fetch")
)


async def list_drafts(
    session: AsyncSession, access: CircleAccess, draft_ids: Collection[UUID]
) -> list[ObservationResponse]:
    """Return the unexpired drafts among `draft_ids`, whether or not the purge has run."""
    parameters = access.build_parameters(
        draft_ids=list(draft_ids), expired_until=get_current_time() - DRAFT_LIFETIME
    )
    return await fetch_responses(session, _UNEXPIRED_DRAFTS, parameters)


async def find_draft_message_id(
    session: AsyncSession, access: CircleAccess, draft_ids: Collection[UUID]
) -> UUID | None:
    """Return the source message of a draft among `draft_ids`, if there is such a draft."""
    return await session.scalar(
        _DRAFT_MESSAGE_ID, access.build_parameters(draft_ids=list(draft_ids))
    )


async def delete_drafts(
    session: AsyncSession, access: CircleAccess, draft_ids: Collection[UUID]
) -> None:
    await session.execute(_DELETE_DRAFTS, access.build_parameters(draft_ids=list(draft_ids)))
