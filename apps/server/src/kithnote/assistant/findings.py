"""The concern rules, applied to vital signs without opening a concern."""

from collections.abc import Sequence

from kithnote.assistant.readings import Reading
from kithnote.catalog.enums import ItemKind
from kithnote.circles.care_plan import get_normal_ranges
from kithnote.circles.models import Circle
from kithnote.concerns.rules.findings import collect_findings
from kithnote.concerns.rules.types import CarePlan, Finding, ObservationSnapshot


def collect_vital_findings(
    circle: Circle, readings: Sequence[Reading], earlier_readings: Sequence[Reading] = ()
) -> list[Finding]:
    """Return the findings among `readings`. The trigger of each has its reading's id."""
    vitals = [reading for reading in readings if reading.item.kind == ItemKind.VITAL]
    plan = CarePlan(circle.conditions, get_normal_ranges(circle))
    return collect_findings(_take_snapshots(vitals), _take_snapshots(earlier_readings), plan)


def _take_snapshots(readings: Sequence[Reading]) -> list[ObservationSnapshot]:
    diastolics = [reading.diastolic for reading in readings if reading.diastolic]
    return [
        ObservationSnapshot(
            id=reading.id,
            author_id=reading.author_id,
            category=reading.item.category,
            item_code=reading.item_code,
            canonical_value=reading.canonical_value,
            value_text=reading.value_text,
            adl_level=reading.adl_level,
            severity=reading.severity,
            sensitive=False,  # The only reader is the member for whom `readings` were loaded.
            observed_at=reading.observed_at,
            local_date=reading.local_date,
            created_at=reading.created_at,
        )
        for reading in [*readings, *diastolics]
    ]
