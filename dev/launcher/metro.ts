import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { type DevSettings, LOOPBACK_HOST } from './settings';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const STATUS_POLL_INTERVAL_MS = 1000;

function spawnMetro({ DEV_HOST, API_PORT, METRO_PORT }: DevSettings): ChildProcess {
  const hostType = DEV_HOST === LOOPBACK_HOST ? 'localhost' : 'lan';
  const args = ['start', '--dev-client', '--host', hostType, '--port', String(METRO_PORT)];
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(API_PORT),
    },
  });
}

/** Resolves to false if Metro exits first. */
async function waitUntilReady(metro: ChildProcess, port: number): Promise<boolean> {
  while (metro.exitCode === null && metro.signalCode === null) {
    const response = await fetch(`http://${LOOPBACK_HOST}:${port}/status`).catch(() => undefined);
    if (response?.ok) return true;
    await setTimeout(STATUS_POLL_INTERVAL_MS);
  }
  return false;
}

/**
 * Prints `summary` once Metro answers, and resolves when Metro exits. A termination signal ends Metro. In a
 * terminal, Metro reads Ctrl-C as a key and exits by itself.
 */
export async function runMetro(settings: DevSettings, summary: string): Promise<void> {
  const metro = spawnMetro(settings);
  const metroExit = once(metro, 'exit');
  for (const eventName of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(eventName, () => metro.kill());

  if (await waitUntilReady(metro, settings.METRO_PORT)) console.log(summary);
  await metroExit;
  if (!metro.killed) process.exitCode = metro.exitCode ?? 1;
}
