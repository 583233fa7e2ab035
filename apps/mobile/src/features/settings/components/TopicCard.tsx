import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Text, type IconName } from '@/components/ui';
import { spacing, useIsLargeText, type ToneName } from '@/theme';

interface TopicCardProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  text: string;
}

/** A titled paragraph. Its children are the actions that it offers. */
export function TopicCard({
  icon,
  tone,
  title,
  text,
  children,
}: PropsWithChildren<TopicCardProps>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View style={styles.header}>
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{text}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
