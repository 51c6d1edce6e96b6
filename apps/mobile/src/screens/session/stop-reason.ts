import type { Session } from '@lowtide/contract';
import type { TFunction } from 'i18next';

/** Translates an OCPP stop reason or error code. Chargers also send values outside the standard. */
export function describeStopReason(t: TFunction, { status, stopReason }: Session): string {
  const defaultValue = t(status === 'failed' ? 'stopReasons.OtherError' : 'stopReasons.Other');
  return stopReason && /^[A-Z]\w*$/.test(stopReason)
    ? t(`stopReasons.${stopReason}`, { defaultValue })
    : defaultValue;
}
