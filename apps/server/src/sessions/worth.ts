/** Works out a session's energy and money from its stored readings. */
import { carName } from '@lowtide/contract';
import {
  baselineSpan,
  energyTrace,
  floorTo,
  fullPowerKw,
  HOUR,
  impossibleKw,
  overlapMs,
  valueSession,
  type TracePoint,
} from '@lowtide/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { findConnector, type StationConnector } from '../chargers/stations';
import type { Context } from '../context';
import { sessions, transactions, type SessionRow } from '../db/schema';
import { askForBackfill } from '../prices/polls';
import { loadPrices } from '../prices/store';

export function termsAt({ station, car, connectorNo, meter }: StationConnector) {
  const { location, name, maxKw } = station;
  const phases = meter.takesPhases === 1 ? 1 : (car?.phases ?? 3);
  return {
    carId: car?.id ?? null,
    carName: car && carName(car),
    chargerName: name,
    connectorNo,
    priceArea: location.priceArea,
    currency: location.currency,
    gridFeePerKwh: location.gridFeePerKwh,
    fullPowerKw: fullPowerKw(location, maxKw, { maxChargeKw: car?.maxChargeKw ?? maxKw, phases }),
    impossibleKw: impossibleKw(location),
  };
}

/** An active session under the location's terms of this moment. Energy once believed stays believed. */
export function underTermsAt(connector: StationConnector, session: SessionRow): SessionRow {
  const terms = termsAt(connector);
  return { ...session, ...terms, impossibleKw: Math.max(terms.impossibleKw, session.impossibleKw) };
}

export async function meteringOf({ db }: Context, session: SessionRow) {
  const readings = sql<[number, number | null, number | null][] | null>`(
    select json_agg(json_build_array(round(date_part('epoch', at) * 1000), register_wh, power_kw))
    from meter_samples where transaction_id = transactions.id)`;
  const rows = await db
    .select({ ...getTableColumns(transactions), readings })
    .from(transactions)
    .where(eq(transactions.sessionId, session.id))
    .orderBy(transactions.id);
  const metered = rows.map((row) => ({
    ...row,
    readings: (row.readings ?? []).map(([at, registerWh, powerKw]) => ({
      at,
      registerWh,
      powerKw,
    })),
  }));
  return { transactions: rows, trace: energyTrace(metered, session.impossibleKw) };
}

/** The prices that the session has kept, and any that have arrived for the hours it lacked. */
async function pricesOf(context: Context, session: SessionRow, trace: TracePoint[]) {
  const { pluggedInAt, unpluggedAt, endedAt, prices: kept } = session;
  const to =
    Math.max(unpluggedAt ?? 0, endedAt ?? context.now(), baselineSpan(trace, session).to) + 1;
  const stored = await loadPrices(context, session, { from: floorTo(pluggedInAt, HOUR), to });
  const added = stored.filter((price) => !kept.some((own) => overlapMs(own, price) > 0));
  return [...kept, ...added].sort((a, b) => a.from - b.from);
}

async function withWorth(context: Context, session: SessionRow): Promise<SessionRow> {
  const { trace, transactions } = await meteringOf(context, session);
  const last = transactions.at(-1);
  const ending = session.status !== 'active' && {
    endedAt: last?.stoppedAt ?? trace.at(-1)?.at ?? session.startedAt,
    meterStopWh: last?.meterStopWh ?? null,
    readingsMissing: transactions.some(({ stoppedAt }) => stoppedAt === null),
  };
  const prices = await pricesOf(context, { ...session, ...ending }, trace);
  return { ...session, ...ending, prices, ...valueSession(trace, session, prices) };
}

/** A finished session as it is stored; an active one as it stands now. */
export async function upToDate(context: Context, session: SessionRow): Promise<SessionRow> {
  const connector =
    session.status === 'active' &&
    session.connectorId &&
    (await findConnector(context, session.connectorId));
  return connector ? withWorth(context, underTermsAt(connector, session)) : session;
}

/**
 * Stores a finished session's worth, after any `change` to it. Call it inside a transaction. An
 * active session has no stored worth, and is left alone.
 */
export async function revalueSession(
  context: Context,
  id: string,
  change = (session: SessionRow) => session,
) {
  const { db, announce } = context;
  const [stored] = await db.select().from(sessions).where(eq(sessions.id, id)).for('no key update');
  const changed = stored && change(stored);
  if (!changed?.locationId || changed.status === 'active') return;
  const session = await withWorth(context, changed);
  await db.update(sessions).set(session).where(eq(sessions.id, id));
  if (session.pricesMissing && !changed.pricesMissing)
    await askForBackfill(context, session.priceArea);
  announce({ about: 'session', locationId: changed.locationId, id });
}
