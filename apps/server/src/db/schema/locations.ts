import type { Mode, ModeSettings, Phases, Role } from '@lowtide/contract';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { id, instant, money, partOf } from './columns';

export interface SavedStrategy {
  mode: Mode;
  savedAt: number;
  /** What was last saved for each mode. */
  settings: Partial<Record<Mode, ModeSettings>>;
}

export const locations = pgTable(
  'locations',
  {
    id: id(),
    ownerId: partOf(() => users.id),
    name: text().notNull(),
    country: text().notNull(),
    priceArea: text().notNull(),
    timeZone: text().notNull(),
    gridFeePerKwh: money().notNull().default(0),
    currency: text().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    mainFuseAmps: integer().notNull().default(16),
    phases: integer().$type<Phases>().notNull().default(3),
    voltage: integer().notNull().default(230),
    strategy: jsonb().$type<SavedStrategy>(),
    /** When the next pass is due. It is stored so that any process can make up for one that died. */
    wakeAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.priceArea), index().on(table.wakeAt)],
);
export type LocationRow = typeof locations.$inferSelect;

export const memberships = pgTable(
  'memberships',
  {
    id: id(),
    locationId: partOf(() => locations.id),
    /** Null until the invited address is proved, so a pending row grants nothing. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    role: text().$type<Role>().notNull(),
    invitedEmail: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('one_membership_an_address').on(table.locationId, table.invitedEmail),
    index().on(table.userId),
    index().on(table.invitedEmail),
  ],
);

export const cars = pgTable(
  'cars',
  {
    id: id(),
    ownerId: partOf(() => users.id),
    vin: text(),
    make: text().notNull(),
    model: text().notNull(),
    year: integer(),
    batteryKwh: doublePrecision().notNull(),
    maxChargeKw: doublePrecision().notNull(),
    phases: integer().$type<Phases>().notNull().default(3),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
export type CarRow = typeof cars.$inferSelect;
