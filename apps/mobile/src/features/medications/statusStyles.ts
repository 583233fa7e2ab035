import type { IconName } from '@/components/ui';
import type { ToneName } from '@/theme';

import type { GroupStatus } from './doseChecklist';

export const STATUS_STYLES: Record<GroupStatus, { icon: IconName; tone: ToneName }> = {
  given: { icon: 'check', tone: 'primary' },
  partlyGiven: { icon: 'pill', tone: 'warning' },
  missed: { icon: 'pill-off', tone: 'warning' },
  refused: { icon: 'pill-off', tone: 'warning' },
  repeated: { icon: 'alert-outline', tone: 'danger' },
  unrecorded: { icon: 'pill', tone: 'warning' },
  upcoming: { icon: 'clock-outline', tone: 'neutral' },
};
