import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, money } from './columns';

export const pricePoints = pgTable(
  'price_points',
  {
    area: text().notNull(),
    startsAt: instant().notNull(),
    euroPerMwh: money().notNull(),
    fetchedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.area, table.startsAt] })],
);

export const exchangeRates = pgTable('exchange_rates', {
  currency: text().primaryKey(),
  perEuro: money().notNull(),
});

/** When each price area, and the exchange rates, are to be fetched next. */
export const feedPolls = pgTable('feed_polls', {
  subject: text().primaryKey(),
  dueAt: instant().notNull(),
  misses: integer().notNull().default(0),
});
