// Pays bills while a fault interrupts the writes, and checks what the server has stored afterwards.
import { randomUUID } from 'node:crypto';

import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import pRetry from 'p-retry';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';

import { WAIT_OPTIONS } from '../support/production-server';
import { buildBill, listPushes, type Tenant } from '../support/tenant-fixtures';

import type { Cluster } from './cluster';

/** The instance that each tenant calls first. The first instance gets 24 writes in a round. */
const INSTANCE_INDEXES = [0, 0, 0, 0, 0, 0, 1, 1];
const RETRY_OPTIONS = { retries: Infinity, factor: 1, minTimeout: 50, maxRetryTime: WAIT_OPTIONS.timeout };

interface WorkloadOptions {
  /** At most 20, so that each fault finds writes in flight. */
  faultCount: number;
  /** Starts the fault synchronously, and resolves when it is over. */
  injectFault: () => Promise<void>;
}

/** Sends four writes. Like the app, it repeats one with the same id after a network error or a 503. */
async function payBill(
  cluster: Cluster,
  tenant: Tenant,
  { ageInMonths, instanceIndex, onSuccess, onFailure },
) {
  async function sendWrite(write) {
    // Each retry goes to the other instance, as it would behind a load balancer.
    const sendAttempt = (attemptNumber) =>
      write(cluster.createClients((instanceIndex + attemptNumber - 1) % cluster.instances.length, tenant));
    const result = await pRetry(sendAttempt, {
      ...RETRY_OPTIONS,
      onFailedAttempt: onFailure,
      shouldRetry: ({ error }) => error.isAxiosError === true || error.status === 503,
    });
    onSuccess(instanceIndex);
    return result;
  }

  const billBody = buildBill(tenant, ageInMonths);
  const bill = await sendWrite(({ managementClient }) => managementClient.issueBill(billBody));
  const imageKey = await sendWrite(({ tenantClient }) => tenantClient.uploadMedia('slip', SAMPLE_IMAGE));
  const slipBody = { id: randomUUID(), imageKey };
  const slip = await sendWrite(({ tenantClient }) => tenantClient.submitSlip(bill.id, slipBody));
  await sendWrite(({ managementClient }) => managementClient.acceptSlip(slip.id));
  return { tenant, billId: bill.id, slipId: slip.id, imageKey };
}

/** In each round, all tenants pay a bill at once. The fault of round N follows the first instance's Nth write. */
async function runRounds(cluster: Cluster, tenants: Tenant[], { faultCount, injectFault }: WorkloadOptions) {
  const payments = [];
  let failedAttemptCount = 0;
  const onFailure = () => void failedAttemptCount++;

  for (let roundNumber = 1; roundNumber <= faultCount; roundNumber++) {
    let writeCount = 0;
    let fault: Promise<void> | undefined;
    const onSuccess = (instanceIndex) => {
      if (instanceIndex === 0 && ++writeCount === roundNumber) fault = injectFault();
    };
    const ageInMonths = faultCount - roundNumber;
    const roundPayments = tenants.map((tenant, index) =>
      payBill(cluster, tenant, { ageInMonths, instanceIndex: INSTANCE_INDEXES[index], onSuccess, onFailure }),
    );
    payments.push(...(await Promise.all(roundPayments).finally(() => fault)));
  }
  return { payments, failedAttemptCount };
}

function formatNotifications(notifications) {
  return notifications.map(({ type, resourceId }) => `${type} ${resourceId}`).sort();
}

function decodePixels(image: Buffer) {
  return sharp(image).raw().toBuffer();
}

/** Runs the workload once, and defines a test for each guarantee. */
export function definePaymentWorkloadTests(cluster: Cluster, options: WorkloadOptions) {
  let tenants: Tenant[];
  let payments: Awaited<ReturnType<typeof payBill>>[];
  let failedAttemptCount: number;

  function createTenantClient(tenant: Tenant) {
    return cluster.createClients(0, tenant).tenantClient;
  }

  function listExpectedNotifications(tenant: Tenant) {
    const billIds = payments.filter((payment) => payment.tenant === tenant).map(({ billId }) => billId);
    return formatNotifications([
      { type: 'tenancy_approved', resourceId: tenant.tenancyId },
      ...billIds.map((resourceId) => ({ type: 'bill_issued', resourceId })),
      ...billIds.map((resourceId) => ({ type: 'payment_confirmed', resourceId })),
    ]);
  }

  beforeAll(async () => {
    tenants = await Promise.all(INSTANCE_INDEXES.map(() => cluster.createTenant()));
    ({ payments, failedAttemptCount } = await runRounds(cluster, tenants, options));
  }, 600_000);

  it('interrupts writes', () => {
    expect(failedAttemptCount).toBeGreaterThanOrEqual(options.faultCount);
  });

  it('keeps every acknowledged bill, slip and payment, once', async () => {
    for (const { tenant, billId, slipId, imageKey } of payments) {
      expect(await createTenantClient(tenant).getBill(billId)).toMatchObject({
        status: 'paid',
        slips: [{ id: slipId, imageKey, state: 'accepted' }],
        receipt: { amount: '5654.00' },
      });
    }
  });

  it('serves the image of every acknowledged slip', async () => {
    const expectedPixels = await decodePixels(SAMPLE_IMAGE);

    for (const { tenant, imageKey } of payments) {
      const { content } = await createTenantClient(tenant).downloadMedia(imageKey);
      expect(await decodePixels(content)).toEqual(expectedPixels);
    }
  });

  it('issues one receipt per bill, with consecutive numbers', async () => {
    const receipts = await cluster.database
      .selectFrom('receipts')
      .select('number')
      .orderBy('number')
      .execute();

    expect(receipts).toEqual(
      payments.map((_, index) => ({ number: `HD-${String(index + 1).padStart(6, '0')}` })),
    );
  });

  it('records one event per slip', async () => {
    const events = await cluster.database
      .selectFrom('events')
      .select('resourceId')
      .where('type', '=', 'slip_submitted')
      .execute();

    expect(events.map(({ resourceId }) => resourceId).sort()).toEqual(
      payments.map(({ slipId }) => slipId).sort(),
    );
  });

  it('creates each inbox entry exactly once', async () => {
    for (const tenant of tenants) {
      const { items } = await createTenantClient(tenant).listNotifications({ limit: 100 });
      expect(formatNotifications(items)).toEqual(listExpectedNotifications(tenant));
    }
  });

  it('delivers each push at least once', async () => {
    for (const tenant of tenants) {
      await expect
        .poll(() => new Set(formatNotifications(listPushes(cluster.gateway, tenant))), WAIT_OPTIONS)
        .toEqual(new Set(listExpectedNotifications(tenant)));
    }
  });
}
