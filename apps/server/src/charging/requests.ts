import { limits, type DriverAction } from '@lowtide/contract';
import { and, desc, eq, gt, ne } from 'drizzle-orm';
import type { StationConnector } from '../chargers/stations';
import { updateConnector } from '../chargers/updates';
import type { Context } from '../context';
import { theRow } from '../db/database';
import { commands, type CommandRow } from '../db/schema';
import { Refusal } from '../http/refusal';
import { issueCommand, PLANNER } from './commands';

/** Records a driver's Start or Stop. Call it with the location locked. */
export async function requestAction(
  context: Context,
  connector: StationConnector,
  kind: DriverAction,
  userId: string,
): Promise<CommandRow> {
  const { db, now } = context;
  const recent = await db
    .select()
    .from(commands)
    .where(
      and(
        eq(commands.connectorId, connector.id),
        ne(commands.kind, 'setLimit'),
        gt(commands.createdAt, now() - limits.commandTimeoutMs),
      ),
    )
    .orderBy(desc(commands.createdAt));
  const pending = recent.filter(({ status }) => status === 'pending');

  // A second tap, by anyone, joins the command that is on its way or has just been obeyed.
  const same = pending.find((command) => command.kind === kind);
  const obeyed = recent.find(
    (it) => it.kind === kind && it.status === 'accepted' && it.requestedBy !== PLANNER,
  );
  if (same && same.requestedBy !== PLANNER) return same;
  if (pending.some((command) => command.requestedBy !== PLANNER))
    throw new Refusal('commandPending');
  if (obeyed && connector.override === kind) return obeyed;

  if (!connector.station.online) throw new Refusal('chargerOffline');
  if (connector.pluggedInAt === null && !connector.transaction) throw new Refusal('notPluggedIn');
  // A Stop holds the planner back even if the charger never answers it.
  if (kind === 'stop') await updateConnector(context, connector, { override: 'stop' });
  if (!same) return issueCommand(context, connector, { kind, requestedBy: userId });
  return theRow(
    await db
      .update(commands)
      .set({ requestedBy: userId })
      .where(eq(commands.id, same.id))
      .returning(),
  );
}
