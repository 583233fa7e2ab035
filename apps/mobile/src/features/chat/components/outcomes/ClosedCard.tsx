import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { spacing } from '@/theme';

import { OutcomeLine } from './OutcomeLine';

interface ClosedCardProps {
  isSaved: boolean;
  capturedCount: number;
}

export function ClosedCard({ isSaved, capturedCount }: ClosedCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const { personName } = useCircle();
  return (
    <Card style={styles.card}>
      {capturedCount > 0 && (
        <Text variant="bodyStrong">{t('captured', { count: capturedCount })}</Text>
      )}
      {isSaved ? (
        <OutcomeLine icon="check-circle" tone="primary" text={t('saved', { name: personName })} />
      ) : (
        <OutcomeLine icon="close-circle-outline" text={t('discarded')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
