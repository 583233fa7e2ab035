"""The signs of a message, named as vocabulary/emergencies.yaml defines them."""

from collections.abc import Iterator, Sequence

from kithnote.catalog.enums import Severity
from kithnote.extraction.rule_based.context.subjects import Subject
from kithnote.extraction.rule_based.findings import SEVERE_STATEMENT, TOPIC, Finding
from kithnote.extraction.rule_based.parsing.parser import normalize_medication_name, parse_message
from kithnote.extraction.rule_based.parsing.types import Match, Message
from kithnote.extraction.rule_based.pipeline import extract_findings
from kithnote.extraction.rule_based.signs.context import SignContext
from kithnote.extraction.rule_based.signs.cues import add_sign_cues
from kithnote.extraction.rule_based.signs.lexicon import SIGN_LIMITS
from kithnote.extraction.rule_based.signs.record_questions import has_only_record_questions
from kithnote.extraction.rule_based.signs.thresholds import list_threshold_signs
from kithnote.extraction.types import ExtractionInput

ANTICOAGULANT = "anticoagulant"


def find_signs(extraction_input: ExtractionInput) -> dict[str, int]:
    """Return each sign with the token index of its last occurrence, or 0 if it is background."""
    message = add_sign_cues(parse_message(extraction_input.text, extraction_input.medication_names))
    if has_only_record_questions(message):
        return {}
    context = SignContext(message, extraction_input.sent_at.astimezone(extraction_input.time_zone))
    findings = [
        finding
        for finding in extract_findings(message, extraction_input)
        if context.is_asserted(finding.mention) and context.is_current(finding.anchor)
    ]
    occurrences = [
        *_list_item_signs(message, context, findings),
        *_list_cue_signs(message, context),
        *list_threshold_signs(findings),
    ]
    occurrences.sort(key=lambda occurrence: occurrence[1].start)
    background_signs = dict.fromkeys(_list_background_signs(message, extraction_input), 0)
    return background_signs | {sign: match.start for sign, match in occurrences}


def _list_background_signs(message: Message, extraction_input: ExtractionInput) -> Iterator[str]:
    yield from extraction_input.conditions
    listed_words = map(normalize_medication_name, extraction_input.medication_names)
    if any(ANTICOAGULANT in words for words in [message.words, *listed_words]):
        yield ANTICOAGULANT


def _list_item_signs(
    message: Message, context: SignContext, findings: Sequence[Finding]
) -> Iterator[tuple[str, Match]]:
    for mention, severity in _grade_mentions(message, findings).items():
        if severity == Severity.NONE or not context.is_asserted(mention):
            continue
        code = mention.label
        match context.get_subject(mention), context.is_current(mention):
            case Subject.AUTHOR, True:
                yield f"author {code}", mention
            case Subject.PERSON, False:
                yield f"earlier {code}", mention
            case Subject.PERSON, True:
                yield code, mention
                if severity == Severity.SEVERE:
                    yield f"severe {code}", mention
                if message.get_clause(mention).get_cues("onset", "sudden"):
                    yield f"sudden {code}", mention


def _grade_mentions(message: Message, findings: Sequence[Finding]) -> dict[Match, Severity]:
    """Mentions include those that gave no finding, and findings those implied by the history."""
    severities = {
        mention: Severity.SEVERE if mention.group == SEVERE_STATEMENT else Severity.MILD
        for clause in message.clauses
        for mention in clause.mentions
        if mention.group != TOPIC
    }
    return severities | {finding.mention: finding.resolve_severity() for finding in findings}


def _list_cue_signs(message: Message, context: SignContext) -> Iterator[tuple[str, Match]]:
    for clause in message.clauses:
        cues = [
            cue
            for cue in clause.get_cues("sign")
            if context.is_current(cue) and context.get_subject(cue) != Subject.THIRD_PARTY
        ]
        for cue in [*cues, *clause.get_cues("circumstance"), *clause.get_cues("onset")]:
            if context.is_asserted(cue) and _is_within_bounds(message, cue):
                yield cue.label, cue


def _is_within_bounds(message: Message, cue: Match) -> bool:
    bounds = SIGN_LIMITS.cue_bounds.get(cue.label)
    return bounds is None or message.get_numbers(cue)[0] in bounds
