import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, Screen, ScreenHeader, SectionHeading } from '@/components/ui';
import { useCircle } from '@/features/circles';

import { ConcernList } from '../components/ConcernList';
import { useResolvedConcerns, useUnresolvedConcerns } from '../hooks/useConcerns';

export function ConcernsScreen(): ReactElement {
  const { t } = useTranslation('concerns');
  const { personName } = useCircle();
  const unresolvedQuery = useUnresolvedConcerns();
  const resolvedQuery = useResolvedConcerns();

  return (
    <Screen header={<ScreenHeader title={t('list.title')} subtitle={t('about', { personName })} />}>
      <SectionHeading title={t('needsAttention')} />
      <QueryState query={unresolvedQuery}>
        {(concerns) => <ConcernList concerns={concerns} emptyMessage={t('list.noUnresolved')} />}
      </QueryState>
      <SectionHeading title={t('past')} />
      <QueryState query={resolvedQuery}>
        {(concerns) => <ConcernList concerns={concerns} emptyMessage={t('list.noResolved')} />}
      </QueryState>
      {resolvedQuery.hasNextPage && (
        <Button
          variant="secondary"
          label={t('list.showOlder')}
          isLoading={resolvedQuery.isFetchingNextPage}
          onPress={() => resolvedQuery.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
