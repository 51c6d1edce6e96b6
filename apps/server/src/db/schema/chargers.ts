import type { ChargeCommand, DriverAction, Plan } from '@lowtide/contract';
import type {
  ConnectorFacts,
  ConnectorStatus,
  Meter,
  ProfileForm,
  Schedule,
  Setback,
} from '@lowtide/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { id, instant, partOf, pointsTo } from './columns';
import { cars, locations } from './locations';

/** The core's `ChargerFacts` and `ConnectorFacts` explain the columns that they share with these tables. */
export const chargers = pgTable(
  'chargers',
  {
    id: id(),
    locationId: partOf(() => locations.id),
    name: text().notNull(),
    maxKw: doublePrecision().notNull(),
    ocppId: text().notNull().unique('one_charger_an_ocpp_id'),
    password: text().notNull(),
    passwordRequired: boolean().notNull().default(false),
    vendor: text(),
    model: text(),
    firmware: text(),
    createdAt: instant().notNull(),

    /** Names the one socket, in whichever process, that may send it commands. */
    linkId: uuid(),
    online: boolean().notNull().default(false),
    lastSeenAt: instant(),
    stationFaulted: boolean().notNull().default(false),
    faultSince: instant(),

    configured: boolean().notNull().default(false),
    /** Setup steps that it once left unanswered or dropped the link after. */
    skippedSteps: text().array().notNull().default([]),
    /** It may hold profiles that Lowtide does not count on; this says when to clear them. */
    strayProfiles: text().$type<'clearNow' | 'clearWhenSafe'>().default('clearNow'),
    profileForm: text().$type<ProfileForm>().notNull().default('absolute'),
    formAcceptedAt: instant(),
    wattsOnly: boolean().notNull().default(false),
    maxPeriods: integer(),
    switchesPhases: boolean(),
    zeroEndsTransaction: boolean().notNull().default(false),
  },
  (table) => [index().on(table.locationId)],
);
export type ChargerRow = typeof chargers.$inferSelect;

export const connectors = pgTable(
  'connectors',
  {
    id: id(),
    chargerId: partOf(() => chargers.id),
    connectorNo: integer().notNull(),
    status: text().$type<ConnectorStatus>().notNull().default('available'),
    statusAt: instant().notNull(),
    errorCode: text(),
    carId: pointsTo(() => cars.id),

    pluggedInAt: instant(),
    /** A later session of the same plug-in has its baseline start with itself. */
    hadSession: boolean().notNull().default(false),
    override: text().$type<DriverAction>(),
    fullness: text().$type<ConnectorFacts['fullness']>(),
    nudgedAt: instant(),

    held: jsonb().$type<Schedule>(),
    heldAt: instant(),
    unanswered: jsonb().$type<Schedule>(),
    limitSetback: jsonb().$type<Setback>(),
    startSetback: jsonb().$type<Setback>(),
    stopSetback: jsonb().$type<Setback>(),

    plan: jsonb()
      .$type<Plan>()
      .notNull()
      .default({ outlook: 'unplugged', slots: [], target: null }),
    plannedFromKwh: doublePrecision().notNull().default(0),
    allocatedKw: doublePrecision().notNull().default(0),
    allocatedAmps: doublePrecision().notNull().default(0),
  },
  (table) => [
    unique('one_connector_a_number').on(table.chargerId, table.connectorNo),
    index().on(table.carId),
  ],
);
export type ConnectorRow = typeof connectors.$inferSelect;

/** Apart from `connectors`, so that a reading never waits for a pass. */
export const meters = pgTable('meters', {
  connectorId: partOf(() => connectors.id).primaryKey(),
  state: jsonb().$type<Meter>().notNull(),
});

export const commands = pgTable(
  'commands',
  {
    id: id(),
    connectorId: partOf(() => connectors.id),
    chargerId: uuid().notNull(),
    kind: text().$type<ChargeCommand['kind']>().notNull(),
    schedule: jsonb().$type<Schedule>(),
    requestedBy: text().notNull(),
    status: text().$type<ChargeCommand['status']>().notNull().default('pending'),
    released: boolean().notNull(),
    /** A driver's command cannot be released until this one is answered. */
    blocksDriver: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    sentAt: instant(),
  },
  (table) => [
    index().on(table.connectorId),
    index('pending_commands')
      .on(table.chargerId)
      .where(sql`status = 'pending'`),
  ],
);
export type CommandRow = typeof commands.$inferSelect;
