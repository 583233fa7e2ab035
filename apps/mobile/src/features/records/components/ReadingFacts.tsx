import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard, Text } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { ReadingRow, useAuthorName, type ReadingDetail } from '@/features/observations';
import { joinDetails, useFormatters } from '@/localization';
import { spacing } from '@/theme';

export function ReadingFacts({ reading, sourceMessageText }: ReadingDetail): ReactElement {
  const { t } = useTranslation(['records', 'catalog']);
  const { timeZone } = useCircle();
  const { formatDayAndTime } = useFormatters();
  const authorName = useAuthorName()(reading);
  const sourceText = sourceMessageText ?? reading.sourceText;
  const describeAction = (instant: string): string =>
    joinDetails(authorName, formatDayAndTime(instant, timeZone));

  const facts = [
    { label: t('detail.details'), text: reading.valueText },
    { label: t('detail.loggedBy'), text: describeAction(reading.createdAt) },
    { label: t('detail.editedBy'), text: reading.editedAt && describeAction(reading.editedAt) },
    { label: t('detail.source'), text: sourceText && t('detail.quote', { text: sourceText }) },
    { label: t('detail.sensitive'), text: reading.sensitive && t('detail.sensitiveHint') },
  ];

  return (
    <ListCard>
      <ReadingRow
        reading={reading}
        subtitle={joinDetails(
          t(`catalog:categories.${reading.category}`),
          formatDayAndTime(reading.observedAt, timeZone)
        )}
      />
      {facts
        .filter(({ text }) => text)
        .map(({ label, text }) => (
          <View key={label} accessible style={styles.fact}>
            <Text variant="detail" color="textSecondary">
              {label}
            </Text>
            <Text selectable>{text}</Text>
          </View>
        ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: spacing.md },
});
