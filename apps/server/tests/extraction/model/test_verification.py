from datetime import UTC, datetime
from decimal import Decimal

import pytest

from dev.model_server import build_model_row
from kithnote.extraction.model.output import ModelRow
from kithnote.extraction.model.verification import verify_row


@pytest.fixture
def verify_model_row(build_input):
    def verify_model_row(text, item_code, quote=None, **fields):
        row = ModelRow.model_validate(build_model_row(quote or text, item_code, **fields))
        return verify_row(row, build_input(text, medication_names=["Lasix"]))

    return verify_model_row


def test_quote_matches_despite_case_spacing_and_apostrophes(verify_model_row):
    observation = verify_model_row("She Couldn’t  sleep", "insomnia", quote="couldn't sleep")

    assert observation.source_text == "Couldn’t  sleep"


def test_quote_cannot_split_a_number(verify_model_row):
    assert verify_model_row("weight 71.4", "weight", quote="weight 71", value_number=71) is None


@pytest.mark.parametrize(
    ("text", "item_code"), [("pulse was fast", "heart_rate"), ("bad headache", "headache")]
)
def test_invented_number_is_removed(verify_model_row, text, item_code):
    assert verify_model_row(text, item_code, value_number=8).value_number is None


@pytest.mark.parametrize("text", ["weight 71.4", "weight 71,4", "weight seventy one point four"])
def test_stated_number_is_kept(verify_model_row, text):
    assert verify_model_row(text, "weight", value_number=71.4).value_number == Decimal("71.4")


def test_household_volume_may_be_estimated(verify_model_row):
    observation = verify_model_row("a cup of tea", "fluid_intake", value_number=240, unit="ml")

    assert (observation.value_number, observation.unit) == (240, "ml")


@pytest.mark.parametrize(
    ("text", "model_unit", "expected_unit"),
    [
        ("weight 98 lbs", "lb", "lb"),
        ("weight 98 pounds", "kg", "lb"),
        ("weight 98lb", None, "lb"),
        ("weight 98", "lb", "kg"),
    ],
)
def test_unit_comes_from_the_message_or_the_author(
    verify_model_row, text, model_unit, expected_unit
):
    assert verify_model_row(text, "weight", value_number=98, unit=model_unit).unit == expected_unit


def test_missing_unit_is_the_one_in_which_the_number_is_plausible(verify_model_row):
    assert verify_model_row("temp 98.6", "temperature", value_number=98.6).unit == "°F"


def test_number_in_an_unknown_unit_is_removed(verify_model_row):
    observation = verify_model_row("11 stone", "weight", value_number=11, unit="stone")

    assert observation.value_number is None


def test_category_comes_from_the_catalog(verify_model_row):
    assert verify_model_row("she fell", "fall", category="mood").category == "incident"


def test_invented_detail_is_removed(verify_model_row):
    assert verify_model_row("she fell", "fall", value_text="on the stairs").value_text is None


def test_unlisted_medication_is_removed(verify_model_row):
    observation = verify_model_row("took her pill", "medication_taken", medication_name="Aspirin")

    assert observation.medication_name is None


def test_time_is_read_in_the_time_zone_of_the_circle(verify_model_row):
    observation = verify_model_row("she fell at 8", "fall", observed_at="2026-03-18T08:00")

    assert observation.observed_at == datetime(2026, 3, 18, 12, 0, tzinfo=UTC)


@pytest.mark.parametrize("local_time", [None, "noon", "2026-03-19T08:00", "0001-01-01T00:00"])
def test_impossible_time_becomes_the_time_of_sending(verify_model_row, local_time):
    observation = verify_model_row("she fell", "fall", observed_at=local_time)

    assert observation.observed_at == datetime(2026, 3, 18, 19, 0, tzinfo=UTC)


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [("took her Lasix", "Lasix"), ("took her water pill", "Lasix"), ("took her pill", None)],
)
def test_medication_is_kept_only_if_the_message_names_it(verify_model_row, text, expected_name):
    observation = verify_model_row(text, "medication_taken", medication_name="Lasix")

    assert observation.medication_name == expected_name


def test_denied_event_gives_no_row(verify_model_row):
    assert verify_model_row("no falls today", "fall", severity="none") is None


@pytest.mark.parametrize(
    ("text", "expected_value"), [("napped for half an hour", 30), ("had a nap", None)]
)
def test_duration_needs_words_that_state_one(verify_model_row, text, expected_value):
    assert verify_model_row(text, "nap", value_number=30).value_number == expected_value


def test_unit_of_another_number_is_not_used(verify_model_row):
    observation = verify_model_row(
        "weight 70, she was once 200 lbs", "weight", quote="weight 70", value_number=70
    )

    assert observation.unit == "kg"
