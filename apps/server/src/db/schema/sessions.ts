import type { Session, SessionHour } from '@lowtide/contract';
import type { Price } from '@lowtide/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { connectors } from './chargers';
import { id, instant, money, partOf, pointsTo } from './columns';
import { cars, locations } from './locations';

export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    locationId: pointsTo(() => locations.id),
    connectorId: pointsTo(() => connectors.id),
    status: text().$type<Session['status']>().notNull().default('active'),
    stopReason: text(),
    month: text().notNull(),
    timeZone: text().notNull(),
    pluggedInAt: instant().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant(),
    unpluggedAt: instant(),
    anonymisedAt: instant(),
    /** Of its first transaction. */
    ocppTransactionId: integer().notNull().default(0),
    meterStartWh: doublePrecision().notNull(),
    meterStopWh: doublePrecision(),

    // Its terms. They follow the location while it is active, and are then kept for good.
    carId: pointsTo(() => cars.id),
    carName: text(),
    chargerName: text().notNull(),
    connectorNo: integer().notNull(),
    priceArea: text().notNull(),
    currency: text().notNull(),
    gridFeePerKwh: money().notNull(),
    fullPowerKw: doublePrecision().notNull(),
    impossibleKw: doublePrecision().notNull(),

    // Its worth, stored when it ends. While it is active, that is worked out on reading.
    prices: jsonb().$type<Price[]>().notNull().default([]),
    hours: jsonb().$type<SessionHour[]>().notNull().default([]),
    energyKwh: money().notNull().default(0),
    cost: money().notNull().default(0),
    baselineCost: money().notNull().default(0),
    savings: money().notNull().default(0),
    pricesMissing: boolean().notNull().default(false),
    readingsMissing: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.locationId, table.startedAt, table.id),
    // Covers the month totals, which would otherwise read every wide row.
    index('month_totals').on(
      table.locationId,
      table.month,
      table.currency,
      table.carId,
      table.status,
      table.energyKwh,
      table.cost,
      table.baselineCost,
      table.savings,
      table.pricesMissing,
      table.readingsMissing,
    ),
    index().on(table.connectorId, table.startedAt),
    index().on(table.carId, table.startedAt),
    uniqueIndex('one_active_session')
      .on(table.connectorId)
      .where(sql`status = 'active'`),
    index('unpriced_sessions')
      .on(table.priceArea)
      .where(sql`prices_missing`),
    index('anonymised_sessions')
      .on(table.anonymisedAt)
      .where(sql`anonymised_at is not null`),
  ],
);
export type SessionRow = typeof sessions.$inferSelect;

/** A session has several where the charger can only pause by ending one. */
export const transactions = pgTable(
  'transactions',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    sessionId: partOf(() => sessions.id),
    connectorId: pointsTo(() => connectors.id),
    /** A digest of the StartTransaction's content, by which a repeat is known. */
    fingerprint: text().notNull(),
    startedAt: instant().notNull(),
    meterStartWh: doublePrecision().notNull(),
    /** The charger has booted since, and has yet to show whether it remembers this transaction. */
    inDoubt: boolean().notNull().default(false),
    /** When it was known to be over. A status can tell that before any StopTransaction does. */
    closedAt: instant(),
    stoppedAt: instant(),
    meterStopWh: doublePrecision(),
  },
  (table) => [
    index().on(table.sessionId),
    index().on(table.connectorId, table.startedAt),
    index().on(table.fingerprint),
    uniqueIndex('one_open_transaction')
      .on(table.connectorId)
      .where(sql`closed_at is null`),
  ],
);
export type TransactionRow = typeof transactions.$inferSelect;

/** Readings as they came, in Wh and kW. Which of them to believe is decided when they are read. */
export const meterSamples = pgTable(
  'meter_samples',
  {
    transactionId: integer()
      .notNull()
      .references(() => transactions.id, { onDelete: 'cascade' }),
    at: instant().notNull(),
    registerWh: doublePrecision(),
    powerKw: doublePrecision(),
  },
  (table) => [index().on(table.transactionId)],
);
