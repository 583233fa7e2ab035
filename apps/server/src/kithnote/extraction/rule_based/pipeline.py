"""The stages that turn a parsed message into findings, in order."""

from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal

from kithnote.catalog.enums import ItemKind, Severity
from kithnote.extraction.rule_based.context.complaints import list_unclassified_mentions
from kithnote.extraction.rule_based.context.corrections import apply_corrections
from kithnote.extraction.rule_based.context.history import Conversation, find_implied_findings
from kithnote.extraction.rule_based.context.modality import is_factual
from kithnote.extraction.rule_based.context.negation import find_negation
from kithnote.extraction.rule_based.context.sites import resolve_site
from kithnote.extraction.rule_based.context.subjects import is_about_person, resolve_subjects
from kithnote.extraction.rule_based.context.times import assign_times
from kithnote.extraction.rule_based.findings import SEVERE_STATEMENT, Finding, Quantity, is_vital
from kithnote.extraction.rule_based.merging import merge_duplicates, merge_general_findings
from kithnote.extraction.rule_based.parsing.types import Match, Message
from kithnote.extraction.rule_based.values.attachment import attach_values
from kithnote.extraction.rule_based.values.details import attach_details
from kithnote.extraction.rule_based.values.doses import name_doses
from kithnote.extraction.rule_based.values.drinks import adjust_drinks
from kithnote.extraction.rule_based.values.vitals import VitalReader
from kithnote.extraction.types import ExtractionInput

MAX_FINDING_AGE = timedelta(days=14, hours=1)


def extract_findings(message: Message, extraction_input: ExtractionInput) -> list[Finding]:
    now = extraction_input.sent_at.astimezone(extraction_input.time_zone)
    findings = _collect_findings(message, extraction_input)
    findings = _select_reported_findings(message, findings)
    findings = attach_values(message, findings)
    adjust_drinks(message, findings, extraction_input.units)
    findings = assign_times(message, findings, now)
    findings = apply_corrections(message, findings)
    findings = _resolve_absences(findings)
    findings = merge_general_findings(message, findings)
    findings = [
        finding
        for finding in findings
        if finding.is_complete and now - finding.observed_at <= MAX_FINDING_AGE
    ]
    findings = name_doses(message, findings, extraction_input.medication_names)
    attach_details(message, findings)
    return merge_duplicates(findings, extraction_input.time_zone)


def _collect_findings(message: Message, extraction_input: ExtractionInput) -> list[Finding]:
    conversation = Conversation(extraction_input.history)
    mentions = [mention for clause in message.clauses for mention in clause.mentions]
    findings = [
        *find_implied_findings(message, conversation, extraction_input.sent_at),
        *VitalReader(message, conversation, extraction_input).read_findings(),
        *(
            resolve_site(message, _build_finding(message, mention, extraction_input))
            for mention in [*mentions, *list_unclassified_mentions(message)]
            if not is_vital(mention.label)
        ),
    ]
    return sorted(findings, key=lambda finding: finding.mention.indexes)


def _build_finding(message: Message, mention: Match, extraction_input: ExtractionInput) -> Finding:
    negation = find_negation(message, mention)
    return Finding(
        mention,
        extraction_input.sent_at,
        is_absent=negation is not None,
        severity=Severity.SEVERE if mention.group == SEVERE_STATEMENT else None,
        evidence=[negation] if negation else [],
    )


def _select_reported_findings(message: Message, findings: Sequence[Finding]) -> list[Finding]:
    subjects = resolve_subjects(message)
    return [
        finding
        for finding in findings
        if is_factual(message, finding.mention)
        and is_about_person(message, finding.mention, subjects)
    ]


def _resolve_absences(findings: Sequence[Finding]) -> list[Finding]:
    """A denied symptom is an observation, and a denied meal is 0% eaten. Nothing else is."""
    for finding in findings:
        if finding.is_absent and finding.item.kind == ItemKind.MEAL and finding.item.unit == "%":
            finding.is_absent = False
            # "Didn't eat all her lunch" denies the portion, and leaves the amount unknown.
            denies_portion = finding.quantity and finding.quantity.value > 0
            finding.quantity = None if denies_portion else Quantity(Decimal(0), "%")
    return [
        finding
        for finding in findings
        if not finding.is_absent or finding.item.kind == ItemKind.SYMPTOM
    ]
