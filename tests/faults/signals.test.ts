import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { WAIT_OPTIONS } from '../support/production-server';
import {
  buildBill,
  listPushes,
  submitRegistration,
  waitForVerificationCode,
} from '../support/tenant-fixtures';

import { startCluster } from './cluster';
import { definePaymentWorkloadTests } from './payment-workload';

/** The server ignores a repeated signal, so its arrival cannot be observed. */
const SIGNAL_FORWARDING_DELAY_MS = 1000;

const cluster = await startCluster();
const { instances, proxies } = cluster;
afterEach(cluster.endOutages);
afterAll(cluster.stop);

/** Resolves once a worker has claimed every row of the outbox `table`. */
function waitUntilClaimed(table) {
  const unclaimedQuery = cluster.database.selectFrom(table).select('id').where('attemptCount', '=', 0);
  return vi.waitUntil(async () => (await unclaimedQuery.execute()).length === 0, WAIT_OPTIONS);
}

describe('20 SIGKILLs of one instance during writes', () => {
  definePaymentWorkloadTests(cluster, { faultCount: 20, injectFault: () => cluster.replaceInstance(0) });
});

describe('SIGKILL of both instances during deliveries', () => {
  it('delivers the e-mail and the push that the killed workers had claimed', async () => {
    const tenant = await cluster.createTenant();
    await expect.poll(() => listPushes(cluster.gateway, tenant), WAIT_OPTIONS).not.toEqual([]);
    proxies.smtp.startOutage('unresponsive');
    proxies.gateway.startOutage('unresponsive');
    const { email } = await submitRegistration(instances[0].apiUrl);
    const bill = await tenant.managementClient.issueBill(buildBill(tenant));
    await Promise.all([waitUntilClaimed('email_outbox'), waitUntilClaimed('push_outbox')]);

    await Promise.all([cluster.replaceInstance(0), cluster.replaceInstance(1)]);
    await cluster.endOutages();

    expect(await waitForVerificationCode(cluster.smtpListener, email)).toHaveLength(6);
    await expect
      .poll(() => listPushes(cluster.gateway, tenant), WAIT_OPTIONS)
      .toContainEqual({ type: 'bill_issued', resourceId: bill.id });
  });
});

describe('SIGTERM to both npm and the server, as systemd sends it', () => {
  it('finishes a write in flight, then exits with status 0', async () => {
    onTestFinished(() => cluster.replaceInstance(0));
    const [instance] = instances;
    const tenant = await cluster.createTenant();
    const requestLogged = instance.waitForLog(/"method":"PATCH"/);
    const pendingRequest = request(`${instance.apiUrl}/me`, {
      method: 'PATCH',
      headers: { Authorization: `Bearer ${tenant.accessToken}`, 'Content-Type': 'application/json' },
    });
    const responseReceived = once(pendingRequest, 'response');
    pendingRequest.flushHeaders();
    await requestLogged;

    instance.signalServer('SIGTERM');
    await instance.waitForLog(/Shutting down/);
    instance.npmProcess.kill('SIGTERM');
    await setTimeout(SIGNAL_FORWARDING_DELAY_MS);
    pendingRequest.end(JSON.stringify({ locale: 'en' }));

    const [response] = await responseReceived;
    expect(response.resume().statusCode).toBe(200);
    expect(await instance.exitCode).toBe(0);
    expect(await cluster.createClients(1, tenant).tenantClient.getUser()).toMatchObject({ locale: 'en' });
  });
});
