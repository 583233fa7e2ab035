from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Time, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.database import get_current_time
from kithnote.doses.schedule import build_days
from kithnote.doses.schemas import DoseOutcome, DoseSchedule, RecordedDose
from kithnote.local_time import DateRange, get_local_date
from kithnote.medications.models import Medication
from kithnote.medications.service import list_medications
from kithnote.observations.models import Observation
from kithnote.observations.normalization import DOSE_GIVEN_CODE, DOSE_MISSED_CODE, DOSE_REFUSED_CODE
from kithnote.observations.queries import is_in_record_of, is_observed_within, select_local_date
from kithnote.users.service import select_display_name

FUTURE_DAY_COUNT = 6

_OUTCOMES_BY_ITEM_CODE = {
    DOSE_GIVEN_CODE: DoseOutcome.GIVEN.value,
    DOSE_MISSED_CODE: DoseOutcome.MISSED.value,
    DOSE_REFUSED_CODE: DoseOutcome.REFUSED.value,
}


async def get_dose_schedule(session: AsyncSession, access: CircleAccess) -> DoseSchedule:
    now = get_current_time()
    time_zone = access.circle.zone_info
    today = get_local_date(now, time_zone)
    yesterday = today - timedelta(days=1)
    # The extra first day claims its own late doses, which would otherwise answer yesterday's slots.
    date_range = DateRange(
        yesterday - timedelta(days=1), today + timedelta(days=FUTURE_DAY_COUNT), time_zone
    )

    medications = await list_medications(session, access.circle)
    medication_ids = [medication.id for medication in medications]
    is_recent = Observation.medication_id.in_(medication_ids) & is_observed_within(date_range)
    days = build_days(medications, await _list_doses(session, access, is_recent), date_range)
    last_given_doses = await _list_doses(session, access, _is_last_given(access, medication_ids))
    return DoseSchedule(
        generated_at=now,
        today=today,
        days=[day for day in days if day.date >= yesterday],
        last_given_doses={dose.medication_id: dose for dose in last_given_doses},
    )


def _is_last_given(access: CircleAccess, medication_ids: Sequence[UUID]) -> ColumnElement[bool]:
    last_given_id = (
        select(Observation.id)
        .where(
            Observation.medication_id == Medication.id,
            Observation.item_code == DOSE_GIVEN_CODE,
            is_in_record_of(access.membership),
        )
        .order_by(Observation.observed_at.desc())
        .limit(1)
        .correlate(Medication)
        .scalar_subquery()
    )
    return Observation.id.in_(select(last_given_id).where(Medication.id.in_(medication_ids)))


async def _list_doses(
    session: AsyncSession, access: CircleAccess, condition: ColumnElement[bool]
) -> list[RecordedDose]:
    local_timestamp = func.timezone(access.circle.time_zone, Observation.observed_at)
    result = await session.execute(
        select(
            Observation.id.label("observation_id"),
            Observation.medication_id,
            case(_OUTCOMES_BY_ITEM_CODE, value=Observation.item_code).label("outcome"),
            Observation.author_id,
            select_display_name(Observation.author_id).label("author_name"),
            Observation.observed_at,
            select_local_date(access.circle),
            cast(local_timestamp, Time).label("local_time"),
            Observation.scheduled_at,
        )
        .where(is_in_record_of(access.membership), condition)
        .order_by(Observation.observed_at.desc(), Observation.created_at.desc())
    )
    return [RecordedDose.model_validate(dict(row)) for row in result.mappings()]
