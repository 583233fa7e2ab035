import moment from 'moment';

/** "K7QM4XTD" becomes "K7QM 4XTD". */
export function formatCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** Keeps a screen reader from pronouncing `code` as a word. */
export function spellCode(code: string): string {
  return Array.from(code).join(', ');
}

/** Rounds to whole days, but returns 0 throughout the last 24 hours. */
export function countDaysLeft(expiresAt: string, now: Date): number {
  const dayCount = moment.duration(moment(expiresAt).diff(now)).asDays();
  return dayCount < 1 ? 0 : Math.round(dayCount);
}
