import { limits } from '@lowtide/contract';
import { clamp, roundPrice } from '@lowtide/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { locations, type LocationRow } from '../db/schema';
import { orNotFound } from '../http/refusal';
import { getEuroRate } from '../prices/store';

export async function loadLocation({ db }: Context, id: string): Promise<LocationRow> {
  const [location] = await db.select().from(locations).where(eq(locations.id, id));
  return orNotFound(location);
}

export const coordinatesOf = ({ lat, lon }: LocationRow) =>
  lat === null || lon === null ? null : { lat, lon };

/** Returns the location's strategy with its price limit restated in `currency`. */
export async function convertPriceLimit(context: Context, location: LocationRow, currency: string) {
  const { strategy } = location;
  const settings = strategy?.settings.priceLimit;
  if (!strategy || settings?.mode !== 'priceLimit' || currency === location.currency)
    return strategy;
  const factor =
    (await getEuroRate(context, currency)) / (await getEuroRate(context, location.currency));
  const priceLimit = clamp(
    roundPrice(settings.priceLimit * factor),
    limits.minPriceLimit,
    limits.maxPriceLimit,
  );
  return {
    ...strategy,
    settings: { ...strategy.settings, priceLimit: { ...settings, priceLimit } },
  };
}
