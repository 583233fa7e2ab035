import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors, type ToneName } from '@/theme';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: ToneName;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { foreground, background } = useColors().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Text variant="captionStrong" style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
});
