import type { LocalDate } from '@/localization';
import type { ConcernGroup } from '@/services/api/types';

/** Returns the first open group, and every other open one that is severe or from `today`. */
export function listExpandedGroups(groups: ConcernGroup[], today: LocalDate): ConcernGroup[] {
  return groups
    .filter(({ openCount }) => openCount > 0)
    .filter(
      ({ concern }, index) =>
        index === 0 || concern.severity === 'severe' || concern.localDate === today
    );
}
