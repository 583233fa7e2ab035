import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, size, spacing } from '@/theme';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around a form control. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="detail" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    control: {
      minHeight: size.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radius.control,
    },
    focusedControl: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalidControl: { borderColor: colors.danger, borderWidth: 2 },
  })
);
