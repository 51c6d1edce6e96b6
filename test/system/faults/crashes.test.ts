import { expect, test } from 'vitest';
import { createApiClient } from '../../../dev/server/api-client';
import { runSql } from '../../../dev/server/database';
import { createDeployment, createOwner } from '../../support/deployment';
import { callsOf } from '../../support/night';
import { openOcppSocket } from '../../support/ocpp-socket';
import { waitUntil } from '../../support/wait-until';
import { IDENTITY, wh } from '../../support/wire';

/** Opens a transaction over a raw socket, so that the test sees every acknowledgement. */
async function startTransaction(serverUrl: string) {
  const { owner, path } = await createOwner(serverUrl);
  const { ocppId } = await owner.post(`${path}/chargers`, { maxKw: 11 });
  const connectWire = () => openOcppSocket(`${serverUrl}/ocpp/${ocppId}`);
  const wire = await connectWire();
  await wire.call('BootNotification', IDENTITY);
  const { transactionId } = await wire.call('StartTransaction', {
    connectorId: 1,
    meterStart: 1000,
  });
  const sendReading = (registerWh: number) =>
    wire.call('MeterValues', {
      connectorId: 1,
      transactionId,
      meterValue: [{ sampledValue: [wh(registerWh)] }],
    });
  return { owner, path, ocppId, transactionId, connectWire, sendReading };
}

const readStoredRegisters = async (databaseUrl: string) =>
  (await runSql(databaseUrl, 'select register_wh from meter_samples')).rows.map(
    (row) => row.register_wh,
  );

test('after SIGKILL every acknowledged reading is stored, and the session continues', async () => {
  const { startProcess, database } = await createDeployment();
  const server = await startProcess();
  const { owner, path, transactionId, connectWire, sendReading } = await startTransaction(
    server.url,
  );

  const acknowledged: number[] = [];
  for (let registerWh = 1001; registerWh <= 1200; registerWh++) {
    void sendReading(registerWh).then(() => {
      if (acknowledged.push(registerWh) === 50) void server.stopProcess('SIGKILL');
    });
  }
  await server.exitCode;
  expect(await readStoredRegisters(database.url)).toEqual(expect.arrayContaining(acknowledged));

  await startProcess({ PORT: server.port });
  await (
    await connectWire()
  ).call('StopTransaction', { transactionId, meterStop: 1200, reason: 'Local' });
  expect((await owner.get(`${path}/sessions`)).items).toMatchObject([
    { status: 'completed', energyKwh: 0.2 },
  ]);
});

test('a command in flight at SIGKILL times out after the restart', async () => {
  const { startProcess } = await createDeployment();
  const server = await startProcess();
  const { owner, addCharger } = await createOwner(server.url);
  const { charger, getConnector } = await addCharger();
  await waitUntil(() => callsOf(charger, 'SetChargingProfile').length);
  charger.start(1);
  await waitUntil(async () => (await getConnector()).currentKw);

  charger.habits.ignoresCommands = true;
  const { id } = await owner.post(`/connectors/${(await getConnector()).id}/commands`, {
    kind: 'stop',
  });
  await waitUntil(() => callsOf(charger, 'RemoteStopTransaction').length);
  await server.stopProcess('SIGKILL');
  await startProcess({ PORT: server.port });

  await expect
    .poll(() => owner.get(`/commands/${id}`), { timeout: 60_000, interval: 500 })
    .toMatchObject({ status: 'timeout' });
});

test('while the database is unreachable nothing is acknowledged, and the server then recovers', async () => {
  const { startProcess, database, takeCode } = await createDeployment();
  const server = await startProcess();
  const { owner, sendReading } = await startTransaction(server.url);
  const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status;

  await database.setReachable(false);
  expect((await sendReading(1010)).error[0]).toBe('InternalError');
  expect(await getHealthStatus()).toBe(503);

  await database.setReachable(true);
  await expect.poll(getHealthStatus, { timeout: 30_000 }).toBe(200);
  expect(await sendReading(1020)).toEqual({});
  expect(await readStoredRegisters(database.url)).toEqual([1020]);
  await owner.post('/auth/code', { email: owner.email });
  expect(await takeCode(owner.email)).toMatch(/^\d{6}$/);
});

test('failures put no token, password or charger ID in logs or replies', async () => {
  const { startProcess, database, feed } = await createDeployment();
  feed.trouble = (response) => response.destroy();
  const server = await startProcess({
    PRICE_FEED_FORMAT: 'entsoe',
    PRICE_FEED_TOKEN: 'feed-secret',
  });
  const { owner, ocppId, connectWire, sendReading } = await startTransaction(server.url);

  await database.setReachable(false);
  const replies = [
    await sendReading(1010),
    await connectWire().catch(String),
    await owner.send('GET', `/chargers/${ocppId}`),
    await createApiClient(server.url).send('POST', '/auth/sign-in', {
      email: owner.email,
      password: owner.password,
    }),
  ];
  await server.stopProcess();

  expect(server.readOutput()).toContain('A request failed');
  for (const secret of [owner.token, owner.password, ocppId, 'feed-secret']) {
    expect(server.readOutput() + JSON.stringify(replies)).not.toContain(secret);
  }
});
