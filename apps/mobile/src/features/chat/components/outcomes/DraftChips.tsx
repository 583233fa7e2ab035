import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui';
import { findCatalogItem } from '@/features/catalog';
import { useReadingText, type Reading } from '@/features/observations';
import { useFormatters } from '@/localization';
import { spacing } from '@/theme';

const MAX_CHIP_COUNT = 8;

export function DraftChips({ readings }: { readings: Reading[] }): ReactElement {
  const { t } = useTranslation('chat');
  const { formatNumber } = useFormatters();
  const { formatLabel, formatValue, formatTitle } = useReadingText();
  const hiddenCount = readings.length - MAX_CHIP_COUNT;

  function formatChipLabel(reading: Reading): string {
    const { itemCode, valueNumber, unit } = reading;
    if (valueNumber !== null && unit === '%') {
      return t('percentageChip', { label: formatLabel(reading), value: formatNumber(valueNumber) });
    }
    // The unit identifies any other vital.
    const isMeasuredVital = valueNumber !== null && findCatalogItem(itemCode)?.kind === 'vital';
    return (isMeasuredVital && formatValue(reading)) || formatTitle(reading);
  }

  return (
    <View accessible style={styles.chips}>
      {readings.slice(0, MAX_CHIP_COUNT).map((reading) => (
        <Badge key={reading.id} label={formatChipLabel(reading)} tone={reading.category} />
      ))}
      {hiddenCount > 0 && <Badge label={t('moreChips', { count: hiddenCount })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginBottom: spacing.xs },
});
