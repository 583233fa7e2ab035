"""The data that every export format starts from."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, not_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.catalog.enums import AdlLevel, Category, ItemKind, Severity
from kithnote.catalog.schemas import CatalogItem
from kithnote.catalog.service import ITEMS_BY_CODE, SYSTOLIC_CODE
from kithnote.circles.access import CircleAccess, ProtectedRecord
from kithnote.local_time import DateRange
from kithnote.observations.models import Observation
from kithnote.observations.queries import is_observed_within, select_record

# A batch renders in a few milliseconds, after which other requests get the event loop.
BATCH_SIZE = 100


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
    scheduled_at: datetime | None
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
class ExportScope:
    access: CircleAccess
    is_sensitive_requested: bool

    @property
    def includes_sensitive(self) -> bool:
        return self.is_sensitive_requested and self.access.membership.sensitive_access

    @property
    def sensitive_notice(self) -> str:
        """Independent of whether sensitive entries exist, which the notice must not reveal."""
        verb = "are included" if self.includes_sensitive else "are not included"
        return f"Sensitive entries, if any, {verb}."

    def is_included(self, model: type[ProtectedRecord]) -> ColumnElement[bool]:
        """Narrow a query that already applies the member's visibility."""
        return true() if self.includes_sensitive else not_(model.sensitive)


async def stream_entries(
    session: AsyncSession, scope: ExportScope, date_range: DateRange | None
) -> AsyncIterator[list[Entry]]:
    """Yield batches of the entries within `date_range`, or of all if it is None, oldest first.

    The two halves of a blood pressure are always in one batch.
    """
    statement = select_record(scope.access).where(scope.is_included(Observation))
    if date_range:
        statement = statement.where(is_observed_within(date_range))
    columns = statement.subquery().c
    # Within one save, descending item codes put systolic directly before diastolic.
    order = (columns.observed_at, columns.created_at, columns.item_code.desc(), columns.id)
    result = await session.stream(select(*columns[Entry._fields]).order_by(*order))
    batch: list[Entry] = []
    async for rows in result.yield_per(BATCH_SIZE).partitions():
        batch += [Entry(*row) for row in rows]
        if batch[-1].item_code != SYSTOLIC_CODE:
            yield batch
            batch = []
    yield batch
