/** Readers for what real chargers send. None of them fails: a field that makes no sense is absent. */
import { DAY, MINUTE, SECOND, wallClock } from '@lowtide/core';
import { z } from 'zod';

/** A JSON number, or text that holds one. */
export const figure = z
  .union([
    z.number(),
    z
      .string()
      .trim()
      .regex(/^[-+]?\d{1,15}([.,]\d*)?(e[-+]?\d{1,2})?$/i),
  ])
  .transform((value) => Number(String(value).replace(',', '.')))
  .pipe(z.number().min(-1e12).max(1e12))
  .optional()
  .catch(undefined);

/** Short, and free of the characters that PostgreSQL refuses. */
export const word = z
  .string()
  .transform(
    (text) =>
      text
        .slice(0, 100)
        .replace(/[\p{Cc}\p{Cs}]/gu, '')
        .trim() || undefined,
  )
  .optional()
  .catch(undefined);

/** An object whose every field may be absent; anything else reads as an empty one. */
export const lenient = <Shape extends z.ZodRawShape>(shape: Shape) => {
  const schema = z.object(shape);
  return schema.catch(() => schema.parse({}));
};

export const listOf = <Item extends z.ZodType>(item: Item) => z.array(item).catch([]);

/** Messages about one event carry times this far apart. */
export const SAME_MOMENT_MS = 5 * SECOND;

const OLDEST_QUEUED_MS = 30 * DAY;
const CLOCK_ERROR_MS = 5 * MINUTE;

/** A charger's timestamp, unless it is unreadable, in the future or older than any offline queue. */
export function plausibleTime(
  timestamp: string | undefined,
  arrivedAt: number,
  timeZone: string,
): number | undefined {
  const [, date, time, zone] =
    /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(Z|[-+]\d\d:?\d\d)?$/i.exec(
      timestamp ?? '',
    ) ?? [];
  if (!date || !time) return undefined;
  const stated = Date.parse(`${date}T${time}${zone ?? 'Z'}`);
  if (Number.isNaN(stated)) return undefined;
  // Without a zone it may be UTC or local time. The one nearer to its arrival is taken.
  const readings = zone ? [stated] : [stated, 2 * stated - wallClock(stated, timeZone)];
  const [at = NaN] = readings.sort((a, b) => Math.abs(arrivedAt - a) - Math.abs(arrivedAt - b));
  if (!(arrivedAt - OLDEST_QUEUED_MS <= at && at <= arrivedAt + CLOCK_ERROR_MS)) return undefined;
  return Math.min(at, arrivedAt);
}
