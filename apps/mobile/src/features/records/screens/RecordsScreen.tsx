import { useEffect, useState, type ReactElement } from 'react';

import { QueryState, Screen } from '@/components/ui';
import { CircleHeader } from '@/features/circles';
import { useRecordCache } from '@/features/observations';
import type { TabScreenProps } from '@/navigation/types';

import { RecordsList } from '../components/RecordsList';
import { NO_FILTERS } from '../filters';

export function RecordsScreen({ navigation, route }: TabScreenProps<'Records'>): ReactElement {
  const cacheQuery = useRecordCache();
  const requestedCategory = route.params?.category ?? null;
  const [filters, setFilters] = useState({ ...NO_FILTERS, category: requestedCategory });

  // The parameter is consumed, so that returning to this tab keeps the user's own filters.
  useEffect(() => {
    if (requestedCategory) {
      setFilters({ ...NO_FILTERS, category: requestedCategory });
      navigation.setParams({ category: undefined });
    }
  }, [navigation, requestedCategory]);

  return (
    <Screen header={<CircleHeader />} isScrollable={false}>
      <QueryState query={cacheQuery}>
        {(cache) => (
          <RecordsList
            key={filters.category}
            cache={cache}
            filters={filters}
            onChangeFilters={setFilters}
          />
        )}
      </QueryState>
    </Screen>
  );
}
