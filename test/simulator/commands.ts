/** How the simulated charger answers the server. */
import type { SimulatedCharger } from './charger';
import type { Profile } from './profiles';

/** Ways in which real chargers differ. All can be changed while it runs. */
export interface Habits {
  ignoresCommands?: boolean;
  refusesProfile?: (profile: Profile) => boolean;
  /** Accepts the profile, and does not follow it. */
  ignoresProfile?: (profile: Profile) => boolean;
  zeroEndsTransaction?: boolean;
  refusesRestart?: boolean;
  startsByItself?: boolean;
  configuration?: Record<string, string>;
}

export interface Command {
  connectorId: number;
  transactionId: number;
  key: string[];
  csChargingProfiles: Profile;
}

const configuration = {
  SupportedFeatureProfiles: 'Core,SmartCharging,RemoteTrigger',
  ChargingScheduleAllowedChargingRateUnit: 'Current',
  ChargingScheduleMaxPeriods: '24',
  ConnectorSwitch3to1PhaseSupported: 'true',
};

const verdict = (accepted: boolean) => ({ status: accepted ? 'Accepted' : 'Rejected' });

export function obey(charger: SimulatedCharger, action: string, command: Command): object {
  const { habits, connectors } = charger;
  switch (action) {
    case 'GetConfiguration': {
      const known = Object.entries({ ...configuration, ...habits.configuration });
      return {
        configurationKey: known
          .filter(([key]) => command.key.includes(key))
          .map(([key, value]) => ({ key, value, readonly: true })),
      };
    }
    case 'SetChargingProfile': {
      const [connector, profile] = [
        charger.connector(command.connectorId),
        command.csChargingProfiles,
      ];
      const isForAnother =
        profile.chargingProfilePurpose === 'TxProfile' &&
        profile.transactionId !== connector.transaction?.id;
      if (isForAnother || habits.refusesProfile?.(profile)) return verdict(false);
      if (habits.ignoresProfile?.(profile)) return verdict(true);
      connector.profiles = [
        profile,
        ...connector.profiles.filter((it) => it.chargingProfileId !== profile.chargingProfileId),
      ];
      return verdict(true);
    }
    case 'ClearChargingProfile':
      for (const connector of connectors) connector.profiles = [];
      return verdict(true);
    case 'RemoteStartTransaction': {
      const { car, transaction, errorCode, finished } = charger.connector(command.connectorId);
      const possible =
        car !== null && !transaction && !errorCode && !(finished && habits.refusesRestart);
      if (possible) charger.start(command.connectorId);
      return verdict(possible);
    }
    case 'RemoteStopTransaction': {
      const connector = connectors.find((it) => it.transaction?.id === command.transactionId);
      if (connector) charger.stop(connector.number, 'Remote');
      return verdict(connector !== undefined);
    }
    default:
      return verdict(true);
  }
}
