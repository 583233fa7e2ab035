"""The observations that the rules need in order to evaluate one write."""

from collections.abc import Iterable, Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.models import Circle
from kithnote.concerns.rules.types import CarePlan, ObservationSnapshot
from kithnote.concerns.rules.windows import WINDOW_DAYS, find_window_check
from kithnote.concerns.write import Write
from kithnote.local_time import DateRange, get_local_date
from kithnote.observations.blood_pressure import BLOOD_PRESSURE_CODES
from kithnote.observations.models import Observation, ObservationStatus
from kithnote.observations.queries import is_observed_within


def take_snapshots(
    observations: Iterable[Observation], circle: Circle
) -> list[ObservationSnapshot]:
    return [
        ObservationSnapshot(
            id=observation.id,
            author_id=observation.author_id,
            category=observation.category,
            item_code=observation.item_code,
            canonical_value=observation.canonical_value,
            value_text=observation.medication_name or observation.value_text,
            adl_level=observation.adl_level,
            severity=observation.severity,
            sensitive=observation.sensitive,
            observed_at=observation.observed_at,
            local_date=get_local_date(observation.observed_at, circle.zone_info),
            created_at=observation.created_at,
        )
        for observation in observations
    ]


async def load_neighbors(
    session: AsyncSession, circle: Circle, plan: CarePlan, write: Write
) -> list[ObservationSnapshot]:
    """Return the other observations that share a window or a blood-pressure pair with `write`."""
    filters = _build_window_filters(write.snapshots, circle, plan)
    # A pair is saved in one write, so only an edit or a deletion has another half to load.
    if write.before:
        filters += [
            and_(
                Observation.item_code.in_(BLOOD_PRESSURE_CODES),
                Observation.observed_at == snapshot.observed_at,
            )
            for snapshot in write.snapshots
            if snapshot.item_code in BLOOD_PRESSURE_CODES
        ]
    if not filters:
        return []
    statement = select(Observation).where(
        Observation.circle_id == circle.id,
        Observation.status == ObservationStatus.SAVED,
        Observation.id.not_in({snapshot.id for snapshot in write.snapshots}),
        or_(*filters),
    )
    return take_snapshots(await session.scalars(statement), circle)


def _build_window_filters(
    snapshots: Sequence[ObservationSnapshot], circle: Circle, plan: CarePlan
) -> list[ColumnElement[bool]]:
    """Select each snapshot's own window, and the later observations whose windows contain it."""
    margin = timedelta(days=WINDOW_DAYS)
    return [
        and_(
            Observation.item_code == item_code,
            is_observed_within(DateRange(day - margin, day + margin, circle.zone_info)),
        )
        for item_code, day in {(snapshot.item_code, snapshot.local_date) for snapshot in snapshots}
        if find_window_check(item_code, plan)
    ]
