import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { vi } from 'vitest';

export const WAIT_OPTIONS = { timeout: 40_000 };

/** Runs the entry point `src/<name>.ts` as an npm script does, with only the variables in `environment`. */
export function spawnEntryPoint(name: string, environment: NodeJS.ProcessEnv, args: string[] = []) {
  const entryPath = fileURLToPath(new URL(`../${name}.ts`, import.meta.url));
  const childProcess = spawn(process.execPath, ['--import', 'tsx', entryPath, ...args], { env: environment });
  const output = { stdout: '', stderr: '' };
  childProcess.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  childProcess.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const result = once(childProcess, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  function waitForLog(pattern: RegExp) {
    return vi.waitUntil(() => pattern.exec(output.stdout)?.[0], WAIT_OPTIONS);
  }

  function waitForApiUrl() {
    return waitForLog(/http:\/\/127\.0\.0\.1:\d+/);
  }

  return { childProcess, output, result, waitForLog, waitForApiUrl };
}
