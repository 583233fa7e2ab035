from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, case, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.catalog.service import DOSE_CODES, DOSE_GIVEN_CODE
from kithnote.circles.access import CircleAccess
from kithnote.database import get_current_time
from kithnote.doses.schedule import build_day, find_slot_time
from kithnote.doses.schemas import OUTCOMES_BY_ITEM_CODE, DoseSchedule, RecordedDose
from kithnote.local_time import get_day_start, get_local_date
from kithnote.medications.models import Medication
from kithnote.medications.service import list_medications
from kithnote.observations.models import Observation
from kithnote.observations.queries import is_in_record_of
from kithnote.users.service import select_display_name

FUTURE_DAY_COUNT = 6

_OUTCOME = case(
    {item_code: outcome.value for item_code, outcome in OUTCOMES_BY_ITEM_CODE.items()},
    value=Observation.item_code,
)


async def get_dose_schedule(session: AsyncSession, access: CircleAccess) -> DoseSchedule:
    now = get_current_time()
    time_zone = access.circle.zone_info
    today = get_local_date(now, time_zone)
    dates = [today + timedelta(days=offset) for offset in range(-1, FUTURE_DAY_COUNT + 1)]

    medications = await list_medications(session, access.circle)
    doses = await _list_doses(session, access, since=get_day_start(dates[0], time_zone))
    for medication in medications:
        for dose in doses:
            if dose.medication_id == medication.id:
                dose.scheduled_at = find_slot_time(dose, medication, time_zone)
    return DoseSchedule(
        generated_at=now,
        days=[build_day(medications, day, time_zone) for day in dates],
        doses=doses,
    )


async def _list_doses(
    session: AsyncSession, access: CircleAccess, since: datetime
) -> list[RecordedDose]:
    recent_ids = select(Observation.id).where(
        is_in_record_of(access.membership),
        Observation.item_code.in_(DOSE_CODES),
        Observation.observed_at >= since,
    )
    result = await session.execute(
        select(
            Observation.id.label("observation_id"),
            Observation.medication_id,
            func.coalesce(Observation.medication_name, Observation.value_text).label("description"),
            _OUTCOME.label("outcome"),
            Observation.author_id,
            select_display_name(Observation.author_id).label("author_name"),
            Observation.observed_at,
            Observation.scheduled_at,
        )
        .where(Observation.id.in_(union_all(recent_ids, _select_last_given_ids(access))))
        .order_by(Observation.observed_at.desc(), Observation.created_at.desc())
    )
    return [RecordedDose.model_validate(dict(row)) for row in result.mappings()]


def _select_last_given_ids(access: CircleAccess) -> Select[UUID]:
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
    return select(last_given_id).where(
        Medication.circle_id == access.circle.id, Medication.removed_at.is_(None)
    )
