from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.catalog.service import search_item_codes
from kithnote.circles.access import CircleAccess
from kithnote.circles.models import Circle
from kithnote.errors import NotFoundError
from kithnote.local_time import get_day_end, get_day_start
from kithnote.observations.models import Observation
from kithnote.observations.queries import (
    IS_IN_RECORD,
    READABLE_SOURCE_MESSAGE,
    RESPONSES,
    fetch_responses,
    is_same_reading_as,
    select_record,
)
from kithnote.observations.schemas import ObservationDetail, ObservationQuery, ObservationResponse
from kithnote.pagination import Page, build_page, paginate_statement

_OBSERVATION_BY_ID = select(Observation).where(Observation.id == bindparam("id"), IS_IN_RECORD)
_RESPONSES_BY_ID = RESPONSES.where(Observation.id.in_(bindparam("ids")), IS_IN_RECORD)


async def get_observation(
    session: AsyncSession, access: CircleAccess, observation_id: UUID
) -> Observation:
    """Return a saved observation. A hidden one raises the same error as a missing one."""
    observation = await session.scalar(
        _OBSERVATION_BY_ID, access.build_parameters(id=observation_id)
    )
    if observation is None:
        raise NotFoundError("observation_not_found", "observation_id is not in this circle.")
    return observation


async def get_observation_detail(
    session: AsyncSession, access: CircleAccess, observation_id: UUID
) -> ObservationDetail:
    observation = await get_observation(session, access, observation_id)
    statement = select_record(access).where(is_same_reading_as(observation))
    return ObservationDetail(
        observations=await fetch_responses(session, statement),
        source_message_text=await session.scalar(
            statement.with_only_columns(READABLE_SOURCE_MESSAGE.c.text)
        ),
    )


async def list_observations_by_id(
    session: AsyncSession, access: CircleAccess, observation_ids: list[UUID]
) -> list[ObservationResponse]:
    """Return the saved, visible observations among `observation_ids`, in that order."""
    responses = await fetch_responses(
        session, _RESPONSES_BY_ID, access.build_parameters(ids=observation_ids)
    )
    return sorted(responses, key=lambda response: observation_ids.index(response.id))


async def list_observations(
    session: AsyncSession, access: CircleAccess, query: ObservationQuery
) -> Page[ObservationResponse]:
    statement = select_record(access).where(*_build_filters(query, access.circle))
    responses = await fetch_responses(
        session, paginate_statement(statement, Observation.observed_at, Observation.id, query)
    )
    return build_page(responses, query, lambda response: (response.observed_at, response.id))


def _build_filters(query: ObservationQuery, circle: Circle) -> Iterator[ColumnElement[bool]]:
    if query.category:
        yield Observation.category == query.category
    if query.author_id:
        yield Observation.author_id == query.author_id
    if query.first_date:
        yield Observation.observed_at >= get_day_start(query.first_date, circle.zone_info)
    if query.last_date:
        yield Observation.observed_at < get_day_end(query.last_date, circle.zone_info)
    for term in query.search.split():
        matches_fields = or_(
            Observation.item_code.in_(search_item_codes(term)),
            Observation.value_text.icontains(term, autoescape=True),
            Observation.medication_name.icontains(term, autoescape=True),
        )
        matches_quote = Observation.source_text.icontains(term, autoescape=True)
        # The first filter is redundant, but excludes most rows before the message lookup.
        yield matches_fields | matches_quote
        yield matches_fields | (matches_quote & READABLE_SOURCE_MESSAGE.c.id.is_not(None))
