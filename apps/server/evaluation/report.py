"""A run of an extractor over cases, and its figures."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import mean
from time import perf_counter

from evaluation.cases import Case
from evaluation.scoring import RowScore, is_vital, score_rows
from kithnote.extraction.emergency import detect_emergency
from kithnote.extraction.types import ExtractionError, Extractor


@dataclass(frozen=True)
class CaseResult:
    case: Case
    score: RowScore
    is_emergency: bool
    has_failed: bool
    duration_seconds: float


async def run_case(extractor: Extractor, case: Case) -> CaseResult:
    extraction_input = case.build_input()
    start_time = perf_counter()
    try:
        rows, has_failed = await extractor.extract_observations(extraction_input), False
    except ExtractionError:
        rows, has_failed = [], True
    duration_seconds = perf_counter() - start_time
    is_emergency = detect_emergency(extraction_input) is not None
    return CaseResult(case, score_rows(case, rows), is_emergency, has_failed, duration_seconds)


def compute_figures(results: Sequence[CaseResult]) -> dict[str, str]:
    found = [label.item_codes[0] for result in results for label in result.score.found]
    missed = [label.item_codes[0] for result in results for label in result.score.missed]
    unexpected = [row.item_code for result in results for row in result.score.unexpected]
    emergencies = [result.is_emergency for result in results if result.case.is_emergency]
    others = [result.is_emergency for result in results if result.case.is_emergency is False]
    found_vital_count = sum(map(is_vital, found))
    return {
        "Precision": _format_ratio(len(found), len(found + unexpected)),
        "Recall": _format_ratio(len(found), len(found + missed)),
        "Vital values right": _format_ratio(found_vital_count, sum(map(is_vital, found + missed))),
        "Unexpected vitals": str(sum(map(is_vital, unexpected))),
        "Emergencies caught": _format_ratio(sum(emergencies), len(emergencies)),
        "False alarms": _format_ratio(sum(others), len(others)),
        "Failed extractions": str(sum(result.has_failed for result in results)),
        "Mean time": f"{mean(result.duration_seconds for result in results) * 1000:.1f} ms",
    }


def describe_errors(result: CaseResult) -> list[str]:
    errors = [
        f"missed {label.model_dump_json(exclude_defaults=True)}" for label in result.score.missed
    ]
    errors += [
        f"unexpected {row.item_code} {row.value_number} {row.unit} {row.adl_level} {row.severity} "
        f"{row.observed_at.astimezone(result.case.time_zone):%a %H:%M} {row.source_text!r}"
        for row in result.score.unexpected
    ]
    if result.case.is_emergency not in (None, result.is_emergency):
        errors.append("false alarm" if result.is_emergency else "missed emergency")
    return errors


def _format_ratio(count: int, total: int) -> str:
    return f"{count / total:.3f} ({count}/{total})" if total else "no cases"
