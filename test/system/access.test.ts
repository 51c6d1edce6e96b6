import { randomUUID } from 'node:crypto';
import { enforceAccess } from '@lowtide/server/http/access';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { createApiClient } from '../../dev/server/api-client';
import { listen, createUser } from '../support/household';
import { waitUntil } from '../support/wait-until';
import { createSharedWorld } from '../support/world';

const world = await createSharedWorld();

/** The policy, stated apart from the rules that the routes declare. */
const PUBLIC_ROUTES = /^\/(health|openapi\.json|auth\/(sign-up|sign-in|code))/;
const WRITES_ALLOWED_FOR_MEMBERS = /^\/connectors\/|\/(leave|preview)$/;
const LIVE_EVENT_NAMES = [
  'account:update',
  'alert:new',
  'charger:status',
  'command:update',
  'connector:update',
  'location:update',
  'session:update',
];

function getExpectedOutcomes(method: string, url: string) {
  const isScoped = url.includes(':id');
  const isOwnerOnly =
    isScoped && !['GET', 'HEAD'].includes(method) && !WRITES_ALLOWED_FOR_MEMBERS.test(url);
  return {
    signedOut: PUBLIC_ROUTES.test(url) ? 'allowed' : 401,
    stranger: isScoped ? 404 : 'allowed',
    member: isOwnerOnly ? 403 : 'allowed',
    owner: 'allowed',
  };
}

async function createChargingHousehold() {
  const home = await world.household();
  const car = await home.addCar();
  const charger = await home.addCharger({ connectors: 1 });
  const users = {
    signedOut: createApiClient(world.url),
    stranger: (await world.household()).owner,
    member: await home.addMember(),
    owner: home.owner,
  };
  charger.plugIn(1);
  const command = await charger.command('start');
  const invitation = await home.owner.post(`${home.path}/members`, {
    email: `${randomUUID()}@example.com`,
  });
  const ids = {
    locations: home.location.id,
    cars: car.id,
    chargers: charger.id,
    connectors: command.connectorId,
    commands: command.id,
    sessions: (await home.sessions())[0].id,
    members: invitation.id,
  };
  return {
    home,
    charger,
    users,
    fillPath: (url: string) => url.replace(/(\w+)\/:\w+/g, (_, name) => `${name}/${ids[name]}`),
  };
}

test('every route answers owner, member, stranger and signed out by the policy', async () => {
  let household = await createChargingHousehold();
  expect(world.server.app.accessRules.length).toBeGreaterThan(40);

  for (const { method, url } of world.server.app.accessRules) {
    const outcomes = {};
    for (const [role, user] of Object.entries(household.users)) {
      const { status } = await user.send(method, household.fillPath(url));
      outcomes[role] = [401, 403, 404, 500].includes(status) ? status : 'allowed';
    }
    expect.soft(outcomes, `${method} ${url}`).toEqual(getExpectedOutcomes(method, url));

    const isDestructive = method === 'DELETE' || /sign-out|leave/.test(url);
    if (isDestructive) household = await createChargingHousehold();
  }
});

test('a route that declares no rule cannot be registered', () => {
  const app = Fastify();
  enforceAccess(app as any, {} as any);
  expect(() => app.get('/open', () => 'secret')).toThrow('declares no access rule');
});

test('every live event reaches owner and member, and none reaches a stranger', async () => {
  const { home, charger, users } = await createChargingHousehold();
  const [owner, member, stranger] = await Promise.all(
    [users.owner, users.member, users.stranger].map(({ token }) => listen(world.url, token)),
  );

  await home.owner.patch(home.path, { name: 'Renamed' });
  await charger.command('stop');
  charger.fault(1);
  await world.settle();
  await home.owner.delete(home.path);
  await world.server.idle();

  for (const { events } of [owner, member]) {
    await expect
      .poll(() => [...new Set(events.map(([name]) => name))].sort(), { timeout: 10_000 })
      .toEqual(LIVE_EVENT_NAMES);
    expect(JSON.stringify(events)).not.toContain(charger.options.ocppId);
  }
  expect(stranger.events).toEqual([]);
});

test('a socket without a valid token is refused', async () => {
  expect((await listen(world.url, 'no such token')).socket.connected).toBe(false);
});

test('signing out closes the socket', async () => {
  const user = await createUser(world);
  const { socket } = await listen(world.url, user.token);
  await user.post('/auth/sign-out');
  await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
});

test('a removed member gets no further events', async () => {
  const { home, charger, users } = await createChargingHousehold();
  const [owner, member] = await Promise.all(
    [users.owner, users.member].map(({ token }) => listen(world.url, token)),
  );
  const { id } = (await home.owner.get(`${home.path}/members`)).find(
    ({ userId }) => userId === users.member.user.id,
  );
  await home.owner.delete(`${home.path}/members/${id}`);
  await charger.command('stop');
  await waitUntil(() => owner.named('session:update').length);
  expect(member.named('session:update')).toEqual([]);
});

test("a member does not see a charger's ID or password", async () => {
  const { charger, users } = await createChargingHousehold();
  expect(await users.member.get(`/chargers/${charger.id}`)).toMatchObject({
    ocppId: null,
    password: null,
  });
});
