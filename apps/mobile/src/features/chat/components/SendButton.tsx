import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { radius, spacing, useColors } from '@/theme';

interface SendButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

export function SendButton({ isDisabled, onPress }: SendButtonProps): ReactElement {
  const { t } = useTranslation('chat');
  const colors = useColors();
  return (
    <Touchable aria-label={t('send')} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={[styles.circle, { backgroundColor: colors.primary }]}>
        <Icon name="send" color={colors.onPrimary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  circle: { padding: spacing.sm, borderRadius: radius.pill },
});
