"""The `Extractor` that needs no model."""

from kithnote.catalog.service import OTHER_CODE
from kithnote.extraction.rule_based.findings import Finding
from kithnote.extraction.rule_based.parsing.parser import parse_message
from kithnote.extraction.rule_based.parsing.types import Message
from kithnote.extraction.rule_based.pipeline import extract_findings
from kithnote.extraction.rule_based.quotes import build_quote
from kithnote.extraction.types import ExtractedObservation, ExtractionInput


class RuleBasedExtractor:
    reads_context_summary = False

    async def extract_observations(
        self, extraction_input: ExtractionInput
    ) -> list[ExtractedObservation]:
        message = parse_message(extraction_input.text, extraction_input.medication_names)
        findings = extract_findings(message, extraction_input)
        return [_build_observation(message, finding) for finding in findings]


def _build_observation(message: Message, finding: Finding) -> ExtractedObservation:
    quote = build_quote(message, finding)
    value_text = finding.value_text or ", ".join(finding.details) or None
    return ExtractedObservation(
        category=finding.item.category,
        item_code=finding.item.code,
        severity=finding.resolve_severity(),
        observed_at=finding.observed_at,
        source_text=quote,
        value_number=finding.quantity.value if finding.quantity else None,
        unit=finding.quantity.unit if finding.quantity else None,
        value_text=quote if finding.item.code == OTHER_CODE else value_text,
        adl_level=finding.adl_level,
        medication_name=finding.medication_name,
    )
