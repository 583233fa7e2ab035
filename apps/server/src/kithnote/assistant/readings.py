"""Observations as the assistant talks about them: a blood pressure is one reading."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.catalog.enums import AdlLevel, ItemKind, Severity
from kithnote.catalog.schemas import CatalogItem
from kithnote.catalog.service import DIASTOLIC_CODE, ITEMS_BY_CODE, SYSTOLIC_CODE
from kithnote.circles.access import CircleAccess
from kithnote.observations.models import Observation
from kithnote.observations.queries import IS_IN_RECORD, LOCAL_DATE
from kithnote.users.service import select_display_name


@dataclass
class Reading:
    id: UUID
    item_code: str
    canonical_value: Decimal | None
    value_text: str | None
    adl_level: AdlLevel | None
    severity: Severity
    medication_name: str | None
    observed_at: datetime
    created_at: datetime
    local_date: date
    author_id: UUID | None
    author_name: str
    diastolic: "Reading | None" = None

    @property
    def item(self) -> CatalogItem:
        return ITEMS_BY_CODE[self.item_code]

    @property
    def is_absent(self) -> bool:
        return self.item.kind == ItemKind.SYMPTOM and self.severity == Severity.NONE

    @property
    def sort_value(self) -> Decimal | None:
        """`canonical_value`, with a meter's HI and LO beyond every number."""
        if self.canonical_value is None and self.value_text in self.item.text_readings:
            return Decimal("Infinity" if self.value_text == "HI" else "-Infinity")
        return self.canonical_value

    @property
    def observation_ids(self) -> list[UUID]:
        return [self.id, self.diastolic.id] if self.diastolic else [self.id]


_SELECT_READINGS = select(
    Observation.id,
    Observation.item_code,
    Observation.canonical_value,
    Observation.value_text,
    Observation.adl_level,
    Observation.severity,
    Observation.medication_name,
    Observation.observed_at,
    Observation.created_at,
    LOCAL_DATE.label("local_date"),
    Observation.author_id,
    select_display_name(Observation.author_id).label("author_name"),
).order_by(Observation.observed_at.desc(), Observation.created_at.desc(), Observation.id.desc())


async def load_readings(
    session: AsyncSession, access: CircleAccess, *filters: ColumnElement[bool], limit: int
) -> list[Reading]:
    """Return the latest `limit` readings that the member may see, newest first."""
    # A reading has up to two rows.
    statement = _SELECT_READINGS.where(IS_IN_RECORD, *filters).limit(2 * limit)
    result = await session.execute(statement, access.build_parameters())
    return pair_blood_pressures([Reading(**row._asdict()) for row in result.all()])[:limit]


def select_first_per_item(readings: Sequence[Reading]) -> list[Reading]:
    readings_by_code: dict[str, Reading] = {}
    for reading in readings:
        readings_by_code.setdefault(reading.item_code, reading)
    return list(readings_by_code.values())


def pair_blood_pressures(readings: Sequence[Reading]) -> list[Reading]:
    systolics_by_time = {
        (reading.observed_at, reading.created_at): reading
        for reading in readings
        if reading.item_code == SYSTOLIC_CODE
    }
    paired_readings = []
    for reading in readings:
        systolic = systolics_by_time.get((reading.observed_at, reading.created_at))
        if systolic and reading.item_code == DIASTOLIC_CODE:
            systolic.diastolic = reading
        else:
            paired_readings.append(reading)
    return paired_readings
