import type { Role } from '@lowtide/contract';
import type { ApiRequest, Backend, LiveEvent, LiveListener } from '@/services/adapters';
import { createResources } from './sample-household';

const WRITES_ALLOWED_FOR_MEMBERS = /^\/(auth|me|alerts|connectors)\b|\/(leave|preview)$/;

/** An in-memory API with the real one's role checks: a member gets `ownerOnly` on settings and deletes. */
export function createInMemoryBackend(role: Role) {
  const listeners = new Set<LiveListener>();
  const server = {
    role,
    resources: createResources(role),
    requests: [] as ApiRequest[],
    emitEvent: (event: LiveEvent) => listeners.forEach(({ onEvent }) => onEvent(event)),
    dropConnection: () => listeners.forEach(({ onStatusChange }) => onStatusChange('offline')),
  };

  const backend: Backend = {
    async sendRequest(request, token) {
      const { method = 'GET', url, data } = request;
      server.requests.push(request);
      if (!token && !url.startsWith('/auth/')) return { error: { code: 'signedOut' } };
      if (method !== 'GET' && server.role === 'member' && !WRITES_ALLOWED_FOR_MEMBERS.test(url)) {
        return { error: { code: 'ownerOnly' } };
      }
      if (!(url in server.resources)) return { error: { code: 'notFound' } };

      const resource = server.resources[url];
      if (method === 'PUT' || method === 'PATCH') Object.assign(resource, data);
      if (method === 'DELETE') delete server.resources[url];
      return { data: JSON.parse(JSON.stringify(resource)) };
    },

    openLiveConnection(_token, listener) {
      listeners.add(listener);
      listener.onStatusChange('online');
      return () => listeners.delete(listener);
    },
  };

  return { backend, server };
}
