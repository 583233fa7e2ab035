"""How a finding, or its absence, changes one concern."""

from typing import Any
from uuid import UUID, uuid4

from kithnote.concerns.enums import ConcernStatus, ResolutionReason
from kithnote.concerns.evidence import Evidence
from kithnote.concerns.models import Concern
from kithnote.concerns.rules.types import Finding
from kithnote.concerns.write import Write
from kithnote.database import get_current_time


def build_concern(finding: Finding, circle_id: UUID) -> Concern:
    return Concern(
        id=uuid4(),
        circle_id=circle_id,
        rule=finding.rule,
        item_code=finding.trigger.item_code,
        observation_id=finding.trigger.id,
        status=ConcernStatus.OPEN,
        **_build_column_values(finding),
    )


def update_concern(concern: Concern, finding: Finding) -> bool:
    """Copy `finding` to `concern`, and return whether members must be notified again."""
    is_disclosed = concern.sensitive and not finding.audience.sensitive
    must_reopen = concern.resolution_reason is not None or _is_worse(finding, concern)
    for column_name, value in _build_column_values(finding).items():
        setattr(concern, column_name, value)
    if must_reopen:
        _reopen_concern(concern)
    return must_reopen or (is_disclosed and concern.status == ConcernStatus.OPEN)


def withdraw_concern(concern: Concern, write: Write) -> None:
    """Resolve a concern that `write` left without a finding. A member's resolution is kept."""
    evidence = [row for row in write.after if row.id in concern.observation_ids]
    if not all(map(concern.audience.can_see, evidence)):
        concern.sensitive, concern.author_id = True, None
    # Words that their author deleted or replaced must not stay readable here.
    concern.evidence = concern.evidence | {"value_text": None}
    concern.status = ConcernStatus.RESOLVED
    concern.resolved_at = concern.resolved_at or get_current_time()
    concern.resolution_reason = concern.resolution_reason or (
        ResolutionReason.EVIDENCE_DELETED
        if write.deleted_ids.intersection(concern.observation_ids)
        else ResolutionReason.EVIDENCE_CHANGED
    )


def _build_column_values(finding: Finding) -> dict[str, Any]:
    return {
        "category": finding.trigger.category,
        "observed_at": finding.trigger.observed_at,
        "observation_ids": [observation.id for observation in finding.observations],
        "severity": finding.severity,
        "evidence": finding.evidence.model_dump(mode="json"),
        "sensitive": finding.audience.sensitive,
        "author_id": finding.audience.author_id,
    }


def _is_worse(finding: Finding, concern: Concern) -> bool:
    """A reading that moves from high to low, or back, needs new action and counts as worse."""
    deviation = finding.evidence.deviation
    previous_deviation = Evidence.model_validate(concern.evidence).deviation
    if deviation * previous_deviation < 0:
        return True
    if finding.severity != concern.severity:
        return finding.severity.rank > concern.severity.rank
    return abs(deviation) > abs(previous_deviation)


def _reopen_concern(concern: Concern) -> None:
    concern.status = ConcernStatus.OPEN
    concern.acknowledged_by_id = concern.resolved_by_id = None
    concern.acknowledged_at = concern.resolved_at = None
    concern.resolution_note = concern.resolution_reason = None
