import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../numbers';
import { HOUR, MINUTE } from '../time';
import { energyTrace } from './energy-trace';
import { getAveragePrice, valueSession } from './valuation';

const IMPOSSIBLE_KW = 26;

const buildPrices = (values: number[], start = 0) =>
  values.map((pricePerKwh, index) => ({
    from: start + index * HOUR,
    to: start + (index + 1) * HOUR,
    pricePerKwh,
  }));

/** `registers` maps minutes from `start` to Wh. Its first entry starts the transaction, and its last stops it. */
function valueRegisters(registers: Record<number, number>, hourlyPrices: number[], start = 0) {
  const [first, ...readings] = Object.entries(registers).map(([minute, registerWh]) => ({
    at: start + Number(minute) * MINUTE,
    registerWh,
    powerKw: null,
  }));
  const last = readings.pop()!;
  const trace = energyTrace(
    [
      {
        startedAt: first.at,
        meterStartWh: first.registerWh,
        stoppedAt: last.at,
        meterStopWh: last.registerWh,
        readings,
      },
    ],
    IMPOSSIBLE_KW,
  );
  return valueSession(
    trace,
    { pluggedInAt: first.at, fullPowerKw: 10 },
    buildPrices(hourlyPrices, start),
  );
}

test('savings are the baseline less the cost', () => {
  expect(valueRegisters({ 0: 0, 60: 0, 120: 10_000 }, [0.18, 0.1])).toMatchObject({
    cost: 1,
    baselineCost: 1.8,
    savings: 0.8,
  });
});

test('a reading that spans an hour boundary is split by time', () => {
  expect(valueRegisters({ 50: 0, 80: 3000 }, [0.3, 0.1]).hours).toMatchObject([
    { energyKwh: 1, cost: 0.3 },
    { energyKwh: 2, cost: 0.2 },
  ]);
});

test('with no readings the energy is spread evenly from start to stop', () => {
  expect(valueRegisters({ 0: 500, 180: 9500 }, [0.3, 0.2, 0.1]).cost).toBe(1.8);
});

test('negative prices give a negative cost', () => {
  expect(valueRegisters({ 0: 0, 60: 0, 120: 10_000 }, [0.02, -0.05])).toMatchObject({
    cost: -0.5,
    savings: 0.7,
  });
});

test('a session that cost more than its baseline saves 0', () => {
  expect(valueRegisters({ 0: 0, 60: 0, 120: 10_000 }, [0.1, 0.25])).toMatchObject({
    cost: 2.5,
    baselineCost: 1,
    savings: 0,
  });
});

test('a missing price is not counted as 0 in the savings', () => {
  expect(valueRegisters({ 0: 0, 60: 0, 120: 10_000 }, [0.18])).toMatchObject({
    pricesMissing: true,
    savings: 0,
    hours: [{ cost: null }],
  });
});

test.each([
  ['23-hour', '2027-03-27T22:00+01:00', '2027-03-28T06:00+02:00', 7, 1.4],
  ['25-hour', '2027-10-30T22:00+02:00', '2027-10-31T06:00+01:00', 9, 1.8],
])(
  '2 kW from 22:00 to 06:00 into a %s day is billed for its real hours',
  (_name, from, to, hourCount, expectedCost) => {
    const minutes = (Date.parse(to) - Date.parse(from)) / MINUTE;
    const { hours, cost } = valueRegisters(
      { 0: 0, [minutes]: hourCount * 2000 },
      Array(10).fill(0.1),
      Date.parse(from),
    );
    expect([hours.length, cost]).toEqual([hourCount, expectedCost]);
  },
);

const transactionArbitrary = fc
  .array(fc.record({ minutes: fc.integer({ min: 1, max: 90 }), watts: fc.nat(11_000) }), {
    minLength: 1,
    maxLength: 20,
  })
  .map((steps) => {
    let at = 0;
    let registerWh = 5_000_000;
    const readings = steps.map(({ minutes, watts }) => {
      at += minutes * MINUTE;
      registerWh += Math.round((watts * minutes) / 60);
      return { at, registerWh, powerKw: watts / 1000 };
    });
    return {
      startedAt: 0,
      meterStartWh: 5_000_000,
      stoppedAt: at,
      meterStopWh: registerWh,
      readings,
    };
  });
const pricesArbitrary = fc
  .array(
    fc.integer({ min: -2000, max: 9000 }).map((price) => price / 10_000),
    { minLength: 40, maxLength: 40 },
  )
  .map((values) => buildPrices(values));

test('the hours add up to the session, to the watt-hour and the cent', () => {
  fc.assert(
    fc.property(transactionArbitrary, pricesArbitrary, (transaction, prices) => {
      const { hours, cost } = valueSession(
        energyTrace([transaction], IMPOSSIBLE_KW),
        { pluggedInAt: 0, fullPowerKw: 11 },
        prices,
      );
      expect(sum(hours.map((hour) => Math.round(hour.energyKwh * 1000)))).toBe(
        transaction.meterStopWh - transaction.meterStartWh,
      );
      expect(sum(hours.map((hour) => Math.round(hour.cost! * 100)))).toBe(Math.round(cost * 100));
    }),
  );
});

test('repeated and reordered readings change nothing', () => {
  fc.assert(
    fc.property(transactionArbitrary, fc.gen(), (transaction, generate) => {
      const repeated = [...transaction.readings, ...transaction.readings];
      const readings = generate(fc.shuffledSubarray, repeated, { minLength: repeated.length });
      expect(energyTrace([{ ...transaction, readings }], IMPOSSIBLE_KW)).toEqual(
        energyTrace([transaction], IMPOSSIBLE_KW),
      );
    }),
  );
});

test('the average price is weighted by energy, and unaffected by rounding to cents', () => {
  const hours = [
    { startsAt: '2027-01-12T01:00:00.000Z', energyKwh: 0.15, pricePerKwh: 0.1, cost: 0.02 },
    { startsAt: '2027-01-12T02:00:00.000Z', energyKwh: 0.05, pricePerKwh: 0.2, cost: 0.01 },
  ];
  expect(getAveragePrice(hours)).toBe(0.125);
});
