/** A typical sky and air, from latitude and season alone. The figures suit Europe best. */
import { pairs } from '../numbers';

/** The yearly mean share of sunlight that gets through the atmosphere, by degrees of latitude. */
const CLEARNESS = [
  { lat: 0, index: 0.53 },
  { lat: 25, index: 0.61 },
  { lat: 38, index: 0.6 },
  { lat: 41, index: 0.585 },
  { lat: 45, index: 0.51 },
  { lat: 50, index: 0.435 },
  { lat: 54, index: 0.415 },
  { lat: 60, index: 0.425 },
  { lat: 90, index: 0.25 },
];

const CLEARNESS_BANDS = pairs(CLEARNESS);

/** 1 at the height of summer and -1 in the depth of winter. */
const summerness = (lat: number, dayOfYear: number, peakDay: number) =>
  Math.sign(lat) * Math.cos((2 * Math.PI * (dayOfYear - peakDay)) / 365);

export function clearnessIndex(lat: number, dayOfYear: number): number {
  const degrees = Math.abs(lat);
  const [yearly = 0] = CLEARNESS_BANDS.filter(([, to]) => degrees <= to.lat).map(
    ([from, to]) =>
      from.index + ((to.index - from.index) * (degrees - from.lat)) / (to.lat - from.lat),
  );
  return yearly + 0.075 * Math.min(1, degrees / 50) ** 2 * summerness(lat, dayOfYear, 180);
}

/** The scattered share of daylight, by Erbs, Klein and Duffie's correlation for monthly means (1982). */
export const diffuseShare = (clearness: number) =>
  Math.min(1, 1.311 - 3.022 * clearness + 3.427 * clearness ** 2 - 1.821 * clearness ** 3);

export function daytimeCelsius(lat: number, dayOfYear: number): number {
  const degrees = Math.abs(lat);
  const yearly = Math.min(29, 43 - 0.58 * degrees);
  return yearly + Math.min(10, degrees / 5) * summerness(lat, dayOfYear, 200);
}
