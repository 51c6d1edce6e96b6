import { HOUR, impossibleKw, MINUTE, stepAt } from '@lowtide/core';
import { eq } from 'drizzle-orm';
import type { Station, StationConnector } from '../../chargers/stations';
import { updateConnector, updateMeter, updateStation } from '../../chargers/updates';
import { changeStation } from '../../charging/changes';
import { loadPendingCommands } from '../../charging/commands';
import { settleObeyed } from '../../charging/outcomes';
import type { Context } from '../../context';
import { transactions, type TransactionRow } from '../../db/schema';
import { closeTransaction, endSession, unplug } from '../../sessions/lifecycle';
import { meterAfter, recentTransactions, storeSamples } from '../../sessions/metering';
import { revalueSession } from '../../sessions/worth';
import type { Handler } from './handler';
import { figure, lenient, plausibleTime, SAME_MOMENT_MS, word } from './payloads';
import { MeterValueList, readingsOf } from './readings';

const Payload = lenient({
  transactionId: figure,
  meterStop: figure,
  timestamp: word,
  reason: word,
  transactionData: MeterValueList,
});

interface Stop {
  stoppedAt: number;
  meterStopWh: number | null;
}

export const stopTransaction: Handler = async (outside, { charger, payload, arrivedAt }) => {
  const {
    transactionId,
    meterStop: meterStopWh = null,
    timestamp,
    transactionData,
    ...stated
  } = Payload.parse(payload);

  await changeStation(outside, charger, async (context, station) => {
    const { timeZone } = station.location;
    const statedAt = plausibleTime(timestamp, arrivedAt, timeZone) ?? arrivedAt;
    const own = await recentTransactions(context, station.id, transactionId);
    const transaction =
      own.find(({ id }) => id === transactionId) ??
      bestFit(own, { stoppedAt: statedAt, meterStopWh }, station);
    if (transaction?.stoppedAt !== null) return;

    const stoppedAt = statedAt < transaction.startedAt ? arrivedAt : statedAt;
    await context.db
      .update(transactions)
      .set({ stoppedAt, meterStopWh })
      .where(eq(transactions.id, transaction.id));
    await storeSamples(context, transaction.id, readingsOf(transactionData, arrivedAt, timeZone));

    // OCPP lets a charger leave the reason out when it is Local.
    const reason = stated.reason ?? 'Local';
    const connector = station.connectors.find((it) => it.transaction?.id === transaction.id);
    if (connector)
      await stopOpenTransaction(context, connector, { stoppedAt, meterStopWh }, reason);
    else await completeClosed(context, transaction, reason, stoppedAt);
  });
  return { idTagInfo: { status: 'Accepted' } };
};

/** For an id that was never issued: the unfinished transaction that the time and the meter fit best. */
function bestFit(own: TransactionRow[], { stoppedAt, meterStopWh }: Stop, station: Station) {
  if (own.some((it) => it.stoppedAt === stoppedAt && it.meterStopWh === meterStopWh))
    return undefined;
  const candidates = own.flatMap((transaction) => {
    const energyWh = (meterStopWh ?? transaction.meterStartWh) - transaction.meterStartWh;
    const hours = (stoppedAt - transaction.startedAt) / HOUR;
    const fits =
      hours >= 0 &&
      energyWh >= 0 &&
      energyWh <= (hours + 0.05) * impossibleKw(station.location) * 1000;
    const counted = station.connectors.find((it) => it.transaction?.id === transaction.id)?.meter
      .count;
    const distanceWh = counted ? Math.abs(energyWh - counted.energyWh) : Number.MAX_VALUE;
    const wasOver = (transaction.closedAt ?? Infinity) + MINUTE < stoppedAt;
    return fits && transaction.stoppedAt === null && !wasOver ? { transaction, distanceWh } : [];
  });
  return candidates.sort((a, b) => a.distanceWh - b.distanceWh)[0]?.transaction;
}

/** A status had already shown that it was over. */
const completeClosed = (
  context: Context,
  { sessionId }: TransactionRow,
  reason: string,
  stoppedAt: number,
) =>
  revalueSession(context, sessionId, (session) => ({
    ...session,
    stopReason: session.status === 'failed' ? session.stopReason : reason,
    unpluggedAt: reason === 'EVDisconnected' ? stoppedAt : session.unpluggedAt,
  }));

async function stopOpenTransaction(
  context: Context,
  connector: StationConnector,
  stop: Stop,
  reason: string,
) {
  const { stoppedAt: at, meterStopWh: registerWh } = stop;
  const { status, statusAt, station } = connector;
  const { count, drewAt } = meterAfter(
    connector,
    [{ at, registerWh, powerKw: null, phaseAmps: null }],
    at,
  );
  await updateMeter(context, connector, { count, drewAt });
  await settleObeyed(context, connector, 'stop');

  const mayBePause =
    connector.override !== 'stop' && status !== 'faulted' && !station.stationFaulted;
  const stoppedByLimit =
    mayBePause && reason === 'Other' && (await wasJustPaused(context, connector, at));
  const stoppedByPlanner =
    mayBePause &&
    connector.stopSetback !== null &&
    (reason === 'Remote' || !connector.stopSetback.failed);
  if (stoppedByLimit) await updateStation(context, station, { zeroEndsTransaction: true });

  // A stop from an offline queue arrives after the status that followed it.
  const isStatusNewer = statusAt > at + SAME_MOMENT_MS;
  const isPause = stoppedByLimit || stoppedByPlanner;
  const hasNextCar = isStatusNewer && status === 'preparing' && !isPause && reason !== 'Remote';

  if (reason === 'EVDisconnected' || status === 'available' || hasNextCar)
    await unplug(context, connector, at);
  else if (isPause) await closeTransaction(context, connector);
  else await endSession(context, connector, reason);

  if (hasNextCar) await updateConnector(context, connector, { pluggedInAt: statusAt });
  else if (!isStatusNewer && (status === 'charging' || status.startsWith('suspended'))) {
    // Not every charger follows up with a status.
    await updateConnector(context, connector, {
      status: stoppedByLimit ? 'suspendedByCharger' : 'finishing',
      statusAt: at,
    });
  }
}

/** Whether a limit of 0 had just begun to apply to the transaction. */
async function wasJustPaused(
  context: Context,
  { id, station, held, transaction }: StationConnector,
  at: number,
) {
  const sent = (await loadPendingCommands(context, [station])).find(
    (it) => it.connectorId === id && it.schedule && it.sentAt,
  );
  const schedule = sent?.schedule ?? held;
  const step = schedule && stepAt(schedule, at + SAME_MOMENT_MS);
  return step?.amps === 0 && at - Math.max(step.from, transaction?.startedAt ?? 0) < 2 * MINUTE;
}
