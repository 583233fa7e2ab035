import { addDays, getInstant, getLocalDate } from '@/localization';
import type { MedicationResponse } from '@/services/api/types';

/**
 * Returns the next occurrence of each distinct time, ascending. Weekdays are ignored: a reminder
 * repeats daily, and that of a weekly dose must fire even if the app stays closed all week.
 */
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
