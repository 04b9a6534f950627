import { randomUUID } from 'node:crypto';

import { createTemporaryDatabase } from '@hongdee/dev/database';
import { TEST_PROPERTY } from '@hongdee/dev/fixtures/test-data';
import { afterAll, describe, expect, it } from 'vitest';

import { createConnectionPool, createDatabase } from './database/connection';
import { listPendingMigrations } from './database/migrate';
import { hashApiKey } from './properties/api-key';
import { findPropertyByCode, findPropertyIdByApiKeyHash } from './properties/property.repository';
import { createProperty } from './properties/property.service';
import { spawnEntryPoint } from './testing/entry-process';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const database = createDatabase(createConnectionPool(databaseUrl));

afterAll(async () => {
  await database.destroy();
  await dropDatabase();
});

function runCli(...args) {
  return spawnEntryPoint('cli', { DATABASE_URL: databaseUrl }, args).result;
}

function runCreateProperty(bankAccountNo) {
  return runCli(
    'create-property',
    `--name=${TEST_PROPERTY.name}`,
    `--bank-name=${TEST_PROPERTY.bankName}`,
    `--bank-account-name=${TEST_PROPERTY.bankAccountName}`,
    `--bank-account-no=${bankAccountNo}`,
  );
}

function findPropertyId(apiKey) {
  return findPropertyIdByApiKeyHash(database, hashApiKey(apiKey));
}

describe('migrate', () => {
  it('applies the pending migrations', async () => {
    await database.deleteFrom('kysely_migration').execute();

    const { exitCode } = await runCli('migrate');

    expect(exitCode).toBe(0);
    expect(await listPendingMigrations(database)).toEqual([]);
  });

  it('names DATABASE_URL when it is missing', async () => {
    const { result } = spawnEntryPoint('cli', {}, ['migrate']);

    expect(await result).toEqual({ exitCode: 1, stdout: '', stderr: 'DATABASE_URL is required.\n' });
  });
});

describe('create-property', () => {
  it('prints only the credentials, as JSON', async () => {
    const { stdout } = await runCreateProperty(TEST_PROPERTY.bankAccountNo);

    const { propertyId, propertyCode, apiKey } = JSON.parse(stdout);
    expect(await findPropertyByCode(database, propertyCode)).toMatchObject({
      ...TEST_PROPERTY,
      id: propertyId,
    });
    expect(await findPropertyId(apiKey)).toBe(propertyId);
  });

  it('names an invalid option on stderr', async () => {
    expect(await runCreateProperty('12')).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(/^.*--bank-account-no.*Must have 6 to 20 digits.*\n$/),
    });
  });
});

describe('rotate-api-key', () => {
  it('replaces the key', async () => {
    const { propertyId, apiKey: previousApiKey } = await createProperty(database, TEST_PROPERTY, new Date());

    const { stdout } = await runCli('rotate-api-key', '--property-id', propertyId);

    expect(await findPropertyId(JSON.parse(stdout).apiKey)).toBe(propertyId);
    expect(await findPropertyId(previousApiKey)).toBeUndefined();
  });

  it('reports an unknown property in one line', async () => {
    const propertyId = randomUUID();

    const result = await runCli('rotate-api-key', '--property-id', propertyId);

    expect(result).toEqual({ exitCode: 1, stdout: '', stderr: `Property ${propertyId} does not exist.\n` });
  });
});
