import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors, type ToneName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: ToneName;
}

/** A tinted message. Its children are the actions that it offers. */
export function Notice({
  message,
  icon = 'information-outline',
  tone = 'neutral',
  children,
}: PropsWithChildren<NoticeProps>): ReactElement {
  const { foreground, background } = useColors().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <View style={styles.row}>
        <Icon name={icon} color={foreground} size={20} />
        <Text variant="detail" style={[styles.message, { color: foreground }]}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.control },
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
