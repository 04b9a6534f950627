import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

const ER_DBACCESS_DENIED_ERROR = 1044;
const ER_ACCESS_DENIED_ERROR = 1045;

async function startListener(handleSocket = (socket) => socket.destroy()) {
  const listener = createServer(handleSocket).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  return { listener, port: String(listener.address().port) };
}

/** Answers each connection with a MySQL error packet. */
function startRefusingMysql(errorNumber, message) {
  const header = Buffer.from([message.length + 3, 0, 0, 0, 0xff, 0, 0]);
  header.writeUInt16LE(errorNumber, 5);
  return startListener((socket) => socket.end(Buffer.concat([header, Buffer.from(message)])));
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
  const { port } = await startRefusingMysql(ER_ACCESS_DENIED_ERROR, 'Access denied');

  await expect(
    runScript(['start.ts'], { DATABASE_URL: `mysql://root:secret@127.0.0.1:${port}` }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: `MySQL at 127.0.0.1:${port} refused the login of user "root". Set DATABASE_URL=mysql://user:password@host:port.\n`,
  });
});

it('names the missing privilege of a login that may not create databases', async () => {
  const { port } = await startRefusingMysql(ER_DBACCESS_DENIED_ERROR, 'Access denied');

  await expect(
    runScript(['start.ts'], { DATABASE_URL: `mysql://reader@127.0.0.1:${port}` }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: `MySQL at 127.0.0.1:${port}: Access denied. Set DATABASE_URL to a login that may create and drop databases.\n`,
  });
});

it('tells the user of the landlord CLI to start the dev server', async () => {
  const { port } = await startListener();

  await expect(runScript(['landlord/cli.ts', 'list'], { API_PORT: port })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot reach the API .* Start "npm run dev".*\n$/),
  });
});
