import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard, Text } from '@/components/ui';
import { getConditionLabel } from '@/features/catalog';
import { getCityName, useCircle } from '@/features/circles';
import { spacing } from '@/theme';

export function PersonDetails(): ReactElement {
  const { t } = useTranslation('person');
  const circle = useCircle();
  const details = [
    { label: t('birthYear'), value: circle.birthYear?.toString() },
    { label: t('conditions'), value: circle.conditions.map(getConditionLabel).join(', ') },
    { label: t('baselineNotes'), value: circle.baselineNotes },
    { label: t('timeZone'), value: getCityName(circle.timeZone) },
  ];

  return (
    <ListCard>
      {details.map(({ label, value }) => (
        <View key={label} accessible style={styles.detail}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text color={value ? 'text' : 'textSecondary'}>{value || t('notAdded')}</Text>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  detail: { paddingVertical: spacing.md },
});
