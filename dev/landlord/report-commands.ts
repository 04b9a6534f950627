import { formatDateTime } from '@hongdee/contract/date-format';
import type { ManagementEvent } from '@hongdee/contract/schemas/event';
import type { Command } from 'commander';

import {
  getShortId,
  listAllItems,
  listOpenRepairs,
  listSubmittedSlips,
  listTenancies,
  listUnpaidBills,
} from './candidates';
import type { CommandContext } from './command-context';

export function addReportCommands(program: Command, { client, printLine }: CommandContext): void {
  program
    .command('list')
    .description('list room requests, tenants, unpaid bills, submitted slips and open repairs')
    .action(async () => {
      const sections = {
        'Room requests': await listTenancies(client, 'pending'),
        Tenants: await listTenancies(client, 'approved'),
        'Unpaid bills': await listUnpaidBills(client),
        'Submitted slips': await listSubmittedSlips(client),
        'Open repairs': await listOpenRepairs(client),
      };
      for (const [title, items] of Object.entries(sections)) {
        printLine(`${title} (${items.length})`);
        for (const item of items)
          printLine(`  ${getShortId(item)}  room ${item.roomNumber}  ${item.summary}`);
      }
    });

  program
    .command('events')
    .description('print what tenants did, oldest first, in Bangkok time')
    .option('--after <sequence>', 'skip the events up to this sequence number', '0')
    .action(async ({ after }: { after: string }) => {
      const events = await listAllItems<ManagementEvent>(client, '/events', { afterSequence: after });
      for (const { sequence, createdAt, type, resourceId } of events) {
        printLine(`${sequence}\t${formatDateTime(createdAt, 'en')}\t${type}\t${resourceId}`);
      }
    });
}
