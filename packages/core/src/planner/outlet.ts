import type { Phases } from '@lowtide/contract';
import { ceilAmps, chargerAmps, phasesDrawn, type Supply } from '../electricity';
import { deliveredKwh } from '../metering/meter';
import { sum } from '../numbers';
import { changesIn, constant, highestOf, stepAt, type Schedule } from '../schedule';
import { cutAt, HOUR, SECOND, type Interval } from '../time';
import { getFullness, nudgeOf } from './car-state';
import type { ChargerFacts, ConnectorFacts, LocationFacts } from './facts';
import { powerAt } from './sharing';

/** How long anything waits for a charger's answer before the plan works around it. */
export const RESPONSE_TIMEOUT_MS = 5 * SECOND;

/**
 * - `steered` follows the limits that it is sent.
 * - `switched` takes no limit, and can only be started and stopped.
 * - `fixed` is out of reach or disobeys, so the others get what it leaves.
 */
export type Control = 'steered' | 'switched' | 'fixed';

/** A connector's facts, and what follows from them. */
export interface Outlet extends ConnectorFacts {
  charger: ChargerFacts;
  /** Its place in the order of plugging in, with the empty ones last. */
  arrival: number;
  control: Control;
  reachable: boolean;
  faulted: boolean;
  /** A car is plugged in, and the connector is in order. */
  usable: boolean;
  running: boolean;
  phases: Phases;
  chargerAmps: number;
  /** What it counts for while it runs without a limit. */
  unlimitedAmps: number;
  deliveredKwh: number;
}

export function outletsOf({ chargers, supply }: LocationFacts, now: number): Outlet[] {
  const since = ({ pluggedInAt }: ConnectorFacts) => pluggedInAt ?? Number.MAX_SAFE_INTEGER;
  return chargers
    .flatMap((charger) => charger.connectors.map((it) => outletOf(it, charger, supply, now)))
    .sort((a, b) => since(a) - since(b))
    .map((outlet, arrival) => ({ ...outlet, arrival }));
}

const isRunning = (connector: ConnectorFacts) =>
  connector.transactionStartedAt !== null || connector.status === 'charging';

function outletOf(
  connector: ConnectorFacts,
  charger: ChargerFacts,
  supply: Supply,
  now: number,
): Omit<Outlet, 'arrival'> {
  const { pendingAction, status, meter, startSetback } = connector;
  const phasesOf = (it: ConnectorFacts) =>
    phasesDrawn(supply, charger.maxKw, it.meter.takesPhases === 1 ? 1 : it.car?.phases);
  const occupied = charger.connectors.filter((it) => it.pluggedInAt !== null);
  const inUse = occupied.length > 0 ? occupied : charger.connectors;
  const amps = chargerAmps(supply, charger.maxKw, inUse.some((it) => phasesOf(it) === 3) ? 3 : 1);
  const reachable = charger.online && charger.linked;
  const faulted = status === 'faulted' || charger.stationFaulted;
  const fullness = getFullness(connector);
  return {
    ...connector,
    charger,
    // A Start counts while it is on its way, and is forgotten if it fails.
    override: pendingAction?.byDriver ? pendingAction.kind : connector.override,
    startSetback: (meter.drewAt ?? 0) > (startSetback?.at ?? 0) ? null : startSetback,
    fullness,
    nudgedAt: reachable ? nudgeOf({ ...connector, fullness }, now) : connector.nudgedAt,
    control: reachable ? controlOf(connector, charger, now) : 'fixed',
    reachable,
    faulted,
    usable: connector.pluggedInAt !== null && !faulted && status !== 'unavailable',
    running: isRunning(connector),
    phases: phasesOf(connector),
    chargerAmps: amps,
    // A 7.4 kW charger may put all of its power on one phase, whatever the car can take.
    unlimitedAmps: ceilAmps(
      Math.max(chargerAmps(supply, charger.maxKw, meter.takesPhases ?? 1), meter.peakAmps),
    ),
    deliveredKwh: deliveredKwh(meter) + sinceLastReadingKwh(connector, charger, supply, now),
  };
}

/** A charger that only takes a TxProfile starts each transaction without a limit. */
export const takesLimits = (connector: ConnectorFacts, charger: ChargerFacts) =>
  charger.profileForm === 'transaction'
    ? connector.transactionStartedAt !== null
    : charger.profileForm !== 'none';

function controlOf(connector: ConnectorFacts, charger: ChargerFacts, now: number): Control {
  const { limitSetback, pendingLimit, held, meter } = connector;
  if (!takesLimits(connector, charger)) return 'switched';
  if (limitSetback ?? (pendingLimit && now - pendingLimit.at >= RESPONSE_TIMEOUT_MS)) {
    return held ? 'fixed' : 'switched';
  }
  return meter.overdraw ? 'fixed' : 'steered';
}

/**
 * What the car is taken to have drawn since its last reading, until the next one tells. Without it
 * a plan would start over after an outage, before the charger's queue has shown what was delivered.
 */
function sinceLastReadingKwh(
  connector: ConnectorFacts,
  charger: ChargerFacts,
  supply: Supply,
  now: number,
): number {
  const { meter, held, status, statusAt } = connector;
  const { count, draw } = meter;
  if (!count) return 0;
  // A charger last known to be paused may have run its whole schedule since.
  const followsSchedule = status === 'charging' || status === 'suspendedByCharger';
  const to = followsSchedule ? now : Math.min(now, statusAt);
  const kwhIn = (span: Interval) => {
    const limit = held && stepAt(held, span.from);
    const isMeasured = !limit || (draw && limit.from <= draw.at && limit.amps > 0);
    const kw = isMeasured ? (draw?.kw ?? 0) : powerAt({ ...connector, charger }, limit, supply);
    return (kw * (span.to - span.from)) / HOUR;
  };
  return sum(cutAt({ from: count.at, to }, changesIn([held ?? []])).map(kwhIn));
}

/** The most that the connector may draw at each instant from now on, if it is told nothing more. */
export function mayDraw(outlet: Outlet, now: number): Schedule {
  const { held, unanswered, pendingLimit, pendingAction, meter } = outlet;
  const starting = pendingAction?.kind === 'start' && pendingAction.released;
  const unlimited = constant(outlet.running || starting ? outlet.unlimitedAmps : 0);
  if (!held && outlet.control !== 'steered') return unlimited;
  const candidates = [
    held,
    unanswered,
    pendingLimit?.schedule,
    !held || meter.overdraw ? unlimited : null,
  ];
  return highestOf(
    candidates.filter((it) => it != null),
    now,
  );
}
