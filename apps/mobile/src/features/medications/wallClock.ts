/** Daily times pass through pickers and formatters in a zone without clock changes. */
export const WALL_CLOCK_ZONE = 'UTC';

/** Returns an instant at which a clock in `WALL_CLOCK_ZONE` shows `time` (HH:mm). */
export function parseDailyTime(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

/** Monday to Sunday. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
