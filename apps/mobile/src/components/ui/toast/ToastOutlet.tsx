import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createThemedStyles, radius, size, spacing, useColors } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useToastStore } from './ToastProvider';
import { useToast } from './useToast';

// An error stays long, so it must not cover the back button.
const HEADER_CLEARANCE = 60;

/** Draws the current toast. A sheet covers the root outlet, so each has its own for errors. */
export function ToastOutlet({ isForErrorsOnly }: { isForErrorsOnly?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { toast } = useStore(useToastStore());
  const { dismissError } = useToast();

  function handleRetry(): void {
    dismissError();
    toast?.onRetry?.();
  }

  if (!toast || (isForErrorsOnly && toast.kind !== 'error')) {
    return null;
  }
  return (
    <Animated.View
      entering={FadeIn}
      style={[styles.toast, styles[toast.kind], { top: insets.top }]}
    >
      <Icon
        name={toast.kind === 'error' ? 'alert-circle-outline' : 'check-circle-outline'}
        color={colors.background}
      />
      <Text role="alert" color="background" style={styles.message}>
        {toast.message}
      </Text>
      {toast.onRetry && (
        <Touchable onPress={handleRetry} style={styles.action}>
          <Text variant="bodyStrong" color="background">
            {t('retry')}
          </Text>
        </Touchable>
      )}
      {toast.kind === 'error' && !toast.onRetry && (
        <Touchable aria-label={t('dismiss')} onPress={dismissError} style={styles.action}>
          <Icon name="close" color={colors.background} />
        </Touchable>
      )}
    </Animated.View>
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
    error: { marginTop: HEADER_CLEARANCE },
    // It covers the header, not the content that changed, and lets taps through.
    success: { minHeight: size.control, marginTop: spacing.sm, pointerEvents: 'none' },
    message: { flex: 1, paddingVertical: spacing.sm },
    action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
  })
);
