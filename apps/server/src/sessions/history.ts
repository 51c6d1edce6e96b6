import {
  Id,
  Session,
  type MonthTotal,
  type SessionDetail,
  type SessionPage,
  type SessionQuery,
} from '@lowtide/contract';
import { addAmounts, baselineSpan, powerCurve, round, toIso, toIsoSpan } from '@lowtide/core';
import { and, count, desc, eq, getTableColumns, gt, lte, or, sql, sum } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../context';
import { sessions, type SessionRow } from '../db/schema';
import { Refusal } from '../http/refusal';
import { meteringOf, upToDate } from './worth';

const PAGE_SIZE = 50;

const newestFirst = [desc(sessions.startedAt), desc(sessions.id)];

/** A plug-in that delivered nothing and did not fail is left out. */
const isFinished = or(eq(sessions.status, 'failed'), gt(sessions.energyKwh, 0));

const ownedBy = (locationId: string, carId?: string) =>
  and(eq(sessions.locationId, locationId), carId ? eq(sessions.carId, carId) : undefined);

const orNull = (at: number | null) => (at === null ? null : toIso(at));

const { prices, hours, ...summaryColumns } = getTableColumns(sessions);
type SummaryRow = Pick<SessionRow, keyof typeof summaryColumns>;

const sessionView = (row: SummaryRow): Session =>
  Session.parse({
    ...row,
    pluggedInAt: toIso(row.pluggedInAt),
    startedAt: toIso(row.startedAt),
    endedAt: orNull(row.endedAt),
    meterStartWh: Math.round(row.meterStartWh),
    meterStopWh: row.meterStopWh && Math.round(row.meterStopWh),
    incomplete: row.pricesMissing || row.readingsMissing,
  });

async function findRow(context: Context, id: string) {
  const [row] = await context.db.select().from(sessions).where(eq(sessions.id, id));
  return row?.locationId ? upToDate(context, row) : undefined;
}

export async function findSession(context: Context, id: string): Promise<Session | undefined> {
  const row = await findRow(context, id);
  return row && sessionView(row);
}

export async function findSessionDetail(
  context: Context,
  id: string,
): Promise<SessionDetail | undefined> {
  const row = await findRow(context, id);
  if (!row) return undefined;
  const { trace } = await meteringOf(context, row);
  return {
    ...sessionView(row),
    ...powerCurve(trace, row.fullPowerKw),
    hours: row.hours,
    prices: row.prices.map((price) => ({ ...toIsoSpan(price), pricePerKwh: price.pricePerKwh })),
    baseline: { ...toIsoSpan(baselineSpan(trace, row)), kw: round(row.fullPowerKw, 3) },
    unpluggedAt: orNull(row.unpluggedAt),
    gridFeePerKwh: row.gridFeePerKwh,
  };
}

async function activeSessions(context: Context, locationId: string, carId?: string) {
  const atLocation = sql`${sessions.connectorId} in (
    select connectors.id from connectors join chargers on chargers.id = charger_id where chargers.location_id = ${locationId})`;
  const rows = await context.db
    .select()
    .from(sessions)
    .where(and(atLocation, sql`${sessions.status} = 'active'`))
    .orderBy(...newestFirst);
  const current = await Promise.all(rows.map((row) => upToDate(context, row)));
  return current.filter((row) => !carId || row.carId === carId).map(sessionView);
}

const cursorOf = ({ startedAt, id }: SummaryRow) => `${startedAt}_${id}`;

function olderThan(cursor: string) {
  const [, startedAt, id] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  if (!Id.safeParse(id).success) throw new Refusal('invalidInput', 'cursor');
  return sql`(${sessions.startedAt}, ${sessions.id}) < (${toIso(Number(startedAt))}, ${id})`;
}

/** Newest first, with the active sessions on top of the first page. */
export async function sessionPage(
  context: Context,
  locationId: string,
  { cursor, carId, month }: z.infer<typeof SessionQuery>,
): Promise<SessionPage> {
  // Active ones are read first: one that ends in between is then seen twice, never missed.
  const active = cursor || month ? [] : await activeSessions(context, locationId, carId);
  const rows = await context.db
    .select(summaryColumns)
    .from(sessions)
    .where(
      and(
        ownedBy(locationId, carId),
        isFinished,
        cursor ? olderThan(cursor) : undefined,
        month ? lte(sessions.month, month) : undefined,
      ),
    )
    .orderBy(...newestFirst)
    .limit(PAGE_SIZE + 1);
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: [
      ...active.filter(({ id }) => !rows.some((row) => row.id === id)),
      ...rows.slice(0, PAGE_SIZE).map(sessionView),
    ],
    nextCursor: last ? cursorOf(last) : null,
  };
}

/** Oldest first. */
export async function sessionsOfMonth(
  context: Context,
  locationId: string,
  month: string,
  carId?: string,
) {
  const rows = await context.db
    .select(summaryColumns)
    .from(sessions)
    .where(and(ownedBy(locationId, carId), isFinished, eq(sessions.month, month)))
    .orderBy(sessions.startedAt);
  const active = await activeSessions(context, locationId, carId);
  return [...rows.map(sessionView), ...active.filter((session) => session.month === month)];
}

export async function monthTotals(
  context: Context,
  locationId: string,
  carId?: string,
): Promise<MonthTotal[]> {
  const {
    month,
    currency,
    energyKwh,
    cost,
    baselineCost,
    savings,
    pricesMissing,
    readingsMissing,
  } = sessions;
  const totals: MonthTotal[] = await context.db
    .select({
      month,
      currency,
      sessions: count(),
      energyKwh: sum(energyKwh).mapWith(Number),
      cost: sum(cost).mapWith(Number),
      savings: sum(savings).mapWith(Number),
      netSavings: sum(
        sql`case when ${pricesMissing} then 0 else ${baselineCost} - ${cost} end`,
      ).mapWith(Number),
      incomplete: sql<boolean>`bool_or(${pricesMissing} or ${readingsMissing})`,
    })
    .from(sessions)
    .where(and(ownedBy(locationId, carId), isFinished))
    .groupBy(month, currency);

  const byKey = new Map(totals.map((total) => [total.month + total.currency, total]));
  for (const session of await activeSessions(context, locationId, carId)) {
    const key = session.month + session.currency;
    byKey.set(key, including(session, byKey.get(key)));
  }
  return [...byKey].sort(([a], [b]) => b.localeCompare(a)).map(([, total]) => total);
}

const including = (session: Session, total?: MonthTotal): MonthTotal => ({
  month: session.month,
  currency: session.currency,
  sessions: (total?.sessions ?? 0) + 1,
  energyKwh: addAmounts([total?.energyKwh ?? 0, session.energyKwh]),
  cost: addAmounts([total?.cost ?? 0, session.cost]),
  savings: addAmounts([total?.savings ?? 0, session.savings]),
  netSavings: addAmounts([
    total?.netSavings ?? 0,
    ...(session.incomplete ? [] : [session.baselineCost, -session.cost]),
  ]),
  incomplete: session.incomplete || total?.incomplete === true,
});
