"""SQL building blocks for reading observations."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, Date, Select, and_, bindparam, case, cast, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import AnyMembership, BoundMembership, CircleAccess, is_visible_to
from kithnote.local_time import DateRange
from kithnote.messages.models import ChatMessage
from kithnote.messages.service import is_message_readable_by
from kithnote.observations.blood_pressure import BLOOD_PRESSURE_CODES
from kithnote.observations.models import Observation, ObservationStatus
from kithnote.observations.schemas import ObservationResponse
from kithnote.users.service import select_display_name

ResponseSelect = Select[*tuple[Any, ...]]

LOCAL_DATE = cast(func.timezone(bindparam("access_time_zone"), Observation.observed_at), Date)

# With LIMIT, each message is looked up by id. A plain join can read all messages of the circle.
READABLE_SOURCE_MESSAGE = (
    select(ChatMessage.id, ChatMessage.text)
    .where(ChatMessage.id == Observation.source_message_id, is_message_readable_by(BoundMembership))
    .limit(1)
    .lateral()
)
_READABLE_SOURCE_TEXT = case((READABLE_SOURCE_MESSAGE.c.id.is_not(None), Observation.source_text))

_UNRESTRICTED_COLUMNS = [
    column
    for column in Observation.__table__.columns
    if column.name not in ("source_message_id", "source_text")
]
# The columns of `ObservationResponse`. Each use adds its filter on observations.
RESPONSES: ResponseSelect = select(
    *_UNRESTRICTED_COLUMNS,
    READABLE_SOURCE_MESSAGE.c.id.label("source_message_id"),
    _READABLE_SOURCE_TEXT.label("source_text"),
    select_display_name(Observation.author_id).label("author_name"),
    LOCAL_DATE.label("local_date"),
).outerjoin_from(Observation, READABLE_SOURCE_MESSAGE, true())


def is_in_record_of(membership: AnyMembership) -> ColumnElement[bool]:
    """Select the saved observations that `membership` may see."""
    return and_(
        Observation.status == ObservationStatus.SAVED, is_visible_to(Observation, membership)
    )


IS_IN_RECORD = is_in_record_of(BoundMembership)
IS_OBSERVED_FROM_START_TO_END = and_(
    Observation.observed_at >= bindparam("start"), Observation.observed_at < bindparam("end")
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


def select_record(access: CircleAccess) -> ResponseSelect:
    return RESPONSES.where(IS_IN_RECORD).params(access.build_parameters())


async def fetch_responses(
    session: AsyncSession, statement: ResponseSelect, parameters: Mapping[str, object] | None = None
) -> list[ObservationResponse]:
    result = await session.execute(statement, parameters)
    names = list(result.keys())
    return [
        ObservationResponse.model_validate(dict(zip(names, row, strict=True)))
        for row in result.all()
    ]
