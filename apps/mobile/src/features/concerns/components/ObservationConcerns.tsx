import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading, Text } from '@/components/ui';

import { useObservationConcerns } from '../hooks/useConcerns';
import { CareContacts } from './CareContacts';
import { ConcernActions } from './ConcernActions';
import { ConcernCard } from './ConcernCard';
import { ConcernRow } from './ConcernRow';

export function ObservationConcerns({ observationIds }: { observationIds: string[] }): ReactNode {
  const { t } = useTranslation('concerns');
  const concerns = useObservationConcerns(observationIds);
  const unresolved = concerns.filter(({ status }) => status !== 'resolved');

  if (concerns.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t(unresolved.length > 0 ? 'needsAttention' : 'past')} />
      {concerns.map((concern) => (
        <ConcernCard key={concern.id} header={<ConcernRow concern={concern} />}>
          {concern.status !== 'resolved' && (
            <>
              <Text>{concern.nextStep}</Text>
              <ConcernActions concern={concern} />
            </>
          )}
        </ConcernCard>
      ))}
      {unresolved.length > 0 && <CareContacts concerns={unresolved} />}
    </>
  );
}
