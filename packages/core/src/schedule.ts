import type { Phases } from '@lowtide/contract';
import { cutAt, DAY, SECOND, type Interval } from './time';

export interface Limit {
  /** On each phase. */
  amps: number;
  phases: Phases;
}

export interface Step extends Limit {
  from: number;
}

/** A limit over time. Each step lasts until the next, and the last one for good. */
export type Schedule = Step[];

/** Schedules that differ for no longer than this at a stretch are not worth a write. */
export const SCHEDULE_SLACK_MS = 10 * SECOND;

export const constant = (amps: number): Schedule => [{ from: 0, amps, phases: 3 }];

export const stepAt = (schedule: Schedule, at: number): Step =>
  schedule.findLast((step) => step.from <= at) ?? schedule[0] ?? { from: at, amps: 0, phases: 3 };

export const ampsAt = (schedule: Schedule, at: number) => stepAt(schedule, at).amps;

export const changesIn = (schedules: Schedule[]) => schedules.flat().map((step) => step.from);

/** The stretches from `from` on in which none of the schedules changes. */
export const steadySpans = (schedules: Schedule[], from: number) =>
  cutAt({ from, to: Infinity }, changesIn(schedules));

const sameLimit = (a: Limit, b: Limit) => a.amps === b.amps && (!a.amps || a.phases === b.phases);

export const withoutRepeats = (steps: Step[]): Schedule =>
  steps.filter((step, index) => {
    const before = steps[index - 1];
    return !before || !sameLimit(before, step);
  });

/** A new schedule from `from` on, worked out anew wherever one of the sources changes. */
export const derive = (sources: Schedule[], from: number, limitAt: (at: number) => Limit) =>
  withoutRepeats(
    steadySpans(sources, from).map((span) => ({ ...limitAt(span.from), from: span.from })),
  );

/** At each instant the highest of the limits. */
export const highestOf = (schedules: Schedule[], from: number) =>
  derive(schedules, from, (at) =>
    schedules.map((each) => stepAt(each, at)).reduce((a, b) => (b.amps > a.amps ? b : a)),
  );

export const differs = (a: Schedule, b: Schedule, from: number) =>
  steadySpans([a, b], from).some(
    (span) =>
      span.to - span.from > SCHEDULE_SLACK_MS &&
      !sameLimit(stepAt(a, span.from), stepAt(b, span.from)),
  );

export const stepsDuring = (schedule: Schedule, { from, to }: Interval) => [
  stepAt(schedule, from),
  ...schedule.filter((step) => from < step.from && step.from <= to),
];

/** `next` from `at` on. A day of the past is kept, since readings are judged by the limits before them. */
export function succeededBy(previous: Schedule | null, next: Schedule, at: number): Schedule {
  const from = previous?.[0] ? Math.min(at, stepAt(previous, at - DAY).from) : at;
  const handover = [{ ...stepAt(next, at), from: at }];
  return derive([previous ?? [], handover, next], from, (instant) =>
    stepAt(previous && instant < at ? previous : next, instant),
  );
}

/** Since when power has been on offer without a break, or null if it is not on offer at `at`. */
export function offeredSince(schedule: Schedule, at: number): number | null {
  const past = schedule.filter((step) => step.from <= at);
  return past[past.findLastIndex((step) => step.amps === 0) + 1]?.from ?? null;
}
