import { expect, test } from 'vitest';
import { createApiClient } from '../../../dev/server/api-client';
import { createDeployment, createOwner } from '../../support/deployment';
import { listen } from '../../support/household';
import { callsOf } from '../../support/night';
import { findFreePort, spawnScript } from '../../support/server-process';
import { waitUntil } from '../../support/wait-until';

const POLL_OPTIONS = { timeout: 30_000 };

async function startTwoProcesses() {
  const { startProcess } = await createDeployment();
  return Promise.all([startProcess(), startProcess()]);
}

test('a Start sent to two processes reaches the charger once, and its readings reach an app on the other', async () => {
  const [appServer, chargerServer] = await startTwoProcesses();
  const { owner, addCharger } = await createOwner(appServer.url);
  const { charger, getConnector } = await addCharger(chargerServer.url);
  const live = await listen(appServer.url, owner.token);

  const commandPath = `/connectors/${(await getConnector()).id}/commands`;
  await Promise.all(
    [appServer, chargerServer].map(({ url }) =>
      createApiClient(url, owner.token).post(commandPath, { kind: 'start' }),
    ),
  );

  await waitUntil(() => live.named('connector:update').some(({ currentKw }) => currentKw > 9));
  expect(callsOf(charger, 'RemoteStartTransaction')).toHaveLength(1);
});

test("the fuse is shared across processes, and a killed process's charger keeps its share", async () => {
  const [survivor, killed] = await startTwoProcesses();
  const { owner, path, addCharger } = await createOwner(survivor.url);
  await owner.put(`${path}/strategy`, { mode: 'immediate' });
  const chargers = [await addCharger(survivor.url), await addCharger(killed.url)];
  const getAllAmps = () => chargers.map(({ getAmps }) => getAmps());
  await expect.poll(getAllAmps, POLL_OPTIONS).toEqual([7.2, 7.2]);

  await killed.stopProcess('SIGKILL');
  await owner.patch(path, { mainFuseAmps: 15 });
  await expect.poll(getAllAmps, POLL_OPTIONS).toEqual([6.3, 7.2]);

  await chargers[1].charger.connect(survivor.url);
  await expect.poll(getAllAmps, POLL_OPTIONS).toEqual([6.7, 6.7]);
});

test('failed sign-ins are counted across processes', async () => {
  const servers = await startTwoProcesses();
  const statuses: number[] = [];
  for (let attempt = 0; attempt < 11; attempt++) {
    const client = createApiClient(servers[attempt % 2].url);
    statuses.push(
      (await client.send('POST', '/auth/sign-in', { email: 'a@example.com', password: 'guess' }))
        .status,
    );
  }
  expect(statuses).toEqual([...Array(10).fill(401), 429]);
});

test('with the feed and the mail server hanging, the car charges and SIGTERM exits cleanly', async () => {
  const { startProcess, feed, mailbox } = await createDeployment();
  feed.trouble = () => {};
  mailbox.state = 'hanging';
  const server = await startProcess();
  const { owner, path, addCharger } = await createOwner(server.url);
  await listen(server.url, owner.token);
  await owner.post('/auth/code', { email: owner.email });
  await owner.put(`${path}/strategy`, { mode: 'priceLimit', priceLimit: 0.01 });
  const { getAmps } = await addCharger();
  await expect.poll(getAmps, POLL_OPTIONS).toBe(14.4);

  expect(await server.stopProcess('SIGTERM')).toBe(0);
  expect(server.readOutput()).not.toContain('"level":50');
});

test('an unreachable database is reported in one line, without its password', async () => {
  const server = spawnScript('apps/server/src/main.ts', {
    DATABASE_URL: `postgres://user:hunter2@127.0.0.1:${await findFreePort()}/lowtide`,
    PRICE_FEED_URL: 'http://127.0.0.1/prices',
  });
  expect(await server.exitCode).toBe(1);
  expect(server.readOutput()).toMatch(
    /^DATABASE_URL did not work: connect ECONNREFUSED [\d.:]+\n$/,
  );
});
