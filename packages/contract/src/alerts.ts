import { z } from 'zod';
import { AlertKind } from './accounts';
import { Id, Instant } from './fields';

export const AlertCause = z.enum([
  'chargerFaulted',
  'startRefused',
  'pricesMissing',
  'aboveLimit',
  'notReady',
  'chargerOffline',
]);
export type AlertCause = z.infer<typeof AlertCause>;

/** Which of the three toggles silences each cause. */
export const alertKindOf: Record<AlertCause, AlertKind> = {
  chargerFaulted: 'failed',
  startRefused: 'failed',
  pricesMissing: 'failed',
  aboveLimit: 'readyBy',
  notReady: 'readyBy',
  chargerOffline: 'offline',
};

export const Alert = z.object({
  id: Id,
  locationId: Id,
  kind: AlertKind,
  cause: AlertCause,
  /** Title and text are in the account's language. */
  title: z.string(),
  text: z.string(),
  createdAt: Instant,
  read: z.boolean(),
});
export type Alert = z.infer<typeof Alert>;

/** The seam for a push service. The server is handed one, or sends alerts by e-mail. */
export interface PushGateway {
  register(token: DeviceToken): Promise<void>;
  notify(userId: string, kind: AlertKind, text: string): Promise<void>;
}

export interface DeviceToken {
  userId: string;
  token: string;
  platform: string;
}
