"""The question for a vital sign that goes with a symptom or with the person's conditions."""

from collections.abc import Sequence

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.replies.follow_ups import FollowUp, list_present_codes
from kithnote.assistant.wording import Reader
from kithnote.catalog.service import SYSTOLIC_CODE, list_daily_item_codes
from kithnote.circles.access import CircleAccess
from kithnote.extraction.types import ExtractionInput
from kithnote.local_time import DateRange
from kithnote.observations.drafts import IS_OWN_DRAFT
from kithnote.observations.models import Observation
from kithnote.observations.queries import IS_IN_RECORD, is_observed_within
from kithnote.observations.schemas import ObservationCreate

_QUESTIONS_BY_VITAL_CODE = {
    "weight": "Do you have today’s weight?",
    "temperature": "Do you have a temperature reading?",
    "oxygen_saturation": "Do you have an oxygen reading?",
    "blood_glucose": "Do you have a blood sugar reading?",
    SYSTOLIC_CODE: "Do you have a blood pressure reading?",
    "heart_rate": "Do you have a pulse reading?",
}
_VITAL_CODES_BY_SYMPTOM_CODE = {
    "fever": "temperature",
    "chills": "temperature",
    "painful_urination": "temperature",
    "shortness_of_breath": "oxygen_saturation",
    "wheezing": "oxygen_saturation",
    "leg_swelling": "weight",
    "dizziness": SYSTOLIC_CODE,
    "palpitations": "heart_rate",
}


async def find_vital_follow_up(
    session: AsyncSession,
    access: CircleAccess,
    rows: Sequence[ObservationCreate],
    extraction_input: ExtractionInput,
    reader: Reader,
) -> FollowUp | None:
    """Ask for a relevant vital that is neither in today's record nor among the author's drafts."""
    vital_codes = _list_relevant_vital_codes(rows, extraction_input)
    if not vital_codes:
        return None
    statement = select(Observation.item_code).where(
        Observation.item_code.in_(vital_codes),
        is_observed_within(DateRange(reader.today, reader.today, reader.time_zone)),
        or_(IS_IN_RECORD, IS_OWN_DRAFT),
    )
    recorded_codes = set(await session.scalars(statement, access.build_parameters()))
    for code in vital_codes:
        if code not in recorded_codes:
            return FollowUp(_QUESTIONS_BY_VITAL_CODE[code], asked_item_code=code)
    return None


def _list_relevant_vital_codes(
    rows: Sequence[ObservationCreate], extraction_input: ExtractionInput
) -> list[str]:
    """Return the vitals that go with the symptoms or conditions, unless given or asked for."""
    symptom_codes = [_VITAL_CODES_BY_SYMPTOM_CODE.get(code) for code in list_present_codes(rows)]
    daily_codes = list_daily_item_codes(extraction_input.conditions)
    excluded_codes = {message.asked_item_code for message in extraction_input.history}
    excluded_codes |= {row.item_code for row in rows}
    return [
        code
        for code in [*symptom_codes, *daily_codes]
        if code in _QUESTIONS_BY_VITAL_CODE and code not in excluded_codes
    ]
