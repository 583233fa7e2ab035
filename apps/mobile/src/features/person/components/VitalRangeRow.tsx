import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/components/ui';
import { convertFromCanonical, findPreferredUnit, findUnit } from '@/features/catalog';
import { useCircle } from '@/features/circles';
import { useFormatters } from '@/localization';
import type { CatalogItem } from '@/services/api/types';
import { useCurrentUser } from '@/store';

import { VitalRangeSheet } from './VitalRangeSheet';

export function VitalRangeRow({ item }: { item: CatalogItem }): ReactNode {
  const { t } = useTranslation('person', { keyPrefix: 'ranges' });
  const { vitalRanges, role } = useCircle();
  const { formatNumber } = useFormatters();
  const user = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  const personalRange = vitalRanges.find(({ itemCode }) => itemCode === item.code);
  const unit = findUnit(item.code, personalRange?.unit) ?? findPreferredUnit(item, user);
  if (!unit) {
    return null;
  }
  const formatRange = (min: number, max: number): string =>
    t(unit.symbol === '%' ? 'percentRange' : 'range', {
      min: formatNumber(min, unit.decimals),
      max: formatNumber(max, unit.decimals),
      unit: unit.symbol,
    });
  const { normalMin, normalMax } = item;
  const standardText =
    normalMin === null || normalMax === null
      ? t('none')
      : formatRange(convertFromCanonical(normalMin, unit), convertFromCanonical(normalMax, unit));

  return (
    <>
      <ListRow
        title={item.label}
        subtitle={personalRange ? formatRange(personalRange.min, personalRange.max) : standardText}
        badge={personalRange && <Badge label={t('personal')} tone="primary" />}
        onPress={role === 'owner' ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <VitalRangeSheet
          item={item}
          unit={unit}
          personalRange={personalRange}
          standardText={standardText}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
