import { createApprovedTenant } from '../../testing/fixtures';

export async function createWaitingPackage() {
  const tenant = await createApprovedTenant();
  const waitingPackage = await tenant.managementClient.createPackage({ tenancyId: tenant.tenancyId });
  return { ...tenant, waitingPackage, packageId: waitingPackage.id };
}
