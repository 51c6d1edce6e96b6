import { z } from 'zod';
import { Instant } from './fields';

/** Why a connector is doing what it does. Home turns it into one sentence. */
export const Outlook = z.enum([
  // Nothing can charge.
  'offline',
  'faulted',
  'unavailable',
  'unplugged',
  // The plan has it charging now.
  'manual',
  'selfStarted',
  'immediate',
  'underLimit',
  'forTarget',
  'shortOfTime',
  'pricesMissing',
  'scheduled',
  'solar',
  // It waits, for the first of the plan's slots if there is one.
  'waitingForPrice',
  'waitingForSchedule',
  'waitingForSun',
  'waitingForThreePhases',
  'waitingForFuse',
  // It is done, or was told nothing.
  'full',
  'targetReached',
  'stopped',
  'noMode',
  'nothingPlanned',
  // Something needs the driver.
  'stopping',
  'carAsleep',
  'needsReplug',
  'tooStrongForFuse',
  'notObeying',
]);
export type Outlook = z.infer<typeof Outlook>;

export const Slot = z.object({ startsAt: Instant, endsAt: Instant, kw: z.number() });
export type Slot = z.infer<typeof Slot>;

export const Plan = z.object({
  outlook: Outlook,
  /** Charging time only, in order. */
  slots: z.array(Slot),
  /** Present while a ready-by target is still to be met. */
  target: z
    .object({
      readyAt: Instant,
      remainingKwh: z.number(),
      /** What cannot be in by `readyAt`. */
      shortfallKwh: z.number(),
      /** Of the remaining energy, in the location's currency; null while a price is unpublished. */
      cost: z.number().nullable(),
      aboveLimit: z.boolean(),
      /** Some prices before `readyAt` are unpublished, so the hours may still move. */
      provisional: z.boolean(),
    })
    .nullable(),
});
export type Plan = z.infer<typeof Plan>;
