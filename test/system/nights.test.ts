import { DAY, HOUR, MINUTE } from '@lowtide/core';
import { expect, test } from 'vitest';
import {
  callsOf,
  chargedDuring,
  clock,
  evening,
  nightPrices,
  profilesOf,
  readyBy7,
} from '../support/night';
import { at } from '../support/world';

test('a whole night: plugged in at 18:10, charged in the two cheapest hours, ready by 07:00', async () => {
  const { world, home, charger } = await evening({ strategy: readyBy7() });
  const writesAtPairing = profilesOf(charger).length;
  charger.plugIn(1, { maxKw: 10 });
  await world.settle();
  expect(await charger.shown()).toMatchObject({
    state: 'suspended',
    action: 'start',
    plan: {
      outlook: 'waitingForPrice',
      target: { cost: 1.3, shortfallKwh: 0, provisional: false },
    },
  });

  await world.runUntil('2027-01-13T02:30', 30 * MINUTE);
  expect(await charger.shown()).toMatchObject({
    state: 'charging',
    currentKw: 10,
    action: 'stop',
    plan: { outlook: 'forTarget' },
  });
  expect(await home.sessions()).toMatchObject([{ status: 'active', energyKwh: 5, cost: 0.35 }]);

  await world.runUntil('2027-01-13T07:00', 30 * MINUTE);
  charger.unplug(1);
  await world.settle();
  expect(chargedDuring(charger)).toEqual(['02:00–04:00']);
  // 10 kWh at 0.07 and 10 at 0.06, against 20 kWh at the evening's 0.25.
  expect(await home.sessions()).toMatchObject([
    {
      status: 'completed',
      energyKwh: 20,
      cost: 1.3,
      baselineCost: 5,
      savings: 3.7,
      incomplete: false,
    },
  ]);
  expect(callsOf(charger, 'RemoteStopTransaction')).toEqual([]);
  expect(profilesOf(charger).length - writesAtPairing).toBeLessThanOrEqual(4);
});

test.each([
  { hours: 23, start: '2027-03-27T18:10+01:00', end: '2027-03-28T07:00+02:00' },
  { hours: 25, start: '2027-10-30T18:10+02:00', end: '2027-10-31T07:00+01:00' },
])(
  'on a day of $hours hours the car is ready at 07:00 by the clock on the wall',
  async ({ start, end }) => {
    const everCheaper = (instant: number) => 200 - Math.floor((instant - at(start)) / HOUR);
    const { world, charger } = await evening({ start, prices: everCheaper, strategy: readyBy7() });
    charger.plugIn(1, { maxKw: 10 });
    await world.runUntil(at(end) + HOUR, 30 * MINUTE);
    expect(chargedDuring(charger)).toEqual(['05:00–07:00']);
    expect(charger.kwh()).toBeCloseTo(20);
  },
);

test('negative prices are charged under a limit of 0, and pay the driver', async () => {
  const prices = (instant: number) => ({ '01:00': -150, '02:00': -50 })[clock(instant)] ?? 100;
  const { world, home, charger } = await evening({
    prices,
    strategy: { mode: 'priceLimit', priceLimit: 0 },
  });
  charger.plugIn(1, { maxKw: 10 });
  await world.runUntil('2027-01-13T07:00', 30 * MINUTE);
  expect(chargedDuring(charger)).toEqual(['01:00–03:00']);
  expect(await home.sessions()).toMatchObject([{ cost: -1, baselineCost: 3, savings: 4 }]);
});

test('when the feed never brings tomorrow, the car charges anyway and the driver is told once a day', async () => {
  const { world, home, charger } = await evening({
    start: '2027-01-12T12:00',
    strategy: readyBy7(),
  });
  world.feed.trouble = (response) => response.writeHead(500).end();
  await world.runUntil('2027-01-12T18:10', HOUR);
  charger.plugIn(1, { maxKw: 10, roomKwh: 30 });
  await world.settle();
  expect((await charger.shown()).plan.target).toMatchObject({ provisional: true, cost: null });

  await world.runUntil('2027-01-12T23:55', 30 * MINUTE);
  expect(await home.alerts()).toEqual(['pricesMissing']);
  await world.runUntil('2027-01-13T07:00', 30 * MINUTE);
  expect(chargedDuring(charger)).toEqual(['23:00–02:00']);
  expect(await home.alerts()).toEqual(['pricesMissing', 'pricesMissing']);
});

test('a morning plug-in is planned again when tomorrow is published', async () => {
  const { world, charger } = await evening({ start: '2027-01-12T09:00', strategy: readyBy7() });
  charger.plugIn(1, { maxKw: 10 });
  await world.runUntil('2027-01-12T13:05', HOUR);
  const { plan } = await charger.shown();
  expect(plan.target.provisional).toBe(false);
  expect(plan.slots.map((slot) => clock(slot.startsAt))).toEqual(['02:00']);
});

test.each(['link', 'server'])(
  'with the %s down from midnight to morning, the night costs the same',
  async (part) => {
    const { world, home, charger } = await evening({ strategy: readyBy7() });
    charger.plugIn(1, { maxKw: 10 });
    await world.runUntil('2027-01-13T00:00', HOUR);
    if (part === 'server') await world.restart(() => world.jumpTo(at('2027-01-13T06:30')));
    else {
      await charger.disconnect();
      await world.runUntil('2027-01-13T06:30', HOUR);
      expect((await charger.shown()).state).toBe('unknown');
      await charger.connect(world.url);
    }
    await world.runUntil('2027-01-13T07:00');
    charger.unplug(1);
    await world.settle();
    expect(chargedDuring(charger)).toEqual(['02:00–04:00']);
    expect(await home.sessions()).toMatchObject([{ energyKwh: 20, cost: 1.3, savings: 3.7 }]);
    expect(await home.alerts()).not.toContain('notReady');
  },
);

