import { z } from 'zod';
import { clearable, decimal, Id, Instant, TimeOfDay, whole } from './fields';
import { limits } from './limits';
import { CoordinatesInput } from './locations';
import { Plan } from './plans';
import { reporting } from './problems';

export const Mode = z.enum(['immediate', 'priceLimit', 'solar', 'scheduled']);
export type Mode = z.infer<typeof Mode>;

/** Holds the settings last saved for every mode. `mode` is null until the owner saves one. */
export const Strategy = z.object({
  locationId: Id,
  mode: Mode.nullable(),
  priceLimit: z.number().nullable(),
  readyBy: z.string().nullable(),
  targetKwh: z.number().nullable(),
  pvKwp: z.number().nullable(),
  pvTilt: z.number().nullable(),
  pvAzimuth: z.number().nullable(),
  minGridKw: z.number().nullable(),
  scheduleStart: z.string().nullable(),
  scheduleEnd: z.string().nullable(),
  updatedAt: Instant.nullable(),
});
export type Strategy = z.infer<typeof Strategy>;

const PriceLimitInput = z
  .object({
    mode: z.literal('priceLimit'),
    priceLimit: decimal(limits.minPriceLimit, limits.maxPriceLimit),
    readyBy: clearable(TimeOfDay).default(null),
    targetKwh: clearable(decimal(0.1, 250)).default(null),
  })
  .refine(
    (input) => input.readyBy !== null || input.targetKwh === null,
    reporting({ kind: 'bothTimeAndTarget' }, 'readyBy'),
  )
  .refine(
    (input) => input.targetKwh !== null || input.readyBy === null,
    reporting({ kind: 'bothTimeAndTarget' }, 'targetKwh'),
  );

const SolarInput = z.object({
  mode: z.literal('solar'),
  pvKwp: decimal(0.5, 100),
  pvTilt: whole(0, 90),
  /** Degrees clockwise from north, so 180 faces south. */
  pvAzimuth: whole(0, 359),
  minGridKw: clearable(decimal(0, 350))
    .default(null)
    .transform((kw) => kw ?? 0),
});

const ScheduledInput = z
  .object({ mode: z.literal('scheduled'), scheduleStart: TimeOfDay, scheduleEnd: TimeOfDay })
  .refine(
    (input) => input.scheduleStart !== input.scheduleEnd,
    reporting({ kind: 'sameTime' }, 'scheduleEnd'),
  );

/** Saving replaces the settings of the chosen mode and keeps those of the others. */
export const StrategyInput = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('immediate') }),
  PriceLimitInput,
  SolarInput,
  ScheduledInput,
]);
export type ModeSettings = z.output<typeof StrategyInput>;

/** `lat` and `lon` preview Solar mode for a location that has no saved coordinates. */
export const StrategyPreviewInput = StrategyInput.and(CoordinatesInput.partial());

/** What unsaved settings would do for the car that is plugged in, or for one plugged in now. */
export const StrategyPreview = Plan.extend({
  /** In Solar mode: today's hours, with the sun of a typical day at this time of year. */
  solarDay: z
    .object({
      hours: z.array(z.object({ startsAt: Instant, solarKw: z.number(), chargeKw: z.number() })),
      solarKwh: z.number(),
      gridKwh: z.number(),
    })
    .nullable(),
});
export type StrategyPreview = z.infer<typeof StrategyPreview>;

/** `hourOfYear` counts from 0 at 00:00 UTC on 1 January, over a year of 365 days. */
export const SolarForecast = z.object({
  locationId: Id,
  hourOfYear: z.number(),
  acWatts: z.number(),
});
export type SolarForecast = z.infer<typeof SolarForecast>;
