"""The warning signs in a message, as vocabulary/emergencies.yaml defines them."""

from collections.abc import Iterator, Mapping, Sequence
from datetime import timedelta
from decimal import Decimal

from pydantic import BaseModel

from kithnote.catalog.enums import Severity
from kithnote.catalog.units import convert_to_canonical, find_unit
from kithnote.extraction.rule_based.context.modality import is_factual
from kithnote.extraction.rule_based.context.negation import find_negation
from kithnote.extraction.rule_based.context.subjects import (
    Subject,
    is_about_person,
    resolve_subjects,
)
from kithnote.extraction.rule_based.findings import Finding
from kithnote.extraction.rule_based.parsing.parser import normalize_medication_name, parse_message
from kithnote.extraction.rule_based.parsing.types import Match, Message
from kithnote.extraction.rule_based.pipeline import extract_findings
from kithnote.extraction.types import ExtractionInput
from kithnote.local_time import get_local_date

ANTICOAGULANT = "anticoagulant"
MIN_OVERDOSE_PILL_COUNT = 7


class Threshold(BaseModel, extra="forbid"):
    """Inclusive bounds in the item's canonical unit."""

    item_code: str
    min: Decimal = Decimal("-Infinity")
    max: Decimal = Decimal("Infinity")


def find_signs(extraction_input: ExtractionInput, thresholds: Mapping[str, Threshold]) -> set[str]:
    message = parse_message(extraction_input.text, extraction_input.medication_names)
    time_zone = extraction_input.time_zone
    yesterday = get_local_date(extraction_input.sent_at, time_zone) - timedelta(days=1)
    findings = [
        finding
        for finding in extract_findings(message, extraction_input)
        if get_local_date(finding.observed_at, time_zone) >= yesterday
    ]
    signs = {
        *extraction_input.conditions,
        *_list_item_signs(message, findings),
        *_list_threshold_signs(findings, thresholds),
        *_list_cue_signs(message),
    }
    listed_words = map(normalize_medication_name, extraction_input.medication_names)
    if any(ANTICOAGULANT in words for words in [message.words, *listed_words]):
        signs.add(ANTICOAGULANT)
    return signs


def _list_item_signs(message: Message, findings: Sequence[Finding]) -> Iterator[str]:
    for finding in findings:
        code, severity = finding.item.code, finding.resolve_severity()
        onsets = {cue.label for cue in message.get_clause(finding.mention).get_cues("onset")}
        if severity == Severity.NONE or (onsets == {"chronic"} and severity == Severity.MILD):
            continue
        yield code
        if severity == Severity.SEVERE:
            yield f"severe {code}"
        if "sudden" in onsets:
            yield f"sudden {code}"


def _list_threshold_signs(
    findings: Sequence[Finding], thresholds: Mapping[str, Threshold]
) -> Iterator[str]:
    latest_values = {
        finding.item.code: _get_canonical_value(finding)
        for finding in sorted(findings, key=lambda finding: finding.observed_at)
    }
    for name, threshold in thresholds.items():
        value = latest_values.get(threshold.item_code)
        if value is not None and threshold.min <= value <= threshold.max:
            yield name


def _get_canonical_value(finding: Finding) -> Decimal | None:
    """A meter's HI or LO is the end of its range. An implausible number is a typing mistake."""
    item, quantity = finding.item, finding.quantity
    if finding.value_text in item.text_readings:
        return item.units[0].max if finding.value_text == "HI" else item.units[0].min
    unit = find_unit(item, quantity.unit) if quantity else None
    if quantity and unit and unit.min <= quantity.value <= unit.max:
        return convert_to_canonical(quantity.value, unit)
    return None


def _list_cue_signs(message: Message) -> Iterator[str]:
    subjects = resolve_subjects(message)
    for clause in message.clauses:
        cues = [cue for cue in clause.get_cues("sign") if is_about_person(message, cue, subjects)]
        cues += clause.get_cues("circumstance")
        for cue in cues:
            is_usual_dose = (
                cue.label == "pill_count" and message.get_numbers(cue)[0] < MIN_OVERDOSE_PILL_COUNT
            )
            if _is_asserted(message, cue) and not is_usual_dose:
                yield cue.label
        if subjects[clause.index] == Subject.AUTHOR:
            mentions = [mention for mention in clause.mentions if _is_asserted(message, mention)]
            yield from (f"author {mention.label}" for mention in mentions)


def _is_asserted(message: Message, match: Match) -> bool:
    return is_factual(message, match) and find_negation(message, match) is None
