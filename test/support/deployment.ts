/** A database, mail server and price feed, with any number of real server processes. */
import { onTestFinished } from 'vitest';
import { createSimulatorPool } from '../../dev/server/simulator-pool';
import { createUser } from './household';
import { startServerProcess } from './server-process';
import { startSurroundings } from './surroundings';
import { waitUntil } from './wait-until';

export async function createDeployment() {
  const services = await startSurroundings(Date.now, () => 100);
  const env = {
    ...services.feed.settings,
    DATABASE_URL: services.database.url,
    SMTP_URL: services.mailbox.url,
    LOG_LEVEL: 'debug',
  };
  onTestFinished(async () => void (await services.close()));

  async function startProcess(overrides = {}) {
    const server = await startServerProcess({ ...env, ...overrides });
    onTestFinished(async () => void (await server.stopProcess()));
    return server;
  }
  return { ...services, startProcess };
}

/** An owner with a 3×16 A location, whose requests go to `serverUrl`. */
export async function createOwner(serverUrl: string) {
  const owner = await createUser({ url: serverUrl });
  const { id } = await owner.post('/locations', {
    name: 'Home',
    priceArea: 'SE3',
    currency: 'EUR',
  });
  const path = `/locations/${id}`;

  /** Connects a one-connector charger with a car plugged in. It reconnects by itself. */
  async function addCharger(chargerServerUrl = serverUrl) {
    const { id, ocppId } = await owner.post(`${path}/chargers`, { maxKw: 11 });
    const simulators = createSimulatorPool(chargerServerUrl);
    onTestFinished(() => simulators.close());
    const charger = await simulators.addCharger({
      ocppId,
      connectors: 1,
      maxKw: 11,
      sampleSeconds: 1,
    });
    const getConnector = async () => (await owner.get(`/chargers/${id}`)).connectors[0];
    charger.plugIn(1);
    await waitUntil(async () => (await getConnector())?.pluggedInAt);
    return { charger, getConnector, getAmps: () => charger.connector(1).drawAt(Date.now()).amps };
  }
  return { owner, path, addCharger };
}
