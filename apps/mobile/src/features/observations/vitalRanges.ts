import { findCatalogItem, findUnit } from '@/features/catalog';
import type { VitalRange } from '@/services/api/types';

import type { ObservationValues } from './readings';

/** Whether an unsent observation is likely to open a concern once it is delivered. */
export function isLikelyConcern(
  observation: ObservationValues,
  personalRanges: VitalRange[]
): boolean {
  return (
    observation.category === 'incident' ||
    observation.severity === 'severe' ||
    isOutsideRange(observation, personalRanges)
  );
}

/** Compares an unsent vital with its range. The server's concern rules take over on delivery. */
export function isOutsideRange(
  { itemCode, valueNumber, valueText, unit }: ObservationValues,
  personalRanges: VitalRange[]
): boolean {
  const item = findCatalogItem(itemCode);
  if (!item || valueNumber == null) {
    return Boolean(valueText && item?.textReadings.includes(valueText));
  }

  function convertToCanonical(value: number, symbol: string | null | undefined): number {
    const { offset = 0, factor = 1 } = findUnit(itemCode, symbol) ?? {};
    return (value - offset) * factor;
  }

  const range = personalRanges.find((personalRange) => personalRange.itemCode === itemCode);
  const min = range ? convertToCanonical(range.min, range.unit) : (item.normalMin ?? -Infinity);
  const max = range ? convertToCanonical(range.max, range.unit) : (item.normalMax ?? Infinity);
  const canonicalValue = convertToCanonical(valueNumber, unit);
  return canonicalValue < min || canonicalValue > max;
}
