import { Alert } from '@lowtide/contract';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { alerts } from '../db/schema';
import { signedIn } from '../http/access';
import { noContent, type Api, type RouteContext } from '../http/api';
import { readAlerts } from './alerts';

export function alertRoutes(api: Api, context: RouteContext) {
  api.get(
    '/alerts',
    {
      config: signedIn,
      schema: { summary: 'The latest 100 alerts', response: { 200: z.array(Alert) } },
    },
    async ({ caller }) =>
      (await readAlerts(context, eq(alerts.userId, caller.userId))).map(({ alert }) => alert),
  );

  api.post(
    '/alerts/read',
    { config: signedIn, schema: { summary: 'Mark every alert as read', response: noContent } },
    async ({ caller }, reply) => {
      await context.db
        .update(alerts)
        .set({ read: true })
        .where(and(eq(alerts.userId, caller.userId), eq(alerts.read, false)));
      return reply.code(204).send();
    },
  );
}
