import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow, ListCard } from '@/components/ui';
import { getConditionLabel } from '@/features/catalog';
import { getCityName, useCircle } from '@/features/circles';

export function PersonDetails(): ReactElement {
  const { t } = useTranslation('person');
  const circle = useCircle();
  const details = [
    { label: t('birthYear'), value: circle.birthYear?.toString() },
    { label: t('conditions'), value: circle.conditions.map(getConditionLabel).join(', ') },
    { label: t('baselineNotes'), value: circle.baselineNotes },
    { label: t('timeZone'), value: getCityName(circle.timeZone) },
  ];

  return (
    <ListCard>
      {details.map(({ label, value }) => (
        <FactRow key={label} label={label} text={value || t('notAdded')} />
      ))}
    </ListCard>
  );
}
