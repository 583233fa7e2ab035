import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseNumber } from '@/localization';
import type { Unit } from '@/services/api/types';

export function createRangeSchema(
  t: TFunction<'person'>,
  unit: Unit
): z.ZodType<{ min: number; max: number }, { min: string; max: string }> {
  const boundsError = t('ranges.outOfBounds', { min: unit.min, max: unit.max });
  const limit = z
    .string()
    .transform((text) => {
      const parsed = parseNumber(text, unit.max);
      return parsed.status === 'valid' ? parsed.value : NaN;
    })
    .pipe(z.number(boundsError).min(unit.min, boundsError).max(unit.max, boundsError));
  return z
    .object({ min: limit, max: limit })
    .refine(({ min, max }) => min < max, { path: ['max'], error: t('ranges.notAscending') });
}
