import { Car, CarInput, CarPatch } from '@lowtide/contract';
import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { replanLocations } from '../charging/changes';
import { transact, type Context } from '../context';
import { theRow } from '../db/database';
import { cars, chargers, connectors, locations } from '../db/schema';
import { memberOf, ownerOf, signedIn } from '../http/access';
import { noContent, params, type Api, type RouteContext } from '../http/api';
import { orNotFound } from '../http/refusal';
import { loadLocation } from '../locations/locations';
import { listCars } from './cars';

export function carRoutes(api: Api, context: RouteContext) {
  /** A car's power shapes the plan wherever its owner charges. */
  const changeCars = <Result>(ownerId: string, work: (inside: Context) => Promise<Result>) =>
    transact(context, async (inside) => {
      await replanLocations(inside, eq(locations.ownerId, ownerId));
      inside.announce({ about: 'account', userId: ownerId });
      return work(inside);
    });

  api.get(
    '/cars',
    { config: signedIn, schema: { summary: 'Own cars', response: { 200: z.array(Car) } } },
    ({ caller }) => listCars(context, caller.userId),
  );

  api.get(
    '/locations/:id/cars',
    {
      config: memberOf('location'),
      schema: {
        summary: "The cars of the location's owner",
        params,
        response: { 200: z.array(Car) },
      },
    },
    async ({ params }) => listCars(context, (await loadLocation(context, params.id)).ownerId),
  );

  api.post(
    '/cars',
    { config: signedIn, schema: { summary: 'Add a car', body: CarInput, response: { 201: Car } } },
    async ({ caller: { userId: ownerId }, body }, reply) => {
      const added = await changeCars(ownerId, async ({ db, now }) => {
        const owned = await db.$count(cars, eq(cars.ownerId, ownerId));
        const car = theRow(
          await db
            .insert(cars)
            .values({ ...body, ownerId, createdAt: now() })
            .returning(),
        );
        if (owned > 0) return car;
        // The first car is taken to be the one at every connector.
        const ownChargers = db
          .select({ id: chargers.id })
          .from(chargers)
          .innerJoin(locations, eq(locations.id, chargers.locationId))
          .where(eq(locations.ownerId, ownerId));
        await db
          .update(connectors)
          .set({ carId: car.id })
          .where(inArray(connectors.chargerId, ownChargers));
        return car;
      });
      return reply.code(201).send(added);
    },
  );

  api.patch(
    '/cars/:id',
    {
      config: ownerOf('car'),
      schema: { summary: 'Change a car', params, body: CarPatch, response: { 200: Car } },
    },
    async ({ caller: { userId: ownerId }, params, body }) => {
      const [car] = await changeCars(ownerId, ({ db }) =>
        db
          .update(cars)
          .set({ ...body, ownerId })
          .where(eq(cars.id, params.id))
          .returning(),
      );
      return orNotFound(car);
    },
  );

  api.delete(
    '/cars/:id',
    {
      config: ownerOf('car'),
      schema: { summary: 'Delete a car; its sessions keep its name', params, response: noContent },
    },
    async ({ caller, params }, reply) => {
      await changeCars(caller.userId, ({ db }) => db.delete(cars).where(eq(cars.id, params.id)));
      return reply.code(204).send();
    },
  );
}
