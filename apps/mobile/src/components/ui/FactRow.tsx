import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

export function FactRow({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
