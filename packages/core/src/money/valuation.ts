import type { SessionHour } from '@lowtide/contract';
import { Decimal } from 'decimal.js';
import { priceAt, roundPrice, type Price } from '../prices';
import { cutAt, edgesOf, floorTo, HOUR, hoursOf, toIso, type Interval } from '../time';
import { energyBefore, type TracePoint } from './energy-trace';

interface Line {
  from: number;
  energyKwh: number;
  pricePerKwh: number | null;
  /** Not rounded. */
  cost: Decimal;
}

export interface Valuation {
  energyKwh: number;
  hours: SessionHour[];
  cost: number;
  baselineCost: number;
  savings: number;
  /** The costs then cover the priced hours only, and no saving is claimed. */
  pricesMissing: boolean;
}

export interface Baseline {
  pluggedInAt: number;
  fullPowerKw: number;
}

const totalWh = (trace: TracePoint[]) => Math.round(trace.at(-1)?.energyWh ?? 0);
const totalCost = (lines: Line[]) => Decimal.sum(0, ...lines.map((line) => line.cost));
const toCents = (amount: Decimal) => amount.toDecimalPlaces(2);
const toAmount = (amount: Decimal) => amount.toNumber() + 0;

/** The energy of each price interval, in whole Wh that add up to the total. */
function linesOf(trace: TracePoint[], prices: Price[]): Line[] {
  const [first, last] = [trace[0], trace.at(-1)];
  if (!first || !last) return [];
  const span = { from: floorTo(first.at, HOUR), to: last.at + 1 };
  const wholeWh = (at: number) => Math.round(energyBefore(trace, at));
  return cutAt(span, edgesOf([...hoursOf(span), ...prices]))
    .map(({ from, to }) => ({ from, energyKwh: (wholeWh(to) - wholeWh(from)) / 1000 }))
    .filter((line) => line.energyKwh > 0)
    .map((line) => {
      const pricePerKwh = priceAt(prices, line.from);
      return { ...line, pricePerKwh, cost: Decimal.mul(line.energyKwh, pricePerKwh ?? 0) };
    });
}

/** Rounds each line to cents, and gives any cent left over to the lines that rounding moved most. */
function receiptOf(lines: Line[]): SessionHour[] {
  const rows = lines.map((line) => ({ ...line, cents: toCents(line.cost) }));
  const leftOver = toCents(totalCost(lines)).minus(Decimal.sum(0, ...rows.map((row) => row.cents)));
  const sign = leftOver.isNegative() ? -1 : 1;
  const moved = [...rows].sort(
    (a, b) => sign * b.cost.minus(b.cents).comparedTo(a.cost.minus(a.cents)),
  );
  for (const row of moved.slice(0, leftOver.abs().mul(100).toNumber())) {
    row.cents = row.cents.plus(sign / 100);
  }
  return rows.map(({ from, energyKwh, pricePerKwh, cents }) => ({
    startsAt: toIso(from),
    energyKwh,
    pricePerKwh,
    cost: pricePerKwh === null ? null : toAmount(cents),
  }));
}

/** When the same energy would have flowed, charged at full power from plug-in. */
export const baselineSpan = (
  trace: TracePoint[],
  { pluggedInAt, fullPowerKw }: Baseline,
): Interval => ({
  from: pluggedInAt,
  to: pluggedInAt + Math.round((totalWh(trace) / 1000 / fullPowerKw) * HOUR),
});

export function valueSession(trace: TracePoint[], baseline: Baseline, prices: Price[]): Valuation {
  const { from, to } = baselineSpan(trace, baseline);
  const lines = linesOf(trace, prices);
  const baselineLines = linesOf(
    [
      { at: from, energyWh: 0, powerKw: null },
      { at: to, energyWh: totalWh(trace), powerKw: null },
    ],
    prices,
  );
  const cost = toCents(totalCost(lines));
  const baselineCost = toCents(totalCost(baselineLines));
  const pricesMissing = [...lines, ...baselineLines].some((line) => line.pricePerKwh === null);
  return {
    energyKwh: totalWh(trace) / 1000,
    hours: receiptOf(lines),
    cost: toAmount(cost),
    baselineCost: toAmount(baselineCost),
    savings: pricesMissing ? 0 : toAmount(Decimal.max(0, baselineCost.minus(cost))),
    pricesMissing,
  };
}

/**
 * The energy-weighted mean of the priced `hours`, or null if there is none. Dividing the cost by the
 * energy would magnify its rounding to cents.
 */
export function getAveragePrice(hours: SessionHour[]) {
  const pricedHours = hours.flatMap(({ energyKwh, pricePerKwh }) =>
    pricePerKwh === null ? [] : { energyKwh, pricePerKwh },
  );
  if (pricedHours.length === 0) return null;
  const exactCost = Decimal.sum(
    ...pricedHours.map((hour) => Decimal.mul(hour.energyKwh, hour.pricePerKwh)),
  );
  return roundPrice(exactCost.div(Decimal.sum(...pricedHours.map((hour) => hour.energyKwh))));
}

/** Adds amounts of one currency without float error. */
export const addAmounts = (amounts: number[]) => toAmount(Decimal.sum(0, ...amounts));
