import { StyleSheet } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

export const useBubbleStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '100%',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderWidth: 1,
      borderRadius: radius.card,
    },
    outgoing: {
      alignSelf: 'flex-end',
      borderBottomEndRadius: spacing.xs,
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    incoming: {
      alignSelf: 'flex-start',
      borderBottomStartRadius: spacing.xs,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    rejected: { borderColor: colors.danger, backgroundColor: colors.surface },
    emergency: {
      gap: spacing.md,
      borderColor: colors.danger,
      backgroundColor: colors.tones.danger.background,
    },
  })
);
