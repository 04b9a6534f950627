import type { Slip, SubmitSlipBody } from '@hongdee/contract/schemas/slip';

import type { HttpClient } from './http-client';

export async function submitSlip(
  httpClient: HttpClient,
  billId: string,
  body: SubmitSlipBody,
): Promise<Slip> {
  return (await httpClient.post<Slip>(`/bills/${billId}/slips`, body)).data;
}

export async function cancelSlip(httpClient: HttpClient, slipId: string): Promise<Slip> {
  return (await httpClient.post<Slip>(`/slips/${slipId}/cancel`)).data;
}
