import { useTranslation } from 'react-i18next';

import { useCircle } from '@/features/circles';
import { useAuthorName } from '@/features/observations';
import { joinDetails, useFormatters } from '@/localization';
import { useIsOutboxWaiting } from '@/store';

import type { Dose, DoseTarget } from '../doses';

interface DoseText {
  /** "8:05 PM" today, otherwise "Yesterday, 8:05 PM". */
  formatInstant: (instant: string) => string;
  /** "8:05 PM · Maria", followed by the reason if other members cannot see the dose yet. */
  formatAttribution: (dose: Dose) => string;
  /** "Lasix · 8:00 PM". */
  formatTarget: (target: DoseTarget) => string;
}

export function useDoseText(): DoseText {
  const { t } = useTranslation(['medications', 'common']);
  const { timeZone } = useCircle();
  const formatters = useFormatters();
  const getAuthorName = useAuthorName();
  const isOutboxWaiting = useIsOutboxWaiting();

  function formatInstant(instant: string): string {
    return formatters.formatInstant(instant, timeZone);
  }

  return {
    formatInstant,
    formatAttribution: (dose) =>
      joinDetails(
        formatInstant(dose.observedAt),
        getAuthorName(dose),
        dose.syncState === 'queued' && isOutboxWaiting && t('common:waitingForConnection'),
        dose.syncState === 'rejected' && t('doses.rejected')
      ),
    formatTarget: ({ medication, scheduledAt }) =>
      joinDetails(medication.name, scheduledAt && formatInstant(scheduledAt)),
  };
}
