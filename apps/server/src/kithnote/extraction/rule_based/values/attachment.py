"""Assignment of each amount, severity and help level to the finding that it describes."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import replace
from itertools import pairwise

from kithnote.catalog.enums import AdlLevel, ItemKind, Severity
from kithnote.extraction.rule_based.context.corrections import is_corrected_between
from kithnote.extraction.rule_based.findings import PAIN_SCORE_UNIT, Finding
from kithnote.extraction.rule_based.parsing.overlaps import is_list_separator
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message
from kithnote.extraction.rule_based.proximity import (
    SEPARATOR_DISTANCE,
    find_latest_item_clause,
    find_topic_clause,
    measure_distance,
)
from kithnote.extraction.rule_based.values.quantities import convert_for_item, read_quantity
from kithnote.extraction.rule_based.values.readings import is_unnamed, list_readings

MAIN_MEAL_CODES = ("breakfast", "lunch", "dinner")
MAX_QUANTITY_DISTANCE = 12
MAX_LEVEL_DISTANCE = 10
MAX_SEVERITY_DISTANCE = 6


def attach_values(message: Message, findings: Sequence[Finding]) -> list[Finding]:
    """Return `findings` with their values, plus one finding for each further amount."""
    findings_by_clause_index = defaultdict(list)
    for finding in findings:
        findings_by_clause_index[message.get_clause(finding.mention).index].append(finding)
    used_cues = {cue for finding in findings for cue in finding.evidence}

    added_findings = _attach_quantities(message, findings_by_clause_index, used_cues)
    for clause in message.clauses:
        own_findings = findings_by_clause_index[clause.index]
        topic_findings = findings_by_clause_index[find_topic_clause(message, clause).index]
        latest_findings = findings_by_clause_index[find_latest_item_clause(message, clause).index]
        for cue in clause.get_cues("severity") + clause.get_cues("degree"):
            _attach_severity(message, cue, own_findings or topic_findings)
        for cue in clause.get_cues("help"):
            _attach_level(message, cue, own_findings or latest_findings)
        meals = [finding for finding in own_findings if finding.item.code in MAIN_MEAL_CODES]
        _share_list_values(message, meals)
    activities = [finding for finding in findings if finding.item.kind == ItemKind.ADL]
    _share_list_values(message, activities)
    return sorted([*findings, *added_findings], key=lambda finding: finding.mention.start)


def _attach_quantities(
    message: Message, findings_by_clause_index: Mapping[int, list[Finding]], used_cues: set[Match]
) -> list[Finding]:
    added_findings = []
    latest_pains: list[Finding] = []
    for clause in message.clauses:
        own_findings = findings_by_clause_index[clause.index]
        topic_findings = findings_by_clause_index[find_topic_clause(message, clause).index]
        pains = [finding for finding in own_findings if finding.item.unit == PAIN_SCORE_UNIT]
        latest_pains = pains or latest_pains
        for cue in _list_quantity_cues(message, clause, used_cues):
            # A dose often separates a pain from its next score: "8/10, gave Tylenol, now 3/10".
            is_next_score = topic_findings and PAIN_SCORE_UNIT in message.get_words(cue)
            earlier_findings = latest_pains if is_next_score else topic_findings
            added_findings += _attach_quantity(message, cue, own_findings or earlier_findings)
    return added_findings


def _list_quantity_cues(message: Message, clause: Clause, used_cues: set[Match]) -> list[Match]:
    """A bare number that no vital took can be a pain score: "headache, down to 2 now"."""
    bare_cues = {
        reading.cue
        for reading in list_readings(message, clause)
        if not reading.implied_code and is_unnamed(message, reading)
    }
    return [
        replace(cue, label="score") if cue in bare_cues else cue
        for cue in clause.get_cues("quantity")
        if cue not in used_cues
    ]


def _attach_quantity(message: Message, cue: Match, candidates: Sequence[Finding]) -> list[Finding]:
    quantity = read_quantity(message, cue)
    owners = [
        owner
        for owner in candidates
        if quantity and owner.item.kind != ItemKind.VITAL and convert_for_item(quantity, owner.item)
    ]
    if not quantity or not owners:
        return []
    # The penalty separates "breakfast 100% lunch 50%" and "all breakfast half lunch" alike.
    owner = min(
        owners,
        key=lambda owner: (
            measure_distance(message, cue, owner.mention)
            + (SEPARATOR_DISTANCE if owner.quantity else 0)
        ),
    )
    quantity = convert_for_item(quantity, owner.item)
    is_near = measure_distance(
        message, cue, owner.mention
    ) <= MAX_QUANTITY_DISTANCE or PAIN_SCORE_UNIT in message.get_words(cue)
    if is_corrected_between(message, owner.mention, cue) or (is_near and not owner.quantity):
        owner.quantity = quantity
        owner.evidence.insert(0, cue)
    elif is_near and _is_further_amount(message, cue):
        return [Finding(owner.mention, owner.observed_at, quantity=quantity, evidence=[cue])]
    return []


def _is_further_amount(message: Message, cue: Match) -> bool:
    """A second duration is a second nap only in a list: "napped 30 minutes and an hour"."""
    is_listed_duration = cue.label == "duration" and message.get_word(cue.start - 1) == "and"
    return is_listed_duration or cue.label in ("volume", "score")


def _attach_severity(message: Message, cue: Match, candidates: Sequence[Finding]) -> None:
    if cue.group == "degree":
        # "Very" grades only the word after it.
        owners = [owner for owner in candidates if cue.end in owner.mention.indexes]
    else:
        owners = _find_nearest_findings(message, cue, candidates, MAX_SEVERITY_DISTANCE)
    severity = Severity(cue.label)
    for owner in owners:
        if owner.takes_severity and (not owner.severity or severity.rank > owner.severity.rank):
            owner.severity = severity
            owner.evidence.append(cue)


def _attach_level(message: Message, cue: Match, candidates: Sequence[Finding]) -> None:
    """The most help wins: "dressed himself with reminders" is supervision."""
    activities = [finding for finding in candidates if finding.item.kind == ItemKind.ADL]
    level = AdlLevel(cue.label)
    owners = _find_nearest_findings(message, cue, activities, MAX_LEVEL_DISTANCE)
    owner = min(owners, key=lambda owner: owner.adl_level is not None, default=None)
    if owner and (not owner.adl_level or level.score > owner.adl_level.score):
        owner.adl_level = level
        owner.evidence.append(cue)


def _find_nearest_findings(
    message: Message, cue: Match, findings: Sequence[Finding], max_distance: int
) -> list[Finding]:
    distances = {finding: measure_distance(message, cue, finding.mention) for finding in findings}
    min_distance = min([*distances.values(), max_distance])
    return [finding for finding, distance in distances.items() if distance == min_distance]


def _share_list_values(message: Message, findings: Sequence[Finding]) -> None:
    """One value covers a list: "max assist with bathing and dressing", "all lunch and dinner"."""
    pairs = [
        (first, second)
        for first, second in pairwise(findings)
        if is_list_separator(message.words[first.mention.end : second.mention.end - 1])
        or is_list_separator(message.words[first.mention.end : second.mention.start])
    ]
    for source, target in [*pairs, *((second, first) for first, second in reversed(pairs))]:
        if not target.adl_level and not target.quantity and source.is_absent == target.is_absent:
            target.adl_level, target.quantity = source.adl_level, source.quantity
            target.evidence = [*source.evidence, *target.evidence]
