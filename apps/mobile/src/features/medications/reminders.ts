import { addDays, getInstant, getLocalDate } from '@/localization';
import type { MedicationResponse } from '@/services/api/types';

/** Returns each distinct instant in the next 24 hours at which a dose is scheduled, ascending. */
export function listReminderTimes(
  medications: MedicationResponse[],
  now: Date,
  timeZone: string
): Date[] {
  const today = getLocalDate(now, timeZone);
  const timestamps = medications.flatMap(({ dailyTimes, startDate, stopDate }) =>
    dailyTimes.flatMap((time) => {
      const date = getInstant(today, time, timeZone) > now ? today : addDays(today, 1);
      const isActive = (startDate ?? date) <= date && date <= (stopDate ?? date);
      return isActive ? getInstant(date, time, timeZone).getTime() : [];
    })
  );
  return [...new Set(timestamps)]
    .sort((first, second) => first - second)
    .map((timestamp) => new Date(timestamp));
}
