import { SECOND } from '@lowtide/core';
import { systemClock } from '@lowtide/server/clock';
import { SimulatedCharger, type ChargerOptions } from '../../test/simulator/charger';

const BACKDATED_SAMPLE_SECONDS = 60;
const LIVE_SAMPLE_SECONDS = 5;

export type SimulatorPool = ReturnType<typeof createSimulatorPool>;

/** Runs simulated chargers in real time. Each reconnects by itself unless it was taken offline. */
export function createSimulatorPool(serverUrl: string) {
  const chargers = new Map<string, SimulatedCharger>();
  const offlineChargers = new Set<SimulatedCharger>();

  async function tickCharger(charger: SimulatedCharger) {
    const shouldConnect = !charger.isConnected && !offlineChargers.has(charger);
    await (shouldConnect ? charger.connect(serverUrl) : charger.tick());
  }
  const stopTicking = systemClock.everySecond(() =>
    Promise.allSettled([...chargers.values()].map(tickCharger)),
  );

  return {
    chargers,

    /** With `chargingForMs`, a car on connector 1 has already been charging for that long. */
    async addCharger(options: Omit<ChargerOptions, 'now'>, chargingForMs = 0) {
      let clockOffsetMs = chargingForMs;
      const now = () => Math.floor((Date.now() - clockOffsetMs) / SECOND) * SECOND;
      const charger = new SimulatedCharger({
        ...options,
        now,
        sampleSeconds: BACKDATED_SAMPLE_SECONDS,
      });
      if (chargingForMs > 0) {
        charger.plugIn(1);
        charger.start(1);
      }
      clockOffsetMs = 0;
      await chargers.get(options.ocppId)?.disconnect();
      await charger.connect(serverUrl);
      charger.options.sampleSeconds = options.sampleSeconds ?? LIVE_SAMPLE_SECONDS;
      chargers.set(options.ocppId, charger);
      return charger;
    },

    async setOffline(charger: SimulatedCharger, isOffline: boolean) {
      if (isOffline) {
        offlineChargers.add(charger);
        await charger.disconnect();
      } else offlineChargers.delete(charger);
    },

    /** Unplugs every car first, so that no session is left without its closing reading. */
    async close() {
      stopTicking();
      for (const charger of chargers.values()) {
        for (const { number } of charger.connectors) charger.unplug(number);
        await charger.tick();
        await charger.disconnect();
      }
    },
  };
}
