// Finds the resource that a command acts on, so that nobody has to paste a UUID.
import { convertThaiDigits } from '@hongdee/contract/input';
import { MAX_PAGE_SIZE } from '@hongdee/contract/limits';
import { formatBaht } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { Page } from '@hongdee/contract/schemas/common';
import type { Repair } from '@hongdee/contract/schemas/repair';
import type { ManagedTenancy, TenancyStatus } from '@hongdee/contract/schemas/tenancy';

import type { QueryParameters } from '../clients/api-client';
import type { ManagementClient } from '../clients/management-client';

const SHORT_ID_LENGTH = 6;

/** A mistake in the command line. Its message says how to correct it. */
export class UsageError extends Error {}

export interface Candidate {
  id: string;
  roomNumber: string;
  summary: string;
}

/** Takes the end of the id, because time-ordered ids start alike. */
export function getShortId({ id }: Candidate): string {
  return id.slice(-SHORT_ID_LENGTH);
}

export async function listAllItems<Item>(
  client: ManagementClient,
  url: string,
  query?: QueryParameters,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await client.get(url, { ...query, cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export async function listTenancies(client: ManagementClient, status: TenancyStatus): Promise<Candidate[]> {
  const tenancies = await listAllItems<ManagedTenancy>(client, '/tenancies', { status });
  return tenancies.map(({ id, room, tenant }) => ({
    id,
    roomNumber: room.number,
    summary: tenant?.email ?? 'deleted account',
  }));
}

function describeBill({ period, amountDue, dueDate }: Bill): string {
  return `bill ${period}, ${formatBaht(amountDue)} due ${dueDate}`;
}

export async function listUnpaidBills(client: ManagementClient): Promise<Candidate[]> {
  const bills = await listAllItems<Bill>(client, '/bills', { isPaid: false });
  return bills.map((bill) => ({ ...bill, summary: `${describeBill(bill)}, ${bill.status}` }));
}

export async function listSubmittedSlips(client: ManagementClient): Promise<Candidate[]> {
  const bills = await listAllItems<Bill>(client, '/bills', { status: 'slip_submitted' });
  return bills.flatMap((bill) =>
    bill.slips
      .filter(({ state }) => state === 'submitted')
      .map(({ id }) => ({ id, roomNumber: bill.roomNumber, summary: describeBill(bill) })),
  );
}

export async function listOpenRepairs(client: ManagementClient): Promise<Candidate[]> {
  const repairs = await listAllItems<Repair>(client, '/repairs');
  return Promise.all(
    repairs
      .filter(({ status }) => status !== 'done' && status !== 'cancelled')
      .map(async ({ id, tenancyId, category, status }) => {
        const { room } = await client.getTenancy(tenancyId);
        return { id, roomNumber: room.number, summary: `${category}, ${status}` };
      }),
  );
}

function formatChoices(candidates: Candidate[]): string {
  return candidates
    .map((item) => `${getShortId(item)} (room ${item.roomNumber}, ${item.summary})`)
    .join('; ');
}

/** `target` is a room number, a short id or an id. Without it, the only candidate is selected. */
export function selectCandidate(candidates: Candidate[], description: string, target?: string): Candidate {
  if (candidates.length === 0) throw new UsageError(`There is no ${description}.`);

  const key = target && convertThaiDigits(target).trim();
  const matches = candidates.filter(
    (item) => key === undefined || [item.roomNumber, getShortId(item), item.id].includes(key),
  );
  const [match] = matches;
  if (!match)
    throw new UsageError(`No ${description} matches "${target}". Choose from: ${formatChoices(candidates)}.`);
  if (matches.length > 1) {
    throw new UsageError(
      `More than one ${description} matches. Pass a room number or id: ${formatChoices(matches)}.`,
    );
  }
  return match;
}

export async function selectTenancy(
  client: ManagementClient,
  status: TenancyStatus,
  target?: string,
): Promise<Candidate> {
  return selectCandidate(await listTenancies(client, status), `${status} tenancy`, target);
}
