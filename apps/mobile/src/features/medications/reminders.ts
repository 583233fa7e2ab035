import moment from 'moment';

import { addDays, getInstant, getLocalDate, type LocalDate } from '@/localization';
import type { MedicationResponse } from '@/services/api/types';

/** iOS keeps at most 64 scheduled notifications. */
export const MAX_REMINDER_COUNT = 50;
const MAX_DAY_COUNT = 366;

/** Returns the distinct times of the next `MAX_REMINDER_COUNT` doses, ascending. */
export function listReminderTimes(
  medications: MedicationResponse[],
  now: Date,
  timeZone: string
): Date[] {
  const today = getLocalDate(now, timeZone);
  const times: Date[] = [];
  for (let offset = 0; offset < MAX_DAY_COUNT && times.length < MAX_REMINDER_COUNT; offset++) {
    const date = addDays(today, offset);
    const instants = listDoseTimes(medications, date).map((time) =>
      getInstant(date, time, timeZone)
    );
    times.push(...instants.filter((instant) => instant > now));
  }
  return times.slice(0, MAX_REMINDER_COUNT);
}

function listDoseTimes(medications: MedicationResponse[], date: LocalDate): string[] {
  const weekday = moment.utc(date).isoWeekday();
  const times = medications
    .filter(({ startDate, stopDate }) => (startDate ?? date) <= date && date <= (stopDate ?? date))
    .filter(({ weekdays }) => weekdays.includes(weekday))
    .flatMap(({ dailyTimes }) => dailyTimes);
  return [...new Set(times)].sort();
}
