import type { Clock } from '@hongdee/contract/dates';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { Slip } from '@hongdee/contract/schemas/slip';
import type { QueryClient } from '@tanstack/react-query';

import type { DeviceServices } from '@/app/device/device-services';
import { prependCachedItem, updateCachedItem } from '@/app/queries/list-cache';
import { queryKeys } from '@/app/queries/query-keys';
import { AppError, getErrorCode } from '@/app/services/app-error';
import type { HttpClient } from '@/app/services/http-client';
import { uploadMedia } from '@/app/services/media.service';
import { submitRepair } from '@/app/services/repair.service';
import { submitSlip } from '@/app/services/slip.service';

import type { UploadItem, UploadPhoto } from './upload-item';
import type { UploadStore } from './upload-store';

export interface UploadContext {
  userId: string;
  device: Pick<DeviceServices, 'documentFiles' | 'crashReporter'>;
  clock: Clock;
  httpClient: HttpClient;
  queryClient: QueryClient;
  uploadStore: UploadStore;
}

/** A 2xx response can arrive without its body, and then does not show what the server holds. */
function assertResponseField(name: string, value: string | undefined): void {
  if (!value) throw new AppError('SERVICE_UNAVAILABLE', `The response has no ${name}.`);
}

function updatePhotos(
  uploadStore: UploadStore,
  itemId: string,
  updatePhoto: (photo: UploadPhoto) => UploadPhoto,
): Promise<void> {
  return uploadStore.saveChanges(({ items }) => ({
    items: items.map((item) =>
      item.id === itemId ? { ...item, photos: item.photos.map(updatePhoto) } : item,
    ),
  }));
}

async function uploadPhoto(
  { device, httpClient, uploadStore }: UploadContext,
  item: UploadItem,
  photo: UploadPhoto,
  signal: AbortSignal,
): Promise<string> {
  const { path } = photo;
  if ((await device.documentFiles.findFileUri(path)) === null) {
    throw new AppError('PHOTO_UNREADABLE', `The queued photo ${path} does not exist.`);
  }

  const mediaKey = await uploadMedia(httpClient, await device.documentFiles.buildUploadBody(path), {
    purpose: item.payload.kind,
    signal,
    onProgress: (fraction) => {
      const progress = (item.photos.indexOf(photo) + fraction) / item.photos.length;
      uploadStore.setState({ activeUpload: { itemId: item.id, progress } });
    },
  });
  assertResponseField('key', mediaKey);
  // The stored key only saves a second upload, so a full disk must not stop the item here.
  await updatePhotos(uploadStore, item.id, (storedPhoto) =>
    storedPhoto.path === path ? { path, mediaKey } : storedPhoto,
  ).catch(() => undefined);
  return mediaKey;
}

function addSlip(bill: Bill, slip: Slip): Bill {
  const isAlreadyListed = bill.slips.some(({ id }) => id === slip.id);
  if (isAlreadyListed) return bill;
  return {
    ...bill,
    status: slip.state === 'submitted' ? 'slip_submitted' : bill.status,
    slips: [slip, ...bill.slips],
  };
}

/** Puts the response in the cache, so the resource is on screen before its queue item disappears. */
async function submitPayload(
  { httpClient, queryClient }: UploadContext,
  { id, payload }: UploadItem,
  mediaKeys: string[],
): Promise<void> {
  if (payload.kind === 'repair') {
    const { category, description } = payload;
    const repair = await submitRepair(httpClient, { id, category, description, photoKeys: mediaKeys });
    assertResponseField('id', repair.id);
    prependCachedItem(queryClient, queryKeys.repairs, repair);
    return;
  }

  const { billId, amount, transferredAt } = payload;
  const [imageKey] = mediaKeys;
  if (!imageKey) throw new AppError('PHOTO_UNREADABLE', `The queued slip ${id} has no photo.`);
  const slip = await submitSlip(httpClient, billId, { id, imageKey, amount, transferredAt });
  assertResponseField('id', slip.id);
  updateCachedItem<Bill>(queryClient, queryKeys.bills, billId, (bill) => addSlip(bill, slip));
}

/** Makes one attempt. It resolves only when the server holds the slip or repair. */
export async function sendItem(context: UploadContext, item: UploadItem, signal: AbortSignal): Promise<void> {
  const mediaKeys: string[] = [];
  for (const photo of item.photos) {
    mediaKeys.push(photo.mediaKey ?? (await uploadPhoto(context, item, photo, signal)));
  }
  if (signal.aborted)
    throw new AppError('NETWORK_FAILED', `The attempt to send item ${item.id} was aborted.`);

  try {
    await submitPayload(context, item, mediaKeys);
  } catch (error) {
    // The server deletes an upload that nothing references after 30 days.
    if (getErrorCode(error) === 'MEDIA_NOT_FOUND' && !signal.aborted) {
      await updatePhotos(context.uploadStore, item.id, ({ path }) => ({ path, mediaKey: null }));
    }
    throw error;
  }
}
