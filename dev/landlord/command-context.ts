import type { Clock } from '@hongdee/contract/dates';

import type { ManagementClient } from '../clients/management-client';

export interface CommandContext {
  client: ManagementClient;
  clock: Clock;
  printLine: (line: string) => void;
}
