import { randomBytes } from 'node:crypto';

import { ManagementClient } from '@hongdee/dev/clients/management-client';
import { TenantClient } from '@hongdee/dev/clients/tenant-client';
import { createTemporaryDatabase } from '@hongdee/dev/database';
import { createConnectionPool, createDatabase } from '@hongdee/server/database/connection';
import { startMockGateway } from '@hongdee/server/testing/mock-gateway';
import { startSeaweedFs } from '@hongdee/server/testing/seaweedfs';
import { startSmtpListener } from '@hongdee/server/testing/smtp-listener';

import { createPropertyWithCli, type Instance, startInstance } from '../support/production-server';
import { startTcpProxy } from '../support/tcp-proxy';
import { createTenant, type Tenant } from '../support/tenant-fixtures';

const INSTANCE_COUNT = 2;

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Starts two production instances on one database and one bucket, with a proxy before each dependency. */
export async function startCluster() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const property = await createPropertyWithCli(databaseUrl);
  const { s3Options, stopSeaweedFs } = await startSeaweedFs();
  const database = createDatabase(createConnectionPool(databaseUrl));
  const smtpListener = await startSmtpListener();
  const gateway = await startMockGateway();
  const proxies = {
    mysql: await startTcpProxy(databaseUrl),
    storage: await startTcpProxy(s3Options.endpoint),
    smtp: await startTcpProxy(smtpListener.url),
    gateway: await startTcpProxy(gateway.url),
  };
  const environment = {
    DATABASE_URL: proxies.mysql.url,
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: proxies.smtp.url,
    MAIL_FROM: 'no-reply@example.com',
    PUSH_GATEWAY_URL: proxies.gateway.url,
    S3_ENDPOINT: proxies.storage.url,
    S3_BUCKET: s3Options.bucket,
    S3_REGION: s3Options.region,
    S3_ACCESS_KEY_ID: s3Options.accessKeyId,
    S3_SECRET_ACCESS_KEY: s3Options.secretAccessKey,
  };
  const instances: Instance[] = [];

  async function stopCluster() {
    await Promise.all(instances.map((instance) => instance.kill()));
    for (const proxy of Object.values(proxies)) proxy.stop();
    await Promise.all([stopSeaweedFs(), smtpListener.stop(), gateway.stop(), database.destroy()]);
    await dropDatabase();
  }

  try {
    while (instances.length < INSTANCE_COUNT) instances.push(await startInstance(environment));
  } catch (error) {
    await stopCluster();
    throw error;
  }

  return {
    instances,
    proxies,
    smtpListener,
    gateway,
    /** Bypasses the proxy. */
    database,

    /** The tenant's own clients call the first instance. */
    createTenant: () => createTenant(instances[0].apiUrl, { smtpListener, property }),

    createClients(instanceIndex: number, { accessToken }: Tenant) {
      const { apiUrl } = instances[instanceIndex];
      return {
        tenantClient: new TenantClient(apiUrl, () => accessToken),
        managementClient: new ManagementClient(apiUrl, property.apiKey),
      };
    },

    /** Sends SIGKILL at once, unless the instance has exited, and starts its replacement. */
    async replaceInstance(instanceIndex: number) {
      await instances[instanceIndex].kill();
      instances[instanceIndex] = await startInstance(environment);
    },

    async endOutages() {
      await Promise.all(Object.values(proxies).map((proxy) => proxy.endOutage()));
    },

    stop: stopCluster,
  };
}
