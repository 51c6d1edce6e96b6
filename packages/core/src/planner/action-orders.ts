/** Decides when a transaction is opened or closed. */
import type { DriverAction } from '@lowtide/contract';
import type { Supply } from '../electricity';
import { ampsAt } from '../schedule';
import { MINUTE } from '../time';
import { retryAt, type LimitOrders } from './limit-orders';
import { mayDraw, type Outlet } from './outlet';
import { fitsUnlimited, usesAt } from './sharing';

/** Whoever ends a transaction at the charger gets this long to unplug before it is opened again. */
export const UNPLUG_GRACE_MS = 2 * MINUTE;

/** `done` answers a driver's request that needs no message of its own. */
export type ActionOrder = DriverAction | 'done' | null;

export interface Intent {
  chargesNow: boolean;
  chargesAtAll: boolean;
}

interface Situation {
  outlets: Outlet[];
  limits: LimitOrders;
  supply: Supply;
  now: number;
}

export function orderAction(outlet: Outlet, intent: Intent, situation: Situation): ActionOrder {
  const { pendingAction, status, statusAt } = outlet;
  const { limits, now } = situation;
  const isOpen = outlet.transactionStartedAt !== null;
  if (pendingAction?.released) return null;
  if (pendingAction?.kind === 'stop') return isOpen ? 'stop' : 'done';
  if (!outlet.reachable) return null;

  if (pendingAction) {
    if (limits.settling) return null;
    if (!isOpen) return mayStart(outlet, intent, situation) ? 'start' : 'done';
    const stuckPaused = outlet.control === 'fixed' && !outlet.meter.overdraw;
    return stuckPaused ? null : 'done';
  }

  if (isOpen) {
    const mustStop = outlet.control === 'switched' && !intent.chargesNow;
    return mustStop && retryAt(outlet.stopSetback) <= now ? 'stop' : null;
  }
  if (limits.settling || retryAt(outlet.startSetback) > now) return null;
  const endedByHand = status === 'finishing' && !outlet.betweenTransactions && !outlet.override;
  if (endedByHand && now < statusAt + UNPLUG_GRACE_MS) return null;
  return intent.chargesAtAll && !outlet.running && mayStart(outlet, intent, situation)
    ? 'start'
    : null;
}

/** Whether the fuse holds if the connector runs with no limit, beside all that the others may draw. */
export function bearsUnlimited(outlet: Outlet, { outlets, supply, now }: Situation): boolean {
  const others = outlets
    .filter((it) => it !== outlet)
    .map((it) => ({ outlet: it, schedule: mayDraw(it, now) }));
  return fitsUnlimited(outlet, usesAt(others, now), supply);
}

function mayStart(outlet: Outlet, { chargesNow }: Intent, situation: Situation): boolean {
  const { now } = situation;
  if (outlet.control === 'switched') return chargesNow && bearsUnlimited(outlet, situation);
  if (outlet.charger.zeroEndsTransaction)
    return chargesNow && (!outlet.held || ampsAt(outlet.held, now) > 0);
  // With the plan on the charger, an open transaction lets the night go on without the server.
  return chargesNow || outlet.control === 'steered';
}
