import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '@/components/ui';
import { useCircle } from '@/features/circles';
import type { ActivitySummary } from '@/services/api/types';

import { useActivityDescription } from '../hooks/useActivityDescription';

export function ActivitySummaryCard({ summary }: { summary: ActivitySummary }): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const circleId = useCircle().id;
  const description = useActivityDescription(summary);
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="history" />}
        title={t('activity.title')}
        subtitle={description}
        onPress={() => navigation.navigate('ActivitySummary', { circleId })}
      />
    </ListCard>
  );
}
