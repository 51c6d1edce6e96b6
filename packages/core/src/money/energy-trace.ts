import type { Reading } from '../metering/meter';
import { countOn, openCount } from '../metering/register';

export interface MeteredTransaction {
  startedAt: number;
  meterStartWh: number;
  /** Null until the charger has said when it stopped. */
  stoppedAt: number | null;
  meterStopWh: number | null;
  readings: Omit<Reading, 'phaseAmps'>[];
}

/** The energy delivered from the session's start until `at`, and the power reported then. */
export interface TracePoint {
  at: number;
  energyWh: number;
  powerKw: number | null;
}

/** A session's believable readings in order. Repeating or reordering the input changes nothing. */
export function energyTrace(
  transactions: MeteredTransaction[],
  impossibleKw: number,
): TracePoint[] {
  const trace: TracePoint[] = [];
  for (const transaction of [...transactions].sort((a, b) => a.startedAt - b.startedAt)) {
    const earlier = trace.at(-1) ?? { at: 0, energyWh: 0 };
    for (const point of transactionTrace(transaction, impossibleKw)) {
      const at = Math.max(point.at, earlier.at);
      trace.push({ ...point, at, energyWh: earlier.energyWh + point.energyWh });
    }
  }
  return trace;
}

function transactionTrace(transaction: MeteredTransaction, impossibleKw: number): TracePoint[] {
  const { startedAt, meterStartWh, stoppedAt, meterStopWh } = transaction;
  const readings = transaction.readings
    .filter(({ at }) => at <= (stoppedAt ?? Infinity))
    .sort(
      (a, b) =>
        a.at - b.at ||
        (a.registerWh ?? -1) - (b.registerWh ?? -1) ||
        (a.powerKw ?? -1) - (b.powerKw ?? -1),
    );
  if (stoppedAt !== null) readings.push({ at: stoppedAt, registerWh: meterStopWh, powerKw: null });

  let count = openCount({ at: startedAt, registerWh: meterStartWh });
  const byTime = new Map<number, TracePoint>();
  for (const { at, registerWh, powerKw } of readings) {
    if (registerWh === null) continue;
    count = countOn(count, { at, registerWh }, impossibleKw);
    if (count.at === at) byTime.set(at, { at, energyWh: count.energyWh, powerKw });
  }
  return [{ at: startedAt, energyWh: 0, powerKw: null }, ...byTime.values()];
}

/** The energy delivered before an instant, interpolated between the readings around it. */
export function energyBefore(trace: TracePoint[], at: number): number {
  const index = trace.findIndex((point) => point.at >= at);
  if (index < 0) return trace.at(-1)?.energyWh ?? 0;
  const [before, after] = [trace[index - 1], trace[index]];
  if (!before || !after) return 0;
  const part = (at - before.at) / (after.at - before.at);
  return before.energyWh + (after.energyWh - before.energyWh) * part;
}
