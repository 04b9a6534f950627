import { Command } from 'commander';

import { addBillCommands } from './bill-commands';
import type { CommandContext } from './command-context';
import { addLeaseCommand } from './lease-command';
import { addReportCommands } from './report-commands';
import { addServiceCommands } from './service-commands';
import { addTenancyCommands } from './tenancy-commands';

const HELP_FOOTER = `
[room] is a room number, or an id from "list". Omit it when there is only one candidate.
Set API_PORT if "npm run dev" uses another port.

Examples:
  npm run landlord -- approve
  npm run landlord -- issue-bill 101
  npm run landlord -- reject-slip --reason "amount short" --received-amount 5000
  npm run landlord -- accept-slip`;

export function buildLandlordProgram(context: CommandContext): Command {
  const program = new Command('npm run landlord --').description(
    'Acts as the management system of the sample property, through the API of "npm run dev".',
  );
  addReportCommands(program, context);
  addTenancyCommands(program, context);
  addBillCommands(program, context);
  addServiceCommands(program, context);
  addLeaseCommand(program, context);
  return program.addHelpText('after', HELP_FOOTER);
}
