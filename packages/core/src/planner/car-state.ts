/** OCPP 1.6 reports a full car and a sleeping car alike. What came before tells them apart. */
import { OBEY_MS } from '../metering/meter';
import { ampsAt, offeredSince } from '../schedule';
import { MINUTE, SECOND } from '../time';
import type { ConnectorFacts } from './facts';

const NUDGE_AFTER_MS = 10 * MINUTE;
export const NUDGE_MS = 30 * SECOND;
export const ASLEEP_AFTER_NUDGE_MS = 3 * MINUTE;

/** When the offer that stood at `at` began, or null if none stood. */
function offerBegan({ held, transactionStartedAt }: ConnectorFacts, at: number): number | null {
  const since = held ? offeredSince(held, at) : 0;
  return since === null || transactionStartedAt === null
    ? null
    : Math.max(since, transactionStartedAt);
}

/** A car is full when it stops by itself in the middle of an offer that it has drawn from. */
export function getFullness(connector: ConnectorFacts): ConnectorFacts['fullness'] {
  const { status, statusAt, fullness, meter, held, pendingLimit } = connector;
  if (status === 'charging') return fullness && 'toppingUp';
  // Some chargers report a pause as SuspendedEV, before their answer to the limit arrives.
  const isPausing = [held, pendingLimit?.schedule].some(
    (schedule) => schedule && ampsAt(schedule, statusAt + OBEY_MS) === 0,
  );
  const began = offerBegan(connector, statusAt) ?? Infinity;
  return status === 'suspendedByCar' && !isPausing && (meter.drewAt ?? 0) > began
    ? 'full'
    : fullness;
}

/** When to withdraw the offer for a moment, if the car goes on ignoring it. */
export function nudgeDueAt(connector: ConnectorFacts, now: number): number | null {
  const began = offerBegan(connector, now);
  if (began === null || !connector.status.startsWith('suspended') || connector.fullness)
    return null;
  return Math.max(began, connector.meter.drewAt ?? 0) + NUDGE_AFTER_MS;
}

/** A car is nudged once, and again only after it has drawn power. */
export function nudgeOf(connector: ConnectorFacts, now: number): number | null {
  const { nudgedAt, meter, status } = connector;
  if (nudgedAt !== null && status !== 'charging' && (meter.drewAt ?? 0) < nudgedAt) return nudgedAt;
  return (nudgeDueAt(connector, now) ?? Infinity) <= now ? now : null;
}

export const isAsleep = ({ nudgedAt }: ConnectorFacts, now: number) =>
  nudgedAt !== null && now >= nudgedAt + ASLEEP_AFTER_NUDGE_MS;
