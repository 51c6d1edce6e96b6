import { DAY, MINUTE } from '@lowtide/core';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../dev/server/api-client';
import { createEmail, createUser, signInByCode } from '../support/household';
import { waitUntil } from '../support/wait-until';
import { createSharedWorld } from '../support/world';

const world = await createSharedWorld();
const anonymous = createApiClient(world.url);

const getSignInStatus = async (email: string, password: string) =>
  (await anonymous.send('POST', '/auth/sign-in', { email, password })).status;
const getVerifyStatus = async (email: string, code: string) =>
  (await anonymous.send('POST', '/auth/code/verify', { email, code })).status;

async function requestCode() {
  const email = createEmail();
  await anonymous.post('/auth/code', { email });
  return { email, code: await world.takeCode(email) };
}

test('an address is trimmed and compared without case', async () => {
  const { email, password } = await createUser(world);
  expect(await getSignInStatus(` ${email.toUpperCase()} `, password)).toBe(200);
});

test('passwords, tokens and codes are stored hashed', async () => {
  const { token, password } = await createUser(world);
  const { code } = await requestCode();
  const rows = await Promise.all(
    ['users', 'tokens', 'mailed_codes'].map((table) => world.query(`table ${table}`)),
  );
  expect(JSON.stringify(rows)).toContain('$argon2id$');
  for (const secret of [token, password, `"${code}"`])
    expect(JSON.stringify(rows)).not.toContain(secret);
});

test('a code works once', async () => {
  const { email, code } = await requestCode();
  const statuses = await Promise.all([getVerifyStatus(email, code), getVerifyStatus(email, code)]);
  expect(statuses.sort()).toEqual([200, 400]);
});

test('a code expires after ten minutes', async () => {
  const { email, code } = await requestCode();
  world.jumpTo(world.now() + 10 * MINUTE);
  expect(await getVerifyStatus(email, code)).toBe(400);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gives status %i', async (tryCount, expectedStatus) => {
  const { email, code } = await requestCode();
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < tryCount; attempt++) await getVerifyStatus(email, wrongCode);
  expect(await getVerifyStatus(email, code)).toBe(expectedStatus);
});

test('asking for a code gives the same reply with and without an account', async () => {
  for (const email of [(await createUser(world)).email, createEmail()]) {
    expect(await anonymous.send('POST', '/auth/code', { email })).toMatchObject({
      status: 204,
      body: '',
    });
  }
});

test('a code sign-in to an unproved account revokes its password and tokens', async () => {
  const user = await createUser(world);
  await signInByCode(world, user.email);
  expect((await user.send('GET', '/me')).status).toBe(401);
  expect(await getSignInStatus(user.email, user.password)).toBe(401);
});

test('proving the address while signed in keeps the password and the token', async () => {
  const user = await createUser(world);
  await user.post('/auth/code', { email: user.email });
  await user.post('/me/email-proof', { code: await world.takeCode(user.email) });
  expect(await user.get('/me')).toMatchObject({ emailProved: true });
  expect(await getSignInStatus(user.email, user.password)).toBe(200);
});

test('a code sign-in may replace the password for 15 minutes only', async () => {
  const user = await signInByCode(world, createEmail());
  await user.put('/me/password', { password: 'first password' });
  await user.put('/me/password', { password: 'second password' });
  world.jumpTo(world.now() + 15 * MINUTE);
  expect((await user.send('PUT', '/me/password', { password: 'third password' })).body.code).toBe(
    'wrongPassword',
  );
});

test('a password sign-in needs the current password to change it', async () => {
  const user = await createUser(world);
  expect((await user.send('PUT', '/me/password', { password: 'new password' })).body.code).toBe(
    'wrongPassword',
  );
});

test('a password change is refused if its token is revoked while it waits for the account', async () => {
  const user = await createUser(world);
  const revoker = await world.server.context.pool.connect();
  onTestFinished(() => revoker.release(true));
  await revoker.query('begin');
  await revoker.query('select from users where id = $1 for no key update', [user.user.id]);

  const reply = user.send('PUT', '/me/password', {
    currentPassword: user.password,
    password: 'new password',
  });
  await waitUntil(async () => {
    const [blockedQuery] = await world.query(
      `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return blockedQuery;
  });
  await revoker.query('delete from tokens where user_id = $1', [user.user.id]);
  await revoker.query('commit');

  expect((await reply).status).toBe(401);
  expect(await getSignInStatus(user.email, user.password)).toBe(200);
});

test('an invitation grants nothing to an account that has not proved its address', async () => {
  const { owner, path } = await world.household();
  const invited = await createUser(world);
  expect(await owner.post(`${path}/members`, { email: invited.email })).toMatchObject({
    status: 'pending',
  });
  expect(await invited.get('/locations')).toEqual([]);
});

test('a token expires after 60 days without use', async () => {
  const user = await createUser(world);
  world.jumpTo(world.now() + 60 * DAY);
  expect((await user.send('GET', '/me')).status).toBe(401);
});
