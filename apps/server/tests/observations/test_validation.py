import pytest

from tests.factories.observations import (
    build_blood_pressure_rows,
    build_row,
    format_time_ago,
    list_field_errors,
    post_rows,
)

BOUNDS = [
    ("heart_rate", 20, 250),
    ("blood_pressure_systolic", 50, 260),
    ("blood_glucose", 20, 600),
    ("temperature", 30, 44),
    ("oxygen_saturation", 50, 100),
    ("weight", 1, 400),
]


@pytest.mark.parametrize(("item_code", "minimum", "maximum"), BOUNDS)
async def test_only_values_outside_the_bounds_are_errors(owner, item_code, minimum, maximum):
    values = [minimum - 0.1, minimum, maximum, maximum + 0.1]

    response = await post_rows(owner, *[build_row(item_code, value) for value in values])

    assert list_field_errors(response) == [
        (0, "valueNumber", "out_of_range"),
        (3, "valueNumber", "out_of_range"),
    ]


@pytest.mark.parametrize(
    ("item_code", "overrides", "field", "code"),
    [
        ("cough", {"itemCode": "unlisted"}, "itemCode", "unknown_item"),
        ("cough", {"category": "mood"}, "category", "wrong_category"),
        ("cough", {"valueNumber": 3}, "valueNumber", "not_applicable"),
        ("cough", {"adlLevel": "total"}, "adlLevel", "not_applicable"),
        ("weight", {}, "valueNumber", "required"),
        ("weight", {"valueNumber": 70, "unit": "ml"}, "unit", "unknown_unit"),
        ("weight", {"valueNumber": 1e300}, "valueNumber", "out_of_range"),
        ("bathing", {}, "adlLevel", "required"),
        ("other", {"valueText": " "}, "valueText", "required"),
    ],
)
async def test_invalid_field_is_named(owner, item_code, overrides, field, code):
    response = await post_rows(owner, build_row(item_code, **overrides))

    assert list_field_errors(response) == [(0, field, code)]


async def test_observed_at_may_be_at_most_one_hour_ahead(owner):
    rows = [build_row("cough", observedAt=format_time_ago(minutes=-count)) for count in (59, 61)]

    response = await post_rows(owner, *rows)

    assert list_field_errors(response) == [(1, "observedAt", "in_future")]


async def test_diastolic_must_be_below_systolic(owner):
    response = await post_rows(owner, *build_blood_pressure_rows(80, 120))

    assert list_field_errors(response) == [(1, "valueNumber", "not_below_systolic")]


async def test_one_invalid_row_among_five_saves_nothing(owner):
    rows = [build_row("heart_rate", value) for value in (60, 70, 400, 80, 90)]

    response = await post_rows(owner, *rows)

    assert list_field_errors(response) == [(2, "valueNumber", "out_of_range")]
    assert await owner.list_items("observations") == []
