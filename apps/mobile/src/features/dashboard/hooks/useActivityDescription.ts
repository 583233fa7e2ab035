import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/localization';
import type { ActivitySummary } from '@/services/api/types';

/** Returns "6 entries from Maria and Daniel · 1 concern update · 2 notes". */
export function useActivityDescription(summary: ActivitySummary): string {
  const { t } = useTranslation('dashboard');
  const { authorNames, entryCount, concernCount, noteCount } = summary;
  // Hermes has no Intl.ListFormat.
  const leadingNames = authorNames.slice(0, -1).join(', ');
  const finalName = authorNames.at(-1);
  const names = leadingNames ? t('activity.names', { leadingNames, finalName }) : finalName;
  return joinDetails(
    entryCount > 0 && t('activity.entries', { count: entryCount, names }),
    concernCount > 0 && t('activity.concerns', { count: concernCount }),
    noteCount > 0 && t('activity.notes', { count: noteCount })
  );
}
