import { z } from 'zod';
import { decimal, Id, Instant, line, Phases } from './fields';
import { Plan } from './plans';

export const DriverAction = z.enum(['start', 'stop']);
export type DriverAction = z.infer<typeof DriverAction>;

/** `unknown` while the charger is offline. */
export const ConnectorState = z.enum([
  'available',
  'preparing',
  'charging',
  'suspended',
  'finishing',
  'faulted',
  'unavailable',
  'unknown',
]);
export type ConnectorState = z.infer<typeof ConnectorState>;

export const Connector = z.object({
  id: Id,
  chargerId: Id,
  locationId: Id,
  connectorNo: z.number(),
  state: ConnectorState,
  currentKw: z.number(),
  /** The draw on each of the location's phases. */
  phaseAmps: z.array(z.number()),
  /** True when `phaseAmps` is worked out from power, because the charger reports no current. */
  ampsEstimated: z.boolean(),
  allocatedKw: z.number(),
  allocatedAmps: z.number(),
  /** The lowest of car, charger and fuse power. */
  fullPowerKw: z.number(),
  carId: Id.nullable(),
  pluggedInAt: Instant.nullable(),
  activeSessionId: Id.nullable(),
  override: DriverAction.nullable(),
  /** What the big button does now; null when neither is possible. */
  action: DriverAction.nullable(),
  plan: Plan,
});
export type Connector = z.infer<typeof Connector>;

export const ConnectorPatch = z.object({ carId: Id.nullable() });

export const Charger = z.object({
  id: Id,
  locationId: Id,
  name: z.string(),
  /** The address to type into the charger, without the ID. */
  ocppUrl: z.string(),
  /** The ID and the password are secrets: null for members. */
  ocppId: z.string().nullable(),
  password: z.string().nullable(),
  passwordRequired: z.boolean(),
  vendor: z.string().nullable(),
  model: z.string().nullable(),
  firmware: z.string().nullable(),
  maxKw: z.number(),
  status: z.enum(['unpaired', 'online', 'offline', 'faulted']),
  lastSeenAt: Instant.nullable(),
  /** Null until the charger has shown one way or the other. */
  supports: z.object({
    powerLimit: z.boolean().nullable(),
    storedPlan: z.boolean().nullable(),
    phaseCurrent: z.boolean().nullable(),
    phaseSwitching: z.boolean().nullable(),
  }),
  connectors: z.array(Connector),
});
export type Charger = z.infer<typeof Charger>;

export const ChargerInput = z.object({ name: line(60).optional(), maxKw: decimal(1.4, 350) });
export const ChargerPatch = ChargerInput.partial();

export const Load = z.object({
  mainFuseAmps: z.number(),
  phases: Phases,
  availableKw: z.number(),
  /** On each phase. */
  availableAmps: z.number(),
  chargers: z.array(Charger),
});
export type Load = z.infer<typeof Load>;

export const ChargeCommand = z.object({
  id: Id,
  connectorId: Id,
  kind: z.enum(['start', 'stop', 'setLimit']),
  /** A user's id, or `planner`. */
  requestedBy: z.string(),
  status: z.enum(['pending', 'accepted', 'rejected', 'timeout']),
  createdAt: Instant,
});
export type ChargeCommand = z.infer<typeof ChargeCommand>;

export const CommandInput = z.object({ kind: DriverAction });
