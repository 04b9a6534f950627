import { once } from 'node:events';
import { createServer } from 'node:net';

import { StartupError } from '@hongdee/server/startup';

import { type DevSettings, LOOPBACK_HOST } from './settings';

async function assertPortFree(variableName: string, port: number, host: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const cause = code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`;
    throw new StartupError(`Port ${port} ${cause}. Set ${variableName} to a free port.`);
  }
  await once(server.close(), 'close');
}

export async function assertPortsFree({ DEV_HOST, API_PORT, METRO_PORT }: DevSettings): Promise<void> {
  // macOS lets a process listen on all interfaces while another holds the same port on loopback.
  for (const host of new Set([LOOPBACK_HOST, DEV_HOST])) {
    await assertPortFree('API_PORT', API_PORT, host);
    await assertPortFree('METRO_PORT', METRO_PORT, host);
  }
}
