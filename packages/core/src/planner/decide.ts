import type { Plan } from '@lowtide/contract';
import { OBEY_MS } from '../metering/meter';
import { changesIn, stepAt, type Schedule } from '../schedule';
import { floorTo, HOUR, SECOND } from '../time';
import { bearsUnlimited, orderAction, UNPLUG_GRACE_MS, type ActionOrder } from './action-orders';
import { chargerAlerts, connectorAlerts, OFFLINE_ALERT_MS, type RaisedAlert } from './alerts';
import { ASLEEP_AFTER_NUDGE_MS, nudgeDueAt } from './car-state';
import type { ChargerFacts, ConnectorFacts, LocationFacts } from './facts';
import { orderLimits, retryAt } from './limit-orders';
import { mayDraw, outletsOf, RESPONSE_TIMEOUT_MS, takesLimits, type Outlet } from './outlet';
import { planOf } from './plan';
import { schedulesOf } from './schedules';
import { powerAt } from './sharing';
import { drawUpTimetable, shareOf, type Timetable } from './timetable';

export interface ConnectorDecision extends Pick<
  ConnectorFacts,
  'id' | 'fullness' | 'nudgedAt' | 'startSetback'
> {
  plan: Plan;
  /** The energy delivered since plug-in that the plan starts from. */
  plannedFromKwh: number;
  allocatedKw: number;
  allocatedAmps: number;
  /** To send now. */
  limit: Schedule | null;
  action: ActionOrder;
}

export interface Decision {
  connectors: ConnectorDecision[];
  alerts: RaisedAlert[];
  /** The chargers that take no limit and that the fuse can bear without one now. */
  safeUnlimited: string[];
  /** When to decide again if no fact changes before; null if time alone changes nothing. */
  wakeAt: number | null;
}

/** How long readings must contradict an accepted limit before its form is given up. */
const IGNORED_AFTER_MS = 45 * SECOND;

export const ignoresItsLimits = ({ formAcceptedAt, connectors }: ChargerFacts) =>
  formAcceptedAt !== null &&
  connectors.some(
    ({ meter: { overdraw } }) =>
      overdraw &&
      overdraw.to - Math.max(overdraw.from, formAcceptedAt + OBEY_MS) >= IGNORED_AFTER_MS,
  );

/** The one decision for a location. Once its orders are carried out, deciding again orders nothing. */
export function decide(facts: LocationFacts, now: number): Decision {
  const { supply } = facts;
  const outlets = outletsOf(facts, now);
  const timetable = drawUpTimetable(outlets, facts, now);

  // The others plan around a charger in doubt, while it is sent what it would get if it obeyed.
  const inDoubt = (it: Outlet) =>
    it.control !== 'steered' && it.reachable && takesLimits(it, it.charger);
  const trusting = outlets.map((it): Outlet => (inDoubt(it) ? { ...it, control: 'steered' } : it));
  const hoped = outlets.some(inDoubt) ? drawUpTimetable(trusting, facts, now) : null;
  const wanted = new Map([...(hoped ? schedulesOf(hoped) : []), ...schedulesOf(timetable)]);
  const limits = orderLimits(outlets, wanted, supply, now);

  const situation = { outlets, limits, supply, now };
  const decided = outlets.map((outlet) => {
    const own = outlet.control === 'fixed' && hoped ? hoped : timetable;
    const shares = own.periods.map((period) => shareOf(outlet, period.shares));
    const intent = { chargesNow: shares[0] !== undefined, chargesAtAll: shares.some(Boolean) };
    const plan = planOf(outlet, own, facts);
    const decision: ConnectorDecision = {
      id: outlet.id,
      fullness: outlet.fullness,
      nudgedAt: outlet.nudgedAt,
      startSetback: outlet.startSetback,
      plan,
      plannedFromKwh: outlet.deliveredKwh,
      ...allocationOf(outlet, timetable),
      limit: limits.writes.get(outlet.id) ?? null,
      action: orderAction(outlet, intent, situation),
    };
    return { decision, alerts: connectorAlerts(outlet, plan, facts, now) };
  });

  const moments = [
    timetable.wishes.length > 0 ? timetable.periods[0]?.to : null,
    ...changesIn([...wanted.values()]),
    ...outlets.flatMap((outlet) => momentsOf(outlet, now)),
    ...facts.chargers.map((it) => (it.online ? null : after(it.lastSeenAt, OFFLINE_ALERT_MS))),
  ].filter((at): at is number => at != null && at > now);

  return {
    connectors: decided.map((it) => it.decision),
    alerts: [
      ...facts.chargers.flatMap((it) => chargerAlerts(it, now)),
      ...decided.flatMap((it) => it.alerts),
    ],
    safeUnlimited: facts.chargers
      .filter((charger) => charger.profileForm === 'none')
      .filter((charger) =>
        outlets.every(
          (it) => it.charger !== charger || !it.running || bearsUnlimited(it, situation),
        ),
      )
      .map(({ id }) => id),
    wakeAt: moments.length > 0 ? Math.min(...moments) : null,
  };
}

function allocationOf(outlet: Outlet, { periods, span, capacity }: Timetable) {
  if (outlet.control === 'fixed' && outlet.running) {
    const limit = stepAt(mayDraw(outlet, span.from), span.from);
    return { allocatedAmps: limit.amps, allocatedKw: powerAt(outlet, limit, capacity.supply) };
  }
  const share = outlet.fullness === 'full' ? undefined : shareOf(outlet, periods[0]?.shares);
  return { allocatedAmps: share?.amps ?? 0, allocatedKw: share?.kw ?? 0 };
}

const after = (at: number | null | undefined, ms: number) => (at == null ? null : at + ms);

/** The instants at which time alone can change what is right for a connector. */
const momentsOf = (outlet: Outlet, now: number) => [
  outlet.usable ? floorTo(now, HOUR) + HOUR : null,
  outlet.status === 'finishing' ? outlet.statusAt + UNPLUG_GRACE_MS : null,
  after(outlet.pendingLimit?.at, RESPONSE_TIMEOUT_MS),
  after(outlet.nudgedAt, ASLEEP_AFTER_NUDGE_MS),
  nudgeDueAt(outlet, now),
  ...[outlet.limitSetback, outlet.startSetback, outlet.stopSetback].map(retryAt),
];
