import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../numbers';
import { contains, fromIsoSpan, HOUR, MINUTE, overlapMs } from '../time';
import { decide } from './decide';
import { idleConnector, soundCharger } from './preview';

const READY_AT = Date.parse('2027-01-13T07:00Z');
const AVAILABLE_KW = (16 * 230 * 3 * 0.9) / 1000;

const nightArbitrary = fc.record({
  minutesLeft: fc.integer({ min: 20, max: 12 * 60 }),
  /** The target, as a percentage of what an equal share can deliver in time. */
  targetPercent: fc.integer({ min: 10, max: 100 }),
  carPowers: fc.tuple(fc.constantFrom(7.4, 11, 22), fc.constantFrom(7.4, 11, 22)),
  priceCents: fc.array(fc.integer({ min: -5, max: 40 }), { minLength: 24, maxLength: 24 }),
});

/** Plans two cars with one deadline on a 3×16 A fuse. */
function planNight({ minutesLeft, targetPercent, carPowers, priceCents }) {
  const now = READY_AT - minutesLeft * MINUTE;
  const targetKwh = ((AVAILABLE_KW / 2) * (minutesLeft / 60) * targetPercent) / 100;
  const { connectors } = decide(
    {
      supply: { mainFuseAmps: 16, phases: 3, voltage: 230 },
      timeZone: 'UTC',
      coordinates: null,
      strategy: { mode: 'priceLimit', priceLimit: 0.1, readyBy: '07:00', targetKwh, savedAt: 0 },
      prices: priceCents.map((cents, index) => ({
        from: READY_AT + (index - 12) * HOUR,
        to: READY_AT + (index - 11) * HOUR,
        pricePerKwh: cents / 100,
      })),
      chargers: carPowers.map((maxChargeKw, index) => ({
        ...soundCharger,
        maxKw: 22,
        connectors: [
          {
            ...idleConnector,
            id: `connector-${index}`,
            status: 'preparing',
            pluggedInAt: now,
            car: { maxChargeKw, phases: 3 },
          },
        ],
      })),
    },
    now,
  );
  return { targetKwh, slotsByCar: connectors.map(({ plan }) => plan.slots.map(fromIsoSpan)) };
}

test('two cars are both ready whenever equal shares can deliver both targets', () => {
  fc.assert(
    fc.property(nightArbitrary, (night) => {
      const { targetKwh, slotsByCar } = planNight(night);
      for (const slots of slotsByCar) {
        const plannedKwh = sum(
          slots.map((slot) => (slot.kw * overlapMs(slot, { from: 0, to: READY_AT })) / HOUR),
        );
        expect(plannedKwh).toBeGreaterThan(targetKwh - 0.01);
      }
    }),
  );
});

test('the plans of two cars never exceed the available power together', () => {
  fc.assert(
    fc.property(nightArbitrary, (night) => {
      const slots = planNight(night).slotsByCar.flat();
      for (const { from } of slots) {
        expect(sum(slots.filter((slot) => contains(slot, from)).map(({ kw }) => kw))).toBeLessThan(
          AVAILABLE_KW + 0.001,
        );
      }
    }),
  );
});

/** Decides for one plugged-in car in Immediate mode. */
function decideForCar(chargerFacts, connectorFacts = {}, mainFuseAmps = 16) {
  const connector = { ...idleConnector, status: 'preparing', pluggedInAt: 0, ...connectorFacts };
  return decide(
    {
      supply: { mainFuseAmps, phases: 3, voltage: 230 },
      timeZone: 'UTC',
      coordinates: null,
      strategy: { mode: 'immediate', savedAt: 0 },
      prices: [],
      chargers: [{ ...soundCharger, maxKw: 11, ...chargerFacts, connectors: [connector] }],
    },
    HOUR,
  ).connectors[0];
}

test('a charger that only takes a TxProfile is not started if its full current exceeds the fuse', () => {
  expect(decideForCar({ maxKw: 22, profileForm: 'transaction', formAcceptedAt: 0 })).toMatchObject({
    action: null,
    plan: { outlook: 'tooStrongForFuse' },
  });
});

test('a 7.4 kW charger that takes no limit counts as 32 A on one phase', () => {
  expect(decideForCar({ maxKw: 7.4, profileForm: 'none' }).action).toBeNull();
});

test('Start opens a transaction for a car that was full', () => {
  const pendingAction = { kind: 'start', at: HOUR, byDriver: true, released: false };
  expect(
    decideForCar({ profileForm: 'none' }, { fullness: 'full', pendingAction }, 25).action,
  ).toBe('start');
});

test('SuspendedEV just before a pause is accepted does not mean that the car is full', () => {
  const held = [
    { from: 0, amps: 14.4, phases: 3 },
    { from: HOUR, amps: 0, phases: 3 },
  ];
  const meter = { ...idleConnector.meter, drewAt: HOUR - MINUTE };
  expect(
    decideForCar(
      {},
      { status: 'suspendedByCar', statusAt: HOUR - 1000, transactionStartedAt: 0, held, meter },
    ).fullness,
  ).toBeNull();
});
