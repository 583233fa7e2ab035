import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, useColors, type ToneName } from '@/theme';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** Without a tone, the avatar is filled with the primary color. */
  tone?: ToneName;
}

export function Avatar({ name, tone }: AvatarProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tone
    ? colors.tones[tone]
    : { foreground: colors.onPrimary, background: colors.primary };
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: background }]}>
      <Text variant="bodyStrong" allowFontScaling={false} style={{ color: foreground }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

function getInitials(name: string): string {
  const words = name.split(/\s+/, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join('');
}

const styles = StyleSheet.create({
  avatar: {
    width: size.iconTile,
    height: size.iconTile,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
