import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { groupReadings } from '@/features/observations';
import { useIsOutboxWaiting, useOutboxItems } from '@/store';

import { useTabNavigation } from '../hooks/useTabNavigation';

/** Counts the saved entries that the server lacks, and that its figures and concerns leave out. */
export function UnsentEntriesReminder(): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useTabNavigation();
  const isWaiting = useIsOutboxWaiting();
  const count = useOutboxItems(useCircle().id, 'save')
    .filter(({ rejection }) => isWaiting || rejection)
    .flatMap(({ body }) => groupReadings(body.observations)).length;
  if (count === 0) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="cloud-upload-outline" tone="warning" />}
        title={t('unsentTitle', { count })}
        subtitle={t('unsentMessage')}
        onPress={() => navigation.navigate('Records')}
      />
    </ListCard>
  );
}
