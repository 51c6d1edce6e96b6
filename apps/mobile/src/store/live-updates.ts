/** Applies the server's live events to the cache. */
import type { LivePayloads, Session } from '@lowtide/contract';
import { original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing, QueryStatus } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import type { LiveEvent } from '@/services/adapters';
import type { AppThunk } from '.';
import { baseApi, TAG_TYPES } from './api/base-api';
import { chargersApi } from './api/chargers-api';
import { sessionsApi } from './api/sessions-api';
import { signedOut } from './auth-slice';
import { connectionChanged, eventReceived } from './connection-slice';
import { useAppDispatch, useAppSelector, useIsOnline } from './hooks';

const { invalidateTags } = baseApi.util;

const RETRY_INTERVAL_MS = 10_000;

/** Leaves out session details, which have no subscriber and would be deleted. Their screen refetches them. */
const refetchAll = () => invalidateTags(TAG_TYPES.filter((tagType) => tagType !== 'Session'));

/** Keeps the identity of unchanged values, so that a meter reading does not redraw the plan. */
function assignChanges(draft: object, update: object) {
  Object.assign(draft, copyWithStructuralSharing(original(draft), update));
}

const patchConnector = (connector: LivePayloads['connector:update']) =>
  chargersApi.util.updateQueryData('getChargers', connector.locationId, (chargers) => {
    const cached = chargers
      .flatMap(({ connectors }) => connectors)
      .find(({ id }) => id === connector.id);
    if (cached) assignChanges(cached, connector);
  });

const patchCharger = (charger: LivePayloads['charger:status']) =>
  chargersApi.util.updateQueryData('getChargers', charger.locationId, (chargers) => {
    const cached = chargers.find(({ id }) => id === charger.id);
    if (cached) assignChanges(cached, charger);
  });

/** Refetches if the patch had no target, or if a response in flight may predate the event. */
const reconcileChargers =
  ({ id, locationId }: { id: string; locationId: string }): AppThunk =>
  (dispatch, getState) => {
    const { data = [], isLoading } =
      chargersApi.endpoints.getChargers.select(locationId)(getState());
    const isCached = data
      .flatMap((charger) => [charger, ...charger.connectors])
      .some((item) => item.id === id);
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
        dispatch(patchConnector(payload));
        dispatch(reconcileChargers(payload));
        break;
      case 'charger:status':
        dispatch(patchCharger(payload));
        dispatch(reconcileChargers(payload));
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
