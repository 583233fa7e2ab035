import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { spacing } from '@/theme';

import { isAwaitingReview } from '../exchangeStatus';
import type { Exchange } from '../thread';

interface UnsavedReminderProps {
  exchanges: Exchange[];
  onShowExchange: (exchange: Exchange) => void;
}

/** Leads back to an unsaved message that later ones have moved up. */
export function UnsavedReminder({
  exchanges,
  onShowExchange,
}: UnsavedReminderProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const unsavedExchanges = exchanges.slice(0, -1).filter(({ status }) => isAwaitingReview(status));
  const [oldestExchange] = unsavedExchanges;
  if (!oldestExchange) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Chip
        label={t('earlierUnsaved', { count: unsavedExchanges.length })}
        accessibilityHint={t('earlierUnsavedHint')}
        trailingIcon="arrow-up"
        onPress={() => onShowExchange(oldestExchange)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
