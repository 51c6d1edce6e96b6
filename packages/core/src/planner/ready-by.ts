/** Places each car's target in the cheapest time before its deadline. */
import { sum } from '../numbers';
import { isPriced, priceAt, roundPrice, withinLimit, type Price } from '../prices';
import { changesIn } from '../schedule';
import { contains, cutAt, DAY, edgesOf, HOUR, nextLocalTime, SECOND, type Interval } from '../time';
import type { LocationFacts } from './facts';
import type { Outlet } from './outlet';
import { share, type Capacity } from './sharing';
import { pricesMissing, RANK, type Wish } from './wishes';

/** A target counts as met this close to it, since a schedule may be a few seconds off the plan. */
export const TARGET_TOLERANCE_KWH = 0.05;

export interface Target {
  outlet: Outlet;
  readyAt: number;
  remainingKwh: number;
  priceLimit: number;
}

interface Portion extends Interval {
  kwh: number;
}

export interface PlacedTarget extends Target {
  wishes: Wish[];
  shortfallKwh: number;
  cost: number | null;
  aboveLimit: boolean;
  provisional: boolean;
}

export function targetOf(outlet: Outlet, facts: LocationFacts, now: number): Target | null {
  const { strategy, timeZone } = facts;
  if (strategy?.mode !== 'priceLimit' || pricesMissing(facts, now)) return null;
  const { readyBy, targetKwh, priceLimit, savedAt } = strategy;
  if (readyBy === null || targetKwh === null) return null;
  if (!outlet.usable || outlet.override || outlet.fullness === 'full') return null;
  const remainingKwh = targetKwh - outlet.deliveredKwh;
  if (remainingKwh <= TARGET_TOLERANCE_KWH) return null;
  const readyAt = nextLocalTime(Math.max(outlet.pluggedInAt ?? 0, savedAt), timeZone, readyBy);
  return { outlet, readyAt, remainingKwh, priceLimit };
}

/** Cars with one deadline are placed together, at equal shares. An earlier deadline goes first. */
export function placeTargets(
  targets: Target[],
  others: Wish[],
  capacity: Capacity,
  prices: Price[],
  now: number,
): PlacedTarget[] {
  const placed: PlacedTarget[] = [];
  const byDeadline = new Map(
    [...targets].sort((a, b) => a.readyAt - b.readyAt).map((it) => [it.readyAt, it.priceLimit]),
  );

  for (const [readyAt, priceLimit] of byDeadline) {
    const rank = RANK.first + placed.length;
    const beside = [...others, ...placed.flatMap((target) => target.wishes)];
    const cuts = [
      ...edgesOf([...prices, ...beside]),
      ...changesIn(capacity.reserved.map((it) => it.schedule)),
    ];
    const inTime = cutAt({ from: now, to: readyAt }, cuts)
      .map((span) => ({ ...span, price: priceAt(prices, span.from) ?? roundPrice(priceLimit) }))
      .sort((a, b) => a.price - b.price || a.from - b.from);
    const overtime = cutAt(
      { from: Math.max(now, readyAt), to: Math.max(now, readyAt) + 2 * DAY },
      cuts,
    );

    const group = targets.filter((target) => target.readyAt === readyAt);
    for (const { target, portions } of fill(
      group,
      rank,
      [...inTime, ...overtime],
      beside,
      capacity,
    )) {
      placed.push(assess(target, rank, portions, prices, now));
    }
  }
  return placed;
}

/** Uses the spans in the given order. When one car is done, the others get its share. */
function fill(
  targets: Target[],
  rank: number,
  spans: Interval[],
  beside: Wish[],
  capacity: Capacity,
) {
  const cars = targets.map((target) => ({
    target,
    dueKwh: target.remainingKwh,
    portions: [] as Portion[],
  }));
  for (const span of spans) {
    const rivals = beside.filter((wish) => contains(wish, span.from));
    for (let from = span.from; from < span.to;) {
      const hungry = cars.filter((car) => car.dueKwh > 1e-6);
      if (hungry.length === 0) return cars;
      const claims = hungry.map(({ target }) => ({ outlet: target.outlet, rank }));
      const shares = share([...rivals, ...claims], capacity, from);
      const fed = hungry.flatMap((car) =>
        shares.filter(({ outlet }) => outlet === car.target.outlet).map(({ kw }) => ({ car, kw })),
      );
      const seconds = fed.map(({ car, kw }) => Math.ceil((car.dueKwh / kw) * 3600 - 1e-6));
      const to = Math.min(span.to, from + Math.min(...seconds) * SECOND);
      for (const { car, kw } of fed) {
        const kwh = Math.min(car.dueKwh, (kw * (to - from)) / HOUR);
        car.portions.push({ from, to, kwh });
        car.dueKwh -= kwh;
      }
      from = to;
    }
  }
  return cars;
}

function assess(
  target: Target,
  rank: number,
  portions: Portion[],
  prices: Price[],
  now: number,
): PlacedTarget {
  const { outlet, readyAt, remainingKwh, priceLimit } = target;
  const lateKwh =
    remainingKwh - sum(portions.filter(({ to }) => to <= readyAt).map(({ kwh }) => kwh));
  const shortfallKwh = lateKwh > TARGET_TOLERANCE_KWH ? lateKwh : 0;
  const reason = shortfallKwh > 0 ? 'shortOfTime' : 'forTarget';
  const priced = portions.flatMap(({ from, kwh }) => {
    const price = priceAt(prices, from);
    return price === null ? [] : [{ price, kwh }];
  });
  return {
    ...target,
    wishes: portions.map(({ from, to }) => ({ outlet, rank, reason, from, to })),
    shortfallKwh,
    cost: priced.length < portions.length ? null : sum(priced.map(({ price, kwh }) => price * kwh)),
    aboveLimit: priced.some(({ price }) => !withinLimit(price, priceLimit)),
    provisional: !isPriced(prices, { from: now, to: readyAt }),
  };
}
