import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@lowtide/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { anyone } from './access';
import type { Api, RouteContext } from './api';
import { Refusal } from './refusal';

export function healthRoutes(api: Api, { db }: RouteContext) {
  api.get(
    '/health',
    {
      config: anyone,
      schema: {
        summary: 'Whether the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      const answer = await Promise.race([
        db.execute(sql`select 1`).catch(() => null),
        setTimeout(2 * SECOND, null, { ref: false }),
      ]);
      if (!answer) throw new Refusal('unavailable');
      return { status: 'ok' as const };
    },
  );

  api.get('/openapi.json', { config: anyone, schema: { summary: 'This document' } }, () =>
    api.swagger(),
  );
}
