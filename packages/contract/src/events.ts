import type { Alert } from './alerts';
import type { ChargeCommand, Charger, Connector } from './chargers';
import type { Session } from './sessions';

/** What the server sends over Socket.IO. A client connects with `auth: { token }` and sends nothing. */
export interface LivePayloads {
  'connector:update': Connector;
  'session:update': Session;
  /** Without the secrets, whoever listens. */
  'charger:status': Omit<Charger, 'ocppId' | 'password'>;
  'command:update': ChargeCommand;
  /** Its settings, strategy, devices, members or prices changed: read them again. */
  'location:update': { locationId: string };
  /** The account, or the list of locations that it can see, changed: read them again. */
  'account:update': { userId: string };
  'alert:new': Alert;
}

export type LiveEvents = { [Event in keyof LivePayloads]: (payload: LivePayloads[Event]) => void };
