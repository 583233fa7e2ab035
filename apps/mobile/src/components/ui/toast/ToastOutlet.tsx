import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createThemedStyles, radius, spacing, useColors } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useToastStore } from './ToastProvider';
import { useToast } from './useToast';

// A toast must not cover the back button.
const HEADER_CLEARANCE = 60;

/** Draws the current toast. A modal covers the root outlet, so each modal has its own. */
export function ToastOutlet(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { toast } = useStore(useToastStore());
  const { dismissToast } = useToast();

  function handleRetry(): void {
    dismissToast();
    toast?.onRetry?.();
  }

  return (
    toast && (
      <Animated.View
        entering={FadeIn}
        style={[styles.toast, { top: insets.top + HEADER_CLEARANCE }]}
      >
        <Icon
          name={toast.kind === 'error' ? 'alert-circle-outline' : 'check-circle-outline'}
          color={colors.background}
        />
        <Text role="alert" color="background" style={styles.message}>
          {toast.message}
        </Text>
        {toast.onRetry ? (
          <Touchable onPress={handleRetry} style={styles.action}>
            <Text variant="bodyStrong" color="background">
              {t('retry')}
            </Text>
          </Touchable>
        ) : (
          <Touchable aria-label={t('dismiss')} onPress={dismissToast} style={styles.action}>
            <Icon name="close" color={colors.background} />
          </Touchable>
        )}
      </Animated.View>
    )
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.xs,
      paddingLeft: spacing.lg,
      backgroundColor: colors.text,
      borderRadius: radius.card,
    },
    message: { flex: 1, paddingVertical: spacing.sm },
    action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
  })
);
