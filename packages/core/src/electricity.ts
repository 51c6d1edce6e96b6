import type { Phases } from '@lowtide/contract';

/** IEC 61851 has no way to offer a car less. */
export const MIN_AMPS = 6;

/** The part of the main fuse that charging may use. */
const FUSE_SHARE = 0.9;

/** 32 A on one phase. */
const STRONGEST_ONE_PHASE_KW = 7.4;

export interface Supply {
  mainFuseAmps: number;
  phases: Phases;
  voltage: number;
}

export interface CarPower {
  maxChargeKw: number;
  phases: Phases;
}

// OCPP limits have one decimal. The nudge keeps 7.2 from becoming 7.1 through float error.
export const floorAmps = (amps: number) => Math.floor(amps * 10 + 1e-6) / 10;
export const ceilAmps = (amps: number) => Math.ceil(amps * 10 - 1e-6) / 10 + 0;

export const toKw = (amps: number, phases: Phases, { voltage }: Supply) =>
  (amps * voltage * phases) / 1000;

export const toAmps = (kw: number, phases: Phases, { voltage }: Supply) =>
  (kw * 1000) / (voltage * phases);

/** On each phase. */
export const availableAmps = (supply: Supply) => floorAmps(supply.mainFuseAmps * FUSE_SHARE);

export const availableKw = (supply: Supply) => toKw(availableAmps(supply), supply.phases, supply);

/** No meter reading can be true that implies more. A fuse bears about 1.5 times its rating for an hour. */
export const impossibleKw = (supply: Supply) =>
  toKw(supply.mainFuseAmps * 1.5, supply.phases, supply);

/** A charger too weak for the three-phase minimum can only be a one-phase charger. */
export const phasesDrawn = (supply: Supply, chargerKw: number, carPhases: Phases = 3): Phases =>
  supply.phases === 1 || chargerKw < toKw(MIN_AMPS, 3, supply) ? 1 : carPhases;

/** An 11 kW charger gives 16 A a phase, also to a car that uses only one of them. */
export function chargerAmps(supply: Supply, chargerKw: number, drawn: Phases): number {
  const phases = chargerKw <= STRONGEST_ONE_PHASE_KW ? drawn : supply.phases;
  return Math.max(MIN_AMPS, ceilAmps(toAmps(chargerKw, phases, supply)));
}

/** The lowest of car, charger and fuse power. */
export function fullPowerKw(supply: Supply, chargerKw: number, car: CarPower | null): number {
  const phases = phasesDrawn(supply, chargerKw, car?.phases);
  const amps = Math.min(availableAmps(supply), chargerAmps(supply, chargerKw, phases));
  return Math.min(car?.maxChargeKw ?? Infinity, chargerKw, toKw(amps, phases, supply));
}
