/** A command in OCPP 1.6's words. */
import { floorTo, MINUTE, SECOND, stepsDuring, toIso, toKw, type Schedule } from '@lowtide/core';
import type { StationConnector } from '../../chargers/stations';
import type { CommandRow } from '../../db/schema';

export type Message = [action: string, payload: object];

/** OCPP allows 20 characters. */
const ID_TAG = 'LOWTIDE';

/** Null where a transaction has since started or ended, and left nothing to say. */
export function messageFor(
  { kind, schedule }: CommandRow,
  connector: StationConnector,
  now: number,
): Message | null {
  const { connectorNo: connectorId, transaction, station } = connector;
  if (kind === 'start')
    return transaction ? null : ['RemoteStartTransaction', { connectorId, idTag: ID_TAG }];
  if (!schedule) return transaction && ['RemoteStopTransaction', { transactionId: transaction.id }];

  const forTransaction = station.profileForm === 'transaction';
  if (forTransaction && !transaction) return null;
  const csChargingProfiles = {
    // One id for each connector, so that a profile replaces the last, whatever its form.
    chargingProfileId: connectorId,
    transactionId: forTransaction ? transaction?.id : undefined,
    // Some makes advertise higher levels, and refuse them.
    stackLevel: 0,
    chargingProfilePurpose: forTransaction ? 'TxProfile' : 'TxDefaultProfile',
    chargingProfileKind: station.profileForm === 'relative' ? 'Relative' : 'Absolute',
    chargingSchedule: chargingSchedule(schedule, connector, now),
  };
  return ['SetChargingProfile', { connectorId, csChargingProfiles }];
}

function chargingSchedule(
  schedule: Schedule,
  { station, transaction }: StationConnector,
  now: number,
) {
  const { profileForm, wattsOnly, switchesPhases, location } = station;
  const isRelative = profileForm === 'relative';
  // Backdated, so that a charger whose clock is slow is not left without a limit.
  const start = floorTo(isRelative ? (transaction?.startedAt ?? now) : now - MINUTE, SECOND);
  return {
    startSchedule: isRelative ? undefined : toIso(start),
    chargingRateUnit: wattsOnly ? 'W' : 'A',
    chargingSchedulePeriod: stepsDuring(schedule, { from: now, to: Infinity })
      .map(({ from, amps, phases }, index) => ({
        startPeriod: index === 0 ? 0 : Math.ceil((from - start) / SECOND),
        limit: wattsOnly ? Math.round(toKw(amps, phases, location) * 1000) : amps,
        numberPhases: wattsOnly || switchesPhases ? phases : undefined,
      }))
      .filter((period, index, all) => period.startPeriod !== all[index + 1]?.startPeriod),
  };
}
