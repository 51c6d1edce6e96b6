import { Id, type PushGateway } from '@lowtide/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';
import type { Quotas } from './quotas';

export interface RouteContext extends Context {
  quotas: Quotas;
  push: PushGateway | undefined;
  /** The price areas that the feed serves. */
  areas: string[];
  /** Fetches whatever prices are due, without waiting for them. */
  poll: () => void;
}

export type Api = Parameters<FastifyPluginCallbackZod>[0];

export const params = z.object({ id: Id });
export const noContent = { 204: z.undefined() };
