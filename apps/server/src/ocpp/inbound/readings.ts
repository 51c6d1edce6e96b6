/** Turns OCPP's many forms of a meter value into one. */
import { sum, type Reading } from '@lowtide/core';
import type { z } from 'zod';
import { figure, lenient, listOf, plausibleTime, word } from './payloads';

const lowerCase = word.transform((text) => text?.toLowerCase());

const SampledValue = lenient({
  value: figure,
  measurand: lowerCase,
  unit: lowerCase,
  phase: lowerCase,
  context: lowerCase,
  format: lowerCase,
  location: lowerCase,
});
type SampledValue = z.infer<typeof SampledValue>;

export const MeterValueList = listOf(
  lenient({ timestamp: word, sampledValue: listOf(SampledValue) }),
);

const ENERGY = 'energy.active.import.register';

/** Beyond any charger, whatever unit was meant. */
const ABSURD = 1000;

/** One measurand in its base unit: the total if there is one, and each phase that there is. */
function measure(values: SampledValue[], measurand: string) {
  // Some makes repeat the opening reading in every sample, or add a meter at the house's inlet.
  const doubt = ({ context, location }: SampledValue) =>
    Number(context === 'transaction.begin') + Number(location === 'inlet');
  const usable = values
    .filter((it) => (it.measurand ?? ENERGY) === measurand && it.format !== 'signeddata')
    .sort((a, b) => doubt(a) - doubt(b))
    .flatMap(({ value, unit, phase }) =>
      value === undefined
        ? []
        : { phase, value: Math.max(0, value) * (unit?.startsWith('k') ? 1000 : 1) },
    );

  const onPhases = ['l1', 'l2', 'l3'].map(
    (line) => usable.find(({ phase }) => phase === line || phase === `${line}-n`)?.value,
  );
  const phases = onPhases.some((value) => value !== undefined)
    ? onPhases.map((value) => value ?? 0)
    : null;
  return { phases, total: usable.find(({ phase }) => !phase)?.value ?? (phases && sum(phases)) };
}

/** Oldest first. Entries that share a timestamp make one reading. */
export function readingsOf(
  meterValues: z.infer<typeof MeterValueList>,
  arrivedAt: number,
  timeZone: string,
): Reading[] {
  const byTimestamp = new Map<string | undefined, SampledValue[][]>();
  for (const { timestamp, sampledValue } of meterValues) {
    const entries = byTimestamp.get(timestamp) ?? [];
    entries.push(sampledValue);
    byTimestamp.set(timestamp, entries);
  }
  return [...byTimestamp]
    .map(([timestamp, entries]) => {
      const values = entries.reverse().flat();
      const watts = measure(values, 'power.active.import').total;
      const amps = measure(values, 'current.import').phases;
      return {
        at: plausibleTime(timestamp, arrivedAt, timeZone) ?? arrivedAt,
        registerWh: measure(values, ENERGY).total,
        powerKw: watts === null || watts / 1000 > ABSURD ? null : watts / 1000,
        phaseAmps: amps?.every((it) => it < ABSURD) ? amps : null,
      };
    })
    .filter(({ registerWh, powerKw }) => registerWh !== null || powerKw !== null)
    .sort((a, b) => a.at - b.at);
}
