import { HOUR, MINUTE, SECOND } from '@lowtide/core';
import { expect, test } from 'vitest';
import { callsOf, chargedDuring, clock, evening, readyBy7 } from '../support/night';

test('check 2: a charger that boots with its ID is online with two connectors', async () => {
  const { charger } = await evening();
  expect(await charger.view()).toMatchObject({
    status: 'online',
    vendor: 'Lowtide',
    ocppUrl: 'wss://lowtide.example/ocpp',
    supports: { powerLimit: true, storedPlan: true, phaseSwitching: true },
    connectors: [{ connectorNo: 1, state: 'available' }, { connectorNo: 2 }],
  });
});

test('check 5: an hour at 40 €/MWh with a fee of 0.05 costs 0.09, and is scheduled under a limit of 0.10', async () => {
  const prices = (at: number) => (clock(at) === '19:00' ? 40 : 200);
  const { world, home, charger } = await evening({
    prices,
    strategy: { mode: 'priceLimit', priceLimit: 0.1 },
  });
  charger.plugIn(1, { maxKw: 10 });
  await world.settle();
  const plan = await home.owner.get(`/connectors/${(await charger.shown()).id}/plan`);
  expect(plan.slots[0]).toEqual({
    startsAt: '2027-01-12T18:00:00.000Z',
    endsAt: '2027-01-12T19:00:00.000Z',
    kw: 10,
  });

  await world.runFor(3 * HOUR);
  expect((await home.lastSession()).hours).toMatchObject([
    { energyKwh: 10, pricePerKwh: 0.09, cost: 0.9 },
  ]);
});

test('check 6: with every hour above the limit, the two cheapest before 07:00 are chosen and the driver is told', async () => {
  const { world, home, charger } = await evening({ strategy: readyBy7(20) });
  charger.plugIn(1, { maxKw: 10 });
  await world.runFor(2 * HOUR);
  expect((await charger.shown()).plan.slots).toEqual([
    { startsAt: '2027-01-13T01:00:00.000Z', endsAt: '2027-01-13T03:00:00.000Z', kw: 10 },
  ]);
  expect(await home.alerts()).toEqual(['aboveLimit']);
  expect((await world.takeMail(home.owner.email)).subject).toBe('Planned above your limit');
});

test('until a mode is saved nothing starts by itself, and Start works', async () => {
  const { world, home, charger } = await evening();
  charger.plugIn(1);
  await world.runFor(HOUR);
  expect(await charger.shown()).toMatchObject({ state: 'preparing', plan: { outlook: 'noMode' } });
  expect(await charger.command('start')).toMatchObject({
    status: 'accepted',
    requestedBy: home.owner.user.id,
  });
  expect(await charger.shown()).toMatchObject({ state: 'charging', plan: { outlook: 'manual' } });
});

test('with nothing planned the connector stays preparing', async () => {
  const { world, charger } = await evening({ strategy: { mode: 'priceLimit', priceLimit: 0 } });
  charger.plugIn(1);
  await world.settle();
  expect(await charger.shown()).toMatchObject({
    state: 'preparing',
    plan: { outlook: 'nothingPlanned' },
  });
});

test('Start during a pause only lifts the limit, and outlives a restart', async () => {
  const { world, home, charger } = await evening({ strategy: readyBy7() });
  charger.plugIn(1, { maxKw: 10 });
  await world.runUntil('2027-01-12T19:00');
  expect((await charger.command('start')).status).toBe('accepted');
  await world.restart();
  await world.runUntil('2027-01-12T22:00');
  expect(chargedDuring(charger)).toEqual(['19:00–22:00']);
  expect(callsOf(charger, 'RemoteStartTransaction')).toHaveLength(1);
  expect(await home.sessions()).toHaveLength(1);
});

test('Stop holds the planner back until the car is unplugged', async () => {
  const { world, home, charger } = await evening({ strategy: { mode: 'immediate' } });
  charger.plugIn(1);
  await world.runUntil('2027-01-12T18:30');
  await charger.command('stop');
  await world.restart();
  await world.runUntil('2027-01-12T20:00');
  expect((await charger.shown()).plan.outlook).toBe('stopped');
  charger.unplug(1);
  await world.settle();
  charger.plugIn(1);
  await world.runUntil('2027-01-12T20:30');
  expect(chargedDuring(charger)).toEqual(['18:10–18:30', '20:00–20:30']);
  expect(await home.sessions()).toMatchObject([
    { status: 'active' },
    { status: 'completed', stopReason: 'Remote' },
  ]);
});

