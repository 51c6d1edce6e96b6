import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { io } from 'socket.io-client';
import type { LiveEvent, LiveListener } from './adapters';

const REJECTED_RETRY_DELAY_MS = 2000;

export function openLiveConnection(serverUrl: string, token: string, listener: LiveListener) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    timeout: 5000,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFailure() {
    listener.onStatusChange('offline');
    // Socket.IO reconnects with back-off, except when the server rejected or closed the socket.
    if (!socket.active) retryTimer = setTimeout(() => socket.connect(), REJECTED_RETRY_DELAY_MS);
  }

  function closeSocket() {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  socket.onAny((name: string, payload: unknown) =>
    listener.onEvent({ name, payload } as LiveEvent),
  );
  socket.on('connect', () => listener.onStatusChange('online'));
  socket.on('connect_error', (error) => {
    if (error.message === 'signedOut') listener.onUnauthorized();
    else handleFailure();
  });
  socket.on('disconnect', (reason) => {
    if (reason !== 'io client disconnect') handleFailure();
  });

  // A socket whose network is lost or replaced stays open until its ping times out.
  let previousNetworkType: NetInfoStateType | undefined;
  const unsubscribeNetInfo = NetInfo.addEventListener(({ type, isConnected }) => {
    const isHandover = previousNetworkType !== undefined && type !== previousNetworkType;
    previousNetworkType = type;
    if (!socket.connected || (isConnected !== false && !isHandover)) return;
    listener.onStatusChange(isConnected ? 'connecting' : 'offline');
    socket.disconnect().connect();
  });

  // A suspended app misses events. Reconnecting on return makes the store refetch.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && !socket.active) socket.connect();
    if (appState === 'background') {
      listener.onStatusChange('connecting');
      closeSocket();
    }
  });

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
    closeSocket();
  };
}
