/** One decision for one location: read the facts, ask the core, store what it says. */
import { decide, ignoresItsLimits, type ConnectorDecision } from '@lowtide/core';
import { raiseAlerts } from '../alerts/raising';
import { connectorsOf, loadLocationStations, type StationConnector } from '../chargers/stations';
import { updateConnector, updateStation } from '../chargers/updates';
import type { Context } from '../context';
import { batchUpdates } from '../db/rows';
import { locations, type CommandRow } from '../db/schema';
import { endSession } from '../sessions/lifecycle';
import { deadlineOf, issueCommand, loadPendingCommands, PLANNER, releaseCommand } from './commands';
import { chargerFacts, siteFacts } from './facts';
import { lockLocation } from './location-locks';
import { settleCommand, tryNextForm } from './outcomes';

const updateLocationRow = batchUpdates(locations);

/** Call it inside a transaction. It does nothing unless the pass is due, so any number of processes may try. */
export async function runPass(context: Context, locationId: string) {
  const { db, now } = context;
  const [{ location } = {}] = await lockLocation(db, locationId);
  if (!location || (location.wakeAt ?? Infinity) > now()) return;

  const stations = await loadLocationStations(context, locationId);
  const connectors = connectorsOf(stations);
  for (const station of stations) {
    if (ignoresItsLimits(chargerFacts(station, []))) await tryNextForm(context, station);
  }
  const pending = await expireOverdueCommands(
    context,
    connectors,
    await loadPendingCommands(context, stations),
  );

  const site = await siteFacts(context, location);
  const decision = decide(
    { ...site, chargers: stations.map((it) => chargerFacts(it, pending)) },
    now(),
  );
  for (const connector of connectors) {
    const own = decision.connectors.find(({ id }) => id === connector.id);
    if (own) pending.push(...(await applyDecision(context, connector, own, pending)));
  }
  for (const station of stations) {
    if (station.strayProfiles !== 'clearWhenSafe' || !decision.safeUnlimited.includes(station.id))
      continue;
    await updateStation(context, station, { strayProfiles: 'clearNow' });
    context.announce({ about: 'setup', chargerId: station.id });
  }
  await raiseAlerts(context, location, stations, decision.alerts);

  const wakeAt = Math.min(decision.wakeAt ?? Infinity, ...pending.map(deadlineOf));
  await updateLocationRow(db, { id: locationId, wakeAt: wakeAt === Infinity ? null : wakeAt });
}

/** Returns the commands that are still pending. */
async function expireOverdueCommands(
  context: Context,
  connectors: StationConnector[],
  pending: CommandRow[],
) {
  const overdue = pending.filter((command) => deadlineOf(command) <= context.now());
  for (const command of overdue) {
    const connector = connectors.find(({ id }) => id === command.connectorId);
    if (connector) await settleCommand(context, connector, command, 'timeout');
  }
  return pending.filter((command) => !overdue.includes(command));
}

/** Returns the commands that it issued. */
async function applyDecision(
  context: Context,
  connector: StationConnector,
  decision: ConnectorDecision,
  pending: CommandRow[],
) {
  const { limit, action, ...state } = decision;
  const request = pending.find(
    (command) => command.connectorId === connector.id && !command.released,
  );
  const issued: CommandRow[] = [];

  await updateConnector(context, connector, state);
  if (limit)
    issued.push(
      await issueCommand(context, connector, {
        kind: 'setLimit',
        schedule: limit,
        blocksDriver: pending.some(({ released }) => !released),
        requestedBy: PLANNER,
      }),
    );
  if (action === 'done') {
    if (request) await settleCommand(context, connector, request, 'accepted');
    if (request?.kind === 'stop') await endSession(context, connector, 'Remote');
  } else if (action && request) await releaseCommand(context, request);
  else if (action)
    issued.push(await issueCommand(context, connector, { kind: action, requestedBy: PLANNER }));
  return issued;
}
