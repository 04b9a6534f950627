import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { TokenPair } from '@hongdee/contract/schemas/auth';

import { ApiClient } from '../clients/api-client';
import { TenantClient } from '../clients/tenant-client';
import { createTemporaryDatabase } from '../database';
import { SAMPLE_PASSWORD, TENANT_EMAIL } from '../fixtures/credentials';

/** Returns the options of a dev server on loopback, with its own database and media directory. */
export async function prepareServerOptions() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hongdee-dev-media-'));

  async function deleteData() {
    await dropDatabase();
    await rm(mediaDirectory, { recursive: true });
  }

  return {
    options: { databaseUrl, mediaDirectory, host: '127.0.0.1', port: 0, onEmail: () => {} },
    deleteData,
  };
}

export async function signInSampleUser(apiUrl: string, email = TENANT_EMAIL) {
  const tokens = await new ApiClient(apiUrl).post<TokenPair>('/auth/login', {
    email,
    password: SAMPLE_PASSWORD,
  });
  return new TenantClient(apiUrl, () => tokens.accessToken);
}
