import { expect, test } from 'vitest';
import { sum } from '../numbers';
import { solarYear } from './forecast';

const getYear = (lat: number, lon: number, pvTilt: number, pvAzimuth: number) =>
  solarYear({ lat, lon, pvTilt, pvAzimuth, pvKwp: 1 });

// Long-term yields from PVGIS, © European Union, with 14% system losses.
test.each([
  ['Helsinki', 60.17, 24.94, 40, 180, 949],
  ['Berlin, facing east', 52.52, 13.41, 35, 90, 833],
  ['Barcelona', 41.39, 2.17, 30, 180, 1558],
])(
  'the annual yield in %s is within 10%% of the reference',
  (_site, lat, lon, tilt, azimuth, expectedKwh) => {
    expect(Math.abs(sum(getYear(lat, lon, tilt, azimuth)) / 1000 / expectedKwh - 1)).toBeLessThan(
      0.1,
    );
  },
);

test('polar night yields nothing', () => {
  expect(sum(getYear(69.65, 18.96, 40, 180).slice(-20 * 24))).toBe(0);
});

test('in the southern hemisphere, panels that face north yield most', () => {
  expect(sum(getYear(-33.87, 151.21, 30, 0))).toBeGreaterThan(
    1.3 * sum(getYear(-33.87, 151.21, 30, 180)),
  );
});

test.each([-90, -45, 0, 67, 90])(
  'at latitude %i every hour is between 0 and the rated power',
  (lat) => {
    expect(getYear(lat, 0, 90, 90).filter((watts) => !(watts >= 0 && watts <= 1000))).toEqual([]);
  },
);
