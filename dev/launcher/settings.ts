import { StartupError } from '@hongdee/server/startup';
import { z } from 'zod';

export const LOOPBACK_HOST = '127.0.0.1';
const ALL_INTERFACES_HOST = '0.0.0.0';

const portSchema = z.coerce.number('must be a port from 1 to 65535.').int().min(1).max(65_535);

const settingsSchema = z
  .object({
    DEV_HOST: z
      .enum([ALL_INTERFACES_HOST, LOOPBACK_HOST], 'must be 0.0.0.0 (reachable from a phone) or 127.0.0.1.')
      .default(ALL_INTERFACES_HOST),
    API_PORT: portSchema.default(3000),
    METRO_PORT: portSchema.default(8081),
  })
  .refine(({ API_PORT, METRO_PORT }) => API_PORT !== METRO_PORT, {
    path: ['API_PORT'],
    error: 'must differ from METRO_PORT.',
  });

export type DevSettings = z.output<typeof settingsSchema>;

export function parseDevSettings(environment: Record<string, string | undefined>): DevSettings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join(' '),
  );
}
