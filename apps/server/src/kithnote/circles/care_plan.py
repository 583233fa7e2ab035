"""The person's own vital ranges and the people to call about them."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, Self

from pydantic import Field, StringConstraints, field_validator, model_validator

from kithnote.catalog.enums import ItemKind
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.catalog.units import convert_to_canonical, find_unit
from kithnote.circles.models import Circle
from kithnote.schemas import ApiModel, Name, Number

# At least three digits with any usual separators, then optionally "ext. 12", "x12", "#12" or ",12".
_PHONE_PATTERN = (
    r"^\(?\+?[ ().-]*([0-9][ ()./-]*){3,}"
    r"([, ]*([Ee][Xx][Tt](ension)?\.?|[Xx#,]) *[0-9]+\)?)?$"
)


class VitalRange(ApiModel):
    """An inclusive range, as entered, that replaces the catalog's normal range of a vital."""

    item_code: str
    unit: str
    min: Number
    max: Number

    @model_validator(mode="after")
    def validate_against_catalog(self) -> Self:
        item = ITEMS_BY_CODE.get(self.item_code)
        if item is None or item.kind != ItemKind.VITAL:
            raise ValueError("itemCode must be a vital")
        unit = find_unit(item, self.unit)
        if unit is None:
            raise ValueError(f"unit is not a unit of {item.code}")
        # The range is stored as floats, in which two distinct decimals can be equal.
        if float(self.min) >= float(self.max) or self.min < unit.min or self.max > unit.max:
            raise ValueError(f"min must be below max, both from {unit.min} to {unit.max}")
        self.unit = unit.symbol
        return self


class VitalRangesUpdate(ApiModel):
    vital_ranges: list[VitalRange] = Field(max_length=20)

    @field_validator("vital_ranges")
    @classmethod
    def validate_unique_items(cls, vital_ranges: list[VitalRange]) -> list[VitalRange]:
        if len({vital_range.item_code for vital_range in vital_ranges}) < len(vital_ranges):
            raise ValueError("vitalRanges must have at most one range per itemCode")
        return vital_ranges


class CareContact(ApiModel):
    name: Name
    relationship: Name | None = None
    phone: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=40, pattern=_PHONE_PATTERN)
    ]


class CareContactsUpdate(ApiModel):
    care_contacts: list[CareContact] = Field(max_length=10)


@dataclass(frozen=True)
class NormalRange:
    """An inclusive range in the canonical unit."""

    min: Decimal
    max: Decimal


def get_normal_ranges(circle: Circle) -> dict[str, NormalRange]:
    """Return by item code the person's own range, or else the catalog's, if the item has one."""
    normal_ranges = {
        item.code: NormalRange(item.normal_min, item.normal_max)
        for item in ITEMS_BY_CODE.values()
        if item.normal_min is not None and item.normal_max is not None
    }
    for vital_range in map(VitalRange.model_validate, circle.vital_ranges):
        item = ITEMS_BY_CODE[vital_range.item_code]
        unit = next(unit for unit in item.units if unit.symbol == vital_range.unit)
        normal_ranges[item.code] = NormalRange(
            convert_to_canonical(vital_range.min, unit), convert_to_canonical(vital_range.max, unit)
        )
    return normal_ranges
