import type { AlertCause } from '@lowtide/contract';
import { boolean, index, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { id, instant, partOf } from './columns';
import { locations } from './locations';

/** What an alert's text is made from, as things stood when it was raised. */
export interface AlertDetails {
  location: string;
  charger: string;
  car: string | null;
  readyBy: string;
  shortfallKwh: number;
  cost: number | null;
  currency: string;
}

export const alerts = pgTable(
  'alerts',
  {
    id: id(),
    userId: partOf(() => users.id),
    locationId: partOf(() => locations.id),
    cause: text().$type<AlertCause>().notNull(),
    occasion: text().notNull(),
    details: jsonb().$type<AlertDetails>().notNull(),
    read: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('one_alert_an_occasion').on(table.locationId, table.userId, table.cause, table.occasion),
    index().on(table.userId, table.createdAt),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;
