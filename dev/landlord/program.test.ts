import {
  createApprovedTenant,
  createLandlord,
  createPendingTenant,
  createSubmittedSlip,
  createUnpaidBill,
} from '@hongdee/server/testing/fixtures';
import { clock } from '@hongdee/server/testing/test-server';
import { describe, expect, it } from 'vitest';

import { buildLandlordProgram } from './program';

async function runCommand({ managementClient }, ...args) {
  const lines = [];
  const program = buildLandlordProgram({
    client: managementClient,
    clock,
    printLine: (line) => lines.push(line),
  });
  await program.parseAsync(args, { from: 'user' });
  return lines.join('\n');
}

async function getTenancy({ tenantClient }) {
  return (await tenantClient.getUser()).tenancy;
}

async function createTwoRequests() {
  const { landlord } = await createPendingTenant();
  return createPendingTenant({ landlord, roomNumber: '101' });
}

describe('target selection', () => {
  it('defaults to the only candidate', async () => {
    const tenant = await createPendingTenant();

    await runCommand(tenant, 'approve');

    expect(await getTenancy(tenant)).toMatchObject({ status: 'approved' });
  });

  it.each(['101', '๑๐๑'])('selects by the room number %s', async (roomNumber) => {
    const tenant = await createTwoRequests();

    await runCommand(tenant, 'approve', roomNumber);

    expect(await getTenancy(tenant)).toMatchObject({ status: 'approved' });
  });

  it('selects by the id that "list" prints', async () => {
    const tenant = await createTwoRequests();
    const [, shortId] = (await runCommand(tenant, 'list')).match(/(\w+) +room 101/);

    await runCommand(tenant, 'approve', shortId);

    expect(await getTenancy(tenant)).toMatchObject({ status: 'approved' });
  });

  it('names the candidates when there are several', async () => {
    await expect(runCommand(await createTwoRequests(), 'approve')).rejects.toThrow(
      /^More than one pending tenancy.*room 101/,
    );
  });

  it('refuses a room that matches no candidate', async () => {
    await expect(runCommand(await createPendingTenant(), 'approve', '999')).rejects.toThrow(
      'No pending tenancy matches "999"',
    );
  });

  it('says when there is no candidate', async () => {
    await expect(runCommand(await createLandlord(), 'accept-slip')).rejects.toThrow(
      'There is no submitted slip.',
    );
  });
});

describe('tenancies', () => {
  it('rejects a request with the reason', async () => {
    const tenant = await createPendingTenant();

    await runCommand(tenant, 'reject', '--reason', 'wrong room');

    expect(await getTenancy(tenant)).toMatchObject({ status: 'rejected', rejectReason: 'wrong room' });
  });

  it('ends a tenancy with an unpaid bill when that is allowed', async () => {
    const tenant = await createUnpaidBill();

    await runCommand(tenant, 'end-tenancy', '204', '--allow-unpaid-bills');

    expect(await getTenancy(tenant)).toMatchObject({ status: 'ended' });
  });
});

describe('bills', () => {
  it('issues a first bill for the current month', async () => {
    const output = await runCommand(await createApprovedTenant(), 'issue-bill');

    expect(output).toBe('Issued bill 2027-01 to room 204: ฿5,654.00, due 2027-01-12.');
  });

  it('continues the period and the readings of the last bill', async () => {
    const tenant = await createUnpaidBill();
    await runCommand(tenant, 'issue-bill');

    await runCommand(tenant, 'issue-bill', '--water', '10.5');

    const [{ period, lines }] = (await tenant.tenantClient.listBills()).items;
    expect([period, Number(lines[1].meterPrev), Number(lines[1].meterCurr)]).toEqual(['2027-03', 150, 160.5]);
  });

  it('pays the bill of an accepted slip', async () => {
    const tenant = await createSubmittedSlip();

    await runCommand(tenant, 'accept-slip');

    expect(await tenant.tenantClient.getBill(tenant.bill.id)).toMatchObject({ status: 'paid' });
  });

  it('lowers the amount due by the received amount of a rejected slip', async () => {
    const output = await runCommand(await createSubmittedSlip(), 'reject-slip', '--received-amount', '5,000');

    expect(output).toBe('Rejected the slip. Room 204 owes ฿654.00 on bill 2027-01.');
  });
});

describe('services', () => {
  it('sets the status and a note of a repair', async () => {
    const tenant = await createApprovedTenant();
    const { id } = await tenant.tenantClient.submitRepair({
      category: 'other',
      description: 'ลูกบิดประตูห้องหลวม',
    });

    await runCommand(tenant, 'update-repair', '--status', 'done', '--note', 'Replaced');

    expect(await tenant.tenantClient.getRepair(id)).toMatchObject({
      status: 'done',
      notes: [{ text: 'Replaced' }],
    });
  });

  it('adds a package with a photo', async () => {
    const tenant = await createApprovedTenant();

    await runCommand(tenant, 'add-package', '--carrier', 'Flash');

    expect((await tenant.tenantClient.listPackages()).items).toMatchObject([
      { carrier: 'Flash', photoKey: expect.any(String) },
    ]);
  });

  it("reads an announcement's time as Bangkok time", async () => {
    const tenant = await createApprovedTenant();

    await runCommand(tenant, 'announce', 'Water off', 'Tank cleaning', '--starts-at', '2027-01-09 09:00');

    expect((await tenant.tenantClient.listAnnouncements()).items).toMatchObject([
      { title: 'Water off', startsAt: '2027-01-09T02:00:00.000Z' },
    ]);
  });

  it.each([
    ['contract', 'active', '2027-12-31'],
    ['renewal', 'pending', '2028-02-29'],
    ['move_out', 'pending', '2027-02-28'],
  ])('issues a %s document with default terms', async (kind, status, endDate) => {
    const tenant = await createApprovedTenant();

    await runCommand(tenant, 'issue-lease', '--kind', kind);

    expect((await tenant.tenantClient.listLeaseDocuments()).items).toMatchObject([
      { kind, status, endDate, fileKey: expect.stringMatching(/\.pdf$/) },
    ]);
  });
});

it('prints the events after a sequence number', async () => {
  const tenant = await createSubmittedSlip();

  expect(await runCommand(tenant, 'events', '--after', '1')).toBe(
    `2\t5 Jan 2027 10:00\tslip_submitted\t${tenant.slip.id}`,
  );
});
