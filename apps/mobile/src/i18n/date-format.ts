import {
  DAY,
  localDate,
  localMidnight,
  localTime,
  MINUTE,
  wallClock,
  type Interval,
} from '@lowtide/core';
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

/** Epoch milliseconds, or an ISO 8601 string. */
type Instant = number | string;

const toEpochMs = (instant: Instant) => new Date(instant).getTime();

export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export function formatDuration(t: TFunction, durationMs: number) {
  const totalMinutes = Math.round(durationMs / MINUTE);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('time.minutes', { minutes });
  return t(minutes === 0 ? 'time.hours' : 'time.hoursAndMinutes', { hours, minutes });
}

/** Every date and time is shown in `timeZone`, whichever zone the phone is in. */
export function createDateFormatters(t: TFunction, locale: Locale, timeZone: string) {
  const formatIsoDate = (isoDate: string, pattern: string) =>
    format(parseISO(isoDate), pattern, { locale });
  const formatDate = (instant: Instant, pattern: string) =>
    formatIsoDate(localDate(toEpochMs(instant), timeZone), pattern);
  const formatTime = (instant: Instant) => localTime(toEpochMs(instant), timeZone);
  const formatDay = (instant: Instant) => formatDate(instant, 'EEE d MMM');

  /** `02:00` today; otherwise `tomorrow 02:00`, `yesterday 02:00` or `Mon 4 Jan 02:00`. */
  function formatRelativeTime(instant: Instant, now: number) {
    const time = formatTime(instant);
    const dayStart = localMidnight(toEpochMs(instant), timeZone);
    if (dayStart === localMidnight(now, timeZone)) return time;
    if (dayStart === localMidnight(now, timeZone, 1)) return t('time.tomorrowAt', { time });
    if (dayStart === localMidnight(now, timeZone, -1)) return t('time.yesterdayAt', { time });
    return `${formatDay(instant)} ${time}`;
  }

  /** `now–05:00` or `tomorrow 02:00–05:00`. The end names its day if it is over a day away. */
  function formatPeriod({ from, to }: Interval, now: number) {
    const start = from < now + MINUTE ? t('time.now') : formatRelativeTime(from, now);
    return `${start}–${to - from < DAY ? formatTime(to) : formatRelativeTime(to, now)}`;
  }

  return {
    formatDate,
    formatTime,
    formatDay,
    formatRelativeTime,
    formatPeriod,
    formatDayAndTime: (instant: Instant) => `${formatDay(instant)} ${formatTime(instant)}`,
    formatTimeRange: (from: Instant, to: Instant) => `${formatTime(from)}–${formatTime(to)}`,
    /** `month` is `yyyy-MM`. */
    formatMonth: (month: string, pattern = 'LLLL yyyy') => formatIsoDate(month, pattern),
    getLocalHour: (at: number) => new Date(wallClock(at, timeZone)).getUTCHours(),
  };
}
