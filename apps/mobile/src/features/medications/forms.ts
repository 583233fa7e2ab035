import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { LocalDate } from '@/localization';
import type { MedicationFields } from '@/services/api/types';

export const MAX_DETAIL_LENGTH = 200;
export const MAX_DAILY_TIME_COUNT = 24;

// Starting points for the time picker, in the order in which they are added.
const INITIAL_TIMES = ['08:00', '20:00', '12:00', '16:00'];

export interface MedicationFormValues {
  name: string;
  dose: string;
  scheduleKind: 'daily' | 'asNeeded';
  dailyTimes: string[];
  startDate: LocalDate | null;
  stopDate: LocalDate | null;
}

interface AllergyFormValues {
  name: string;
  reaction: string;
}

export function appendDailyTime(times: string[]): string[] {
  return [...times, INITIAL_TIMES.find((time) => !times.includes(time)) ?? '00:00'];
}

export function buildMedicationFormValues(medication?: MedicationFields): MedicationFormValues {
  return {
    name: medication?.name ?? '',
    dose: medication?.dose ?? '',
    scheduleKind: medication?.dailyTimes.length === 0 ? 'asNeeded' : 'daily',
    dailyTimes: medication?.dailyTimes.length ? medication.dailyTimes : appendDailyTime([]),
    startDate: medication?.startDate ?? null,
    stopDate: medication?.stopDate ?? null,
  };
}

export function createMedicationSchema(
  t: TFunction<'medications'>
): z.ZodType<MedicationFields, MedicationFormValues> {
  return z
    .object({
      name: z.string().trim().min(1, t('form.nameRequired')),
      dose: z.string().trim(),
      scheduleKind: z.enum(['daily', 'asNeeded']),
      dailyTimes: z.array(z.string()),
      startDate: z.string().nullable(),
      stopDate: z.string().nullable(),
    })
    .refine(
      ({ scheduleKind, dailyTimes }) =>
        scheduleKind === 'asNeeded' || new Set(dailyTimes).size === dailyTimes.length,
      { path: ['dailyTimes'], error: t('form.duplicateTime') }
    )
    .refine(({ startDate, stopDate }) => !startDate || !stopDate || startDate <= stopDate, {
      path: ['stopDate'],
      error: t('form.stopBeforeStart'),
    })
    .transform(({ scheduleKind, dailyTimes, ...fields }) => ({
      ...fields,
      dailyTimes: scheduleKind === 'asNeeded' ? [] : dailyTimes,
    }));
}

export function createAllergySchema(
  t: TFunction<'medications'>
): z.ZodType<AllergyFormValues, AllergyFormValues> {
  return z.object({
    name: z.string().trim().min(1, t('allergies.nameRequired')),
    reaction: z.string().trim(),
  });
}
