import type { Plan } from '@lowtide/contract';
import { sum } from '../numbers';
import { TARGET_TOLERANCE_KWH } from '../planner/ready-by';
import { fromIsoSpan, HOUR, overlapMs } from '../time';
import { deliveredKwh, type Meter } from './meter';

const DRIFT_KWH = 0.5;

/** Whether readings showed something that the plan did not count on, so that it must be made again. */
export function upsetsPlan(
  before: Meter,
  after: Meter,
  plan: Plan,
  plannedFromKwh: number,
): boolean {
  if (before.overdraw ?? after.overdraw) return true;
  if (before.takesPhases !== after.takesPhases || before.takesKw !== after.takesKw) return true;
  if (after.peakAmps > before.peakAmps + 0.5) return true;
  // Readings from an offline queue leave the draw as it was. The first fresh one is judged.
  if (!after.count || after.draw === before.draw) return false;

  const gainedKwh = deliveredKwh(after) - plannedFromKwh;
  if (!plan.target) return gainedKwh < -TARGET_TOLERANCE_KWH;
  const past = { from: 0, to: after.count.at };
  const dueKwh = sum(
    plan.slots.map((slot) => (slot.kw * overlapMs(fromIsoSpan(slot), past)) / HOUR),
  );
  return gainedKwh >= plan.target.remainingKwh || Math.abs(gainedKwh - dueKwh) > DRIFT_KWH;
}
