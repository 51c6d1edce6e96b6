/** A connector's part of the timetable, as the driver sees it. */
import type { Outlook, Plan } from '@lowtide/contract';
import { round } from '../numbers';
import { steadySpans, stepAt } from '../schedule';
import { contains, toIso, toIsoSpan, type Interval } from '../time';
import { isAsleep } from './car-state';
import type { LocationFacts } from './facts';
import type { Outlet } from './outlet';
import { fitsUnlimited, powerAt } from './sharing';
import { shareOf, type Timetable } from './timetable';
import { solarHours } from './wishes';

interface Power extends Interval {
  kw: number;
}

export function planOf(outlet: Outlet, timetable: Timetable, facts: LocationFacts): Plan {
  const slots = outlet.fullness === 'full' ? [] : joined(powerOf(outlet, timetable));
  const target = timetable.targets.find((it) => it.outlet.id === outlet.id);
  return {
    outlook: findBlockingOutlook(outlet, timetable) ?? reasonOf(outlet, slots, timetable, facts),
    slots: slots.map((slot) => ({ ...toIsoSpan(slot), kw: slot.kw })),
    target: target
      ? {
          readyAt: toIso(target.readyAt),
          remainingKwh: round(target.remainingKwh, 3),
          shortfallKwh: round(target.shortfallKwh, 3),
          cost: target.cost === null ? null : round(target.cost, 2),
          aboveLimit: target.aboveLimit,
          provisional: target.provisional,
        }
      : null,
  };
}

function powerOf(outlet: Outlet, { periods, span, capacity }: Timetable): Power[] {
  const { held } = outlet;
  if (outlet.control !== 'fixed') {
    return periods.map(({ from, to, shares }) => ({
      from,
      to,
      kw: shareOf(outlet, shares)?.kw ?? 0,
    }));
  }
  // Out of reach, it goes on with the schedule that it holds.
  if (!held || !outlet.running) return [];
  return steadySpans([held], span.from)
    .filter(({ from }) => from < span.to)
    .map(({ from, to }) => ({
      from,
      to: Math.min(to, span.to),
      kw: powerAt(outlet, stepAt(held, from), capacity.supply),
    }));
}

function joined(powers: Power[]): Power[] {
  const slots: Power[] = [];
  for (const { from, to, kw } of powers.filter((it) => it.kw > 0)) {
    const last = slots.at(-1);
    if (last?.to === from && last.kw === round(kw, 3)) last.to = to;
    else slots.push({ from, to, kw: round(kw, 3) });
  }
  return slots;
}

/** What stands above any plan. */
function findBlockingOutlook(outlet: Outlet, { span, capacity }: Timetable): Outlook | null {
  const { status, control, running } = outlet;
  if (!outlet.reachable) return 'offline';
  if (outlet.faulted) return 'faulted';
  if (status === 'unavailable') return 'unavailable';
  if (!outlet.usable) return 'unplugged';
  if (status === 'finishing' && outlet.startSetback?.failed) return 'needsReplug';
  if (control === 'fixed') return 'notObeying';
  if (outlet.override === 'stop') return status === 'charging' ? 'stopping' : 'stopped';
  if (outlet.fullness === 'full') return 'full';
  if (running && isAsleep(outlet, span.from)) return 'carAsleep';
  if (control === 'switched' && !fitsUnlimited(outlet, [], capacity.supply))
    return 'tooStrongForFuse';
  return null;
}

function reasonOf(
  outlet: Outlet,
  slots: Power[],
  timetable: Timetable,
  facts: LocationFacts,
): Outlook {
  const now = timetable.span.from;
  const wishes = timetable.wishes.filter((wish) => wish.outlet.id === outlet.id);
  const target = timetable.targets.find((it) => it.outlet.id === outlet.id);
  const current = wishes.find((wish) => contains(wish, now));
  if (current && slots[0]?.from === now) return current.reason;
  if (current ?? target?.shortfallKwh) return 'waitingForFuse';

  const { strategy } = facts;
  if (!strategy) return 'noMode';
  if (strategy.mode === 'solar') {
    const [hour] = solarHours(strategy, facts, { from: now, to: now + 1 });
    if (hour?.kw && outlet.control === 'steered') return 'waitingForThreePhases';
  }
  if (strategy.mode === 'priceLimit' && strategy.targetKwh !== null && !target)
    return 'targetReached';
  if (slots.length === 0) return wishes.length > 0 ? 'waitingForFuse' : 'nothingPlanned';
  if (strategy.mode === 'solar') return 'waitingForSun';
  return strategy.mode === 'scheduled' ? 'waitingForSchedule' : 'waitingForPrice';
}
