import type { SessionDetail } from '@lowtide/contract';
import { pairs, round, sum } from '../numbers';
import { HOUR, MINUTE, SECOND, toIso, type Interval } from '../time';
import type { TracePoint } from './energy-trace';

interface Stretch extends Interval {
  /** Null where energy flowed but the readings don't tell when. */
  kw: number | null;
  kwh: number;
}

const MAX_POINTS = 400;
const IDLE_KW = 0.05;

const lengthOf = ({ from, to }: Interval) => to - from;

export function powerCurve(
  trace: TracePoint[],
  fullPowerKw: number,
): Pick<SessionDetail, 'curve' | 'chargingSeconds' | 'averageKw' | 'peakKw'> {
  const stretches = stretchesOf(trace);
  const charging = stretches.filter(({ kw }) => kw !== 0);
  const chargingMs = sum(
    charging.map((it) =>
      Math.min(lengthOf(it), it.kw === null ? (it.kwh / fullPowerKw) * HOUR : Infinity),
    ),
  );
  const meanKw = chargingMs ? sum(stretches.map((it) => it.kwh)) / (chargingMs / HOUR) : 0;
  const peakKw = charging.reduce((peak, { kw }) => Math.max(peak, kw ?? meanKw), 0);
  const end = trace.slice(-1).map(({ at }) => ({ from: at, kw: 0 }));
  return {
    curve: [...thinned(stretches), ...end].map(({ from, kw }) => ({
      at: toIso(from),
      powerKw: kw === null ? null : round(kw, 2),
    })),
    chargingSeconds: Math.round(chargingMs / SECOND),
    averageKw: round(Math.min(meanKw, peakKw), 2),
    peakKw: round(peakKw, 2),
  };
}

function stretchesOf(trace: TracePoint[]): Stretch[] {
  const steps = pairs(trace).filter(([a, b]) => b.at > a.at);
  const lengths = steps.map(([a, b]) => b.at - a.at).sort((a, b) => a - b);
  const usualMs = lengths[Math.floor(lengths.length / 2) - 1] ?? 0;
  const gapMs = Math.max(10 * MINUTE, 3 * usualMs);

  return steps.map(([a, b]) => {
    const span = { from: a.at, to: b.at, kwh: (b.energyWh - a.energyWh) / 1000 };
    const meanKw = span.kwh / (lengthOf(span) / HOUR);
    // Over a short stretch a coarse register jumps about, so reported power is the truer.
    const kw = lengthOf(span) <= 2 * MINUTE ? (b.powerKw ?? a.powerKw ?? meanKw) : meanKw;
    if (kw < IDLE_KW) return { ...span, kw: 0 };
    return { ...span, kw: lengthOf(span) > gapMs ? null : kw };
  });
}

/** Joins neighbours of about the same power, ever less strictly. Pauses and gaps always stay. */
function thinned(stretches: Stretch[], toleranceKw = 0.05): Stretch[] {
  const joined: Stretch[] = [];
  for (const next of stretches) {
    const last = joined.at(-1);
    if (last?.kw && next.kw && Math.abs(last.kw - next.kw) <= toleranceKw) {
      last.kw += ((next.kw - last.kw) * lengthOf(next)) / (next.to - last.from);
      last.to = next.to;
    } else if (last?.kw === next.kw) last.to = next.to;
    else joined.push({ ...next });
  }
  return joined.length <= MAX_POINTS || toleranceKw > 10
    ? joined
    : thinned(joined, toleranceKw * 2);
}
