/**
 * Counts a transaction's energy from its register readings. Chargers mix lifetime and from-zero
 * registers, dip to 0 and repeat old values, so a reading counts only if it continues the count
 * at a rate that the supply could deliver.
 */
import { HOUR, MINUTE } from '../time';

export interface RegisterReading {
  at: number;
  registerWh: number;
}

export interface Count {
  opening: RegisterReading;
  /** Delivered from the opening until `at`. */
  energyWh: number;
  at: number;
  /** What each of the charger's registers showed at the opening. */
  origins: number[];
  /** The last reading that continued nothing. It may be the first sight of another register. */
  stray: RegisterReading | null;
}

/** Registers tick in coarse steps, and timestamps lag behind them. */
const SLACK_MS = 2 * MINUTE;

/** Nearer than this to a known register, a stray reading is that register's jitter. */
const OTHER_REGISTER_WH = 1000;

export const openCount = (opening: RegisterReading): Count => ({
  opening,
  energyWh: 0,
  at: opening.at,
  origins: [opening.registerWh, 0],
  stray: null,
});

/** The count after a reading. Its `at` moves only if the reading was taken. */
export function countOn(count: Count, reading: RegisterReading, impossibleKw: number): Count {
  const { at, registerWh } = reading;
  const { opening, stray } = count;
  if (at < count.at || (registerWh === opening.registerWh && count.energyWh > 0)) return count;

  const possible = (wh: number, since: number) =>
    wh >= 0 && wh <= (impossibleKw * 1000 * (at - since + SLACK_MS)) / HOUR;
  const continues = (wh: number) =>
    possible(wh - count.energyWh, count.at) && possible(wh, opening.at);

  const candidates = count.origins.map((origin) => registerWh - origin);
  const energyWh = candidates.find(continues);
  // A dip to 0 would pass for a from-zero register that has not moved yet.
  const isDip = registerWh === 0 && opening.registerWh > 0;
  if (energyWh !== undefined && !isDip) {
    return { ...count, at, energyWh, stray: energyWh > count.energyWh ? null : stray };
  }

  if (candidates.some((wh) => Math.abs(wh - count.energyWh) < OTHER_REGISTER_WH)) return count;
  const gainWh = stray ? registerWh - stray.registerWh : 0;
  if (stray && gainWh > 0 && possible(gainWh, stray.at) && continues(count.energyWh + gainWh)) {
    const origins = [opening.registerWh, 0, stray.registerWh - count.energyWh];
    return { opening, at, energyWh: count.energyWh + gainWh, origins, stray: null };
  }
  return { ...count, stray: { at, registerWh } };
}
