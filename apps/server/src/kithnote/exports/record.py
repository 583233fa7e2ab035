"""The data that every export format starts from."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, not_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.catalog.enums import AdlLevel, Category, ItemKind, Severity
from kithnote.catalog.schemas import CatalogItem
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.circles.access import CircleAccess
from kithnote.medications.models import Allergy, Medication
from kithnote.medications.service import list_allergies, list_medications
from kithnote.observations.models import Observation
from kithnote.observations.queries import select_record

SENSITIVE_NOTICE = "Sensitive entries, if any, are not included."

# Other requests get the event loop between batches of a record that spans years.
_BATCH_SIZE = 2000


class Entry(NamedTuple):
    """The exported columns of `select_record`."""

    id: UUID
    author_id: UUID | None
    author_name: str
    category: Category
    item_code: str
    value_number: Decimal | None
    unit: str | None
    canonical_value: Decimal | None
    value_text: str | None
    adl_level: AdlLevel | None
    severity: Severity
    medication_id: UUID | None
    medication_name: str | None
    observed_at: datetime
    local_date: date
    sensitive: bool
    created_at: datetime

    @property
    def item(self) -> CatalogItem:
        return ITEMS_BY_CODE[self.item_code]

    @property
    def severity_label(self) -> str | None:
        if self.severity != Severity.NONE:
            return self.severity.capitalize()
        return "Not present" if self.item.kind == ItemKind.SYMPTOM else None


@dataclass(frozen=True)
class CareRecord:
    access: CircleAccess
    includes_sensitive: bool
    entries: list[Entry]
    """Oldest first."""
    medications: list[Medication]
    allergies: list[Allergy]

    @property
    def needs_sensitive_notice(self) -> bool:
        """Independent of whether sensitive entries exist, which the notice must not reveal."""
        return not (self.includes_sensitive and self.access.membership.sensitive_access)


def is_included(include_sensitive: bool) -> ColumnElement[bool]:
    return true() if include_sensitive else not_(Observation.sensitive)


async def load_care_record(
    session: AsyncSession,
    access: CircleAccess,
    include_sensitive: bool,
    *filters: ColumnElement[bool],
) -> CareRecord:
    columns = select_record(access).where(is_included(include_sensitive), *filters).subquery().c
    result = await session.stream(
        select(*columns[Entry._fields]).order_by(columns.observed_at, columns.item_code.desc())
    )
    return CareRecord(
        access,
        include_sensitive,
        entries=[Entry(*row) async for batch in result.partitions(_BATCH_SIZE) for row in batch],
        medications=await list_medications(session, access.circle),
        allergies=await list_allergies(session, access.circle),
    )
