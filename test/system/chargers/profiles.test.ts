import { HOUR, MINUTE } from '@lowtide/core';
import { expect, test } from 'vitest';
import { callsOf, chargedDuring, clock, evening, profilesOf, readyBy7 } from '../../support/night';

const periodsOf = (profile) => profile.chargingSchedule.chargingSchedulePeriod;
const twoCheapSpells = (at: number) => ({ '19:00': 10, '21:00': 10 })[clock(at)] ?? 100;
const underLimit = { mode: 'priceLimit', priceLimit: 0.1 };

/** An 11 kW car on a charger of one connector with the given habits. */
async function pluggedInto(habits, more = {}) {
  const setup = await evening({
    car: { maxChargeKw: 11.04 },
    strategy: { mode: 'immediate' },
    charger: { connectors: 1, maxKw: 11.04, sampleSeconds: 60, ...habits },
    ...more,
  });
  setup.charger.plugIn(1, { maxKw: 11.04, roomKwh: 500 });
  await setup.world.settle();
  return setup;
}

async function drawAfterLowering({ world, home, charger }) {
  await home.owner.patch(`/chargers/${charger.id}`, { maxKw: 6.9 });
  await world.runFor(10 * MINUTE, MINUTE);
  return (await charger.shown()).currentKw;
}

test('the first form is a default profile at level 0, absolute, in amps and backdated a minute', async () => {
  const setup = await pluggedInto({ refusesProfile: (it) => it.stackLevel > 0 });
  expect(await drawAfterLowering(setup)).toBe(6.9);
  expect(profilesOf(setup.charger).at(-1)).toMatchObject({
    chargingProfilePurpose: 'TxDefaultProfile',
    chargingProfileKind: 'Absolute',
    chargingSchedule: {
      chargingRateUnit: 'A',
      startSchedule: '2027-01-12T17:09:00.000Z',
      chargingSchedulePeriod: [{ limit: 10 }],
    },
  });
  expect(callsOf(setup.charger, 'RemoteStartTransaction')).toEqual([
    { connectorId: 1, idTag: 'LOWTIDE' },
  ]);
});

test('a day of alternating hours fits 16 periods and 25 writes', async () => {
  const { world, charger } = await pluggedInto(
    {
      sampleSeconds: 900,
      configuration: { ChargingScheduleMaxPeriods: '' },
      refusesProfile: (it) =>
        it.chargingProfileKind !== 'Absolute' || it.transactionId || periodsOf(it).length > 16,
    },
    { prices: (at) => ((at / HOUR) % 2 ? 10 : 100), strategy: underLimit },
  );
  await world.runUntil('2027-01-13T18:10', HOUR);
  expect(charger.kwh()).toBeCloseTo(12 * 11.04);
  expect(profilesOf(charger).length).toBeLessThanOrEqual(25);
});

test.each([
  {
    habit: 'ignoresProfile',
    flaw: { chargingProfileKind: 'Absolute' },
    cure: { chargingProfileKind: 'Relative' },
  },
  {
    habit: 'refusesProfile',
    flaw: { chargingProfileKind: 'Absolute' },
    cure: { chargingProfileKind: 'Relative' },
  },
  {
    habit: 'ignoresProfile',
    flaw: { chargingProfilePurpose: 'TxDefaultProfile' },
    cure: { chargingProfilePurpose: 'TxProfile' },
  },
  {
    habit: 'refusesProfile',
    flaw: { chargingProfilePurpose: 'TxDefaultProfile' },
    cure: { chargingProfilePurpose: 'TxProfile' },
  },
])('a charger that $habit with $flaw gets $cure from then on', async ({ habit, flaw, cure }) => {
  const [[key, value]] = Object.entries(flaw);
  const setup = await pluggedInto({ [habit]: (profile) => profile[key] === value });
  const { home, charger } = setup;
  expect(await drawAfterLowering(setup)).toBe(6.9);

  charger.received.length = 0;
  await home.choose({ mode: 'priceLimit', priceLimit: -1 });
  expect(await charger.shown()).toMatchObject({ state: 'suspended', currentKw: 0 });
  await home.choose({ mode: 'immediate' });
  expect((await charger.shown()).state).toBe('charging');
  expect(profilesOf(charger)).toMatchObject([cure, cure]);
});

