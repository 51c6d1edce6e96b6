import { and, eq } from 'drizzle-orm';
import type { StationConnector } from '../chargers/stations';
import { updateConnector, updateMeter } from '../chargers/updates';
import type { Context } from '../context';
import { batchByKey } from '../db/batching';
import { anyOf } from '../db/database';
import { cars, type CarRow, type LocationRow } from '../db/schema';
import { Refusal } from '../http/refusal';

const loadByOwner = batchByKey(
  (db, ownerIds) =>
    db.select().from(cars).where(anyOf(cars.ownerId, ownerIds)).orderBy(cars.createdAt, cars.make),
  (car) => car.ownerId,
);

export const listCars = ({ db }: Context, ownerId: string) => loadByOwner(db, ownerId);

/** The cars that charge at a location are its owner's. */
export async function carAt(
  { db }: Context,
  { ownerId }: LocationRow,
  carId: string | null,
): Promise<CarRow | null> {
  if (carId === null) return null;
  const [car] = await db
    .select()
    .from(cars)
    .where(and(eq(cars.id, carId), eq(cars.ownerId, ownerId)));
  if (!car) throw new Refusal('notFound', 'carId');
  return car;
}

/** What was learnt of the last car's pace is forgotten. Call it with the location locked. */
export async function assignCar(
  context: Context,
  connector: StationConnector,
  carId: string | null,
) {
  const { sessionId, station } = connector;
  if (connector.carId === carId) return;
  await updateConnector(context, connector, { carId });
  await updateMeter(context, connector, { takesKw: null, takesPhases: null });
  if (sessionId)
    context.announce({ about: 'session', locationId: station.locationId, id: sessionId });
}
