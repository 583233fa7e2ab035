import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, spacing } from '@/theme';

import { Card } from './Card';

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: spacing.xs },
    divider: { borderTopWidth: 1, borderTopColor: colors.border },
  })
);