test('a command with no answer times out after 30 s, and a retry works', async () => {
  const { world, home, charger } = await evening({ strategy: { mode: 'immediate' } });
  charger.plugIn(1);
  await world.runFor(MINUTE);
  charger.habits.ignoresCommands = true;
  const { id } = await charger.command('stop');
  await world.runFor(29 * SECOND);
  expect((await home.owner.get(`/commands/${id}`)).status).toBe('pending');
  await world.runFor(SECOND);
  expect((await home.owner.get(`/commands/${id}`)).status).toBe('timeout');
  charger.habits.ignoresCommands = false;
  const retry = await charger.command('stop');
  await world.runFor(10 * SECOND, SECOND);
  expect((await home.owner.get(`/commands/${retry.id}`)).status).toBe('accepted');
});

test('a Start that timed out never reaches the charger later', async () => {
  const { world, home, charger } = await evening();
  charger.plugIn(1);
  await world.settle();
  await charger.disconnect();
  const { id } = await charger.command('start');
  await world.runFor(31 * SECOND);
  await charger.connect(world.url);
  await world.runFor(5 * MINUTE);
  expect((await home.owner.get(`/commands/${id}`)).status).toBe('timeout');
  expect(callsOf(charger, 'RemoteStartTransaction')).toEqual([]);
});

test('two people who tap twice at once give one command', async () => {
  const { world, home, charger } = await evening();
  const member = await home.addMember();
  charger.plugIn(1);
  await world.settle();
  const path = `/connectors/${(await charger.shown()).id}/commands`;
  const replies = await Promise.all(
    [home.owner, member, home.owner, member].map((user) => user.post(path, { kind: 'start' })),
  );
  await world.settle();
  replies.push(await member.post(path, { kind: 'start' }));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect(callsOf(charger, 'RemoteStartTransaction')).toHaveLength(1);
});

test('Start is refused with no car, and while the charger is offline', async () => {
  const { world, charger } = await evening();
  await expect(charger.command('start')).rejects.toThrow('notPluggedIn');
  await charger.disconnect();
  await world.runFor(3 * MINUTE);
  await expect(charger.command('start')).rejects.toThrow('chargerOffline');
});

test('two cars on 3×16 A get 7.2 A each, and follow a new fuse or maximum at once', async () => {
  const { world, home, charger } = await evening({
    location: { mainFuseAmps: 16 },
    strategy: { mode: 'immediate' },
  });
  const drawn = async () => (
    await world.settle(),
    charger.connectors.map((it) => it.drawAt(world.now()).amps)
  );
  charger.plugIn(1);
  charger.plugIn(2, { phases: 1, maxKw: 7.4 });
  expect(await drawn()).toEqual([7.2, 7.2]);
  expect(await home.owner.get(`${home.path}/load`)).toMatchObject({
    availableKw: 9.936,
    chargers: [{ connectors: [{ allocatedKw: 4.968 }, { allocatedKw: 4.968 }] }],
  });

  await home.owner.patch(home.path, { mainFuseAmps: 25 });
  expect(await drawn()).toEqual([11.2, 11.2]);
  await home.owner.patch(`/chargers/${charger.id}`, { maxKw: 11 });
  expect(await drawn()).toEqual([8, 8]);
  await home.owner.patch(home.path, { mainFuseAmps: 10 });
  expect(await drawn()).toEqual([9, 0]);
  expect((await charger.shown(2)).plan.outlook).toBe('waitingForFuse');
});

test("each mode's settings are kept while another is in use", async () => {
  const { home } = await evening({
    strategy: { ...readyBy7(), priceLimit: ' 0,12 ', readyBy: '7.30' },
  });
  await home.choose({ mode: 'immediate' });
  expect(await home.owner.get(`${home.path}/strategy`)).toMatchObject({
    mode: 'immediate',
    priceLimit: 0.12,
    readyBy: '07:30',
    targetKwh: 20,
  });
});
