import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { locations, type LocationRow } from '../db/schema';
import { orNotFound } from '../http/refusal';

export async function loadLocation({ db }: Context, id: string): Promise<LocationRow> {
  const [location] = await db.select().from(locations).where(eq(locations.id, id));
  return orNotFound(location);
}

export const coordinatesOf = ({ lat, lon }: LocationRow) =>
  lat === null || lon === null ? null : { lat, lon };
