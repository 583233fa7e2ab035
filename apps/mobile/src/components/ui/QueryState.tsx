import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getErrorCode, isRejection } from '@/services/api/errors';
import { useIsOnline } from '@/services/network/useIsOnline';
import { spacing, useColors } from '@/theme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useErrorMessage } from './useErrorMessage';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even if stale, or else its offline, error or loading state. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const errorMessage = useErrorMessage()(getErrorCode(query.error));

  // Stale data must not outlive the server's refusal to show it.
  if (isRejection(query.error)) {
    return <EmptyState icon="eye-off-outline" tone="neutral" title={errorMessage} />;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t('offlineTitle')}
        message={t('offlineMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('loadFailedTitle')}
        message={errorMessage}
      >
        <Button label={t('retry')} variant="secondary" onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxl },
});
