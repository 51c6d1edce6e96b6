import { Charger, ChargerInput, ChargerPatch, limits, Load, type Role } from '@lowtide/contract';
import { availableAmps, availableKw, round } from '@lowtide/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { editLocation } from '../charging/changes';
import type { Context } from '../context';
import { theRow } from '../db/database';
import { chargers } from '../db/schema';
import { memberOf, ownerOf } from '../http/access';
import { noContent, params, type Api, type RouteContext } from '../http/api';
import { orNotFound, Refusal } from '../http/refusal';
import { loadLocation } from '../locations/locations';
import { newCredentials } from './credentials';
import { deleteChargers } from './deletion';
import { findCharger, loadLocationStations, type Station } from './stations';
import { replaceLink, updateStation } from './updates';
import { chargerViewFor } from './views';

export function chargerRoutes(api: Api, context: RouteContext) {
  const show = async (id: string, role: Role) =>
    chargerViewFor(role, context, orNotFound(await findCharger(context, id)));

  const list = async (locationId: string, role: Role) =>
    (await loadLocationStations(context, locationId)).map((station) =>
      chargerViewFor(role, context, station),
    );

  const edit = (
    id: string,
    locationId: string,
    work: (inside: Context, station: Station) => Promise<void>,
  ) =>
    editLocation(context, locationId, async (inside) =>
      work(inside, orNotFound(await findCharger(inside, id))),
    );

  api.get(
    '/locations/:id/chargers',
    {
      config: memberOf('location'),
      schema: {
        summary: 'Chargers with their connectors',
        params,
        response: { 200: z.array(Charger) },
      },
    },
    ({ params, grant }) => list(params.id, grant.role),
  );

  api.get(
    '/locations/:id/load',
    {
      config: memberOf('location'),
      schema: {
        summary: 'The fuse, and what each connector draws and is allocated',
        params,
        response: { 200: Load },
      },
    },
    async ({ params, grant }) => {
      const location = await loadLocation(context, params.id);
      return {
        ...location,
        availableKw: round(availableKw(location), 3),
        availableAmps: availableAmps(location),
        chargers: await list(params.id, grant.role),
      };
    },
  );

  api.post(
    '/locations/:id/chargers',
    {
      config: ownerOf('location'),
      schema: {
        summary: 'Add a charger, to be paired with the ID in the reply',
        params,
        body: ChargerInput,
        response: { 201: Charger },
      },
    },
    async ({ params: { id: locationId }, body }, reply) => {
      const { id } = await editLocation(context, locationId, async ({ db, now }) => {
        const count = await db.$count(chargers, eq(chargers.locationId, locationId));
        if (count >= limits.chargersPerLocation) throw new Refusal('tooManyChargers');
        const name = body.name ?? `Charger ${count + 1}`;
        return theRow(
          await db
            .insert(chargers)
            .values({ ...body, ...newCredentials(), name, locationId, createdAt: now() })
            .returning(),
        );
      });
      return reply.code(201).send(await show(id, 'owner'));
    },
  );

  api.get(
    '/chargers/:id',
    {
      config: memberOf('charger'),
      schema: { summary: 'A charger', params, response: { 200: Charger } },
    },
    ({ params, grant }) => show(params.id, grant.role),
  );

  api.patch(
    '/chargers/:id',
    {
      config: ownerOf('charger'),
      schema: {
        summary: 'Change its name or maximum',
        params,
        body: ChargerPatch,
        response: { 200: Charger },
      },
    },
    async ({ params: { id }, grant, body }) => {
      await edit(id, grant.locationId, (inside, station) => updateStation(inside, station, body));
      return show(id, 'owner');
    },
  );

  api.post(
    '/chargers/:id/renew',
    {
      config: ownerOf('charger'),
      schema: {
        summary: 'Replace its ID and password, and disconnect it',
        params,
        response: { 200: Charger },
      },
    },
    async ({ params: { id }, grant }) => {
      await edit(id, grant.locationId, (inside, station) =>
        replaceLink(inside, station, { ...newCredentials(), linkId: null, online: false }),
      );
      return show(id, 'owner');
    },
  );

  api.delete(
    '/chargers/:id',
    {
      config: ownerOf('charger'),
      schema: {
        summary: 'Delete a charger that has no active session',
        params,
        response: noContent,
      },
    },
    async ({ params, grant }, reply) => {
      await edit(params.id, grant.locationId, (inside, station) =>
        deleteChargers(inside, [station]),
      );
      return reply.code(204).send();
    },
  );
}
