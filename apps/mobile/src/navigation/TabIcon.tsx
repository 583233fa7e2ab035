import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { radius, useColors } from '@/theme';

import type { TabParamList } from './types';

const ICONS: Record<keyof TabParamList, IconName> = {
  Dashboard: 'view-dashboard-outline',
  Chat: 'chat-processing-outline',
  Records: 'notebook-outline',
  Circle: 'account-group-outline',
};

interface TabIconProps {
  tabName: keyof TabParamList;
  isSelected: boolean;
}

export function TabIcon({ tabName, isSelected }: TabIconProps): ReactElement {
  const { foreground, background } = useColors().tones.primary;
  return (
    <View style={[styles.pill, isSelected && { backgroundColor: background }]}>
      <Icon name={ICONS[tabName]} color={isSelected ? foreground : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: 56,
    height: 30,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
