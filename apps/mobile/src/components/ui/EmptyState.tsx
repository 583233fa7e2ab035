import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors, type ToneName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: ToneName;
}

/** Explains why there is no content. Its children are the actions that lead on. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  const { foreground, background } = useColors().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.icon, { backgroundColor: background }]}>
        <Icon name={icon} color={foreground} size={40} />
      </View>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.screen },
  icon: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.screen,
    borderRadius: radius.pill,
  },
  text: { textAlign: 'center' },
  actions: { gap: spacing.md, marginTop: spacing.lg },
});
