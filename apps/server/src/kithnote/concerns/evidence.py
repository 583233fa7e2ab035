from decimal import Decimal

from pydantic import BaseModel

from kithnote.catalog.enums import Severity


class Evidence(BaseModel, frozen=True):
    """What a rule found, in canonical units. Each reader's wording is built from it."""

    deviation: Decimal
    """Distance from normal on the rule's own scale, and negative for a low reading."""
    values: list[Decimal] = []
    """A reading or pain score; systolic and diastolic; earlier and later weight or ADL score."""
    limit: Decimal | None = None
    """The end of the normal range that a reading crossed."""
    day_count: int = 0
    """Local days from the earliest observation to the latest."""
    reported_severity: Severity = Severity.NONE
    value_text: str | None = None
