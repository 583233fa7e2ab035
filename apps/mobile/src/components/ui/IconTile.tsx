import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, useColors, type ToneName } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: ToneName;
}

export function IconTile({ icon, tone = 'neutral' }: IconTileProps): ReactElement {
  const { foreground, background } = useColors().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
