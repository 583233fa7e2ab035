from decimal import Decimal

import pytest

from kithnote.catalog.service import CATALOG, CONDITIONS_BY_CODE, ITEMS_BY_CODE
from kithnote.catalog.units import convert_to_canonical, find_unit, format_quantity


async def test_served_catalog_has_more_than_97_symptoms(client):
    items = (await client.get("/catalog")).json()["items"]

    assert len([item for item in items if item["kind"] == "symptom"]) > 97


def test_item_codes_are_unique():
    assert len(ITEMS_BY_CODE) == len(CATALOG.items)


def test_items_refer_to_known_conditions():
    assert {code for item in CATALOG.items for code in item.conditions} <= set(CONDITIONS_BY_CODE)


def test_conditions_refer_to_known_items():
    codes = {code for condition in CATALOG.conditions for code in condition.daily_item_codes}

    assert codes <= set(ITEMS_BY_CODE)


@pytest.mark.parametrize("item_code", [item.code for item in CATALOG.items if len(item.units) > 1])
def test_bounds_of_second_unit_lie_within_canonical_bounds(item_code):
    canonical_unit, unit = ITEMS_BY_CODE[item_code].units

    assert convert_to_canonical(unit.min, unit) >= canonical_unit.min
    assert convert_to_canonical(unit.max, unit) <= canonical_unit.max


@pytest.mark.parametrize(
    ("item_code", "value", "symbol", "expected"),
    [
        ("weight", "71", "kg", "71.0 kg"),
        ("weight", "71.250", "kg", "71.25 kg"),
        ("fluid_intake", "1200.000", "ml", "1200 ml"),
        ("oxygen_saturation", "95", "%", "95%"),
    ],
)
def test_format_quantity(item_code, value, symbol, expected):
    assert format_quantity(Decimal(value), find_unit(ITEMS_BY_CODE[item_code], symbol)) == expected
