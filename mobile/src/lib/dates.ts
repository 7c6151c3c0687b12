import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { i18n, localeOf } from './i18n';

export type Moment = Date | string | number;

export type Dates = {
  locale: string;
  format: (at: Moment, options: Intl.DateTimeFormatOptions) => string;
  /** "Today", "Tomorrow" and "Yesterday" by the calendar, else "Fri 8 Jan". */
  day: (at: Moment, now?: Moment) => string;
  /** "8 Jan 2027" */
  date: (at: Moment) => string;
  /** "18:00" */
  time: (at: Moment) => string;
  /** "Tomorrow · 18:00" */
  dayAndTime: (at: Moment, now?: Moment) => string;
  /** "January 2027" */
  month: (at: Moment) => string;
  /** "just now", "5 min ago", "3 h ago", and the day when it is longer. */
  ago: (at: Moment, now?: Moment) => string;
  /** "1 h 24 min" */
  duration: (minutes: number) => string;
};

function createDates(language: string): Dates {
  const locale = localeOf(language);
  const t = i18n.getFixedT(language, 'common');
  // Making a formatter costs far more than using one, and lists format hundreds of dates.
  const formatters = new Map<string, Intl.DateTimeFormat>();

  const format: Dates['format'] = (at, options) => {
    const key = JSON.stringify(options);
    const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
    formatters.set(key, formatter);
    return formatter.format(new Date(at));
  };
  const time: Dates['time'] = (at) => format(at, { timeStyle: 'short' });
  const day: Dates['day'] = (at, now = Date.now()) => {
    const near = (['yesterday', 'today', 'tomorrow'] as const)[differenceInCalendarDays(at, now) + 1];
    if (near) return t(`time.${near}`);
    return format(at, { weekday: 'short', day: 'numeric', month: 'short', year: isSameYear(at, now) ? undefined : 'numeric' });
  };

  return {
    locale,
    format,
    time,
    day,
    date: (at) => format(at, { day: 'numeric', month: 'short', year: 'numeric' }),
    dayAndTime: (at, now) => `${day(at, now)} · ${time(at)}`,
    month: (at) => format(at, { month: 'long', year: 'numeric' }),
    ago(at, now = Date.now()) {
      const minutes = differenceInMinutes(now, at);
      if (minutes < 1) return t('time.justNow');
      if (minutes < 60) return t('time.minutesAgo', { minutes });
      return differenceInCalendarDays(now, at) === 0 ? t('time.hoursAgo', { hours: Math.floor(minutes / 60) }) : day(at, now);
    },
    duration(total) {
      const hours = Math.floor(Math.round(total) / 60);
      const minutes = Math.round(total) % 60;
      return [hours > 0 && t('time.hours', { hours }), (minutes > 0 || hours === 0) && t('time.minutes', { minutes })]
        .filter(Boolean)
        .join(' ');
    },
  };
}

const byLanguage = new Map<string, Dates>();

/** For code outside a component. */
export function datesFor(language: string = i18n.language): Dates {
  const dates = byLanguage.get(language) ?? createDates(language);
  byLanguage.set(language, dates);
  return dates;
}

/** Dates and times in the player's language. A component that uses it follows a change of language. */
export function useDates(): Dates {
  return datesFor(useTranslation().i18n.language);
}
