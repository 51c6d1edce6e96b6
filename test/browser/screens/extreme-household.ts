import { floorTo, HOUR } from '@lowtide/core';
import { seedHistory } from '../../../dev/demo/history';
import type { DevServer } from '../../../dev/server/dev-server';
import { createEmail, createHome, createUser, waitForCode } from '../fixtures';

const CARS = [
  {
    make: 'Mercedes-Benz',
    model: 'EQE 350+ SUV AMG Line Premium Plus',
    batteryKwh: 96,
    maxChargeKw: 11,
  },
  { make: 'Volkswagen', model: 'ID. Buzz Pro Long Wheelbase', batteryKwh: 86, maxChargeKw: 11 },
];

/** In EUR/MWh, from the current hour on. */
const UPCOMING_PRICES = [-120, -95, -60, 480, 910];

export const createLongEmail = () => `a.rather.long.address.for.a.small.phone.${createEmail()}`;

/** Invites a new user to the location at `path`, and accepts the invitation. */
export async function addMember(server: DevServer, { owner, path }) {
  const member = await createUser(server, createLongEmail());
  await owner.post(`${path}/members`, { email: member.email });
  await member.post('/auth/code', { email: member.email });
  await member.post('/me/email-proof', { code: await waitForCode(server, member.email) });
  return member;
}

/** A household that strains the layout: long names, large amounts in SEK and negative prices. */
export async function createExtremeHousehold(server: DevServer) {
  const home = await createHome(server, {
    name: 'Sommarstugan vid Västra Skärgårdsvägen 128',
    currency: 'SEK',
    gridFeePerKwh: 9.5,
    mainFuseAmps: 25,
  });
  const { owner, path, chargerId, charger } = home;
  await owner.patch('/me', { displayName: 'An Owner With A Remarkably Long Display Name' });
  await owner.post('/locations', { name: 'Lägenheten', priceArea: 'SE4' });
  await owner.post(`${path}/members`, { email: createLongEmail() });

  const { locationId, connectors } = await owner.patch(`/chargers/${chargerId}`, {
    name: 'Laddboxen på dubbelgaragets norra yttervägg',
  });
  for (const [index, fields] of CARS.entries()) {
    const car = await owner.post('/cars', fields);
    await owner.patch(`/connectors/${connectors[index].id}`, { carId: car.id });
  }

  await server.waitUntilIdle();
  await seedHistory(server.context, locationId, 70);
  await owner.patch(path, { gridFeePerKwh: 0.45 });
  for (const [index, price] of UPCOMING_PRICES.entries()) {
    await server.setPrice('SE3', floorTo(Date.now(), HOUR) + index * HOUR, price);
  }

  await owner.put(`${path}/strategy`, {
    mode: 'priceLimit',
    priceLimit: -0.25,
    readyBy: '07:00',
    targetKwh: 45,
  });
  charger.plugIn(1);
  return { ...home, member: await addMember(server, home) };
}
