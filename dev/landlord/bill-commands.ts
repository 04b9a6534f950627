import { addDaysToDate, addMonthsToPeriod, getBangkokDate, getBangkokPeriod } from '@hongdee/contract/dates';
import { parseDecimal } from '@hongdee/contract/input';
import { MAX_METER_READING } from '@hongdee/contract/limits';
import { formatBaht } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import { type Command, InvalidArgumentError } from 'commander';

import { buildMonthlyLines, type MeterValues } from '../fixtures/monthly-charges';

import { type Candidate, listSubmittedSlips, selectCandidate, selectTenancy } from './candidates';
import type { CommandContext } from './command-context';

const PAYMENT_TERM_DAYS = 7;

interface IssueBillOptions extends MeterValues {
  period?: string;
  dueDate?: string;
}

function parseUnits(input: string): string {
  const { value } = parseDecimal(input, { decimalPlaces: 3, maxValue: MAX_METER_READING });
  if (value && !value.startsWith('-')) return value;
  throw new InvalidArgumentError('Must be a non-negative number with at most 3 decimal places.');
}

function getFinalReading(bill: Bill | undefined, kind: keyof MeterValues): string {
  return bill?.lines.findLast((line) => line.kind === kind)?.meterCurr ?? '0';
}

export function addBillCommands(program: Command, { client, clock, printLine }: CommandContext): void {
  async function selectSlip(target?: string): Promise<Candidate> {
    return selectCandidate(await listSubmittedSlips(client), 'submitted slip', target);
  }

  program
    .command('issue-bill [room]')
    .description('issue the next bill, continuing the last meter readings')
    .option('--water <units>', 'units of water used', parseUnits, '15')
    .option('--electricity <units>', 'units of electricity used', parseUnits, '112')
    .option('--period <YYYY-MM>', 'default: the month after the last bill, or this month')
    .option('--due-date <YYYY-MM-DD>', `default: in ${PAYMENT_TERM_DAYS} days`)
    .action(async (target: string | undefined, options: IssueBillOptions) => {
      const { id: tenancyId } = await selectTenancy(client, 'approved', target);
      const [lastBill] = (await client.listBills({ tenancyId, limit: 1 })).items;
      const nextPeriod = lastBill ? addMonthsToPeriod(lastBill.period, 1) : getBangkokPeriod(clock.now());
      const previousReadings = {
        water: getFinalReading(lastBill, 'water'),
        electricity: getFinalReading(lastBill, 'electricity'),
      };
      const { period, roomNumber, total, dueDate } = await client.issueBill({
        tenancyId,
        period: options.period ?? nextPeriod,
        dueDate: options.dueDate ?? addDaysToDate(getBangkokDate(clock.now()), PAYMENT_TERM_DAYS),
        lines: buildMonthlyLines(previousReadings, options),
      });
      printLine(`Issued bill ${period} to room ${roomNumber}: ${formatBaht(total)}, due ${dueDate}.`);
    });

  program
    .command('accept-slip [room]')
    .description('accept a slip, which pays its bill and creates the receipt')
    .action(async (target?: string) => {
      const { id } = await selectSlip(target);
      const { billId } = await client.acceptSlip(id);
      const { period, roomNumber, receipt } = await client.getBill(billId);
      printLine(`Bill ${period} of room ${roomNumber} is paid, with receipt ${receipt?.number}.`);
    });

  program
    .command('reject-slip [room]')
    .description('reject a slip')
    .option('--reason <text>', 'shown to the tenant', 'ยอดโอนไม่ตรงกับบิล')
    .option('--received-amount <baht>', 'the part of the bill that did arrive')
    .action(async (target: string | undefined, options: { reason: string; receivedAmount?: string }) => {
      const { id } = await selectSlip(target);
      const { billId } = await client.rejectSlip(id, options);
      const { period, roomNumber, amountDue } = await client.getBill(billId);
      printLine(`Rejected the slip. Room ${roomNumber} owes ${formatBaht(amountDue)} on bill ${period}.`);
    });
}
