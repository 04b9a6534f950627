import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

async function startListener(handleSocket = (socket) => socket.destroy()) {
  const listener = createServer(handleSocket).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  return { listener, port: String(listener.address().port) };
}

async function findFreePorts() {
  const listeners = [await startListener(), await startListener()];
  for (const { listener } of listeners) await once(listener.close(), 'close');
  return { API_PORT: listeners[0].port, METRO_PORT: listeners[1].port };
}

async function runScript(args, variables) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', ...args], {
    cwd: import.meta.dirname,
    env: { DEV_HOST: '127.0.0.1', ...(await findFreePorts()), ...variables },
  });
}

it('names the variable of a port that is in use', async () => {
  const { port } = await startListener();

  await expect(runScript(['start-stub.ts'], { METRO_PORT: port })).rejects.toMatchObject({
    code: 1,
    stderr: `Port ${port} is in use. Set METRO_PORT to a free port.\n`,
  });
});

it('names the address and DATABASE_URL when MySQL does not answer', async () => {
  const { port } = await startListener();

  await expect(
    runScript(['start.ts'], { DATABASE_URL: `mysql://root@127.0.0.1:${port}` }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      new RegExp(`^Cannot connect to MySQL at 127.0.0.1:${port} .*DATABASE_URL.*\n$`),
    ),
  });
});

it('says that MySQL refused the login, without printing the password', async () => {
  // A MySQL error packet with code 1045, ER_ACCESS_DENIED_ERROR.
  const { port } = await startListener((socket) => socket.end(Buffer.from('04000000ff15042e', 'hex')));

  await expect(
    runScript(['start.ts'], { DATABASE_URL: `mysql://root:secret@127.0.0.1:${port}` }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: `MySQL at 127.0.0.1:${port} refused the login of user "root". Set DATABASE_URL=mysql://user:password@host:port.\n`,
  });
});

it('tells the user of the landlord CLI to start the dev server', async () => {
  const { port } = await startListener();

  await expect(runScript(['landlord/cli.ts', 'list'], { API_PORT: port })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot reach the API .* Start "npm run dev".*\n$/),
  });
});
