import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, EmptyState, IconTile, Text } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { spacing } from '@/theme';

const EXAMPLES = [
  { name: 'meal', icon: 'silverware-fork-knife', tone: 'nutrition' },
  { name: 'vitals', icon: 'heart-pulse', tone: 'physical' },
  { name: 'question', icon: 'chat-question-outline', tone: 'neutral' },
] as const;

export function EmptyThread(): ReactElement {
  const { t } = useTranslation('chat', { keyPrefix: 'empty' });
  const { role, personName } = useCircle();

  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      {role === 'viewer' ? (
        <EmptyState icon="chat-outline" title={t('viewerTitle')} message={t('viewerMessage')} />
      ) : (
        <EmptyState
          icon="chat-outline"
          title={t('title', { name: personName })}
          message={t('message')}
        >
          <Card>
            {EXAMPLES.map(({ name, icon, tone }) => (
              <View key={name} style={styles.example}>
                <IconTile icon={icon} tone={tone} />
                <Text style={styles.exampleText}>{t(`examples.${name}`)}</Text>
              </View>
            ))}
          </Card>
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  example: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  exampleText: { flex: 1 },
});
