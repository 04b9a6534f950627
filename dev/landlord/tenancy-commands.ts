import type { Command } from 'commander';

import { selectTenancy } from './candidates';
import type { CommandContext } from './command-context';

export function addTenancyCommands(program: Command, { client, printLine }: CommandContext): void {
  program
    .command('approve [room]')
    .description('approve a room request')
    .action(async (target?: string) => {
      const { id, roomNumber, summary } = await selectTenancy(client, 'pending', target);
      await client.approveTenancy(id);
      printLine(`Approved ${summary} for room ${roomNumber}.`);
    });

  program
    .command('reject [room]')
    .description('reject a room request')
    .option('--reason <text>', 'shown to the tenant', 'ไม่พบชื่อของคุณในสัญญาเช่าห้องนี้')
    .action(async (target: string | undefined, options: { reason: string }) => {
      const { id, roomNumber, summary } = await selectTenancy(client, 'pending', target);
      await client.rejectTenancy(id, options);
      printLine(`Rejected ${summary} for room ${roomNumber}.`);
    });

  program
    .command('end-tenancy <room>')
    .description('end a tenancy, which cannot be undone')
    .option('--allow-unpaid-bills', 'end it even if bills are unpaid')
    .action(async (target: string, options: { allowUnpaidBills?: boolean }) => {
      const { id, roomNumber, summary } = await selectTenancy(client, 'approved', target);
      await client.endTenancy(id, options);
      printLine(`Ended the tenancy of ${summary} in room ${roomNumber}.`);
    });
}
