import type { SubmitRepairBody } from '@hongdee/contract/schemas/repair';

import { createApprovedTenant } from '../../testing/fixtures';

export const TEST_REPAIR: SubmitRepairBody = { category: 'plumbing', description: 'ก๊อกน้ำในห้องน้ำรั่ว' };

export async function createSubmittedRepair() {
  const tenant = await createApprovedTenant();
  return { ...tenant, repair: await tenant.tenantClient.submitRepair(TEST_REPAIR) };
}
