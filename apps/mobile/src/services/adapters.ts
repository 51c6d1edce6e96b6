/** What the app needs from outside. An entry point hands these to `<App>`. */
import type { ErrorCode, LivePayloads } from '@lowtide/contract';

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: Record<string, string | undefined>;
  data?: unknown;
  responseType?: 'arraybuffer';
}

export interface ApiError {
  /** `network` means that no reply in the API's error format arrived. */
  code: ErrorCode | 'network';
  fields?: Record<string, string>;
}

export type ApiResult = { data: unknown } | { error: ApiError };

export type LiveEvent = {
  [Name in keyof LivePayloads]: { name: Name; payload: LivePayloads[Name] };
}[keyof LivePayloads];

export type ConnectionStatus = 'connecting' | 'online' | 'offline';

export interface LiveListener {
  onEvent: (event: LiveEvent) => void;
  onStatusChange: (status: ConnectionStatus) => void;
  onUnauthorized: () => void;
}

export interface Backend {
  sendRequest: (request: ApiRequest, token: string | null) => Promise<ApiResult>;
  /** Returns a function that closes the connection. */
  openLiveConnection: (token: string, listener: LiveListener) => () => void;
}

export interface TokenStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface Adapters {
  backend: Backend;
  tokenStore: TokenStore;
  shareCsvFile: (fileName: string, content: ArrayBuffer) => Promise<void>;
  /** The token to register with the server's PushGateway, in a build that has a push service. */
  getDeviceToken?: () => Promise<{ token: string; platform: string }>;
}
