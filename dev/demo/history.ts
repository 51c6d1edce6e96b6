/** Past sessions, planned and valued by the product's own code. */
import type { ModeSettings } from '@lowtide/contract';
import {
  atLocalTime,
  HOUR,
  localMidnight,
  MINUTE,
  replayStay,
  sum,
  type Price,
} from '@lowtide/core';
import {
  connectorsOf,
  loadLocationStations,
  type StationConnector,
} from '@lowtide/server/chargers/stations';
import { transact, type Context } from '@lowtide/server/context';
import type { LocationRow } from '@lowtide/server/db/schema/index';
import { loadLocation } from '@lowtide/server/locations/locations';
import { loadPrices, storePrices } from '@lowtide/server/prices/store';
import { INITIAL_METER_WH } from '../../test/simulator/connector';
import { generateQuotes } from '../server/sample-prices';
import { hashToFraction } from '../server/seeded-random';
import { insertFinishedSession, type FinishedSession } from './finished-session';

export const DEMO_STRATEGY = {
  mode: 'priceLimit',
  priceLimit: 0.1,
  readyBy: '07:00',
  targetKwh: 40,
} satisfies ModeSettings;

interface PlugIn {
  daysAgo: number;
  minutesAfter16: number;
  energyKwh: number;
  nightCount?: number;
  strategy?: ModeSettings;
  /** An OCPP error code that ends the session. */
  fault?: string;
}

/** 10 kWh from 17:40. With `seedPrices`, it costs 1.00 against a baseline of 1.80. */
const REFERENCE_PLUG_IN: PlugIn = { daysAgo: 4, minutesAfter16: 100, energyKwh: 10 };

/** The last days of each connector are scripted, so that every kind of session is near the top. */
const SCRIPTED_DAYS = 9;
const SCRIPTED_PLUG_INS: PlugIn[][] = [
  [
    { daysAgo: 9, minutesAfter16: 75, energyKwh: 58, nightCount: 3 },
    REFERENCE_PLUG_IN,
    { daysAgo: 2, minutesAfter16: 132, energyKwh: 31.4 },
  ],
  [
    {
      daysAgo: 8,
      minutesAfter16: 20,
      energyKwh: 1.83,
      nightCount: 0,
      strategy: { mode: 'immediate' },
    },
    { daysAgo: 6, minutesAfter16: 170, energyKwh: 6.2, fault: 'GroundFailure' },
    { daysAgo: 3, minutesAfter16: 88, energyKwh: 22.7 },
  ],
];

export async function seedHistory(outside: Context, locationId: string, historyDays: number) {
  await transact(outside, async (context) => {
    const prices = await seedPrices(context, await loadLocation(context, locationId), historyDays);
    for (const connector of connectorsOf(await loadLocationStations(context, locationId))) {
      const sessions = listPlugIns(connector.connectorNo, historyDays).map((plugIn) =>
        simulateSession(connector, plugIn, prices),
      );
      const getEnergyWh = ({ trace }: FinishedSession) => Math.round(trace.at(-1)?.energyWh ?? 0);
      let meterWh = INITIAL_METER_WH - sum(sessions.map(getEnergyWh));
      for (const session of sessions) {
        await insertFinishedSession(context, connector, session, meterWh);
        meterWh += getEnergyWh(session);
      }
    }
  });
}

async function seedPrices(
  context: Context,
  location: LocationRow,
  historyDays: number,
): Promise<Price[]> {
  const { priceArea, timeZone } = location;
  const now = Date.now();
  // The feed supplies the last two days.
  const span = {
    from: localMidnight(now, timeZone, -historyDays),
    to: localMidnight(now, timeZone, -2),
  };
  const referenceStart = atLocalTime(now, timeZone, '17:00', -REFERENCE_PLUG_IN.daysAgo);
  const referencePrices = [130, 130, 118, 101, 88, 79, 70, 63, 56, 50, 54, 61, 74, 96];
  const overrides = new Map(
    referencePrices.map((price, index) => [referenceStart + index * HOUR, price]),
  );
  await storePrices(context, priceArea, generateQuotes(priceArea, span, overrides));
  return loadPrices(context, location, { from: span.from, to: now });
}

/** Oldest first. Connector 1 is used about three nights a week, and connector 2 about two. */
function listPlugIns(connectorNo: number, historyDays: number): PlugIn[] {
  const plugIns: PlugIn[] = [];
  for (let daysAgo = historyDays; daysAgo > SCRIPTED_DAYS; daysAgo--) {
    const getRandom = (key: string) => hashToFraction(key, connectorNo, daysAgo);
    if (getRandom('pluggedIn') > (connectorNo === 1 ? 0.42 : 0.25)) continue;
    plugIns.push({
      daysAgo,
      minutesAfter16: Math.round(30 + getRandom('arrival') * 210),
      energyKwh: 9 + getRandom('energy') * 27,
    });
  }
  return [...plugIns, ...(SCRIPTED_PLUG_INS[connectorNo - 1] ?? [])];
}

function simulateSession(
  { station, car }: StationConnector,
  plugIn: PlugIn,
  prices: Price[],
): FinishedSession {
  const {
    daysAgo,
    minutesAfter16,
    energyKwh,
    nightCount = 1,
    strategy = { ...DEMO_STRATEGY, targetKwh: energyKwh },
    fault,
  } = plugIn;
  const { timeZone } = station.location;
  const from = atLocalTime(Date.now(), timeZone, '16:00', -daysAgo) + minutesAfter16 * MINUTE;
  const departure = atLocalTime(from, timeZone, '07:05', nightCount) + (daysAgo % 45) * MINUTE;
  const to = nightCount === 0 ? from + 11 * MINUTE : departure;
  const trace = replayStay(
    {
      supply: station.location,
      timeZone,
      coordinates: null,
      strategy: { ...strategy, savedAt: 0 },
      prices,
    },
    { from, to, car, chargerKw: station.maxKw, roomKwh: energyKwh },
  );
  return { from, to, trace, fault };
}
