/** Who charges when, and at what current, for a whole location. */
import { changesIn } from '../schedule';
import { contains, cutAt, edgesOf, localMidnight, type Interval } from '../time';
import type { LocationFacts } from './facts';
import { mayDraw, type Outlet } from './outlet';
import { placeTargets, targetOf, type PlacedTarget } from './ready-by';
import { share, type Capacity, type Share } from './sharing';
import { pricesMissing, RANK, wishesOf, type Wish } from './wishes';

export interface Period extends Interval {
  shares: Share[];
}

export interface Timetable {
  outlets: Outlet[];
  /** From now until the plan ends. */
  span: Interval;
  capacity: Capacity;
  wishes: Wish[];
  targets: PlacedTarget[];
  periods: Period[];
}

export function drawUpTimetable(outlets: Outlet[], facts: LocationFacts, now: number): Timetable {
  const reserved = outlets
    .filter((outlet) => outlet.control === 'fixed')
    .map((outlet) => ({ outlet, schedule: mayDraw(outlet, now) }));
  const capacity = { supply: facts.supply, reserved };
  const ahead = { from: now, to: foreseeableUntil(facts, now) };

  const cars = outlets
    .filter((outlet) => outlet.control !== 'fixed')
    .map((outlet) => ({
      target: targetOf(outlet, facts, now),
      wishes: wishesOf(outlet, facts, ahead),
    }));
  const plain = cars.flatMap((car) => (car.target ? [] : car.wishes));
  const targets = placeTargets(
    cars.flatMap((car) => car.target ?? []),
    plain,
    capacity,
    facts.prices,
    now,
  );
  const extras = targets.flatMap((target) =>
    onceTargetIsIn(
      target,
      cars.flatMap((car) => car.wishes),
    ),
  );

  const wishes = [...plain, ...targets.flatMap((target) => target.wishes), ...extras];
  const ends = [ahead.to, ...wishes.map((wish) => wish.to), ...targets.map((it) => it.readyAt)];
  const span = { from: now, to: Math.max(...ends) };
  return { outlets, span, capacity, wishes, targets, periods: grant(wishes, capacity, span) };
}

/** An end that moves once a day, so that an unchanged plan is not written again. */
function foreseeableUntil(facts: LocationFacts, now: number): number {
  const followsPrices = facts.strategy?.mode === 'priceLimit' && !pricesMissing(facts, now);
  const lastPrice = followsPrices ? facts.prices.at(-1) : undefined;
  return lastPrice?.to ?? localMidnight(now, facts.timeZone, 2);
}

/** The plain limit rule applies after the target, with what the other cars' targets leave. */
function onceTargetIsIn(target: PlacedTarget, wishes: Wish[]): Wish[] {
  const doneAt = Math.max(...target.wishes.map((wish) => wish.to));
  return wishes
    .filter((wish) => wish.outlet === target.outlet && wish.to > doneAt)
    .map((wish) => ({ ...wish, rank: RANK.extra, from: Math.max(wish.from, doneAt) }));
}

export function grant(wishes: Wish[], capacity: Capacity, span: Interval): Period[] {
  const cuts = [...edgesOf(wishes), ...changesIn(capacity.reserved.map((it) => it.schedule))];
  return cutAt(span, cuts).map((period) => {
    const claims = wishes.filter((wish) => contains(wish, period.from));
    return { ...period, shares: share(claims, capacity, period.from) };
  });
}

export const shareOf = ({ id }: Outlet, shares: Share[] = []) =>
  shares.find((it) => it.outlet.id === id);
