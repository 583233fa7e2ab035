from sqlalchemy import func

from kithnote.observations.blood_pressure import BLOOD_PRESSURE_CODES
from kithnote.observations.models import Observation

_IS_BLOOD_PRESSURE = Observation.item_code.in_(BLOOD_PRESSURE_CODES)
_PAIR_KEY = func.row(Observation.author_id, Observation.observed_at, Observation.created_at)

# Users see the two observations of a blood pressure as one entry.
ENTRY_COUNT = (
    func.count().filter(~_IS_BLOOD_PRESSURE)
    + func.count(_PAIR_KEY.distinct()).filter(_IS_BLOOD_PRESSURE)
).label("entry_count")
