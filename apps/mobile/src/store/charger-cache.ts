/** The shape in which a location's chargers are cached. */
import type { Charger, Connector, LivePayloads } from '@lowtide/contract';
import { original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

type PublicCharger = LivePayloads['charger:status'];

export type Reading = Pick<Connector, 'currentKw' | 'phaseAmps' | 'ampsEstimated'>;
export type ConnectorSummary = Omit<Connector, keyof Reading>;
export type ChargerSummary = Omit<PublicCharger, 'connectors'> & { connectors: ConnectorSummary[] };

export interface ChargerCache {
  chargers: ChargerSummary[];
  /** Separate from `chargers`, so that a meter reading re-renders only the components that show it. */
  readingsByConnectorId: Record<string, Reading>;
}

export const listConnectors = (chargers: ChargerSummary[]) =>
  chargers.flatMap(({ connectors }) => connectors);

/** An unpaired charger is an unfinished setup: lists hide it, and the next setup reuses it. */
export const isPaired = ({ status }: ChargerSummary) => status !== 'unpaired';

/** Stores the connector's reading in `cache`, and returns its other fields. */
function extractReading(
  cache: ChargerCache,
  { currentKw, phaseAmps, ampsEstimated, ...summary }: Connector,
): ConnectorSummary {
  cache.readingsByConnectorId[summary.id] = { currentKw, phaseAmps, ampsEstimated };
  return summary;
}

const extractReadings = (cache: ChargerCache, charger: PublicCharger): ChargerSummary => ({
  ...charger,
  connectors: charger.connectors.map((connector) => extractReading(cache, connector)),
});

/** Omits the credentials, because the cache is persisted. */
export function createChargerCache(chargers: Charger[]) {
  const cache: ChargerCache = { chargers: [], readingsByConnectorId: {} };
  for (const { ocppId, password, ...charger } of chargers)
    cache.chargers.push(extractReadings(cache, charger));
  return cache;
}

/** Keeps the identity of each unchanged value, and of `draft` itself if nothing changed. */
function assignChanges(draft: object, update: object) {
  Object.assign(draft, copyWithStructuralSharing(original(draft), update));
}

export function patchConnector(draft: ChargerCache, connector: Connector) {
  const cached = listConnectors(draft.chargers).find(({ id }) => id === connector.id);
  if (cached) assignChanges(cached, extractReading(draft, connector));
}

export function patchCharger(draft: ChargerCache, charger: PublicCharger) {
  const cached = draft.chargers.find(({ id }) => id === charger.id);
  if (cached) assignChanges(cached, extractReadings(draft, charger));
}
