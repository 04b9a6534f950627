import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BucketAlreadyExists, CreateBucketCommand } from '@aws-sdk/client-s3';
import pRetry from 'p-retry';

import { createS3Client, createS3Storage, type S3StorageOptions } from '../media/s3-storage';

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 120_000;
const SERVICE_NAMES = ['s3', 'master', 'volume', 'filer'];
const PORT_FLAGS = SERVICE_NAMES.flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);

/** Holds every port open until all are assigned, so they are distinct. */
async function assignFreePorts() {
  const listeners = PORT_FLAGS.map((flag) => ({ flag, server: createServer().listen(0, HOST) }));
  await Promise.all(listeners.map(({ server }) => once(server, 'listening')));
  const ports = Object.fromEntries(
    listeners.map(({ flag, server }) => [flag, (server.address() as AddressInfo).port]),
  );
  await Promise.all(listeners.map(({ server }) => once(server.close(), 'close')));
  return ports;
}

async function writeIdentityConfig(directory: string, { accessKeyId, secretAccessKey }: S3StorageOptions) {
  const configPath = path.join(directory, 's3.json');
  const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
  await writeFile(
    configPath,
    JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }),
  );
  return configPath;
}

/** A new server accepts one write and then stalls for about 13 s, so only a second write proves it ready. */
async function createWritableBucket(s3Options: S3StorageOptions) {
  try {
    await createS3Client(s3Options).send(new CreateBucketCommand({ Bucket: s3Options.bucket }));
  } catch (error) {
    if (!(error instanceof BucketAlreadyExists)) throw error;
  }
  const storage = createS3Storage(s3Options);
  for (const key of ['first-probe', 'second-probe']) {
    await storage.writeFile(key, Buffer.from(key), 'text/plain');
    await storage.deleteFile(key);
  }
}

/** Starts `weed` from PATH on loopback, with an empty bucket. */
export async function startSeaweedFs() {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'hongdee-seaweedfs-'));
  const ports = await assignFreePorts();
  const s3Options = {
    bucket: 'hongdee-media',
    region: 'us-east-1',
    accessKeyId: randomBytes(10).toString('hex'),
    secretAccessKey: randomBytes(20).toString('hex'),
    endpoint: `http://${HOST}:${ports['s3.port']}`,
  };
  const flags = {
    ...ports,
    dir: dataDirectory,
    ip: HOST,
    'ip.bind': HOST,
    'master.peers': 'none',
    'master.telemetry': false,
    'volume.max': 32,
    'filer.localSocket': path.join(dataDirectory, 'filer.sock'),
    s3: true,
    's3.config': await writeIdentityConfig(dataDirectory, s3Options),
    's3.localSocket': path.join(dataDirectory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const flagArguments = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const weedProcess = spawn('weed', ['-logtostderr=true', 'server', ...flagArguments], {
    cwd: dataDirectory,
    stdio: 'ignore',
  });
  const processClosed = new Promise((resolve) => weedProcess.once('close', resolve));

  async function stopSeaweedFs() {
    weedProcess.kill('SIGKILL');
    await processClosed;
    await rm(dataDirectory, { recursive: true, force: true });
    // No flag sets the path of these sockets.
    for (const name of SERVICE_NAMES) {
      await rm(`/tmp/seaweedfs-${name}-grpc-${ports[`${name}.port.grpc`]}.sock`, { force: true });
    }
  }

  try {
    await once(weedProcess, 'spawn');
    await pRetry(() => createWritableBucket(s3Options), {
      retries: Infinity,
      factor: 1,
      minTimeout: 250,
      maxRetryTime: STARTUP_TIMEOUT_MS,
      shouldRetry: () => weedProcess.exitCode === null,
    });
  } catch (cause) {
    await stopSeaweedFs();
    throw new Error('SeaweedFS did not start. Its `weed` command must be on PATH.', { cause });
  }
  return { s3Options, stopSeaweedFs };
}
