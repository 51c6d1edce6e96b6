/** Selects what is written to AsyncStorage: never the token, a charger's credentials or a command. */
import type { Location } from '@lowtide/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { QueryStatus, type InfiniteData } from '@reduxjs/toolkit/query';
import { createTransform, persistReducer, type PersistMigrate } from 'redux-persist';
import type { RootState } from '.';
import type { ConnectionState } from './connection-slice';

/** Increment it when the shape of a cached response changes. */
const CACHE_VERSION = 2;

/** The number of most recently fetched entries to persist for each endpoint. */
const MAX_ENTRIES_BY_ENDPOINT = {
  getUser: 1,
  getAlerts: 1,
  getMarket: 1,
  getLocations: 1,
  getOwnCars: 1,
  getLocationCars: 20,
  getChargers: 20,
  getMembers: 20,
  getStrategy: 20,
  getPrices: 20,
  getMonthTotals: 20,
  getSessions: 10,
  getSession: 20,
};

function keepFirstPage({ pages, pageParams }: InfiniteData<unknown, unknown>) {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

function selectPersistedCache({ queries, provided }: RootState['api']) {
  const getTags = (cacheKey: string) => provided.keys[cacheKey as keyof typeof provided.keys] ?? [];
  const locations = Object.values(queries).find((query) => query?.endpointName === 'getLocations')
    ?.data as Location[] | undefined;

  /** An entry that belongs to a location has a tag with its id. The account's own entries have tags without ids. */
  function isAccessible(cacheKey: string) {
    const tagIds = getTags(cacheKey).flatMap(({ id }) => id ?? []);
    return tagIds.length === 0 || locations?.some(({ id }) => tagIds.includes(id));
  }

  const entries = Object.entries(MAX_ENTRIES_BY_ENDPOINT).flatMap(([endpointName, maxEntries]) =>
    Object.entries(queries)
      .filter(([, query]) => query?.endpointName === endpointName && query.data !== undefined)
      .filter(([cacheKey]) => isAccessible(cacheKey))
      .sort(([, a], [, b]) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0))
      .slice(0, maxEntries),
  );
  const settledEntries = entries.map(([cacheKey, query]) => {
    const data =
      query?.endpointName === 'getSessions'
        ? keepFirstPage(query.data as InfiniteData<unknown, unknown>)
        : query?.data;
    // RTK Query drops a pending entry on rehydration, even one that has data.
    return [cacheKey, { ...query, data, status: QueryStatus.fulfilled, error: undefined }] as const;
  });
  const tagEntries = entries.map(([cacheKey]) => [cacheKey, getTags(cacheKey)] as const);
  return {
    queries: Object.fromEntries(settledEntries),
    mutations: {},
    provided: { tags: provided.tags, keys: Object.fromEntries(tagEntries) },
  };
}

function selectPersistedConnection({ syncedAt }: ConnectionState): ConnectionState {
  return { status: 'connecting', syncedAt };
}

/** Keeps the preferences. The server still has everything that is dropped. */
const dropOutdatedCache: PersistMigrate = (state) => {
  const isOutdated = state && state._persist.version !== CACHE_VERSION;
  return Promise.resolve(isOutdated ? { ...state, api: undefined } : state);
};

export const withPersistence = (reducer: Reducer<RootState>) =>
  persistReducer<RootState>(
    {
      key: 'lowtide',
      version: CACHE_VERSION,
      migrate: dropOutdatedCache,
      storage: AsyncStorage,
      whitelist: ['api', 'connection', 'preferences'],
      throttle: 250,
      transforms: [
        createTransform(selectPersistedCache, null, { whitelist: ['api'] }),
        createTransform(selectPersistedConnection, null, { whitelist: ['connection'] }),
      ],
    },
    reducer,
  );
