"""Vital readings as signs."""

from collections.abc import Iterator, Sequence
from decimal import Decimal

from kithnote.catalog.units import convert_to_canonical, find_unit
from kithnote.extraction.rule_based.findings import Finding
from kithnote.extraction.rule_based.parsing.types import Match
from kithnote.extraction.rule_based.signs.lexicon import SIGN_LIMITS


def list_threshold_signs(findings: Sequence[Finding]) -> Iterator[tuple[str, Match]]:
    latest_findings = {
        finding.item.code: finding
        for finding in sorted(findings, key=lambda finding: finding.observed_at)
    }
    for name, threshold in SIGN_LIMITS.thresholds.items():
        if finding := latest_findings.get(threshold.item_code):
            value = _get_canonical_value(finding)
            if value is not None and value in threshold:
                yield name, finding.mention


def _get_canonical_value(finding: Finding) -> Decimal | None:
    """A meter's HI or LO is the end of its range. An implausible number is a typing mistake."""
    item, quantity = finding.item, finding.quantity
    if finding.value_text in item.text_readings:
        return item.units[0].max if finding.value_text == "HI" else item.units[0].min
    unit = find_unit(item, quantity.unit) if quantity else None
    if quantity and unit and unit.min <= quantity.value <= unit.max:
        return convert_to_canonical(quantity.value, unit)
    return None
