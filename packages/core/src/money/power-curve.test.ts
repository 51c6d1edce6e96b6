import { expect, test } from 'vitest';
import { MINUTE } from '../time';
import { powerCurve } from './power-curve';

/** One reading a minute, each with the power of the minute before it. */
function buildTrace(kwByMinute: number[]) {
  let energyWh = 0;
  return [0, ...kwByMinute].map((powerKw, minute) => ({
    at: minute * MINUTE,
    energyWh: (energyWh += (powerKw * 1000) / 60),
    powerKw,
  }));
}
const repeatValue = (count: number, value: number) => Array(count).fill(value);
const getPowers = (trace) => powerCurve(trace, 11).curve.map(({ powerKw }) => powerKw);

test('a pause is drawn as zero', () => {
  expect(getPowers(buildTrace([11, 11, 0, 0, 6]))).toEqual([11, 0, 6, 0]);
});

test('missing readings are drawn as a gap', () => {
  const trace = buildTrace(repeatValue(60, 11));
  trace.splice(10, 40);
  expect(getPowers(trace)).toEqual([11, null, 11, 0]);
});

test('time charging and average power leave out pauses', () => {
  const trace = buildTrace([...repeatValue(30, 10), ...repeatValue(60, 0), ...repeatValue(30, 6)]);
  expect(powerCurve(trace, 11)).toMatchObject({ chargingSeconds: 3600, averageKw: 8, peakKw: 10 });
});

test('three noisy days are thinned without losing a one-minute step', () => {
  const kwByMinute = Array.from({ length: 3 * 24 * 60 }, (_, minute) => 10.8 + (minute % 2) * 0.4);
  kwByMinute[2000] = 4;
  expect(getPowers(buildTrace(kwByMinute))).toEqual([11, 4, 11, 0]);
});
