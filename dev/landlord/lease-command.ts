import { addDaysToDate, getBangkokDate } from '@hongdee/contract/dates';
import {
  type CreateLeaseDocumentBody,
  createLeaseDocumentSchema,
  type LeaseKind,
} from '@hongdee/contract/schemas/lease';
import { type Command, Option } from 'commander';

import { createLeasePdf } from '../fixtures/illustrations';
import { DEPOSIT, MONTHLY_RENT } from '../fixtures/monthly-charges';
import { getMonthEndDate, getMonthStartDate } from '../fixtures/sample/sample-context';

import { selectTenancy, UsageError } from './candidates';
import type { CommandContext } from './command-context';

const RESPONSE_TERM_DAYS = 14;
const LEASE_KINDS = createLeaseDocumentSchema.shape.kind.options;

type LeaseOptions = Omit<CreateLeaseDocumentBody, 'tenancyId'>;

function getDefaultTerms(kind: LeaseKind, now: Date): Partial<LeaseOptions> {
  const amounts = { monthlyRent: MONTHLY_RENT, deposit: DEPOSIT };
  const respondBy = addDaysToDate(getBangkokDate(now), RESPONSE_TERM_DAYS);
  switch (kind) {
    case 'contract':
      return { ...amounts, startDate: getMonthStartDate(now, 0), endDate: getMonthEndDate(now, 11) };
    case 'renewal':
      return {
        ...amounts,
        startDate: getMonthStartDate(now, 2),
        endDate: getMonthEndDate(now, 13),
        respondBy,
      };
    case 'move_out':
      return { endDate: getMonthEndDate(now, 1), respondBy };
  }
}

export function addLeaseCommand(program: Command, { client, clock, printLine }: CommandContext): void {
  program
    .command('issue-lease [room]')
    .description('issue a contract, renewal or move-out notice, with a drawn PDF')
    .addOption(new Option('--kind <kind>').choices(LEASE_KINDS).default('contract'))
    .option('--start-date <YYYY-MM-DD>', 'default: the 1st of this month; for a renewal, two months later')
    .option(
      '--end-date <YYYY-MM-DD>',
      'default: a year from the default start; for a move-out, the end of next month',
    )
    .option('--monthly-rent <baht>', `default: ${MONTHLY_RENT}`)
    .option('--deposit <baht>', `default: ${DEPOSIT}`)
    .option('--respond-by <YYYY-MM-DD>', `default: in ${RESPONSE_TERM_DAYS} days, except for a contract`)
    .action(async (target: string | undefined, options: LeaseOptions) => {
      const { id: tenancyId, roomNumber } = await selectTenancy(client, 'approved', target);
      // Parsed here, because the PDF shows the terms before the API has checked them.
      const { data: terms, error } = createLeaseDocumentSchema.safeParse({
        ...getDefaultTerms(options.kind, clock.now()),
        ...options,
        tenancyId,
      });
      if (error) {
        throw new UsageError(
          error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join(' '),
        );
      }

      const fileKey = await client.uploadMedia('lease', await createLeasePdf(terms, roomNumber));
      await client.createLeaseDocument({ ...terms, fileKey });
      printLine(`Issued a ${terms.kind} document to room ${roomNumber}.`);
    });
}
