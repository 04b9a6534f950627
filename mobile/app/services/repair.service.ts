import type { Page } from '@hongdee/contract/schemas/common';
import type { Repair, SubmitRepairBody } from '@hongdee/contract/schemas/repair';

import type { HttpClient } from './http-client';

export async function fetchRepairs(httpClient: HttpClient, cursor: string | null): Promise<Page<Repair>> {
  return (await httpClient.get<Page<Repair>>('/repairs', { params: { cursor } })).data;
}

export async function submitRepair(httpClient: HttpClient, body: SubmitRepairBody): Promise<Repair> {
  return (await httpClient.post<Repair>('/repairs', body)).data;
}

export async function cancelRepair(httpClient: HttpClient, repairId: string): Promise<Repair> {
  return (await httpClient.post<Repair>(`/repairs/${repairId}/cancel`)).data;
}
