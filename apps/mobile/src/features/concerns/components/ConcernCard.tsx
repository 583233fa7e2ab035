import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui';
import { spacing } from '@/theme';

/** The frame of a concern: its `header` row, and any text and actions below it. */
export function ConcernCard({
  header,
  children,
}: PropsWithChildren<{ header: ReactElement }>): ReactElement {
  return (
    <Card style={styles.card}>
      {header}
      {Children.toArray(children).length > 0 && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  body: { gap: spacing.md, paddingBottom: spacing.md },
});
