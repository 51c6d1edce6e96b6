import {
  carName,
  Language,
  Month,
  MonthTotal,
  SessionDetail,
  SessionFilter,
  SessionPage,
  SessionPatch,
  SessionQuery,
} from '@lowtide/contract';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { assignCar, carAt } from '../cars/cars';
import { connectorsOf, loadLocationStations } from '../chargers/stations';
import { changeAndPlan } from '../charging/changes';
import { sessions } from '../db/schema';
import { memberOf, ownerOf } from '../http/access';
import { params, type Api, type RouteContext } from '../http/api';
import { orNotFound } from '../http/refusal';
import { sessionsCsv } from './csv';
import { findSessionDetail, monthTotals, sessionPage, sessionsOfMonth } from './history';

export function sessionRoutes(api: Api, context: RouteContext) {
  api.get(
    '/locations/:id/sessions',
    {
      config: memberOf('location'),
      schema: {
        summary: 'A page of sessions, newest first',
        params,
        querystring: SessionQuery,
        response: { 200: SessionPage },
      },
    },
    ({ params, query }) => sessionPage(context, params.id, query),
  );

  api.get(
    '/locations/:id/sessions/months',
    {
      config: memberOf('location'),
      schema: {
        summary: 'Totals for each month and currency',
        params,
        querystring: SessionFilter,
        response: { 200: z.array(MonthTotal) },
      },
    },
    ({ params, query }) => monthTotals(context, params.id, query.carId),
  );

  api.get(
    '/locations/:id/sessions/export',
    {
      config: memberOf('location'),
      schema: {
        summary: 'A month as CSV',
        params,
        querystring: SessionFilter.extend({ month: Month, language: Language.default('en') }),
      },
    },
    async ({ params, query: { month, carId, language } }, reply) =>
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="lowtide-${month}.csv"`)
        .send(sessionsCsv(await sessionsOfMonth(context, params.id, month, carId), language)),
  );

  api.get(
    '/sessions/:id',
    {
      config: memberOf('session'),
      schema: {
        summary: 'A session with its receipt and power curve',
        params,
        response: { 200: SessionDetail },
      },
    },
    async ({ params }) => orNotFound(await findSessionDetail(context, params.id)),
  );

  api.patch(
    '/sessions/:id',
    {
      config: ownerOf('session'),
      schema: {
        summary: 'Correct the car; the money of a finished session stays',
        params,
        body: SessionPatch,
        response: { 200: SessionDetail },
      },
    },
    async ({ params: { id }, grant: { locationId }, body: { carId } }) => {
      await changeAndPlan(context, locationId, async (inside, location) => {
        const car = await carAt(inside, location, carId);
        await inside.db
          .update(sessions)
          .set({ carId, carName: car && carName(car) })
          .where(eq(sessions.id, id));
        const inUse = connectorsOf(await loadLocationStations(inside, locationId)).find(
          (it) => it.sessionId === id,
        );
        if (inUse) await assignCar(inside, inUse, carId);
        inside.announce({ about: 'session', locationId, id });
      });
      return orNotFound(await findSessionDetail(context, id));
    },
  );
}
