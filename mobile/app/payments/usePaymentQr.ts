import type { Bill } from '@hongdee/contract/schemas/bill';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { queryKeys } from '@/app/queries/query-keys';
import type { QueryState } from '@/app/queries/query-state';
import { useAppRuntime, useUserRuntime } from '@/app/runtime/runtime-context';
import { getErrorStatus, throwStorageError } from '@/app/services/app-error';
import { fetchPaymentQr } from '@/app/services/bill.service';
import { getUserPath } from '@/app/session/user-data';

/** Downloads the QR for the bill's `amountDue` each time the screen opens, and gives its file URI. */
export function usePaymentQr({ id, period, amountDue }: Bill): QueryState<string> {
  const { cacheFiles, pushService } = useAppRuntime().device;
  const { userId, httpClient, queryClient } = useUserRuntime();

  async function downloadQr(): Promise<string> {
    try {
      const png = await fetchPaymentQr(httpClient, id, amountDue);
      // A new directory for each download, so that no image view can show an earlier file under the same URI.
      const path = getUserPath(userId, `payment-qr/${randomUUID()}/hongdee-qr-${period}.png`);
      return await cacheFiles.writeFile(path, png).catch(throwStorageError);
    } catch (error) {
      const isBillOutdated = getErrorStatus(error) === 404 || getErrorStatus(error) === 409;
      if (isBillOutdated) await queryClient.invalidateQueries({ queryKey: queryKeys.bills });
      throw error;
    }
  }

  const qrQuery = useQuery({
    queryKey: ['payment-qr', id, amountDue],
    queryFn: downloadQr,
    staleTime: 0,
    gcTime: 0,
  });
  const { refetch } = qrQuery;
  // A push can report a new amount or a payment, and the refetch of the bill can be slow or fail.
  useEffect(() => pushService.onMessage(() => void refetch()), [pushService, refetch]);

  return qrQuery;
}
