"""SQL building blocks for reading observations."""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Date, Select, and_, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess, is_visible_to
from kithnote.circles.models import Circle, Membership
from kithnote.local_time import DateRange
from kithnote.messages.models import ChatMessage
from kithnote.messages.service import is_message_readable_by
from kithnote.observations.models import Observation, ObservationStatus
from kithnote.observations.normalization import BLOOD_PRESSURE_CODES
from kithnote.observations.schemas import ObservationResponse
from kithnote.users.service import select_display_name

ResponseSelect = Select[*tuple[Any, ...]]

# NULL unless `select_responses` joined a source message that the member may read.
READABLE_SOURCE_TEXT = case((ChatMessage.id.is_not(None), Observation.source_text))

_UNRESTRICTED_COLUMNS = [
    column
    for column in Observation.__table__.columns
    if column.name not in ("source_message_id", "source_text")
]


def is_in_record_of(membership: Membership | type[Membership]) -> ColumnElement[bool]:
    """Select the saved observations that `membership` may see."""
    return and_(
        Observation.status == ObservationStatus.SAVED, is_visible_to(Observation, membership)
    )


def is_observed_within(date_range: DateRange) -> ColumnElement[bool]:
    return and_(
        Observation.observed_at >= date_range.start, Observation.observed_at < date_range.end
    )


def is_same_reading_as(observation: Observation) -> ColumnElement[bool]:
    """Select `observation` and, if it is a blood pressure, the other half of its pair."""
    if observation.item_code not in BLOOD_PRESSURE_CODES:
        return Observation.id == observation.id
    return and_(
        Observation.item_code.in_(BLOOD_PRESSURE_CODES),
        Observation.author_id == observation.author_id,
        Observation.observed_at == observation.observed_at,
        Observation.created_at == observation.created_at,
    )


def select_local_date(circle: Circle) -> ColumnElement[date]:
    return cast(func.timezone(circle.time_zone, Observation.observed_at), Date).label("local_date")


def select_responses(access: CircleAccess) -> ResponseSelect:
    """Select the columns of `ObservationResponse`. The caller adds the filter on observations."""
    return select(
        *_UNRESTRICTED_COLUMNS,
        ChatMessage.id.label("source_message_id"),
        READABLE_SOURCE_TEXT.label("source_text"),
        select_display_name(Observation.author_id).label("author_name"),
        select_local_date(access.circle),
    ).outerjoin_from(
        Observation,
        ChatMessage,
        and_(
            ChatMessage.id == Observation.source_message_id,
            is_message_readable_by(access.membership),
        ),
    )


def select_record(access: CircleAccess) -> ResponseSelect:
    return select_responses(access).where(is_in_record_of(access.membership))


async def fetch_responses(
    session: AsyncSession, statement: ResponseSelect
) -> list[ObservationResponse]:
    result = await session.execute(statement)
    return [ObservationResponse.model_validate(dict(row)) for row in result.mappings()]
