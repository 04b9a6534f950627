import { Piscina } from 'piscina';

const WORKER_URL = new URL('./qr-decoder.worker.mjs', import.meta.url).href;
const DECODE_TIMEOUT_MS = 10_000;

// The thread starts with the first task. While idle, it does not keep the process alive.
const workerPool = new Piscina<Uint8Array, string[]>({
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: Infinity,
  execArgv: [],
  // Frequent garbage collection frees the thread's copy of each image early.
  resourceLimits: { maxYoungGenerationSizeMb: 1 },
});

/** Returns the payload of each QR code in a JPEG or PNG `image`. Decodes in a worker thread. */
export function decodeQrCodes(image: Buffer): Promise<string[]> {
  return workerPool.run(image, { filename: WORKER_URL, signal: AbortSignal.timeout(DECODE_TIMEOUT_MS) });
}
