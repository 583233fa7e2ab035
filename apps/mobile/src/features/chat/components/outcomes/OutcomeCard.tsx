import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { spacing } from '@/theme';

interface OutcomeCardProps {
  title: string;
  warning: string;
  isHighlighted?: boolean;
}

/** An outcome that needs an action. Its children are the details and the buttons. */
export function OutcomeCard({
  title,
  warning,
  isHighlighted,
  children,
}: PropsWithChildren<OutcomeCardProps>): ReactElement {
  return (
    <Card isHighlighted={isHighlighted} style={styles.card}>
      <View accessible>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="warning">
          {warning}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
