import type { CreateLeaseDocumentBody } from '@hongdee/contract/schemas/lease';

import { createApprovedTenant } from '../../testing/fixtures';

type LeaseDocumentFields = Omit<CreateLeaseDocumentBody, 'tenancyId'>;

export const TEST_RENEWAL: LeaseDocumentFields = {
  kind: 'renewal',
  startDate: '2027-02-01',
  endDate: '2028-01-31',
  monthlyRent: '4700.00',
  deposit: '9000.00',
  respondBy: '2027-01-15',
};

export const LAST_MINUTE_OF_RESPOND_BY = '2027-01-15T23:59:00+07:00';
export const MIDNIGHT_AFTER_RESPOND_BY = '2027-01-16T00:00:00+07:00';

export async function createIssuedDocument(fields = TEST_RENEWAL) {
  const tenant = await createApprovedTenant();
  const { managementClient, tenancyId } = tenant;
  return { ...tenant, document: await managementClient.createLeaseDocument({ ...fields, tenancyId }) };
}
