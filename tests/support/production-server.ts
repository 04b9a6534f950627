// Runs the npm commands that an operator runs.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { TEST_PROPERTY } from '@hongdee/dev/fixtures/test-data';
import { vi } from 'vitest';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
/** Longer than the outbox lease and a few retries, on a busy machine. */
export const WAIT_OPTIONS = { timeout: 120_000, interval: 100 };

export type Instance = Awaited<ReturnType<typeof startInstance>>;

function buildSpawnOptions(environment: NodeJS.ProcessEnv) {
  const npmEnvironment = {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    npm_config_update_notifier: 'false',
  };
  return { cwd: ROOT_DIRECTORY, env: { ...npmEnvironment, ...environment } };
}

/** Returns the command's stdout. */
export async function runOperatorCommand(databaseUrl: string, args: string[]) {
  const options = buildSpawnOptions({ DATABASE_URL: databaseUrl });
  const { stdout } = await promisify(execFile)('npm', ['run', '--silent', 'cli', '--', ...args], options);
  return stdout;
}

export async function createPropertyWithCli(databaseUrl: string) {
  const stdout = await runOperatorCommand(databaseUrl, [
    'create-property',
    `--name=${TEST_PROPERTY.name}`,
    `--bank-name=${TEST_PROPERTY.bankName}`,
    `--bank-account-name=${TEST_PROPERTY.bankAccountName}`,
    `--bank-account-no=${TEST_PROPERTY.bankAccountNo}`,
  ]);
  return JSON.parse(stdout) as { propertyId: string; propertyCode: string; apiKey: string };
}

/** Runs `npm start` on a free port, and resolves once the server listens. */
export async function startInstance(environment: NodeJS.ProcessEnv) {
  const options = buildSpawnOptions({ ...environment, PORT: '0' });
  const npmProcess = spawn('npm', ['start'], options);
  let output = '';
  let isRunning = true;
  for (const stream of [npmProcess.stdout, npmProcess.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  npmProcess.on('exit', () => (isRunning = false));
  const exitCode = once(npmProcess, 'close').then(([code]) => code);

  /** Matches only the output that follows the call. */
  function waitForLog(pattern: RegExp) {
    const startIndex = output.length;
    return vi.waitUntil(() => {
      const match = pattern.exec(output.slice(startIndex));
      if (!match && !isRunning) throw new Error(`The server exited before it logged ${pattern}:\n${output}`);
      return match?.[0];
    }, WAIT_OPTIONS);
  }

  let listeningLog;
  try {
    listeningLog = JSON.parse(await waitForLog(/^.*Server listening at.*\n/m));
  } catch (error) {
    npmProcess.kill('SIGTERM');
    throw error;
  }

  /** Signals the server's own process, not npm. */
  function signalServer(signal: NodeJS.Signals) {
    if (isRunning) process.kill(listeningLog.pid, signal);
  }

  async function killServer() {
    signalServer('SIGKILL');
    await exitCode;
  }

  const apiUrl: string = listeningLog.msg.split(' ').at(-1);
  return { apiUrl, npmProcess, exitCode, waitForLog, signalServer, kill: killServer };
}
