import { ChargeCommand, CommandInput, Connector, ConnectorPatch, Plan } from '@lowtide/contract';
import { eq } from 'drizzle-orm';
import { assignCar, carAt } from '../cars/cars';
import { findConnector } from '../chargers/stations';
import { connectorView } from '../chargers/views';
import type { Context } from '../context';
import { commands } from '../db/schema';
import { memberOf } from '../http/access';
import { params, type Api, type RouteContext } from '../http/api';
import { orNotFound } from '../http/refusal';
import { changeAndPlan } from './changes';
import { commandView } from './commands';
import { requestAction } from './requests';

const loadConnector = async (context: Context, id: string) =>
  orNotFound(await findConnector(context, id));

export function chargingRoutes(api: Api, context: RouteContext) {
  api.get(
    '/connectors/:id/plan',
    {
      config: memberOf('connector'),
      schema: { summary: 'When it will charge, and why', params, response: { 200: Plan } },
    },
    async ({ params }) => (await loadConnector(context, params.id)).plan,
  );

  api.patch(
    '/connectors/:id',
    {
      config: memberOf('connector'),
      schema: {
        summary: 'Say which car uses it',
        params,
        body: ConnectorPatch,
        response: { 200: Connector },
      },
    },
    async ({ params: { id }, grant: { locationId }, body: { carId } }) => {
      await changeAndPlan(context, locationId, async (inside, location) => {
        await carAt(inside, location, carId);
        await assignCar(inside, await loadConnector(inside, id), carId);
      });
      return connectorView(await loadConnector(context, id));
    },
  );

  api.post(
    '/connectors/:id/commands',
    {
      config: memberOf('connector'),
      schema: {
        summary: 'Start or stop; the reply does not wait for the charger',
        params,
        body: CommandInput,
        response: { 202: ChargeCommand },
      },
    },
    async ({ params, grant, caller, body }, reply) => {
      const command = await changeAndPlan(context, grant.locationId, async (inside) =>
        requestAction(inside, await loadConnector(inside, params.id), body.kind, caller.userId),
      );
      return reply.code(202).send(commandView(command));
    },
  );

  api.get(
    '/commands/:id',
    {
      config: memberOf('command'),
      schema: { summary: 'How a command went', params, response: { 200: ChargeCommand } },
    },
    async ({ params }) => {
      const [command] = await context.db.select().from(commands).where(eq(commands.id, params.id));
      return commandView(orNotFound(command));
    },
  );
}
