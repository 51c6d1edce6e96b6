/**
 * Keeps the fuse invariant: at every instant, the limits that the chargers may be obeying add up to
 * no more than the available current. So a limit rises only into room that others have given up.
 */
import { MIN_AMPS, type Supply } from '../electricity';
import { ampsAt, derive, differs, highestOf, stepAt, type Schedule } from '../schedule';
import { backOffMs } from '../time';
import type { Setback } from './facts';
import { mayDraw, RESPONSE_TIMEOUT_MS, type Outlet } from './outlet';
import { roomFor, usesAt } from './sharing';

export interface LimitOrders {
  /** What to send now, by connector id. */
  writes: Map<string, Schedule>;
  /** Answers are due that may free more room. */
  settling: boolean;
}

export const retryAt = (setback: Setback | null) =>
  setback ? setback.at + backOffMs(setback.tries) : 0;

export function orderLimits(
  outlets: Outlet[],
  wanted: Map<string, Schedule>,
  supply: Supply,
  now: number,
): LimitOrders {
  const claimed = outlets.map((outlet) => ({ outlet, schedule: mayDraw(outlet, now) }));
  const writes = new Map<string, Schedule>();

  function write(accepts: (safe: Schedule, whole: Schedule) => boolean) {
    for (const claim of claimed) {
      const { outlet } = claim;
      const whole = wanted.get(outlet.id);
      if (!whole || writes.has(outlet.id) || !isWritable(outlet, now)) continue;
      const others = claimed.filter((other) => other !== claim);

      const safe = derive([whole, ...claimed.map((it) => it.schedule)], now, (at) => {
        // Keeping what it has makes nothing worse, where the others are about to give way.
        const uses = usesAt(others, at);
        const immovable = uses.filter((use) => use.outlet.control !== 'steered');
        const kept = Math.min(ampsAt(claim.schedule, at), roomFor(outlet, immovable, supply));
        const amps = Math.min(ampsAt(whole, at), Math.max(kept, roomFor(outlet, uses, supply)));
        return { ...stepAt(whole, at), amps: amps < MIN_AMPS ? 0 : amps };
      });
      if (!accepts(safe, whole) || !needsWrite(outlet, safe, now)) continue;
      writes.set(outlet.id, safe);
      claim.schedule = highestOf([claim.schedule, safe], now);
    }
  }

  const settling = () =>
    outlets.some(
      ({ id, control, pendingLimit }) =>
        control === 'steered' &&
        (writes.has(id) || (pendingLimit && now - pendingLimit.at < RESPONSE_TIMEOUT_MS)),
    );

  // Chargers wear out their storage, so part of a schedule is written only when waiting won't help.
  write((safe, whole) => !differs(safe, whole, now));
  if (!settling()) write(() => true);
  return { writes, settling: settling() };
}

function isWritable(outlet: Outlet, now: number): boolean {
  const { charger, limitSetback, pendingAction } = outlet;
  if (!outlet.reachable || outlet.pendingLimit) return false;
  if (charger.profileForm === 'transaction' && outlet.transactionStartedAt === null) return false;
  const driverWaits =
    pendingAction?.byDriver && outlet.running && pendingAction.at > (limitSetback?.at ?? 0);
  return driverWaits === true || retryAt(limitSetback) <= now;
}

function needsWrite(outlet: Outlet, schedule: Schedule, now: number): boolean {
  const { held, heldAt, unanswered, limitSetback, charger, transactionStartedAt } = outlet;
  if (!held || unanswered || limitSetback || differs(schedule, held, now)) return true;
  if (charger.profileForm !== 'relative') return false;
  // Makes disagree on where a Relative schedule begins, so it is said again whenever that matters.
  const movedAt = Math.max(
    stepAt(held, now).from,
    schedule.length > 1 ? (transactionStartedAt ?? 0) : 0,
  );
  return movedAt > (heldAt ?? 0);
}
