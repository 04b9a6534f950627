import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { ApiClient } from '@hongdee/dev/clients/api-client';
import { createTemporaryDatabase } from '@hongdee/dev/database';
import { getDatabaseName } from '@hongdee/server/database/connection';
import { startMockGateway } from '@hongdee/server/testing/mock-gateway';
import { startSmtpListener } from '@hongdee/server/testing/smtp-listener';
import { createConnection } from 'mysql2/promise';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import {
  createPropertyWithCli,
  ROOT_DIRECTORY,
  runOperatorCommand,
  startInstance,
  WAIT_OPTIONS,
} from '../support/production-server';
import { buildBill, createTenant, listPushes } from '../support/tenant-fixtures';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'hongdee-production-'));
const smtpListener = await startSmtpListener();
const gateway = await startMockGateway();
const environment = {
  DATABASE_URL: databaseUrl,
  JWT_SECRET: randomBytes(32).toString('hex'),
  SMTP_URL: smtpListener.url,
  MAIL_FROM: 'Hongdee <no-reply@example.com>',
  PUSH_GATEWAY_URL: gateway.url,
  MEDIA_DIRECTORY: path.join(temporaryDirectory, 'media'),
};

async function recreateEmptyDatabase() {
  const connection = await createConnection(databaseUrl);
  await connection.query('DROP DATABASE ??', [getDatabaseName(databaseUrl)]);
  await connection.query('CREATE DATABASE ??', [getDatabaseName(databaseUrl)]);
  await connection.end();
}

beforeAll(async () => {
  await recreateEmptyDatabase();
  await runOperatorCommand(databaseUrl, ['migrate']);
});

afterAll(async () => {
  await Promise.all([smtpListener.stop(), gateway.stop(), dropDatabase()]);
  await rm(temporaryDirectory, { recursive: true });
});

/** Goes from a new property and a registration to an accepted slip. */
async function runRentLoop(apiUrl: string) {
  const property = await createPropertyWithCli(databaseUrl);
  const tenant = await createTenant(apiUrl, { smtpListener, property });
  const bill = await tenant.managementClient.issueBill(buildBill(tenant));
  const slip = await tenant.tenantClient.submitSlip(bill.id);
  await tenant.managementClient.acceptSlip(slip.id);
  return { tenant, billId: bill.id };
}

/** Returns the repository's files that V8's coverage reports name, relative to its root. */
async function listCoveredFiles(coverageDirectory: string) {
  const rootUrl = pathToFileURL(ROOT_DIRECTORY).href;
  const scriptUrls: string[] = [];
  for (const reportName of await readdir(coverageDirectory)) {
    const report = JSON.parse(await readFile(path.join(coverageDirectory, reportName), 'utf8'));
    scriptUrls.push(...report.result.map((script) => script.url));
  }
  return scriptUrls.filter((url) => url.startsWith(rootUrl)).map((url) => url.slice(rootUrl.length));
}

describe('npm start', () => {
  it('takes a tenant from registration to a receipt, with a push for each step', async () => {
    const instance = await startInstance(environment);
    onTestFinished(instance.kill);

    const { tenant, billId } = await runRentLoop(instance.apiUrl);

    const { receipt } = await tenant.tenantClient.getBill(billId);
    expect(await tenant.tenantClient.getReceipt(receipt.id)).toMatchObject({
      billId,
      number: 'HD-000001',
      amount: '5654.00',
    });
    await expect
      .poll(() => listPushes(gateway, tenant), WAIT_OPTIONS)
      .toEqual([
        { type: 'tenancy_approved', resourceId: tenant.tenancyId },
        { type: 'bill_issued', resourceId: billId },
        { type: 'payment_confirmed', resourceId: billId },
      ]);
  });

  it('stops the server and exits with status 0 when npm gets SIGTERM', async () => {
    const instance = await startInstance(environment);
    onTestFinished(instance.kill);

    instance.npmProcess.kill('SIGTERM');

    expect(await instance.exitCode).toBe(0);
    await expect(new ApiClient(instance.apiUrl).get('/health')).rejects.toMatchObject({
      code: 'ECONNREFUSED',
    });
  });
});

describe('the files that npm start loads for the rent loop', () => {
  let loadedFiles: string[];

  beforeAll(async () => {
    const coverageDirectory = path.join(temporaryDirectory, 'coverage');
    const instance = await startInstance({ ...environment, NODE_V8_COVERAGE: coverageDirectory });
    await runRentLoop(instance.apiUrl).finally(() => instance.npmProcess.kill('SIGTERM'));
    await instance.exitCode;
    loadedFiles = await listCoveredFiles(coverageDirectory);
  });

  it('come from no workspace but contract and server', () => {
    const topDirectories = new Set(loadedFiles.map((file) => file.split('/')[0]));

    expect(topDirectories).toEqual(new Set(['contract', 'node_modules', 'server']));
  });

  it('include no test code', () => {
    expect(loadedFiles.filter((file) => /^server\/src\/.*(testing\/|\.test\.)/.test(file))).toEqual([]);
  });

  it('include no package that a production install omits', async () => {
    const { packages } = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'));
    const devPackages = Object.keys(packages).filter((packagePath) => packages[packagePath].dev);

    const loadedDevPackages = devPackages.filter((packagePath) =>
      loadedFiles.some((file) => file.startsWith(`${packagePath}/`)),
    );

    expect(loadedDevPackages).toEqual([]);
  });
});
