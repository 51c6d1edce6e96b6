/** What a connector's readings have shown since the car was plugged in. */
import type { Phases } from '@lowtide/contract';
import { impossibleKw, toAmps, toKw, type Supply } from '../electricity';
import { stepsDuring, type Schedule } from '../schedule';
import { HOUR, MINUTE, SECOND, type Interval } from '../time';
import { countOn, openCount, type Count, type RegisterReading } from './register';

export interface Reading {
  at: number;
  registerWh: number | null;
  powerKw: number | null;
  phaseAmps: number[] | null;
}

interface Draw {
  at: number;
  kw: number;
  phaseAmps: number[] | null;
}

export interface Meter {
  /** Of the open transaction. */
  count: Count | null;
  /** Of this plug-in's closed transactions. */
  earlierWh: number;
  draw: Draw | null;
  /** When the car was last seen to take power. */
  drewAt: number | null;
  peakKw: number;
  peakAmps: number;
  /** What the car takes, where that is less than it is offered. */
  takesKw: number | null;
  takesPhases: Phases | null;
  /** Whether the charger's latest reading had a current for each phase. */
  reportsCurrent: boolean | null;
  /** From the first to the last of the latest readings, if they were all over the limit. */
  overdraw: Interval | null;
}

export interface MeterSetting {
  supply: Supply;
  /** The limits that the charger has accepted. */
  held: Schedule | null;
  /** The lower of the car's and the charger's stated maximum. */
  ratedKw: number;
}

/** An older reading comes from an offline queue and says nothing about the present. */
const FRESH_MS = 5 * MINUTE;
/** Time for charger and car to follow a lower limit. */
export const OBEY_MS = 15 * SECOND;
/** Time for a car to ramp up to a higher one. */
const RAMP_MS = MINUTE;
/** Between readings closer than this, the register's steps drown the power. */
const SHORTEST_MEAN_MS = 4 * SECOND;
/** Below this, it is the electronics on standby. */
const DRAWING_KW = 0.2;
const DRAWING_AMPS = 1;

export const blankMeter: Meter = {
  count: null,
  earlierWh: 0,
  draw: null,
  drewAt: null,
  peakKw: 0,
  peakAmps: 0,
  takesKw: null,
  takesPhases: null,
  reportsCurrent: null,
  overdraw: null,
};

export const deliveredKwh = (meter: Meter) =>
  (meter.earlierWh + (meter.count?.energyWh ?? 0)) / 1000;

export const meterAtRest = (meter: Meter): Meter => ({ ...meter, draw: null, overdraw: null });

export const meterAfterStop = (meter: Meter): Meter => ({
  ...meterAtRest(meter),
  count: null,
  earlierWh: deliveredKwh(meter) * 1000,
});

export const meterAfterStart = (meter: Meter, opening: RegisterReading): Meter => ({
  ...meterAfterStop(meter),
  count: openCount(opening),
});

/** Less than this may be a full car topping up, which says nothing about its usual power. */
const MIN_REPRESENTATIVE_KWH = 5;

/** A car that was slow is planned at its best pace next time, or it would be late every night. */
export function resetMeterAfterUnplug(meter: Meter): Meter {
  const wasSlow = meter.takesKw !== null || meter.takesPhases === 1;
  const isRepresentative = deliveredKwh(meter) >= MIN_REPRESENTATIVE_KWH;
  // `takesPhases` is not kept: the next car would be offered one phase, and could never show that it takes three.
  return {
    ...blankMeter,
    takesKw: wasSlow && isRepresentative ? Math.max(meter.takesKw ?? 0, meter.peakKw) : null,
    reportsCurrent: meter.reportsCurrent,
  };
}

export function takeReading(
  meter: Meter,
  reading: Reading,
  setting: MeterSetting,
  now: number,
): Meter {
  const { at, registerWh } = reading;
  const before = meter.count;
  if (!before) return meter;
  const count =
    registerWh === null
      ? before
      : countOn(before, { at, registerWh }, impossibleKw(setting.supply));
  const meanKw =
    count.at > before.at
      ? (count.energyWh - before.energyWh) / 1000 / ((count.at - before.at) / HOUR)
      : null;
  const kw = reading.powerKw ?? (count.at - before.at >= SHORTEST_MEAN_MS ? meanKw : null);
  const drew = Math.max(kw ?? 0, meanKw ?? 0) > DRAWING_KW;
  const counted = {
    ...meter,
    count,
    drewAt: drew ? Math.max(at, meter.drewAt ?? 0) : meter.drewAt,
  };
  if (kw === null || now - at > FRESH_MS || at < (meter.draw?.at ?? 0)) return counted;

  const draw = { at, kw, phaseAmps: reading.phaseAmps };
  const measuredFrom = kw === reading.powerKw ? at : before.at;
  // Without currents, this is the least that the most loaded phase can be carrying.
  const amps = Math.max(...(draw.phaseAmps ?? [toAmps(kw, setting.supply.phases, setting.supply)]));
  return {
    ...counted,
    ...learnCar(meter, draw, measuredFrom, setting),
    draw,
    reportsCurrent: draw.phaseAmps !== null,
    peakKw: Math.max(meter.peakKw, kw),
    peakAmps: Math.max(meter.peakAmps, amps),
    overdraw: breaksLimit(amps, { from: measuredFrom - OBEY_MS, to: at }, setting.held)
      ? { from: meter.overdraw?.from ?? at, to: at }
      : null,
  };
}

/** With room for mains voltage above the nominal and for the meter's error. */
function breaksLimit(amps: number, span: Interval, held: Schedule | null): boolean {
  if (!held) return false;
  return stepsDuring(held, span).every((step) => amps > step.amps * 1.08 + 0.7);
}

/** Judges the car only on a steady offer that it has been drawing from for a while. */
function learnCar(meter: Meter, draw: Draw, from: number, setting: MeterSetting): Partial<Meter> {
  const { supply, held, ratedKw } = setting;
  const [offer, ...later] = held ? stepsDuring(held, { from: from - RAMP_MS, to: draw.at }) : [];
  const rampedUp = from - (meter.count?.opening.at ?? from) >= RAMP_MS && later.length === 0;
  if (!rampedUp || Math.min(draw.kw, meter.draw?.kw ?? 0) <= DRAWING_KW) return {};

  // Drawing on one phase says nothing about a car that was offered only one.
  const takesPhases = offer?.phases === 1 && phasesSeen() === 1 ? meter.takesPhases : phasesSeen();
  const offeredKw = offer
    ? toKw(offer.amps, takesPhases === 1 ? 1 : offer.phases, supply)
    : Infinity;
  // The higher of two readings, so that one dip replans nothing.
  const kw = Math.max(draw.kw, meter.draw?.kw ?? 0);
  if (kw < 0.98 * Math.min(offeredKw, ratedKw)) {
    const known = meter.takesKw !== null && Math.abs(kw / meter.takesKw - 1) < 0.05;
    return { takesPhases, takesKw: known ? meter.takesKw : kw };
  }
  return { takesPhases, takesKw: kw > (meter.takesKw ?? 0) * 1.02 ? null : meter.takesKw };

  function phasesSeen(): Phases | null {
    if (draw.phaseAmps)
      return draw.phaseAmps.filter((amps) => amps > DRAWING_AMPS).length > 1 ? 3 : 1;
    if (!offer) return meter.takesPhases;
    const phasesWorth = draw.kw / toKw(offer.amps, 1, supply);
    if (phasesWorth > 1.2) return 3;
    return phasesWorth > 0.85 && draw.kw > 0.9 * meter.peakKw ? 1 : meter.takesPhases;
  }
}
