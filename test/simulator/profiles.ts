/** Reads charging profiles as OCPP 1.6 describes them, with none of the server's code. */

export interface Profile {
  chargingProfileId: number;
  transactionId?: number;
  stackLevel: number;
  chargingProfilePurpose: 'TxDefaultProfile' | 'TxProfile';
  chargingProfileKind: 'Absolute' | 'Relative';
  chargingSchedule: {
    startSchedule?: string;
    chargingRateUnit: 'A' | 'W';
    chargingSchedulePeriod: { startPeriod: number; limit: number; numberPhases?: number }[];
  };
}

export const VOLTS = 230;

export function periodsOf({ chargingSchedule }: Profile, transactionStartedAt: number) {
  const { startSchedule, chargingRateUnit, chargingSchedulePeriod } = chargingSchedule;
  const start = startSchedule ? Date.parse(startSchedule) : transactionStartedAt;
  return chargingSchedulePeriod.map(({ startPeriod, limit, numberPhases: phases = 3 }) => ({
    from: start + startPeriod * 1000,
    amps: chargingRateUnit === 'A' ? limit : limit / VOLTS / phases,
    phases,
  }));
}
