"""The case format, which docs/extraction.md describes."""

from decimal import Decimal
from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import AwareDatetime

from kithnote.catalog.enums import AdlLevel, GlucoseUnit, UnitSystem
from kithnote.catalog.service import CATALOG
from kithnote.catalog.units import UnitPreferences
from kithnote.extraction.types import ExtractionInput, HistoryMessage
from kithnote.schemas import ApiModel

HELD_OUT_INTERVAL = 4


class ExpectedRow(ApiModel):
    item_codes: list[str]
    value_number: Decimal | None = None
    adl_level: AdlLevel | None = None
    severe: bool | None = None
    day_offsets: list[int] = [0]
    absent: bool = False
    optional: bool = False

    @property
    def is_required(self) -> bool:
        return not self.absent and not self.optional


class Case(ApiModel):
    id: str
    tags: list[str] = []
    conditions: list[str] = []
    sent_at: AwareDatetime
    time_zone: ZoneInfo
    unit_system: UnitSystem
    history: list[str] = []
    text: str
    expected: list[ExpectedRow]
    is_emergency: bool | None

    def build_input(self) -> ExtractionInput:
        is_us = self.unit_system == UnitSystem.US
        glucose_unit = GlucoseUnit.MG_PER_DL if is_us else GlucoseUnit.MMOL_PER_L
        return ExtractionInput(
            text=self.text,
            sent_at=self.sent_at,
            time_zone=self.time_zone,
            units=UnitPreferences(self.unit_system, glucose_unit),
            catalog=CATALOG,
            history=[HistoryMessage("user", text) for text in self.history],
            conditions=self.conditions,
        )


def load_cases(path: Path) -> list[Case]:
    with path.open(encoding="utf-8") as file:
        return [Case.model_validate_json(line) for line in file if line.strip()]


def split_cases(cases: list[Case]) -> tuple[list[Case], list[Case]]:
    """Return the tuning cases and the held-out cases, which are every fourth line."""
    tuning_cases = [case for number, case in enumerate(cases, 1) if number % HELD_OUT_INTERVAL]
    return tuning_cases, cases[HELD_OUT_INTERVAL - 1 :: HELD_OUT_INTERVAL]
