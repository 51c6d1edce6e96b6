import { toIso } from '@lowtide/core';
import { customType, numeric, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();

/** A row that goes when its parent goes. */
export const partOf = (parent: () => AnyPgColumn) =>
  uuid().notNull().references(parent, { onDelete: 'cascade' });

/** A row that outlives what it points to. */
export const pointsTo = (other: () => AnyPgColumn) =>
  uuid().references(other, { onDelete: 'set null' });

/** Milliseconds since the epoch in code, as in the core. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: toIso,
  fromDriver: Date.parse,
});

export const money = () => numeric({ mode: 'number' });
