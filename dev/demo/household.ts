import type { Car, Charger, Location, SignedIn } from '@lowtide/contract';
import { floorTo, HOUR, MINUTE } from '@lowtide/core';
import { updateUser } from '@lowtide/server/accounts/users';
import { chargers, users } from '@lowtide/server/db/schema/index';
import { eq } from 'drizzle-orm';
import { createApiClient, signUp } from '../server/api-client';
import type { DevServer } from '../server/dev-server';
import { generateQuotes } from '../server/sample-prices';
import { DEMO_STRATEGY, seedHistory } from './history';
import { demoLogins } from './logins';

const DEMO_AREA = 'SE3';
/** In EUR/MWh. With the grid fee, it is within the demo's price limit. */
const MAX_LAUNCH_PRICE = 48;
const INITIAL_CHARGING_MS = 38 * MINUTE;

const DEMO_CARS = [
  { make: 'Volvo', model: 'EX30', year: 2025, batteryKwh: 69, maxChargeKw: 11 },
  { make: 'Kia', model: 'Niro EV', year: 2023, batteryKwh: 65, maxChargeKw: 11 },
];

/** Creates the demo household on the first run, and connects every simulated charger. */
export async function startDemo(server: DevServer, { historyDays = 425 } = {}) {
  const { db } = server.context;
  const simulated = await db
    .select()
    .from(chargers)
    .where(eq(chargers.model, 'Simulator'))
    .orderBy(chargers.createdAt);
  if ((await db.$count(users, eq(users.email, demoLogins.member.email))) === 0)
    await seedHousehold(server, historyDays);
  else await lowerCurrentPrices(server);

  for (const [index, { ocppId }] of simulated.entries()) {
    await server.simulators.addCharger({ ocppId }, index === 0 ? MINUTE : 0);
  }
}

/** Makes the hours around now the cheapest, so that the plan is charging at launch. */
async function lowerCurrentPrices(server: DevServer) {
  await server.waitUntilIdle();
  if (!server.usesSamplePrices) return;
  const previousHour = floorTo(Date.now(), HOUR) - HOUR;
  const upcomingQuotes = generateQuotes(DEMO_AREA, {
    from: previousHour,
    to: previousHour + 26 * HOUR,
  });
  const lowestPrice = Math.min(
    MAX_LAUNCH_PRICE,
    ...upcomingQuotes.map(({ euroPerMwh }) => euroPerMwh),
  );
  for (const [index, discount] of [1, 6, 3].entries()) {
    await server.setPrice(DEMO_AREA, previousHour + index * HOUR, lowestPrice - discount);
  }
}

async function seedHousehold(server: DevServer, historyDays: number) {
  const owner = await signUp(server.url, demoLogins.owner);
  const member = await createApiClient(server.url).post<SignedIn>(
    '/auth/sign-up',
    demoLogins.member,
  );
  for (const { user } of [owner, member])
    await updateUser(server.context, user.id, { emailProved: true });

  const location = await owner.post<Location>('/locations', {
    name: 'Harbour Road',
    priceArea: DEMO_AREA,
    currency: 'EUR',
    gridFeePerKwh: 0.05,
    mainFuseAmps: 25,
  });
  const locationPath = `/locations/${location.id}`;
  await lowerCurrentPrices(server);
  await owner.post(`${locationPath}/members`, { email: demoLogins.member.email });
  await owner.put(`${locationPath}/strategy`, DEMO_STRATEGY);

  const cars: Car[] = [];
  for (const car of DEMO_CARS) cars.push(await owner.post<Car>('/cars', car));

  const { id, ocppId } = await owner.post<{ id: string; ocppId: string }>(
    `${locationPath}/chargers`,
    { name: 'Garage', maxKw: 22 },
  );
  await server.simulators.addCharger({ ocppId }, INITIAL_CHARGING_MS);
  const { connectors } = await owner.get<Charger>(`/chargers/${id}`);
  for (const [index, connector] of connectors.entries()) {
    await owner.patch(`/connectors/${connector.id}`, { carId: cars[index]?.id });
  }
  await seedHistory(server.context, location.id, historyDays);
}
