import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { radius, spacing, useColors, type ToneName } from '@/theme';

interface OutcomeLineProps {
  text: string;
  /** Without an icon, a spinner is shown. */
  icon?: IconName;
  tone?: ToneName;
}

/** An outcome that needs no action. */
export function OutcomeLine({ text, icon, tone = 'neutral' }: OutcomeLineProps): ReactElement {
  const { foreground, background } = useColors().tones[tone];
  return (
    <View style={[styles.line, { backgroundColor: background }]}>
      {icon ? (
        <Icon name={icon} color={foreground} size={20} />
      ) : (
        <ActivityIndicator aria-hidden color={foreground} />
      )}
      <Text variant="label" style={[styles.text, { color: foreground }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
});
