import moment from 'moment';

import { getDateTimeFormat } from './intlFormats';

/** A calendar day in a circle's time zone, as YYYY-MM-DD. */
export type LocalDate = string;

const WALL_CLOCK_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: true,
};

/** Returns what a clock in `timeZone` shows at `instant`, as a UTC moment. */
function getWallClock(instant: Date, timeZone: string): moment.Moment {
  const text = getDateTimeFormat('en-US', { ...WALL_CLOCK_OPTIONS, timeZone }).format(instant);
  return moment.utc(text, 'MM/DD/YYYY, hh:mm A');
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return getWallClock(instant, timeZone).format(moment.HTML5_FMT.DATE);
}

/** Returns the time of day as HH:mm. */
export function getLocalTime(instant: Date, timeZone: string): string {
  return getWallClock(instant, timeZone).format(moment.HTML5_FMT.TIME);
}

export function getToday(timeZone: string): LocalDate {
  return getLocalDate(new Date(), timeZone);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(moment.HTML5_FMT.DATE);
}

/** Returns the instant at which a clock in `timeZone` shows `date` and `time` (HH:mm). */
export function getInstant(date: LocalDate, time: string, timeZone: string): Date {
  const wallClock = moment.utc(`${date}T${time}`);
  const correctEstimate = (estimate: Date): Date =>
    new Date(estimate.getTime() + wallClock.diff(getWallClock(estimate, timeZone)));
  // The second correction applies when the first one crossed a clock change.
  return correctEstimate(correctEstimate(wallClock.toDate()));
}
