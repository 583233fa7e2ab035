"""The title and facts of a concern, in the reader's units."""

from dataclasses import dataclass

from kithnote.catalog.enums import AdlLevel, Severity
from kithnote.catalog.schemas import CatalogItem, Unit
from kithnote.catalog.service import OTHER_CODE
from kithnote.catalog.units import (
    UnitPreferences,
    convert_from_canonical,
    format_quantity,
    get_preferred_unit,
)
from kithnote.concerns.enums import ConcernRule
from kithnote.concerns.evidence import Evidence

MAX_QUOTE_LENGTH = 140


@dataclass(frozen=True)
class Description:
    title: str
    facts: str


def describe_concern(
    rule: ConcernRule, item: CatalogItem, evidence: Evidence, preferences: UnitPreferences
) -> Description:
    match rule:
        case ConcernRule.GLUCOSE | ConcernRule.VITAL_OUT_OF_RANGE:
            return _describe_vital(item, evidence, get_preferred_unit(item, preferences))
        case ConcernRule.WEIGHT_GAIN:
            return _describe_weight_gain(evidence, get_preferred_unit(item, preferences))
        case ConcernRule.ADL_DECLINE:
            return _describe_adl_decline(item, evidence)
        case ConcernRule.REPEATED_FALLS:
            return _describe_repeated_falls(evidence)
        case ConcernRule.INCIDENT:
            return _describe_incident(item, evidence)
        case _:
            return _describe_symptom(item, evidence)


def _describe_vital(item: CatalogItem, evidence: Evidence, unit: Unit) -> Description:
    is_low = evidence.deviation < 0
    direction = "Low" if is_low else "High"
    title = f"{direction} {item.label.lower()}"
    values = [convert_from_canonical(value, unit) for value in evidence.values]
    if not values:
        return Description(title, f"The meter showed {'LO' if is_low else 'HI'}")
    if len(values) == 2:
        return Description(f"{direction} blood pressure", f"{values[0]}/{values[1]} {unit.symbol}")
    facts = format_quantity(values[0], unit)
    # Rounding can make a limit equal to the reading that crossed it.
    if evidence.limit and (limit := convert_from_canonical(evidence.limit, unit)) != values[0]:
        facts += f" ({'lower' if is_low else 'upper'} limit {limit})"
    return Description(title, facts)


def _describe_weight_gain(evidence: Evidence, unit: Unit) -> Description:
    earlier, later = (convert_from_canonical(value, unit) for value in evidence.values)
    return Description(
        f"Weight up {format_quantity(later - earlier, unit)}",
        f"{earlier} to {format_quantity(later, unit)} {_format_period(evidence.day_count)}",
    )


def _describe_adl_decline(item: CatalogItem, evidence: Evidence) -> Description:
    usual, current = (list(AdlLevel)[int(score)].label for score in evidence.values)
    return Description(
        f"More help with {item.label.lower()}", f"{current}, usually {usual.lower()}"
    )


def _describe_repeated_falls(evidence: Evidence) -> Description:
    period = "within a week" if evidence.day_count else "on the same day"
    return Description("Repeated falls", f"{evidence.deviation} falls {period}")


def _describe_incident(item: CatalogItem, evidence: Evidence) -> Description:
    title = "Incident" if item.code == OTHER_CODE else item.label
    # Mild is the default, so it may not be the author's assessment.
    is_rated = evidence.reported_severity.rank > Severity.MILD.rank
    summary = f"Logged as {evidence.reported_severity}" if is_rated else "No further details"
    return Description(title, _format_quote(evidence) or summary)


def _describe_symptom(item: CatalogItem, evidence: Evidence) -> Description:
    title = "Severe symptom" if item.code == OTHER_CODE else item.label
    is_mild = evidence.reported_severity == Severity.MILD
    summary = "Matters even when mild" if is_mild else f"Logged as {evidence.reported_severity}"
    if evidence.values:
        summary = f"Rated {format_quantity(evidence.values[0], item.units[0])}"
    quote = _format_quote(evidence)
    return Description(title, f"{summary}: {quote}" if quote else summary)


def _format_quote(evidence: Evidence) -> str:
    quote = " ".join((evidence.value_text or "").split())
    return quote if len(quote) <= MAX_QUOTE_LENGTH else f"{quote[:MAX_QUOTE_LENGTH].rstrip()}…"


def _format_period(day_count: int) -> str:
    if day_count == 0:
        return "on the same day"
    return "in 1 day" if day_count == 1 else f"in {day_count} days"
