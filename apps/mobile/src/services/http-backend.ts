import { ErrorReply } from '@lowtide/contract';
import NetInfo from '@react-native-community/netinfo';
import axios, { isAxiosError } from 'axios';
import type { Backend } from './adapters';
import { openLiveConnection } from './live-connection';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpBackend(serverUrl: string): Backend {
  const client = axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });
  // By default NetInfo probes a Google address. The socket already shows whether the server is reachable.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

  return {
    async sendRequest(request, token) {
      try {
        // React Native's XMLHttpRequest would otherwise declare a form body on a POST without one.
        const contentType = request.data === undefined ? false : 'application/json';
        const headers = { 'Content-Type': contentType, Authorization: token && `Bearer ${token}` };
        return { data: (await client.request<unknown>({ ...request, headers })).data };
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        return { error: ErrorReply.safeParse(error.response?.data).data ?? { code: 'network' } };
      }
    },
    openLiveConnection: (token, listener) => openLiveConnection(serverUrl, token, listener),
  };
}
