import { z } from 'zod';
import { Id, Instant } from './fields';
import { Slot } from './plans';

export const Month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Enter a month, such as 2027-01.');

export const Session = z.object({
  id: Id,
  locationId: Id,
  /** Null once the charger is deleted; the names below stay. */
  connectorId: Id.nullable(),
  carId: Id.nullable(),
  carName: z.string().nullable(),
  chargerName: z.string(),
  connectorNo: z.number(),
  ocppTransactionId: z.number(),
  timeZone: z.string(),
  /** The local month of `startedAt`. */
  month: Month,
  pluggedInAt: Instant,
  startedAt: Instant,
  endedAt: Instant.nullable(),
  meterStartWh: z.number(),
  meterStopWh: z.number().nullable(),
  energyKwh: z.number(),
  currency: z.string(),
  cost: z.number(),
  baselineCost: z.number(),
  savings: z.number(),
  /** A price or the closing reading is still missing, so the amounts may change. */
  incomplete: z.boolean(),
  status: z.enum(['active', 'completed', 'failed']),
  /** An OCPP 1.6 stop reason, or the charger's error code where a fault ended it. */
  stopReason: z.string().nullable(),
});
export type Session = z.infer<typeof Session>;

export const SessionHour = z.object({
  startsAt: Instant,
  energyKwh: z.number(),
  pricePerKwh: z.number().nullable(),
  cost: z.number().nullable(),
});
export type SessionHour = z.infer<typeof SessionHour>;

export const SessionDetail = Session.extend({
  /** The receipt: the hours with energy. Their costs add up to the session's, to the cent. */
  hours: z.array(SessionHour),
  /** The known prices from plug-in to unplug, or to the end of the baseline if that is later. */
  prices: z.array(z.object({ startsAt: Instant, endsAt: Instant, pricePerKwh: z.number() })),
  /** Steps: each power holds until the next point. Null is a gap in the readings. */
  curve: z.array(z.object({ at: Instant, powerKw: z.number().nullable() })),
  /** The same energy at full power from plug-in. */
  baseline: Slot,
  unpluggedAt: Instant.nullable(),
  gridFeePerKwh: z.number(),
  chargingSeconds: z.number(),
  averageKw: z.number(),
  peakKw: z.number(),
});
export type SessionDetail = z.infer<typeof SessionDetail>;

export const SessionFilter = z.object({ carId: Id.optional() });

/** `month` starts the list at the end of that month, in place of today. */
export const SessionQuery = SessionFilter.extend({
  cursor: z.string().max(200).optional(),
  month: Month.optional(),
});

export const SessionPage = z.object({ items: z.array(Session), nextCursor: z.string().nullable() });
export type SessionPage = z.infer<typeof SessionPage>;

/** One for each month and currency, newest first. */
export const MonthTotal = z.object({
  month: Month,
  currency: z.string(),
  sessions: z.number(),
  energyKwh: z.number(),
  cost: z.number(),
  savings: z.number(),
  /** Savings less what sessions cost above their baseline. */
  netSavings: z.number(),
  incomplete: z.boolean(),
});
export type MonthTotal = z.infer<typeof MonthTotal>;

export const SessionPatch = z.object({ carId: Id.nullable() });
