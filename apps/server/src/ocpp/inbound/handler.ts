import type { ChargerRef } from '../../charging/changes';
import type { Context } from '../../context';

export interface Call {
  charger: ChargerRef;
  payload: unknown;
  arrivedAt: number;
}

/** Records what the charger said, and gives the answer only once that is committed. */
export type Handler = (context: Context, call: Call) => Promise<object> | object;
