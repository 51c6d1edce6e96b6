/** Commands are rows. Whichever process holds the charger's socket sends them. */
import { limits, type ChargeCommand } from '@lowtide/contract';
import { toIso } from '@lowtide/core';
import { and, eq, gt, inArray, isNull, ne, sql } from 'drizzle-orm';
import type { StationConnector } from '../chargers/stations';
import type { Context } from '../context';
import { anyOf, theRow } from '../db/database';
import { chargers, commands, type CommandRow } from '../db/schema';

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

export const pendingCommands = ({ db }: Context, stations: { id: string }[]) =>
  db
    .select()
    .from(commands)
    .where(
      and(
        isPending,
        anyOf(
          commands.chargerId,
          stations.map(({ id }) => id),
        ),
      ),
    );

/** A driver's command waits for a pass to release it, since a Start must not get ahead of its limit. */
export async function issueCommand(
  { db, now, announce }: Context,
  { id: connectorId, chargerId }: StationConnector,
  order: Pick<typeof commands.$inferInsert, 'kind' | 'schedule' | 'requestedBy'>,
): Promise<CommandRow> {
  const released = order.requestedBy === PLANNER;
  if (released) announce({ about: 'outbox', chargerId });
  return theRow(
    await db
      .insert(commands)
      .values({ ...order, connectorId, chargerId, released, createdAt: now() })
      .returning(),
  );
}

export async function releaseCommand({ db, announce }: Context, { id, chargerId }: CommandRow) {
  await db.update(commands).set({ released: true }).where(eq(commands.id, id));
  announce({ about: 'outbox', chargerId });
}

/** Drops what the planner has not sent yet, where the facts behind it have changed. */
export async function withdrawUnsent({ db }: Context, chargerId: string) {
  await db
    .delete(commands)
    .where(
      and(
        isPending,
        eq(commands.chargerId, chargerId),
        eq(commands.requestedBy, PLANNER),
        isNull(commands.sentAt),
      ),
    );
}

/** Takes the next command for a socket, the driver's first. No command is taken twice, or after its deadline. */
export async function claimCommand(
  { db, now }: Context,
  chargerId: string,
  linkId: string,
  driversOnly: boolean,
): Promise<CommandRow | undefined> {
  const unsent = and(isPending, isNull(commands.sentAt));
  const next = db
    .select({ id: commands.id })
    .from(commands)
    .innerJoin(chargers, and(eq(chargers.id, commands.chargerId), eq(chargers.linkId, linkId)))
    .where(
      and(
        unsent,
        eq(commands.chargerId, chargerId),
        eq(commands.released, true),
        gt(commands.createdAt, now() - limits.commandTimeoutMs),
        driversOnly ? ne(commands.requestedBy, PLANNER) : undefined,
      ),
    )
    .orderBy(eq(commands.requestedBy, PLANNER), commands.createdAt)
    .limit(1);
  const [claimed] = await db
    .update(commands)
    .set({ sentAt: now() })
    .where(and(inArray(commands.id, next), unsent))
    .returning();
  return claimed;
}