test('where a limit of 0 W ends the transaction, the session goes on in a second one', async () => {
  const { world, home, charger } = await pluggedInto(
    {
      zeroEndsTransaction: true,
      configuration: { ChargingScheduleAllowedChargingRateUnit: 'power' },
    },
    { start: '2027-01-12T19:30', prices: twoCheapSpells, strategy: underLimit },
  );
  await world.runUntil('2027-01-12T21:30', 10 * MINUTE);
  expect(chargedDuring(charger)).toEqual(['19:30–20:00', '21:00–21:30']);
  expect(callsOf(charger, 'RemoteStartTransaction')).toHaveLength(2);
  expect(profilesOf(charger).at(-1).chargingSchedule.chargingRateUnit).toBe('W');
  expect(await home.sessions()).toMatchObject([{ status: 'active', energyKwh: 11.04 }]);
  expect(await home.alerts()).toEqual([]);
});

test.each([
  {
    name: 'lists no smart charging',
    habits: { configuration: { SupportedFeatureProfiles: 'Core, Reservation' } },
  },
  { name: 'refuses every profile', habits: { refusesProfile: () => true } },
])('a charger that $name is stopped and started, within one session', async ({ habits }) => {
  const { world, home, charger } = await pluggedInto(habits, {
    prices: twoCheapSpells,
    strategy: underLimit,
  });
  await world.runUntil('2027-01-12T21:30', 10 * MINUTE);
  expect(chargedDuring(charger)).toEqual(['19:00–20:00', '21:00–21:30']);
  expect(await charger.view()).toMatchObject({
    supports: { powerLimit: false },
    connectors: [{ allocatedAmps: 16 }],
  });
  expect(await home.sessions()).toMatchObject([{ status: 'active', energyKwh: 16.56 }]);
});

test('after a spell of refusals, the next car gets limits again', async () => {
  const { world, charger } = await evening({
    location: { mainFuseAmps: 16 },
    strategy: { mode: 'immediate' },
    charger: { connectors: 1, refusesProfile: () => true },
  });
  charger.plugIn(1);
  await world.runFor(MINUTE);
  expect(await charger.shown()).toMatchObject({
    state: 'preparing',
    plan: { outlook: 'tooStrongForFuse' },
  });
  charger.habits.refusesProfile = undefined;
  charger.unplug(1);
  charger.plugIn(1);
  await world.runFor(MINUTE);
  expect(await charger.shown()).toMatchObject({ state: 'charging', allocatedAmps: 14.4 });
});

test('when a Start after a Stop is refused, the driver is asked to replug', async () => {
  const { world, home, charger } = await pluggedInto({ refusesRestart: true });
  await world.runFor(10 * MINUTE);
  await charger.command('stop');
  await world.runFor(5 * MINUTE);
  expect((await charger.command('start')).status).toBe('rejected');
  expect(await charger.shown()).toMatchObject({
    state: 'finishing',
    plan: { outlook: 'needsReplug' },
  });
  expect(await home.sessions()).toMatchObject([{ status: 'completed', energyKwh: 1.84 }]);
});

test('a car that sleeps through the pause gets one more offer, and its driver one warning in time', async () => {
  const { world, home, charger } = await evening({
    start: '2027-01-13T01:00',
    strategy: readyBy7(20, 0.1),
  });
  charger.plugIn(1, { asleep: true });
  await world.runUntil('2027-01-13T02:09');
  expect(await home.alerts()).toEqual([]);
  await world.runUntil('2027-01-13T02:10');
  expect(charger.connector(1).statusAt(world.now())).toBe('SuspendedEVSE');
  await world.runUntil('2027-01-13T02:15');
  expect((await charger.shown()).plan.outlook).toBe('carAsleep');
  expect(await home.alerts()).toEqual(['notReady']);
  await world.runUntil('2027-01-13T07:30', 30 * MINUTE);
  expect(await home.alerts()).toEqual(['notReady']);
});
