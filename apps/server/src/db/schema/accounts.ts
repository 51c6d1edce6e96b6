import type { Language, User } from '@lowtide/contract';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { id, instant, partOf } from './columns';

export const users = pgTable('users', {
  id: id(),
  email: text().notNull().unique(),
  emailProved: boolean().notNull().default(false),
  passwordHash: text(),
  displayName: text(),
  language: text().$type<Language>().notNull().default('en'),
  /** A wish, not a right: it may name a location that the user has since left. */
  favouriteLocationId: uuid(),
  notifications: jsonb()
    .$type<User['notifications']>()
    .notNull()
    .default({ failed: true, readyBy: true, offline: true }),
  createdAt: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    userId: partOf(() => users.id),
    expiresAt: instant().notNull(),
    /** Until this instant the token may set a password without the current one. */
    passwordResetUntil: instant(),
  },
  (table) => [index().on(table.userId)],
);

/** Tied to the sign-in that registered it, so that signing out drops it. */
export const deviceTokens = pgTable('device_tokens', {
  token: text().primaryKey(),
  userId: partOf(() => users.id),
  platform: text().notNull(),
  signIn: text()
    .notNull()
    .references(() => tokens.hash, { onDelete: 'cascade' }),
});

export const mailedCodes = pgTable('mailed_codes', {
  email: text().primaryKey(),
  hash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
