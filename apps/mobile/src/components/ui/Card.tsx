import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
}

export function Card({ isHighlighted, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isHighlighted && styles.highlighted, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    highlighted: { borderColor: colors.primary },
  })
);
