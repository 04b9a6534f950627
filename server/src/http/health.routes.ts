import { sql } from 'kysely';
import { z } from 'zod';

import type { ServerContext } from '../context';

import type { AppInstance } from './app-instance';

export function registerHealthRoutes(app: AppInstance, { database }: ServerContext): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Check that MySQL answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`SELECT 1`.execute(database);
      return { status: 'ok' as const };
    },
  );
}
