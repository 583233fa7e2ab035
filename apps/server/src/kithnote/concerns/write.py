"""One save, edit or deletion, and which findings and concerns it may change."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from kithnote.concerns.enums import ConcernRule
from kithnote.concerns.rules.types import Audience, ObservationSnapshot
from kithnote.concerns.rules.windows import WINDOW_RULES, is_in_window


@dataclass(frozen=True)
class Write:
    """The written observations. A save has no `before`, and a deletion has no `after`."""

    before: Sequence[ObservationSnapshot] = ()
    after: Sequence[ObservationSnapshot] = ()

    @cached_property
    def snapshots(self) -> list[ObservationSnapshot]:
        return [*self.before, *self.after]

    @cached_property
    def deleted_ids(self) -> set[UUID]:
        return {row.id for row in self.before} - {row.id for row in self.after}

    @cached_property
    def reclassified_ids(self) -> set[UUID]:
        """The observations that were edited to or from sensitive."""
        previous_flags = {(row.id, row.sensitive) for row in self.before}
        return {row.id for row in self.after if (row.id, not row.sensitive) in previous_flags}

    def includes_any(self, observation_ids: Collection[UUID]) -> bool:
        return any(snapshot.id in observation_ids for snapshot in self.snapshots)

    def affects_trigger(self, trigger: ObservationSnapshot) -> bool:
        """Return whether the input of any rule at `trigger` changed."""
        return any(
            is_in_window(snapshot, trigger) or _is_in_reading(snapshot, trigger)
            for snapshot in self.snapshots
        )

    def affects_rule(
        self, rule: ConcernRule, trigger: ObservationSnapshot, audience: Audience
    ) -> bool:
        """Return whether the input of `rule` at `trigger` changed, as `audience` sees it."""
        is_input = is_in_window if rule in WINDOW_RULES else _is_in_reading
        return any(
            audience.can_see(snapshot) and is_input(snapshot, trigger)
            for snapshot in self.snapshots
        )


def _is_in_reading(observation: ObservationSnapshot, trigger: ObservationSnapshot) -> bool:
    return observation.reading_key == trigger.reading_key
