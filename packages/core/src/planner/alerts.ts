import type { AlertCause, Plan } from '@lowtide/contract';
import { localDate, MINUTE } from '../time';
import type { ChargerFacts, LocationFacts } from './facts';
import type { Outlet } from './outlet';

export const OFFLINE_ALERT_MS = 15 * MINUTE;

/** One refusal can be a charger that was starting by itself at that moment. */
const REFUSALS_BEFORE_ALERT = 2;

/** Less than this short of the target is not worth waking anyone. */
const NOTABLE_SHORTFALL_KWH = 0.3;

/** A pass raises an alert for as long as its cause lasts. Drivers get it once for each `occasion`. */
export interface RaisedAlert {
  cause: AlertCause;
  occasion: string;
  chargerId?: string;
  connectorId?: string;
  target?: Plan['target'];
}

export function chargerAlerts(
  { id, online, lastSeenAt, faultSince }: ChargerFacts,
  now: number,
): RaisedAlert[] {
  const about = (cause: AlertCause, since: number) => [
    { cause, occasion: `${id} ${since}`, chargerId: id },
  ];
  if (!online && lastSeenAt !== null && now >= lastSeenAt + OFFLINE_ALERT_MS)
    return about('chargerOffline', lastSeenAt);
  return faultSince === null ? [] : about('chargerFaulted', faultSince);
}

export function connectorAlerts(
  outlet: Outlet,
  { outlook, target }: Plan,
  facts: LocationFacts,
  now: number,
): RaisedAlert[] {
  const { id, charger, startSetback, pluggedInAt } = outlet;
  const alerts: RaisedAlert[] = [];
  const raise = (cause: AlertCause, occasion: string | number) =>
    alerts.push({
      cause,
      occasion: `${id} ${occasion}`,
      chargerId: charger.id,
      connectorId: id,
      target,
    });

  if (outlook === 'pricesMissing') {
    alerts.push({ cause: 'pricesMissing', occasion: localDate(now, facts.timeZone) });
  }
  const refused = startSetback?.failed && startSetback.tries >= REFUSALS_BEFORE_ALERT;
  if (refused && !outlet.running && facts.strategy && outlet.override !== 'stop') {
    raise('startRefused', pluggedInAt ?? 0);
  }
  if (target && !outlet.fullness) {
    if (target.shortfallKwh > NOTABLE_SHORTFALL_KWH || outlook === 'carAsleep')
      raise('notReady', target.readyAt);
    else if (target.aboveLimit && target.remainingKwh > NOTABLE_SHORTFALL_KWH)
      raise('aboveLimit', target.readyAt);
  }
  return alerts;
}
