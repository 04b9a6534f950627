import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';

import { type MediaStorage, runStorageOperation } from './media-storage';

/** Limits the connection and each period of inactivity, so a slow transfer takes as long as it needs. */
const SOCKET_TIMEOUT_MS = 3000;
/** The retry covers a keep-alive connection that the server has closed. Each one adds a timeout to an outage. */
const MAX_ATTEMPT_COUNT = 2;

export interface S3StorageOptions {
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** The URL of an S3-compatible server, addressed in path style. Defaults to Amazon S3. */
  endpoint?: string;
}

export function createS3Client({
  region,
  accessKeyId,
  secretAccessKey,
  endpoint,
}: S3StorageOptions): S3Client {
  return new S3Client({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    credentials: { accessKeyId, secretAccessKey },
    requestHandler: { connectionTimeout: SOCKET_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
    maxAttempts: MAX_ATTEMPT_COUNT,
    // Some S3-compatible servers reject the optional CRC headers. The signature covers the body's SHA-256.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
}

export function createS3Storage(options: S3StorageOptions): MediaStorage {
  const client = createS3Client(options);
  const { bucket } = options;

  return {
    writeFile: (key, content, contentType) =>
      runStorageOperation(async () => {
        const command = new PutObjectCommand({
          Bucket: bucket,
          Key: key,
          Body: content,
          ContentType: contentType,
        });
        await client.send(command);
      }),

    readFile: (key) =>
      runStorageOperation(async () => {
        try {
          const response = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
          return response.Body && Buffer.from(await response.Body.transformToByteArray());
        } catch (error) {
          if (error instanceof NoSuchKey) return undefined;
          throw error;
        }
      }),

    deleteFile: (key) =>
      runStorageOperation(async () => {
        await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
      }),
  };
}
