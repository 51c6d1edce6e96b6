import type { Plan } from '@lowtide/contract';
import { fromIsoSpan, type Interval } from '@lowtide/core';

/** The plan's slots that end after `now`, with adjacent slots of different power merged. */
export function listChargingPeriods({ slots }: Plan, now: number): Interval[] {
  const periods: Interval[] = [];
  for (const { from, to } of slots.map(fromIsoSpan)) {
    const previous = periods.at(-1);
    if (previous?.to === from) previous.to = to;
    else periods.push({ from, to });
  }
  return periods.filter(({ to }) => to > now);
}
