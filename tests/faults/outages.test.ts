import { setTimeout } from 'node:timers/promises';

import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { countOutcomes } from '@hongdee/server/testing/concurrent-requests';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import { WAIT_OPTIONS } from '../support/production-server';
import { OUTAGE_KINDS } from '../support/tcp-proxy';
import {
  buildBill,
  listPushes,
  submitRegistration,
  waitForVerificationCode,
} from '../support/tenant-fixtures';

import { startCluster } from './cluster';
import { definePaymentWorkloadTests } from './payment-workload';

/** The app's timeout for an ordinary request. */
const MAX_FAILURE_DELAY_MS = 15_000;
/** With three routes, it exceeds the connection pool several times. */
const REQUEST_COUNT_PER_ROUTE = 60;

const cluster = await startCluster();
const { instances, proxies } = cluster;
afterEach(cluster.endOutages);
afterAll(cluster.stop);

function createClientsPerInstance(tenant) {
  return instances.map((_, instanceIndex) => cluster.createClients(instanceIndex, tenant));
}

async function expectUnavailable(requests: Promise<unknown>[]) {
  const startTime = performance.now();
  expect(await countOutcomes(requests)).toEqual({ SERVICE_UNAVAILABLE: requests.length });
  expect(performance.now() - startTime).toBeLessThan(MAX_FAILURE_DELAY_MS);
}

/** Resolves once either instance logs `pattern` after the call. */
function waitForWorkerLog(pattern: RegExp) {
  return Promise.any(instances.map((instance) => instance.waitForLog(pattern)));
}

describe('20 short MySQL outages during writes', () => {
  async function injectFault() {
    proxies.mysql.startOutage('refusing');
    await setTimeout(100);
    await proxies.mysql.endOutage();
  }

  definePaymentWorkloadTests(cluster, { faultCount: 20, injectFault });
});

describe.each(OUTAGE_KINDS)('a dependency that is %s', (outageKind) => {
  it('MySQL: both instances reply 503 in time, and accept a slip afterwards', async () => {
    const tenant = await cluster.createTenant();
    const bill = await tenant.managementClient.issueBill(buildBill(tenant));
    const clients = createClientsPerInstance(tenant);
    // The login's first statement is the rate limiter's.
    const sendRequests = ({ tenantClient }) => [
      tenantClient.get('/health'),
      tenantClient.submitSlip(bill.id),
      tenantClient.post('/auth/login', { email: 'tenant@example.com', password: 'test-password' }),
    ];

    proxies.mysql.startOutage(outageKind);
    await expectUnavailable(
      Array.from({ length: REQUEST_COUNT_PER_ROUTE }).flatMap(() => clients.flatMap(sendRequests)),
    );
    await proxies.mysql.endOutage();

    for (const { tenantClient } of clients) {
      const slip = await vi.waitFor(() => tenantClient.submitSlip(bill.id), WAIT_OPTIONS);
      expect(slip).toMatchObject({ state: 'submitted' });
    }
  });

  it('storage: only media requests get 503, in time, and succeed afterwards', async () => {
    const tenant = await cluster.createTenant();
    const imageKey = await tenant.tenantClient.uploadMedia('slip', SAMPLE_IMAGE);
    const sendMediaRequests = () =>
      createClientsPerInstance(tenant).flatMap(({ tenantClient }) => [
        tenantClient.uploadMedia('slip', SAMPLE_IMAGE),
        tenantClient.downloadMedia(imageKey),
      ]);

    proxies.storage.startOutage(outageKind);
    await expectUnavailable(sendMediaRequests());
    expect(await tenant.managementClient.issueBill(buildBill(tenant))).toMatchObject({ status: 'unpaid' });
    await proxies.storage.endOutage();

    await expect.poll(() => countOutcomes(sendMediaRequests()), WAIT_OPTIONS).toEqual({ succeeded: 4 });
  });

  it('SMTP: a registration succeeds, and its code arrives afterwards', async () => {
    proxies.smtp.startOutage(outageKind);
    const failureLogged = waitForWorkerLog(/E-mail \d+ was not sent/);
    const { email } = await submitRegistration(instances[0].apiUrl);
    await failureLogged;
    await proxies.smtp.endOutage();

    expect(await waitForVerificationCode(cluster.smtpListener, email)).toHaveLength(6);
  });

  it('push gateway: a bill is issued, and its push arrives afterwards', async () => {
    const tenant = await cluster.createTenant();
    const outboxQuery = cluster.database.selectFrom('push_outbox').select('id');
    await expect.poll(() => outboxQuery.execute(), WAIT_OPTIONS).toEqual([]);

    proxies.gateway.startOutage(outageKind);
    const failureLogged = waitForWorkerLog(/"table":"push_outbox"/);
    const bill = await tenant.managementClient.issueBill(buildBill(tenant));
    await failureLogged;
    await proxies.gateway.endOutage();

    await expect
      .poll(() => listPushes(cluster.gateway, tenant), WAIT_OPTIONS)
      .toContainEqual({ type: 'bill_issued', resourceId: bill.id });
  });
});
