import type { PropertyLookup } from '@hongdee/contract/schemas/property';
import type { RequestTenancyBody } from '@hongdee/contract/schemas/tenancy';

import type { HttpClient } from './http-client';

/** The server lists the rooms in natural order of their numbers. */
export async function fetchProperty(httpClient: HttpClient, propertyCode: string): Promise<PropertyLookup> {
  return (await httpClient.get<PropertyLookup>(`/property/${encodeURIComponent(propertyCode)}`)).data;
}

export async function requestTenancy(httpClient: HttpClient, body: RequestTenancyBody): Promise<void> {
  await httpClient.post('/tenancy-requests', body);
}

export async function cancelTenancyRequest(httpClient: HttpClient, tenancyId: string): Promise<void> {
  await httpClient.post(`/tenancy-requests/${tenancyId}/cancel`);
}
