import {
  DAY,
  floorTo,
  HOUR,
  type ChargerFacts,
  type ConnectorFacts,
  type LocationFacts,
} from '@lowtide/core';
import type { Station, StationConnector } from '../chargers/stations';
import type { Context } from '../context';
import type { CommandRow, LocationRow } from '../db/schema';
import { coordinatesOf } from '../locations/locations';
import { loadPrices } from '../prices/store';
import { PLANNER } from './commands';

export async function siteFacts(
  context: Context,
  location: LocationRow,
): Promise<Omit<LocationFacts, 'chargers'>> {
  const { strategy, timeZone } = location;
  const settings = strategy?.settings[strategy.mode];
  const from = floorTo(context.now(), HOUR);
  return {
    supply: location,
    timeZone,
    coordinates: coordinatesOf(location),
    strategy: strategy && settings ? { ...settings, savedAt: strategy.savedAt } : null,
    prices:
      settings?.mode === 'priceLimit'
        ? await loadPrices(context, location, { from, to: from + 2 * DAY })
        : [],
  };
}

export const chargerFacts = (station: Station, pending: CommandRow[]): ChargerFacts => ({
  ...station,
  linked: station.linkId !== null,
  connectors: station.connectors.map((connector) =>
    connectorFacts(
      connector,
      pending.filter((command) => command.connectorId === connector.id),
    ),
  ),
});

function connectorFacts(connector: StationConnector, pending: CommandRow[]): ConnectorFacts {
  const [pendingLimit = null] = pending.flatMap(({ schedule, createdAt: at }) =>
    schedule ? { schedule, at } : [],
  );
  const actions = pending.flatMap(({ kind, createdAt: at, requestedBy, released }) =>
    kind === 'setLimit' ? [] : { kind, at, released, byDriver: requestedBy !== PLANNER },
  );
  return {
    ...connector,
    transactionStartedAt: connector.transaction?.startedAt ?? null,
    betweenTransactions: connector.sessionId !== null && connector.transaction === null,
    pendingLimit,
    pendingAction: actions.find((action) => action.byDriver) ?? actions[0] ?? null,
  };
}
