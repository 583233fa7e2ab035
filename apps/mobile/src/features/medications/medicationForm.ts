import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { LocalDate } from '@/localization';
import type { MedicationFields, MedicationResponse } from '@/services/api/types';

import { ISO_WEEKDAYS } from './wallClock';

export const SCHEDULE_KINDS = ['daily', 'weekly', 'asNeeded'] as const;

// Starting points for the time picker, in the order in which they are added.
const INITIAL_TIMES = ['08:00', '20:00', '12:00', '16:00'];

type ScheduleKind = (typeof SCHEDULE_KINDS)[number];

export interface MedicationFormValues {
  name: string;
  dose: string;
  scheduleKind: ScheduleKind;
  weekdays: number[];
  dailyTimes: string[];
  startDate: LocalDate | null;
  stopDate: LocalDate | null;
}

export function appendDailyTime(times: string[]): string[] {
  return [...times, INITIAL_TIMES.find((time) => !times.includes(time)) ?? '00:00'];
}

export function getScheduleKind({ dailyTimes, weekdays }: MedicationResponse): ScheduleKind {
  if (dailyTimes.length === 0) {
    return 'asNeeded';
  }
  return weekdays.length < ISO_WEEKDAYS.length ? 'weekly' : 'daily';
}

export function buildMedicationFormValues(medication?: MedicationResponse): MedicationFormValues {
  const scheduleKind = medication ? getScheduleKind(medication) : 'daily';
  return {
    name: medication?.name ?? '',
    dose: medication?.dose ?? '',
    scheduleKind,
    weekdays: medication && scheduleKind === 'weekly' ? medication.weekdays : [],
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
      scheduleKind: z.enum(SCHEDULE_KINDS),
      weekdays: z.array(z.number()),
      dailyTimes: z.array(z.string()),
      startDate: z.string().nullable(),
      stopDate: z.string().nullable(),
    })
    .refine(({ scheduleKind, weekdays }) => scheduleKind !== 'weekly' || weekdays.length > 0, {
      path: ['weekdays'],
      error: t('form.weekdayRequired'),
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
    .transform(({ scheduleKind, weekdays, dailyTimes, ...fields }) => ({
      ...fields,
      weekdays: scheduleKind === 'weekly' ? weekdays : [...ISO_WEEKDAYS],
      dailyTimes: scheduleKind === 'asNeeded' ? [] : dailyTimes,
    }));
}
