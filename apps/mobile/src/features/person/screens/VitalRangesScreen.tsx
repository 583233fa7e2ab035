import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, Notice, Screen, ScreenHeader, Text } from '@/components/ui';
import { catalog } from '@/features/catalog';
import { useCircle } from '@/features/circles';

import { VitalRangeRow } from '../components/VitalRangeRow';

const VITALS = catalog.items.filter(({ kind }) => kind === 'vital');

export function VitalRangesScreen(): ReactElement {
  const { t } = useTranslation('person');
  const circle = useCircle();

  return (
    <Screen header={<ScreenHeader title={t('ranges.title')} subtitle={circle.personName} />}>
      <Text color="textSecondary">{t('ranges.introduction')}</Text>
      {circle.role !== 'owner' && <Notice message={t('ownerOnly')} />}
      <ListCard>
        {VITALS.map((item) => (
          <VitalRangeRow key={item.code} item={item} />
        ))}
      </ListCard>
    </Screen>
  );
}
