/** Generated spot prices with a realistic shape. The same area and hour always give the same price. */
import { priceAreas } from '@lowtide/contract';
import { DAY, HOUR, hoursOf, publishedUntil, round, wallClock, type Interval } from '@lowtide/core';
import type { Feeds } from '@lowtide/server/prices/feeds';
import type { Quote } from '@lowtide/server/prices/quotes';
import { hashToFraction } from './seeded-random';

/** Relative price for each local hour: a night trough, a morning peak and an evening peak. */
const HOURLY_SHAPE = [
  0.62, 0.52, 0.44, 0.4, 0.47, 0.64, 1.0, 1.5, 1.68, 1.45, 1.22, 1.1, 1.02, 0.98, 1.04, 1.22, 1.55,
  1.95, 2.05, 1.72, 1.35, 1.08, 0.88, 0.72,
];

const SAMPLE_RATES = { SEK: 11.2, NOK: 11.7, DKK: 7.46, PLN: 4.3, CZK: 25, CHF: 0.94, RON: 5 };

/** Varies smoothly between 0 and 1 from one day to the next, as wind does. */
function getWeatherFactor(area: string, at: number): number {
  const dayIndex = Math.floor(at / DAY);
  const dayFraction = at / DAY - dayIndex;
  return (
    hashToFraction(area, dayIndex) * (1 - dayFraction) +
    hashToFraction(area, dayIndex + 1) * dayFraction
  );
}

function getSamplePrice(area: string, at: number): number {
  const localDate = new Date(wallClock(at, 'Europe/Brussels'));
  const hour = localDate.getUTCHours();
  const winterFactor = Math.cos((localDate.getUTCMonth() / 6) * Math.PI);
  const dailyMean = (68 + 22 * winterFactor) * (0.55 + getWeatherFactor(area, at));
  const solarDip = Math.max(0, -winterFactor) * Math.max(0, 48 - 11 * Math.abs(hour - 13));
  const noise = (hashToFraction(area, at / HOUR) - 0.5) * 9;
  return round(dailyMean * (HOURLY_SHAPE[hour] ?? 1) - solarDip + noise, 2);
}

/** `overrides` maps the start of an hour to its price in EUR/MWh, for every area. */
export function generateQuotes(
  area: string,
  span: Interval,
  overrides?: Map<number, number>,
): Quote[] {
  return hoursOf(span).map((hour) => ({
    ...hour,
    euroPerMwh: overrides?.get(hour.from) ?? getSamplePrice(area, hour.from),
  }));
}

export function createSampleFeeds(overrides: Map<number, number>): Feeds {
  return {
    areas: priceAreas.map(({ code }) => code),
    prices: (area, { from, to }) => {
      const published = { from, to: Math.min(to, publishedUntil(Date.now())) };
      return Promise.resolve(generateQuotes(area, published, overrides));
    },
    rates: () =>
      Promise.resolve(
        Object.entries(SAMPLE_RATES).map(([currency, perEuro]) => ({ currency, perEuro })),
      ),
  };
}
