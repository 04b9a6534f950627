import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

/** Runs a production entry point as its npm script does, with only the variables in `environment`. */
export function spawnEntryPoint(name: 'main' | 'cli', environment: NodeJS.ProcessEnv, args: string[] = []) {
  const entryPath = fileURLToPath(new URL(`../${name}.ts`, import.meta.url));
  const childProcess = spawn(process.execPath, ['--import', 'tsx', entryPath, ...args], { env: environment });
  const output = { stdout: '', stderr: '' };
  childProcess.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  childProcess.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const result = once(childProcess, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { childProcess, output, result };
}
