"""An observation while the stages are still filling it in."""

from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal

from kithnote.catalog.enums import AdlLevel, ItemKind, Severity
from kithnote.catalog.schemas import CatalogItem
from kithnote.catalog.service import ITEMS_BY_CODE, OTHER_CODE
from kithnote.extraction.rule_based.parsing.types import Match

# The groups of vocabulary/items. A topic, such as "lunch", is an observation only with a value.
STATEMENT = "statement"
SEVERE_STATEMENT = "severe"
TOPIC = "topic"

PAIN_SCORE_UNIT = "/10"
MAX_PAIN_SCORE = 10
_MIN_PAIN_SCORES = {Severity.SEVERE: 7, Severity.MODERATE: 4, Severity.MILD: 0.5, Severity.NONE: 0}


@dataclass(frozen=True)
class Quantity:
    value: Decimal
    unit: str


@dataclass(eq=False)
class Finding:
    mention: Match
    observed_at: datetime
    has_clock_time: bool = False
    is_absent: bool = False
    severity: Severity | None = None
    quantity: Quantity | None = None
    value_text: str | None = None
    details: tuple[str, ...] = ()
    """The author's words for body sites, places or dose amounts."""
    adl_level: AdlLevel | None = None
    medication_name: str | None = None
    evidence: list[Match] = field(default_factory=list)
    """The cues that gave the values, the one for `quantity` first. The quote includes them."""

    @property
    def item(self) -> CatalogItem:
        return ITEMS_BY_CODE[self.mention.label]

    @property
    def anchor(self) -> Match:
        """Where the finding is stated: at its number if it has one."""
        return self.evidence[0] if self.quantity else self.mention

    @property
    def is_complete(self) -> bool:
        return self.mention.group != TOPIC or bool(self.quantity or self.adl_level)

    @property
    def takes_severity(self) -> bool:
        return self.item.kind in (ItemKind.SYMPTOM, ItemKind.EVENT) or self.item.code == OTHER_CODE

    def resolve_severity(self) -> Severity:
        """A pain score outranks severity words, and a problem without either is mild."""
        if self.is_absent or not self.takes_severity:
            return Severity.NONE
        if self.quantity and self.quantity.unit == PAIN_SCORE_UNIT:
            score = self.quantity.value
            return next(level for level, minimum in _MIN_PAIN_SCORES.items() if score >= minimum)
        return self.severity or Severity.MILD


def is_vital(code: str) -> bool:
    return code in ITEMS_BY_CODE and ITEMS_BY_CODE[code].kind == ItemKind.VITAL
