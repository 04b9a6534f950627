import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { ApiClient } from '../clients/api-client';
import { TENANT_EMAIL } from '../fixtures/credentials';
import { prepareServerOptions, signInSampleUser } from '../testing/seeded-server';

import { startDevServer } from './dev-server';

async function prepareOptions() {
  const { options, deleteData } = await prepareServerOptions();
  onTestFinished(deleteData);
  return options;
}

async function startServer(options) {
  const { apiUrl, stopServer } = await startDevServer(options);
  onTestFinished(stopServer);
  return apiUrl;
}

it('keeps changed data across a restart', async () => {
  const options = await prepareOptions();
  const firstServer = await startDevServer(options);
  await (await signInSampleUser(firstServer.apiUrl)).updateUser({ displayName: 'ชื่อใหม่' });
  await firstServer.stopServer();

  const tenantClient = await signInSampleUser(await startServer(options));

  expect(await tenantClient.getUser()).toMatchObject({ displayName: 'ชื่อใหม่' });
});

it('seeds again after a seed that failed halfway', async () => {
  const options = await prepareOptions();
  // A file at the path of the slip directory makes the first slip upload fail, after 11 bills.
  const slipDirectory = path.join(options.mediaDirectory, 'slips');
  await writeFile(slipDirectory, '');
  await expect(startDevServer({ ...options, logLevel: 'silent' })).rejects.toThrow('SERVICE_UNAVAILABLE');
  await rm(slipDirectory);

  const tenantClient = await signInSampleUser(await startServer(options));

  expect((await tenantClient.listBills()).items).toHaveLength(14);
});

it('passes the e-mails of the worker, and none of the seed, to onEmail', async () => {
  const onEmail = vi.fn();
  const apiUrl = await startServer({ ...(await prepareOptions()), onEmail });

  await new ApiClient(apiUrl).post('/auth/forgot', { email: TENANT_EMAIL });

  await expect
    .poll(() => onEmail.mock.calls, { timeout: 10_000 })
    .toMatchObject([[{ to: TENANT_EMAIL, text: expect.stringMatching(/\d{8}/) }]]);
});
