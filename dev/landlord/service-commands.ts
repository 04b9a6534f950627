import type { CreateAnnouncementBody } from '@hongdee/contract/schemas/announcement';
import type { UpdateRepairBody } from '@hongdee/contract/schemas/repair';
import { type Command, Option } from 'commander';

import { createPackageImage } from '../fixtures/illustrations';

import { listOpenRepairs, selectCandidate, selectTenancy, UsageError } from './candidates';
import type { CommandContext } from './command-context';

const LANDLORD_REPAIR_STATUSES = ['acknowledged', 'in_progress', 'done', 'cancelled'];

/** Reads `2027-01-09 09:00` as Bangkok time, and leaves any other form for the API to check. */
function expandTimestamp(input: string): string {
  return input.replace(/^(\d{4}-\d\d-\d\d)[ T](\d\d:\d\d)$/, '$1T$2:00+07:00');
}

export function addServiceCommands(program: Command, { client, printLine }: CommandContext): void {
  program
    .command('update-repair [room]')
    .description('set the status of an open repair, or add a note')
    .addOption(new Option('--status <status>').choices(LANDLORD_REPAIR_STATUSES))
    .option('--note <text>', 'shown to the tenant')
    .action(async (target: string | undefined, options: UpdateRepairBody) => {
      if (!options.status && !options.note) throw new UsageError('Pass --status, --note or both.');
      const { id, roomNumber } = selectCandidate(await listOpenRepairs(client), 'open repair', target);
      const { category, status } = await client.updateRepair(id, options);
      printLine(`Updated the ${category} repair of room ${roomNumber}; its status is ${status}.`);
    });

  program
    .command('add-package [room]')
    .description('record an arrived package, with a drawn photo')
    .option('--carrier <name>', 'who delivered it', 'ไปรษณีย์ไทย')
    .action(async (target: string | undefined, { carrier }: { carrier: string }) => {
      const { id: tenancyId, roomNumber } = await selectTenancy(client, 'approved', target);
      const photoKey = await client.uploadMedia('package', await createPackageImage(roomNumber));
      await client.createPackage({ tenancyId, carrier, photoKey });
      printLine(`Added a package for room ${roomNumber}.`);
    });

  program
    .command('announce <title> <body>')
    .description('post an announcement')
    .option('--pinned', 'keep it at the top')
    .option('--starts-at <time>', 'start of the event, as "YYYY-MM-DD HH:mm" in Bangkok', expandTimestamp)
    .option('--ends-at <time>', 'end of the event', expandTimestamp)
    .action(async (title: string, body: string, options: Omit<CreateAnnouncementBody, 'title' | 'body'>) => {
      const announcement = await client.createAnnouncement({ title, body, ...options });
      printLine(`Posted "${announcement.title}".`);
    });
}
