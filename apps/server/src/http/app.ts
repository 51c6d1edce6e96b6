import cors from '@fastify/cors';
import { limits } from '@lowtide/contract';
import Fastify, {
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifySerializerCompiler,
} from 'fastify';
import {
  hasZodFastifySchemaValidationErrors,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { accountRoutes } from '../accounts/account-routes';
import { signInRoutes } from '../accounts/sign-in-routes';
import { alertRoutes } from '../alerts/routes';
import { carRoutes } from '../cars/routes';
import { chargerRoutes } from '../chargers/routes';
import { chargingRoutes } from '../charging/routes';
import { strategyRoutes } from '../charging/strategy-routes';
import { memberRoutes } from '../locations/member-routes';
import { locationRoutes } from '../locations/routes';
import { priceRoutes } from '../prices/routes';
import { sessionRoutes } from '../sessions/routes';
import { enforceAccess } from './access';
import type { RouteContext } from './api';
import { describeApi } from './openapi';
import { healthRoutes } from './health';
import { createQuotas } from './quotas';
import { Refusal } from './refusal';

const routes = [
  healthRoutes,
  signInRoutes,
  accountRoutes,
  alertRoutes,
  locationRoutes,
  memberRoutes,
  carRoutes,
  chargerRoutes,
  strategyRoutes,
  chargingRoutes,
  sessionRoutes,
  priceRoutes,
];

/** Strips the fields that `schema` does not list. The type provider's own serializer uses zod's slower `encode`. */
const compileSerializer: FastifySerializerCompiler<z.ZodType> =
  ({ schema }) =>
  (data) =>
    JSON.stringify(schema.parse(data));

export async function createHttpApp(base: Omit<RouteContext, 'quotas'>, trustProxy: string) {
  const context = { ...base, quotas: createQuotas(base.pool) };

  function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
    const { status, retryAfterSeconds, reply: body } = refusalFor(error);
    // By the route's pattern, since an address can hold a charger's ID.
    if (body.code === 'internal')
      context.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    void reply.code(status).send(body);
  }

  const app = Fastify({
    trustProxy,
    bodyLimit: limits.requestBodyBytes,
    frameworkErrors: answerError,
  })
    .withTypeProvider<ZodTypeProvider>()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(compileSerializer);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound');
  });

  // Any origin may ask: a bearer token, unlike a cookie, is never sent by the browser on its own.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await describeApi(app);
  enforceAccess(app, context);
  for (const register of routes) register(app, context);
  return app;
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = error.validation.map(
      ({ instancePath, message = '' }) => [instancePath.slice(1) || 'body', message] as const,
    );
    return new Refusal('invalidInput', Object.fromEntries(fields));
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('bodyTooLarge');
  return new Refusal(statusCode < 500 ? 'unreadable' : 'internal');
}
