/** How transactions and plug-ins open and close sessions. Call these with the location locked. */
import {
  localMonth,
  meterAfterStart,
  meterAfterStop,
  resetMeterAfterUnplug,
  SECOND,
} from '@lowtide/core';
import { desc, eq } from 'drizzle-orm';
import type { StationConnector } from '../chargers/stations';
import { updateConnector, updateMeter } from '../chargers/updates';
import type { Context } from '../context';
import { batchInserts, batchUpdates } from '../db/rows';
import { sessions, transactions, type TransactionRow } from '../db/schema';
import { revalueSession, termsAt, underTermsAt } from './worth';

/** A charger may report the fault just after the stop that it caused. */
const FAULT_FOLLOWS_STOP_MS = 15 * SECOND;

const insertSession = batchInserts(sessions);
const updateSessionRow = batchUpdates(sessions);
const insertTransaction = batchInserts(transactions);

type Opening = Pick<TransactionRow, 'startedAt' | 'meterStartWh' | 'fingerprint'>;

/** Continues the session that the planner paused, or opens a new one. */
export async function openTransaction(
  context: Context,
  connector: StationConnector,
  opening: Opening,
) {
  const { db, announce } = context;
  const { startedAt, meterStartWh } = opening;
  const { locationId, location } = connector.station;
  const pluggedInAt = Math.min(connector.pluggedInAt ?? startedAt, startedAt);

  const isNew = connector.sessionId === null;
  connector.sessionId ??= (
    await insertSession(db, {
      ...termsAt(connector),
      locationId,
      connectorId: connector.id,
      timeZone: location.timeZone,
      month: localMonth(startedAt, location.timeZone),
      pluggedInAt: connector.hadSession ? startedAt : pluggedInAt,
      startedAt,
      meterStartWh,
    })
  ).id;
  const { sessionId, id: connectorId } = connector;
  const transaction = await insertTransaction(db, { ...opening, sessionId, connectorId });
  if (isNew) await updateSessionRow(db, { id: sessionId, ocppTransactionId: transaction.id });

  connector.transaction = transaction;
  await updateConnector(context, connector, { pluggedInAt, hadSession: true, stopSetback: null });
  await updateMeter(
    context,
    connector,
    meterAfterStart(connector.meter, { at: startedAt, registerWh: meterStartWh }),
  );
  announce({ about: 'session', locationId, id: sessionId });
  announce({ about: 'connector', locationId, id: connectorId });
  return transaction;
}

/** Leaves the session active. */
export async function closeTransaction(context: Context, connector: StationConnector) {
  const { transaction, station } = connector;
  if (!transaction) return;
  await context.db
    .update(transactions)
    .set({ closedAt: context.now() })
    .where(eq(transactions.id, transaction.id));
  connector.transaction = null;
  await updateMeter(context, connector, meterAfterStop(connector.meter));
  // A TxProfile ends with its transaction.
  const lostLimits = station.profileForm === 'transaction' && { held: null, unanswered: null };
  await updateConnector(context, connector, { ...lostLimits, stopSetback: null });
}

export async function endSession(context: Context, connector: StationConnector, reason: string) {
  const { sessionId, station, errorCode } = connector;
  if (!sessionId) return;
  const failed = connector.status === 'faulted' || station.stationFaulted;
  await closeTransaction(context, connector);
  await revalueSession(context, sessionId, (session) => ({
    ...underTermsAt(connector, session),
    status: failed ? 'failed' : 'completed',
    stopReason: failed ? (errorCode ?? 'OtherError') : reason,
  }));
  connector.sessionId = null;
  if (connector.override === 'start') await updateConnector(context, connector, { override: null });
  context.announce({ about: 'connector', locationId: station.locationId, id: connector.id });
}

async function lastSession({ db }: Context, { id, hadSession }: StationConnector) {
  if (!hadSession) return undefined;
  return (
    await db
      .select()
      .from(sessions)
      .where(eq(sessions.connectorId, id))
      .orderBy(desc(sessions.startedAt))
      .limit(1)
  )[0];
}

export async function blameFault(context: Context, connector: StationConnector, at: number) {
  const last = await lastSession(context, connector);
  if (!last?.endedAt || last.stopReason === 'Remote' || at - last.endedAt > FAULT_FOLLOWS_STOP_MS)
    return;
  const stopReason = connector.errorCode ?? 'OtherError';
  await revalueSession(context, last.id, (session) => ({
    ...session,
    status: 'failed',
    stopReason,
  }));
}

/** Ends the session, and forgets all that held only for this plug-in. */
export async function unplug(context: Context, connector: StationConnector, unpluggedAt: number) {
  await endSession(context, connector, 'EVDisconnected');
  const last = await lastSession(context, connector);
  if (last) await revalueSession(context, last.id, (session) => ({ ...session, unpluggedAt }));
  await updateConnector(context, connector, {
    pluggedInAt: null,
    hadSession: false,
    override: null,
    fullness: null,
    nudgedAt: null,
    startSetback: null,
  });
  await updateMeter(context, connector, resetMeterAfterUnplug(connector.meter));
}
