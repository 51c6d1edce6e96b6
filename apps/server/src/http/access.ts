/** Every route declares who may call it. The rule is applied before the body is read. */
import { Id, type Role } from '@lowtide/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { authenticate, type Caller } from '../accounts/tokens';
import { cars, memberships } from '../db/schema';
import type { Api, RouteContext } from './api';
import { orNotFound, Refusal } from './refusal';

/** The locations that the thing named by a route's `:id` belongs to. */
const locationsOf = {
  location: (id: string) => sql`${id}`,
  charger: (id: string) => sql`select location_id from chargers where id = ${id}`,
  connector: (id: string) =>
    sql`select location_id from chargers where id = (select charger_id from connectors where id = ${id})`,
  command: (id: string) =>
    sql`select location_id from chargers where id = (select charger_id from commands where id = ${id})`,
  session: (id: string) => sql`select location_id from sessions where id = ${id}`,
  car: (id: string) =>
    sql`select id from locations where owner_id = (select owner_id from cars where id = ${id})`,
} satisfies Record<string, (id: string) => SQL>;

type Subject = keyof typeof locationsOf;

export type Access = 'anyone' | 'signedIn' | { role: Role; of: Subject };

export const anyone = { access: 'anyone' } as const;
export const signedIn = { access: 'signedIn' } as const;
export const memberOf = (of: Subject) => ({ access: { role: 'member', of } }) as const;
export const ownerOf = (of: Subject) => ({ access: { role: 'owner', of } }) as const;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set unless the rule is `anyone`. */
    caller: Caller;
    /** Set where the rule names a role. */
    grant: { role: Role; locationId: string };
  }
  interface FastifyInstance {
    accessRules: { method: string; url: string; access: Access }[];
  }
}

export function enforceAccess(api: Api, context: RouteContext) {
  api.decorateRequest('caller').decorateRequest('grant').decorate('accessRules', []);

  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} declares no access rule.`);
    api.accessRules.push({ method: String(method), url, access: config.access });
  });

  api.addHook('onRequest', async (request) => {
    const { access = 'anyone' } = request.routeOptions.config;
    if (access === 'anyone') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await authenticate(context, token));
    if (!caller) throw new Refusal('signedOut');
    await context.quotas.requests.spend(caller.userId);
    request.caller = caller;
    if (access === 'signedIn') return;

    const id = orNotFound(Id.safeParse((request.params as { id?: string }).id).data);
    request.grant = orNotFound(await grantOf(context, caller.userId, access.of, id));
    if (access.role === 'owner' && request.grant.role !== 'owner') throw new Refusal('ownerOnly');
  });
}

async function grantOf({ db }: RouteContext, userId: string, subject: Subject, id: string) {
  // A car can be added before any location is.
  if (
    subject === 'car' &&
    (await db.$count(cars, and(eq(cars.id, id), eq(cars.ownerId, userId))))
  ) {
    return { role: 'owner', locationId: '' } as const;
  }
  const [grant] = await db
    .select({ role: memberships.role, locationId: memberships.locationId })
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, userId),
        sql`${memberships.locationId} in (${locationsOf[subject](id)})`,
      ),
    );
  return grant;
}
