import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, EmptyState, Notice } from '@/components/ui';
import { useCircle } from '@/features/circles';
import type { TabScreenProps } from '@/navigation/types';
import { spacing, useColors } from '@/theme';

import type { RecordList } from '../hooks/useRecordList';

interface RecordsFooterProps extends RecordList {
  /** Undefined if no filter is on. */
  onClearFilters?: () => void;
}

export function RecordsFooter({
  items,
  olderStatus,
  loadOlderPage,
  onClearFilters,
}: RecordsFooterProps): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const colors = useColors();
  const navigation = useNavigation<TabScreenProps<'Records'>['navigation']>();
  const { role } = useCircle();
  const isEmpty = items.length === 0 && olderStatus !== 'pending';

  return (
    <View style={styles.footer}>
      {isEmpty && !onClearFilters && (
        <EmptyState icon="notebook-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
          {role !== 'viewer' && (
            <Button label={t('emptyAction')} onPress={() => navigation.navigate('Chat')} />
          )}
        </EmptyState>
      )}
      {isEmpty && onClearFilters && (
        <EmptyState icon="magnify" tone="neutral" title={t('noMatches')}>
          <Button label={t('filters.clearAll')} variant="secondary" onPress={onClearFilters} />
        </EmptyState>
      )}
      {olderStatus === 'pending' && (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
      )}
      {olderStatus === 'failed' && (
        <Notice icon="wifi-off" message={t('olderUnavailable')}>
          <Button label={t('common:retry')} variant="secondary" onPress={loadOlderPage} />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingVertical: spacing.screen },
});
