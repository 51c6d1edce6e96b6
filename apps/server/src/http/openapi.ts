import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Access } from './access';
import type { Api } from './api';

function describeAccess(access: Access): string {
  if (typeof access === 'string')
    return access === 'anyone' ? 'Needs no token.' : 'For any signed-in user.';
  return access.role === 'owner' ? 'For the owner.' : 'For the owner and the members.';
}

/** Builds the OpenAPI document from the routes' own schemas and access rules. */
export const describeApi = (api: Api) =>
  api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Lowtide',
        version: '1.0.0',
        description: 'Every error is `{code, message, fields?}`.',
      },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const { access = 'anyone' } = input.route.config ?? {};
      const security = access === 'anyone' ? [] : [{ token: [] }];
      return { url, schema: { ...schema, security, description: describeAccess(access) } };
    },
  });
