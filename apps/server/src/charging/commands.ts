/** Commands are rows. Whichever process holds the charger's socket sends them. */
import { limits, type ChargeCommand } from '@lowtide/contract';
import { toIso } from '@lowtide/core';
import { and, eq, getTableColumns, gt, isNull, sql } from 'drizzle-orm';
import type { StationConnector } from '../chargers/stations';
import type { Context } from '../context';
import { batchByKey, createBatcher } from '../db/batching';
import { anyOf } from '../db/database';
import { batchInserts } from '../db/rows';
import { commands, type CommandRow } from '../db/schema';

export const PLANNER = 'planner';

/** A literal, so that the partial index serves it. */
export const isPending = sql`${commands.status} = 'pending'`;

export const deadlineOf = (command: CommandRow) => command.createdAt + limits.commandTimeoutMs;

export function commandView({
  id,
  connectorId,
  kind,
  requestedBy,
  status,
  createdAt,
}: CommandRow): ChargeCommand {
  return { id, connectorId, kind, requestedBy, status, createdAt: toIso(createdAt) };
}

const insertCommand = batchInserts(commands);

const loadPending = batchByKey(
  (db, chargerIds) =>
    db
      .select()
      .from(commands)
      .where(and(isPending, anyOf(commands.chargerId, chargerIds))),
  (command) => command.chargerId,
);

export const loadPendingCommands = async ({ db }: Context, stations: { id: string }[]) =>
  (await Promise.all(stations.map(({ id }) => loadPending(db, id)))).flat();

/** A driver's command waits for a pass to release it, since a Start must not get ahead of its limit. */
export async function issueCommand(
  { db, now, announce }: Context,
  { id: connectorId, chargerId }: StationConnector,
  order: Pick<typeof commands.$inferInsert, 'kind' | 'schedule' | 'requestedBy' | 'blocksDriver'>,
): Promise<CommandRow> {
  const released = order.requestedBy === PLANNER;
  if (released) announce({ about: 'outbox', chargerId });
  return insertCommand(db, { ...order, connectorId, chargerId, released, createdAt: now() });
}

export async function releaseCommand({ db, announce }: Context, { id, chargerId }: CommandRow) {
  await db.update(commands).set({ released: true }).where(eq(commands.id, id));
  announce({ about: 'outbox', chargerId });
}

/** Drops what the planner has not sent to a charger yet, where the facts behind it have changed. */
export const deleteUnsentCommands = batchByKey(
  (db, chargerIds) =>
    db
      .delete(commands)
      .where(
        and(
          isPending,
          anyOf(commands.chargerId, chargerIds),
          eq(commands.requestedBy, PLANNER),
          isNull(commands.sentAt),
        ),
      )
      .returning({ chargerId: commands.chargerId }),
  (command) => command.chargerId,
);

interface Claim {
  chargerId: string;
  linkId: string;
  driversOnly: boolean;
}

/** Takes the next command for a socket, the driver's first. No command is taken twice, or after its deadline. */
export const claimCommand = createBatcher(async ({ db, now }: Context, claims: Claim[]) => {
  // A command that another transaction has locked is claimed on a later tick.
  const nextCommands = sql`
    json_to_recordset(${JSON.stringify(claims)}) as claim("chargerId" uuid, "linkId" uuid, "driversOnly" boolean),
    lateral (
      select id as command_id from commands
      where charger_id = claim."chargerId" and ${isPending} and released and sent_at is null
        and ${gt(commands.createdAt, now() - limits.commandTimeoutMs)}
        and not (claim."driversOnly" and requested_by = ${PLANNER})
        and claim."linkId" = (select link_id from chargers where id = claim."chargerId")
      order by requested_by = ${PLANNER}, created_at
      limit 1 for no key update skip locked) as next`;
  const claimed = await db
    .update(commands)
    .set({ sentAt: now() })
    .from(nextCommands)
    .where(sql`${commands.id} = next.command_id`)
    .returning({ ...getTableColumns(commands), linkId: sql<string>`claim."linkId"` });
  return claims.map((claim): CommandRow | undefined =>
    claimed.find(({ linkId }) => linkId === claim.linkId),
  );
});
