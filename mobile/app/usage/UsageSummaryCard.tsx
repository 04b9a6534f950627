import type { Bill } from '@hongdee/contract/schemas/bill';

export function UsageSummaryCard(props: { bill: Bill }): null {
  return null;
}
