import type { ReactElement } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';

import { createThemedStyles, radius, spacing, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  trailingIcon?: IconName;
}

export function Chip({ label, isSelected, trailingIcon, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = useColors()[isSelected ? 'onPrimary' : 'text'];
  return (
    <Touchable aria-label={label} style={[styles.chip, isSelected && styles.selected]} {...props}>
      <Text variant="label" style={[styles.label, { color }]}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    chip: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radius.sheet,
    },
    selected: { backgroundColor: colors.primary, borderColor: colors.primary },
    label: { flexShrink: 1 },
  })
);
