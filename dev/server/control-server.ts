/** Serves the control page, which operates the simulated chargers, prices, mailbox and push queue. */
import { readFile } from 'node:fs/promises';
import { AreaCode, decimal, Instant, line } from '@lowtide/contract';
import { floorTo, HOUR } from '@lowtide/core';
import type { Mail } from '@lowtide/server/mail/mailer';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { SimulatedCharger } from '../../test/simulator/charger';
import type { LocalPush } from './local-push';
import type { SimulatorPool } from './simulator-pool';

interface ControlTargets {
  simulators: SimulatorPool;
  push: LocalPush;
  mails: Mail[];
  setPrice: (area: string, hourStart: number, euroPerMwh: number) => Promise<void>;
}

const ChargerAction = z.enum([
  'plugIn',
  'unplug',
  'fault',
  'clearFault',
  'disconnect',
  'reconnect',
  'ignoreCommands',
  'obeyCommands',
]);
type ActionHandler = (charger: SimulatedCharger, connectorNo: number) => unknown;

const describeCharger = (charger: SimulatedCharger) => ({
  ocppId: charger.options.ocppId,
  isConnected: charger.isConnected,
  ignoresCommands: charger.habits.ignoresCommands === true,
  connectors: charger.connectors.map((connector) => ({
    connectorNo: connector.number,
    hasCar: connector.car !== null,
    status: connector.statusAt(Date.now()),
  })),
});

export async function startControlServer(port: number, targets: ControlTargets) {
  const { simulators, push, mails, setPrice } = targets;
  const actionHandlers: Record<z.infer<typeof ChargerAction>, ActionHandler> = {
    plugIn: (charger, connectorNo) => charger.plugIn(connectorNo),
    unplug: (charger, connectorNo) => charger.unplug(connectorNo),
    fault: (charger, connectorNo) => charger.fault(connectorNo),
    clearFault: (charger, connectorNo) => charger.fault(connectorNo, null),
    disconnect: (charger) => simulators.setOffline(charger, true),
    reconnect: (charger) => simulators.setOffline(charger, false),
    ignoreCommands: (charger) => (charger.habits.ignoresCommands = true),
    obeyCommands: (charger) => (charger.habits.ignoresCommands = false),
  };
  const app = Fastify().withTypeProvider<ZodTypeProvider>().setValidatorCompiler(validatorCompiler);

  app.get('/', async (_request, reply) =>
    reply.type('text/html').send(await readFile(new URL('control-page.html', import.meta.url))),
  );

  app.get('/state', () => ({
    chargers: [...simulators.chargers.values()].map(describeCharger),
    mails: mails.toReversed(),
  }));

  app.post('/chargers', { schema: { body: z.object({ ocppId: line(36) }) } }, async ({ body }) =>
    describeCharger(await simulators.addCharger({ ocppId: body.ocppId.toUpperCase() })),
  );

  app.post(
    '/actions',
    {
      schema: {
        body: z.object({
          ocppId: z.string(),
          action: ChargerAction,
          connectorNo: z.int().default(1),
        }),
      },
    },
    async ({ body: { ocppId, action, connectorNo } }) => {
      const charger = simulators.chargers.get(ocppId);
      if (!charger) throw new Error(`No simulated charger has ocppId ${ocppId}.`);
      await actionHandlers[action](charger, connectorNo);
      return describeCharger(charger);
    },
  );

  app.post(
    '/prices',
    {
      schema: {
        body: z.object({ area: AreaCode, startsAt: Instant, pricePerMwh: decimal(-500, 4000) }),
      },
    },
    async ({ body }) => {
      await setPrice(body.area, floorTo(Date.parse(body.startsAt), HOUR), body.pricePerMwh);
      return body;
    },
  );

  app.get(
    '/notifications/:deviceToken',
    { schema: { params: z.object({ deviceToken: z.string() }) } },
    ({ params }, reply) =>
      reply.header('access-control-allow-origin', '*').send(push.drainQueue(params.deviceToken)),
  );

  return { url: await app.listen({ host: '127.0.0.1', port }), close: () => app.close() };
}
