from datetime import datetime
from zoneinfo import ZoneInfo

from kithnote.catalog.enums import GlucoseUnit, UnitSystem
from kithnote.catalog.service import CATALOG
from kithnote.catalog.units import UnitPreferences
from kithnote.extraction.rule_based.extractor import RuleBasedExtractor
from kithnote.extraction.types import ExtractionInput

TIME_ZONE = ZoneInfo("America/New_York")
FRIDAY_EVENING = datetime(2027, 1, 8, 20, 30, tzinfo=TIME_ZONE)
US_UNITS = UnitPreferences(UnitSystem.US, GlucoseUnit.MG_PER_DL)
METRIC_UNITS = UnitPreferences(UnitSystem.METRIC, GlucoseUnit.MMOL_PER_L)


def build_input(text, **overrides):
    defaults = {"sent_at": FRIDAY_EVENING, "time_zone": TIME_ZONE, "units": US_UNITS}
    return ExtractionInput(text=text, catalog=CATALOG, **(defaults | overrides))


async def extract_rows(text, **overrides):
    return await RuleBasedExtractor().extract_observations(build_input(text, **overrides))


async def extract_codes(text, **overrides):
    return [row.item_code for row in await extract_rows(text, **overrides)]


async def extract_severities(text, **overrides):
    return {row.item_code: row.severity for row in await extract_rows(text, **overrides)}


async def extract_values(text, **overrides):
    """Return each row as "weight 71.4 kg", or as its item code if it has no number."""
    return [
        f"{row.item_code} {float(row.value_number):g} {row.unit}" if row.unit else row.item_code
        for row in await extract_rows(text, **overrides)
    ]
