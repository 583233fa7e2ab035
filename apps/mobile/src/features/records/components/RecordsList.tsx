import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { useConcernObservationIds } from '@/features/concerns';
import { getObservationIds, type RecordCache } from '@/features/observations';
import { useOutboxItems } from '@/store';
import { spacing } from '@/theme';

import { hasFilters, NO_FILTERS, type RecordFilters } from '../filters';
import { useRecordList } from '../hooks/useRecordList';
import { FilterBar } from './FilterBar';
import { RecordRow } from './RecordRow';
import { RecordsFooter } from './RecordsFooter';
import { UnsentSave } from './UnsentSave';

interface RecordsListProps {
  cache: RecordCache;
  filters: RecordFilters;
  onChangeFilters: (filters: RecordFilters) => void;
}

export function RecordsList({ cache, filters, onChangeFilters }: RecordsListProps): ReactElement {
  const { t } = useTranslation('records');
  const circle = useCircle();
  const recordList = useRecordList(cache, useDeferredValue(filters));
  const unsentSaves = useOutboxItems(circle.id, 'save');
  const concernObservationIds = useConcernObservationIds();

  const header = (
    <>
      <FilterBar filters={filters} onChange={onChangeFilters} />
      {!circle.sensitiveAccess && (
        <Text variant="caption" color="textSecondary" style={styles.accessNote}>
          {t('sensitiveExcluded')}
        </Text>
      )}
      {unsentSaves.map((item) => (
        <UnsentSave key={item.id} item={item} />
      ))}
    </>
  );

  return (
    <FlashList
      data={recordList.items}
      keyExtractor={({ reading }) => reading.id}
      renderItem={({ item }) => (
        <RecordRow
          {...item}
          hasConcern={getObservationIds(item.reading).some((id) => concernObservationIds.has(id))}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <RecordsFooter
          {...recordList}
          onClearFilters={hasFilters(filters) ? () => onChangeFilters(NO_FILTERS) : undefined}
        />
      }
      onEndReached={recordList.loadOlderPage}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  accessNote: { paddingTop: spacing.md },
});
