import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const PLATFORMS = ['android', 'ios'];
const MAX_ANDROID_EXPORT_BYTES = 4_300_000;
/** The Hermes compiler has no Linux build for Arm. */
const HAS_BYTECODE_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const outputDirectory = mkdtempSync(join(tmpdir(), 'hongdee-export-'));

function exportApp(platform) {
  const args = [
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--output-dir',
    join(outputDirectory, platform),
  ];
  if (!HAS_BYTECODE_COMPILER) args.push('--no-bytecode');
  return promisify(execFile)(join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), args, {
    cwd: join(ROOT_DIRECTORY, 'mobile'),
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });
}

function listExportedFiles(platform) {
  return readdirSync(join(outputDirectory, platform), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

/** Each path starts at the repository's root, like `/mobile/index.ts`. */
function listBundledModules(platform) {
  const sourceMapPath = listExportedFiles(platform).find((path) => path.endsWith('.map'));
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

beforeAll(async () => {
  for (const platform of PLATFORMS) await exportApp(platform);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

it.runIf(HAS_BYTECODE_COMPILER)('keeps the Android export within its size limit', () => {
  const shippedPaths = listExportedFiles('android').filter((path) => !path.endsWith('.map'));

  const byteCount = shippedPaths.reduce((sum, path) => sum + statSync(path).size, 0);

  expect(byteCount).toBeLessThanOrEqual(MAX_ANDROID_EXPORT_BYTES);
});

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  it('contains the production entry', () => {
    expect(listBundledModules(platform)).toContain('/mobile/index.ts');
  });

  it.each([
    ['dev/', /^\/dev\/|\/@hongdee\/dev\//],
    ['test code', /^\/mobile\/(.+\/)?testing\//],
    ['zod', /\/node_modules\/zod\//],
    ['react-native-web', /\/node_modules\/react-native-web\//],
  ])('contains nothing from %s', (_name, pathPattern) => {
    expect(listBundledModules(platform).filter((path) => pathPattern.test(path))).toEqual([]);
  });
});
