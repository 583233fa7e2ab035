"""Reconciliation of a circle's concerns with the rules' findings after a write."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.circles.care_plan import get_normal_ranges
from kithnote.concerns.events import publish_concern_events
from kithnote.concerns.history import load_neighbors, take_snapshots
from kithnote.concerns.lifecycle import build_concern, update_concern, withdraw_concern
from kithnote.concerns.models import Concern
from kithnote.concerns.rules.findings import collect_findings
from kithnote.concerns.rules.types import Audience, CarePlan, Finding, ObservationSnapshot
from kithnote.concerns.service import release_stale_acknowledgements
from kithnote.concerns.write import Write
from kithnote.events import EventName
from kithnote.observations.models import Observation


async def evaluate_write(
    session: AsyncSession,
    access: CircleAccess,
    after: Sequence[Observation] = (),
    before: Sequence[ObservationSnapshot] = (),
) -> list[Concern]:
    """Update the concerns that a write affects, and return those that it opened or reopened.

    `after` holds the saved or edited observations, and `before` the earlier values of edited or
    deleted ones. The caller holds the circle's lock.
    """
    circle = access.circle
    write = Write(before, take_snapshots(after, circle))
    plan = CarePlan(circle.conditions, get_normal_ranges(circle))
    neighbors = await load_neighbors(session, circle, plan, write)
    affected_neighbors = list(filter(write.affects_trigger, neighbors))
    findings = collect_findings(
        triggers=[*write.after, *affected_neighbors], history=[*write.after, *neighbors], plan=plan
    )

    concerns = await _load_concerns(session, [row.id for row in [*before, *affected_neighbors]])
    previous_audiences = {concern: concern.audience for concern in concerns}
    opened, unmatched = _apply_findings(findings, concerns, write, circle.id)
    _withdraw_affected(unmatched, affected_neighbors, write)
    await _store_changes(session, access, opened, previous_audiences)
    if write.reclassified_ids:
        await release_stale_acknowledgements(session, circle.id)
    return opened


async def _load_concerns(session: AsyncSession, observation_ids: list[UUID]) -> list[Concern]:
    if not observation_ids:
        return []
    statement = select(Concern).where(Concern.observation_ids.overlap(observation_ids))
    return list(await session.scalars(statement.order_by(Concern.created_at.desc())))


def _apply_findings(
    findings: Sequence[Finding], concerns: Sequence[Concern], write: Write, circle_id: UUID
) -> tuple[list[Concern], list[Concern]]:
    """Return the concerns that `findings` open or reopen, and those that none of them continues."""
    opened = []
    unmatched = list(concerns)
    for finding in findings:
        if not write.affects_rule(finding.rule, finding.trigger, finding.audience):
            continue
        if concern := _find_concern(finding, unmatched, write):
            unmatched.remove(concern)
            if update_concern(concern, finding):
                opened.append(concern)
        else:
            opened.append(build_concern(finding, circle_id))
    return opened, unmatched


def _find_concern(finding: Finding, concerns: Sequence[Concern], write: Write) -> Concern | None:
    """Return the concern that `finding` continues.

    A concern moves to another audience only with its own evidence. In any other case a new
    concern opens, so that no audience inherits the status or notes of a concern hidden from it.
    """
    key = (finding.rule, finding.trigger.id, finding.trigger.item_code)
    candidates = [
        concern
        for concern in concerns
        if (concern.rule, concern.observation_id, concern.item_code) == key
        and (
            concern.audience == finding.audience
            or write.reclassified_ids.intersection(concern.observation_ids)
        )
    ]
    # A concern that the server resolved earlier is continued only if there is no other.
    return min(candidates, key=lambda concern: concern.resolution_reason is not None, default=None)


def _withdraw_affected(
    concerns: Sequence[Concern], neighbors: Sequence[ObservationSnapshot], write: Write
) -> None:
    neighbors_by_id = {neighbor.id: neighbor for neighbor in neighbors}
    for concern in concerns:
        trigger = neighbors_by_id.get(concern.observation_id)
        if write.includes_any(concern.observation_ids) or (
            trigger and write.affects_rule(concern.rule, trigger, concern.audience)
        ):
            withdraw_concern(concern, write)


async def _store_changes(
    session: AsyncSession,
    access: CircleAccess,
    opened: Sequence[Concern],
    previous_audiences: dict[Concern, Audience],
) -> None:
    """An update also goes to a concern's previous audience, so that their phones drop it."""
    updated = [concern for concern in previous_audiences if session.is_modified(concern)]
    for concern in [*opened, *updated]:
        concern.updated_by_id = access.user.id
    session.add_all(opened)
    openings = [(concern.id, concern.audience) for concern in opened]
    updates = [
        (concern.id, audience)
        for concern in updated
        for audience in {previous_audiences[concern], concern.audience}
        if (concern.id, audience) not in openings
    ]
    await publish_concern_events(session, EventName.CONCERN_OPENED, access.circle.id, openings)
    await publish_concern_events(session, EventName.CONCERN_UPDATED, access.circle.id, updates)
