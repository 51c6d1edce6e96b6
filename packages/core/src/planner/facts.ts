/** Everything that the planner knows about a location. */
import type { DriverAction, ModeSettings } from '@lowtide/contract';
import type { CarPower, Supply } from '../electricity';
import type { Meter } from '../metering/meter';
import type { Price } from '../prices';
import type { Schedule } from '../schedule';

/** The ways to give a charger a limit, in the order that they are tried. */
export const PROFILE_FORMS = ['absolute', 'relative', 'transaction', 'none'] as const;
export type ProfileForm = (typeof PROFILE_FORMS)[number];

export type ConnectorStatus =
  | 'available'
  | 'preparing'
  | 'charging'
  | 'suspendedByCar'
  | 'suspendedByCharger'
  | 'finishing'
  | 'faulted'
  | 'unavailable';

/** Tries in a row that led nowhere, and the time of the last. */
export interface Setback {
  tries: number;
  at: number;
  /** False when the charger said yes but nothing came of it. */
  failed: boolean;
}

export interface ConnectorFacts {
  id: string;
  status: ConnectorStatus;
  statusAt: number;
  pluggedInAt: number | null;
  transactionStartedAt: number | null;
  /** The planner ended the transaction to pause, and the session goes on. */
  betweenTransactions: boolean;
  car: CarPower | null;
  meter: Meter;
  override: DriverAction | null;
  /** `toppingUp` is a car that was full and draws again, as for heating. */
  fullness: 'full' | 'toppingUp' | null;
  /** When the offer was withdrawn for a moment to wake the car. */
  nudgedAt: number | null;
  /** The limits that the charger has accepted, and when it last accepted any. */
  held: Schedule | null;
  heldAt: number | null;
  /** The highest of the limits that it was sent since and never answered. */
  unanswered: Schedule | null;
  pendingLimit: { schedule: Schedule; at: number } | null;
  /** A driver's Start or Stop is not `released` for sending until a pass has seen it. */
  pendingAction: { kind: DriverAction; at: number; byDriver: boolean; released: boolean } | null;
  limitSetback: Setback | null;
  startSetback: Setback | null;
  stopSetback: Setback | null;
}

export interface ChargerFacts {
  id: string;
  maxKw: number;
  /** It has missed fewer than three heartbeats. */
  online: boolean;
  /** Its socket is open. */
  linked: boolean;
  lastSeenAt: number | null;
  stationFaulted: boolean;
  /** Since when the station or any connector has been faulted. One fault often shows on them all. */
  faultSince: number | null;
  profileForm: ProfileForm;
  /** When it first accepted a profile in that form. */
  formAcceptedAt: number | null;
  maxPeriods: number | null;
  switchesPhases: boolean | null;
  zeroEndsTransaction: boolean;
  connectors: ConnectorFacts[];
}

export interface LocationFacts {
  supply: Supply;
  timeZone: string;
  coordinates: { lat: number; lon: number } | null;
  strategy: (ModeSettings & { savedAt: number }) | null;
  /** In order, from the current hour on. */
  prices: Price[];
  chargers: ChargerFacts[];
}
