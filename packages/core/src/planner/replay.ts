import type { TracePoint } from '../money/energy-trace';
import { nextPublication, publishedUntil } from '../prices';
import { fromIsoSpan, HOUR, type Interval } from '../time';
import type { LocationFacts } from './facts';
import { planAlone, type LoneCar } from './preview';

export interface Stay extends Interval, Pick<LoneCar, 'car' | 'chargerKw'> {
  /** The car stops by itself after this much. */
  roomKwh: number;
}

/** What the meter would show if a car followed the plan, made each time from the prices published by then. */
export function replayStay(site: Omit<LocationFacts, 'chargers'>, stay: Stay): TracePoint[] {
  const trace: TracePoint[] = [{ at: stay.from, energyWh: 0, powerKw: null }];
  let deliveredKwh = 0;

  for (let now = stay.from; now < stay.to; now = nextPublication(now)) {
    const [until, knownUntil] = [Math.min(stay.to, nextPublication(now)), publishedUntil(now)];
    const prices = site.prices.filter(({ to }) => now < to && to <= knownUntil);
    const plan = planAlone(
      { ...site, prices },
      { ...stay, pluggedInAt: stay.from, deliveredKwh },
      now,
    );

    for (const { from, to, kw } of plan.slots.map(fromIsoSpan)) {
      const kwh = Math.min(stay.roomKwh - deliveredKwh, (kw * (Math.min(to, until) - from)) / HOUR);
      if (kwh <= 0) break;
      trace.push({ at: from, energyWh: deliveredKwh * 1000, powerKw: 0 });
      deliveredKwh += kwh;
      trace.push({
        at: from + Math.round((kwh / kw) * HOUR),
        energyWh: deliveredKwh * 1000,
        powerKw: kw,
      });
    }
  }
  return trace;
}
