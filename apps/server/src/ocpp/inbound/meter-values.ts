/** The busiest path. Readings that arrive together are committed together, and take no lock. */
import type { Plan } from '@lowtide/contract';
import { upsetsPlan, type Reading } from '@lowtide/core';
import { sql } from 'drizzle-orm';
import { openTransactionOfConnector } from '../../chargers/stations';
import { changeStation } from '../../charging/changes';
import { transact, type Context } from '../../context';
import { createBatcher } from '../../db/batching';
import {
  insertSamples,
  meterAfter,
  recentTransactions,
  storeSamples,
  type Metered,
} from '../../sessions/metering';
import { revalueSession } from '../../sessions/worth';
import type { Call, Handler } from './handler';
import { figure, lenient } from './payloads';
import { MeterValueList, readingsOf } from './readings';

const Payload = lenient({ connectorId: figure, transactionId: figure, meterValue: MeterValueList });

/** A connector with an open transaction. */
interface Running extends Metered {
  id: string;
  connectorNo: number;
  plan: Plan;
  plannedFromKwh: number;
  transactionId: number;
  startedAt: number;
  sessionId: string;
}

type ChargerNow = Record<string, unknown> & {
  id: string;
  timeZone: string;
  running: Running[] | null;
};

const readChargers = (ids: string[]) => sql`
  select chargers.id, time_zone as "timeZone", (
    select json_agg(json_build_object(
      'id', connectors.id, 'connectorNo', connector_no, 'held', held,
      'meter', (select state from meters where connector_id = connectors.id),
      'plan', plan, 'plannedFromKwh', planned_from_kwh,
      'transactionId', transactions.id, 'sessionId', session_id,
      'startedAt', round(date_part('epoch', started_at) * 1000),
      'car', (select json_build_object('maxChargeKw', max_charge_kw) from cars where id = car_id),
      'station', json_build_object('maxKw', max_kw, 'location',
        json_build_object('mainFuseAmps', main_fuse_amps, 'phases', phases, 'voltage', voltage))))
    from connectors, lateral ${openTransactionOfConnector} as transactions
    where charger_id = chargers.id) as running
  from chargers join locations on locations.id = location_id
  where chargers.id = any(${sql.param(ids)})`;

/** Readings that belong to no open transaction. */
interface Strays {
  connectorId: number | undefined;
  transactionId: number | undefined;
  readings: Reading[];
}

// A charger's calls are handled one at a time, so a batch never holds two for one connector.
const commitReadings = createBatcher(commitTogether, { concurrency: 2, maxBatchSize: 100 });

export const handleMeterValues: Handler = async (context, call) => {
  const strays = await commitReadings(context, call);
  if (strays?.readings.length && strays.connectorId !== 0) await commitLate(context, call, strays);
  return {};
};

async function commitTogether(
  context: Context,
  calls: readonly Call[],
): Promise<(Strays | null)[]> {
  const { db, announce } = context;
  const { rows } = await db.execute<ChargerNow>(
    readChargers(calls.map(({ charger }) => charger.id)),
  );
  const chargers = new Map(rows.map((row) => [row.id, row]));

  const sorted = calls.map(({ charger, payload, arrivedAt }) => {
    const { connectorId, transactionId, meterValue } = Payload.parse(payload);
    const { timeZone = 'UTC', running } = chargers.get(charger.id) ?? {};
    const readings = readingsOf(meterValue, arrivedAt, timeZone);
    const connector = running?.find((it) =>
      connectorId === undefined
        ? it.transactionId === transactionId
        : it.connectorNo === connectorId,
    );
    // The stated id may be 0, -1 or made up. Only the time can show that an earlier transaction is meant.
    const isCurrent =
      connector &&
      (transactionId === connector.transactionId ||
        readings.every(({ at }) => at > connector.startedAt));
    if (!isCurrent) return { strays: { connectorId, transactionId, readings } };
    return {
      live: {
        connector,
        readings,
        charger,
        state: meterAfter(connector, readings, arrivedAt),
      },
    };
  });

  const live = sorted.flatMap((it) => it.live ?? []);
  const samples = live.flatMap(({ connector: { transactionId }, readings }) =>
    readings.map((it) => ({ ...it, transactionId })),
  );
  const states = JSON.stringify(live.map(({ connector: { id }, state }) => ({ id, state })));
  await db.execute(sql`
    with stored as (${insertSamples(samples)})
    update meters set state = latest.state
    from json_to_recordset(${states}) as latest(id uuid, state jsonb) where connector_id = latest.id`);

  for (const { connector, charger, state } of live) {
    const { locationId } = charger;
    announce({ about: 'connector', locationId, id: connector.id });
    announce({ about: 'session', locationId, id: connector.sessionId });
    if (upsetsPlan(connector.meter, state, connector.plan, connector.plannedFromKwh)) {
      context.background(changeStation(context, charger, () => Promise.resolve()));
    }
  }
  return sorted.map((it) => it.strays ?? null);
}

/** A late reading corrects the cost of its session, and never the live power. */
async function commitLate(
  context: Context,
  { charger }: Call,
  { connectorId, transactionId, readings }: Strays,
) {
  const own = await recentTransactions(context, charger.id, transactionId);
  for (const transaction of own) {
    const { id, connectorNo, startedAt, stoppedAt, closedAt, sessionId } = transaction;
    if (id !== transactionId && connectorNo !== connectorId) continue;
    const during = readings.filter(
      ({ at }) => startedAt <= at && at <= (stoppedAt ?? closedAt ?? Infinity),
    );
    if (during.length === 0) continue;
    await transact(context, async (inside) => {
      await storeSamples(inside, id, during);
      await revalueSession(inside, sessionId);
    });
    if (id === transactionId) return;
  }
}
