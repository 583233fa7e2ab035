import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ListRow, Touchable } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { useMedications } from '@/features/medications';
import { CategoryTile, groupReadings, useReadingText } from '@/features/observations';
import { joinDetails, useFormatters } from '@/localization';
import { spacing, useColors } from '@/theme';

import type { RowEditor } from '../hooks/useRow';
import { convertToObservations } from '../rows';

interface RowSummaryProps extends RowEditor {
  isExpanded: boolean;
  onToggle: () => void;
}

export function RowSummary({ row, updateRow, isExpanded, onToggle }: RowSummaryProps): ReactNode {
  const { t } = useTranslation(['review', 'catalog']);
  const colors = useColors();
  const { timeZone } = useCircle();
  const { formatInstant } = useFormatters();
  const { formatLabel, formatTitle } = useReadingText();
  const medication = useMedications().data?.find(({ id }) => id === row.medicationId);
  const [reading = row] = groupReadings(convertToObservations(row));

  return (
    <View style={styles.summary}>
      <View style={styles.toggle}>
        <ListRow
          aria-expanded={isExpanded}
          leading={<CategoryTile category={row.category} />}
          title={joinDetails(
            formatTitle({ ...reading, medicationName: medication?.name }),
            row.severity !== 'none' && t(`catalog:severities.${row.severity}`)
          )}
          subtitle={joinDetails(
            row.sourceText && t('quote', { text: row.sourceText }),
            formatInstant(row.observedAt, timeZone)
          )}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
          onPress={onToggle}
        />
      </View>
      {!isExpanded && !row.medicationId && (
        <Touchable
          role="switch"
          aria-label={t('sensitiveToggle', { label: formatLabel(reading) })}
          aria-checked={row.sensitive ?? false}
          onPress={() => updateRow({ sensitive: !row.sensitive })}
          style={styles.lock}
        >
          <Icon
            name={row.sensitive ? 'lock' : 'lock-open-variant-outline'}
            color={row.sensitive ? colors.primary : undefined}
          />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  toggle: { flex: 1 },
  lock: { alignItems: 'center', justifyContent: 'center', marginRight: -spacing.md },
});
