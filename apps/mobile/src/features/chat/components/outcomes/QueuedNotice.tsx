import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCallButton, useAnnouncement } from '@/components/ui';

import { OutcomeCard } from './OutcomeCard';
import { OutcomeLine } from './OutcomeLine';

/** Only the server detects emergencies, so a message that cannot reach it offers the call. */
export function QueuedNotice({
  hasEmergencyAdvice,
}: {
  hasEmergencyAdvice: boolean;
}): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  useAnnouncement(hasEmergencyAdvice ? t('unreadWarning') : undefined);

  if (!hasEmergencyAdvice) {
    return <OutcomeLine icon="clock-outline" text={t('common:waitingForConnection')} />;
  }
  return (
    <OutcomeCard title={t('common:waitingForConnection')} warning={t('unreadWarning')}>
      <EmergencyCallButton variant="secondary" />
    </OutcomeCard>
  );
}
