import type { RepairCategory } from '@hongdee/contract/repairs';

import type { AppErrorCode } from '@/app/services/app-error';

export interface SlipPayload {
  kind: 'slip';
  billId: string;
  /** Names the bill in a refusal, also when the bill was deleted. */
  period: string;
  amount: string | null;
  transferredAt: string | null;
}

export interface RepairPayload {
  kind: 'repair';
  category: RepairCategory;
  description: string;
}

export type UploadPayload = SlipPayload | RepairPayload;

export interface UploadPhoto {
  /** Relative to the document directory. */
  path: string;
  /** Set once the photo is uploaded, so that a retry does not send it again. */
  mediaKey: string | null;
}

export interface UploadItem<Payload extends UploadPayload = UploadPayload> {
  /** Also the id of the slip or repair, so the server recognizes a repeated request. */
  id: string;
  payload: Payload;
  photos: UploadPhoto[];
  createdAt: string;
}

/** An item that was dropped. It stays visible until the user dismisses it. */
export interface UploadRefusal {
  id: string;
  payload: UploadPayload;
  errorCode: AppErrorCode;
}