test('when time is short it charges at once, warns once and goes on past the deadline', async () => {
  const { world, home, charger } = await evening({
    start: '2027-01-13T06:00',
    strategy: readyBy7(),
  });
  charger.plugIn(1, { maxKw: 10 });
  await world.settle();
  expect((await world.takeMail(home.owner.email)).text).toContain('about 10 kWh short at 07:00');
  await world.runUntil('2027-01-13T10:00');
  expect(chargedDuring(charger)).toEqual(['06:00–08:00']);
  expect(await home.alerts()).toEqual(['notReady']);
});

test.each([
  { name: 'slower than stated', car: { maxKw: 7 }, targetKwh: 20 },
  { name: 'on one phase, though stated as three', car: { maxKw: 7.4, phases: 1 }, targetKwh: 18 },
])('a car that is $name still gets its target in time', async ({ car, targetKwh }) => {
  const { world, charger } = await evening({
    start: '2027-01-13T01:00',
    strategy: readyBy7(targetKwh),
  });
  charger.plugIn(1, car);
  await world.runUntil('2027-01-13T07:00', 30 * MINUTE);
  expect(charger.kwh()).toBeGreaterThan(targetKwh - 0.06);
  expect(charger.kwh()).toBeLessThan(targetKwh + 0.2);
  expect(profilesOf(charger).length).toBeLessThanOrEqual(25);
});

test('a car that fills before its target is a success, and raises no alert', async () => {
  const { world, home, charger } = await evening({
    start: '2027-01-13T01:00',
    strategy: readyBy7(20, 0.1),
  });
  charger.plugIn(1, { maxKw: 10, roomKwh: 8 });
  await world.runUntil('2027-01-13T08:00', 30 * MINUTE);
  expect((await charger.shown()).plan).toEqual({ outlook: 'full', slots: [], target: null });
  expect(await home.alerts()).toEqual([]);
});

test('two cars with one deadline on a 16 A fuse are both ready', async () => {
  const { world, charger } = await evening({
    location: { mainFuseAmps: 16 },
    strategy: readyBy7(30),
  });
  charger.plugIn(1, { maxKw: 10 });
  await world.runUntil('2027-01-12T22:40', 30 * MINUTE);
  charger.plugIn(2, { maxKw: 10 });
  await world.runUntil('2027-01-13T07:00', 30 * MINUTE);
  expect(charger.kwh(1)).toBeCloseTo(30, 1);
  expect(charger.kwh(2)).toBeCloseTo(30, 1);
});

test('a schedule runs across midnight', async () => {
  const { world, charger } = await evening({
    strategy: { mode: 'scheduled', scheduleStart: '23:30', scheduleEnd: '01:15' },
  });
  charger.plugIn(1, { maxKw: 10 });
  await world.runUntil('2027-01-13T07:00', 30 * MINUTE);
  expect(chargedDuring(charger)).toEqual(['23:30–01:15']);
});

test('solar charging follows the forecast, on one phase while the sun is weak', async () => {
  const strategy = { mode: 'solar', pvKwp: 12, pvTilt: 35, pvAzimuth: 180, minGridKw: 0 };
  const { world, home, charger } = await evening({
    start: '2027-06-15T04:00+02:00',
    location: { lat: 59.3, lon: 18.1 },
    strategy,
  });
  const { solarDay } = await home.owner.post(`${home.path}/strategy/preview`, strategy);
  charger.plugIn(1, { maxKw: 10, roomKwh: 100 });
  await world.runUntil('2027-06-15T08:30+02:00', 30 * MINUTE);
  expect((await charger.shown()).phaseAmps.map(Boolean)).toEqual([true, false, false]);
  await world.runUntil('2027-06-15T12:30+02:00', 30 * MINUTE);
  expect((await charger.shown()).phaseAmps.map(Boolean)).toEqual([true, true, true]);
  await world.runUntil('2027-06-15T23:00+02:00', 30 * MINUTE);
  expect(charger.kwh()).toBeCloseTo(solarDay.solarKwh, 0);
  expect(await home.owner.get(`${home.path}/solar-forecast`)).toHaveLength(8760);
});

test('an ordinary week with the plan under the limit sends no notification', async () => {
  const { world, home, charger } = await evening({
    prices: nightPrices,
    strategy: readyBy7(20, 0.1),
    charger: { sampleSeconds: 1800 },
  });
  for (let day = 0; day < 7; day++) {
    charger.plugIn(1, { maxKw: 10, roomKwh: 12 + 3 * day });
    await world.runUntil(at('2027-01-13T07:20') + day * DAY, HOUR);
    charger.unplug(1);
    await world.runUntil(at('2027-01-13T18:10') + day * DAY, 6 * HOUR);
  }
  expect((await home.sessions()).map((session) => session.energyKwh)).toEqual([
    30, 27, 24, 21, 18, 15, 12,
  ]);
  expect(await home.alerts()).toEqual([]);
  expect(world.mailbox.mails).toEqual([]);
  expect(profilesOf(charger).length).toBeLessThanOrEqual(7 * 10);
});
