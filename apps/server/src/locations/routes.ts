import {
  findPriceArea,
  limits,
  Location,
  LocationInput,
  LocationPatch,
  type Role,
} from '@lowtide/contract';
import { toIso } from '@lowtide/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { lockUser } from '../accounts/users';
import { editLocation } from '../charging/changes';
import { transact } from '../context';
import { theRow } from '../db/database';
import { locations, memberships, type LocationRow } from '../db/schema';
import { ownerOf, signedIn } from '../http/access';
import { noContent, params, type Api, type RouteContext } from '../http/api';
import { Refusal } from '../http/refusal';
import { watchArea } from '../prices/polls';
import { offeredCurrencies } from '../prices/store';
import { deleteLocation } from './deletion';
import { convertPriceLimit, coordinatesOf, loadLocation } from './locations';

const locationView = (location: LocationRow, role: Role): Location => ({
  ...location,
  role,
  createdAt: toIso(location.createdAt),
});

/** Refuses what this server has no prices for, and gives what follows from the area. */
async function defaultsFor(context: RouteContext, priceArea: string, currency: string | undefined) {
  const area = findPriceArea(priceArea);
  const currencies = await offeredCurrencies(context);
  if (!area || !context.areas.includes(area.code))
    throw new Refusal('areaUnavailable', 'priceArea');
  if (currency && !currencies.includes(currency))
    throw new Refusal('currencyUnavailable', 'currency');
  const { country, timeZone } = area;
  return {
    country,
    timeZone,
    currency: currencies.includes(area.currency) ? area.currency : 'EUR',
  };
}

export function locationRoutes(api: Api, context: RouteContext) {
  api.get(
    '/locations',
    {
      config: signedIn,
      schema: {
        summary: 'Own and shared locations, oldest first',
        response: { 200: z.array(Location) },
      },
    },
    async ({ caller }) => {
      const rows = await context.db
        .select({ location: locations, role: memberships.role })
        .from(memberships)
        .innerJoin(locations, eq(locations.id, memberships.locationId))
        .where(eq(memberships.userId, caller.userId))
        .orderBy(memberships.createdAt, locations.name);
      return rows.map(({ location, role }) => locationView(location, role));
    },
  );

  api.post(
    '/locations',
    {
      config: signedIn,
      schema: { summary: 'Add a location', body: LocationInput, response: { 201: Location } },
    },
    async ({ caller: { userId }, body }, reply) => {
      const defaults = await defaultsFor(context, body.priceArea, body.currency);
      const created = await transact(context, async (inside) => {
        const { db, now, announce } = inside;
        const { email } = await lockUser(inside, userId);
        if (
          (await db.$count(locations, eq(locations.ownerId, userId))) >= limits.locationsPerOwner
        ) {
          throw new Refusal('tooManyLocations');
        }
        const location = theRow(
          await db
            .insert(locations)
            .values({ ...defaults, ...body, ownerId: userId, createdAt: now() })
            .returning(),
        );
        await db.insert(memberships).values({
          locationId: location.id,
          userId,
          role: 'owner',
          invitedEmail: email,
          createdAt: now(),
        });
        await watchArea(inside, location.priceArea);
        announce({ about: 'account', userId });
        return location;
      });
      context.poll();
      return reply.code(201).send(locationView(created, 'owner'));
    },
  );

  api.patch(
    '/locations/:id',
    {
      config: ownerOf('location'),
      schema: {
        summary: 'Change a location or its fuse',
        params,
        body: LocationPatch,
        response: { 200: Location },
      },
    },
    async ({ params: { id }, body }) => {
      const before = await loadLocation(context, id);
      const { priceArea = before.priceArea } = body;
      const { country, timeZone } = await defaultsFor(context, priceArea, body.currency);
      // The currency does not follow a new area, since the fee and the limit are stated in it.
      const moved = priceArea === before.priceArea ? {} : { country, timeZone };

      const changed = await editLocation(context, id, async (inside, current) => {
        const strategy = await convertPriceLimit(
          inside,
          current,
          body.currency ?? current.currency,
        );
        const location = theRow(
          await inside.db
            .update(locations)
            .set({ ...moved, ...body, priceArea, strategy })
            .where(eq(locations.id, id))
            .returning(),
        );
        if (location.strategy?.mode === 'solar' && !coordinatesOf(location))
          throw new Refusal('coordinatesRequired', 'lat');
        await watchArea(inside, priceArea);
        return location;
      });
      context.poll();
      return locationView(changed, 'owner');
    },
  );

  api.delete(
    '/locations/:id',
    {
      config: ownerOf('location'),
      schema: {
        summary: 'Delete a location with its chargers, strategy and memberships',
        params,
        response: noContent,
      },
    },
    async ({ params }, reply) => {
      await transact(context, (inside) => deleteLocation(inside, params.id));
      return reply.code(204).send();
    },
  );
}
