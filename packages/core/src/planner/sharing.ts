/** Shares the current of one instant among the connectors that want it. */
import type { Phases } from '@lowtide/contract';
import {
  availableAmps,
  ceilAmps,
  floorAmps,
  MIN_AMPS,
  toAmps,
  toKw,
  type Supply,
} from '../electricity';
import { sum } from '../numbers';
import { ampsAt, type Limit, type Schedule } from '../schedule';
import type { Outlet } from './outlet';

export interface Claim {
  outlet: Outlet;
  /** Claims of one rank share equally what the lower ranks leave. */
  rank: number;
  /** Where it wants less than all that it can take. */
  kw?: number;
  phases?: Phases;
}

export interface Share extends Limit {
  outlet: Outlet;
  kw: number;
}

/** Current that is not ours to share. */
export interface Reservation {
  outlet: Outlet;
  schedule: Schedule;
}

export interface Capacity {
  supply: Supply;
  reserved: Reservation[];
}

interface Use {
  outlet: Outlet;
  amps: number;
}

export const usesAt = (reserved: Reservation[], at: number): Use[] =>
  reserved.map(({ outlet, schedule }) => ({ outlet, amps: ampsAt(schedule, at) }));

const onCharger = <T extends { outlet: Outlet }>(items: T[], { charger }: Outlet) =>
  items.filter((it) => it.outlet.charger === charger);

const totalAmps = (uses: Use[]) => sum(uses.map((use) => use.amps));

const isSwitched = (use: Use) => use.outlet.control === 'switched';

/** The connectors of a charger that takes no limit share its maximum, so it counts once. */
function fuseLoad(uses: Use[]): number {
  const switched = uses.filter((use) => isSwitched(use) && use.amps > 0);
  const byCharger = new Map(
    switched.map(({ outlet }) => [outlet.charger, onCharger(switched, outlet)]),
  );
  const chargerLoads = [...byCharger.values()].map((own) =>
    Math.max(...own.map((use) => use.amps), sum(own.map((use) => use.outlet.meter.peakAmps))),
  );
  return totalAmps(uses.filter((use) => !isSwitched(use))) + sum(chargerLoads);
}

/** What the fuse and the charger's maximum leave for one connector, beside the other uses. */
export const roomFor = (outlet: Outlet, others: Use[], supply: Supply) =>
  floorAmps(
    Math.min(
      availableAmps(supply) - fuseLoad(others),
      outlet.chargerAmps - totalAmps(onCharger(others, outlet)),
    ),
  );

export const fitsUnlimited = (outlet: Outlet, others: Use[], supply: Supply) =>
  floorAmps(
    availableAmps(supply) - fuseLoad([...others, { outlet, amps: outlet.unlimitedAmps }]),
  ) >= 0;

export function share(claims: Claim[], { supply, reserved }: Capacity, at: number): Share[] {
  const uses = usesAt(reserved, at);
  const shares: Share[] = [];
  for (const rank of [...new Set(claims.map((claim) => claim.rank))].sort((a, b) => a - b)) {
    const equals = claims.filter((claim) => claim.rank === rank);
    shares.push(...shareEqually(equals, [...uses, ...shares], supply));
  }
  // A charger's amps were rounded up, which must not add to its power.
  return shares.map((it) => {
    const chargerKw = sum(onCharger(shares, it.outlet).map(({ kw }) => kw));
    return { ...it, kw: it.kw * Math.min(1, it.outlet.charger.maxKw / chargerKw) };
  });
}

function shareEqually(claims: Claim[], taken: Use[], supply: Supply): Share[] {
  const admitted: (Use & Limit & { mostAmps: number })[] = [];
  for (const claim of [...claims].sort((a, b) => a.outlet.arrival - b.outlet.arrival)) {
    const { outlet, phases = outlet.phases } = claim;
    const others = [...taken, ...admitted];
    if (outlet.control === 'switched') {
      const amps = outlet.unlimitedAmps;
      if (fitsUnlimited(outlet, others, supply))
        admitted.push({ outlet, phases, amps, mostAmps: amps });
    } else if (roomFor(outlet, others, supply) >= MIN_AMPS) {
      admitted.push({ outlet, phases, amps: MIN_AMPS, mostAmps: mostAmps(claim, phases, supply) });
    }
  }

  // All rise together from the minimum. One that meets a cap drops out, and the rest rise on.
  const all = [...taken, ...admitted];
  let rising = admitted.filter((it) => it.amps < it.mostAmps);
  while (rising.length > 0) {
    const fuseRise = floorAmps((availableAmps(supply) - fuseLoad(all)) / rising.length);
    const ownRises = rising.map(({ outlet, amps, mostAmps }) => {
      const chargerRoom = outlet.chargerAmps - totalAmps(onCharger(all, outlet));
      return floorAmps(Math.min(mostAmps - amps, chargerRoom / onCharger(rising, outlet).length));
    });
    const rise = Math.min(fuseRise, ...ownRises);
    for (const it of rising) it.amps = floorAmps(it.amps + rise);
    rising = ownRises.includes(rise) ? rising.filter((_, index) => ownRises[index] !== rise) : [];
  }

  return admitted.map(({ outlet, amps, phases }) => ({
    outlet,
    amps,
    phases,
    kw: powerAt(outlet, { amps, phases }, supply),
  }));
}

function mostAmps({ outlet, kw = Infinity }: Claim, phases: Phases, supply: Supply): number {
  const carAmps = ceilAmps(toAmps(outlet.car?.maxChargeKw ?? Infinity, outlet.phases, supply));
  return Math.max(MIN_AMPS, Math.min(carAmps, floorAmps(toAmps(kw, phases, supply))));
}

/** What the car is expected to take under a limit. */
export const powerAt = (
  { car, meter, charger }: Pick<Outlet, 'car' | 'meter' | 'charger'>,
  { amps, phases }: Limit,
  supply: Supply,
) =>
  Math.min(
    toKw(amps, phases, supply),
    charger.maxKw,
    car?.maxChargeKw ?? Infinity,
    meter.takesKw ?? Infinity,
  );
