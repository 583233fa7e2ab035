"""Merging of findings that describe the same thing."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from math import isclose
from zoneinfo import ZoneInfo

from kithnote.catalog.enums import ItemKind
from kithnote.catalog.service import FLUID_CODE, OTHER_CODE
from kithnote.catalog.units import convert_to_canonical, find_unit
from kithnote.extraction.rule_based.findings import STATEMENT, TOPIC, Finding
from kithnote.extraction.rule_based.lexicon import SPECIFIC_CODES_BY_GENERAL_CODE
from kithnote.extraction.rule_based.parsing.types import Message
from kithnote.extraction.rule_based.proximity import measure_distance
from kithnote.local_time import get_local_date

NEIGHBOR_COUNT = 4
MAX_GENERAL_DISTANCE = 14
CONVERSION_TOLERANCE = 0.005


def merge_general_findings(message: Message, findings: Sequence[Finding]) -> list[Finding]:
    """Fold a general item into a specific neighbor: "back hurts, pain 7/10" is one back pain."""
    remaining_findings = []
    for index, finding in enumerate(findings):
        neighbors = findings[max(index - NEIGHBOR_COUNT, 0) : index + NEIGHBOR_COUNT + 1]
        distances = {
            neighbor: measure_distance(message, finding.mention, neighbor.mention)
            for neighbor in neighbors
            if _is_more_specific(message, neighbor, finding)
        }
        target = min(distances, key=distances.__getitem__, default=None)
        if target is None or distances[target] > MAX_GENERAL_DISTANCE:
            remaining_findings.append(finding)
        elif finding.item.code != OTHER_CODE:
            _merge_finding(finding, target)
    return remaining_findings


def merge_duplicates(findings: Sequence[Finding], time_zone: ZoneInfo) -> list[Finding]:
    unique_findings = []
    findings_by_key: dict[object, list[Finding]] = defaultdict(list)
    for finding in findings:
        key = finding.item.code, finding.is_absent, get_local_date(finding.observed_at, time_zone)
        candidates = reversed(findings_by_key[key][-NEIGHBOR_COUNT:])
        if original := next((other for other in candidates if _is_repeat(finding, other)), None):
            _merge_finding(finding, original)
        else:
            findings_by_key[key].append(finding)
            unique_findings.append(finding)
    return unique_findings


def _is_more_specific(message: Message, neighbor: Finding, finding: Finding) -> bool:
    clause, neighbor_clause = map(message.get_clause, (finding.mention, neighbor.mention))
    if finding.item.code == OTHER_CODE:
        is_classified = neighbor.item.code != OTHER_CODE and neighbor.is_complete
        # "Her sugar was high, 320" says nothing beyond the reading.
        if neighbor.item.kind == ItemKind.VITAL:
            return neighbor.item.code in [mention.label for mention in clause.mentions]
        describes_problem = neighbor.takes_severity or neighbor.item.kind == ItemKind.ADL
        return clause is neighbor_clause and is_classified and describes_problem
    return (
        neighbor.item.code in SPECIFIC_CODES_BY_GENERAL_CODE.get(finding.item.code, ())
        and (neighbor.is_complete or clause.sentence_index == neighbor_clause.sentence_index)
        and neighbor.is_absent == finding.is_absent
        and abs(neighbor.observed_at - finding.observed_at) < timedelta(days=1)
        and not _are_conflicting_values(finding.quantity, neighbor.quantity)
    )


def _is_repeat(finding: Finding, original: Finding) -> bool:
    if _is_conversion(finding, original):
        return True
    # Two equal glasses of water are two drinks, and two equal readings may be half of two pairs.
    is_countable = finding.item.code == FLUID_CODE or finding.item.kind == ItemKind.VITAL
    both_have_clock_times = finding.has_clock_time and original.has_clock_time
    return not (
        (is_countable and finding.quantity and original.quantity)
        or (both_have_clock_times and finding.observed_at != original.observed_at)
        or _are_conflicting_values(finding.quantity, original.quantity)
        or _are_conflicting_values(_get_name(finding), _get_name(original))
    )


def _is_conversion(finding: Finding, original: Finding) -> bool:
    """Return whether the two are one reading in two units: "90 kg (198 lb)"."""
    if not finding.quantity or not original.quantity:
        return False
    unit = find_unit(finding.item, finding.quantity.unit)
    original_unit = find_unit(original.item, original.quantity.unit)
    if not unit or not original_unit or unit == original_unit:
        return False
    return finding.item.kind == ItemKind.VITAL and isclose(
        convert_to_canonical(finding.quantity.value, unit),
        convert_to_canonical(original.quantity.value, original_unit),
        rel_tol=CONVERSION_TOLERANCE,
    )


def _get_name(finding: Finding) -> str | None:
    return finding.medication_name or finding.value_text


def _are_conflicting_values(first: object, second: object) -> bool:
    return first is not None and second is not None and first != second


def _merge_finding(source: Finding, target: Finding) -> None:
    """`target` quotes the words that gave its value, so it takes them along with the value."""
    gains_value = (source.quantity and not target.quantity) or (
        _get_name(source) and not _get_name(target)
    )
    if gains_value or (source.is_complete and not target.is_complete):
        target.evidence = [*target.evidence, *source.evidence, source.mention]
    if source.mention.group != TOPIC and target.mention.group == TOPIC:
        target.mention = replace(target.mention, group=STATEMENT)
    if source.has_clock_time and not target.has_clock_time:
        target.observed_at, target.has_clock_time = source.observed_at, True
    target.quantity = target.quantity or (source.quantity if target.item.units else None)
    target.value_text = target.value_text or source.value_text
    target.details = tuple(dict.fromkeys([*target.details, *source.details]))
    target.medication_name = target.medication_name or source.medication_name
    severities = filter(None, [source.severity, target.severity])
    target.severity = max(severities, key=lambda severity: severity.rank, default=None)
    levels = filter(None, [source.adl_level, target.adl_level])
    target.adl_level = max(levels, key=lambda level: level.score, default=None)
