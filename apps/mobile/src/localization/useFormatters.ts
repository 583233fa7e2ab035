import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getDateTimeFormat, getNumberFormat } from './intlFormats';
import { addDays, getLocalDate, getToday, type LocalDate } from './localDates';

interface Formatters {
  /** "1,200", or "71.0" with one `minimumFractionDigits`. */
  formatNumber: (value: number, minimumFractionDigits?: number) => string;
  /** "Dec 10", with the year unless it is the current one. */
  formatDate: (date: LocalDate) => string;
  /** "Dec 10", in any year. */
  formatMonthAndDay: (date: LocalDate) => string;
  /** "Today", "Yesterday" or "Thu, Dec 10". */
  formatDay: (date: LocalDate, timeZone: string) => string;
  /** "2:10 PM". */
  formatTime: (instant: string | Date, timeZone: string) => string;
  /** "Today, 2:10 PM". */
  formatDayAndTime: (instant: string | Date, timeZone: string) => string;
  /** "8:05 PM" today, otherwise "Yesterday, 8:05 PM". */
  formatInstant: (instant: string, timeZone: string) => string;
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(i18n.language, t), [i18n.language, t]);
}

function createFormatters(locale: string, t: TFunction): Formatters {
  function formatCalendarDate(date: LocalDate, weekday?: 'short'): string {
    const year = date.startsWith(String(new Date().getFullYear())) ? undefined : 'numeric';
    const options = { weekday, year, month: 'short', day: 'numeric', timeZone: 'UTC' } as const;
    return getDateTimeFormat(locale, options).format(new Date(date));
  }

  function formatDay(date: LocalDate, timeZone: string): string {
    const today = getToday(timeZone);
    if (date === today) {
      return t('today');
    }
    return date === addDays(today, -1) ? t('yesterday') : formatCalendarDate(date, 'short');
  }

  function formatTime(instant: string | Date, timeZone: string): string {
    const options = { hour: 'numeric', minute: '2-digit', timeZone } as const;
    return getDateTimeFormat(locale, options).format(new Date(instant));
  }

  function formatDayAndTime(instant: string | Date, timeZone: string): string {
    return t('dayAndTime', {
      day: formatDay(getLocalDate(new Date(instant), timeZone), timeZone),
      time: formatTime(instant, timeZone),
    });
  }

  return {
    formatNumber: (value, minimumFractionDigits = 0) =>
      getNumberFormat(locale, { minimumFractionDigits, maximumFractionDigits: 3 }).format(value),
    formatDate: (date) => formatCalendarDate(date),
    formatMonthAndDay: (date) =>
      getDateTimeFormat(locale, { month: 'short', day: 'numeric', timeZone: 'UTC' }).format(
        new Date(date)
      ),
    formatDay,
    formatTime,
    formatDayAndTime,
    formatInstant: (instant, timeZone) =>
      getLocalDate(new Date(instant), timeZone) === getToday(timeZone)
        ? formatTime(instant, timeZone)
        : formatDayAndTime(instant, timeZone),
  };
}
