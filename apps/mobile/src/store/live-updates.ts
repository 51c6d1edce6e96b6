/** Applies the server's live events to the cache. */
import type { Session } from '@lowtide/contract';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import type { LiveEvent } from '@/services/adapters';
import type { AppThunk } from '.';
import { baseApi, TAG_TYPES } from './api/base-api';
import { chargersApi } from './api/chargers-api';
import { sessionsApi } from './api/sessions-api';
import { signedOut } from './auth-slice';
import { listConnectors, patchCharger, patchConnector, type ChargerCache } from './charger-cache';
import { connectionChanged, eventReceived } from './connection-slice';
import { useAppDispatch, useAppSelector, useIsOnline } from './hooks';

const { invalidateTags } = baseApi.util;

const RETRY_INTERVAL_MS = 10_000;

/** Leaves out session details, which have no subscriber and would be deleted. Their screen refetches them. */
const refetchAll = () => invalidateTags(TAG_TYPES.filter((tagType) => tagType !== 'Session'));

/** Applies `patch` for the charger or connector with that `id`. */
const applyChargersPatch =
  (
    { id, locationId }: { id: string; locationId: string },
    patch: (draft: ChargerCache) => void,
  ): AppThunk =>
  (dispatch, getState) => {
    dispatch(chargersApi.util.updateQueryData('getChargers', locationId, patch));

    const { data, isLoading } = chargersApi.endpoints.getChargers.select(locationId)(getState());
    const chargers = data?.chargers ?? [];
    const isCached = [...chargers, ...listConnectors(chargers)].some((item) => item.id === id);
    // A response that is in flight may predate the event.
    if (isLoading || !isCached) dispatch(invalidateTags([{ type: 'Chargers', id: locationId }]));
  };

const applySessionUpdate =
  (session: Session): AppThunk =>
  (dispatch, getState) => {
    const { id, locationId } = session;
    const patches = sessionsApi.util
      .selectCachedArgsForQuery(getState(), 'getSessions')
      .map((args) => {
        let isPatched = false;
        dispatch(
          sessionsApi.util.updateQueryData('getSessions', args, ({ pages }) => {
            const cached = pages[0]?.items.find((item) => item.id === id);
            if (cached?.status !== session.status || cached.carId !== session.carId) return;
            Object.assign(cached, session);
            isPatched = true;
          }),
        );
        return isPatched;
      });
    // A new session, or a new status or car, changes which rows a list has and in what order.
    if (!patches.some(Boolean)) dispatch(invalidateTags([{ type: 'Sessions', id: locationId }]));
    dispatch(
      invalidateTags([
        { type: 'MonthTotals', id: locationId },
        { type: 'Session', id },
      ]),
    );
  };

const applyLiveEvent =
  ({ name, payload }: LiveEvent): AppThunk =>
  (dispatch) => {
    dispatch(eventReceived({ at: Date.now() }));
    switch (name) {
      case 'connector:update':
        dispatch(applyChargersPatch(payload, (draft) => patchConnector(draft, payload)));
        break;
      case 'charger:status':
        dispatch(applyChargersPatch(payload, (draft) => patchCharger(draft, payload)));
        dispatch(invalidateTags([{ type: 'Chargers', id: payload.id }]));
        break;
      case 'session:update':
        dispatch(applySessionUpdate(payload));
        break;
      case 'command:update':
        dispatch(invalidateTags([{ type: 'Command', id: payload.id }]));
        break;
      case 'location:update':
        dispatch(invalidateTags(['Account', { type: 'Location', id: payload.locationId }]));
        break;
      case 'account:update':
        dispatch(invalidateTags(['Account']));
        break;
      case 'alert:new':
        dispatch(invalidateTags(['Alerts']));
        break;
    }
  };

const connectLiveUpdates =
  (token: string): AppThunk<() => void> =>
  (dispatch, _getState, { backend }) =>
    backend.openLiveConnection(token, {
      onEvent: (event) => dispatch(applyLiveEvent(event)),
      onUnauthorized: () => dispatch(signedOut({ isTokenRejected: true })),
      onStatusChange(status) {
        dispatch(connectionChanged({ status, at: Date.now() }));
        if (status === 'online') dispatch(refetchAll());
      },
    });

export function useLiveUpdates() {
  const dispatch = useAppDispatch();
  const token = useAppSelector(({ auth }) => auth.token);
  useEffect(() => (token ? dispatch(connectLiveUpdates(token)) : undefined), [dispatch, token]);
}

/** Without this, a request that failed while the socket stayed up would leave old data looking live. */
export function useRetryOfFailedQueries() {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const hasFailedQuery = useAppSelector(({ api }) =>
    Object.values(api.queries).some(
      (query) => query?.status === QueryStatus.rejected && query.endpointName !== 'getSession',
    ),
  );
  useEffect(() => {
    if (!isOnline || !hasFailedQuery) return;
    const timer = setTimeout(() => dispatch(refetchAll()), RETRY_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isOnline, hasFailedQuery]);
}
