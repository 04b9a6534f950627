import type { Bill } from '@hongdee/contract/schemas/bill';
import type { Repair } from '@hongdee/contract/schemas/repair';
import { useStore } from 'zustand';

import { useUserRuntime } from '@/app/runtime/runtime-context';

import type { RepairPayload, SlipPayload, UploadItem } from './upload-item';

export function useQueuedItems(): UploadItem[] {
  return useStore(useUserRuntime().uploadQueue.store, (state) => state.items);
}

/** Omits a slip that the bill already lists, which happens when the response to its upload was lost. */
export function useQueuedSlips(bill: Bill): UploadItem<SlipPayload>[] {
  return useQueuedItems()
    .filter((item): item is UploadItem<SlipPayload> => item.payload.kind === 'slip')
    .filter((item) => item.payload.billId === bill.id && !bill.slips.some((slip) => slip.id === item.id));
}

/** Omits a repair that is already in `repairs`, for the same reason. */
export function useQueuedRepairs(repairs: Repair[]): UploadItem<RepairPayload>[] {
  return useQueuedItems()
    .filter((item): item is UploadItem<RepairPayload> => item.payload.kind === 'repair')
    .filter((item) => !repairs.some((repair) => repair.id === item.id));
}
