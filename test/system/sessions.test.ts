import { DAY, HOUR, MINUTE } from '@lowtide/core';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wiredCharger } from '../support/wire';
import { createWorld } from '../support/world';

/** Spot price 100 €/MWh and fee 0.05, unless `prices` or `location` say otherwise. */
async function createHistory({ start, prices, location }: any = {}) {
  const world = await createWorld({ start, prices });
  const home = await world.household(location);
  const car = await home.addCar();
  const charger = await wiredCharger(world, home);
  const startedAt = world.now();
  let registerWh = 1000;
  await charger.boot();

  /** A session with no readings between its start and its stop. */
  async function addSession(energyWh: number, durationMs = HOUR) {
    const startSecond = (world.now() - startedAt) / 1000 + 1;
    const stopSecond = startSecond + durationMs / 1000;
    await charger.start(startSecond, registerWh);
    registerWh += energyWh;
    await charger.stop(stopSecond, registerWh, { reason: 'EVDisconnected' });
  }
  const getMonths = () => home.owner.get(`${home.path}/sessions/months`);
  return { world, home, car, charger, addSession, getMonths };
}

test('a session in SEK converts the spot price before adding the fee', async () => {
  const { home, addSession } = await createHistory({
    location: { currency: 'SEK', gridFeePerKwh: 0.6 },
  });
  await addSession(10_000);
  // 10 kWh × (0.10 × 11.2 + 0.60)
  expect(await home.sessions()).toMatchObject([{ currency: 'SEK', cost: 17.2 }]);
});

test("a session belongs to the local month of its start, also on New Year's Eve", async () => {
  const { home, addSession } = await createHistory({ start: '2026-12-31T23:30' });
  await addSession(5000);
  await addSession(5000);
  expect(await home.sessions()).toMatchObject([{ month: '2027-01' }, { month: '2026-12' }]);
});

test('a later change of fee, area, currency or fuse changes no finished session', async () => {
  const { home, addSession } = await createHistory();
  await addSession(10_000);
  const expected = await home.lastSession();
  await home.owner.patch(home.path, {
    gridFeePerKwh: 2,
    priceArea: 'NO1',
    currency: 'NOK',
    mainFuseAmps: 6,
  });
  expect(await home.lastSession()).toEqual({ ...expected, cost: 1.5 });
});

test('a session keeps its names and money when its charger and car are deleted', async () => {
  const { home, car, charger, addSession } = await createHistory();
  await addSession(10_000);
  await home.owner.delete(`/chargers/${charger.id}`);
  await home.owner.delete(`/cars/${car.id}`);
  expect(await home.lastSession()).toMatchObject({
    carName: 'Volvo EX30',
    chargerName: 'Charger 1',
    cost: 1.5,
  });
});

test('a price that arrives late completes the session', async () => {
  const { world, home, addSession } = await createHistory({ prices: () => null });
  await addSession(10_000);
  expect(await home.sessions()).toMatchObject([{ incomplete: true, savings: 0 }]);
  world.feed.euroPerMwh = () => 200;
  await world.runFor(20 * MINUTE);
  expect(await home.sessions()).toMatchObject([{ incomplete: false, cost: 2.5 }]);
});

test('a plug-in that delivered nothing is not listed', async () => {
  const { home, addSession } = await createHistory();
  await addSession(0);
  expect(await home.sessions()).toEqual([]);
});

test('a month has a separate total for each currency', async () => {
  const { home, addSession, getMonths } = await createHistory();
  await addSession(10_000);
  await home.owner.patch(home.path, { currency: 'SEK', gridFeePerKwh: 0 });
  await addSession(10_000);
  expect(await getMonths()).toMatchObject([
    { currency: 'SEK', cost: 11.2 },
    { currency: 'EUR', cost: 1.5 },
  ]);
});

test('a new currency converts the price limit', async () => {
  const { home } = await createHistory();
  await home.choose({ mode: 'priceLimit', priceLimit: 0.1 });
  await home.owner.patch(home.path, { currency: 'SEK' });
  expect(await home.owner.get(`${home.path}/strategy`)).toMatchObject({ priceLimit: 1.12 });
});

test('a converted price limit stays within the allowed range', async () => {
  const { home } = await createHistory();
  await home.choose({ mode: 'priceLimit', priceLimit: 2 });
  await home.owner.patch(home.path, { currency: 'SEK' });
  expect(await home.owner.get(`${home.path}/strategy`)).toMatchObject({ priceLimit: 10 });
});

test('generated sessions, read page by page, add up to their months', async () => {
  const { home, addSession, getMonths } = await createHistory({
    start: '2027-01-29T12:10',
    prices: (at) => ((at / HOUR) % 7) * 61.37 - 90,
  });
  for (const energyWh of fc.sample(fc.integer({ min: 1, max: 20_000 }), 55))
    await addSession(energyWh, 2 * HOUR);

  const firstPage = await home.owner.get(`${home.path}/sessions`);
  const secondPage = await home.owner.get(`${home.path}/sessions?cursor=${firstPage.nextCursor}`);
  const sessions = [...firstPage.items, ...secondPage.items];
  const months = await getMonths();
  expect([sessions.length, months.length]).toEqual([55, 2]);
  for (const total of months) {
    const rows = sessions.filter(({ month }) => month === total.month);
    for (const field of ['energyKwh', 'cost', 'savings']) {
      expect(total[field]).toBe(
        rows.reduce((sum, row) => sum + Math.round(row[field] * 1000), 0) / 1000,
      );
    }
  }
});

test('the CSV keeps a formula as text and a negative cost as a number', async () => {
  const { home, car, addSession } = await createHistory({ prices: () => -100 });
  await home.owner.patch(`/cars/${car.id}`, { make: '=1+1', model: '"A", B' });
  await addSession(10_000);
  const csv = await home.owner.get(`${home.path}/sessions/export?month=2027-01`);
  expect(parse(csv, { columns: true })).toMatchObject([
    { Car: `'=1+1 "A", B`, Cost: '-0.5', Started: '2027-01-12 18:10' },
  ]);
});

test('the Swedish CSV uses semicolons and decimal commas', async () => {
  const { home, addSession } = await createHistory();
  await addSession(10_500);
  expect(await home.owner.get(`${home.path}/sessions/export?month=2027-01&language=sv`)).toContain(
    ';10,5;1,58;',
  );
});

test('deleting a location anonymises its sessions at once, and purges them after 30 days', async () => {
  const { world, home, addSession } = await createHistory();
  const readRows = () =>
    world.query('select location_id, connector_id, car_id, car_name, charger_name from sessions');
  await addSession(10_000);
  await home.owner.delete(home.path);
  await world.runFor(29 * DAY, 29 * DAY);
  expect(await readRows()).toEqual([
    { location_id: null, connector_id: null, car_id: null, car_name: null, charger_name: '' },
  ]);
  await world.runFor(2 * DAY, DAY);
  expect(await readRows()).toEqual([]);
});

test('a location or an account with an active session cannot be deleted', async () => {
  const { home, charger } = await createHistory();
  await charger.start(1, 1000);
  for (const path of [home.path, '/me'])
    expect((await home.owner.send('DELETE', path)).body.code).toBe('sessionActive');
});

test('deleting an account deletes everything that it owns', async () => {
  const { world, home, addSession } = await createHistory();
  await addSession(10_000);
  await home.owner.delete('/me');
  for (const table of ['users', 'tokens', 'locations', 'memberships', 'chargers', 'cars']) {
    expect(await world.query(`table ${table}`), table).toEqual([]);
  }
});
