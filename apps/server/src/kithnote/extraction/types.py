"""The contract between the assistant and the extractors."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Literal, Protocol
from zoneinfo import ZoneInfo

from kithnote.catalog.enums import AdlLevel, Category, Severity
from kithnote.catalog.schemas import Catalog
from kithnote.catalog.units import UnitPreferences


@dataclass(frozen=True)
class HistoryMessage:
    sender: Literal["user", "assistant"]
    text: str
    asked_item_code: str | None = None
    """The item that an assistant message asked about, which a bare answer refers to."""


@dataclass(frozen=True)
class ExtractionInput:
    text: str
    sent_at: datetime
    """The reference for relative times, even if the message was delivered much later."""
    time_zone: ZoneInfo
    units: UnitPreferences
    catalog: Catalog
    history: Sequence[HistoryMessage] = ()
    """The author's recent conversation, oldest first."""
    context_summary: str = ""
    conditions: Sequence[str] = ()
    medication_names: Sequence[str] = ()


@dataclass(frozen=True)
class ExtractedObservation:
    category: Category
    item_code: str
    severity: Severity
    observed_at: datetime
    source_text: str
    """A substring of `ExtractionInput.text`."""
    value_number: Decimal | None = None
    """The number as stated, in `unit`. An implausible number is kept for Review to flag."""
    unit: str | None = None
    value_text: str | None = None
    adl_level: AdlLevel | None = None
    medication_name: str | None = None
    """The element of `ExtractionInput.medication_names` that a dose refers to."""


class ExtractionError(Exception):
    """The extractor produced no usable result. The message never contains health text."""


class Extractor(Protocol):
    reads_context_summary: bool
    """If false, the caller saves a query by leaving `context_summary` empty."""

    async def extract_observations(
        self, extraction_input: ExtractionInput
    ) -> list[ExtractedObservation]:
        """Return the observations in `extraction_input.text`, or raise `ExtractionError`."""
