"""Unit lookup, conversion and formatting."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from kithnote.catalog.enums import GlucoseUnit, UnitSystem
from kithnote.catalog.schemas import CatalogItem, Unit

STORED_DECIMALS = 3


@dataclass(frozen=True)
class UnitPreferences:
    unit_system: UnitSystem
    glucose_unit: GlucoseUnit


def find_unit(item: CatalogItem, name: str) -> Unit | None:
    """Return the unit of `item` whose symbol or alias is `name`, ignoring case."""
    for unit in item.units:
        if name.lower() in [unit.symbol.lower(), *unit.aliases]:
            return unit
    return None


def get_preferred_unit(item: CatalogItem, preferences: UnitPreferences) -> Unit:
    """Return the unit in which a user reads `item`, which must take a number."""
    for unit in item.units:
        if unit.system == preferences.unit_system or unit.symbol == preferences.glucose_unit:
            return unit
    return item.units[0]


def infer_unit(item: CatalogItem, value: Decimal, preferences: UnitPreferences) -> Unit:
    """Return the preferred unit, unless `value` is within the bounds of another unit only."""
    preferred_unit = get_preferred_unit(item, preferences)
    units = [preferred_unit, *item.units]
    return next((unit for unit in units if unit.min <= value <= unit.max), preferred_unit)


def round_number(value: Decimal, decimals: int) -> Decimal:
    return value.quantize(Decimal(10) ** -decimals, ROUND_HALF_UP)


def convert_to_canonical(value: Decimal, unit: Unit) -> Decimal:
    return round_number((value - unit.offset) * unit.factor, STORED_DECIMALS)


def convert_from_canonical(canonical_value: Decimal, unit: Unit) -> Decimal:
    """Return `canonical_value` in `unit`, rounded to that unit's display precision."""
    return round_number(canonical_value / unit.factor + unit.offset, unit.decimals)


def format_quantity(value: Decimal, unit: Unit) -> str:
    """Format `value`, given in `unit`, without dropping digits: "71.0 kg", "1.25 L", "95%"."""
    rounded_value = round_number(value, unit.decimals)
    number = rounded_value if rounded_value == value else value.normalize()
    separator = "" if unit.symbol.startswith(("%", "/")) else " "
    return f"{number:f}{separator}{unit.symbol}"
