import { useTranslation } from 'react-i18next';

import type { ConcernResponse } from '@/services/api/types';
import { useCurrentUser } from '@/store';

/** Returns who is on a concern, or how it ended: "Daniel is on it", "Resolved by you". */
export function useStatusText(concern: ConcernResponse): string {
  const { t } = useTranslation('concerns', { keyPrefix: 'status' });
  const userId = useCurrentUser().id;
  if (concern.resolutionReason) {
    return t(concern.resolutionReason);
  }
  switch (concern.status) {
    case 'open':
      return t('open');
    case 'acknowledged':
      return concern.acknowledgedById === userId
        ? t('acknowledgedByYou')
        : t('acknowledged', { name: concern.acknowledgedByName });
    case 'resolved':
      return concern.resolvedById === userId
        ? t('resolvedByYou')
        : t('resolved', { name: concern.resolvedByName });
  }
}
