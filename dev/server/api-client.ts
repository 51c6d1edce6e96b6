import type { SignedIn } from '@lowtide/contract';

/** Calls the HTTP API as one user. `send` gives any reply; the others throw on a refusal. */
export function createApiClient(
  serverUrl: string,
  token?: string,
  headers?: Record<string, string>,
) {
  async function send(method: string, path: string, payload?: unknown) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(payload !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(payload),
    });
    const isJson = method !== 'HEAD' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  const expecting =
    (method: string) =>
    async <Reply>(path: string, payload?: unknown) => {
      const { status, body } = await send(method, path, payload);
      if (status >= 400) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
      return body as Reply;
    };

  return {
    token,
    send,
    get: expecting('GET'),
    post: expecting('POST'),
    put: expecting('PUT'),
    patch: expecting('PATCH'),
    delete: expecting('DELETE'),
  };
}

export async function signUp(
  serverUrl: string,
  account: { email: string; password: string; displayName?: string },
) {
  const { token, user } = await createApiClient(serverUrl).post<SignedIn>('/auth/sign-up', account);
  return { ...createApiClient(serverUrl, token), ...account, user };
}
