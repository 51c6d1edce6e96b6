import { localTime } from '@lowtide/core';
import { createWorld } from './world';

export const clock = (at: number | string) => localTime(new Date(at).getTime(), 'Europe/Stockholm');

/** Spot prices by the local hour. With the fee: 0.25 in the evening, 0.07 at 02, 0.06 at 03, 0.08 at 04, else 0.15. */
export const nightPrices = (at: number) =>
  ({ 2: 20, 3: 10, 4: 30, 17: 200, 18: 200, 19: 200, 20: 200 })[parseInt(clock(at))] ?? 100;

/** The limit is under every price, so only the target charges. */
export const readyBy7 = (targetKwh = 20, priceLimit = 0.01) => ({
  mode: 'priceLimit',
  priceLimit,
  readyBy: '07:00',
  targetKwh,
});

/** When a simulated connector delivered power, such as `['02:00–04:00']`. */
export function chargedDuring(charger, number = 1) {
  const spans: { from: number; to: number }[] = [];
  for (const { from, to } of charger.delivered.filter((it) => it.connectorNo === number)) {
    if (spans.at(-1)?.to === from) spans.at(-1)!.to = to;
    else spans.push({ from, to });
  }
  return spans.map(({ from, to }) => `${clock(from)}–${clock(to)}`);
}

export const callsOf = (charger, action: string) =>
  charger.received.filter((call) => call.action === action).map((call) => call.payload);

export const profilesOf = (charger) =>
  callsOf(charger, 'SetChargingProfile').map((call) => call.csChargingProfiles);

/** 18:10 at a home with a 10 kW car and a charger, with nothing plugged in yet. */
export async function evening({
  start,
  prices = nightPrices,
  push,
  location,
  car,
  charger,
  strategy,
}: any = {}) {
  const world = await createWorld({ start, prices, push });
  const home = await world.household(location);
  await home.addCar({ maxChargeKw: 10, ...car });
  if (strategy) await home.choose(strategy);
  return { world, home, charger: await home.addCharger(charger) };
}
