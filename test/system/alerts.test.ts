import { HOUR, MINUTE } from '@lowtide/core';
import { expect, test, vi } from 'vitest';
import { evening } from '../support/night';
import { waitUntil } from '../support/wait-until';

const createPushGateway = () => ({ register: vi.fn(), notify: vi.fn() });

test('an offline charger raises its alert after 15 minutes', async () => {
  const { world, home, charger } = await evening();
  await charger.disconnect();
  await world.runFor(14 * MINUTE, MINUTE);
  expect(await home.alerts()).toEqual([]);
  await world.runFor(MINUTE);
  expect(await home.alerts()).toEqual(['chargerOffline']);
});

test('a fault gives one alert, also across a restart', async () => {
  const { world, home, charger } = await evening();
  charger.fault(1);
  charger.fault(2);
  await world.settle();
  await world.restart();
  await world.runFor(2 * HOUR, HOUR);
  expect(await home.alerts()).toEqual(['chargerFaulted']);
});

test('an alert is pushed only to the users who have its kind switched on', async () => {
  const push = createPushGateway();
  const { world, home, charger } = await evening({ push });
  const member = await home.addMember();
  await home.owner.patch('/me', { notifications: { failed: false } });
  charger.fault(1);
  await world.settle();
  await waitUntil(async () => (await world.query('table graphile_worker.jobs')).length === 0);
  expect(push.notify.mock.calls).toEqual([
    [member.user.id, 'failed', expect.stringContaining('Garage')],
  ]);
});

test("without a push gateway an alert is mailed, in the account's language", async () => {
  const { world, home, charger } = await evening();
  await home.owner.patch('/me', { language: 'sv' });
  charger.fault(1);
  await world.settle();
  expect((await world.takeMail(home.owner.email)).text).toMatch(/Garage.* fel/);
});

test('a device token is registered with the gateway, and dropped at sign-out', async () => {
  const push = createPushGateway();
  const { world, home } = await evening({ push });
  await home.owner.put('/me/device-token', { token: 'device', platform: 'ios' });
  expect(push.register).toHaveBeenCalledWith({
    token: 'device',
    platform: 'ios',
    userId: home.owner.user.id,
  });
  await home.owner.post('/auth/sign-out');
  expect(await world.query('table device_tokens')).toEqual([]);
});
