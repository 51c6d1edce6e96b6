import { expect, test } from 'vitest';
import { cheapestWindow, toPrice, withinLimit } from './prices';
import { HOUR, toIso } from './time';

const buildPrices = (pricesPerMwh: (number | null)[]) =>
  pricesPerMwh.flatMap((pricePerMwh, hour) =>
    pricePerMwh === null ? [] : toPrice({ startsAt: toIso(hour * HOUR), pricePerMwh }, 0.05),
  );

test('0.07 plus a fee of 0.05 is within a limit of 0.12', () => {
  expect(withinLimit(buildPrices([70])[0].pricePerKwh, 0.12)).toBe(true);
});

test('the cheapest window may start inside an hour', () => {
  expect(cheapestWindow(buildPrices([90, 40, 10, 90]), 0, 1.5 * HOUR)).toEqual({
    from: 1.5 * HOUR,
    to: 3 * HOUR,
    pricePerKwh: 0.07,
  });
});

test('the cheapest window never spans a missing price', () => {
  expect(cheapestWindow(buildPrices([0, null, 50, 50]), 0, 2 * HOUR)?.from).toBe(2 * HOUR);
});

test('the cheapest window is never in the past', () => {
  expect(cheapestWindow(buildPrices([0, 50, 50]), HOUR, HOUR)?.from).toBe(HOUR);
});
