import { once } from 'node:events';
import { expect, test } from 'vitest';
import { createApiClient } from '../../dev/server/api-client';
import { createEmail, createUser } from '../support/household';
import { wiredCharger } from '../support/wire';
import { createSharedWorld } from '../support/world';

const world = await createSharedWorld();

/** Sends `count` requests at once, and returns the error codes of those that were refused. */
async function collectErrorCodes(count: number, sendRequest: (index: number) => Promise<any>) {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  return replies.filter(({ status }) => status >= 400).map(({ body }) => body.code);
}

test('an owner has at most 20 locations', async () => {
  const owner = await createUser(world);
  expect(
    await collectErrorCodes(21, () =>
      owner.send('POST', '/locations', { name: 'Home', priceArea: 'SE3' }),
    ),
  ).toEqual(['tooManyLocations']);
});

test('a location has at most 20 chargers', async () => {
  const { owner, path } = await world.household();
  expect(
    await collectErrorCodes(21, () => owner.send('POST', `${path}/chargers`, { maxKw: 11 })),
  ).toEqual(['tooManyChargers']);
});

test('a location has at most 20 members', async () => {
  const { owner, path } = await world.household();
  expect(
    await collectErrorCodes(21, () =>
      owner.send('POST', `${path}/members`, { email: createEmail() }),
    ),
  ).toEqual(['tooManyMembers']);
});

test('codes and invitations to one address share a limit of 5 an hour', async () => {
  const { owner, path } = await world.household();
  const email = createEmail();
  await owner.post(`${path}/members`, { email });
  expect(await collectErrorCodes(5, () => owner.send('POST', '/auth/code', { email }))).toEqual([
    'tooManyMails',
  ]);
});

test('sign-ups are limited to 60 an hour by the address that the proxy saw', async () => {
  const signUpFrom = (forwardedFor: string) =>
    createApiClient(world.url, undefined, { 'x-forwarded-for': forwardedFor }).send(
      'POST',
      '/auth/sign-up',
      { email: createEmail(), password: 'correct horse' },
    );
  expect(
    await collectErrorCodes(61, (index) => signUpFrom(`192.0.2.${index}, 203.0.113.7`)),
  ).toEqual(['tooManySignUps']);
  expect((await signUpFrom('203.0.113.8')).status).toBe(201);
});

test('a user is served 1,200 requests a minute', async () => {
  const { token } = await createUser(world);
  const errorCodes = await collectErrorCodes(1201, async () => {
    const reply = await world.server.app.inject({
      url: '/market',
      headers: { authorization: `Bearer ${token}` },
    });
    return { status: reply.statusCode, body: reply.json() };
  });
  expect(errorCodes).toEqual(['tooManyRequests']);
});

test('a request body is at most 64 KiB', async () => {
  const user = await createUser(world);
  expect(await user.send('PATCH', '/me', { displayName: 'x'.repeat(65_536) })).toMatchObject({
    status: 413,
    body: { code: 'bodyTooLarge' },
  });
});

test.each([
  ['2027-02-01T00:00:00Z', 200],
  ['2027-02-01T01:00:00Z', 400],
])('a price query from 1 January to %s gives status %i', async (to, expectedStatus) => {
  const user = await createUser(world);
  expect(
    (await user.send('GET', `/prices?area=SE3&from=2027-01-01T00:00:00Z&to=${to}`)).status,
  ).toBe(expectedStatus);
});

test('an OCPP frame over 1 MiB closes the socket with code 1009', async () => {
  const charger = await wiredCharger(world, await world.household());
  await charger.boot();
  void charger.wire.call('DataTransfer', { data: 'x'.repeat(1024 * 1024) });
  expect((await once(charger.wire.socket, 'close'))[0]).toBe(1009);
});

test('a value out of range is refused with its field and the range', async () => {
  const { owner, path } = await world.household();
  expect((await owner.send('PATCH', path, { mainFuseAmps: 251 })).body.fields).toEqual({
    mainFuseAmps: 'Enter a value from 6 to 250.',
  });
});
