import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow, IconButton, SearchField } from '@/components/ui';
import { CATEGORIES } from '@/features/catalog';
import { useCircle, useMembers } from '@/features/circles';
import { useAuthorName } from '@/features/observations';
import { spacing } from '@/theme';

import type { RecordFilters } from '../filters';
import { DateFilter } from './DateFilter';
import { OptionFilter } from './OptionFilter';

interface FilterBarProps {
  filters: RecordFilters;
  onChange: (filters: RecordFilters) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation(['records', 'catalog']);
  const navigation = useNavigation();
  const { id: circleId, personName, role } = useCircle();
  const { data: members = [] } = useMembers();
  const getAuthorName = useAuthorName();

  return (
    <View style={styles.bar}>
      <View style={styles.searchRow}>
        <SearchField
          label={t('search', { name: personName })}
          value={filters.search}
          onChangeText={(search) => onChange({ ...filters, search })}
          style={styles.search}
        />
        {role !== 'viewer' && (
          <IconButton
            icon="plus"
            isFilled
            accessibilityLabel={t('add')}
            onPress={() => navigation.navigate('Review', { circleId })}
          />
        )}
      </View>
      <ChipRow>
        <OptionFilter
          label={t('filters.category')}
          options={CATEGORIES.map((value) => ({ value, label: t(`catalog:categories.${value}`) }))}
          value={filters.category}
          onChange={(category) => onChange({ ...filters, category })}
        />
        <OptionFilter
          label={t('filters.author')}
          options={members.map(({ userId, displayName }) => ({
            value: userId,
            label: getAuthorName({ authorId: userId, authorName: displayName }),
          }))}
          value={filters.authorId}
          onChange={(authorId) => onChange({ ...filters, authorId })}
        />
        <DateFilter value={filters} onChange={(range) => onChange({ ...filters, ...range })} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md, paddingTop: spacing.xs },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  search: { flex: 1 },
});
