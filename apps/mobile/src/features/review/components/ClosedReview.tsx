import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '@/components/ui';

export function ClosedReview(): ReactElement {
  const { t } = useTranslation('review');
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <EmptyState
        icon="check-circle-outline"
        title={t('closedTitle')}
        message={t('closedMessage')}
      />
    </Screen>
  );
}
