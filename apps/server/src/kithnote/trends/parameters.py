"""Predicates with bound parameters, for statements that are built once at import.

Building a dashboard statement on each request would take longer than PostgreSQL takes to run it.
"""

from sqlalchemy import Date, and_, bindparam, cast, func

from kithnote.circles.models import Membership
from kithnote.local_time import DateRange
from kithnote.observations.models import Observation
from kithnote.observations.queries import is_in_record_of

IS_READER = and_(
    Membership.circle_id == bindparam("circle_id"), Membership.user_id == bindparam("user_id")
)
IS_READABLE_IN_RANGE = and_(
    IS_READER,
    is_in_record_of(Membership),
    Observation.observed_at >= bindparam("start"),
    Observation.observed_at < bindparam("end"),
)
LOCAL_DATE = cast(func.timezone(bindparam("time_zone"), Observation.observed_at), Date)


def build_parameters(reader: Membership, date_range: DateRange) -> dict[str, object]:
    return {
        "circle_id": reader.circle_id,
        "user_id": reader.user_id,
        "start": date_range.start,
        "end": date_range.end,
        "time_zone": date_range.time_zone.key,
    }
