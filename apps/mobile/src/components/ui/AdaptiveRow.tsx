import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '@/theme';

interface AdaptiveRowProps {
  /** The relative width of each child. Children are equally wide by default. */
  weights?: number[];
}

/** Places controls side by side, and stacks them when text is large. */
export function AdaptiveRow({
  weights,
  children,
}: PropsWithChildren<AdaptiveRowProps>): ReactElement {
  const isStacked = useIsLargeText();
  const cells = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {cells.map((cell, index) => (
        <View key={cell.key} style={!isStacked && { flex: weights?.[index] ?? 1 }}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
});
