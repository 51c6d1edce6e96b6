import { meterAtRest, type ConnectorStatus } from '@lowtide/core';
import { eq } from 'drizzle-orm';
import type { StationConnector } from '../../chargers/stations';
import { updateConnector, updateMeter, updateStation } from '../../chargers/updates';
import { changeStation } from '../../charging/changes';
import { retryFirstForm } from '../../charging/outcomes';
import type { Context } from '../../context';
import { transactions } from '../../db/schema';
import { blameFault, endSession, unplug } from '../../sessions/lifecycle';
import { connectorNumbered } from './connectors';
import type { Handler } from './handler';
import { figure, lenient, plausibleTime, word } from './payloads';

const Payload = lenient({ connectorId: figure, status: word, errorCode: word, timestamp: word });

const statuses = new Map<string, ConnectorStatus>([
  ['available', 'available'],
  ['preparing', 'preparing'],
  ['charging', 'charging'],
  ['suspendedev', 'suspendedByCar'],
  ['suspendedevse', 'suspendedByCharger'],
  ['finishing', 'finishing'],
  ['faulted', 'faulted'],
  ['reserved', 'unavailable'],
  ['unavailable', 'unavailable'],
]);

export const statusNotification: Handler = async (outside, { charger, payload, arrivedAt }) => {
  const { connectorId = 0, errorCode = 'NoError', timestamp, ...stated } = Payload.parse(payload);
  const status = statuses.get(stated.status?.toLowerCase() ?? '');
  if (!status) return {};

  await changeStation(outside, charger, async (context, station) => {
    const at = plausibleTime(timestamp, arrivedAt, station.location.timeZone) ?? arrivedAt;
    const connector = await connectorNumbered(context, station, connectorId);
    if (connector)
      await changeStatus(
        context,
        connector,
        status,
        at,
        errorCode === 'NoError' ? null : errorCode,
      );

    // Connector 0 is the station: it can fault, but has no car and no session.
    const stationFaulted =
      connectorId === 0 ? status === 'faulted' : station.stationFaulted && status !== 'charging';
    const faulted = stationFaulted || station.connectors.some((it) => it.status === 'faulted');
    await updateStation(context, station, {
      stationFaulted,
      faultSince: faulted ? (station.faultSince ?? arrivedAt) : null,
    });
  });
  return {};
};

async function changeStatus(
  context: Context,
  connector: StationConnector,
  status: ConnectorStatus,
  at: number,
  errorCode: string | null,
) {
  const inTransaction = status === 'charging' || status.startsWith('suspended');
  const { transaction } = connector;

  if (status === 'available') await unplug(context, connector, at);
  else if (transaction?.inDoubt && (status === 'preparing' || status === 'finishing'))
    await endSession(context, connector, 'Reboot');
  else if (transaction?.inDoubt && inTransaction) {
    await context.db
      .update(transactions)
      .set({ inDoubt: false })
      .where(eq(transactions.id, transaction.id));
  }

  // Finishing can also be a cable left in the charger, so it never starts a plug-in, but for the first sight.
  const hasCar =
    inTransaction || status === 'preparing' || (status === 'finishing' && connector.statusAt === 0);
  if (hasCar && connector.pluggedInAt === null) await retryFirstForm(context, connector.station);
  await updateConnector(context, connector, {
    status,
    statusAt: status === connector.status && status !== 'available' ? connector.statusAt : at,
    errorCode,
    pluggedInAt: connector.pluggedInAt ?? (hasCar ? at : null),
  });
  if (status !== 'charging') await updateMeter(context, connector, meterAtRest(connector.meter));
  if (status === 'faulted') await blameFault(context, connector, at);
}
