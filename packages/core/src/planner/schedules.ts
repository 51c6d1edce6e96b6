/** Turns a timetable into schedules that are safe even if the server is never heard from again. */
import { derive, stepAt, withoutRepeats, constant, type Schedule, type Step } from '../schedule';
import { NUDGE_MS } from './car-state';
import type { Outlet } from './outlet';
import { share, type Capacity } from './sharing';
import { grant, shareOf, type Timetable } from './timetable';
import { RANK, type Wish } from './wishes';

/** For a charger that does not say how many periods it can store. */
const USUAL_MAX_PERIODS = 16;

/** By connector id, for those that follow limits. */
export function schedulesOf(timetable: Timetable): Map<string, Schedule> {
  const { outlets, span } = timetable;
  const steered = outlets.filter((outlet) => outlet.control === 'steered');
  const capacity = lastingCapacity(timetable);
  const idle = steered.filter((outlet) => !outlet.usable);
  const wishes = [
    ...timetable.wishes.filter((wish) => wish.outlet.control === 'steered'),
    ...idle.map((outlet): Wish => ({
      ...span,
      outlet: anyCar(outlet),
      rank: RANK.idle,
      reason: 'unplugged',
    })),
  ];
  const periods = grant(wishes, capacity, span);
  const standing = share(
    steered.map((outlet) => ({ outlet: anyCar(outlet), rank: RANK.first })),
    capacity,
    Infinity,
  );

  const plans = steered.map((outlet) => {
    const limitIn = (shares: typeof standing) => {
      const { amps = 0, phases = outlet.phases } = shareOf(outlet, shares) ?? {};
      return { amps, phases };
    };
    const rest = limitIn(standing);
    const steps = periods.map(({ from, shares }) => ({ from, ...limitIn(shares) }));
    // An empty connector gets one steady limit, so that its neighbours' replans cost it no writes.
    const steady = {
      ...rest,
      from: span.from,
      amps: Math.min(rest.amps, ...steps.map((step) => step.amps)),
    };
    return {
      outlet,
      rest,
      steps: outlet.usable ? withNudge(withoutRepeats(steps), outlet, span.from) : [steady],
    };
  });

  // The standing shares fit together only if they begin together, so the smallest memory ends all plans.
  const endsAt = Math.min(
    span.to,
    ...plans.map(
      ({ outlet, steps }) => steps[Math.max(1, maxPeriods(outlet) - 1)]?.from ?? Infinity,
    ),
  );
  return new Map(
    plans.map(({ outlet, steps, rest }) => {
      const whole = [...steps.filter((step) => step.from < endsAt), { ...rest, from: endsAt }];
      return [outlet.id, withoutRepeats(whole).slice(0, maxPeriods(outlet))];
    }),
  );
}

const maxPeriods = ({ charger }: Outlet) => charger.maxPeriods ?? USUAL_MAX_PERIODS;

const anyCar = (outlet: Outlet): Outlet => ({ ...outlet, car: null });

/** Only the server can stop a charger that takes no limit, so once it runs it counts for good. */
function lastingCapacity({ outlets, capacity, periods }: Timetable): Capacity {
  const unlimited = outlets
    .filter((it) => it.control === 'switched' && (it.running || shareOf(it, periods[0]?.shares)))
    .map((outlet) => ({ outlet, schedule: constant(outlet.unlimitedAmps) }));
  return { ...capacity, reserved: [...capacity.reserved, ...unlimited] };
}

function withNudge(steps: Step[], { nudgedAt }: Outlet, now: number): Schedule {
  const until = (nudgedAt ?? 0) + NUDGE_MS;
  if (until <= now) return steps;
  const after = derive([steps], until, (at) => stepAt(steps, at));
  return withoutRepeats([{ ...stepAt(steps, now), amps: 0 }, ...after]);
}
