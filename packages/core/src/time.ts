/** Instants are milliseconds since the epoch. Local days and times belong to a named zone. */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Holds `from` but not `to`. */
export interface Interval {
  from: number;
  to: number;
}

export const contains = ({ from, to }: Interval, at: number) => from <= at && at < to;

export const overlapMs = (a: Interval, b: Interval) =>
  Math.max(0, Math.min(a.to, b.to) - Math.max(a.from, b.from));

export const floorTo = (at: number, unit: number) => Math.floor(at / unit) * unit;

export const toIso = (at: number) => new Date(at).toISOString();

export const toIsoSpan = ({ from, to }: Interval) => ({ startsAt: toIso(from), endsAt: toIso(to) });

export const fromIsoSpan = <Span extends { startsAt: string; endsAt: string }>({
  startsAt,
  endsAt,
  ...rest
}: Span) => ({ from: Date.parse(startsAt), to: Date.parse(endsAt), ...rest });

/** Cuts an interval at those of the instants that fall inside it. */
export function cutAt({ from, to }: Interval, instants: number[]): Interval[] {
  if (from >= to) return [];
  const inside = [...new Set(instants)].filter((at) => from < at && at < to).sort((a, b) => a - b);
  return [from, ...inside].map((start, index) => ({ from: start, to: inside[index] ?? to }));
}

export const edgesOf = (intervals: Interval[]) => intervals.flatMap(({ from, to }) => [from, to]);

/** The whole hours that an interval touches. */
export function hoursOf({ from, to }: Interval): Interval[] {
  const hours = [];
  for (let at = floorTo(from, HOUR); at < to; at += HOUR) hours.push({ from: at, to: at + HOUR });
  return hours;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/** Uses numeric fields only, because @date-fns/tz needs a full Intl polyfill on Hermes. */
function getUtcOffsetMs(at: number, timeZone: string): number {
  const fields = getNumericFormat(timeZone).format(at).split(/\D+/).map(Number);
  const [day, month = NaN, year = NaN, hour, minute] = fields;
  return Date.UTC(year, month - 1, day, hour, minute) - floorTo(at, MINUTE);
}

/** What a clock on the wall shows, as if that were UTC. */
export const wallClock = (at: number, timeZone: string) => at + getUtcOffsetMs(at, timeZone);

/** `2027-01-31` */
export const localDate = (at: number, timeZone: string) =>
  toIso(wallClock(at, timeZone)).slice(0, 10);

/** `2027-01` */
export const localMonth = (at: number, timeZone: string) => localDate(at, timeZone).slice(0, 7);

/** `07:00` */
export const localTime = (at: number, timeZone: string) =>
  toIso(wallClock(at, timeZone)).slice(11, 16);

/**
 * When the clock shows `time`, `days` after the local day of `at`. A time that a clock change
 * skips moves forward, and one that it repeats is taken the first time.
 */
export function atLocalTime(at: number, timeZone: string, time: string, days = 0): number {
  const wall = Date.parse(`${localDate(at, timeZone)}T${time}Z`) + days * DAY;
  const byOldOffset = wall - getUtcOffsetMs(wall - DAY, timeZone);
  const byNewOffset = wall - getUtcOffsetMs(wall + DAY, timeZone);
  return [byOldOffset, byNewOffset].find((it) => wallClock(it, timeZone) === wall) ?? byOldOffset;
}

export const localMidnight = (at: number, timeZone: string, days = 0) =>
  atLocalTime(at, timeZone, '00:00', days);

export function nextLocalTime(after: number, timeZone: string, time: string): number {
  const today = atLocalTime(after, timeZone, time);
  return today > after ? today : atLocalTime(after, timeZone, time, 1);
}

/** How long to wait after the given number of failures in a row: 30 s, doubling up to 15 minutes. */
export const backOffMs = (failures: number) => Math.min(15 * MINUTE, 15 * SECOND * 2 ** failures);
