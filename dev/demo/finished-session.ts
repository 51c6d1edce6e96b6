import {
  energyBefore,
  localMonth,
  MINUTE,
  pairs,
  type Interval,
  type TracePoint,
} from '@lowtide/core';
import type { StationConnector } from '@lowtide/server/chargers/stations';
import type { Context } from '@lowtide/server/context';
import { theRow } from '@lowtide/server/db/database';
import { sessions, transactions } from '@lowtide/server/db/schema/index';
import { storeSamples } from '@lowtide/server/sessions/metering';
import { revalueSession, termsAt } from '@lowtide/server/sessions/worth';

const SAMPLE_INTERVAL_MS = 5 * MINUTE;

/** `from` is the plug-in and `to` the unplug. */
export interface FinishedSession extends Interval {
  trace: TracePoint[];
  /** An OCPP error code. The session then fails at the last point of `trace`. */
  fault?: string;
}

/** Stores the transaction and meter samples of `trace`, and has the server value the session. */
export async function insertFinishedSession(
  context: Context,
  connector: StationConnector,
  { from, to, trace, fault }: FinishedSession,
  meterStartWh: number,
) {
  const { locationId, location } = connector.station;
  const stoppedAt = fault ? (trace.at(-1)?.at ?? to) : to;
  const readRegister = (at: number) => meterStartWh + Math.round(energyBefore(trace, at));
  const opening = { connectorId: connector.id, startedAt: from, meterStartWh };

  const session = theRow(
    await context.db
      .insert(sessions)
      .values({
        ...termsAt(connector),
        ...opening,
        locationId,
        timeZone: location.timeZone,
        month: localMonth(from, location.timeZone),
        pluggedInAt: from,
        unpluggedAt: to,
        status: fault ? 'failed' : 'completed',
        stopReason: fault ?? 'EVDisconnected',
      })
      .returning(),
  );
  const transaction = theRow(
    await context.db
      .insert(transactions)
      .values({
        ...opening,
        sessionId: session.id,
        fingerprint: session.id,
        closedAt: stoppedAt,
        stoppedAt,
        meterStopWh: readRegister(stoppedAt),
      })
      .returning(),
  );

  const sampleTimes = trace.map(({ at }) => at);
  for (const [start, end] of pairs(trace).filter(([a, b]) => b.energyWh > a.energyWh)) {
    for (let at = start.at; at < end.at; at += SAMPLE_INTERVAL_MS) sampleTimes.push(at);
  }
  await storeSamples(
    context,
    transaction.id,
    sampleTimes.map((at) => ({ at, registerWh: readRegister(at), powerKw: null })),
  );
  await revalueSession(context, session.id, (row) => ({
    ...row,
    ocppTransactionId: transaction.id,
  }));
  return session.id;
}
