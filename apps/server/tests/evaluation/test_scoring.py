import pytest

from dev.extractor import FaultInjectingExtractor
from evaluation.cases import Case, split_cases
from evaluation.report import compute_figures, run_case
from kithnote.extraction.rule_based.extractor import RuleBasedExtractor
from tests.factories.extraction import FRIDAY_EVENING, TIME_ZONE


def build_case(text, code, **label):
    return Case(
        id="case",
        sent_at=FRIDAY_EVENING,
        time_zone=TIME_ZONE,
        unit_system="us",
        text=text,
        expected=[{"item_codes": [code], **label}],
        is_emergency=False,
    )


async def count_rows(case):
    score = (await run_case(RuleBasedExtractor(), case)).score
    return len(score.found), len(score.missed), len(score.unexpected)


async def test_value_is_compared_in_the_canonical_unit():
    assert await count_rows(build_case("157 lbs", "weight", value_number=71.2)) == (1, 0, 0)


@pytest.mark.parametrize(
    "case",
    [
        build_case("157 lbs", "weight", value_number=72),
        build_case("she fell", "fall", day_offsets=[-1]),
        build_case("headache", "headache", severe=True),
        build_case("no fever", "fever"),
        build_case("shower min assist", "bathing", adl_level="total"),
    ],
    ids=lambda case: case.text,
)
async def test_row_with_a_wrong_field_is_both_missed_and_unexpected(case):
    assert await count_rows(case) == (0, 1, 1)


@pytest.mark.parametrize(
    "case",
    [
        build_case("no fever", "fever", absent=True),
        build_case("hello", "fever", absent=True),
        build_case("fever", "fever", optional=True),
    ],
    ids=lambda case: case.text,
)
async def test_absent_or_optional_label_counts_neither_way(case):
    assert await count_rows(case) == (0, 0, 0)


async def test_present_symptom_against_an_absent_label_is_unexpected():
    assert await count_rows(build_case("fever", "fever", absent=True)) == (0, 0, 1)


async def test_failed_extraction_counts_against_recall():
    extractor = FaultInjectingExtractor(RuleBasedExtractor())
    extractor.inject_failure("she fell")

    result = await run_case(extractor, build_case("she fell", "fall"))

    assert compute_figures([result])["Recall"] == "0.000 (0/1)"


def test_every_fourth_case_is_held_out():
    assert split_cases([1, 2, 3, 4, 5, 6, 7, 8]) == ([1, 2, 3, 5, 6, 7], [4, 8])
