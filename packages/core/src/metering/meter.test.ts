import { expect, test } from 'vitest';
import { MINUTE } from '../time';
import { blankMeter, meterAfterStart, resetMeterAfterUnplug, takeReading } from './meter';

/** The meter after `minutes` of drawing `powerKw` under an offer of 16 A on `offeredPhases`. */
function simulateDraw({ minutes, powerKw, offeredPhases = 3, takesPhases = null }: any) {
  const setting: any = {
    supply: { mainFuseAmps: 25, phases: 3, voltage: 230 },
    held: [{ from: 0, amps: 16, phases: offeredPhases }],
    ratedKw: 11,
  };
  let meter = meterAfterStart({ ...blankMeter, takesPhases }, { at: 0, registerWh: 0 });
  for (let minute = 1; minute <= minutes; minute++) {
    const at = minute * MINUTE;
    meter = takeReading(
      meter,
      { at, registerWh: (powerKw * 1000 * minute) / 60, powerKw, phaseAmps: null },
      setting,
      at,
    );
  }
  return meter;
}

test('a three-phase car that is offered one phase is still a three-phase car', () => {
  expect(
    simulateDraw({ minutes: 10, powerKw: 3.68, offeredPhases: 1, takesPhases: 3 }).takesPhases,
  ).toBe(3);
});

test('after a single-phase car, the next is planned at its power but offered three phases', () => {
  const meter = simulateDraw({ minutes: 120, powerKw: 3.68 });
  expect(meter.takesPhases).toBe(1);
  expect(resetMeterAfterUnplug(meter)).toMatchObject({ takesPhases: null, takesKw: 3.68 });
});

test('a short, slow top-up does not lower the power of the next plan', () => {
  expect(resetMeterAfterUnplug(simulateDraw({ minutes: 5, powerKw: 1.2 })).takesKw).toBeNull();
});
