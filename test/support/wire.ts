/** A charger at the level of frames, which can say anything that real ones have been seen to say. */
import { SECOND } from '@lowtide/core';
import { openOcppSocket } from './ocpp-socket';
import { waitUntil } from './wait-until';
import { createWorld } from './world';

export const IDENTITY = { chargePointVendor: 'Examplevolt', chargePointModel: 'Home-11' };

export const wh = (value, more = {}) => ({
  value: String(value),
  measurand: 'Energy.Active.Import.Register',
  unit: 'Wh',
  ...more,
});
export const watts = (value, more = {}) => ({
  value: String(value),
  measurand: 'Power.Active.Import',
  unit: 'W',
  ...more,
});

/** Adds a charger to a household. Times are given in seconds from this call. */
export async function wiredCharger(world, home, { maxKw = 11.04, ...defaults }: any = {}) {
  const { id, ocppId, password } = await home.owner.post(`${home.path}/chargers`, { maxKw });
  const zero = world.now();
  const time = (seconds: number) => new Date(zero + seconds * SECOND).toISOString();

  const box = {
    id,
    ocppId,
    password,
    time,
    wire: undefined as any,
    transactionId: 0,

    async connect({ path = `/ocpp/${ocppId}`, ...options }: any = {}) {
      box.wire = await openOcppSocket(world.url + path, { ...defaults, ...options });
    },
    /** Sends a frame that arrives at the given second. A CALLERROR fails the test. */
    async say(second: number, action: string, payload: unknown = {}) {
      world.jumpTo(Math.max(world.now(), zero + second * SECOND));
      const answer = await box.wire.call(action, payload);
      if (answer.error) throw new Error(`${action} was answered with ${answer.error}`);
      return answer;
    },
    status: (second: number, status: string, more = {}) =>
      box.say(second, 'StatusNotification', {
        connectorId: 1,
        errorCode: 'NoError',
        status,
        timestamp: time(second),
        ...more,
      }),
    async boot(second = 0, status = 'Available', options = {}) {
      await box.connect(options);
      await box.say(second, 'BootNotification', IDENTITY);
      await box.status(second, status);
    },
    async start(second: number, meterStart: number, more = {}) {
      const answer = await box.say(second, 'StartTransaction', {
        connectorId: 1,
        idTag: 'HOME',
        meterStart,
        timestamp: time(second),
        ...more,
      });
      box.transactionId = answer.transactionId;
      return answer;
    },
    sample: (
      second: number,
      sampledValue: object[],
      { timestamp = time(second), ...more }: any = {},
    ) =>
      box.say(second, 'MeterValues', {
        connectorId: 1,
        transactionId: box.transactionId,
        meterValue: [{ timestamp, sampledValue }],
        ...more,
      }),
    stop: (second: number, meterStop: number, more = {}) =>
      box.say(second, 'StopTransaction', {
        transactionId: box.transactionId,
        meterStop,
        timestamp: time(second),
        ...more,
      }),

    async view() {
      await world.settle();
      return home.owner.get(`/chargers/${id}`);
    },
    shown: async () => (await box.view()).connectors[0],
    /** Waits for a call from the server, and gives its payload. */
    hears: async (action: string, matches: any = () => true) =>
      (
        await waitUntil(() =>
          box.wire.received.find((it) => it.action === action && matches(it.payload)),
        )
      ).payload,
  };
  return box;
}

/** A home with one such charger, not yet connected. */
export async function wiredHome({ start = '2027-01-12T22:00', ...charger }: any = {}) {
  const world = await createWorld({ start });
  const home = await world.household();
  return { world, home, box: await wiredCharger(world, home, charger) };
}

/** The same, booted and in a transaction that began at second 0. */
export async function chargingFrom(meterStart: number) {
  const setup = await wiredHome();
  await setup.box.boot();
  await setup.box.start(0, meterStart);
  await setup.box.status(1, 'Charging');
  return setup;
}
