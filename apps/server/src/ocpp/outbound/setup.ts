/**
 * What is asked of a charger after it boots. Any step may fail. Keys are read one at a time and the
 * measurand list is never read back, because either makes some chargers restart.
 */
import { z } from 'zod';
import { HEARTBEAT_SECONDS } from '../../chargers/presence';
import { findCharger } from '../../chargers/stations';
import { updateStation } from '../../chargers/updates';
import { changeStation, type ChargerRef } from '../../charging/changes';
import { deleteUnsentCommands } from '../../charging/commands';
import type { Context } from '../../context';
import type { ChargerRow } from '../../db/schema';
import { lenient, listOf, word } from '../inbound/payloads';
import type { Message } from './messages';

/** Sends one step, and gives the answer or undefined. */
export type Ask = (step: string, message: Message) => Promise<unknown>;

const SETTINGS = {
  MeterValueSampleInterval: '30',
  MeterValuesSampledData: 'Energy.Active.Import.Register,Power.Active.Import,Current.Import',
};

const Configuration = lenient({
  configurationKey: listOf(
    lenient({ key: word, value: z.coerce.string().optional().catch(undefined) }),
  ),
});

export async function setUpCharger(context: Context, charger: ChargerRef, send: Ask) {
  const station = await findCharger(context, charger.id);
  const clears = station?.strayProfiles === 'clearNow';
  if (!station || (station.configured && !clears)) return;
  const ask: Ask = async (step, message) =>
    station.skippedSteps.includes(step) ? undefined : send(step, message);

  if (clears) await ask('clear profiles', ['ClearChargingProfile', {}]);
  const learnt = station.configured ? {} : await readAbilities(ask);
  if (!station.configured) {
    // A charger that has never booted here has not been told how often to report.
    const settings =
      station.vendor === null
        ? { ...SETTINGS, HeartbeatInterval: String(HEARTBEAT_SECONDS) }
        : SETTINGS;
    for (const [key, value] of Object.entries(settings))
      await ask(`set ${key}`, ['ChangeConfiguration', { key, value }]);
  }

  const { connectors } = await changeStation(context, charger, async (inside, current) => {
    await updateStation(inside, current, {
      ...learnt,
      configured: true,
      ...(clears && { strayProfiles: null }),
    });
    await deleteUnsentCommands(inside.db, charger.id);
    return current;
  });
  if (connectors.length === 0)
    await ask('ask for statuses', ['TriggerMessage', { requestedMessage: 'StatusNotification' }]);
}

/** Only what the charger has answered. */
async function readAbilities(ask: Ask): Promise<Partial<ChargerRow>> {
  async function read(name: string) {
    const { configurationKey } = Configuration.parse(
      await ask(`read ${name}`, ['GetConfiguration', { key: [name] }]),
    );
    return configurationKey
      .find(({ key }) => key?.toLowerCase() === name.toLowerCase())
      ?.value?.trim()
      .toLowerCase();
  }
  const features = await read('SupportedFeatureProfiles');
  const units = await read('ChargingScheduleAllowedChargingRateUnit');
  const periods = Number(await read('ChargingScheduleMaxPeriods'));
  const switches = await read('ConnectorSwitch3to1PhaseSupported');
  return {
    ...(features?.includes('core') && !features.includes('smart') && { profileForm: 'none' }),
    ...(units && { wattsOnly: /^(power|w)$/.test(units) }),
    ...(periods >= 1 && { maxPeriods: Math.min(Math.floor(periods), 1000) }),
    ...(switches && { switchesPhases: switches === 'true' }),
  };
}
