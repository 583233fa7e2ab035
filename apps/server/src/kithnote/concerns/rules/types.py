from collections.abc import Collection, Hashable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from kithnote.catalog.enums import AdlLevel, Category, Severity
from kithnote.circles.care_plan import NormalRange
from kithnote.concerns.enums import ConcernRule
from kithnote.concerns.evidence import Evidence
from kithnote.observations.blood_pressure import BLOOD_PRESSURE_CODES


@dataclass(frozen=True)
class ObservationSnapshot:
    """An observation's values at one moment, detached from the database."""

    id: UUID
    author_id: UUID | None
    category: Category
    item_code: str
    canonical_value: Decimal | None
    value_text: str | None
    adl_level: AdlLevel | None
    severity: Severity
    sensitive: bool
    observed_at: datetime
    local_date: date
    created_at: datetime

    @property
    def sort_key(self) -> tuple[datetime, datetime, UUID]:
        """A total order, so that one of two simultaneous falls is the second."""
        return (self.observed_at, self.created_at, self.id)

    @property
    def reading_key(self) -> Hashable:
        """Equal for the halves of a blood-pressure pair, and otherwise unique."""
        if self.item_code in BLOOD_PRESSURE_CODES:
            return (self.author_id, self.observed_at, self.created_at)
        return self.id


# One observation, or a systolic and a diastolic one in that order.
Reading = Sequence[ObservationSnapshot]


@dataclass(frozen=True)
class CarePlan:
    conditions: Collection[str]
    normal_ranges: Mapping[str, NormalRange]


@dataclass(frozen=True)
class Audience:
    """Every member or, if `sensitive`, those with sensitive access and `author_id`."""

    sensitive: bool
    author_id: UUID | None = None

    def can_see(self, observation: ObservationSnapshot) -> bool:
        """Return whether every member of this audience may see `observation`."""
        if not observation.sensitive:
            return True
        return self.sensitive and self.author_id in (None, observation.author_id)


ALL_MEMBERS = Audience(sensitive=False)
MEMBERS_WITH_ACCESS = Audience(sensitive=True)


@dataclass(frozen=True)
class Finding:
    rule: ConcernRule
    severity: Severity
    observations: Sequence[ObservationSnapshot]
    """The trigger, then the other observations that the rule used."""
    evidence: Evidence
    audience: Audience = ALL_MEMBERS

    @property
    def trigger(self) -> ObservationSnapshot:
        return self.observations[0]
